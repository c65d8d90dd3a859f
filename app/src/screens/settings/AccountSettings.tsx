import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { deleteAccount, signOut } from '../../commands/account';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { Avatar } from '../../ui/Avatar';
import { Section } from '../../ui/Card';
import { useConfirm } from '../../ui/Question';
import { Row, Rows } from '../../ui/Row';
import { TaskRow } from '../../ui/TaskRow';
import { useToast } from '../../ui/Toast';

/** Only for someone who has signed in: nothing asks a solo user to. */
export function AccountSettings() {
  const navigation = useNavigation();
  const phone = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const agrees = useConfirm();
  const toast = useToast();
  const account = useAccount();
  if (!account) return null;

  async function end(how: 'signOut' | 'delete') {
    if (
      !(await agrees(
        t(`account.${how}.title`),
        t(`account.${how}.body`),
        t(`account.${how}.action`),
      ))
    )
      return;
    if (await attempt(() => (how === 'delete' ? deleteAccount : signOut)(phone)))
      toast({ text: t(`account.${how}.done`) });
  }

  return (
    <Section title={t('account.title')} note={account.email && t('account.emailNote')}>
      <Rows>
        <Row
          title={account.name ?? t('profile.title')}
          detail={account.email}
          leading={<Avatar name={account.name ?? ''} color={account.color} />}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row icon={Ban} title={t('block.list')} onPress={() => navigation.navigate('Blocked')} />
        <Row icon={LogOut} title={t('account.signOut.action')} onPress={() => end('signOut')} />
        <TaskRow
          danger
          icon={Trash}
          title={t('account.delete.action')}
          task={() => end('delete')}
        />
      </Rows>
    </Section>
  );
}
