import { useWords } from '../../hooks/useWords';
import { Column, Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { HabitSettings } from './HabitSettings';
import { AccountSettings } from './AccountSettings';
import { ProSettings } from './ProSettings';
import { ReminderSettings } from './ReminderSettings';
import { HealthSettings } from './HealthSettings';
import { UsageSettings } from './UsageSettings';

export function SettingsScreen() {
  const { t } = useWords();
  return (
    <Screen inTabs spreads header={<TabHeader title={t('tabs.settings')} />}>
      <Columns>
        <Column>
          <ProSettings />
          <AppearanceSettings />
          <HabitSettings />
          <ReminderSettings />
        </Column>
        <Column>
          <HealthSettings />
          <DataSettings />
          <UsageSettings />
          <AccountSettings />
        </Column>
      </Columns>
    </Screen>
  );
}
