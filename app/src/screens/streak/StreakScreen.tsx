import { ruleOn, takesSlot } from '@crews/core';
import { explainStreak, type Step } from '@crews/core/insights/explanation';
import { lifeOf } from '@crews/core/insights/tally';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeRescue, joinPhrases } from '../../i18n/describe';
import type { ScreenProps } from '../../navigation/routes';
import type { Tracked } from '../../store/tracked';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { HabitGone } from '../HabitGone';
import { describeDates, describeOrigin, termsOn } from './describeRun';
import { StepRow } from './StepRow';

const STEPS_AT_FIRST = 7;
const MORE_STEPS = 21;

export function StreakScreen({ route }: ScreenProps<'Streak'>) {
  const tracked = useTracked(route.params.habitId);
  return tracked ? <ExplainedStreak tracked={tracked} /> : <HabitGone />;
}

function ExplainedStreak({ tracked }: { tracked: Tracked }) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const { habit } = tracked;
  const color = useTheme().colors.habit[habit.color];
  const [shown, setShown] = useState(STEPS_AT_FIRST);
  const explanation = useMemo(
    () => explainStreak(tracked.habit, tracked.history, today),
    [tracked, today],
  );

  const { streak, began, forgiven, lastEnd } = explanation;
  const life = lifeOf(habit, today);
  const steps = explanation.steps.filter(({ from }) => from <= life.to);
  const { current, best, unit } = streak;
  const terms = termsOn(habit, today);
  const lastForgiven = forgiven.at(-1);
  const mixed = unit === 'days' && steps.some(({ weekly }) => weekly);
  const origin = [...(lastEnd ?? []), ...(began ? [began] : [])];
  const newestFirst = (some: Step[]) =>
    some
      .map((step) => (
        <StepRow key={step.from} tracked={tracked} step={step} unit={unit} today={today} />
      ))
      .reverse();

  return (
    <Screen
      header={
        <StackHeader title={t('run.title')} subtitle={habit.name}>
          <IconButton
            icon={ChartColumn}
            label={t('insights.title')}
            onPress={() => navigation.navigate('Insights', { habitId: habit.id }, { pop: true })}
          />
        </StackHeader>
      }
    >
      <View accessible style={styles.summary}>
        <Text
          variant="hero"
          color="muted"
          centered
          style={[styles.count, current > 0 && { color }]}
        >
          {format.number(current)}
        </Text>
        <Text variant="label" centered>
          {joinPhrases(
            t(`streak.${unit}.caption`, { count: current }),
            best > current && t('run.best', { length: t(`run.length.${unit}`, { count: best }) }),
          )}
        </Text>
        {lastForgiven && (
          <Text variant="detail" color="muted" centered>
            {t('run.forgiven', {
              count: forgiven.length,
              date: describeDates(words, lastForgiven, today),
            })}
          </Text>
        )}
        {!began && takesSlot(habit, today) && (
          <Text variant="detail" color="muted" centered>
            {t(`run.start.${terms}`)}
          </Text>
        )}
        {streak.atRisk && (
          <Text variant="emphasis" color="warning" centered>
            {describeRescue(words, ruleOn(habit.goals, today))}
          </Text>
        )}
      </View>
      {steps.length > 0 && (
        <Section
          title={t(`run.recent.${terms === 'weeks' ? terms : 'days'}`)}
          note={mixed ? t('run.mixedRule') : null}
        >
          <Rows>
            {newestFirst(steps.slice(-shown))}
            {steps.length > shown && (
              <Button
                small
                tone="plain"
                label={t('run.earlier')}
                onPress={() => setShown(shown + MORE_STEPS)}
              />
            )}
          </Rows>
        </Section>
      )}
      {origin.length > 0 && (
        <Section title={began ? t('run.beganTitle') : t('run.endedTitle')}>
          <Rows>
            <View style={styles.origin}>
              {describeOrigin(words, habit, explanation).map((sentence) => (
                <Text key={sentence}>{sentence}</Text>
              ))}
            </View>
            {newestFirst(origin)}
          </Rows>
        </Section>
      )}
      <Text variant="detail" color="muted" style={styles.rules}>
        {t(`run.rules.${terms}`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 4, paddingBottom: 6, gap: 3 },
  count: { fontSize: 68, lineHeight: 74, letterSpacing: -2 },
  origin: { padding: 16, gap: 2 },
  rules: { padding: 4 },
});
