import { allowanceOf, type HealthSource } from '@crews/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import { PLAN } from '../../commands/plan';
import { HEALTH_LINK } from '../../health/startHealth';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { ActionNotice } from '../../ui/ActionNotice';
import { Notice } from '../../ui/Notice';

export function useHealthLink() {
  const { health, ports } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const service = t(`health.services.${ports.health.service}`);
  return {
    service,
    allowed: allowanceOf(useSlot(PLAN)).health,
    linked: useSlot(HEALTH_LINK) !== null,
    link: (sources: readonly HealthSource[]) =>
      attempt(() => health.link(sources), t('health.failed', { service })),
    unlink: () => attempt(health.unlink),
    openSettings: () => attempt(() => ports.health.openSettings(), t('reminders.notOpened')),
  };
}

/** Says why these sources are not being filled in, if they are not, and leads to the remedy. */
export function HealthNotice({ sources }: { sources: readonly HealthSource[] }) {
  const { health } = usePhone();
  const { t } = useWords();
  const { service, allowed, linked, link, openSettings } = useHealthLink();
  const access = useWatched(health.access);
  const failed = useWatched(health.failed);
  const refuses = (readable: typeof access) =>
    Array.isArray(readable) && sources.some((source) => !readable.includes(source));

  async function allow() {
    // After two refusals the system no longer asks, and only its settings can allow it.
    if ((await link(sources)) && refuses(health.access.get())) await openSettings();
  }

  const remedy = (why: 'unlinked' | 'denied' | 'failed', action: string, onPress: () => void) => (
    <ActionNotice
      icon={HeartPulse}
      text={t(`health.${why}`, { service })}
      action={action}
      onPress={onPress}
    />
  );

  if (allowed && access === 'unavailable') {
    return <Notice icon={HeartPulse} text={t('health.unavailable', { service })} />;
  }
  if (sources.length === 0) return null;
  if (!allowed) return <Notice icon={Lock} text={t('health.lapsed')} />;
  if (!linked) return remedy('unlinked', t('health.link'), () => link(sources));
  if (refuses(access)) return remedy('denied', t('health.allow'), allow);
  return failed ? remedy('failed', t('common.retry'), health.read) : null;
}
