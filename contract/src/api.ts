import { accountEndpoints } from './features/account';
import { boardEndpoints } from './features/board';
import { cheerEndpoints } from './features/cheers';
import { crewEndpoints } from './features/crews';
import { markEndpoints } from './features/marks';
import { memberEndpoints } from './features/members';
import { photoEndpoints } from './features/photos';
import { pushEndpoints } from './features/push';
import { safetyEndpoints } from './features/safety';
import { signInEndpoints } from './features/signIn';
import { usageEndpoints } from './features/usage';

/** Every endpoint. The server's routes, the client and the OpenAPI file all come from this. */
export const api = {
  ...signInEndpoints,
  ...accountEndpoints,
  ...crewEndpoints,
  ...memberEndpoints,
  ...markEndpoints,
  ...boardEndpoints,
  ...cheerEndpoints,
  ...photoEndpoints,
  ...safetyEndpoints,
  ...pushEndpoints,
  ...usageEndpoints,
};
