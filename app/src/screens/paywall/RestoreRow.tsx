import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { PLAN } from '../../commands/plan';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { TaskRow } from '../../ui/TaskRow';
import { useToast } from '../../ui/Toast';

/** Restores purchases, and says what came of it. */
export function RestoreRow() {
  const { pro, store } = usePhone();
  const { t } = useWords();
  const toast = useToast();
  const attempt = useAttempt();

  async function restore() {
    const outcome = await pro.restore();
    if (outcome === 'restored') toast({ text: t('pro.restored') });
    if (outcome === 'unreachable') toast({ text: t('pro.setbacks.unreachable'), error: true });
    if (outcome === 'nothing') {
      const kept = store.slot(PLAN).get() === 'pro';
      toast({ text: t(kept ? 'pro.nothingToRestoreKept' : 'pro.nothingToRestore') });
    }
  }

  return <TaskRow icon={RotateCcw} title={t('pro.restore')} task={() => attempt(restore)} />;
}
