import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { changeSettings, SETTINGS } from '../../commands/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { LANGUAGE_CODES, languageFor, LANGUAGES } from '../../i18n/languages';
import { Section } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Row, Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { GAP, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function LanguageScreen() {
  const { store, ports } = usePhone();
  const { t } = useWords();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const chosen = useSlot(SETTINGS).language;

  const choice = (language: string | null, title: string, detail?: string) => (
    <Touchable
      key={language}
      label={title}
      role="radio"
      aria-checked={language === chosen}
      onPress={() => attempt(() => changeSettings(store, { language }))}
    >
      <Row
        title={title}
        detail={detail}
        trailing={language === chosen && <Check size={20} color={colors.ink} />}
      />
    </Touchable>
  );

  return (
    <Screen header={<StackHeader title={t('language.title')} />}>
      <View role="radiogroup" aria-label={t('language.title')} style={{ gap: GAP }}>
        <Rows>
          {choice(null, t('language.device'), LANGUAGES[languageFor(ports.locale.tags())].name)}
        </Rows>
        <Section title={t('language.choose')} note={t('language.note')}>
          <Rows>{LANGUAGE_CODES.map((code) => choice(code, LANGUAGES[code].name))}</Rows>
        </Section>
      </View>
    </Screen>
  );
}
