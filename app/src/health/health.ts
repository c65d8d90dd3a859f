import type { HealthSource } from '@crews/core';
import type { Interval } from '@crews/core/health/intervals';

/** The phone's health store, read-only. Only a source that is `readable` may be read. */
export interface Health {
  service: 'appleHealth' | 'healthConnect';
  available(): Promise<boolean>;
  /** Apple keeps a refusal secret: there, a refused source is readable and has no data. */
  readable(): Promise<HealthSource[]>;
  ask(sources: readonly HealthSource[]): Promise<void>;
  openSettings(): Promise<void>;
  /** With phone and watch merged. */
  steps(within: Interval): Promise<number>;
  /** Time asleep, without time awake or merely in bed. Devices overlap. */
  sleep(within: Interval): Promise<Interval[]>;
  /** Without their pauses. Devices overlap. */
  workouts(within: Interval): Promise<Interval[]>;
}
