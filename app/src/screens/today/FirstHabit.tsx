import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import { useWords } from '../../hooks/useWords';
import { describeGoal, describeMinimum, joinPhrases } from '../../i18n/describe';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Rows } from '../../ui/Row';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { useTheme } from '../../ui/theme';
import { useAddHabit } from '../habitEditor/useAddHabit';
import { SnapshotNotice } from '../snapshots/SnapshotNotice';
import { suggestionOf, SUGGESTIONS } from './suggestions';

export function FirstHabit() {
  const navigation = useNavigation();
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  const addHabit = useAddHabit();
  return (
    <>
      <SnapshotNotice />
      <EmptyState title={t('today.emptyTitle')} body={t('today.emptyBody')} />
      <Rows>
        {SUGGESTIONS.map((suggestion) => {
          const { name, color, goal } = suggestionOf(words, suggestion);
          const amount = describeMinimum(words, goal);
          return (
            <Row
              key={suggestion}
              title={name}
              detail={joinPhrases(
                describeGoal(words, goal),
                amount && t('goal.minimum', { amount }),
              )}
              leading={<StatusGlyph status="minimum" color={colors.habit[color]} />}
              trailing={<Plus size={20} color={colors.muted} />}
              onPress={() => addHabit(suggestion)}
            />
          );
        })}
      </Rows>
      <Button label={t('today.createOwn')} onPress={() => addHabit()} />
      <Button
        tone="plain"
        icon={Import}
        label={t('importing.fromAnotherApp')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
