import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { RADIUS, ThemeContext, useTheme } from '../../ui/theme';
import { THEMES, type ThemeName } from '../../ui/themes';
import { Touchable } from '../../ui/Touchable';
import { ProRing } from '../paywall/ProRing';

const SAMPLE_ROWS = [
  { status: 'full', color: 'coral' },
  { status: 'minimum', color: 'teal' },
] as const;

interface Props {
  name: ThemeName;
  chosen: boolean;
  onPress: () => void;
}

/** The app in miniature, in one theme's own colours. */
export function ThemeTile({ name, chosen, onPress }: Props) {
  const { t } = useWords();
  const { scheme } = useTheme();
  const colors = THEMES[name][scheme];
  const label = t(`themes.names.${name}`);
  const borderColor = chosen ? colors.ink : colors.track;
  return (
    <ThemeContext value={{ scheme, colors }}>
      <Touchable
        role="radio"
        label={label}
        aria-checked={chosen}
        onPress={onPress}
        style={[styles.tile, { backgroundColor: colors.background, borderColor }]}
      >
        <View style={styles.line}>
          <ProRing size={62} />
          <View style={styles.rows}>
            {SAMPLE_ROWS.map(({ status, color }) => (
              <View key={color} style={[styles.line, styles.row, { backgroundColor: colors.card }]}>
                <StatusGlyph status={status} color={colors.habit[color]} size={18} />
                <View style={[styles.words, { backgroundColor: colors.line }]} />
              </View>
            ))}
          </View>
        </View>
        <View style={styles.line}>
          <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
            {label}
          </Text>
          {chosen && <StatusGlyph status="full" color={colors.ink} size={20} />}
        </View>
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 12,
    padding: 12,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rows: { flex: 1, gap: 5 },
  row: { gap: 5, padding: 6, borderRadius: 10 },
  words: { flex: 1, height: 5, borderRadius: RADIUS.round },
  name: { flex: 1 },
});
