import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from './Directed';
import { Text } from './Text';
import { GAP, GUTTER, useTheme } from './theme';

interface Props {
  title: string;
  body?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A panel at the bottom of the screen. It is open for as long as it is rendered. iOS shows a second
 * one only from inside the first: to ask from a sheet, put a `QuestionProvider` in it.
 */
export function Sheet({ title, body, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While one sheet fades out, iOS refuses to show the next, be it ours or the system's.
      animationType={shown && Platform.OS === 'ios' ? 'none' : 'fade'}
      onShow={() => setShown(true)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.shade, { paddingTop: insets.top + 24 }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.card }]}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          >
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {body ? (
              <Text color="muted" style={styles.body}>
                {body}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shade: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000073' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexGrow: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: { padding: 20, paddingTop: 24, gap: GAP },
  body: { marginBottom: 8 },
});
