import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface FigureProps {
  label: string;
  value: number;
  unit: string;
  /** Makes the figure a button that tells more about it. */
  action?: { label: string; onPress: () => void };
}

/** A few headline numbers, side by side in one card. */
export function Figures({ figures }: { figures: FigureProps[] }) {
  return (
    <Card style={styles.card}>
      {figures.map((figure) => (
        <View key={figure.label} style={styles.figure}>
          <Figure {...figure} />
        </View>
      ))}
    </Card>
  );
}

function Figure({ label, value, unit, action }: FigureProps) {
  const { format } = useWords();
  const { colors } = useTheme();
  const spoken = `${label}, ${format.number(value)} ${unit}`;
  const figure = (
    <View accessible={!action} role="group" aria-label={spoken}>
      <Text variant="caption" color="muted" centered>
        {label}
      </Text>
      <Text variant="title" centered>
        {format.number(value)}
      </Text>
      <View style={styles.unit}>
        <Text variant="caption" color="muted" centered>
          {unit}
        </Text>
        {action && <Info size={13} color={colors.muted} />}
      </View>
    </View>
  );
  if (!action) return figure;
  return (
    <Touchable {...action} accessibilityValue={{ text: spoken }}>
      {figure}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  unit: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
