import { wasKeptDuring, yearOf, yearSpan, ruleOn, takesSlot } from '@crews/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeGoal, describeSchedule, joinPhrases } from '../../i18n/describe';
import type { ScreenProps } from '../../navigation/routes';
import { DrawingList } from '../../ui/drawing/DrawingList';
import { Legend } from '../../ui/drawing/Legend';
import { StackHeader } from '../../ui/Header';
import { Row, Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { GAP } from '../../ui/theme';
import { HabitActions } from '../habitEditor/HabitActions';
import { HabitGone } from '../HabitGone';
import { StreakFigures } from '../insights/StreakFigures';
import { LEAST_YEAR_WIDTH, YearCard } from '../year/YearCard';

/** One habit's whole life, a year to a card. */
export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { habitId } = route.params;
  const tracked = useTracked(habitId);
  if (!tracked) return <HabitGone />;

  const { habit } = tracked;
  const years = Array.from(
    { length: yearOf(today) - yearOf(habit.start) + 1 },
    (_, ago) => yearOf(today) - ago,
  );
  const rules = joinPhrases(
    describeGoal(words, ruleOn(habit.goals, today)),
    describeSchedule(words, ruleOn(habit.schedules, today)),
  );

  const summary = (
    <View style={styles.summary}>
      <StreakFigures tracked={tracked} today={today} />
      <Rows>
        <Row
          icon={ChartColumn}
          title={t('insights.title')}
          detail={t('insights.detail')}
          onPress={() => navigation.navigate('Insights', { habitId })}
        />
        <Row
          icon={NotebookPen}
          title={t('notes.title')}
          detail={t('notes.detail')}
          onPress={() => navigation.navigate('Notes', { habitId })}
        />
        {habit.end !== null && (
          <Row
            icon={Flag}
            title={t('challenge.title')}
            onPress={() => navigation.navigate('Challenge', { habitId })}
          />
        )}
      </Rows>
      {!takesSlot(habit, today) && <HabitActions tracked={tracked} onMoved={navigation.popToTop} />}
    </View>
  );

  return (
    <Screen spreads scroll={false} header={<StackHeader title={habit.name} subtitle={rules} />}>
      <DrawingList
        items={years.filter((year) => wasKeptDuring(habit, yearSpan(year)))}
        leastCardWidth={LEAST_YEAR_WIDTH}
        header={summary}
        footer={<Legend />}
        renderCard={(year, width) => (
          <YearCard titled="year" habitId={habitId} year={year} today={today} width={width} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: GAP } });
