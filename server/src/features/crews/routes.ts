import { api, isProfileComplete, localTime, Refusal } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { readUser } from '../account/queries';
import { announce, crewChanged } from '../live/notices';
import { departuresOf, recordDepartures } from '../members/departures';
import { takeSeat } from '../members/joining';
import { requireRoomInPlan } from '../pro/crewLimits';
import { refreshPurchases } from '../pro/purchases';
import { queueLengths } from '../safety/queue';
import { editCrewHabit, newCrewHabit } from './habit';
import { memberIdsOf, membershipsOf, readMembership } from './queries';

export function crewRoutes(route: Route, services: Services): void {
  const { db, jobs } = services;

  route(api.memberships, ({ caller: { userId }, now }) =>
    // One snapshot, so that a crew is never in both lists or in neither.
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (tx) => ({
        memberships: await membershipsOf(tx, userId),
        departures: await departuresOf(tx, userId),
        openReports: await queueLengths(tx, userId, now),
      })),
  );

  route(api.startCrew, async ({ input, caller: { userId }, now, change }) => {
    await refreshPurchases(services, userId, 'all');
    return change(async (tx) => {
      const { crewId, name, color } = input;
      const memberships = await membershipsOf(tx, userId);
      const started = memberships.find(({ crew, founder }) => founder && crew.id === crewId);
      if (started) return started;

      const user = await readUser(tx, userId);
      if (!isProfileComplete(user)) throw new Refusal('profileIncomplete');
      await requireRoomInPlan(tx, user, memberships, 'start', now);
      const today = localTime(now, user.timeZone).day;
      const habit = JSON.stringify(newCrewHabit(input.habit, input.weekStart, today));
      await tx
        .insertInto('crews')
        .values({ id: crewId, name, color, adminId: userId, habit })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('crewIdTaken'));
      await takeSeat(tx, { crewId, userId }, { joinedOn: today, founder: true });
      return readMembership(tx, { crewId, userId });
    });
  });

  route(api.editCrew, ({ input, caller: { userId }, now, change }) =>
    change(async (tx) => {
      const { crewId, actionId, habit } = input;
      const before = await readMembership(tx, { crewId, userId });
      if (!(await isNewAction(tx, userId, actionId, now))) return before;

      const { name = before.crew.name, color = before.crew.color } = input;
      await tx.updateTable('crews').set({ name, color }).where('id', '=', crewId).execute();
      if (habit) {
        const { timeZone } = await readUser(tx, userId);
        await editCrewHabit(tx, before.crew, habit, localTime(now, timeZone).day, now);
      }
      await announce(tx, [crewChanged(crewId)]);
      return readMembership(tx, { crewId, userId });
    }),
  );

  route(api.deleteCrew, ({ input: { crewId }, now, change }) =>
    change(async (tx) => {
      const memberIds = await memberIdsOf(tx, crewId);
      await tx.deleteFrom('crews').where('id', '=', crewId).execute();
      await recordDepartures(tx, memberIds, { crewId, reason: 'deleted', at: now });
      await jobs.add(tx, 'looseFiles', [{}]);
      return {};
    }),
  );
}
