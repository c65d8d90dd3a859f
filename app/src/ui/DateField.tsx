import { StyleSheet, View } from 'react-native';
import { usePhone } from '../hooks/usePhone';
import type { DatePickerProps } from '../ports';
import { Text } from './Text';

export function DateField(props: DatePickerProps) {
  const { DatePicker } = usePhone().ports.pickers;
  return (
    <View style={styles.field}>
      <Text variant="label">{props.label}</Text>
      <DatePicker {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
