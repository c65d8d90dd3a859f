import { isTemporary, Refusal } from '@crews/contract';
import type { Transaction } from '../store/transaction';
import { changeBoard, withDay, withNudge, withReaction } from './boards';
import { followMembership, hasUnsharedPauses, sharePauses, takeDays } from './crewHabit';
import { keepEffect } from './effects';
import { OUTBOX, type CrewAction, type Queued } from './outbox';
import { changePhotos, withComments, withPhotoReaction } from './photoLists';
import { LINKS, MEMBERSHIPS } from './records';
import type { Visit } from './session';

/** What a reply changes on the phone, or `stale` when only reading the crew again can tell. */
type Consequence = ((tx: Transaction) => void | Promise<void>) | 'stale';

async function perform(
  { client, userId }: Visit,
  action: CrewAction,
  actionId: string,
): Promise<Consequence> {
  if (action.name === 'block' || action.name === 'unblock') {
    await client[action.name]({ ...action.input, actionId });
    return 'stale';
  }
  const { name, input } = action;
  const { crewId } = input;
  switch (name) {
    case 'mark': {
      const day = await client.mark({ ...input, actionId });
      return (tx) => {
        changeBoard(tx, crewId, (board) => withDay(board, userId, day));
        return takeDays(tx, userId, crewId, [day], { answers: true });
      };
    }
    case 'react': {
      const reaction = await client.react({ ...input, actionId });
      return (tx) => changeBoard(tx, crewId, (board) => withReaction(board, reaction));
    }
    case 'nudge': {
      const nudge = await client.nudge(input);
      return (tx) => changeBoard(tx, crewId, (board) => withNudge(board, nudge));
    }
    case 'replaceInviteCodes': {
      const membership = await client.replaceInviteCodes({ crewId, actionId });
      return (tx) => tx.record(MEMBERSHIPS, crewId) && followMembership(tx, membership);
    }
    case 'reactToPhoto': {
      const reaction = await client.reactToPhoto({ ...input, actionId });
      return (tx) =>
        changePhotos(tx, crewId, (all) => withPhotoReaction(all, input.photoId, reaction));
    }
    case 'postComment': {
      const { comments } = await client.postComment(input);
      return (tx) => changePhotos(tx, crewId, (all) => withComments(all, input.photoId, comments));
    }
    case 'deleteComment':
      await client.deleteComment(input);
      break;
    case 'deletePhoto':
      await client.deletePhoto(input);
      break;
    case 'report':
      await client.report({ ...input, actionId });
      break;
    case 'settleReport':
      await client.settleReport({ ...input, actionId });
      break;
    case 'muteCrew':
      await client.muteCrew({ ...input, actionId });
      break;
    case 'setPauses':
      await client.setPauses({ ...input, actionId });
      break;
    case 'editCrew':
      await client.editCrew({ ...input, actionId });
      break;
    case 'removeMember':
    case 'allowBack':
      await client[name]({ ...input, actionId });
      break;
    case 'leaveCrew':
    case 'deleteCrew':
      await client[name]({ crewId, actionId });
  }
  return 'stale';
}

/** Turned down because there was nothing left to do, which is not worth the user's attention. */
function isMoot({ name }: CrewAction, { code }: Refusal): boolean {
  if (name === 'deleteCrew') return code === 'crewNotFound';
  if (name === 'reactToPhoto') return code === 'photoNotFound';
  return code === 'nudgeNotNeeded' || code === 'nothingToReport';
}

export function hasPausesToShare({ store }: Pick<Visit, 'store'>): boolean {
  return store.habits
    .get()
    .some(
      (habit) =>
        habit.crewId !== null && hasUnsharedPauses(habit, store.record(LINKS, habit.crewId).get()),
    );
}

/**
 * Sends the account's waiting actions in order, and names each crew that must be read again.
 * Resolves to whether all were settled: one that the server failed on does not hold up the rest.
 */
export async function sendOutbox(
  visit: Visit,
  newId: () => string,
  onStale: (crewId: string | null) => void,
): Promise<boolean> {
  const { store, userId, write } = visit;
  const waitingIn = (outbox: ReadonlyMap<string, Queued>) =>
    [...outbox].filter(([, queued]) => queued.userId === userId && queued.refused === null);
  const waiting = () => waitingIn(store.records(OUTBOX).get());

  if (hasPausesToShare(visit) || waiting().some(([, { actionId }]) => actionId === null)) {
    await write((tx) => {
      sharePauses(tx);
      for (const [key, queued] of waitingIn(tx.records(OUTBOX))) {
        if (queued.actionId === null) tx.putRecord(OUTBOX, key, { ...queued, actionId: newId() });
      }
    });
  }

  let settled = true;
  for (const [key] of waiting()) settled = (await sendQueued(visit, key, onStale)) && settled;
  return settled;
}

/** Any failure but the server's verdict on this very action ends the whole round. */
function verdictOf(error: unknown): Refusal {
  if (error instanceof Refusal && error.code !== 'unauthenticated' && error.code !== 'rateLimited')
    return error;
  throw error;
}

async function sendQueued(
  visit: Visit,
  key: string,
  onStale: (crewId: string | null) => void,
): Promise<boolean> {
  const queued = visit.store.record(OUTBOX, key).get();
  // One that has no id yet is newer than this round, and the next round sends it.
  if (!queued?.actionId) return true;
  const { action, actionId } = queued.replaced ?? {
    action: queued.action,
    actionId: queued.actionId,
  };
  const outcome = await perform(visit, action, actionId).catch(verdictOf);
  if (isTemporary(outcome)) return false;

  await visit.write(async (tx) => {
    const current = tx.record(OUTBOX, key);
    if (current?.replaced?.actionId === actionId) {
      tx.putRecord(OUTBOX, key, { ...current, replaced: null });
    } else if (current?.actionId === actionId) {
      if (outcome instanceof Refusal && !isMoot(action, outcome))
        tx.putRecord(OUTBOX, key, { ...current, refused: outcome.code });
      else tx.deleteRecord(OUTBOX, key);
    }
    if (typeof outcome === 'function') await outcome(tx);
    if (outcome === 'stale') keepEffect(tx, visit.userId, action);
  });
  if (typeof outcome !== 'function') onStale(action.input.crewId);
  return queued.replaced ? sendQueued(visit, key, onStale) : true;
}
