import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTheme } from '../../ui/theme';
import type { Reading } from './useEntries';

/** Stands where entries will be, while they are being read or when they could not be. */
export function NotRead({ failed, retry }: Reading) {
  const { t } = useWords();
  const { colors } = useTheme();
  return failed ? (
    <Notice icon={CircleAlert} text={t('errors.notRead')}>
      <Button small label={t('common.retry')} onPress={retry} />
    </Notice>
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} style={styles.wait} />
  );
}

const styles = StyleSheet.create({ wait: { padding: 32 } });
