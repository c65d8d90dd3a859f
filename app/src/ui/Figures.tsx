import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Card } from './Card';
import { Text } from './Text';

/** A few headline numbers, side by side in one card. */
export function Figures({
  figures,
}: {
  figures: { label: string; value: number; unit: string }[];
}) {
  const { format } = useWords();
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${format.number(value)} ${unit}`}
          style={styles.figure}
        >
          <Text variant="caption" color="muted" centered>
            {label}
          </Text>
          <Text variant="title" centered>
            {format.number(value)}
          </Text>
          <Text variant="caption" color="muted" centered>
            {unit}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '28%' },
});
