import { useNavigation } from '@react-navigation/native';
import { useGate } from '../paywall/useGate';
import type { SuggestionName } from '../today/suggestions';

/** Opens the Editor for a new habit, by way of the Paywall when the plan is full. */
export function useAddHabit() {
  const navigation = useNavigation();
  const gate = useGate();
  return (suggestion?: SuggestionName) =>
    gate('habits', () => navigation.navigate('HabitEditor', { suggestion }));
}
