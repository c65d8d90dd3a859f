import { api } from '@crews/contract';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { eraseAccount, revokeAppleTokens } from './deletion';
import { editProfile, readAccount } from './queries';

export function accountRoutes(route: Route, services: Services): void {
  route(api.account, ({ caller, now }) => readAccount(services.db, caller.userId, now));

  route(api.editProfile, ({ input, caller, now, change }) =>
    change(async (tx) => {
      await editProfile(tx, caller.userId, input, now);
      return readAccount(tx, caller.userId, now);
    }),
  );

  route(api.deleteAccount, async ({ caller, now, change }) => {
    const revocations = await change((tx) => eraseAccount(tx, caller.userId, now));
    await revokeAppleTokens(services, revocations);
    return {};
  });
}
