import { MINUTE_MS, socketUrl } from '@crews/contract';
import type { PhoneBase } from '../phone';
import { handleEvent } from './events';
import { OUTBOX } from './outbox';
import { ACCOUNT, MEMBERSHIPS } from './records';
import { createRounds, EVERYTHING } from './rounds';
import { hasPausesToShare } from './send';
import { createSessions } from './session';
import { keepSocket, type LiveSocket } from './socket';

const POLL_MS = MINUTE_MS;

export type Crews = ReturnType<typeof startCrews>;

/** Keeps the phone and the server in step. With nobody signed in, it sends nothing at all. */
export function startCrews(base: PhoneBase) {
  const { ports, store } = base;
  const sessions = createSessions(ports, store);
  const rounds = createRounds(base, sessions);
  const account = store.slot(ACCOUNT);
  const memberships = store.records(MEMBERSHIPS);
  const outbox = store.records(OUTBOX);
  let socket: LiveSocket | undefined;
  let liveFor: string | undefined;

  const follow = () => socket?.follow([...memberships.get().keys()]);

  /** Starts afresh, since a socket that slept or changed networks may be dead without knowing it. */
  function reconnect() {
    socket?.stop();
    socket = undefined;
    liveFor = ports.active.get() ? account.get()?.id : undefined;
    if (liveFor) {
      socket = keepSocket({
        open: () => ports.network.openSocket(socketUrl(ports.serverUrl)),
        token: async () => (await sessions.visit())?.token,
        onMessage: (message) => handleEvent(base, rounds, message),
        onDown: () => void rounds.sync('crews'),
      });
      follow();
    }
    void rounds.sync(...(liveFor ? EVERYTHING : []));
  }

  function reconnectIfChanged() {
    if (liveFor !== (ports.active.get() ? account.get()?.id : undefined)) reconnect();
  }

  const poll = setInterval(
    () => socket && !socket.isUp() && rounds.sync('crews', 'boards'),
    POLL_MS,
  );
  const stops = [
    ports.active.subscribe(reconnectIfChanged),
    account.subscribe(reconnectIfChanged),
    ports.network.onChange(reconnect),
    memberships.subscribe(follow),
    ports.clock.onJump(() => liveFor && rounds.sync('account')),
    base.words.subscribe(() => liveFor && rounds.sync('account')),
    outbox.subscribe(
      () => [...outbox.get().values()].some((it) => it.actionId === null) && rounds.sync(),
    ),
    store.habits.subscribe(() => hasPausesToShare(base) && rounds.sync()),
  ];
  reconnect();

  return {
    ...rounds,
    sessions,
    /** Whether events arrive as they happen. */
    isLive: () => socket?.isUp() ?? false,
    stop() {
      for (const stop of stops) stop();
      clearInterval(poll);
      socket?.stop();
      rounds.stop();
    },
  };
}
