import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be pressed without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        { opacity: props.disabled ? 0.4 : 1 },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
