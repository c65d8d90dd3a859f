import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { dismissFarewell, dismissRefusals } from '../../commands/crews';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount, useQueued } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { FAREWELLS } from '../../sync/records';
import { EVERYTHING } from '../../sync/rounds';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function OfflineNotice() {
  const { crews } = usePhone();
  const { t } = useWords();
  const [busy, run] = useTask();
  const account = useAccount();
  const reachable = useWatched(crews.reachable);
  const count = useQueued().filter(({ refused }) => !refused).length;
  if (reachable || !account) return null;
  return (
    <Notice
      icon={CloudOff}
      text={count > 0 ? t('crews.offlinePending', { count }) : t('crews.offline')}
    >
      <Button
        small
        tone="plain"
        busy={busy}
        label={t('common.retry')}
        onPress={() => run(() => crews.sync(...EVERYTHING))}
      />
    </Notice>
  );
}

/** `missing` is a crew that a link asked for and that the user is not in. */
export function CrewNotices({
  missing,
  onMissingSeen,
}: {
  missing?: string;
  onMissingSeen: () => void;
}) {
  const { store } = usePhone();
  const { t, format } = useWords();
  const attempt = useAttempt();
  const farewells = useWatched(store.records(FAREWELLS));
  const refusals = useQueued().flatMap(({ action: { name, input }, refused }) => {
    if (!refused) return [];
    const what =
      name === 'mark'
        ? t('crews.refusedMark', { date: format.date(input.date, 'short') })
        : t(`crews.refused.${name === 'reactToPhoto' ? 'react' : name}`);
    return `${what} ${t(`serverErrors.${refused}`)}`;
  });
  useAnnouncement(refusals.join(' '));
  const ok = (onPress: () => unknown) => (
    <Button small tone="plain" label={t('common.ok')} onPress={onPress} />
  );

  return (
    <>
      <OfflineNotice />
      {refusals.length > 0 && (
        <Notice icon={CircleAlert} text={refusals.join('\n')}>
          {ok(() => attempt(() => dismissRefusals(store)))}
        </Notice>
      )}
      {Array.from(farewells, ([crewId, { name, reason }]) => (
        <Notice key={crewId} icon={DoorOpen} text={t(`crews.farewell.${reason}`, { name })}>
          {ok(() => {
            if (crewId === missing) onMissingSeen();
            return attempt(() => dismissFarewell(store, crewId));
          })}
        </Notice>
      ))}
      {missing && !farewells.has(missing) && (
        <Notice icon={DoorOpen} text={t('serverErrors.crewNotFound')}>
          {ok(onMissingSeen)}
        </Notice>
      )}
    </>
  );
}
