import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';

interface Props {
  name: string;
  value: string;
  detail?: string;
  leading?: ReactNode;
}

/** A name and its value on one line of a card. */
export function Fact({ name, value, detail, leading }: Props) {
  const { t } = useWords();
  const large = useLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={t('insights.named', { name, value })}
      accessibilityHint={detail}
      style={[styles.fact, large && styles.wrapping]}
    >
      {leading}
      <View style={styles.name}>
        <Text>{name}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="label" style={large ? styles.beneath : styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 1 },
  beneath: { width: '100%' },
  value: { maxWidth: '45%' },
});
