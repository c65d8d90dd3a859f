import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two buttons side by side, or one above the other where their words need the room. */
export function Pair({ children }: { children: ReactNode }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
