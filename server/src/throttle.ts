import { RATES, Refusal, type ErrorCode } from '@crews/contract';
import { sql } from 'kysely';
import type { Config } from './config';
import type { Db } from './db/connection';
import { keyedHash } from './keyedHash';
import type { Clock } from './ports';

type RateName = Exclude<keyof typeof RATES, 'requests'>;

export type Throttle = ReturnType<typeof createThrottle>;

/** The limits that are counted in PostgreSQL, for all processes at once. */
export function createThrottle(db: Db, clock: Clock, config: Config) {
  const keyOf = (rate: RateName, who: string) => keyedHash(config.SESSION_SECRET, rate, who);
  return {
    /** Counts an attempt before it is made, so that parallel ones cannot slip past. */
    async spend(rate: RateName, who: string, refusal: ErrorCode = 'rateLimited'): Promise<void> {
      const now = clock.now();
      const { max, windowMs } = RATES[rate];
      const running = sql`throttles.expires_at > ${now}`;
      const { spent, expiresAt } = await db
        .insertInto('throttles')
        .values({ key: keyOf(rate, who), spent: 1, expiresAt: now + windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            spent: sql`case when ${running} then throttles.spent + 1 else 1 end`,
            expiresAt: sql`case when ${running} then throttles.expires_at else excluded.expires_at end`,
          }),
        )
        .returning(['spent', 'expiresAt'])
        .executeTakeFirstOrThrow();
      if (spent > max * (rate.endsWith('PerClient') ? config.CLIENT_RATE_FACTOR : 1)) {
        throw new Refusal(refusal, { retryAfterMs: expiresAt - now });
      }
    },

    async refund(rate: RateName, who: string): Promise<void> {
      await db
        .updateTable('throttles')
        .set({ spent: sql`greatest(spent - 1, 0)` })
        .where('key', '=', keyOf(rate, who))
        .execute();
    },
  };
}
