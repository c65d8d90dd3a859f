import type { Usage } from '@crews/contract';

export interface Diagnostics extends Pick<Usage, 'appVersion' | 'platform'> {
  /** For errors that nothing caught. A fatal one waits a moment for the listener before the app ends. */
  onUncaught(listener: (error: unknown) => Promise<void>): () => void;
}
