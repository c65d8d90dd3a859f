import type { Health } from '@crews/app/src/health/health';
import type { Variable } from '@crews/app/src/store/watched';
import type { HealthSource } from '@crews/core';
import type { Interval } from '@crews/core/health/intervals';

export const CONDITIONS = {
  allowed: 'Allows reading',
  refused: 'Refuses (Android)',
  hidden: 'Refuses in secret (iPhone)',
  locked: 'Fails to read',
  missing: 'Is not installed',
};

interface Sample extends Interval {
  source: HealthSource;
  steps?: number;
}

export interface HealthState {
  condition: keyof typeof CONDITIONS;
  asked: HealthSource[];
  settingsOpened: boolean;
  samples: Sample[];
}

export const EMPTY_HEALTH: HealthState = {
  condition: 'allowed',
  asked: [],
  settingsOpened: false,
  samples: [],
};

/** A phone's health store. It needs no browser, so tests on Node use it too. */
export function healthStore(state: Variable<HealthState>) {
  const change = (changes: Partial<HealthState>) => state.set({ ...state.get(), ...changes });

  async function read(source: HealthSource, { start, end }: Interval) {
    const { condition, asked, samples } = state.get();
    if (!asked.includes(source)) throw new Error(`Read ${source} before asking`);
    if (condition === 'hidden') return [];
    if (condition !== 'allowed') throw new Error(CONDITIONS[condition]);
    return samples.filter((it) => it.source === source && it.start < end && it.end >= start);
  }

  const port: Health = {
    service: 'appleHealth',
    available: async () => state.get().condition !== 'missing',
    readable: async () => (state.get().condition === 'refused' ? [] : state.get().asked),
    ask: async (sources) => change({ asked: [...new Set([...state.get().asked, ...sources])] }),
    openSettings: async () => change({ settingsOpened: true }),
    steps: async (within) =>
      (await read('steps', within)).reduce((sum, { steps = 0 }) => sum + steps, 0),
    sleep: (within) => read('sleep', within),
    workouts: (within) => read('workouts', within),
  };

  const add = (sample: Sample) => change({ samples: [...state.get().samples, sample] });
  const controls = {
    state,
    get: state.get,
    change,
    addSteps: (at: number, steps: number) => add({ source: 'steps', start: at, end: at, steps }),
    addSleep: (start: number, end: number) => add({ source: 'sleep', start, end }),
    addWorkout: (start: number, end: number) => add({ source: 'workouts', start, end }),
  };
  return { port, controls };
}
