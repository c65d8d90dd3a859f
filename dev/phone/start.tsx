import '@crews/app/src/configureZod';
import { createApp } from '@crews/app/src/createApp';
import { active } from '@crews/app/src/platform/active';
import { haptics } from '@crews/app/src/platform/haptics';
import { network } from '@crews/app/src/platform/network';
import { textSharing } from '@crews/app/src/platform/textSharing';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createRoot } from 'react-dom/client';
import { dataControls } from './dataControls';
import { serverUrl } from './devServer';
import { Panel } from './panel/Panel';
import { isSecondPhone } from './secondPhone';
import { clock, clockControls } from './standIns/clock';
import { database, databaseControls, finishReset } from './standIns/database';
import { files } from './standIns/files';
import { locale } from './standIns/locale';
import { pickers } from './standIns/pickers';
import { identity, person } from './standIns/identity';
import { openLink } from './standIns/openLink';
import { scanner } from './standIns/scanner';
import { secrets } from './standIns/secrets';
import { purchases, purchaseControls } from './standIns/purchases';
import { notifications, notificationControls } from './standIns/notifications';
import { health, healthControls } from './standIns/health';
import { printer } from './standIns/printer';
import { capture } from './standIns/capture';
import { screenReader, screenReaderControls } from './standIns/screenReader';
import { textSize } from './standIns/textSize';
import { widgets, widgetControls } from './standIns/widgets';
import { diagnostics } from './standIns/diagnostics';
import { snapshotFiles } from './standIns/snapshotFiles';
import { openCopy } from '@crews/app/src/platform/openCopy';
import { camera, cameraControls } from './standIns/camera';
import { photoFiles } from './standIns/photoFiles';
import { push, pushControls } from './standIns/push';

export async function start() {
  if (await finishReset()) return;

  const { App, opened } = createApp({
    active,
    clock,
    database,
    files,
    // A browser logs an error for a vibration before the first touch, or from a frame.
    haptics: (feel) => !isSecondPhone && navigator.userActivation.hasBeenActive && haptics(feel),
    locale,
    pickers,
    serverUrl,
    network,
    secrets,
    identity,
    scanner,
    textSharing: { ...textSharing, share: textSharing.copy },
    openSystemSettings: () => document.querySelector('#panel > details')?.setAttribute('open', ''),
    purchases,
    notifications,
    health,
    printer,
    capture,
    screenReader,
    textSize,
    widgets,
    diagnostics,
    snapshotFiles,
    openCopy,
    camera,
    photoFiles,
    push,
    newId: randomUUID,
  });
  registerRootComponent(App);

  const data = dataControls(opened);
  // What the panel can do, for the console and the browser tests.
  Object.assign(window, {
    dev: {
      clock: clockControls,
      database: databaseControls,
      push: pushControls,
      camera: cameraControls,
      widgets: widgetControls,
      screenReader: screenReaderControls,
      textSize,
      health: healthControls,
      notifications: notificationControls,
      purchases: purchaseControls,
      data,
      person,
      link: { open: openLink },
    },
  });
  const panel = document.getElementById('panel');
  if (panel) createRoot(panel).render(<Panel data={data} />);
}
