import { isTemporary, Refusal } from '@crews/contract';
import type { Transaction } from '../store/transaction';
import { changeBoard, withDay, withNudge, withReaction } from './boards';
import { followMembership, hasUnsharedPauses, sharePauses, takeDays } from './crewHabit';
import { OUTBOX, type CrewAction, type Queued } from './outbox';
import { LINKS, MEMBERSHIPS } from './records';
import type { Visit } from './session';

/** What a reply changes on the phone, or `stale` when only reading the crew again can tell. */
type Consequence = ((tx: Transaction) => void | Promise<void>) | 'stale';

async function perform(
  { client, userId }: Visit,
  { name, input }: CrewAction,
  actionId: string,
): Promise<Consequence> {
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
  return code === 'nudgeNotNeeded' || (name === 'deleteCrew' && code === 'crewNotFound');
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
  onStale: (crewId: string) => void,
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
  for (const [key, queued] of waiting()) {
    const { action, actionId } = queued;
    if (actionId === null || store.record(OUTBOX, key).get()?.actionId !== actionId) continue;
    let refused: Queued['refused'] = null;
    let consequence: Consequence = 'stale';
    try {
      consequence = await perform(visit, action, actionId);
    } catch (error) {
      if (
        !(error instanceof Refusal) ||
        error.code === 'unauthenticated' ||
        error.code === 'rateLimited'
      )
        throw error;
      if (isTemporary(error)) {
        settled = false;
        continue;
      }
      if (!isMoot(action, error)) refused = error.code;
    }
    await write(async (tx) => {
      // Unless the user has replaced it with a newer action meanwhile.
      if (tx.record(OUTBOX, key)?.actionId === actionId) {
        if (refused) tx.putRecord(OUTBOX, key, { ...queued, refused });
        else tx.deleteRecord(OUTBOX, key);
      }
      if (consequence !== 'stale') await consequence(tx);
    });
    if (consequence === 'stale') onStale(action.input.crewId);
  }
  return settled;
}
