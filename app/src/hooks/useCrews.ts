import { boardRows, MINUTE_MS } from '@crews/contract';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { derived } from '../store/derived';
import { withPending } from '../sync/boards';
import { blockedAfter, reportsAfter } from '../sync/effects';
import { OUTBOX, pendingIn, type CrewAction } from '../sync/outbox';
import { ACCOUNT, BLOCKED, BOARDS, MEMBERSHIPS, REPORTS } from '../sync/records';
import { usePhone } from './usePhone';
import { useSlot } from './useStore';
import { useWatched } from './useWatched';
import { useWords } from './useWords';

export function useAccount() {
  return useSlot(ACCOUNT);
}

export function useMemberships() {
  return [...useWatched(usePhone().store.records(MEMBERSHIPS)).values()];
}

export function useMembership(crewId: string | null | undefined) {
  return useWatched(usePhone().store.record(MEMBERSHIPS, crewId ?? ''));
}

function useOutbox() {
  return useWatched(usePhone().store.records(OUTBOX));
}

/** The signed-in account's outbox. */
export function useQueued() {
  const me = useAccount()?.id;
  return [...useOutbox().values()].filter(({ userId }) => userId === me);
}

export function usePending(crewId: string | null): CrewAction[] {
  return pendingIn(useOutbox(), useAccount()?.id, crewId);
}

export function useBlocked() {
  return blockedAfter(useSlot(BLOCKED), usePending(null));
}

/** What waits for the user's decision as the crew's admin. */
export function useOpenReports(crewId: string) {
  return reportsAfter(
    useWatched(usePhone().store.record(REPORTS, crewId)) ?? [],
    usePending(crewId),
  );
}

/** For each control on the way to one crew's open reports, or any's. A mark re-renders none. */
export function useReportBadge(crewId?: string) {
  const { store } = usePhone();
  const { t } = useWords();
  const open = useMemo(() => {
    const [queues, outbox, account] = [
      store.records(REPORTS),
      store.records(OUTBOX),
      store.slot(ACCOUNT),
    ];
    return derived(
      [queues, outbox, account],
      () =>
        [...queues.get()]
          .filter(([id]) => id === (crewId ?? id))
          .flatMap(([id, reports]) =>
            reportsAfter(reports, pendingIn(outbox.get(), account.get()?.id, id)),
          ).length,
    );
  }, [store, crewId]);
  const count = useWatched(open);
  return count > 0 ? { count, spoken: t('moderation.open', { count }) } : undefined;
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
