import type { Span, Weekday } from '@crews/core';
import type { Rate } from '@crews/core/insights/tally';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { Words } from '../../i18n/words';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describePercent, describeRate } from './describeFigures';

export interface Bar {
  /** In full, for a screen reader. */
  name: string;
  /** What fits beneath the bar. */
  short: string;
  rate: Rate;
}

export function weekdayBar(
  { format }: Words,
  { weekday, rate }: { weekday: Weekday; rate: Rate },
): Bar {
  return {
    name: format.weekday(weekday, 'weekday'),
    short: format.weekday(weekday, 'weekdayShort'),
    rate,
  };
}

export function monthBar({ format }: Words, { from }: Span, rate: Rate): Bar {
  return {
    name: format.date(from, 'monthWithYear'),
    short: format.monthLetter(from),
    rate,
  };
}

/** Minimum days, beside full days in the whole colour. */
export function paler(color: string): string {
  return `${color}73`;
}

/** Each bar is filled as far as its days were done: the full ones, then the minimum ones. */
export function RateBars({ bars, color }: { bars: readonly Bar[]; color?: string }) {
  const words = useWords();
  const { colors } = useTheme();
  const ink = color ?? colors.ink;
  const narrow = bars.length > 8;
  const figureOf = (rate: Rate) =>
    narrow && rate.percent !== null
      ? words.format.number(rate.percent)
      : describePercent(words, rate);
  return (
    <View style={styles.bars}>
      {bars.map(({ name, short, rate }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={words.t('insights.named', { name, value: describeRate(words, rate) })}
          style={styles.column}
        >
          <Text variant="tiny" centered maxFontSizeMultiplier={narrow ? 1.1 : 1.2}>
            {figureOf(rate)}
          </Text>
          <View
            style={[styles.bar, { backgroundColor: colors.track }, rate.of === 0 && styles.idle]}
          >
            <View style={{ flex: rate.of - rate.done }} />
            <View style={{ flex: rate.minimum, backgroundColor: paler(ink) }} />
            <View style={{ flex: rate.full, backgroundColor: ink }} />
          </View>
          <Text
            variant="tiny"
            color="muted"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {short}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, minHeight: 148, flexDirection: 'row' },
  column: { flex: 1, gap: 5 },
  bar: { flex: 1, width: '74%', alignSelf: 'center', borderRadius: 6, overflow: 'hidden' },
  idle: { opacity: 0.4 },
});
