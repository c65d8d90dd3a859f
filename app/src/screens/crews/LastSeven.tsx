import type { BoardDay } from '@crews/contract';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { glyphOf } from './describeMember';

/** A week as seven small squares, in the shapes of the Year. */
export function LastSeven({ days, color }: { days: BoardDay[]; color: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.week}>
      {days.map((day) => {
        const status = glyphOf(day);
        if (status === null)
          return <View key={day.date} style={[styles.line, { backgroundColor: colors.line }]} />;
        if (status === 'missed')
          return (
            <View key={day.date} style={[styles.square, { borderWidth: 1, borderColor: color }]} />
          );
        return (
          <View key={day.date} style={[styles.square, { backgroundColor: colors.track }]}>
            {status !== 'unmarked' && <View style={[styles[status], { backgroundColor: color }]} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  square: { width: 9, height: 9, borderRadius: 2.5, overflow: 'hidden' },
  line: { width: 5, height: 1.5, marginHorizontal: 2 },
  full: { flex: 1 },
  minimum: { flex: 1, marginTop: 4.5 },
  rest: { width: 3, height: 3, borderRadius: 2, margin: 3 },
});
