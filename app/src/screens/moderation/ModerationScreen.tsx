import { useMembership, useOpenReports } from '../../hooks/useCrews';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { CrewGone } from '../crews/CrewGone';
import { OfflineNotice } from '../crews/CrewNotices';
import { ReportCard } from './ReportCard';

export function ModerationScreen({ route }: ScreenProps<'Moderation'>) {
  const { t } = useWords();
  const { crewId } = route.params;
  const crew = useMembership(crewId)?.crew;
  const reports = useOpenReports(crewId);
  if (!crew) return <CrewGone />;
  return (
    <Screen header={<StackHeader title={t('moderation.title')} subtitle={crew.name} />}>
      <OfflineNotice />
      {reports.map((report) => (
        <ReportCard key={report.targetId} crewId={crewId} report={report} />
      ))}
      {reports.length === 0 && (
        <EmptyState title={t('moderation.emptyTitle')} body={t('moderation.emptyBody')} />
      )}
    </Screen>
  );
}
