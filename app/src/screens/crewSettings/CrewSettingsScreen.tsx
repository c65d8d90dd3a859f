import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { leaveCrew } from '../../commands/crews';
import { useAct } from '../../hooks/useAct';
import { useAttempt } from '../../hooks/useAttempt';
import {
  useAccount,
  useBoard,
  useMembership,
  usePending,
  useReportBadge,
} from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { mutedAfter } from '../../sync/effects';
import type { CrewAction } from '../../sync/outbox';
import { Badge } from '../../ui/Badge';
import { StackHeader } from '../../ui/Header';
import { useConfirm } from '../../ui/Question';
import { Row, Rows, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { CrewGone } from '../crews/CrewGone';
import { OfflineNotice } from '../crews/CrewNotices';
import { describeCrewHabit } from '../crews/describeCrew';
import { NotificationNotice } from '../settings/NotificationNotice';
import { Members } from './Members';

export function CrewSettingsScreen({ navigation, route }: ScreenProps<'CrewSettings'>) {
  const { store } = usePhone();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const attempt = useAttempt();
  const act = useAct();
  const agrees = useConfirm();
  const { crewId } = route.params;
  const me = useAccount()?.id;
  const membership = useMembership(crewId);
  const board = useBoard(crewId);
  const pending = usePending(crewId);
  const reports = useReportBadge(crewId);
  if (!membership) return <CrewGone />;

  const { crew } = membership;
  const muted = mutedAfter(membership, pending);
  const { name } = crew;
  const isAdmin = crew.adminId === me;
  const unlessPending = (action: CrewAction['name'], detail: string) =>
    pending.some((it) => it.name === action) ? t('crews.pending') : detail;

  async function replaceCodes() {
    if (
      await agrees(
        t('crewSettings.replaceTitle'),
        t('crewSettings.replaceBody'),
        t('crewSettings.replace'),
      )
    ) {
      await act({ name: 'replaceInviteCodes', input: { crewId } });
    }
  }

  async function quit(how: 'leaveCrew' | 'deleteCrew', body: string) {
    if (
      !(await agrees(
        t(`crewSettings.${how}.title`, { name }),
        body,
        t(`crewSettings.${how}.action`),
      ))
    )
      return;
    if (await attempt(() => leaveCrew(store, crewId, how)))
      navigation.popTo('Tabs', { screen: 'Crews', params: { crewId: undefined } });
  }

  const adminLeaves =
    crew.memberCount > 1 ? t('crewSettings.leaveCrew.asAdmin') : t('crewSettings.leaveCrew.asLast');

  return (
    <Screen header={<StackHeader title={t('crewSettings.title')} subtitle={name} />}>
      <OfflineNotice />
      <Rows>
        <Row
          icon={QrCode}
          title={t('invite.title')}
          detail={t('crewSettings.inviteDetail')}
          onPress={() => navigation.navigate('Invite', { crewId })}
        />
        {isAdmin && (
          <Row
            icon={Shield}
            title={t('moderation.title')}
            detail={reports?.spoken ?? t('moderation.emptyTitle')}
            trailing={reports && <Badge count={reports.count} />}
            onPress={() => navigation.navigate('Moderation', { crewId })}
          />
        )}
        {isAdmin && (
          <Row
            icon={Pencil}
            title={t('crewEditor.edit')}
            detail={unlessPending('editCrew', describeCrewHabit(words, crew.habit, today))}
            onPress={() => navigation.navigate('CrewEditor', { crewId })}
          />
        )}
        {isAdmin && (
          <Row
            icon={RefreshCw}
            title={t('crewSettings.replace')}
            detail={unlessPending('replaceInviteCodes', t('crewSettings.replaceDetail'))}
            onPress={replaceCodes}
          />
        )}
        <SwitchRow
          icon={BellOff}
          title={t('push.mute')}
          detail={t('push.muteDetail')}
          value={muted}
          onChange={(on) => act({ name: 'muteCrew', input: { crewId, muted: on } })}
        />
      </Rows>
      {!muted && <NotificationNotice text={t('push.denied')} />}
      {board && <Members board={board} />}
      <Rows>
        <Row
          danger
          icon={LogOut}
          title={t('crewSettings.leaveCrew.action')}
          onPress={() =>
            quit('leaveCrew', isAdmin ? adminLeaves : t('crewSettings.leaveCrew.body'))
          }
        />
        {isAdmin && (
          <Row
            danger
            icon={Trash}
            title={t('crewSettings.deleteCrew.action')}
            onPress={() => quit('deleteCrew', t('crewSettings.deleteCrew.body'))}
          />
        )}
      </Rows>
    </Screen>
  );
}
