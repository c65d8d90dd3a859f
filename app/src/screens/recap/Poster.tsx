import type { HabitColor } from '@crews/core';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Text } from '../../ui/Text';
import { GUTTER, ThemeContext, TYPE, useTheme, type Theme } from '../../ui/theme';

/** A poster is designed at this size, which is the shape of a story in other apps. */
const DESIGN = { width: 360, height: 640, padding: 28 };

const ScaleContext = createContext(1);

export interface PosterContent {
  /** Null for a dark poster, on which habits keep their own colours. */
  color: HabitColor | null;
  lead: string;
  headline?: string;
  detail?: string;
  art: ReactNode;
}

interface Props {
  content: PosterContent;
  /** The month, year or challenge. */
  period: string;
  onShowing: () => void;
  /** The view to take a picture of. */
  ref: Ref<View>;
}

function inked(theme: Theme): Theme {
  const ink = theme.colors.background;
  return {
    ...theme,
    colors: { ...theme.colors, ink, muted: ink, track: `${ink}24`, line: `${ink}4D` },
  };
}

function headlineSize({ length }: string): number {
  if (length <= 4) return 96;
  return length <= 10 ? 50 : length <= 20 ? 36 : 24;
}

/** One card of a recap, as large as fits. It looks the same on every phone and in the shared picture. */
export function Poster({ content, period, onShowing, ref }: Props) {
  const { t } = useWords();
  const dark = useTheme();
  const [scale, setScale] = useState(0);
  const { color, lead, headline, detail, art } = content;
  const theme = useMemo(() => (color ? inked(dark) : dark), [color, dark]);

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const fitting = Math.min(layout.width / DESIGN.width, layout.height / DESIGN.height);
    if (fitting > 0) setScale(fitting);
  }
  useEffect(() => {
    if (scale > 0) onShowing();
  }, [scale, onShowing]);

  const sheet = {
    width: Math.floor(DESIGN.width * scale),
    height: Math.floor(DESIGN.height * scale),
    padding: DESIGN.padding * scale,
    gap: 24 * scale,
    backgroundColor: color ? dark.colors.habit[color] : dark.colors.card,
  };
  return (
    <View onLayout={fit} style={styles.room}>
      {scale > 0 && (
        <View style={styles.corners}>
          <View ref={ref} collapsable={false} style={sheet}>
            <ThemeContext value={theme}>
              <ScaleContext value={scale}>
                <PosterText variant="label" size={15}>
                  {period}
                </PosterText>
                <View style={{ gap: 2 * scale }}>
                  <PosterText variant="figure" size={24}>
                    {lead}
                  </PosterText>
                  {headline ? (
                    <PosterText variant="hero" size={headlineSize(headline)}>
                      {headline}
                    </PosterText>
                  ) : null}
                  {detail ? <PosterText size={17}>{detail}</PosterText> : null}
                </View>
                <View style={styles.art}>{art}</View>
                <View style={styles.signature}>
                  <CircleDashed size={16 * scale} strokeWidth={3} color={theme.colors.ink} />
                  <PosterText variant="label" size={13}>
                    {t('recap.signature')}
                  </PosterText>
                </View>
              </ScaleContext>
            </ThemeContext>
          </View>
        </View>
      )}
    </View>
  );
}

/** Text that is part of the picture: it grows with the poster, not with the phone's text size. */
export function PosterText({
  size,
  variant = 'body',
  ...props
}: ComponentProps<typeof Text> & { size: number }) {
  const fontSize = size * use(ScaleContext);
  const lineHeight = (fontSize * TYPE[variant].lineHeight) / TYPE[variant].fontSize;
  return (
    <Text {...props} variant={variant} allowFontScaling={false} style={{ fontSize, lineHeight }} />
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: GUTTER, alignItems: 'center', justifyContent: 'center' },
  corners: { borderRadius: 28, overflow: 'hidden' },
  art: { flex: 1 },
  signature: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
