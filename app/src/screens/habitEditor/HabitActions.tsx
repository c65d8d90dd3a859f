import { countMarks, hasEnded, standingOf, takesSlot } from '@crews/core';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { archiveHabit, deleteHabit, resumeHabits, unarchiveHabit } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describePause } from '../../i18n/describe';
import type { Store } from '../../store/store';
import type { Tracked } from '../../store/tracked';
import { useAsk, useConfirm } from '../../ui/Question';
import { Row, Rows } from '../../ui/Row';
import { useToast } from '../../ui/Toast';
import { useGate } from '../paywall/useGate';
import { PauseSheet } from './PauseSheet';

/** Pause, Archive and Delete. `onMoved` follows a change that takes the habit somewhere else. */
export function HabitActions({
  tracked,
  mayLeave,
  onMoved,
}: {
  tracked: Tracked;
  mayLeave?: () => Promise<boolean>;
  onMoved: () => void;
}) {
  const { store } = usePhone();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const attempt = useAttempt();
  const ask = useAsk();
  const agrees = useConfirm();
  const toast = useToast();
  const gate = useGate();
  const [pausing, setPausing] = useState(false);

  const { habit } = tracked;
  const { id, name } = habit;
  const inCrew = useMembership(habit.crewId) !== undefined;
  const standing = standingOf(habit, today);
  const paused = describePause(words, habit, today);
  const archivable = takesSlot(habit, today);

  async function move(command: (store: Store, id: string) => Promise<void>, text: string) {
    const stays =
      inCrew &&
      !(await agrees(
        t('crewSettings.leaveCrew.firstTitle'),
        t('crewSettings.leaveCrew.firstBody'),
        t('crewSettings.leaveCrew.action'),
      ));
    if (stays || !(await attempt(() => command(store, id)))) return;
    toast({ text });
    onMoved();
  }

  const archive = () => move(archiveHabit, t('archive.done', { name }));
  const unarchive = () =>
    gate('habits', () => move(unarchiveHabit, t('archive.restored', { name })));

  async function remove() {
    const count = countMarks(tracked.history);
    const answer = await ask<'archive' | 'delete'>({
      title: t('remove.title', { name }),
      body: count === 0 ? t('remove.bodyEmpty') : t('remove.body', { count }),
      answers: [
        ...(archivable ? [{ value: 'archive', label: t('remove.archiveInstead') } as const] : []),
        { value: 'delete', label: t('remove.confirm'), tone: 'danger' },
      ],
    });
    if (answer === 'archive') await archive();
    if (answer === 'delete') await move(deleteHabit, t('remove.done', { name }));
  }

  return (
    <>
      <Rows>
        {standing === 'active' &&
          (paused ? (
            <Row
              icon={Play}
              title={t('pause.resume')}
              detail={paused}
              onPress={() => attempt(() => resumeHabits(store, [id]))}
            />
          ) : (
            <Row
              icon={Pause}
              title={t('pause.one')}
              detail={t('pause.detail')}
              onPress={() => setPausing(true)}
            />
          ))}
        {archivable && (
          <Row
            icon={Archive}
            title={t('archive.action')}
            detail={t('archive.detail')}
            onPress={async () => (await mayLeave?.()) !== false && archive()}
          />
        )}
        {standing === 'archived' && !hasEnded(habit, today) && (
          <Row icon={ArchiveRestore} title={t('archive.restore')} onPress={unarchive} />
        )}
        <Row danger icon={Trash} title={t('remove.action')} onPress={remove} />
      </Rows>
      {pausing && (
        <PauseSheet title={t('pause.one')} habitIds={[id]} onClose={() => setPausing(false)} />
      )}
    </>
  );
}
