import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { IconButton } from './Button';

interface Props {
  value: number;
  range: { min: number; max: number };
  disabled?: boolean;
  onStep: (step: -1 | 1) => void;
  /** Shows the value. */
  children: ReactNode;
}

export function Stepper({ value, range, disabled, onStep, children }: Props) {
  const { t } = useWords();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.less')}
        disabled={disabled || value <= range.min}
        onPress={() => onStep(-1)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon={Plus}
        label={t('common.more')}
        disabled={disabled || value >= range.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});
