import type { Day } from '@crews/core';
import { useSyncExternalStore } from 'react';
import { useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { OUTBOX } from '../../sync/outbox';

/** "Dawn Patrol · Pending" for a crew habit's row. Another habit's mark re-renders nothing. */
export function useCrewLine(crewId: string | null | undefined, day: Day): string {
  const { t } = useWords();
  const outbox = usePhone().store.records(OUTBOX);
  const membership = useMembership(crewId);
  const pending = useSyncExternalStore(
    outbox.subscribe,
    () =>
      !!membership &&
      [...outbox.get().values()].some(
        ({ action: { name, input }, refused }) =>
          !refused && name === 'mark' && input.crewId === crewId && input.date === day,
      ),
  );
  return joinPhrases(membership?.crew.name, pending && t('crews.pending'));
}
