import { localTime, type PushData } from '@crews/contract';
import type { NotNull } from 'kysely';
import type { Db } from '../../db/connection';
import { translate } from '../../i18n/translate';
import type { Jobs } from '../../jobs/jobs';
import type { PushJob } from '../../jobs/queues';
import type { PushOutcome } from '../../ports';
import type { Services } from '../../services';
import { livePhotos, noBlockBetween, photoShowsTo } from '../safety/visibility';

const NIGHT = { from: 22 * 60, to: 7 * 60 };
const RETRIES = { max: 8, firstAfterMs: 15_000 };

/** A job for each device of each receiver. Whether it may be sent is decided when it runs. */
export async function queuePushes(
  tx: Db,
  jobs: Jobs,
  pushes: PushData[],
  terms: Pick<PushJob, 'senderId' | 'expiresAt'>,
): Promise<void> {
  const devices = await tx
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .select(['sessionId', 'userId'])
    .where((eb) => eb('userId', '=', eb.fn.any(eb.val(pushes.map(({ to }) => to)))))
    .execute();
  const list = pushes.flatMap((data) =>
    devices
      .filter(({ userId }) => userId === data.to)
      .map(({ sessionId }) => ({ ...terms, sessionId, data, attempts: 0 })),
  );
  await jobs.add(tx, 'push', list);
}

/** Nothing once the receiver has signed out, left, muted or blocked, or the photo is gone. */
function readDelivery(db: Db, { sessionId, senderId, data }: PushJob, now: number) {
  const delivery = db
    .selectFrom(['devices as d', 'memberships as m', 'users as sender'])
    .innerJoin('users as u', (join) => join.on('u.id', '=', data.to))
    .innerJoin('crews', (join) => join.on('crews.id', '=', data.crewId))
    .select(['d.platform', 'd.deviceToken', 'd.sandbox', 'u.language', 'u.timeZone'])
    .select(['sender.name', 'crews.name as title', 'crews.habit'])
    .where((eb) => eb.and({ 'd.sessionId': sessionId, 'sender.id': senderId }))
    .where((eb) => eb.and({ 'm.crewId': data.crewId, 'm.userId': data.to, 'm.muted': false }))
    .where(noBlockBetween(senderId, data.to))
    .$narrowType<{ name: NotNull }>();
  if (data.type === 'nudge') return delivery.executeTakeFirst();
  const photo = livePhotos(db, data.crewId, now)
    .select('p.id')
    .where('p.id', '=', data.photoId)
    .where(photoShowsTo(data.to));
  return delivery.where((eb) => eb.exists(photo)).executeTakeFirst();
}

export async function deliverPush(services: Services, job: PushJob): Promise<void> {
  const { db, clock, jobs, logger, metrics, pushSenders } = services;
  const { data, expiresAt, attempts } = job;
  const now = clock.now();
  const delivery = now < expiresAt && (await readDelivery(db, job, now));
  const sender = delivery && pushSenders[delivery.platform];
  if (!sender) return;

  const { language, timeZone, name, habit, title, ...device } = delivery;
  const { minute } = localTime(now, timeZone);
  const text = translate(language, `push.${data.type}`, { name, habit: habit.name });
  const quiet = minute >= NIGHT.from || minute < NIGHT.to;
  const outcome = await sender
    .send({ device, title, text, data, quiet, expiresAt }, now)
    .catch((err: NodeJS.ErrnoException): PushOutcome => ({
      kind: 'retry',
      reason: err.code ?? err.name,
    }));
  metrics.pushes.inc({ platform: device.platform, outcome: outcome.kind });
  if (outcome.kind === 'sent') return;

  if (outcome.kind === 'deadToken') {
    await db
      .deleteFrom('devices')
      .where('deviceToken', '=', device.deviceToken)
      .where('registeredAt', '<=', outcome.since)
      .execute();
    return;
  }
  logger.warn({ platform: device.platform, ...outcome }, 'push not sent');
  if (outcome.kind === 'refused' || attempts >= RETRIES.max) return;
  const delayMs = Math.max(outcome.afterMs ?? 0, RETRIES.firstAfterMs * 2 ** attempts);
  if (now + delayMs < expiresAt) {
    await jobs.add(db, 'push', [{ ...job, attempts: attempts + 1 }], delayMs);
  }
}
