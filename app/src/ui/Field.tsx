import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { FONTS, RADIUS, TYPE, useTheme } from './theme';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare input, for a place whose surroundings already show what it is for. */
export function Input({ label, style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, { color: colors.ink }, style]}
    />
  );
}

export function Field({ error, style, ...props }: InputProps & { error?: string }) {
  const { colors } = useTheme();
  const box = {
    backgroundColor: colors.background,
    borderColor: error ? colors.danger : colors.line,
  };
  return (
    <View style={styles.field}>
      <Text variant="emphasis" color="muted">
        {props.label}
      </Text>
      <Input {...props} aria-invalid={!!error} style={[styles.box, box, style]} />
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: { error?: string }) {
  return error ? (
    <Text role="alert" variant="detail" color="danger">
      {error}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.regular, fontSize: TYPE.body.fontSize },
  field: { gap: 6 },
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
