import type { Habit } from '@crews/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';
import { GAP, RADIUS, useTheme } from '../../ui/theme';

interface Props {
  habit: Habit;
  first: boolean;
  last: boolean;
  lifted: boolean;
  onDrag: () => void;
  onStep: (step: -1 | 1) => void;
}

export function OrderRow({ habit, first, last, lifted, onDrag, onStep }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();
  const large = useLargeText();
  const { name } = habit;
  const color = colors.habit[habit.color];
  return (
    <Card
      style={[styles.row, large && styles.stacked, { borderColor: lifted ? color : colors.card }]}
    >
      {/* A screen reader cannot drag, and has the arrows instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`handle ${name}`}
        onPressIn={onDrag}
        style={[styles.handle, NO_SCROLL]}
      >
        <View style={[styles.grip, { backgroundColor: color }]}>
          <GripVertical size={20} color={colors.card} />
        </View>
      </Pressable>
      <Text variant="heading" style={[styles.name, large && styles.wholeLine]}>
        {name}
      </Text>
      <IconButton
        icon={ChevronUp}
        label={t('order.up', { name })}
        disabled={first}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('order.down', { name })}
        disabled={last}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

/** A browser would take a finger on the handle for a scroll. */
const NO_SCROLL: object = { touchAction: 'none' };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 0,
    paddingEnd: 10,
    marginBottom: GAP,
    borderWidth: 2,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: 8 },
  wholeLine: { minWidth: '72%' },
  handle: { alignSelf: 'stretch', justifyContent: 'center', padding: 14, paddingEnd: 6 },
  grip: { padding: 8, borderRadius: RADIUS.round, pointerEvents: 'none' },
  name: { flex: 1, paddingVertical: 10, userSelect: 'none' },
});
