import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../hooks/useWords';
import { joinPhrases } from '../i18n/describe';
import { useAnnouncement } from './announce';
import { Text } from './Text';
import { scaled, useTextScale } from './textSize';
import { FONTS, RADIUS, TYPE, useTheme } from './theme';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare input, for a place whose surroundings already show what it is for. */
export function Input({ label, style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const scale = useTextScale(props.maxFontSizeMultiplier ?? undefined);
  const textAlign = useWords().direction === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      {...props}
      allowFontScaling={false}
      style={scaled([styles.input, { color: colors.ink, textAlign }, style], scale)}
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
      <FieldError error={error} field={props.label} />
    </View>
  );
}

export function FieldError({ error, field }: { error?: string; field?: string }) {
  useAnnouncement(error && joinPhrases(field, error));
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
