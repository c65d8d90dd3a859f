import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Text } from '../Text';
import { useTheme } from '../theme';

export function Legend() {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {(['full', 'minimum', 'rest', 'missed'] as const).map((status) => (
        <View key={status} style={styles.item}>
          {status === 'missed' ? (
            <View style={[styles.slice, { borderWidth: 1.2, borderColor: colors.muted }]} />
          ) : (
            <View style={[styles.slice, { backgroundColor: colors.line }]}>
              <View style={[styles[status], { backgroundColor: colors.muted }]} />
            </View>
          )}
          <Text variant="detail" color="muted">
            {t(`status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 18,
    paddingTop: 10,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  slice: { width: 11, height: 18, borderRadius: 2.5, overflow: 'hidden' },
  full: { flex: 1 },
  minimum: { flex: 1, marginTop: 9 },
  rest: { width: 5, height: 5, borderRadius: 3, margin: 'auto' },
});
