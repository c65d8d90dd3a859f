import { wasKeptDuring, type Span } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHabits, useToday } from '../hooks/useStore';
import { useWords } from '../hooks/useWords';
import { Button } from '../ui/Button';
import { DrawingList } from '../ui/drawing/DrawingList';
import { Legend } from '../ui/drawing/Legend';
import { EmptyState } from '../ui/EmptyState';
import { Switcher, TabHeader } from '../ui/Header';
import { Screen, SCREEN_CONTENT } from '../ui/Screen';
import { useAddHabit } from './habitEditor/useAddHabit';
import { RecapButton } from './recap/RecapButton';

interface Props {
  period: 'month' | 'year';
  span: Span;
  title: string;
  subtitle: string;
  onStep: (step: -1 | 1) => void;
  leastCardWidth: number;
  renderCard: (habitId: string, width: number) => ReactElement;
}

/** What Month and Year share: a switcher, and a card for each habit that was kept in that time. */
export function Overview({ period, span, title, subtitle, onStep, ...cards }: Props) {
  const navigation = useNavigation();
  const { t } = useWords();
  const today = useToday();
  const habits = useHabits();
  const addHabit = useAddHabit();
  const kept = habits.filter((habit) => wasKeptDuring(habit, span)).map(({ id }) => id);

  const header = (
    <TabHeader title={title} subtitle={subtitle}>
      <Switcher
        previous={{
          label: t(`${period}.previous`),
          disabled: habits.every(({ start }) => start >= span.from),
        }}
        next={{ label: t(`${period}.next`), disabled: span.to >= today }}
        onStep={onStep}
      />
    </TabHeader>
  );

  const actions = (
    <View style={styles.actions}>
      <RecapButton small of={{ period, day: span.from }} />
      {period === 'month' && (
        <Button
          small
          tone="quiet"
          icon={Printer}
          label={t('print.open')}
          onPress={() => navigation.navigate('Print', { month: span.from })}
        />
      )}
    </View>
  );

  return (
    <Screen inTabs spreads={kept.length > 0} scroll={false} header={header}>
      {kept.length > 0 ? (
        <DrawingList items={kept} header={actions} footer={<Legend />} {...cards} />
      ) : (
        <View style={SCREEN_CONTENT}>
          <EmptyState
            title={t(`${period}.emptyTitle`)}
            body={habits.length > 0 ? t(`${period}.none`) : t(`${period}.emptyBody`)}
          >
            {span.to >= today && <Button label={t('today.add')} onPress={() => addHabit()} />}
          </EmptyState>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginBottom: -4 },
});
