import { MAX_MEMBERS, REFERRAL } from '@crews/contract';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount, useMembership } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/QrCode';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { CrewGone } from '../crews/CrewGone';

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const { serverUrl, textSharing } = usePhone().ports;
  const { t } = useWords();
  const attempt = useAttempt();
  const toast = useToast();
  const grantsLeft = useAccount()?.pro.grantsLeft ?? 0;
  const membership = useMembership(route.params.crewId);
  if (!membership) return <CrewGone />;

  const { crew, inviteCode } = membership;
  const link = `${serverUrl}/join/${inviteCode}`;
  const code = inviteCode.replace(/.{5}(?=.)/g, '$&-');
  const share = () =>
    attempt(
      () => textSharing.share(t('invite.message', { name: crew.name, link, code })),
      t('invite.failed'),
    );
  async function copy() {
    if (await attempt(() => textSharing.copy(link), t('invite.failed')))
      toast({ text: t('invite.copied') });
  }

  return (
    <Screen header={<StackHeader title={t('invite.title')} subtitle={crew.name} />}>
      {crew.memberCount >= MAX_MEMBERS && (
        <Notice icon={Users} text={t('join.closed.crewFull', { max: MAX_MEMBERS })} />
      )}
      <Card style={styles.card}>
        <QrCode label={t('invite.qr')} text={link} size={222} />
        <Text variant="emphasis" color="muted" centered style={styles.label}>
          {t('invite.code')}
        </Text>
        <Text selectable variant="title" centered style={styles.code}>
          {code}
        </Text>
        <Text selectable variant="detail" color="muted" centered>
          {link}
        </Text>
      </Card>
      <Button icon={Share} label={t('invite.share')} onPress={share} />
      <Button tone="quiet" icon={Copy} label={t('invite.copy')} onPress={copy} />
      {grantsLeft > 0 && (
        <Notice icon={Gift} text={t('invite.reward', { days: REFERRAL.days, count: grantsLeft })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 20 },
  label: { paddingTop: 10 },
  code: { fontSize: 27, letterSpacing: 1 },
});
