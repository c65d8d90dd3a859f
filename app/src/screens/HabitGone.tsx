import { useWords } from '../hooks/useWords';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { Screen } from '../ui/Screen';

/** Stands in for any screen of a habit that has been deleted. */
export function HabitGone() {
  const { t } = useWords();
  return (
    <Screen header={<StackHeader title={t('settings.habits')} />}>
      <EmptyState title={t('refusal.habitGone')} />
    </Screen>
  );
}
