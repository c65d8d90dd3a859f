import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { LAST_IMPORT, UNDO_DAYS } from '../../import/lastImport';
import { loadImporter } from '../../import/loadImporter';
import { useConfirm } from '../../ui/Question';
import { useToast } from '../../ui/Toast';

export function useUndoImport(onUndone?: () => void) {
  const { store } = usePhone();
  const { t } = useWords();
  const [last, today] = [useSlot(LAST_IMPORT), useToday()];
  const isHere = useHabits().some(({ id }) => last?.receipts.some((it) => it.habitId === id));
  const agrees = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();

  async function undo() {
    const agreed = await agrees(
      t('importing.undo.title'),
      t('importing.undo.body'),
      t('importing.undo.action'),
    );
    if (!agreed || !(await attempt(async () => (await loadImporter()).undoLastImport(store))))
      return;
    toast({ text: t('importing.undo.done') });
    onUndone?.();
  }

  return { undoable: last && isHere && today <= last.day + UNDO_DAYS ? last : null, undo };
}
