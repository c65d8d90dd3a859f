import { allowanceOf, hasFreeSlot, type Allowance } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { PLAN } from '../../commands/plan';
import { usePhone } from '../../hooks/usePhone';
import type { Store } from '../../store/store';

export type PaywallReason = keyof Allowance;

export function isAllowed(store: Store, reason: PaywallReason): boolean {
  const plan = store.slot(PLAN).get();
  if (reason === 'habits') return hasFreeSlot(store.habits.get(), plan, store.today.get());
  const allowed = allowanceOf(plan)[reason];
  // Crews are counted by the server, and the Paywall opens for one more than the free plan has.
  return typeof allowed === 'boolean' ? allowed : plan === 'pro';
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
