import type { Point } from '@crews/core';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

interface Props {
  label: string;
  /** Gets where the finger was, or null for a press from a keyboard. Without it, this is an image. */
  onTap?: (point: Point | null) => void;
  children: ReactNode;
}

export function TapArea({ label, onTap, children }: Props) {
  const area = useRef<View>(null);
  if (!onTap)
    return (
      <View accessible role="img" aria-label={label}>
        {children}
      </View>
    );

  const locate = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    area.current?.measure((_x, _y, width, height, left, top) => {
      const [x, y] = [pageX - left, pageY - top];
      onTap(x >= 0 && x <= width && y >= 0 && y <= height ? { x, y } : null);
    });
  return (
    <Pressable ref={area} role="button" aria-label={label} onPress={locate}>
      {children}
    </Pressable>
  );
}
