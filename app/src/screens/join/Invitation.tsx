import { MAX_MEMBERS, type InvitePreview } from '@crews/contract';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinCrew } from '../../commands/crews';
import { useAccount, useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { describeCrewHabit } from '../crews/describeCrew';
import { HabitChoice } from '../crews/HabitChoice';
import { useEnterCrew } from '../crews/useEnterCrew';
import { WhatCrewSees } from '../crews/WhatCrewSees';

export function Invitation({
  code,
  preview,
  onOutdated,
}: {
  code: string;
  preview: InvitePreview;
  onOutdated: () => void;
}) {
  const navigation = useNavigation();
  const phone = usePhone();
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const account = useAccount();
  const { crew, inviterName, closed } = preview;
  const [habitId, setHabitId] = useState<string>();
  const [busy, enter] = useEnterCrew('joinedCrews');
  const isMember = useMembership(crew.id) !== undefined && !busy;

  const openBoard = () =>
    navigation.navigate('Tabs', { screen: 'Crews', params: { crewId: crew.id } }, { pop: true });
  const join = () =>
    enter({
      habitId,
      enter: () => joinCrew(phone, code, habitId),
      onEntered: openBoard,
      onRefused: onOutdated,
    });

  return (
    <Screen
      header={<StackHeader title={t('crews.join')} />}
      footer={
        isMember ? (
          <Button label={t('join.open')} onPress={openBoard} />
        ) : (
          !closed && (
            <Button
              label={account ? t('join.join') : t('join.signInAndJoin')}
              busy={busy}
              onPress={join}
            />
          )
        )
      }
    >
      <Card style={styles.crew}>
        <Avatar name={crew.name} color={crew.color} size={72} />
        <Text variant="detail" color="muted" centered style={styles.inviter}>
          {t('join.invitedBy', { name: inviterName })}
        </Text>
        <Text role="heading" variant="title" centered>
          {crew.name}
        </Text>
        <Text centered>{describeCrewHabit(words, crew.habit, today)}</Text>
        {crew.habit.end !== null && (
          <Text centered>{t('editor.endsOn', { date: format.date(crew.habit.end, 'dated') })}</Text>
        )}
        <Text color="muted" centered>
          {t('join.members', { count: crew.memberCount })}
        </Text>
      </Card>
      {isMember && <Notice icon={Users} text={t('join.alreadyIn')} />}
      {!isMember && closed && (
        <Notice icon={Users} text={t(`join.closed.${closed}`, { max: MAX_MEMBERS })} />
      )}
      {!isMember && !closed && (
        <>
          <WhatCrewSees kind={crew.habit.kind} />
          {/* A challenge of the user's own would lose its last day to the crew's. */}
          {crew.habit.kind !== 'challenge' && (
            <HabitChoice
              kind={crew.habit.kind}
              note={t('join.linkNote')}
              value={habitId}
              onChange={setHabitId}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  crew: { alignItems: 'center', gap: 4, paddingVertical: 24 },
  inviter: { paddingTop: 8 },
});
