import { localTime } from '@crews/contract/zones';
import {
  MAX_BACKUP_BYTES,
  readBackup,
  toIsoDate,
  type Backup,
  type BackupFault,
} from '@crews/core';
import { exportBackup, previewRestore, restoreBackup } from '../../commands/backup';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { useAsk } from '../../ui/Question';
import { useToast } from '../../ui/Toast';

export function useExport() {
  const { store, ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const name = `habits-${toIsoDate(store.today.get())}.json`;
      await ports.files.share({
        name,
        mimeType: 'application/json',
        content: await exportBackup(store),
      });
    }, t('backup.exportFailed'));
}

/** Picks a file, shows what it would change, and restores it if the user agrees. */
export function useRestore() {
  const { store, ports } = usePhone();
  const { t, format } = useWords();
  const attempt = useAttempt();
  const ask = useAsk();
  const toast = useToast();

  function refuse(fault: BackupFault) {
    const reason = t(`backup.refused.${fault.reason}`, {
      megabytes: MAX_BACKUP_BYTES / 2 ** 20,
      where: '',
      ...fault,
    });
    return ask({
      title: t('backup.refusedTitle'),
      body: `${reason}\n${t('backup.unchanged')}`,
      answers: [],
    });
  }

  async function offer(backup: Backup) {
    const summary = await previewRestore(store, backup);
    const changes = [
      ...(['addedHabits', 'updatedHabits', 'days'] as const)
        .filter((kind) => summary[kind] > 0)
        .map((kind) => t(`backup.${kind}`, { count: summary[kind] })),
      ...(summary.settings ? [t('backup.settings')] : []),
    ];
    if (changes.length === 0) {
      return ask({ title: t('backup.nothingNewTitle'), body: t('backup.nothingNew'), answers: [] });
    }
    const exported = localTime(backup.exportedAt, ports.clock.timeZone()).day;
    const answer = await ask({
      title: t('backup.previewTitle', { date: format.date(exported, 'dated') }),
      body: [...changes, '', t('backup.keeps')].join('\n'),
      answers: [{ value: 'restore', label: t('backup.restore') }],
    });
    if (answer && (await attempt(() => restoreBackup(store, backup))))
      toast({ text: t('backup.restored') });
  }

  return () =>
    attempt(async () => {
      const file = await ports.files.pick();
      if (!file) return;
      if (file.size > MAX_BACKUP_BYTES) return refuse({ reason: 'oversized' });
      const read = readBackup(await file.text());
      return 'fault' in read ? refuse(read.fault) : offer(read.backup);
    }, t('errors.notRead'));
}
