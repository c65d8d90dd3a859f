import { api } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { accountChanged, announce } from '../live/notices';

export function pushRoutes(route: Route, { db }: Services): void {
  route(api.registerDevice, ({ input, caller: { sessionId }, now, change }) =>
    change(async (tx) => {
      const device = { ...input, sessionId, registeredAt: now };
      await tx.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
      await tx
        .insertInto('devices')
        .values(device)
        .onConflict((conflict) => conflict.column('deviceToken').doUpdateSet(device))
        .execute();
      return {};
    }),
  );

  route(api.forgetDevice, async ({ input }) => {
    await db.deleteFrom('devices').where('registrationId', '=', input.registrationId).execute();
    return {};
  });

  route(api.muteCrew, ({ input: { crewId, actionId, muted }, caller: { userId }, now, change }) =>
    change(async (tx) => {
      if (!(await isNewAction(tx, userId, actionId, now))) return {};
      await tx
        .updateTable('memberships')
        .set({ muted })
        .where((eb) => eb.and({ crewId, userId }))
        .execute();
      await announce(tx, [accountChanged(userId)]);
      return {};
    }),
  );
}
