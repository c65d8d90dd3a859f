import { useWords } from '../../hooks/useWords';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { HabitSettings } from './HabitSettings';
import { AccountSettings } from './AccountSettings';

export function SettingsScreen() {
  const { t } = useWords();
  return (
    <Screen inTabs header={<TabHeader title={t('tabs.settings')} />}>
      <AppearanceSettings />
      <HabitSettings />
      <DataSettings />
      <AccountSettings />
    </Screen>
  );
}
