import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatched } from '../hooks/useWatched';
import { useWords } from '../hooks/useWords';
import { variable } from '../store/watched';
import { announce } from './announce';
import { Text } from './Text';
import { useLargeText } from './textSize';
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
const SpokenContext = createContext(false);

export function ToastProvider({
  spoken,
  children,
}: {
  /** A screen reader is on. Reaching Undo takes a while with one, so Undo waits. */
  spoken: boolean;
  children: ReactNode;
}) {
  const [current] = useState(() => variable<Toast | null>(null));
  const toast = useWatched(current);
  useEffect(() => {
    if (toast) announce(toast.text);
  }, [toast]);
  useEffect(() => {
    if (!toast || toast.error || (spoken && toast.action)) return;
    const timer = setTimeout(() => current.set(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [current, toast, spoken]);
  return (
    <ToastContext value={current}>
      <SpokenContext value={spoken}>{children}</SpokenContext>
    </ToastContext>
  );
}

export function useToast(): (toast: Toast) => void {
  return use(ToastContext).set;
}

export function ToastHost() {
  const current = use(ToastContext);
  const toast = useWatched(current);
  const { colors } = useTheme();
  const { t } = useWords();
  const spoken = use(SpokenContext);
  const large = useLargeText();
  if (!toast) return null;
  const button = (label: string, run?: () => unknown) => (
    <Touchable
      label={label}
      onPress={() => {
        current.set(null);
        run?.();
      }}
      style={styles.action}
    >
      <Text variant="label" color="background">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={toast.error ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: toast.error ? colors.danger : colors.ink }]}
    >
      <Text variant="detail" color="background" style={[styles.text, large && styles.wholeLine]}>
        {toast.text}
      </Text>
      {toast.action && button(toast.action.label, toast.action.run)}
      {(!toast.action || spoken) && button(t('common.ok'))}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexBasis: '40%', paddingStart: 18, paddingVertical: 12, fontSize: 14.5 },
  wholeLine: { flexBasis: '100%', paddingEnd: 18, paddingBottom: 0 },
  action: { minHeight: 48, paddingHorizontal: 18, justifyContent: 'center' },
});
