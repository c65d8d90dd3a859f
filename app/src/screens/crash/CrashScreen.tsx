import type { FallbackProps } from 'react-error-boundary';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { LoneScreen } from '../../ui/LoneScreen';
import { useExport } from '../settings/useBackup';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords();
  const exportAll = useExport('json');
  const [busy, run] = useTask();
  return (
    <LoneScreen title={t('crash.title')} body={t('crash.body')}>
      <Button label={t('crash.retry')} onPress={() => resetErrorBoundary()} />
      <Button tone="quiet" label={t('backup.export')} busy={busy} onPress={() => run(exportAll)} />
    </LoneScreen>
  );
}
