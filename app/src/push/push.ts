import type { Device, PUSH_CHANNELS } from '@crews/contract';

/** Pushes from the server. Their permission and their taps are those of all notifications. */
export interface Push {
  /** Android needs them before it gives a token. */
  defineChannels(names: Record<keyof typeof PUSH_CHANNELS, string>): Promise<void>;
  /** Offline, it may fail or wait. */
  device(): Promise<Device>;
  /** Fires when the token changes, and may fire for the same one. */
  onToken(listener: (deviceToken: string) => void): () => void;
  /** Gives the token up, until `device` is next asked. */
  release(): Promise<void>;
  /** Hears each notification that arrives in the foreground, and answers whether to show it. */
  onArrival(shouldShow: (data: unknown) => boolean): () => void;
}
