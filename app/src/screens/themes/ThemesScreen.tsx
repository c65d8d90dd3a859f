import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GAP } from '../../ui/theme';
import { FREE_THEME, THEME_NAMES } from '../../ui/themes';
import { AppearanceChoice } from './AppearanceChoice';
import { ThemeTile } from './ThemeTile';
import { useThemePreview } from './useThemePreview';

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const { t } = useWords();
  const { allowed, tried, stored, shown, choose } = useThemePreview();
  const footer = tried && !allowed && (
    <Button
      label={t('themes.keep', { name: t(`themes.names.${tried}`) })}
      onPress={() => navigation.navigate('Paywall', { reason: 'themes' })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('themes.title')} />} footer={footer}>
      <AppearanceChoice />
      {!allowed && (
        <Text variant="detail" color="muted" centered>
          {stored === FREE_THEME
            ? t('themes.tryHint')
            : t('themes.waiting', { name: t(`themes.names.${stored}`) })}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('themes.title')} style={styles.tiles}>
        {THEME_NAMES.map((name) => (
          <ThemeTile key={name} name={name} chosen={name === shown} onPress={() => choose(name)} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
