import { APPEARANCES } from '@crews/core';
import { changeSettings, SETTINGS } from '../../commands/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Segmented } from '../../ui/Choices';

/** Light, dark, or whichever the phone has. */
export function AppearanceChoice() {
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const settings = useSlot(SETTINGS);
  return (
    <Segmented
      label={t('settings.appearance')}
      value={settings.appearance}
      onChange={(appearance) => attempt(() => changeSettings(store, { appearance }))}
      options={APPEARANCES.map((value) => ({
        value,
        label: t(`settings.appearances.${value}`),
      }))}
    />
  );
}
