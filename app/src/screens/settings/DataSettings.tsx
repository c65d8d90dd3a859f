import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Rows } from '../../ui/Row';
import { TaskRow } from '../../ui/TaskRow';
import { useExport, useRestore } from './useBackup';

export function DataSettings() {
  const { t } = useWords();
  const exportAll = useExport();
  const restore = useRestore();
  return (
    <Section title={t('settings.data')} note={t('settings.dataNote')}>
      <Rows>
        <TaskRow
          icon={Share}
          title={t('backup.export')}
          detail={t('backup.exportDetail')}
          task={exportAll}
        />
        <TaskRow
          icon={Download}
          title={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          task={restore}
        />
      </Rows>
    </Section>
  );
}
