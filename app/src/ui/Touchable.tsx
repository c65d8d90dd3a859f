import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be pressed without one. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const { onPress, disabled } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      {...(role !== 'button' && onPress && !disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [{ opacity: disabled ? 0.4 : 1 }, style, pressed && { opacity: 0.6 }]}
    />
  );
}
