import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useWatched } from '../hooks/useWatched';
import { useWords } from '../hooks/useWords';
import { variable } from '../store/watched';
import { Text } from './Text';
import { GUTTER, RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface Toast {
  text: string;
  /** An error stays until it is dismissed or replaced. */
  error?: boolean;
  action?: { label: string; run: () => unknown };
}

const SHOWN_FOR_MS = 6000;

// A variable rather than state, so that showing a toast re-renders none of those who can show one.
const ToastContext = createContext(variable<Toast | null>(null));

export function ToastProvider({ children }: { children: ReactNode }) {
  const [current] = useState(() => variable<Toast | null>(null));
  const toast = useWatched(current);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
    if (!toast || toast.error) return;
    const timer = setTimeout(() => current.set(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [current, toast]);
  return <ToastContext value={current}>{children}</ToastContext>;
}

export function useToast(): (toast: Toast) => void {
  return use(ToastContext).set;
}

export function ToastHost() {
  const current = use(ToastContext);
  const toast = useWatched(current);
  const { colors } = useTheme();
  const { t } = useWords();
  if (!toast) return null;
  const label = toast.action?.label ?? t('common.ok');
  const act = () => {
    current.set(null);
    toast.action?.run();
  };
  return (
    <View
      role={toast.error ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: toast.error ? colors.danger : colors.ink }]}
    >
      <Text variant="detail" color="background" style={styles.text}>
        {toast.text}
      </Text>
      <Touchable label={label} onPress={act} style={styles.action}>
        <Text variant="label" color="background">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    bottom: 14,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, paddingStart: 18, paddingVertical: 12, fontSize: 14.5 },
  action: { minHeight: 48, paddingHorizontal: 18, justifyContent: 'center' },
});
