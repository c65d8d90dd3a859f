/// <reference types="expo/types/global" />
import { useWatched } from '@crews/app/src/hooks/useWatched';
import { ALL_WIDGETS, FAMILIES, WIDGETS, type Family } from '@crews/app/src/widgets/catalogue';
import { sceneOf } from '@crews/app/src/widgets/sceneOf';
import type { TimelineEntry } from '@crews/app/src/widgets/timeline';
import { useState, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { clock } from '../standIns/clock';
import { widgetControls } from '../standIns/widgets';
import { WidgetScene } from './WidgetScene';
import './widgets.css';

const SIZES = { systemSmall: 'Small', systemMedium: 'Medium', systemLarge: 'Large' };

const onLockScreen = (family: Family) => !(family in SIZES);

function onTimePassing(listener: () => void) {
  const stop = clock.onJump(listener);
  const everySecond = setInterval(listener, 1000);
  return () => {
    stop();
    clearInterval(everySecond);
  };
}

function Preview(props: { name: string; family: Family; entries: TimelineEntry[] }) {
  const { name, family, entries } = props;
  const { timeline, taps } = useWatched(widgetControls.homeScreen);
  const dark = useColorScheme() === 'dark' || onLockScreen(family);
  const entry = useSyncExternalStore(
    onTimePassing,
    () => entries.filter(({ at }) => at <= clock.now()).at(-1) ?? entries[0],
  );
  if (!timeline || !entry) return null;

  const inks = timeline.inks[dark ? 'dark' : 'light'];
  return (
    <figure
      aria-label={onLockScreen(family) ? `${name} widget, ${family}` : `${name} widget`}
      className={family}
      dir={timeline.direction}
      style={{ ...FAMILIES[family], background: inks.card }}
    >
      <WidgetScene part={sceneOf(entry.view, FAMILIES[family])} inks={inks} taps={taps} />
    </figure>
  );
}

function Previews() {
  const { timeline } = useWatched(widgetControls.homeScreen);
  const appClosed = useWatched(widgetControls.appClosed);
  const [size, setSize] = useState('systemMedium');
  return (
    <fieldset>
      <label>
        Widget size
        <select value={size} onChange={({ target }) => setSize(target.value)}>
          {Object.entries(SIZES).map(([family, name]) => (
            <option key={family} value={family}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={appClosed}
          onChange={({ target }) => widgetControls.appClosed.set(target.checked)}
        />
        As if the app were closed
      </label>
      {timeline &&
        ALL_WIDGETS.flatMap((name) =>
          WIDGETS[name].families
            .filter((family) => family === size || onLockScreen(family))
            .map((family) => (
              <Preview key={name + family} name={name} family={family} entries={timeline[name]} />
            )),
        )}
    </fieldset>
  );
}

/** The previews exist only while it is open, since their buttons have the same names as the app's. */
export function WidgetSection() {
  const [open, setOpen] = useState(false);
  return (
    <details className="widgets" onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
      <summary>Widget previews</summary>
      {open && <Previews />}
    </details>
  );
}
