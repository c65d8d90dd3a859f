import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './textSize';
import { RADIUS, useTheme } from './theme';

/** A quiet banner. `children` is its way forward, such as a small button. */
export function Notice({
  icon: Icon,
  text,
  children,
}: {
  icon: LucideIcon;
  text: string;
  children?: ReactNode;
}) {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <View style={[styles.notice, { backgroundColor: colors.track }]}>
      <Icon size={18} color={colors.muted} />
      <Text variant="detail" style={[styles.text, large && styles.largeText]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  text: { flexGrow: 1, flexBasis: '45%', paddingVertical: 12 },
  largeText: { flexBasis: '80%' },
});
