import type { Day } from '@crews/core';

/** iOS drops any beyond these. */
export const MAX_PENDING = 64;

/** `askable`: the system would show its question. `denied`: only its settings can allow them. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  channel: string;
  /** The id of a set of buttons. */
  buttons?: string;
  at: number;
  /** The same moment on the wall clock, for a system that can carry it into another zone. */
  wall?: { day: Day; minute: number };
  /** Its `type` tells listeners whose it is. */
  data: { type: string } & Record<string, string | undefined>;
}

/** A local notification or a push that has been shown. */
export interface ShownNotification {
  id: string;
  data: unknown;
}

export interface NotificationResponse extends ShownNotification {
  /** Null for a tap on the notification itself. */
  button: string | null;
  /** The same whenever the system reports this one tap again. */
  key: string;
}

export interface Notifications {
  permission(): Promise<Permission>;
  /** Android needs a channel first. */
  ask(): Promise<void>;
  openSettings(): Promise<void>;

  defineChannel(id: string, name: string): Promise<void>;
  defineButtons(id: string, buttons: { id: string; label: string }[]): Promise<void>;

  /** With the fingerprint that each was scheduled with, unless it must be scheduled again. */
  pending(): Promise<{ id: string; fingerprint: unknown }[]>;
  /** Replaces a pending one with the same id. */
  schedule(notification: LocalNotification, fingerprint: string): Promise<void>;
  cancel(id: string): Promise<void>;

  shown(): Promise<ShownNotification[]>;
  dismiss(id: string): Promise<void>;

  /**
   * Every listener hears every response, starting with one that nobody has settled, such as the
   * tap that launched the app. Returns the function that unsubscribes.
   */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
  /** For the listener whose response it is. */
  settle(response: NotificationResponse): void;
}
