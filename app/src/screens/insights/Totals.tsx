import type { Habit, Span } from '@crews/core';
import { averageOf, totalsOf } from '@crews/core/insights/totals';
import { useWords } from '../../hooks/useWords';
import { describeAmount } from '../../i18n/describe';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { voiceOf } from './describeFigures';
import { Fact } from './Fact';
import { NotRead } from './NotRead';
import { useEntries } from './useEntries';

export function Totals({ habit, life }: { habit: Habit; life: Span }) {
  const words = useWords();
  const { t, format } = words;
  const reading = useEntries([habit.id]);
  const entries = reading.entries?.[habit.id];
  if (!entries) return <NotRead {...reading} />;

  const totals = totalsOf(habit, entries, life, life.to);
  if (totals.length === 0) return null;
  return (
    <Section
      title={t(`insights.totals.${voiceOf(habit)}`)}
      note={totals.length > 1 ? t('insights.unitsApart') : null}
    >
      {totals.map((total) => {
        const { goal, sum, most } = total;
        return (
          <Card key={most.day}>
            <Text variant="title">{describeAmount(words, goal, sum)}</Text>
            <Fact
              name={t('insights.average')}
              value={describeAmount(words, goal, averageOf(total))}
            />
            {goal.type === 'count' && (
              <Fact
                name={t('insights.most', { date: format.date(most.day, 'dated') })}
                value={describeAmount(words, goal, most.count)}
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
