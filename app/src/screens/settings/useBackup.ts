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
import { describeRestore } from '../../i18n/describeData';
import { loadImporter } from '../../import/loadImporter';
import type { PickedFile } from '../../ports';
import type { Store } from '../../store/store';
import { useAsk } from '../../ui/Question';
import { useToast } from '../../ui/Toast';

const EXPORTS = {
  json: { mimeType: 'application/json', write: exportBackup },
  csv: {
    mimeType: 'text/csv',
    write: async (store: Store) => (await loadImporter()).exportCsv(store),
  },
};

export function useExport(extension: keyof typeof EXPORTS) {
  const { store, ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const { mimeType, write } = EXPORTS[extension];
      const name = `habits-${toIsoDate(store.today.get())}.${extension}`;
      await ports.files.share({ name, mimeType, content: await write(store) });
    }, t('backup.exportFailed'));
}

/** Picks a file unless given one, shows what it would change, and restores it if the user agrees. */
export function useRestore(onRestored?: () => void) {
  const { store, ports, snapshots } = usePhone();
  const words = useWords();
  const { t, format } = words;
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
    const changes = describeRestore(words, summary);
    if (changes.length === 0) {
      return ask({ title: t('backup.nothingNewTitle'), body: t('backup.nothingNew'), answers: [] });
    }
    const exported = localTime(backup.exportedAt, ports.clock.timeZone()).day;
    const rule = summary.changedDays > 0 ? t('backup.laterWins') : t('backup.keeps');
    const answer = await ask({
      title: t('backup.previewTitle', { date: format.date(exported, 'dated') }),
      body: [...changes, '', rule].join('\n'),
      answers: [{ value: 'restore', label: t('backup.restore') }],
    });
    const restore = () => snapshots.before('restore', () => restoreBackup(store, backup));
    if (!answer || !(await attempt(restore))) return;
    toast({ text: t('backup.restored') });
    onRestored?.();
  }

  return (given?: PickedFile) =>
    attempt(async () => {
      const file = given ?? (await ports.files.pick());
      if (!file) return;
      if (file.size > MAX_BACKUP_BYTES) return refuse({ reason: 'oversized' });
      const read = readBackup(await file.text());
      return 'fault' in read ? refuse(read.fault) : offer(read.backup);
    }, t('errors.notRead'));
}
