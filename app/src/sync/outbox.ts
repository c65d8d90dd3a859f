import { api, inCrew, onPhoto, personSchema, refusalSchema } from '@crews/contract';
import type { Entry, Habit } from '@crews/core';
import { z } from 'zod';
import { defineCollection } from '../store/records';
import type { Reader } from '../store/store';
import type { Transaction } from '../store/transaction';
import { LINKS } from './records';

function actionOf<Name extends keyof typeof api, Shape extends z.ZodRawShape>(
  name: Name,
  body: { shape: Shape },
) {
  const { actionId, ...fields } = body.shape;
  return z.object({ name: z.literal(name), input: z.object(fields).extend(inCrew.shape) });
}

/** A block holds in every crew. The name and colour are for the list, until the server has it. */
const inAllCrews = personSchema.extend({ crewId: z.null() });

const actionSchema = z.discriminatedUnion('name', [
  actionOf('mark', api.mark.body),
  actionOf('setPauses', api.setPauses.body),
  actionOf('react', api.react.body),
  actionOf('nudge', api.nudge.body),
  actionOf('editCrew', api.editCrew.body),
  actionOf('removeMember', api.removeMember.body),
  actionOf('allowBack', api.allowBack.body),
  actionOf('replaceInviteCodes', api.replaceInviteCodes.body),
  actionOf('leaveCrew', api.leaveCrew.body),
  actionOf('deleteCrew', inCrew),
  actionOf('muteCrew', api.muteCrew.body),
  actionOf('deletePhoto', onPhoto),
  actionOf('reactToPhoto', api.reactToPhoto.body.extend(onPhoto.shape)),
  actionOf('postComment', api.postComment.body.extend(onPhoto.shape)),
  actionOf('deleteComment', api.deleteComment.params),
  actionOf('report', api.report.body),
  actionOf('settleReport', api.settleReport.body),
  z.object({ name: z.literal('block'), input: inAllCrews }),
  z.object({ name: z.literal('unblock'), input: inAllCrews }),
]);

/** A call to the endpoint of that name. */
export type CrewAction = z.output<typeof actionSchema>;

const queuedSchema = z.object({
  /** It is only ever sent as this account. */
  userId: z.string(),
  action: actionSchema,
  /** Given and stored before the first try, so that every later try is a repeat. */
  actionId: z.string().nullable(),
  /**
   * The action that this one replaced, if that may be on its way. It is sent again first, so that a
   * copy of it that arrives late is a repeat and cannot undo this one.
   */
  replaced: z.object({ action: actionSchema, actionId: z.string() }).nullable(),
  /** Why the server turned it down for good. It stays until the user has seen that. */
  refused: refusalSchema.shape.code.nullable(),
});

export type Queued = z.output<typeof queuedSchema>;

export const OUTBOX = defineCollection('outbox', queuedSchema);

type Name = CrewAction['name'];
type About = { crewId: string | null; date?: number } & Partial<
  Record<'to' | 'userId' | 'targetId' | 'commentId' | 'photoId', string>
>;

const UNDOES: Partial<Record<Name, Name>> = { unblock: 'block', deleteComment: 'postComment' };

/** Each action carries a whole state, so a later one about the same thing takes its place. */
function keyOf(userId: string, name: Name, about: About): string {
  const thing = about.to ?? about.userId ?? about.targetId ?? about.commentId ?? about.photoId;
  return [userId, about.crewId, UNDOES[name] ?? name, about.date, thing].join(' ');
}

/** What this account has yet to send that bears on a crew, or with null, on all of them alike. */
export function pendingIn(
  outbox: ReadonlyMap<string, Queued>,
  me: string | undefined,
  crewId: string | null,
): CrewAction[] {
  return [...outbox.values()].flatMap(({ userId, action, refused }) =>
    userId === me && !refused && (action.input.crewId ?? crewId) === crewId ? action : [],
  );
}

export function enqueue(tx: Transaction, userId: string, action: CrewAction): void {
  const key = keyOf(userId, action.name, action.input);
  const last = tx.record(OUTBOX, key);
  const tried =
    last?.actionId && !last.refused ? { action: last.action, actionId: last.actionId } : null;
  tx.putRecord(OUTBOX, key, {
    userId,
    action,
    actionId: null,
    replaced: last?.replaced ?? tried,
    refused: null,
  });
}

export function isPending(reader: Reader, ...about: Parameters<typeof keyOf>): boolean {
  return reader.record(OUTBOX, keyOf(...about))?.refused === null;
}

export function dropQueued(tx: Transaction, unwanted: (queued: Queued) => boolean): void {
  for (const [key, queued] of tx.records(OUTBOX))
    if (unwanted(queued)) tx.deleteRecord(OUTBOX, key);
}

export function isCountPrivate({ kind, health }: Habit, { source }: Entry): boolean {
  return kind === 'break' || health !== null || source === 'health';
}

/** Queues what the crew may know of a day: nothing of a solo habit, or from before joining. */
export function shareMark(tx: Transaction, habit: Habit, entry: Entry): void {
  const { crewId } = habit;
  const link = crewId !== null && tx.record(LINKS, crewId);
  if (!link || entry.date < link.joinedOn) return;
  const { date, status, updatedAt } = entry;
  const count = isCountPrivate(habit, entry) ? null : entry.count;
  enqueue(tx, link.userId, { name: 'mark', input: { crewId, date, status, count, updatedAt } });
}
