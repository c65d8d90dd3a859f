import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createApp } from './src/createApp';
import { active } from './src/platform/active';
import { clock } from './src/platform/clock';
import { database } from './src/platform/database';
import { files } from './src/platform/files';
import { haptics } from './src/platform/haptics';
import { locale } from './src/platform/locale';
import { pickers } from './src/platform/pickers';

const { App } = createApp({
  active,
  clock,
  database,
  files,
  haptics,
  locale,
  pickers,
  newId: randomUUID,
});

registerRootComponent(App);
