import { useEffect, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { describeContents, describeTaken } from '../../i18n/describeData';
import type { Ports } from '../../ports';
import { latestReadable, startFrom, type ReadSnapshot } from '../../snapshots/goBack';
import { Button } from '../../ui/Button';
import { useAsk } from '../../ui/Question';

export function LatestSnapshot({ ports, onRestored }: { ports: Ports; onRestored: () => void }) {
  const words = useWords();
  const { t } = words;
  const ask = useAsk();
  const attempt = useAttempt();
  const [busy, run] = useTask();
  const [latest, setLatest] = useState<ReadSnapshot | null>();
  useEffect(() => {
    latestReadable(ports).then(setLatest, () => setLatest(null));
  }, [ports]);

  async function restore({ snapshot, backup }: ReadSnapshot) {
    const answer = await ask({
      title: t('snapshots.restoreTitle', { when: describeTaken(words, snapshot) }),
      body: `${describeContents(words, snapshot)}\n\n${t('snapshots.latestBody')}`,
      answers: [{ value: 'restore', label: t('backup.restore') }],
    });
    if (answer && (await attempt(() => startFrom(ports, backup), t('snapshots.notRestored'))))
      onRestored();
  }

  if (latest === null) return null;
  return (
    <Button
      tone="quiet"
      label={t('snapshots.latest')}
      busy={busy || !latest}
      onPress={() => latest && run(() => restore(latest))}
    />
  );
}
