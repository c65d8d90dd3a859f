import type { Tap } from './taps';
import type { Timeline } from './timeline';

/** The phone's Home Screen and Lock Screen. */
export interface Widgets {
  /** The taps that the Today widget holds. */
  taps(): Promise<Tap[]>;
  /** Fires for a tap made while the app runs. Returns the function that unsubscribes. */
  onTap(listener: () => void): () => void;
  /** Replaces what every widget shows, and lets go of the taps in `timeline.applied`, no others. */
  show(timeline: Timeline): Promise<void>;
}
