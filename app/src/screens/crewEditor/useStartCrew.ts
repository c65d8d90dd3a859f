import { useNavigation } from '@react-navigation/native';
import { useGate } from '../paywall/useGate';

export function useStartCrew() {
  const navigation = useNavigation();
  const gate = useGate();
  return (habitId?: string) =>
    gate('ownCrews', () => navigation.navigate('CrewEditor', { habitId }));
}
