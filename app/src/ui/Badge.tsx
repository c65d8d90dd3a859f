import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Text } from './Text';
import { FONTS, RADIUS, useTheme } from './theme';

/** How many things wait behind a control, which tells a screen reader of them itself. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const { format } = useWords();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.warning }, style]}>
      <Text variant="caption" color="card" maxFontSizeMultiplier={1.3} style={styles.count}>
        {format.number(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  count: { fontFamily: FONTS.bold },
});
