import {
  allowanceOf,
  hasFreeSlot,
  standingOf,
  type Allowance,
  type Day,
  type Habit,
  type Plan,
} from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { PLAN } from '../../commands/plan';
import { usePhone } from '../../hooks/usePhone';
import type { Store } from '../../store/store';

/** What the user reached for. `locked` is the use of habits that the plan has made read-only. */
export type PaywallReason = keyof Allowance | 'locked';

export function countLocked(habits: readonly Habit[], today: Day): number {
  return habits.filter((habit) => standingOf(habit, today) === 'locked').length;
}

export function allows(
  reason: PaywallReason,
  plan: Plan,
  habits: readonly Habit[],
  today: Day,
): boolean {
  if (reason === 'habits') return hasFreeSlot(habits, plan, today);
  if (reason === 'locked') return countLocked(habits, today) === 0;
  const allowed = allowanceOf(plan)[reason];
  // Crews are counted by the server, and the Paywall opens for one more than the free plan has.
  return typeof allowed === 'boolean' ? allowed : plan === 'pro';
}

export function isAllowed(store: Store, reason: PaywallReason): boolean {
  return allows(reason, store.slot(PLAN).get(), store.habits.get(), store.today.get());
}

/** Goes ahead if the plan allows it. Otherwise opens the Paywall, and goes ahead if it then does. */
export function useGate() {
  const navigation = useNavigation();
  const { store } = usePhone();
  return (reason: PaywallReason, goAhead: () => unknown) => {
    if (isAllowed(store, reason)) return void goAhead();
    navigation.navigate('Paywall', { reason });
    const stop = navigation.addListener('focus', () => {
      stop();
      if (isAllowed(store, reason)) goAhead();
    });
  };
}
