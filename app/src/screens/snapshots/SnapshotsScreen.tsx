import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import Import from 'lucide-react-native/icons/import';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { describeContents, describeTaken } from '../../i18n/describeData';
import { ActionNotice } from '../../ui/ActionNotice';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { TaskRow } from '../../ui/TaskRow';
import { useGoBack } from './useGoBack';
import { useSnapshots } from './useSnapshots';

const ICONS = { daily: CalendarCheck, migration: RefreshCw, restore: Download, import: Import };

export function SnapshotsScreen() {
  const { snapshots } = usePhone();
  const words = useWords();
  const { t } = words;
  const failed = useWatched(snapshots.failed);
  const { data, status, refetch } = useSnapshots();
  const open = useGoBack();
  const relist = () => refetch();

  return (
    <Screen header={<StackHeader title={t('snapshots.title')} />}>
      {failed && (
        <ActionNotice
          icon={TriangleAlert}
          text={t('snapshots.failed')}
          action={t('common.retry')}
          onPress={() => snapshots.renew().then(relist)}
        />
      )}
      {status === 'pending' && <Spinner />}
      {status === 'error' && (
        <EmptyState title={t('snapshots.notListed')}>
          <Button label={t('common.retry')} onPress={relist} />
        </EmptyState>
      )}
      {status === 'success' && data.length === 0 && (
        <EmptyState title={t('snapshots.emptyTitle')} body={t('snapshots.about')} />
      )}
      {status === 'success' && data.length > 0 && (
        <Section title={t('snapshots.recent')} note={t('snapshots.about')}>
          <Rows>
            {data.map((snapshot) => (
              <TaskRow
                key={snapshot.name}
                icon={ICONS[snapshot.reason]}
                title={joinPhrases(
                  describeTaken(words, snapshot),
                  t(`snapshots.reasons.${snapshot.reason}`),
                )}
                detail={describeContents(words, snapshot)}
                task={() => open(snapshot).then(relist)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
