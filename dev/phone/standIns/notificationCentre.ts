import type { Clock } from '@crews/app/src/ports';
import {
  MAX_PENDING,
  type LocalNotification,
  type NotificationResponse,
  type Notifications,
  type Permission,
} from '@crews/app/src/reminders/notifications';
import type { Variable } from '@crews/app/src/store/watched';

export interface CentreState {
  permission: Permission;
  /** What the user says when the system asks. */
  answer: 'granted' | 'denied';
  settingsOpened: boolean;
  buttons: Record<string, { id: string; label: string }[]>;
  pending: (LocalNotification & { fingerprint: string })[];
  shown: LocalNotification[];
  unsettled: NotificationResponse | null;
}

export const EMPTY_CENTRE: CentreState = {
  permission: 'askable',
  answer: 'granted',
  settingsOpened: false,
  buttons: {},
  pending: [],
  shown: [],
  unsettled: null,
};

function except<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** A phone's notification centre. It needs no browser, so tests on Node use it too. */
export function notificationCentre(state: Variable<CentreState>, clock: Clock) {
  const listeners = new Set<(response: NotificationResponse) => unknown>();
  const change = (changes: Partial<CentreState>) => state.set({ ...state.get(), ...changes });

  /** Delivers a pending notification, or a push. */
  function show(notification: LocalNotification) {
    const { pending, shown, permission } = state.get();
    const arrived = permission === 'granted' ? [notification] : [];
    const { id } = notification;
    change({ pending: except(pending, id), shown: [...arrived, ...except(shown, id)] });
  }

  function showDue() {
    for (const pending of state.get().pending) if (pending.at <= clock.now()) show(pending);
  }
  clock.onJump(showDue);

  const port: Notifications = {
    permission: async () => state.get().permission,
    async ask() {
      if (state.get().permission === 'askable') change({ permission: state.get().answer });
    },
    openSettings: async () => change({ settingsOpened: true }),
    defineChannel: async () => undefined,
    defineButtons: async (id, set) => change({ buttons: { ...state.get().buttons, [id]: set } }),
    async pending() {
      showDue();
      return state.get().pending;
    },
    async schedule(notification, fingerprint) {
      const others = except(state.get().pending, notification.id);
      if (others.length >= MAX_PENDING) throw new Error('Too many pending notifications');
      change({
        pending: [...others, { ...notification, fingerprint }].sort((a, b) => a.at - b.at),
      });
    },
    cancel: async (id) => change({ pending: except(state.get().pending, id) }),
    shown: async () => state.get().shown,
    dismiss: async (id) => change({ shown: except(state.get().shown, id) }),
    onResponse(listener) {
      const { unsettled } = state.get();
      listeners.add(listener);
      if (unsettled) listener(unsettled);
      return () => void listeners.delete(listener);
    },
    settle({ key }) {
      if (state.get().unsettled?.key === key) change({ unsettled: null });
    },
  };

  /** A tap that waits for the app's next start, as it does when the app has been killed. */
  function tapWhileClosed({ id, data, at }: LocalNotification, button: string | null = null) {
    const response = { id, data, button, key: `${id} ${at} ${button}` };
    change({ unsettled: response });
    return response;
  }

  const controls = {
    state,
    get: state.get,
    change,
    show,
    showDue,
    tapWhileClosed,
    async tap(notification: LocalNotification, button: string | null = null) {
      const response = tapWhileClosed(notification, button);
      await Promise.all(Array.from(listeners, async (listener) => listener(response)));
    },
  };
  return { port, controls };
}
