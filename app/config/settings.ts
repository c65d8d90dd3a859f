import { z } from 'zod';

const shaped = (shape: RegExp, wanted: string) =>
  z.string('is not set').regex(shape, `must be ${wanted}`);

const clientId = shaped(
  /^[\w-]+\.apps\.googleusercontent\.com$/,
  'a client id that ends in .apps.googleusercontent.com',
);

const schema = z.object({
  // Phones look for the association files at the root of a host, on the standard port.
  SERVER_URL: shaped(
    /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+$/,
    'https:// and a host name in lower case, with no port, path or trailing slash',
  ),
  APPLE_BUNDLE_ID: shaped(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'like com.example.habits'),
  APPLE_TEAM_ID: shaped(/^[A-Z\d]{10}$/, 'ten capital letters and digits').optional(),
  ANDROID_PACKAGE: shaped(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'like com.example.habits, with no hyphen'),
  GOOGLE_WEB_CLIENT_ID: clientId,
  GOOGLE_IOS_CLIENT_ID: clientId,
  GOOGLE_SERVICES_FILE: z.string('is not set'),
  BUILD_NUMBER: shaped(/^[1-9]\d{0,8}$/, 'a whole number from 1').optional(),
  EAS_PROJECT_ID: z.guid('must be the id that `eas init` gives').optional(),
});

export type Settings = z.output<typeof schema>;

/**
 * A debug build needs them too: Xcode and Gradle make releases from the same
 * generated project, and do not tell this config which kind they are making.
 */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `  ${path.join()} ${message}`);
  throw new Error(['The app needs its settings (see docs/release.md):', ...problems].join('\n'));
}
