import { isWeekly, monthSpan, ruleOn, weekSpan, type Habit, type Span } from '@crews/core';
import { rateOf, tallyOf, type Grades } from '@crews/core/insights/tally';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { Segmented } from '../../ui/Choices';
import { Switcher } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describePercent, describeRate, voiceOf } from './describeFigures';
import { monthBar, RateBars, type Bar } from './RateBars';

const SCALES = ['weeks', 'months'] as const;
const BARS = { weeks: 7, months: 12 };

/** The rate by week or by month, a page of bars at a time, back to the habit's start. */
export function Trend({ habit, life, grades }: { habit: Habit; life: Span; grades: Grades }) {
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const [scale, setScale] = useState<(typeof SCALES)[number]>('weeks');
  const [page, setPage] = useState(0);

  const schedule = ruleOn(habit.schedules, life.to);
  const { weekStart } = isWeekly(schedule) ? schedule : habit;
  function spanOf(bar: number): Span {
    const offset = (page - 1) * BARS[scale] + bar + 1;
    return scale === 'weeks'
      ? weekSpan(life.to + 7 * offset, weekStart)
      : monthSpan(life.to, offset);
  }

  const style = scale === 'weeks' ? 'dated' : 'monthWithYear';
  const datesOf = ({ from, to }: Span) =>
    t('challenge.dates', { from: format.date(from, style), to: format.date(to, style) });
  const bars = Array.from({ length: BARS[scale] }, (_, bar): Bar => {
    const span = spanOf(bar);
    const rate = rateOf(tallyOf([grades], span));
    if (scale === 'months') return monthBar(words, span, rate);
    return { name: datesOf(span), short: format.date(span.from, 'digits'), rate };
  });
  const shown = { from: spanOf(0).from, to: spanOf(bars.length - 1).to };
  const rate = rateOf(tallyOf([grades], shown));

  return (
    <Section title={t(`insights.trend.${voiceOf(habit)}`)} note={t('insights.trendNote')}>
      <Card>
        <Segmented
          label={t('insights.scale')}
          options={SCALES.map((value) => ({ value, label: t(`insights.scales.${value}`) }))}
          value={scale}
          onChange={(chosen) => {
            setScale(chosen);
            setPage(0);
          }}
        />
        <View style={styles.summary}>
          <View accessible aria-live="polite" style={styles.words}>
            <Text variant="title">{describePercent(words, rate)}</Text>
            <Text variant="detail" color="muted">
              {describeRate(words, rate)}
            </Text>
          </View>
          <Switcher
            previous={{ label: t('insights.earlier'), disabled: shown.from <= life.from }}
            next={{ label: t('insights.later'), disabled: page === 0 }}
            onStep={(step) => setPage(page + step)}
          />
        </View>
        <RateBars bars={bars} color={colors.habit[habit.color]} />
        <Text variant="caption" color="muted" centered>
          {format.capital(datesOf(shown))}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
