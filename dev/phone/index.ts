import '@expo/metro-runtime';
// Installs the loader behind `import()`.
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { becomeOnlyTab } from './onlyTab';

// Skia's modules read CanvasKit as they load, so the app is imported only once that is there.
void Promise.all([LoadSkiaWeb({ locateFile: (file) => `/${file}` }), becomeOnlyTab()])
  .then(() => import('./start'))
  .then(({ start }) => start());
