import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, useTheme } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="emphasis" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

/** A titled group of cards, with an optional note beneath. */
export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string | null;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
      {note ? (
        <Text variant="detail" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12 },
  section: { gap: 8 },
  title: { paddingHorizontal: 4, paddingTop: 8 },
  note: { paddingHorizontal: 4 },
});
