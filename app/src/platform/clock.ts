import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../ports';
import { active } from './active';

export const clock: Clock = {
  now: () => Date.now(),
  timeZone: getTimeZone,
  onJump: active.subscribe,
};
