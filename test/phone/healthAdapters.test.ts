import { healthConnect } from '@crews/app/src/platform/healthConnect';
import { healthKit } from '@crews/app/src/platform/healthKit';
import * as Kit from '@kingstinct/react-native-healthkit';
import * as Connect from 'react-native-health-connect';
import { describe, expect, test, vi } from 'vitest';

vi.mock('react-native', () => ({ Linking: {} }));
vi.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  WorkoutEventType: { pause: 1, resume: 2, motionPaused: 5, motionResumed: 6 },
  getRequestStatusForAuthorization: vi.fn(),
  requestAuthorization: vi.fn(),
  queryStatisticsForQuantity: vi.fn(),
  queryCategorySamples: vi.fn(),
  queryWorkoutSamples: vi.fn(),
}));
vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  ExerciseSegmentType: { PAUSE: 39 },
  getSdkStatus: vi.fn(),
  initialize: vi.fn(async () => true),
  getGrantedPermissions: vi.fn(),
  requestPermission: vi.fn(),
  aggregateRecord: vi.fn(),
  readRecords: vi.fn(),
}));

const NOW = Date.now();
const hours = (from, to) => ({ start: NOW + from * 3_600_000, end: NOW + to * 3_600_000 });

describe('HealthKit', () => {
  const dated = (from, to = from) => {
    const { start, end } = hours(from, to);
    return { startDate: new Date(start), endDate: new Date(end) };
  };

  test('asks only to read, and calls readable only what it has asked for', async () => {
    await healthKit.ask(['sleep']);
    const [asked] = Kit.requestAuthorization.mock.lastCall;
    expect(asked).toEqual({ toRead: ['HKCategoryTypeIdentifierSleepAnalysis'] });
    Kit.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
      toRead[0] === asked.toRead[0] ? 2 : 1,
    );
    expect(await healthKit.readable()).toEqual(['sleep']);
  });

  test('takes steps from statistics; no data is none, and a locked phone is an error', async () => {
    Kit.queryStatisticsForQuantity
      .mockResolvedValueOnce({ sumQuantity: { unit: 'count', quantity: 4200 }, sources: [] })
      .mockResolvedValueOnce({ sources: [] })
      .mockRejectedValueOnce(new Error('Protected health data is inaccessible'));
    const steps = () => healthKit.steps(hours(0, 24));
    expect([await steps(), await steps()]).toEqual([4200, 0]);
    await expect(steps()).rejects.toThrow('inaccessible');
    expect(Kit.queryStatisticsForQuantity.mock.lastCall).toMatchObject([
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      { filter: { date: dated(0, 24) } },
    ]);
  });

  test('leaves out time in bed, time awake and a workout’s pauses', async () => {
    const stages = [0, 1, 2, 3, 4, 5].map((value) => ({ value, ...dated(value, value + 1) }));
    Kit.queryCategorySamples.mockResolvedValue(stages);
    expect(await healthKit.sleep(hours(0, 24))).toEqual(
      [1, 3, 4, 5].map((at) => hours(at, at + 1)),
    );

    const events = [1, 2, 3, 5, 6, 1].map((type, index) => ({ type, ...dated(index + 1) }));
    Kit.queryWorkoutSamples.mockResolvedValue([{ ...dated(0, 8), events }, dated(10, 11)]);
    expect(await healthKit.workouts(hours(0, 24))).toEqual([
      hours(0, 1),
      hours(2, 4),
      hours(5, 6),
      hours(10, 11),
    ]);
    expect(Kit.queryWorkoutSamples).toHaveBeenCalledWith({
      limit: 0,
      filter: { date: dated(0, 24) },
    });
  });
});

describe('Health Connect', () => {
  const timed = (from, to) => {
    const { start, end } = hours(from, to);
    return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() };
  };
  const failure = (code) => Object.assign(new Error(code), { code });

  test('is started only when installed and current, and reads only what was granted', async () => {
    for (const status of [1, 2, 3]) {
      Connect.getSdkStatus.mockResolvedValue(status);
      expect(await healthConnect.available()).toBe(status === 3);
    }
    expect(Connect.initialize).toHaveBeenCalledOnce();

    await healthConnect.ask(['workouts']);
    const [asked] = Connect.requestPermission.mock.lastCall;
    expect(asked).toEqual([{ accessType: 'read', recordType: 'ExerciseSession' }]);
    Connect.getGrantedPermissions.mockResolvedValue([
      ...asked,
      { accessType: 'write', recordType: 'Steps' },
    ]);
    expect(await healthConnect.readable()).toEqual(['workouts']);
  });

  test('reads every page, without time awake or paused', async () => {
    const stages = [4, 1, 5, 3, 7, 6].map((stage, at) => ({ stage, ...timed(at, at + 1) }));
    const segments = [{ segmentType: 39, ...timed(1, 2) }];
    Connect.readRecords
      .mockResolvedValueOnce({ records: [{ ...timed(0, 6), stages }], pageToken: 'more' })
      .mockResolvedValueOnce({ records: [timed(14, 15)], pageToken: '' })
      .mockResolvedValueOnce({ records: [{ ...timed(0, 3), segments }] });
    expect(await healthConnect.sleep(hours(0, 24))).toEqual(
      [0, 2, 5, 14].map((at) => hours(at, at + 1)),
    );
    expect(Connect.readRecords.mock.lastCall).toEqual([
      'SleepSession',
      { pageToken: 'more', timeRangeFilter: { operator: 'between', ...timed(0, 24) } },
    ]);
    expect(await healthConnect.workouts(hours(0, 24))).toEqual([hours(0, 1), hours(2, 3)]);
  });

  test('passes over history that is closed to it, and over no other failure', async () => {
    Connect.aggregateRecord.mockImplementation(async ({ timeRangeFilter }) => {
      if (timeRangeFilter.startTime < timed(-30 * 24, 0).startTime)
        throw failure('PERMISSION_ERROR');
      return { COUNT_TOTAL: 4200, dataOrigins: [] };
    });
    expect(await healthConnect.steps(hours(-1000, 0))).toBe(4200);
    expect(await healthConnect.steps(hours(-1000, -976))).toBe(0);

    Connect.aggregateRecord.mockRejectedValue(failure('PERMISSION_ERROR'));
    await expect(healthConnect.steps(hours(-24, 0))).rejects.toThrow('PERMISSION_ERROR');
    Connect.aggregateRecord.mockRejectedValue(failure('SERVICE_UNAVAILABLE'));
    await expect(healthConnect.steps(hours(-1000, -976))).rejects.toThrow('SERVICE_UNAVAILABLE');
  });
});
