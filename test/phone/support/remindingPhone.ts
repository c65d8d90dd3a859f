import { variable } from '@crews/app/src/store/watched';
import { EMPTY_CENTRE, notificationCentre } from '@crews/dev/phone/standIns/notificationCentre.ts';
import { wordsIn } from './english';

/** What `startReminders` needs around a store. Pass an earlier `centre.state` to restart it. */
export function remindingPhone(
  { store, clock },
  state = variable({ ...EMPTY_CENTRE, permission: 'granted' }),
) {
  const { port: notifications, controls: centre } = notificationCentre(state, clock);
  const ports = { clock, notifications, active: variable(true), haptics() {} };
  return { store, ports, words: variable(wordsIn('en-GB')), cue: variable(null), centre };
}
