import { variable } from '@crews/app/src/store/watched';

/** A clock that stands still until a test sets it. */
export function handClock(at = '2027-01-21T09:00:00Z', zone = 'UTC') {
  const state = variable({ now: Date.parse(at), zone });
  return {
    now: () => state.get().now,
    timeZone: () => state.get().zone,
    onJump: state.subscribe,
    set: (at, zone = state.get().zone) => state.set({ now: Date.parse(at), zone }),
  };
}
