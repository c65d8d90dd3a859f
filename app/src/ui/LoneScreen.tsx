import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from './EmptyState';
import { SCREEN_CONTENT } from './Screen';
import { useTheme } from './theme';
import { ToastHost } from './Toast';

/** Bad news with its ways forward, in place of the whole app. */
export function LoneScreen(props: ComponentProps<typeof EmptyState>) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={[SCREEN_CONTENT, styles.centred]}>
        <EmptyState {...props} />
      </ScrollView>
      <ToastHost />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
