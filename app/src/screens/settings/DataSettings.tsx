import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Import from 'lucide-react-native/icons/import';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { Section } from '../../ui/Card';
import { Row, Rows } from '../../ui/Row';
import { TaskRow } from '../../ui/TaskRow';
import { useUndoImport } from '../import/useUndoImport';
import { useExport, useRestore } from './useBackup';

export function DataSettings() {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const exportAll = useExport('json');
  const exportCsv = useExport('csv');
  const restore = useRestore();
  const { undoable, undo } = useUndoImport();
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
          icon={Table}
          title={t('importing.exportCsv')}
          detail={t('importing.exportCsvDetail')}
          task={exportCsv}
        />
        <TaskRow
          icon={Download}
          title={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          task={restore}
        />
        <Row
          icon={Import}
          title={t('importing.title')}
          detail={t('importing.detail')}
          onPress={() => navigation.navigate('Import')}
        />
        {undoable && (
          <TaskRow
            icon={Undo}
            title={t('importing.undo.action')}
            detail={joinPhrases(
              format.date(undoable.day, 'short'),
              t('importing.habits', { count: undoable.receipts.length }),
            )}
            task={undo}
          />
        )}
        <Row
          icon={Layers}
          title={t('snapshots.title')}
          detail={t('snapshots.detail')}
          onPress={() => navigation.navigate('Snapshots')}
        />
      </Rows>
    </Section>
  );
}
