import { FREE_HABITS, takesSlot, type Habit } from '@crews/core';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { reorderHabits } from '../../pro/reorderHabits';
import { announce } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen, SCREEN_CONTENT } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAddHabit } from '../habitEditor/useAddHabit';
import { useGate } from '../paywall/useGate';
import { OrderRow } from './OrderRow';

export function OrderScreen() {
  const { t } = useWords();
  const addHabit = useAddHabit();
  const today = useToday();
  const habits = useHabits().filter((habit) => takesSlot(habit, today));
  const tooFew = habits.length < 2;
  return (
    <Screen header={<StackHeader title={t('order.title')} />} scroll={tooFew}>
      {tooFew ? (
        <EmptyState title={t('order.emptyTitle')} body={t('order.emptyBody')}>
          <Button label={t('today.add')} onPress={() => addHabit()} />
        </EmptyState>
      ) : (
        <OrderList stored={habits} />
      )}
    </Screen>
  );
}

function OrderList({ stored }: { stored: Habit[] }) {
  const { store, ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const gate = useGate();
  const [dragging, setDragging] = useState(false);
  // Shown while it is being saved, so that a dropped habit does not jump back for a moment.
  const [saving, setSaving] = useState<Habit[] | null>(null);
  const habits = saving ?? stored;

  function move(from: number, to: number) {
    const habit = habits[from];
    if (!habit || from === to) return;
    const next = habits.filter((other) => other !== habit);
    next.splice(to, 0, habit);
    const ids = next.map(({ id }) => id);
    // Pro can end while this screen is open.
    gate('order', async () => {
      setSaving(next);
      if (await attempt(() => reorderHabits(store, ids))) {
        const place = { name: habit.name, place: to + 1, total: next.length };
        announce(t('order.moved', place));
      }
      setSaving((latest) => (latest === next ? null : latest));
    });
  }

  return (
    <DraggableFlatList
      data={habits}
      keyExtractor={({ id }) => id}
      // Far enough to leave scrolling alone, until a handle is held.
      activationDistance={dragging ? 1 : 20}
      onDragBegin={() => {
        setDragging(true);
        ports.haptics('hold');
      }}
      onPlaceholderIndexChange={() => ports.haptics('tap')}
      onDragEnd={({ from, to }) => {
        setDragging(false);
        move(from, to);
      }}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Text variant="detail" color="muted" centered style={styles.hint}>
          {t('order.hint')}
        </Text>
      }
      renderItem={({ item, drag, isActive }) => {
        const index = habits.indexOf(item);
        return (
          <OrderRow
            habit={item}
            first={index === 0}
            last={index === habits.length - 1}
            lifted={isActive}
            onDrag={drag}
            onStep={(step) => move(index, index + step)}
          />
        );
      }}
      ListFooterComponent={
        <Notice icon={Info} text={t('order.withoutPro', { limit: FREE_HABITS })} />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list measures its rows to move them, so the space between them has to be their own.
  content: { ...SCREEN_CONTENT, gap: 0 },
  hint: { paddingHorizontal: 8, paddingBottom: 14 },
});
