import { api } from '@crews/contract';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { refreshPurchases } from '../pro/purchases';
import { eraseAccount, revokeAppleTokens } from './deletion';
import { editProfile, readAccount } from './queries';

export function accountRoutes(route: Route, services: Services): void {
  route(api.account, async ({ caller, now }) => {
    await refreshPurchases(services, caller.userId, 'stale');
    return readAccount(services.db, caller.userId, now);
  });

  route(api.editProfile, ({ input, caller, now, change }) =>
    change(async (tx) => {
      await editProfile(tx, caller.userId, input, now);
      return readAccount(tx, caller.userId, now);
    }),
  );

  route(api.deleteAccount, async ({ caller, now, change }) => {
    const revocations = await change(async (tx) => {
      await services.jobs.add(tx, 'looseFiles', [{}]);
      return eraseAccount(tx, caller.userId, now);
    });
    await revokeAppleTokens(services, revocations);
    return {};
  });
}
