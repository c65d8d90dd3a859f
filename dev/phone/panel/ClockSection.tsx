import { DAY_MS, instantOf, localTime, MINUTE_MS } from '@crews/contract/zones';
import { minuteOfDay, parseIsoDate } from '@crews/core';
import { useSyncExternalStore } from 'react';
import { devServer, serverUrl } from '../devServer';
import { clock, clockControls } from '../standIns/clock';

function onTick(listener: () => void) {
  const timer = setInterval(listener, 5000);
  const stop = clock.onJump(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** As a `datetime-local` input wants it. */
function wallTime(): string {
  const { day, minute } = localTime(clock.now(), clock.timeZone());
  return new Date(day * DAY_MS + minute * MINUTE_MS).toISOString().slice(0, 16);
}

/** Moves the dev server's clock too, if there is one. Null is the real time. */
function setTime(now: number | null) {
  if (now === null) clockControls.reset();
  else clockControls.setTime(now);
  if (serverUrl !== location.origin) devServer.setClock({ now }).catch(() => undefined);
}

function setWallTime(text: string) {
  const day = parseIsoDate(text.slice(0, 10));
  if (day === null || day < 0) return;
  setTime(instantOf(day, minuteOfDay(text.slice(11)), clock.timeZone()));
}

export function ClockSection() {
  const time = useSyncExternalStore(onTick, wallTime);
  const zone = useSyncExternalStore(onTick, clock.timeZone);
  const move = (ms: number) => () => setTime(clock.now() + ms);
  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Now
        <input
          type="datetime-local"
          value={time}
          onChange={({ target }) => setWallTime(target.value)}
        />
      </label>
      <label>
        Time zone
        <select value={zone} onChange={({ target }) => clockControls.setZone(target.value)}>
          {[...new Set([...Intl.supportedValuesOf('timeZone'), zone])].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button onClick={move(-DAY_MS)}>−1 day</button>
      <button onClick={move(60 * MINUTE_MS)}>+1 hour</button>
      <button onClick={move(DAY_MS)}>+1 day</button>
      <button onClick={() => setTime(null)}>Real time</button>
    </fieldset>
  );
}
