import { localTime } from '@crews/contract';
import type { Keeping } from '../features/photos/files';

const CRASHES_SHOWN = 50;

function firstOf(days: number, { clock }: Keeping) {
  return localTime(clock.now(), 'UTC').day - days + 1;
}

export async function listUsage(keeping: Keeping, days: number): Promise<string[]> {
  const rows = await keeping.db
    .selectFrom('usageCounts')
    .select((eb) => ['name', 'platform', 'appVersion', eb.fn.sum<string>('count').as('total')])
    .where('date', '>=', firstOf(days, keeping))
    .groupBy(['name', 'platform', 'appVersion'])
    .orderBy('total', 'desc')
    .orderBy('name')
    .execute();
  return rows.map(
    ({ name, platform, appVersion, total }) =>
      `${total.padStart(10)}  ${name.padEnd(20)}${platform} ${appVersion}`,
  );
}

export async function listCrashes(keeping: Keeping, days: number): Promise<string[]> {
  const rows = await keeping.db
    .selectFrom('crashes')
    .select((eb) => ['crash', 'platform', 'appVersion', eb.fn.sum<string>('count').as('total')])
    .where('date', '>=', firstOf(days, keeping))
    .groupBy(['crash', 'platform', 'appVersion'])
    .orderBy('total', 'desc')
    .limit(CRASHES_SHOWN)
    .execute();
  return rows.flatMap(({ crash: { type, screen, frames }, platform, appVersion, total }) => [
    `${total} × ${type} on ${screen ?? 'no screen'}, ${platform} ${appVersion}`,
    ...frames.map(
      ({ name, line, column }) => `    at ${name ?? 'anonymous'} (bundle:${line}:${column})`,
    ),
  ]);
}
