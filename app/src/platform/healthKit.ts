import { HEALTH_SOURCES } from '@crews/core';
import { without, type Interval } from '@crews/core/health/intervals';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis as Sleep,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutEventType,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { Health } from '../health/health';

const TYPES = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  workouts: 'HKWorkoutTypeIdentifier',
} as const;

const ASLEEP = [Sleep.asleepUnspecified, Sleep.asleepCore, Sleep.asleepDeep, Sleep.asleepREM];
const PAUSES = [WorkoutEventType.pause, WorkoutEventType.motionPaused];
const RESUMES = [WorkoutEventType.resume, WorkoutEventType.motionResumed];

function datesOf({ start, end }: Interval) {
  return { startDate: new Date(start), endDate: new Date(end) };
}

function allWithin(interval: Interval) {
  return { limit: 0, filter: { date: datesOf(interval) } };
}

function intervalOf(sample: { startDate: Date; endDate: Date }): Interval {
  return { start: sample.startDate.getTime(), end: sample.endDate.getTime() };
}

function movingParts(workout: WorkoutSampleTyped): Interval[] {
  const timesOf = (types: WorkoutEventType[]) =>
    (workout.events ?? []).flatMap((it) => (types.includes(it.type) ? it.startDate.getTime() : []));
  const resumes = timesOf(RESUMES);
  const pauses = timesOf(PAUSES).map((start) => ({
    start,
    end: Math.min(...resumes.filter((time) => time >= start)),
  }));
  return without(intervalOf(workout), pauses);
}

export const healthKit: Health = {
  service: 'appleHealth',
  available: () => isHealthDataAvailableAsync(),
  async readable() {
    const statuses = await Promise.all(
      HEALTH_SOURCES.map((it) => getRequestStatusForAuthorization({ toRead: [TYPES[it]] })),
    );
    return HEALTH_SOURCES.filter(
      (_, index) => statuses[index] === AuthorizationRequestStatus.unnecessary,
    );
  },
  async ask(sources) {
    await requestAuthorization({ toRead: sources.map((source) => TYPES[source]) });
  },
  // What an app may read is set in the Health app, not on the app's own page of Settings.
  openSettings: () => Linking.openURL('x-apple-health://'),

  async steps(within) {
    // Statistics merge phone and watch. A strict start gives a sample across midnight to one day.
    const { sumQuantity } = await queryStatisticsForQuantity(TYPES.steps, ['cumulativeSum'], {
      unit: 'count',
      filter: { date: { ...datesOf(within), strictStartDate: true } },
    });
    return sumQuantity?.quantity ?? 0;
  },
  async sleep(within) {
    const samples = await queryCategorySamples(TYPES.sleep, allWithin(within));
    return samples.filter(({ value }) => ASLEEP.includes(value)).map(intervalOf);
  },
  workouts: async (within) => (await queryWorkoutSamples(allWithin(within))).flatMap(movingParts),
};
