import { z } from 'zod';
import { timeOfDaySchema } from './habit';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The user's choices. They travel in the export file, and a missing one takes its default. */
export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES).default('system'),
  theme: z.string().max(20).default('paper'),
  /** Null follows the device. */
  language: z.string().max(20).nullable().default(null),
  /** The time of the one reminder for the whole app. */
  dailyReminder: timeOfDaySchema.nullable().default(null),
  analyticsOn: z.boolean().default(true),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
