import { hasClosedRing } from '@crews/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { defineCollection } from '../../store/records';

/** By habit id, the last day that was celebrated: a challenge that is extended earns another. */
const CELEBRATED = defineCollection('celebrated', z.int());

/** One that ended long ago, and came back with a restore, has had its moment. */
const FRESH_DAYS = 14;

/** Opens a challenge's ring, once, when it closes. */
export function ChallengeFinale() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { store } = usePhone();
  const today = useToday();
  const celebrated = useWatched(store.records(CELEBRATED));
  const closed = useSyncExternalStore(store.onHabitsOrMarks, () =>
    store.habits.get().find(({ id, end }) => {
      if (end === null || end < today - FRESH_DAYS || celebrated.get(id) === end) return false;
      const tracked = store.tracked(id).get();
      return tracked && hasClosedRing(tracked.habit, tracked.history, today);
    }),
  );

  useEffect(() => {
    if (!focused || !closed?.end) return;
    const { id, end } = closed;
    // If this cannot be noted, the moment waits rather than coming back at every turn.
    store
      .write((tx) => tx.putRecord(CELEBRATED, id, end))
      .then(
        () => navigation.navigate('Challenge', { habitId: id }),
        () => undefined,
      );
  }, [focused, closed, navigation, store]);

  return null;
}
