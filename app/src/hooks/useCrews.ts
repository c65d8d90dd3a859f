import { boardRows, MINUTE_MS } from '@crews/contract';
import { useCallback, useSyncExternalStore } from 'react';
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

/** What waits for the user's decision as an admin: in one crew, or in all. */
export function useOpenReports(crewId?: string) {
  const [outbox, me] = [useOutbox(), useAccount()?.id];
  return [...useWatched(usePhone().store.records(REPORTS))].flatMap(([id, reports]) =>
    id === (crewId ?? id) ? reportsAfter(reports, pendingIn(outbox, me, id)) : [],
  );
}

/** For each control on the way to the Moderation Queue, while a report is open. */
export function useReportBadge(crewId?: string) {
  const { t } = useWords();
  const count = useOpenReports(crewId).length;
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
