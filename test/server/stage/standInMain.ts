import { generateKeyPairSync } from 'node:crypto';
import { apnsSender } from '@crews/server/adapters/apns';
import { appleVerifier } from '@crews/server/adapters/apple';
import { adaptersOf } from '@crews/server/adapters/fromSettings';
import { googleSignIn } from '@crews/server/adapters/google';
import { runWithSettings } from '@crews/server/runWithSettings';
import { serve } from '@crews/server/serve';
import { createLocalJWKSet } from 'jose';
import { FAKE_AUDIENCE } from '../../../dev/fakeAuth';
import { createTrustingStore } from '../../../dev/server/standIns';

// The production process, but for the addresses of Apple and Google, which no setting changes.

const { IDENTITY_KEYS = '{"keys":[]}', PUSH_GATEWAY } = process.env;
const keys = createLocalJWKSet(JSON.parse(IDENTITY_KEYS));

function localApns(origin) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const APNS_PRIVATE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' });
  return apnsSender(
    { APPLE_BUNDLE_ID: FAKE_AUDIENCE, APPLE_TEAM_ID: 'T', APNS_KEY_ID: 'K', APNS_PRIVATE_KEY },
    { production: origin, sandbox: origin, timeoutMs: 1000 },
  );
}

await runWithSettings('The server cannot run.', async (settings) =>
  serve(settings, {
    ...(await adaptersOf(settings)),
    google: googleSignIn([FAKE_AUDIENCE], keys),
    apple: {
      verify: appleVerifier(FAKE_AUDIENCE, keys),
      exchange: async (code) => code,
      revoke: async () => {},
    },
    stores: { ios: createTrustingStore() },
    pushSenders: { ios: PUSH_GATEWAY && localApns(PUSH_GATEWAY) },
  }),
);
