import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useHabits } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { ActionNotice } from '../../ui/ActionNotice';
import { useSnapshots } from './useSnapshots';

/** Someone who finds the app empty should not have to go looking for their history. */
export function SnapshotNotice() {
  const navigation = useNavigation();
  const { t } = useWords();
  const isEmpty = useHabits().length === 0;
  const { data } = useSnapshots();
  if (!isEmpty || !data?.some(({ marks }) => marks > 0)) return null;
  return (
    <ActionNotice
      icon={Layers}
      text={t('snapshots.earlier')}
      action={t('snapshots.see')}
      onPress={() => navigation.navigate('Snapshots')}
    />
  );
}
