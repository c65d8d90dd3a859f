import { api, Refusal } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { readMembership } from '../crews/queries';
import { wasOpenAtTap } from './editWindow';
import { daysAfter, readDay, writePauses } from './queries';
import { groupCommitter, writeMark } from './writeMarks';

export function markRoutes(route: Route, { db }: Services): void {
  const commitInGroup = groupCommitter(db);

  route(
    api.mark,
    // For the few that the shortcut did not write: refused, outdated, or their member was busy.
    async (call) => {
      const { input, caller, now, change } = call;
      const seat = { crewId: input.crewId, userId: caller.userId };
      const { crew, joinedOn } = await readMembership(db, seat);
      if (input.date < joinedOn) throw new Refusal('beforeJoin');
      if (!wasOpenAtTap(input, now) || input.date > (crew.habit.end ?? Infinity)) {
        throw new Refusal('dayClosed');
      }
      const written = await change((tx) => writeMark(tx, call));
      const winner = written ?? (await readDay(db, seat, input.date));
      // A repeat that finds no row was a mark of an earlier membership.
      if (!winner) throw new Refusal('beforeJoin');
      return winner;
    },
    {
      shortcut: async (call) =>
        wasOpenAtTap(call.input, call.now) ? commitInGroup(call) : undefined,
    },
  );

  route(api.ownDays, ({ input: { crewId, cursor }, caller: { userId } }) =>
    daysAfter(db, { crewId, userId }, cursor),
  );

  route(api.setPauses, ({ input, caller: { userId }, now, change }) =>
    change(async (tx) => {
      const seat = { crewId: input.crewId, userId };
      if (await isNewAction(tx, userId, input.actionId, now)) {
        await writePauses(tx, seat, input, now);
      }
      return (await readMembership(tx, seat)).pauses;
    }),
  );
}
