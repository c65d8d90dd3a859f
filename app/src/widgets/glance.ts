import type { Day, HabitColor, Outcome } from '@crews/core';

/** What the Crew widget needs to know of a crew. */
export interface CrewGlance {
  id: string;
  name: string;
  color: HabitColor;
  members: readonly {
    name: string;
    color: HabitColor;
    timeZone: string;
    outcome: Outcome;
    /** The member's own day that the outcome is for. */
    day: Day;
  }[];
  /** Only those that this user may see: none that is hidden, reported or from someone blocked. */
  photos: readonly {
    id: string;
    author: string;
    /** The `file://` address of a small copy on this phone, in any shape, once there is one. */
    thumbnail: string | undefined;
    expiresAt: number;
    seen: boolean;
  }[];
}
