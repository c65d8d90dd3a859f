import { useController, type FieldPathByValue } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import { Field } from '../../ui/Field';
import type { HabitForm } from './habitForm';

type TextName = FieldPathByValue<HabitForm, string>;

interface Props extends TextInputProps {
  name: TextName;
  label: string;
  /** For the error's words. Typing is never cut off. */
  longest?: number;
  /** Fields whose errors depend on this one. */
  affects?: TextName[];
}

export function FormField({ name, longest, affects, ...props }: Props) {
  const words = useWords();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<HabitForm, TextName>({ name, rules: { deps: affects } });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={describeInvalid(words, fieldState.error?.message, longest)}
    />
  );
}
