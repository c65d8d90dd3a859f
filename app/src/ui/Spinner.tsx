import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../hooks/useWords';
import { useTheme } from './theme';

/** Stands where content is still loading. */
export function Spinner() {
  const { t } = useWords();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useTheme().colors.muted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 40 } });
