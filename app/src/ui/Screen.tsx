import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, useTheme } from './theme';
import { ToastHost } from './Toast';

interface Props {
  header: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, with `SCREEN_CONTENT` as its content style. */
  scroll?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

/** The room at the end lets the last card scroll clear of a toast. */
export const SCREEN_CONTENT = { paddingHorizontal: GUTTER, paddingBottom: 84, gap: GAP };

export function Screen({ header, footer, scroll = true, inTabs, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, edges, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ToastWhileFocused />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function ToastWhileFocused() {
  return useIsFocused() ? <ToastHost /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a tablet, rows stay short enough to read across.
  column: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
  footer: { padding: GUTTER, paddingTop: 8, gap: 8 },
});
