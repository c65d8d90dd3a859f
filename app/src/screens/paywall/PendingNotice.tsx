import Hourglass from 'lucide-react-native/icons/hourglass';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { Notice } from '../../ui/Notice';

export function PendingNotice() {
  const { t } = useWords();
  const pending = useWatched(usePhone().pro.pending);
  return pending ? <Notice icon={Hourglass} text={t('pro.pending')} /> : null;
}
