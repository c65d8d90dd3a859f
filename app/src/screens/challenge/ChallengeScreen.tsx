import { attendanceOf, hasClosedRing, outcomesIn, type Day } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhone } from '../../hooks/usePhone';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeChallengeDay, describeDrawing } from '../../i18n/describe';
import type { ScreenProps } from '../../navigation/routes';
import type { Tracked } from '../../store/tracked';
import { Button } from '../../ui/Button';
import { DrawingSurface } from '../../ui/drawing/DrawingSurface';
import { HabitRing, RingFigure } from '../../ui/drawing/HabitRing';
import { Legend } from '../../ui/drawing/Legend';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { HabitGone } from '../HabitGone';
import { useGate } from '../paywall/useGate';
import { RecapButton } from '../recap/RecapButton';
import { Confetti } from './Confetti';

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  const tracked = useTracked(route.params.habitId);
  return tracked?.habit.end ? (
    <Challenge tracked={tracked} end={tracked.habit.end} />
  ) : (
    <HabitGone />
  );
}

function Challenge({ tracked, end }: { tracked: Tracked; end: Day }) {
  const navigation = useNavigation<ScreenProps<'Challenge'>['navigation']>();
  const gate = useGate();
  const { ports } = usePhone();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const today = useToday();

  const { habit } = tracked;
  const span = useMemo(() => ({ from: habit.start, to: end }), [habit.start, end]);
  const outcomes = useMemo(
    () => outcomesIn(tracked.habit, tracked.history, span, today),
    [tracked, span, today],
  );
  const { done } = attendanceOf(outcomes);
  const closed = hasClosedRing(habit, tracked.history, today);
  const earned = closed && done > 0;
  const period = t('challenge.dates', {
    from: format.date(span.from, 'dated'),
    to: format.date(end, 'dated'),
  });

  useEffect(() => {
    if (earned) ports.haptics('success');
  }, [earned, ports]);

  return (
    <Screen
      header={<StackHeader closes title={habit.name} subtitle={period} />}
      footer={
        closed && (
          <>
            {earned && <RecapButton of={{ period: 'challenge', habitId: habit.id }} />}
            <Button label={t('challenge.finish')} onPress={() => navigation.goBack()} />
          </>
        )
      }
    >
      <View>
        <DrawingSurface style={styles.ring}>
          <HabitRing
            label={describeDrawing(words, habit.name, period, outcomes)}
            habit={habit}
            span={span}
            outcomes={outcomes}
            color={colors.habit[habit.color]}
            size={264}
            marked={today}
            onPress={(day) =>
              navigation.navigate('HabitDay', {
                habitId: habit.id,
                day: day ?? Math.min(today, end),
              })
            }
          >
            <RingFigure large figure={done} caption={t('month.of', { due: outcomes.length })} />
          </HabitRing>
        </DrawingSurface>
        {earned && <Confetti />}
      </View>
      <Text role="heading" variant="title" centered>
        {closed
          ? t('challenge.complete')
          : (describeChallengeDay(words, habit, today) ?? t('challenge.title'))}
      </Text>
      <Text color="muted" centered>
        {t('challenge.showedUp', { count: done })}
      </Text>
      <Legend />
      {closed && (
        <Button
          tone="plain"
          label={t('challenge.keep')}
          onPress={() =>
            gate('habits', () => navigation.replace('HabitEditor', { sequelTo: habit.id }))
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', paddingVertical: 44 } });
