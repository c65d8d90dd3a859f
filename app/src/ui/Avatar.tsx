import { firstCharacter, type HabitColor } from '@crews/core';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Text } from './Text';
import { RADIUS, useTheme } from './theme';

export function Avatar({
  name,
  color,
  size = 40,
}: {
  name: string;
  color: HabitColor;
  size?: number;
}) {
  const { colors } = useTheme();
  const { language } = useWords();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.habit[color] }]}
    >
      <Text
        variant="figure"
        color="card"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.7 }}
      >
        {firstCharacter(name.trim()).toLocaleUpperCase(language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
