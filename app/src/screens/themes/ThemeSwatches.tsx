import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { TOUCH, useTheme } from '../../ui/theme';
import { THEME_NAMES, THEMES } from '../../ui/themes';
import { Touchable } from '../../ui/Touchable';
import { useThemePreview } from './useThemePreview';

/** Every theme in a line, or in two where one is too narrow. A tap repaints the whole screen. */
export function ThemeSwatches() {
  const { t } = useWords();
  const { colors } = useTheme();
  const { tried, shown, choose } = useThemePreview();
  const [width, onLayout] = useWidth();
  const narrow = width > 0 && width < THEME_NAMES.length * TOUCH;
  const title = tried ? t('themes.trying', { name: t(`themes.names.${tried}`) }) : t('themes.try');
  return (
    <Section title={title}>
      <Card
        role="radiogroup"
        aria-label={t('themes.title')}
        onLayout={onLayout}
        style={styles.card}
      >
        {THEME_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`themes.names.${name}`)}
            aria-checked={name === shown}
            onPress={() => choose(name)}
            style={[styles.swatch, narrow && styles.quarter]}
          >
            <Svg aria-hidden width={TOUCH} height={TOUCH} viewBox="-22 -22 44 44">
              <Circle r={16} fill={THEMES[name].light.line} />
              <Path d="M11.3-11.3A16 16 0 0 1-11.3 11.3Z" fill={THEMES[name].dark.raised} />
              {name === shown && (
                <Circle r={19.5} fill="none" stroke={colors.ink} strokeWidth={2} />
              )}
            </Svg>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
  swatch: { flexGrow: 1, alignItems: 'center' },
  quarter: { flexBasis: '25%' },
});
