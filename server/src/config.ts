import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { USUAL_TIMEOUT_S } from './db/connection';

const text = z.string('is missing');
const list = text.transform((items) => items.split(',').map((item) => item.trim()));
const url = (protocol: RegExp, example: string) =>
  text.pipe(z.url({ protocol, error: `must look like ${example}` }));
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number<string>(error).int(error).min(min, error).max(max, error);
};
const secret = text.min(32, 'must have at least 32 characters');
const p8 = text.includes('BEGIN PRIVATE KEY', 'must be the text of the .p8 file');

function readAs<Value>(message: string, read: (setting: string) => Value) {
  return text.transform((setting, context) => {
    try {
      return read(setting);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const serviceAccount = readAs("must be the text of a service account's JSON key", (json) =>
  z.object({ project_id: text, client_email: text, private_key: p8 }).parse(JSON.parse(json)),
);

const general = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SESSION_SECRET: secret,
  OTHER_SESSION_SECRETS: list.pipe(z.array(secret)).default([]),
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65_535).default(8080),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: whole(0, 65_535).optional(),
  DRAIN_SECONDS: whole(0, 300).default(0),
  DATABASE_CONNECTIONS: whole(1, 1000).default(10),
  DATABASE_TIMEOUT_SECONDS: whole(1, 600).default(USUAL_TIMEOUT_S),
  TRUSTED_PROXIES: list
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges'),
      ),
    )
    .default([]),
  CLIENT_RATE_FACTOR: whole(1, 10_000).default(1),
  PHOTO_FOLDER: text.default('.data/photos'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

/** The app's names at Apple and Google, which several services need. */
const names = z.object({
  APPLE_BUNDLE_ID: text,
  APPLE_TEAM_ID: text,
  APP_STORE_APP_ID: text.pipe(whole(1, Number.MAX_SAFE_INTEGER)),
  ANDROID_PACKAGE: text.regex(/^\w+(\.\w+)+$/, 'must look like com.example.app'),
});
const appleApp = names.pick({ APPLE_BUNDLE_ID: true, APPLE_TEAM_ID: true });

const site = names.partial().extend({
  OPERATOR_NAME: text,
  CONTACT_EMAIL: text.regex(z.regexes.email, 'must be an email address'),
  ANDROID_CERT_FINGERPRINTS: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints, as in 14:6D:…'),
      ),
    )
    .optional(),
});

const apple = appleApp.extend({ APPLE_KEY_ID: text, APPLE_PRIVATE_KEY: p8 });

const google = z.object({ GOOGLE_CLIENT_IDS: list });

const mail = z.object({
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
  SMTP_REQUIRE_TLS: z.stringbool('must be true or false').optional(),
  MAIL_FROM: text,
});

const s3 = z.object({
  S3_BUCKET: text,
  S3_REGION: text,
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com').optional(),
});

const apns = appleApp.extend({ APNS_KEY_ID: text, APNS_PRIVATE_KEY: p8 });
const fcm = z.object({ FCM_SERVICE_ACCOUNT: serviceAccount });

const appStore = names.pick({ APPLE_BUNDLE_ID: true, APP_STORE_APP_ID: true }).extend({
  APP_STORE_ISSUER_ID: text,
  APP_STORE_KEY_ID: text,
  APP_STORE_PRIVATE_KEY: p8,
  APP_STORE_ROOT_CERTIFICATES: readAs('must list .cer files, each in base64', (items) =>
    items.split(',').map((item) => new X509Certificate(Buffer.from(item, 'base64')).raw),
  ),
});
const play = names.pick({ ANDROID_PACKAGE: true }).extend({ PLAY_SERVICE_ACCOUNT: serviceAccount });

/** Each is used when one of its own settings is given, and then needs them all. */
const SERVICES = { apple, google, mail, s3, apns, fcm, appStore, play };

export type AppleSettings = z.output<typeof apple>;
export type MailSettings = z.output<typeof mail>;
export type S3Settings = z.output<typeof s3>;
export type ApnsSettings = z.output<typeof apns>;
export type AppStoreSettings = z.output<typeof appStore>;
export type PlaySettings = z.output<typeof play>;
export type ServiceAccount = z.output<typeof serviceAccount>;

export type Settings = z.output<typeof general> & { site: z.output<typeof site> } & {
  [Name in keyof typeof SERVICES]?: z.output<(typeof SERVICES)[Name]>;
};

/** The settings that the server itself reads. The others are for building its adapters. */
export type Config = Pick<
  Settings,
  'SESSION_SECRET' | 'OTHER_SESSION_SECRETS' | 'TRUSTED_PROXIES' | 'CLIENT_RATE_FACTOR' | 'site'
>;

/** Names every setting that is missing or wrong, and never repeats a value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): { settings: Settings } | { problems: string[] } {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const problems = new Set<string>();

  function read<Group extends z.ZodObject>(group: Group) {
    const { data, error } = group.safeParse(given);
    for (const { path, message } of error?.issues ?? []) {
      problems.add(`${String(path[0])} ${message}.`);
    }
    return data;
  }
  const isBegun = (group: z.ZodObject) =>
    Object.keys(group.shape).some((name) => name in given && !(name in names.shape));

  const base = read(general);
  const pages = read(site);
  const begun = Object.entries(SERVICES).filter(([, group]) => isBegun(group));
  const services = Object.fromEntries(begun.map(([name, group]) => [name, read(group)]));
  if (![apple, google, mail].some(isBegun)) {
    problems.add('Nobody could sign in: set APPLE_KEY_ID, GOOGLE_CLIENT_IDS or SMTP_URL.');
  }
  if (!base || !pages || problems.size > 0) return { problems: [...problems] };
  return { settings: { ...services, ...base, site: pages } };
}
