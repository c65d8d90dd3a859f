import { boardRows, MINUTE_MS } from '@crews/contract';
import { useCallback, useSyncExternalStore } from 'react';
import { withPending } from '../sync/boards';
import { OUTBOX, type CrewAction } from '../sync/outbox';
import { ACCOUNT, BOARDS, MEMBERSHIPS } from '../sync/records';
import { usePhone } from './usePhone';
import { useSlot } from './useStore';
import { useWatched } from './useWatched';

export function useAccount() {
  return useSlot(ACCOUNT);
}

export function useMemberships() {
  return [...useWatched(usePhone().store.records(MEMBERSHIPS)).values()];
}

export function useMembership(crewId: string | null | undefined) {
  return useWatched(usePhone().store.record(MEMBERSHIPS, crewId ?? ''));
}

/** The signed-in account's outbox. */
export function useQueued() {
  const me = useAccount()?.id;
  return [...useWatched(usePhone().store.records(OUTBOX)).values()].filter(
    ({ userId }) => userId === me,
  );
}

export function usePending(crewId: string): CrewAction[] {
  return useQueued().flatMap(({ action, refused }) =>
    action.input.crewId === crewId && !refused ? action : [],
  );
}

/** The time, to the minute: other members' days end at their midnight, not at this phone's. */
export function useMinute(): number {
  const { clock } = usePhone().ports;
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, MINUTE_MS / 4);
      const stop = clock.onJump(listener);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}

/** The cached board with the user's pending actions on it. Undefined until it was first read. */
export function useBoard(crewId: string) {
  const me = useAccount()?.id ?? '';
  const cached = useWatched(usePhone().store.record(BOARDS, crewId));
  const pending = usePending(crewId);
  const now = useMinute();
  const board = cached && withPending(cached, me, pending);
  return board && { ...board, rows: boardRows(board, me, now) };
}
