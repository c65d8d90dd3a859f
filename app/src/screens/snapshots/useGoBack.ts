import type { Backup } from '@crews/core';
import { previewRestore } from '../../commands/backup';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { describeRestore, describeTaken } from '../../i18n/describeData';
import { goBack, unusedSince } from '../../snapshots/goBack';
import type { Snapshot } from '../../snapshots/rotation';
import { readSnapshot } from '../../snapshots/shelf';
import { useAsk, useConfirm } from '../../ui/Question';
import { useToast } from '../../ui/Toast';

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
    const count = unused.length;
    if (changes.length + count === 0) {
      return ask({
        title: t('backup.nothingNewTitle'),
        body: t('snapshots.nothingNew'),
        answers: [discard],
      });
    }

    const names = joinPhrases(...unused.map(({ name }) => name));
    const paragraphs = [
      changes.join('\n') || t('snapshots.nothingNew'),
      count > 0 && t('snapshots.unused', { count, names }),
      t('snapshots.keeps'),
    ];
    const merge = { value: 'merge', label: t('backup.restore') } as const;
    const remove = {
      value: 'remove',
      label: t('snapshots.remove', { count }),
      tone: 'danger',
    } as const;
    const answer = await ask({
      title: t('snapshots.restoreTitle', { when: describeTaken(words, snapshot) }),
      body: paragraphs.filter(Boolean).join('\n\n'),
      answers: [...(changes.length > 0 ? [merge] : []), ...(count > 0 ? [remove] : []), discard],
    });
    if (answer === 'merge' || answer === 'remove') {
      await snapshots.before('restore', () =>
        goBack(store, backup, answer === 'remove' ? unused : []),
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
