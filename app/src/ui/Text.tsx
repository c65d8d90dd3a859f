import { Text as NativeText, type TextProps } from 'react-native';
import type { Palette } from './palette';
import { TYPE, useTheme } from './theme';

export type Ink = Exclude<keyof Palette, 'habit'>;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[TYPE[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
