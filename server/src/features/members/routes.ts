import { api, Refusal } from '@crews/contract';
import type { FastifyRequest } from 'fastify';
import type { NotNull } from 'kysely';
import { isNewAction } from '../../actions';
import { lockCrew } from '../../db/locks';
import { clientAddress } from '../../http/createHttp';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { todaysOnEarth } from '../../todays';
import { readAccount } from '../account/queries';
import { readMembership } from '../crews/queries';
import { depart, removeMember } from './departures';
import { readInvite, replaceInviteCodes, whyClosed } from './invites';
import { joinByInvite } from './joining';

export function memberRoutes(route: Route, { db, throttle }: Services): void {
  /** Only wrong codes count, so a whole class can join from one school's address. */
  async function tryInvite(code: string, request: FastifyRequest) {
    const client = clientAddress(request);
    await throttle.spend('wrongInvitesPerClient', client);
    const invite = await readInvite(db, code);
    await throttle.refund('wrongInvitesPerClient', client);
    return invite;
  }

  route(api.previewInvite, async ({ input, request, now }) => {
    const { crew, inviterName } = await tryInvite(input.code, request);
    return { crew, inviterName, closed: whyClosed(crew, todaysOnEarth(now).from) };
  });

  route(api.joinCrew, async ({ input, caller: { userId }, request, now, change }) => {
    const { crew, inviterId } = await tryInvite(input.code, request);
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
