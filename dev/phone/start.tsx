import { createApp } from '@crews/app/src/createApp';
import { active } from '@crews/app/src/platform/active';
import { haptics } from '@crews/app/src/platform/haptics';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createRoot } from 'react-dom/client';
import { dataControls } from './dataControls';
import { Panel } from './panel/Panel';
import { clock, clockControls } from './standIns/clock';
import { database, databaseControls, finishReset } from './standIns/database';
import { files } from './standIns/files';
import { locale } from './standIns/locale';
import { pickers } from './standIns/pickers';

export async function start() {
  if (await finishReset()) return;

  const { App, opened } = createApp({
    active,
    clock,
    database,
    files,
    // A browser logs an error for a vibration before the first touch.
    haptics: (feel) => navigator.userActivation.hasBeenActive && haptics(feel),
    locale,
    pickers,
    newId: randomUUID,
  });
  registerRootComponent(App);

  const data = dataControls(opened);
  // What the panel can do, for the console and the browser tests.
  Object.assign(window, { dev: { clock: clockControls, database: databaseControls, data } });
  const panel = document.getElementById('panel');
  if (panel) createRoot(panel).render(<Panel data={data} />);
}
