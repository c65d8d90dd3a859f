import { useWatched } from '@crews/app/src/hooks/useWatched';
import { instantOf, localTime, MINUTE_MS } from '@crews/contract/zones';
import { clock } from '../standIns/clock';
import { healthControls as controls } from '../standIns/health';
import { CONDITIONS, type HealthState } from '../standIns/healthStore';
import { elsewhere } from './elsewhere';

const ERRANDS = {
  '+2,000 steps': () => controls.addSteps(clock.now(), 2000),
  'Slept 23:00 to 07:00'() {
    const zone = clock.timeZone();
    const { day } = localTime(clock.now(), zone);
    controls.addSleep(instantOf(day - 1, 23 * 60, zone), instantOf(day, 7 * 60, zone));
  },
  'Worked out for the last 20 min': () =>
    controls.addWorkout(clock.now() - 20 * MINUTE_MS, clock.now()),
  'Erase samples': () => controls.change({ samples: [] }),
};

export function HealthSection() {
  const { condition, settingsOpened, samples } = useWatched(controls.state);
  const choose = (chosen: HealthState['condition']) =>
    elsewhere(() => controls.change({ condition: chosen, settingsOpened: false }));
  return (
    <fieldset>
      <legend>Health samples ({samples.length})</legend>
      {settingsOpened && <p>The app has opened the health settings.</p>}
      <label>
        The store
        <select
          value={condition}
          onChange={({ target }) => choose(target.value as HealthState['condition'])}
        >
          {Object.entries(CONDITIONS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {Object.entries(ERRANDS).map(([label, errand]) => (
        <button key={label} onClick={() => elsewhere(errand)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
