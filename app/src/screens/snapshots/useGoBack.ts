import type { Backup } from '@crews/core';
import { previewRestore } from '../../commands/backup';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { describeRestore, describeTaken } from '../../i18n/describeData';
import { changedSince, goBack, rewind, unusedSince } from '../../snapshots/goBack';
import type { Snapshot } from '../../snapshots/rotation';
import { readSnapshot } from '../../snapshots/shelf';
import type { Tone } from '../../ui/Button';
import { useAsk, useConfirm } from '../../ui/Question';
import { useToast } from '../../ui/Toast';

interface Answer {
  value: 'merge' | 'remove' | 'replace' | 'discard';
  label: string;
  tone?: Tone;
}

/** Says what restoring a snapshot would do, then restores or deletes it as the user chooses. */
export function useGoBack() {
  const { ports, store, snapshots } = usePhone();
  const words = useWords();
  const { t } = words;
  const [ask, agrees] = [useAsk(), useConfirm()];
  const [attempt, toast] = [useAttempt(), useToast()];
  const discard = { value: 'discard', label: t('snapshots.discard'), tone: 'quiet' } as const;

  async function offer(snapshot: Snapshot, backup: Backup) {
    const changes = describeRestore(words, await previewRestore(store, backup));
    const unused = await store.read((reader) => unusedSince(reader, backup));
    const later = await store.read((reader) => changedSince(reader, backup));
    const [count, replaced] = [unused.length, later.habits + later.days];
    if (changes.length + count + replaced === 0) {
      return ask({
        title: t('backup.nothingNewTitle'),
        body: later.heldByCrew ? t('snapshots.crewStays') : t('snapshots.nothingNew'),
        answers: [discard],
      });
    }

    const names = joinPhrases(...unused.map(({ name }) => name));
    const what = joinPhrases(
      later.habits > 0 && t('importing.habits', { count: later.habits }),
      later.days > 0 && t('importing.days', { count: later.days }),
    );
    const paragraphs = [
      changes.join('\n') || (replaced === 0 && !later.heldByCrew && t('snapshots.nothingNew')),
      count > 0 && t('snapshots.unused', { count, names }),
      changes.length + count > 0 && t('snapshots.keeps'),
      replaced > 0 && `${t('snapshots.differs', { what })}\n${t('snapshots.replaces')}`,
      later.heldByCrew && t('snapshots.crewStays'),
    ];
    const answer = await ask({
      title: t('snapshots.restoreTitle', { when: describeTaken(words, snapshot) }),
      body: paragraphs.filter(Boolean).join('\n\n'),
      answers: (
        [
          changes.length > 0 && { value: 'merge', label: t('backup.restore') },
          count > 0 && { value: 'remove', label: t('snapshots.remove', { count }), tone: 'danger' },
          replaced > 0 && {
            value: 'replace',
            label: t('snapshots.replace', { count: replaced }),
            tone: 'danger',
          },
          discard,
        ] satisfies (Answer | false)[]
      ).filter((offered) => offered !== false),
    });
    if (answer !== null && answer !== 'discard') {
      await snapshots.before('restore', () =>
        answer === 'replace'
          ? rewind(store, backup)
          : goBack(store, backup, answer === 'remove' ? unused : []),
      );
      toast({ text: t('backup.restored') });
    }
    return answer;
  }

  return (snapshot: Snapshot) =>
    attempt(async () => {
      const answer = await readSnapshot(ports, snapshot).then(
        (backup) => offer(snapshot, backup),
        () =>
          ask({
            title: t('snapshots.damagedTitle'),
            body: t('snapshots.damaged'),
            answers: [discard],
          }),
      );
      if (answer !== 'discard') return;
      if (await agrees(t('snapshots.discardTitle'), t('snapshots.discardBody'), discard.label)) {
        await ports.snapshotFiles.remove(snapshot.name);
      }
    });
}
