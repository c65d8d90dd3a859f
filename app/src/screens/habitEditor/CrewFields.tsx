import { standingOf, type Habit } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useAccount, useMembership } from '../../hooks/useCrews';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Row, Rows, SwitchRow } from '../../ui/Row';
import { describeCrewHabit } from '../crews/describeCrew';
import { useGate } from '../paywall/useGate';

interface Props {
  habit: Habit | undefined;
  /** Saving goes on to start a crew with this habit. */
  sharing: boolean;
  onSharing: (sharing: boolean) => void;
}

export function CrewFields({ habit, sharing, onSharing }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const gate = useGate();
  const me = useAccount()?.id;
  const crew = useMembership(habit?.crewId)?.crew;

  if (habit?.crewId) {
    const edit =
      crew && crew.adminId === me
        ? () => navigation.navigate('CrewEditor', { crewId: crew.id })
        : undefined;
    return (
      <Section title={t('crewEditor.section')} note={edit ? null : t('crewEditor.adminSets')}>
        <Rows>
          <Row
            icon={Users}
            title={crew?.name ?? t('crewEditor.shared')}
            detail={describeCrewHabit(words, habit, today)}
            onPress={edit}
          />
        </Rows>
      </Section>
    );
  }
  if (habit && standingOf(habit, today) !== 'active') return null;
  return (
    <Section title={t('crewEditor.section')}>
      <Rows>
        <SwitchRow
          icon={Users}
          title={t('crewEditor.share')}
          detail={sharing ? t('crewEditor.shareNext') : t('crewEditor.private')}
          value={sharing}
          onChange={(on) => (on ? gate('ownCrews', () => onSharing(true)) : onSharing(false))}
        />
      </Rows>
    </Section>
  );
}
