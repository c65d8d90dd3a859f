import { pushDataSchema, type Device } from '@crews/contract';
import { chore } from '../chore';
import type { PhoneBase } from '../phone';
import { ACCOUNT } from '../sync/records';
import type { Crews } from '../sync/startCrews';
import { followTaps } from './taps';

/** Has the server push to this phone for as long as someone is signed in. */
export function startPush(base: PhoneBase, crews: Crews) {
  const { push, notifications, active, network } = base.ports;
  const account = base.store.slot(ACCOUNT);
  let me = account.get()?.id;
  let device: Device | undefined;
  let registered: string | undefined;

  const registering = chore(async () => {
    if (!me) return;
    const { t } = base.words.get();
    await push.defineChannels({ normal: t('push.channel'), quiet: t('push.quietChannel') });
    device ??= await push.device();
    await crews.asAccount(async ({ client, registrationId }) => {
      const wanted = `${registrationId} ${device?.deviceToken}`;
      if (!device || registered === wanted) return;
      await client.registerDevice({ ...device, registrationId });
      registered = wanted;
    });
  }, active);

  const dismissing = chore(async () => {
    for (const { id, data } of await notifications.shown()) {
      const to = pushDataSchema.safeParse(data).data?.to;
      if (to && to !== me) await notifications.dismiss(id);
    }
  }, active);

  function onAccount() {
    const former = me;
    me = account.get()?.id;
    if (me === former) return;
    if (!me) {
      device = undefined;
      // The server may hear of the sign-out much later, and the system shows a push unasked.
      push.release().catch(() => undefined);
    }
    void dismissing.now();
    void registering.now();
  }

  function onToken(deviceToken: string) {
    if (!device) return;
    device = { ...device, deviceToken };
    registering.soon();
  }

  function onArrival(data: unknown): boolean {
    const arrived = pushDataSchema.safeParse(data).data;
    if (!arrived) return true;
    if (arrived.to !== me) return false;
    // Over the socket, the app has already told of a nudge itself.
    if (crews.isLive()) return arrived.type !== 'nudge';
    void crews.sync(`board ${arrived.crewId}`);
    return true;
  }

  const stops = [
    account.subscribe(onAccount),
    ...[active, base.words, crews.reachable].map(({ subscribe }) => subscribe(registering.soon)),
    network.onChange(registering.soon),
    push.onToken(onToken),
    push.onArrival(onArrival),
    followTaps(base),
    registering.stop,
    dismissing.stop,
  ];
  registering.soon();
  dismissing.soon();

  return {
    /** Takes away the pushes that the system showed for someone who is no longer signed in. */
    dismissForeign: dismissing.now,
    stop: () => stops.forEach((stop) => stop()),
  };
}
