import { daysOf, ringOf, type Day, type Point } from '@crews/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Text } from '../Text';
import { RADIUS, useTheme } from '../theme';
import type { DrawnDays } from './DayList';
import { Drawing } from './DrawingSurface';
import { TapArea } from './TapArea';

const NUMBER_SIZE = 18;
const NUMBER_MARGIN = 22;

interface Props extends DrawnDays {
  label: string;
  color: string;
  size: number;
  /** The day with the marker. */
  marked: Day;
  /** Numbers the slices around the rim. */
  numbered?: boolean;
  /** Null for a press on the middle. */
  onPress: (day: Day | null) => void;
  /** What stands in the middle. */
  children: ReactNode;
}

export function HabitRing({
  label,
  habit,
  span,
  outcomes,
  color,
  size,
  marked,
  numbered,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  const { format } = useWords();
  const margin = numbered ? NUMBER_MARGIN : 0;
  const ring = useMemo(
    () => ringOf(outcomes.length, size - 2 * margin),
    [outcomes.length, size, margin],
  );
  const layers = useMemo(() => ring.draw(outcomes), [ring, outcomes]);

  function dayAt(point: Point): Day | null {
    if (Math.hypot(point.x - size / 2, point.y - size / 2) < ring.inner / 2) return null;
    return span.from + ring.sliceAt({ x: point.x - margin, y: point.y - margin });
  }

  // Moved from the centre by a transform, which no writing direction mirrors.
  function spot(day: Day, radius: number, side: number) {
    const { x, y } = ring.pointOf(day - span.from, radius);
    const transform = [{ translateX: x - ring.outer }, { translateY: y - ring.outer }];
    return [
      styles.spot,
      { width: side, height: side, transform },
      day === marked && { backgroundColor: colors.ink },
    ];
  }

  return (
    <TapArea
      label={label}
      habit={habit}
      span={span}
      outcomes={outcomes}
      onTap={(point) => onPress(dayAt(point))}
      onDay={onPress}
    >
      <View style={[styles.centred, { width: size, height: size }]}>
        <Drawing layers={layers} color={color} width={ring.size} height={ring.size} />
        <View style={[styles.middle, { width: ring.inner * 1.7 }]}>{children}</View>
        {numbered
          ? daysOf(span).map((day) => (
              <View key={day} style={spot(day, ring.outer + 13, NUMBER_SIZE)}>
                <Text
                  variant="tiny"
                  color={day === marked ? 'background' : 'muted'}
                  allowFontScaling={false}
                >
                  {format.number(day - span.from + 1)}
                </Text>
              </View>
            ))
          : marked >= span.from &&
            marked <= span.to && <View style={spot(marked, ring.inner - 5, 4)} />}
      </View>
    </TapArea>
  );
}

/** The number in the middle of a ring. The ring cannot grow with the text, so neither can this. */
export function RingFigure({
  figure,
  caption,
  large,
}: {
  figure: number;
  caption: string;
  large?: boolean;
}) {
  const { format } = useWords();
  return (
    <>
      <Text
        variant={large ? 'hero' : 'figure'}
        centered
        maxFontSizeMultiplier={1.2}
        style={!large && styles.figure}
      >
        {format.number(figure)}
      </Text>
      <Text
        variant={large ? 'detail' : 'caption'}
        color="muted"
        centered
        maxFontSizeMultiplier={large ? 1 : 1.2}
      >
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  middle: { position: 'absolute' },
  figure: { fontSize: 25 },
  spot: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
