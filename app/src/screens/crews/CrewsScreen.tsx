import { hasEnded } from '@crews/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { chooseCrew } from '../../commands/crews';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount, useMemberships, useReportBadge } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useSlot, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { TabRoutes } from '../../navigation/routes';
import { CHOSEN_CREW } from '../../sync/records';
import { Button, IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/Choices';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useStartCrew } from '../crewEditor/useStartCrew';
import { CrewBoard } from './CrewBoard';
import { CrewNotices } from './CrewNotices';
import { describeCrewHabit } from './describeCrew';

export function CrewsScreen({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Crews'>) {
  const navigation = useNavigation();
  const { store } = usePhone();
  const attempt = useAttempt();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const account = useAccount();
  const startCrew = useStartCrew();
  const memberships = useMemberships();
  const crews = memberships.map(({ crew }) => crew);
  const hasOwn = memberships.some(({ founder, crew }) => founder && !hasEnded(crew.habit, today));
  const wanted = route.params?.crewId;
  const chosen = useSlot(CHOSEN_CREW);
  const crew =
    crews.find(({ id }) => id === wanted) ?? crews.find(({ id }) => id === chosen) ?? crews[0];
  const reports = useReportBadge(crew?.id);
  const join = () => navigation.navigate('Join', {});
  const notices = (
    <CrewNotices
      missing={crew?.id === wanted ? undefined : wanted}
      onMissingSeen={() => tab.setParams({ crewId: undefined })}
    />
  );

  if (!crew) {
    return (
      <Screen inTabs header={<TabHeader title={t('tabs.crews')} />}>
        {notices}
        <EmptyState title={t('crews.emptyTitle')} body={t('crews.emptyBody')} />
        <Button label={t('crews.join')} onPress={join} />
        <Button tone="quiet" label={t('crews.start')} onPress={() => startCrew()} />
        {!account && (
          <Button
            tone="plain"
            label={t('crews.returning')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Screen>
    );
  }

  const crewId = crew.id;
  const header = (
    <TabHeader title={crew.name} subtitle={describeCrewHabit(words, crew.habit, today)}>
      <IconButton
        icon={UserPlus}
        label={t('invite.title')}
        onPress={() => navigation.navigate('Invite', { crewId })}
      />
      <IconButton
        icon={Ellipsis}
        badge={reports}
        label={t('crewSettings.title')}
        onPress={() => navigation.navigate('CrewSettings', { crewId })}
      />
    </TabHeader>
  );
  return (
    <Screen inTabs spreads header={header}>
      {crews.length > 1 && (
        <Segmented
          label={t('tabs.crews')}
          value={crewId}
          onChange={(id) => {
            tab.setParams({ crewId: id });
            void attempt(() => chooseCrew(store, id));
          }}
          options={crews.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {notices}
      <CrewBoard key={crewId} crewId={crewId} />
      <View style={styles.more}>
        <Button small tone="quiet" label={t('crews.join')} onPress={join} />
        {!hasOwn && (
          <Button small tone="quiet" label={t('crews.start')} onPress={() => startCrew()} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  more: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    paddingTop: 8,
  },
});
