import { zipSync } from 'fflate';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../hooks/useWords';
import type { Ports } from '../../ports';
import { UnreadableStore } from '../../store/failures';
import { Button } from '../../ui/Button';
import { LoneScreen } from '../../ui/LoneScreen';
import { useConfirm } from '../../ui/Question';
import { LatestSnapshot } from './LatestSnapshot';

export function UnreadableScreen({
  error,
  ports,
  onRetry,
}: {
  error: unknown;
  ports: Ports;
  onRetry: () => void;
}) {
  const { t } = useWords();
  const attempt = useAttempt();
  const agrees = useConfirm();
  const reason = error instanceof UnreadableStore ? error.reason : 'damaged';

  const share = () =>
    attempt(async () => {
      const content = zipSync(await ports.database.rawFiles());
      await ports.files.share({ name: 'habits-store.zip', mimeType: 'application/zip', content });
    }, t('unreadable.failed'));

  async function startAgain() {
    const answer = await agrees(
      t('unreadable.startAgainTitle'),
      t('unreadable.startAgainBody'),
      t('unreadable.startAgain'),
    );
    if (answer && (await attempt(() => ports.database.setAside(), t('unreadable.failed'))))
      onRetry();
  }

  return (
    <LoneScreen title={t('unreadable.title')} body={t(`unreadable.${reason}`)}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {reason === 'damaged' && <LatestSnapshot ports={ports} onRestored={onRetry} />}
      <Button tone="quiet" label={t('unreadable.share')} onPress={share} />
      {reason === 'damaged' && (
        <Button tone="plain" label={t('unreadable.startAgain')} onPress={startAgain} />
      )}
    </LoneScreen>
  );
}
