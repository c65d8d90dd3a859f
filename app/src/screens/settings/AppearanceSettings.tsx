import { APPEARANCES } from '@crews/core';
import { changeSettings, SETTINGS } from '../../commands/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { Segmented } from '../../ui/Choices';

export function AppearanceSettings() {
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const settings = useSlot(SETTINGS);
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <Segmented
          label={t('settings.appearance')}
          value={settings.appearance}
          onChange={(appearance) => attempt(() => changeSettings(store, { appearance }))}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
        />
      </Card>
    </Section>
  );
}
