import { takesSlot } from '@crews/core';
import { useToday, useTracked } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { describeStreak } from '../../i18n/describe';
import { UNDO_DAYS } from '../../import/lastImport';
import { streakOn } from '../../store/tracked';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Rows } from '../../ui/Row';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { useTheme } from '../../ui/theme';
import { ImportPage } from './ImportPage';
import { useUndoImport } from './useUndoImport';

interface Props {
  habitIds: string[];
  onFinish: () => void;
  onUndone: () => void;
}

export function Imported({ habitIds, onFinish, onUndone }: Props) {
  const words = useWords();
  const { t } = words;
  const { undo } = useUndoImport(onUndone);
  const [busy, run] = useTask();
  useAnnouncement(t('importing.done.title'));
  const footer = (
    <>
      <Button label={t('importing.done.toToday')} onPress={onFinish} />
      {habitIds.length > 0 && (
        <Button
          tone="plain"
          label={t('importing.undo.action')}
          busy={busy}
          onPress={() => run(undo)}
        />
      )}
    </>
  );
  return (
    <ImportPage footer={footer}>
      <EmptyState
        title={t('importing.done.title')}
        body={t('importing.done.undoFor', { count: UNDO_DAYS })}
      />
      <Rows>
        {habitIds.map((id) => (
          <Arrival key={id} habitId={id} />
        ))}
      </Rows>
    </ImportPage>
  );
}

function Arrival({ habitId }: { habitId: string }) {
  const words = useWords();
  const { colors } = useTheme();
  const [tracked, today] = [useTracked(habitId), useToday()];
  if (!tracked) return null;
  const { habit } = tracked;
  const active = takesSlot(habit, today);
  return (
    <Row
      title={habit.name}
      detail={
        active ? describeStreak(words, streakOn(tracked, today)) : words.t('archive.archived')
      }
      leading={<StatusGlyph status={active ? 'full' : 'rest'} color={colors.habit[habit.color]} />}
    />
  );
}
