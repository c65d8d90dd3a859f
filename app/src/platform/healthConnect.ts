import { DAY_MS } from '@crews/contract/zones';
import { HEALTH_SOURCES } from '@crews/core';
import { without, type Interval } from '@crews/core/health/intervals';
import {
  aggregateRecord,
  ExerciseSegmentType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import type { Health } from '../health/health';

const TYPES = { steps: 'Steps', sleep: 'SleepSession', workouts: 'ExerciseSession' } as const;

/** The library passes this stage on, but has no name for it. */
const AWAKE_IN_BED = 7;
const AWAKE: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

/** What lies more than 30 days before the permission is refused. This much is always within it. */
const OPEN_HISTORY_MS = 29 * DAY_MS;

function between({ start, end }: Interval) {
  const [startTime, endTime] = [new Date(start).toISOString(), new Date(end).toISOString()];
  return { operator: 'between', startTime, endTime } as const;
}

function intervalOf(record: { startTime: string; endTime: string }): Interval {
  return { start: Date.parse(record.startTime), end: Date.parse(record.endTime) };
}

/** Reads as far back as is allowed. Undefined when none of the interval is. */
async function asFarAsAllowed<Result>(
  { start, end }: Interval,
  read: (within: Interval) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await read({ start, end });
  } catch (error) {
    const earliest = Date.now() - OPEN_HISTORY_MS;
    const refused = error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
    if (!refused || start >= earliest) throw error;
    return end > earliest ? read({ start: earliest, end }) : undefined;
  }
}

async function sessions<Type extends 'SleepSession' | 'ExerciseSession'>(
  type: Type,
  interval: Interval,
) {
  const found = await asFarAsAllowed(interval, async (within) => {
    const records = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords(type, { timeRangeFilter: between(within), pageToken });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  });
  return found ?? [];
}

export const healthConnect: Health = {
  service: 'healthConnect',
  available: async () =>
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize(),
  async readable() {
    const granted = await getGrantedPermissions();
    return HEALTH_SOURCES.filter((source) =>
      granted.some((it) => it.accessType === 'read' && it.recordType === TYPES[source]),
    );
  },
  async ask(sources) {
    await requestPermission(sources.map((it) => ({ accessType: 'read', recordType: TYPES[it] })));
  },
  openSettings: async () => openHealthConnectSettings(),

  async steps(interval) {
    // Only an aggregate merges phone and watch.
    const total = await asFarAsAllowed(interval, (within) =>
      aggregateRecord({ recordType: TYPES.steps, timeRangeFilter: between(within) }),
    );
    return total?.COUNT_TOTAL ?? 0;
  },
  async sleep(within) {
    return (await sessions(TYPES.sleep, within)).flatMap((night) => {
      const awake = (night.stages ?? []).filter(({ stage }) => AWAKE.includes(stage));
      return without(intervalOf(night), awake.map(intervalOf));
    });
  },
  async workouts(within) {
    return (await sessions(TYPES.workouts, within)).flatMap((workout) => {
      const pauses = workout.segments?.filter((it) => it.segmentType === ExerciseSegmentType.PAUSE);
      return without(intervalOf(workout), pauses?.map(intervalOf) ?? []);
    });
  },
};
