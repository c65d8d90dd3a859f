import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useWords } from '../../hooks/useWords';
import type { Routes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useGate } from '../paywall/useGate';

/** Plays a recap, by way of the Paywall on the free plan. */
export function RecapButton({ of, small }: { of: Routes['Recap']; small?: boolean }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const gate = useGate();
  return (
    <Button
      small={small}
      tone="quiet"
      icon={Play}
      label={t('recap.play')}
      onPress={() => gate('recaps', () => navigation.navigate('Recap', of))}
    />
  );
}
