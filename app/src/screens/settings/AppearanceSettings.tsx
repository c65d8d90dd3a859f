import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import { PLAN } from '../../commands/plan';
import { SETTINGS } from '../../commands/settings';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { LANGUAGES } from '../../i18n/languages';
import { Card, Section } from '../../ui/Card';
import { Row, Rows } from '../../ui/Row';
import { themeInForce } from '../../ui/themes';
import { AppearanceChoice } from '../themes/AppearanceChoice';

export function AppearanceSettings() {
  const navigation = useNavigation();
  const { t, language } = useWords();
  const theme = themeInForce(useSlot(SETTINGS).theme, useSlot(PLAN));
  return (
    <Section title={t('settings.appearance')}>
      <Rows>
        <Card>
          <AppearanceChoice />
        </Card>
        <Row
          icon={Palette}
          title={t('themes.title')}
          detail={t(`themes.names.${theme}`)}
          onPress={() => navigation.navigate('Themes')}
        />
        <Row
          icon={Languages}
          title={t('language.title')}
          detail={LANGUAGES[language].name}
          onPress={() => navigation.navigate('Language')}
        />
      </Rows>
    </Section>
  );
}
