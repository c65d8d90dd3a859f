import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAN } from '../../commands/plan';
import { useSlot } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';
import { useGate, type PaywallReason } from './useGate';

interface Props extends ComponentProps<typeof Row> {
  reason: PaywallReason;
  onPress: () => void;
}

/** A row that leads to a part of Pro. On the free plan it says so before it is pressed. */
export function ProRow({ reason, onPress, ...row }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();
  const gate = useGate();
  const badge = (
    <View style={[styles.badge, { backgroundColor: colors.track }]}>
      <Text variant="emphasis">{t('pro.name')}</Text>
    </View>
  );
  return (
    <Row
      {...row}
      trailing={useSlot(PLAN) === 'free' ? badge : row.trailing}
      onPress={() => gate(reason, onPress)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.round },
});
