import { Refusal } from '@crews/contract';
import pLimit from 'p-limit';
import type { PhoneBase } from '../phone';
import { variable } from '../store/watched';
import { backoffMs } from './backoff';
import { catchUpAccount, catchUpBlocks, catchUpBoard, catchUpCrews } from './catchUp';
import { BOARDS, MEMBERSHIPS } from './records';
import { sendOutbox } from './send';
import type { Sessions, Visit } from './session';

/** What has to be read again: the account, its blocks or crews, every board, or one by crew id. */
export type Stale = 'account' | 'blocks' | 'crews' | 'boards' | `board ${string}`;

export const EVERYTHING: Stale[] = ['account', 'blocks', 'crews', 'boards'];

export function localeOf({ ports, words }: PhoneBase) {
  return { timeZone: ports.clock.timeZone(), language: words.get().language };
}

export type Rounds = ReturnType<typeof createRounds>;

/**
 * A round sends the outbox and then reads what is stale. Rounds and all else that changes the
 * cached crews take turns, so an older reply can never overwrite a newer one.
 */
export function createRounds(base: PhoneBase, sessions: Sessions) {
  const { ports, store } = base;
  const turn = pLimit(1);
  const stale = new Set<Stale>();
  const reachable = variable(true);
  let waiting: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function ifStale(what: Stale, read: () => Promise<unknown>) {
    if (!stale.delete(what)) return;
    await read().catch((error: unknown) => {
      stale.add(what);
      throw error;
    });
  }

  const send = (visit: Visit) =>
    sendOutbox(visit, ports.newId, (crewId) =>
      crewId ? stale.add('crews').add(`board ${crewId}`) : stale.add('blocks').add('boards'),
    );

  async function exchange(visit: Visit): Promise<boolean> {
    const settled = await send(visit);
    await ifStale('account', () => catchUpAccount(visit, localeOf(base)));
    await ifStale('crews', () => catchUpCrews(visit, ports.newId));
    const all = stale.delete('boards');
    const crewIds = [...store.records(MEMBERSHIPS).get().keys()];
    for (const id of crewIds) if (all || !store.record(BOARDS, id).get()) stale.add(`board ${id}`);
    for (const id of crewIds) {
      await ifStale(
        `board ${id}`,
        async () => (await catchUpBoard(visit, id)) || void sync('crews'),
      );
    }
    await ifStale('blocks', () => catchUpBlocks(visit));
    return settled;
  }

  /** A session that the server no longer knows ends here too. */
  async function guarded<Result>(
    visit: Visit | null,
    work: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (visit && error instanceof Refusal && error.code === 'unauthenticated')
        await sessions.forget(visit.token);
      throw error;
    }
  }

  function retryLater(atLeastMs = 0) {
    if (!stopped) retry = setTimeout(() => void sync(), atLeastMs + backoffMs(failures++));
  }

  async function round() {
    waiting = undefined;
    clearTimeout(retry);
    if (stopped) return;
    try {
      const visit = await sessions.visit();
      const settled = await guarded(visit, async () => {
        await sessions.tend();
        return !visit || exchange(visit);
      });
      reachable.set(true);
      if (settled) failures = 0;
      else retryLater();
    } catch (error) {
      reachable.set(false);
      retryLater(error instanceof Refusal ? error.details.retryAfterMs : 0);
    }
  }

  /** Resolves after the next round, however it went. */
  function sync(...what: Stale[]): Promise<void> {
    for (const it of what) stale.add(it);
    return (waiting ??= turn(round));
  }

  /** Runs as the signed-in account, at once. */
  async function asAccount<Result>(work: (visit: Visit) => Promise<Result>): Promise<Result> {
    const visit = await sessions.visit();
    if (!visit) throw new Refusal('unauthenticated');
    return guarded(visit, () => work(visit));
  }

  return {
    reachable,
    sync,
    send,
    asAccount,
    /** The same between two rounds, for work that changes what they cache. */
    inTurn: <Result>(work: (visit: Visit) => Promise<Result>) => turn(() => asAccount(work)),
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
