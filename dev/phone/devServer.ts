import { createDevClient } from '../server/devApi';
import { remembered } from './remembered';

/** With no dev server, the page's own address stands in for one that is away. */
export const serverUrl = remembered<string>(
  'serverUrl',
  process.env.EXPO_PUBLIC_SERVER_URL || location.origin,
).get();

export const devServer = createDevClient({ baseUrl: serverUrl, fetch });
