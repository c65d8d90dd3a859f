import type { DatePickerProps, Pickers, TimePickerProps } from '@crews/app/src/ports';
import { FONTS, RADIUS, TOUCH, useTheme } from '@crews/app/src/ui/theme';
import { parseIsoDate, toIsoDate } from '@crews/core';
import type { ComponentProps } from 'react';

function BrowserPicker(props: ComponentProps<'input'>) {
  const { colors, scheme } = useTheme();
  const style = {
    minHeight: TOUCH,
    padding: '0 12px',
    border: 0,
    borderRadius: RADIUS.field,
    font: `15px ${FONTS.semibold}`,
    color: colors.ink,
    background: colors.track,
    colorScheme: scheme,
  };
  return <input {...props} required style={style} />;
}

function DatePicker({ label, value, earliest, onChange }: DatePickerProps) {
  return (
    <BrowserPicker
      type="date"
      aria-label={label}
      min={toIsoDate(earliest)}
      value={toIsoDate(value)}
      onChange={({ target }) => onChange(parseIsoDate(target.value) ?? value)}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <BrowserPicker
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value || value)}
    />
  );
}

export const pickers: Pickers = { DatePicker, TimePicker };
