import { api, Refusal } from '@crews/contract';
import type { NotNull } from 'kysely';
import { isNewAction } from '../../actions';
import { lockCrew } from '../../db/locks';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { readAccount } from '../account/queries';
import { readMembership } from '../crews/queries';
import { refreshPurchases } from '../pro/purchases';
import { depart, removeMember } from './departures';
import { previewInvite, replaceInviteCodes, tryInvite } from './invites';
import { joinByInvite } from './joining';

export function memberRoutes(route: Route, services: Services): void {
  const { db } = services;

  route(api.previewInvite, ({ input, request }) => previewInvite(services, input.code, request));

  route(api.joinCrew, async ({ input, caller: { userId }, request, now, change }) => {
    const { crew, inviterId } = await tryInvite(services, input.code, request);
    // The inviter's too, since their referral days go behind their paid time.
    await Promise.all([
      refreshPurchases(services, userId, 'all'),
      refreshPurchases(services, inviterId, 'stale'),
    ]);
    const seat = { crewId: crew.id, userId };
    return change(
      async (tx) => {
        await joinByInvite(tx, seat, input.code, now);
        const { pro } = await readAccount(tx, userId, now);
        return { membership: await readMembership(tx, seat), pro };
      },
      [inviterId],
    );
  });

  route(api.leaveCrew, ({ input: { crewId, actionId }, caller: { userId }, now, change }) =>
    change(async (tx) => {
      if (await isNewAction(tx, userId, actionId, now)) {
        await lockCrew(tx, crewId);
        await depart(tx, { crewId, userId }, 'left', now);
      }
      return {};
    }),
  );

  route(api.removeMember, ({ input: { actionId, ...seat }, caller, now, change }) =>
    change(async (tx) => {
      if (seat.userId === caller.userId) throw new Refusal('invalidRequest');
      if (await isNewAction(tx, caller.userId, actionId, now)) await removeMember(tx, seat, now);
      return {};
    }),
  );

  route(api.removedMembers, async ({ input }) => ({
    people: await db
      .selectFrom('removals')
      .innerJoin('users', 'users.id', 'removals.userId')
      .select(['userId', 'name', 'color'])
      .where('crewId', '=', input.crewId)
      .orderBy('name')
      .$narrowType<{ name: NotNull }>()
      .execute(),
  }));

  route(api.allowBack, ({ input: { actionId, ...seat }, caller, now, change }) =>
    change(async (tx) => {
      if (await isNewAction(tx, caller.userId, actionId, now)) {
        await tx
          .deleteFrom('removals')
          .where((eb) => eb.and(seat))
          .execute();
      }
      return {};
    }),
  );

  route(api.replaceInviteCodes, ({ input: { crewId, actionId }, caller, now, change }) =>
    change(async (tx) => {
      if (await isNewAction(tx, caller.userId, actionId, now)) await replaceInviteCodes(tx, crewId);
      return readMembership(tx, { crewId, userId: caller.userId });
    }),
  );
}
