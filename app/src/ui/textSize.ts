import { createContext, use } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

export const LARGEST_TEXT = 2;

/** The phone's text size, 1 being the usual. */
export const TextSizeContext = createContext(1);

export function useTextScale(most = LARGEST_TEXT): number {
  return Math.min(use(TextSizeContext), most);
}

/** Whether words need a line to themselves, with what stood beside them moved beneath. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}

/** The app scales its own text, so that a browser shows what a phone does. */
export function scaled(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

/** For guessing a text's width. An East Asian letter is about as wide as two others. */
export function lettersIn(text: string): number {
  return text.replace(/[\u3000-\ud7af]/g, '..').length;
}
