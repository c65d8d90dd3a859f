import BellOff from 'lucide-react-native/icons/bell-off';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { ActionNotice } from '../../ui/ActionNotice';

export function useAskToNotify() {
  const { reminders } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  return () => attempt(reminders.askPermission, t('reminders.denied'));
}

/** Says why notifications will not arrive, if they will not, and leads to the remedy. */
export function NotificationNotice({ text }: { text?: string }) {
  const { reminders, ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const ask = useAskToNotify();
  const permission = useWatched(reminders.permission) ?? 'granted';
  const failed = useWatched(reminders.failed);
  if (permission === 'granted' && !failed) return null;

  const remedies = {
    granted: { text: t('reminders.failed'), action: t('common.retry'), onPress: reminders.replan },
    askable: { action: t('reminders.allow'), onPress: ask },
    denied: {
      action: t('reminders.openSettings'),
      onPress: () => attempt(() => ports.notifications.openSettings(), t('reminders.notOpened')),
    },
  };
  return (
    <ActionNotice icon={BellOff} text={text ?? t('reminders.denied')} {...remedies[permission]} />
  );
}
