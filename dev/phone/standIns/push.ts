import { variable } from '@crews/app/src/store/watched';
import { PUSH_CHANNELS } from '@crews/contract';
import { devServer } from '../devServer';
import { remembered } from '../remembered';
import { notificationControls } from './notifications';
import { pushService } from './pushService';

const POLL_MS = 2000;

type Sent = Awaited<ReturnType<typeof devServer.pushes>>['pushes'][number];

const token = remembered<string | null>('pushToken', null);
const arrived = remembered<string[]>('pushesArrived', []);
/** To every phone, oldest first. */
const sent = variable<Sent[]>([]);
const { port, showsInForeground } = pushService(token);

function notificationOf({ at, title, text, data, quiet }: Sent) {
  const channel = PUSH_CHANNELS[quiet ? 'quiet' : 'normal'];
  return { id: `${at} ${Object.values(data).join(' ')}`, at, title, body: text, data, channel };
}

/** Fetches the dev server's log, and delivers what is new in it for this phone. */
async function receive() {
  sent.set((await devServer.pushes()).pushes);
  for (const each of sent.get()) {
    const notification = notificationOf(each);
    if (each.device.deviceToken !== token.get() || arrived.get().includes(notification.id))
      continue;
    arrived.set([...arrived.get(), notification.id]);
    if (showsInForeground(each.data)) notificationControls.show(notification);
  }
}

setInterval(() => token.get() && navigator.onLine && receive().catch(() => undefined), POLL_MS);

export const push = port;

export const pushControls = {
  token,
  sent,
  receive,
  changeToken: () => token.set(crypto.randomUUID()),
  tap: (each: Sent) => notificationControls.tap(notificationOf(each)),
  tapCold(each: Sent) {
    notificationControls.tapWhileClosed(notificationOf(each));
    location.reload();
  },
};
