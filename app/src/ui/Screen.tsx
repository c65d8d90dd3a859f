import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WideContext } from './Columns';
import { useTextScale } from './textSize';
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
  /** On a tablet it lays itself out in columns, and so takes the whole width. */
  spreads?: boolean;
  children: ReactNode;
}

/** The room at the end lets the last card scroll clear of a toast. */
export const SCREEN_CONTENT = { paddingHorizontal: GUTTER, paddingBottom: 84, gap: GAP };

const TWO_COLUMNS = 680;

export function Screen({ header, footer, scroll = true, inTabs, spreads, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scale = useTextScale(1.4);
  // Nought on a phone, so that measuring renders nothing again there.
  const [room, setRoom] = useState(0);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setRoom(layout.width < TWO_COLUMNS ? 0 : layout.width);
  }
  const edges = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View onLayout={measure} style={[styles.fill, edges, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, spreads && styles.spread]}>
        {header}
        <View style={styles.fill}>
          <WideContext value={!!spreads && room >= TWO_COLUMNS * scale}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={SCREEN_CONTENT}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </WideContext>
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
  spread: { maxWidth: 1280 },
  footer: { padding: GUTTER, paddingTop: 8, gap: 8 },
});
