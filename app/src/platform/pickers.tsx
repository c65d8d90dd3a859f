import { DAY_MS, MINUTE_MS } from '@crews/contract/zones';
import { minuteOfDay } from '@crews/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useWords } from '../hooks/useWords';
import type { DatePickerProps, Pickers, TimePickerProps } from '../ports';
import { Button } from '../ui/Button';
import { useTheme } from '../ui/theme';

interface Props {
  mode: 'date' | 'time';
  label: string;
  text: string;
  value: Date;
  minimumDate?: Date;
  onPick: (picked: Date) => void;
}

/** The system's pickers speak in instants. Holding them to UTC keeps the phone's zone out of it. */
function SystemPicker({ label, text, onPick, ...shown }: Props) {
  const { scheme } = useTheme();
  const { format } = useWords();
  const options = {
    ...shown,
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) => onPick(picked),
  };
  if (Platform.OS === 'android') {
    const open = () => DateTimePickerAndroid.open({ ...options, is24Hour: uses24HourClock() });
    return (
      <Button small tone="quiet" label={text} spokenLabel={`${label}, ${text}`} onPress={open} />
    );
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"
      locale={format.locale}
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}

function DatePicker({ label, value, earliest, onChange }: DatePickerProps) {
  const { format } = useWords();
  return (
    <SystemPicker
      mode="date"
      label={label}
      text={format.date(value, 'dated')}
      value={new Date((value + 0.5) * DAY_MS)}
      minimumDate={new Date(earliest * DAY_MS)}
      onPick={(picked) => onChange(Math.floor(picked.getTime() / DAY_MS))}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  const { format } = useWords();
  return (
    <SystemPicker
      mode="time"
      label={label}
      text={format.time(minuteOfDay(value))}
      value={new Date(Date.UTC(2000, 0) + minuteOfDay(value) * MINUTE_MS)}
      onPick={(picked) => onChange(picked.toISOString().slice(11, 16))}
    />
  );
}

export const pickers: Pickers = { DatePicker, TimePicker };
