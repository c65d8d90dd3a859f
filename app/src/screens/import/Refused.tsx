import Search from 'lucide-react-native/icons/search';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import type { PickedFile } from '../../ports';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useRestore } from '../settings/useBackup';
import { ImportPage } from './ImportPage';
import { describePlace } from './Remarks';
import type { Failure } from './useReading';

interface Props {
  file: PickedFile;
  refusal: Failure;
  onAnother: () => void;
  onFinish: () => void;
}

export function Refused({ file, refusal, onAnother, onFinish }: Props) {
  const words = useWords();
  const { t } = words;
  const restore = useRestore(onFinish);
  const [busy, run] = useTask();
  const { code } = refusal;
  const isOurs = code === 'useRestore';
  // A file that is too large has not been looked into, and Restore takes larger ones.
  const mayBeOurs = isOurs || (code === 'tooManyBytes' && /\.json$/i.test(file.name));
  const limit = 'limit' in refusal ? refusal.limit / (code.endsWith('Bytes') ? 2 ** 20 : 1) : 0;
  const reason = t(`importing.refused.${code}`, { limit });
  useAnnouncement(reason);

  const footer = (
    <>
      {mayBeOurs && (
        <Button label={t('backup.restore')} busy={busy} onPress={() => run(() => restore(file))} />
      )}
      <Button
        tone={mayBeOurs ? 'plain' : 'primary'}
        label={t('importing.chooseAnother')}
        disabled={busy}
        onPress={onAnother}
      />
    </>
  );
  return (
    <ImportPage file={file} footer={footer}>
      <EmptyState
        title={isOurs ? t('importing.ownExportTitle') : t('importing.refusedTitle')}
        body={reason}
      />
      {'value' in refusal && <Notice icon={Search} text={describePlace(words, refusal)} />}
      {!isOurs && (
        <Text variant="detail" color="muted" centered>
          {t('backup.unchanged')}
        </Text>
      )}
    </ImportPage>
  );
}
