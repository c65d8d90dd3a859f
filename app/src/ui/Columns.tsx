import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from './theme';

export const WideContext = createContext(false);

/** Whether the screen around has room for two columns. */
export function useWide(): boolean {
  return use(WideContext);
}

/** `Column`s side by side on a wide screen, and one after another on a phone. */
export function Columns({ children }: { children: ReactNode }) {
  return <View style={useWide() ? styles.beside : styles.column}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }) {
  return <View style={[styles.column, useWide() && styles.share]}>{children}</View>;
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: GUTTER },
  column: { gap: GAP },
  share: { flex: 1 },
});
