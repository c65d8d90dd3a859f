import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useWords } from '../hooks/useWords';
import { directionOf, setApart } from '../i18n/direction';
import type { Language } from '../i18n/languages';
import type { Palette } from './palette';
import { scaled, useTextScale } from './textSize';
import { FONTS, TYPE, useTheme } from './theme';

export type Ink = Exclude<keyof Palette, 'habit'>;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: Ink;
  centered?: boolean;
}

/** As in both systems' own apps, type that is large already grows less. */
const MOST_GROWTH: Partial<Record<keyof typeof TYPE, number>> = {
  hero: 1.2,
  title: 1.2,
  figure: 1.5,
  heading: 1.8,
};

/** Inter lacks their letters, and those that are borrowed for it would have no weight. */
const IN_SYSTEM_FONT: Language[] = ['ar', 'ja', 'ko', 'zh'];

function inSystemFont(style: StyleProp<TextStyle>): StyleProp<TextStyle> {
  const regular = StyleSheet.flatten(style).fontFamily === FONTS.regular;
  return [style, { fontFamily: 'System', fontWeight: regular ? 'normal' : 'bold' }];
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: Props) {
  const { colors } = useTheme();
  const { direction, language } = useWords();
  const scale = useTextScale(maxFontSizeMultiplier ?? MOST_GROWTH[variant]);
  const look = [
    TYPE[variant],
    { color: colors[color] },
    centered ? styles.centered : Platform.OS === 'ios' && styles.atStart,
    style,
    styles[direction],
    typeof children === 'string' && directionOf(children) === 'rtl' && styles.joined,
  ];
  return (
    <NativeText
      {...props}
      {...{ dir: direction }}
      allowFontScaling={false}
      lineBreakStrategyIOS={language === 'ko' ? 'hangul-word' : undefined}
      style={scaled(
        IN_SYSTEM_FONT.includes(language) ? inSystemFont(look) : look,
        allowFontScaling ? scale : 1,
      )}
    >
      {/* Android takes a line's direction from its first letter, unless this mark comes first. */}
      {Platform.OS === 'android' && direction === 'rtl' && '\u200f'}
      {typeof children === 'string' ? setApart(children, direction) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS mirrors this with the layout. Left to itself, it would align by the phone's language.
  atStart: { textAlign: 'left' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  // Spacing would part Arabic's letters.
  joined: { letterSpacing: 0 },
});
