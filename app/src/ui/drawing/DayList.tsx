import {
  daysOf,
  monthSpan,
  nearestDay,
  ruleOn,
  type Day,
  type Habit,
  type Outcome,
  type Span,
} from '@crews/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeOutcome } from '../../i18n/describe';
import { announce } from '../announce';
import { Button } from '../Button';
import { Switcher } from '../Header';
import { Row, Rows } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { GUTTER } from '../theme';

/** What a ring or a grid shows. */
export interface DrawnDays {
  habit: Habit;
  span: Span;
  /** One for each day of the span. Keep the array between renders: a new one is drawn again. */
  outcomes: readonly Outcome[];
}

interface Props extends DrawnDays {
  onDay: (day: Day) => void;
  onClose: () => void;
}

/** A drawing in words, a month at a time. */
export function DayList({ habit, span, outcomes, onDay, onClose }: Props) {
  const words = useWords();
  const { t, format } = words;
  const [month, setMonth] = useState(monthSpan(nearestDay(span, useToday())));

  function rowOf(day: Day) {
    const outcome = outcomes[day - span.from];
    if (!outcome) return null;
    const date = format.title(day, 'day');
    const state = describeOutcome(words, ruleOn(habit.goals, day), outcome);
    return (
      <Row
        key={day}
        title={date}
        detail={state}
        spokenLabel={`${date}, ${state}`}
        onPress={() => onDay(day)}
      />
    );
  }

  function turn(step: -1 | 1) {
    const next = monthSpan(month.from, step);
    setMonth(next);
    announce(format.date(next.from, 'monthWithYear'));
  }

  return (
    <Sheet title={habit.name} onClose={onClose}>
      <View style={styles.month}>
        <Text role="heading" variant="heading" style={styles.title}>
          {format.title(month.from, 'monthWithYear')}
        </Text>
        {(span.from < month.from || span.to > month.to) && (
          <Switcher
            previous={{ label: t('month.previous'), disabled: month.from <= span.from }}
            next={{ label: t('month.next'), disabled: month.to >= span.to }}
            onStep={turn}
          />
        )}
      </View>
      <View style={styles.flush}>
        <Rows>{daysOf(month).map(rowOf)}</Rows>
      </View>
      <Button tone="plain" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  flush: { marginHorizontal: -GUTTER },
});
