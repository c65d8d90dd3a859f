import './src/configureZod';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { createApp } from './src/createApp';
import { active } from './src/platform/active';
import { clock } from './src/platform/clock';
import { database } from './src/platform/database';
import { files } from './src/platform/files';
import { haptics } from './src/platform/haptics';
import { locale } from './src/platform/locale';
import { pickers } from './src/platform/pickers';
import { buildSettings } from './src/platform/buildSettings';
import { identity } from './src/platform/identity';
import { network } from './src/platform/network';
import { scanner } from './src/platform/scanner';
import { secrets } from './src/platform/secrets';
import { textSharing } from './src/platform/textSharing';
import { purchases } from './src/platform/purchases';
import { notifications } from './src/platform/notifications';
import { health } from './src/platform/health';
import { printer } from './src/platform/printer';
import { capture } from './src/platform/capture';
import { screenReader } from './src/platform/screenReader';
import { textSize } from './src/platform/textSize';
import { serveWidgets, widgets } from './src/platform/widgets';
import { diagnostics } from './src/platform/diagnostics';
import { snapshotFiles } from './src/platform/snapshotFiles';
import { openCopy } from './src/platform/openCopy';
import { camera } from './src/platform/camera';
import { photoFiles } from './src/platform/photoFiles';
import { push } from './src/platform/push';

const { App, opened } = createApp({
  active,
  clock,
  database,
  files,
  haptics,
  locale,
  pickers,
  serverUrl: buildSettings.serverUrl,
  network,
  secrets,
  identity,
  scanner,
  textSharing,
  openSystemSettings: () => void Linking.openSettings(),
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
serveWidgets(opened);
