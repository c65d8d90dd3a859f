import { useWords } from '../../hooks/useWords';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

/** Stands in for any screen of a crew that the user is not in. */
export function CrewGone() {
  const { t } = useWords();
  return (
    <Screen header={<StackHeader title={t('tabs.crews')} />}>
      <EmptyState title={t('serverErrors.crewNotFound')} />
    </Screen>
  );
}
