import { isMeasured, type Day } from '@crews/core';
import { runsOf } from '@crews/core/insights/runs';
import {
  byWeekday,
  gradesOf,
  lifeOf,
  rateOf,
  strongest,
  tallyOf,
} from '@crews/core/insights/tally';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import type { Tracked } from '../../store/tracked';
import { Card, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { HabitGone } from '../HabitGone';
import { Fact } from './Fact';
import { RateBars, weekdayBar } from './RateBars';
import { Split } from './Split';
import { StreakFigures } from './StreakFigures';
import { Totals } from './Totals';
import { Trend } from './Trend';

export function InsightsScreen({ route }: ScreenProps<'Insights'>) {
  const { t } = useWords();
  const today = useToday();
  const tracked = useTracked(route.params.habitId);
  if (!tracked) return <HabitGone />;
  return (
    <Screen header={<StackHeader title={t('insights.title')} subtitle={tracked.habit.name} />}>
      <Insights tracked={tracked} today={today} />
    </Screen>
  );
}

function Insights({ tracked, today }: { tracked: Tracked; today: Day }) {
  const words = useWords();
  const { t } = words;
  const { habit } = tracked;
  const color = useTheme().colors.habit[habit.color];

  const life = lifeOf(habit, today);
  const grades = gradesOf(habit, tracked.history, life, today);
  const tally = tallyOf([grades], life);
  if (rateOf(tally).of === 0) {
    return <EmptyState title={t('insights.emptyTitle')} body={t('insights.emptyBody')} />;
  }

  const weekdays = byWeekday([grades], life, habit.weekStart).map((day) => weekdayBar(words, day));
  const weekday = strongest(weekdays)?.name;
  const { saves, peak } = runsOf(habit, tracked.history, { ...life, to: today }, today);

  return (
    <>
      <StreakFigures tracked={tracked} today={today} />
      <Trend habit={habit} life={life} grades={grades} />
      <Split habit={habit} tally={tally} />
      <Section title={t('insights.weekdays')}>
        <Card>
          {weekday ? <Text variant="label">{t('insights.strongest', { weekday })}</Text> : null}
          <RateBars bars={weekdays} color={color} />
        </Card>
      </Section>
      <Section title={t('insights.saves')}>
        <Card>
          {habit.kind !== 'break' && (
            <Fact
              leading={<StatusGlyph status="minimum" color={color} />}
              name={t('insights.savedBy.minimum')}
              detail={t('insights.minimumDetail')}
              value={t('insights.times', { count: saves.minimum })}
            />
          )}
          <Fact
            leading={<StatusGlyph status="missed" color={color} />}
            name={t(`insights.savedBy.${peak.unit}`)}
            detail={t('insights.forgivenDetail')}
            value={t('insights.times', { count: saves.forgiven })}
          />
        </Card>
      </Section>
      {habit.goals.some(({ rule }) => isMeasured(rule)) && <Totals habit={habit} life={life} />}
    </>
  );
}
