import { z } from 'zod';

const text = z.string('is missing');
const list = text.transform((items) => items.split(',').map((item) => item.trim()));
const url = (protocol: RegExp, example: string) =>
  text.pipe(z.url({ protocol, error: `must look like ${example}` }));
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const general = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SESSION_SECRET: text.min(32, 'must have at least 32 characters'),
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65_535).default(8080),
  DATABASE_CONNECTIONS: whole(1, 1000).default(10),
  TRUSTED_PROXIES: list
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges'),
      ),
    )
    .default([]),
  CLIENT_RATE_FACTOR: whole(1, 10_000).default(1),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

const apple = z.object({
  APPLE_BUNDLE_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text.includes('BEGIN PRIVATE KEY', 'must be the text of the .p8 file'),
});

const google = z.object({ GOOGLE_CLIENT_IDS: list });

const mail = z.object({
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
  SMTP_REQUIRE_TLS: z.stringbool('must be true or false').optional(),
  MAIL_FROM: text,
});

export type AppleSettings = z.output<typeof apple>;
export type MailSettings = z.output<typeof mail>;

export interface Settings extends z.output<typeof general> {
  apple?: AppleSettings;
  google?: z.output<typeof google>;
  mail?: MailSettings;
}

/** The settings that the server itself reads. The others are for building its adapters. */
export type Config = Pick<Settings, 'SESSION_SECRET' | 'TRUSTED_PROXIES' | 'CLIENT_RATE_FACTOR'>;

/** Names every setting that is missing or wrong, and never repeats a value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): { settings: Settings } | { problems: string[] } {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const problems: string[] = [];

  function read<Group extends z.ZodObject>(group: Group) {
    const { data, error } = group.safeParse(given);
    for (const { path, message } of error?.issues ?? []) {
      problems.push(`${String(path[0])} ${message}.`);
    }
    return data;
  }
  const isBegun = (group: z.ZodObject) => Object.keys(group.shape).some((name) => name in given);
  const ifBegun = <Group extends z.ZodObject>(group: Group) =>
    isBegun(group) ? read(group) : undefined;

  const base = read(general);
  const methods = { apple: ifBegun(apple), google: ifBegun(google), mail: ifBegun(mail) };
  if (![apple, google, mail].some(isBegun)) {
    problems.push('Nobody could sign in: set APPLE_BUNDLE_ID, GOOGLE_CLIENT_IDS or SMTP_URL.');
  }
  return base && problems.length === 0 ? { settings: { ...base, ...methods } } : { problems };
}
