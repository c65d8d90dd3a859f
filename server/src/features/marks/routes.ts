import { api, Refusal } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { readMembership } from '../crews/queries';
import { toCrew } from '../live/notices';
import { wasOpenAtTap } from './editWindow';
import { daysAfter, readDay, writePauses } from './queries';
import { writeMark } from './writeMark';

export function markRoutes(route: Route, { db, pool, batcher }: Services): void {
  route(
    api.mark,
    // Reached when the shortcut wrote nothing: says why, or gives the row that stands.
    async ({ input, caller: { userId }, now }) => {
      const { crewId, date } = input;
      const { crew, joinedOn } = await readMembership(db, { crewId, userId });
      if (date < joinedOn) throw new Refusal('beforeJoin');
      if (!wasOpenAtTap(input, now) || date > (crew.habit.end ?? date))
        throw new Refusal('dayClosed');
      const winner = await readDay(db, { crewId, userId }, date);
      // With no row, it was a mark of an earlier membership.
      if (!winner) throw new Refusal('beforeJoin');
      return winner;
    },
    {
      async shortcut({ input, caller, now }) {
        if (!wasOpenAtTap(input, now)) return undefined;
        const day = await writeMark(pool, caller, input, now);
        if (day)
          batcher.add(toCrew({ type: 'mark', crewId: input.crewId, userId: caller.userId, day }));
        return day;
      },
    },
  );

  route(api.ownDays, ({ input: { crewId, cursor }, caller: { userId } }) =>
    daysAfter(db, { crewId, userId }, cursor),
  );

  route(api.setPauses, ({ input, caller: { userId }, now, change }) =>
    change(async (tx) => {
      const seat = { crewId: input.crewId, userId };
      if (await isNewAction(tx, userId, input.actionId, now))
        await writePauses(tx, seat, input, now);
      return (await readMembership(tx, seat)).pauses;
    }),
  );
}
