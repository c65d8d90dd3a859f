import { createHash } from 'node:crypto';
import { api, localTime } from '@crews/contract';
import { sql } from 'kysely';
import { clientAddress } from '../../http/createHttp';
import type { Route } from '../../http/router';
import type { Services } from '../../services';

export function usageRoutes(route: Route, { db, throttle }: Services): void {
  // Only daily totals are stored, so not even a batch can be told from another.
  route(api.sendUsage, async ({ input, request, now }) => {
    await throttle.spend('usagePerClient', clientAddress(request));
    const { appVersion, platform, events, screens } = input;
    const day = { date: localTime(now, 'UTC').day, appVersion, platform };
    // Both in a fixed order, so that two batches cannot deadlock.
    const counts = Object.entries({ ...events, ...screens }).sort();
    const crashes = input.crashes.map((crash) => JSON.stringify(crash)).sort();

    await db.transaction().execute(async (tx) => {
      for (const crash of crashes) {
        await tx
          .insertInto('crashes')
          .values({ ...day, digest: createHash('sha256').update(crash).digest(), crash, count: 1 })
          .onConflict((conflict) =>
            conflict.constraint('crashes_pkey').doUpdateSet({ count: sql`crashes.count + 1` }),
          )
          .execute();
      }
      if (counts.length === 0) return;
      await tx
        .insertInto('usageCounts')
        .values(counts.map(([name, count]) => ({ ...day, name, count })))
        .onConflict((conflict) =>
          conflict
            .constraint('usage_counts_pkey')
            .doUpdateSet({ count: sql`usage_counts.count + excluded.count` }),
        )
        .execute();
    });
    return {};
  });
}
