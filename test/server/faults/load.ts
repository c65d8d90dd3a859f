import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, isTemporary } from '@crews/contract';
import { parseIsoDate } from '@crews/core';
import { expect, onTestFinished } from 'vitest';
import { gather } from '../stage/crowd';
import { addCrews } from '../stage/population';
import { act } from '../world';
import { LONG, PATIENTLY } from './length';

/** Within an account's limit on requests. */
const PACE_MS = 250;

/** Each write has a day to itself, so that no later one can hide its loss. */
const DAYS_AS_MEMBER = 4000;

const keyOf = ({ userId, date }) => `${userId} ${date}`;

/**
 * Some members of each crew mark and react, retrying as an outbox does. Others watch as the app does:
 * they take in events, and read afresh when they subscribe or are told to. `servers` may change.
 */
export async function underLoad(pool, servers) {
  const members = await addCrews(pool, { crews: LONG ? 8 : 1, days: 1, seed: 1 });
  const [writers, watchers] = [0, 1].map((part) => members.filter((_, at) => at % 5 === part));
  const ids = [writers.map(({ userId }) => userId)];
  await pool.query(
    `update memberships set joined_on = joined_on - ${DAYS_AS_MEMBER} where user_id = any($1)`,
    ids,
  );
  const today = Math.floor(Date.now() / DAY_MS);
  const [acknowledged, errors] = [[], new Set()];
  const views = new Map();
  let [writing, over, turn] = [true, false, 0];

  async function deliver({ token }, name, input) {
    while (!over) {
      try {
        return await servers[turn++ % servers.length].phone(token)[name](input);
      } catch (error) {
        errors.add(error.code ?? error.reason);
        if (!isTemporary(error)) throw error;
        await sleep(PACE_MS);
      }
    }
  }

  async function write(member) {
    const { crewId, userId } = member;
    for (let date = today; writing && date > today - DAYS_AS_MEMBER; date--) {
      const day = { crewId, date, updatedAt: date * DAY_MS + 1 };
      const sentAt = performance.now();
      await deliver(member, 'mark', act({ ...day, status: 'full', count: date }));
      const reaction = act({ ...day, to: userId, emoji: '🔥' });
      await deliver(member, 'react', reaction);
      acknowledged.push({ ...reaction, userId, sentAt });
      await sleep(PACE_MS);
    }
  }

  async function watch(message, member) {
    if (message.type === 'mark') {
      views.get(member).known.add(keyOf({ ...message, date: parseIsoDate(message.day.date) }));
    }
    if (message.type !== 'subscribed' && message.type !== 'reload') return;
    const known = new Set();
    views.set(member, { known, since: performance.now() });
    for (const { userId, days } of (await deliver(member, 'board', member))?.members ?? []) {
      for (const { date, count } of days) if (count === date) known.add(keyOf({ userId, date }));
    }
  }

  /** The marks that are on the watcher's board or were made since they read it, and are not known. */
  function missedBy(watcher) {
    const { known, since } = views.get(watcher);
    return acknowledged
      .filter(({ crewId }) => crewId === watcher.crewId)
      .filter((mark) => (mark.date > today - 6 || mark.sentAt > since) && !known.has(keyOf(mark)));
  }

  const crowd = gather(watchers, servers, watch);
  onTestFinished(() => {
    [writing, over] = [false, true];
    crowd.leave();
  });
  await crowd.nextComplete();
  const written = Promise.all(writers.map(write));

  async function progress() {
    const from = performance.now();
    const served = () => new Set(acknowledged.flatMap((it) => (it.sentAt > from ? it.userId : [])));
    await expect.poll(() => served().size, PATIENTLY).toBe(writers.length);
    await expect.poll(() => watchers.flatMap(missedBy), PATIENTLY).toEqual([]);
  }

  await progress();
  return {
    bystanders: members.filter((_, at) => at % 5 > 1),
    /** The codes of the refusals, and the reasons for no answer, that the phones have met. */
    errors,
    /** Waits until every writer has got a new write through, and every watcher is up to date. */
    progress,
    async expectNothingLost() {
      await progress();
      writing = false;
      await written;
      const { rows } = await pool.query(
        `select user_id as "userId", date from crew_days where count = date and user_id = any($1)`,
        ids,
      );
      expect(rows.map(keyOf).sort()).toEqual(acknowledged.map(keyOf).sort());
      // The sweep may have taken the reactions to old days, but not the ids committed with them.
      const done = await pool.query('select id from actions where user_id = any($1)', ids);
      expect(done.rows.map(({ id }) => id).sort()).toEqual(
        acknowledged.map((it) => it.actionId).sort(),
      );
      await expect.poll(() => watchers.flatMap(missedBy), PATIENTLY).toEqual([]);
    },
  };
}
