import type { Config } from '../../config';

/** The addresses that open the app where it is installed. Printed codes rely on them for good. */
export const APP_PATHS = [
  '/today',
  '/month',
  '/year',
  '/crews',
  '/habit/*',
  '/join/*',
  '/crew/*',
  '/pro/*',
];

/** By path. A platform whose settings are not given has none. */
export function associationFiles({ site }: Config) {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = site;
  return {
    '/.well-known/apple-app-site-association': APPLE_TEAM_ID &&
      APPLE_BUNDLE_ID && {
        applinks: {
          details: [
            {
              appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`],
              components: APP_PATHS.map((path) => ({ '/': path })),
            },
          ],
        },
      },
    '/.well-known/assetlinks.json': ANDROID_PACKAGE &&
      ANDROID_CERT_FINGERPRINTS && [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
          },
        },
      ],
  };
}
