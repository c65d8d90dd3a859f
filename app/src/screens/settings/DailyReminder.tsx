import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { setDailyReminder } from '../../reminders/daily';
import { Row, Rows, SwitchRow } from '../../ui/Row';
import { useAskToNotify } from './NotificationNotice';

const USUAL_TIME = '20:00';

/** A setting of the whole app, saved as it is changed. `children` is one more row. */
export function DailyReminder({ children }: { children?: ReactNode }) {
  const { store, ports, reminders } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const askToNotify = useAskToNotify();
  const time = useWatched(reminders.daily);
  const { TimePicker } = ports.pickers;
  const set = (to: string | null) => attempt(() => setDailyReminder(store, to));

  async function toggle(on: boolean) {
    if ((await set(on ? USUAL_TIME : null)) && on) await askToNotify();
  }

  return (
    <Rows>
      <SwitchRow
        icon={Bell}
        title={t('reminders.daily')}
        detail={t('reminders.dailyDetail')}
        value={time !== null}
        onChange={toggle}
      />
      {time !== null && (
        <Row
          icon={Clock}
          title={t('reminders.time')}
          trailing={<TimePicker label={t('reminders.dailyTime')} value={time} onChange={set} />}
        />
      )}
      {children}
    </Rows>
  );
}
