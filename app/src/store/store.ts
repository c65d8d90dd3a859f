import { localTime } from '@crews/contract/zones';
import { yearOf } from '@crews/core';
import pLimit from 'p-limit';
import type { Clock } from '../ports';
import { isDiskFull, UnreadableStore } from './failures';
import { migrate, MIGRATIONS, type BeforeMigration } from './migrations';
import { createMirror } from './mirror';
import { inTransaction, type Sql } from './sql';
import { readRows, readYear, writeRows } from './tables';
import { Transaction, type Moment } from './transaction';
import { variable } from './watched';

export type Store = Awaited<ReturnType<typeof load>>;

/** Rejects with `UnreadableStore`, and then nothing exists that could write over the file. */
export async function openStore(
  open: () => Promise<Sql>,
  clock: Clock,
  beforeMigration?: BeforeMigration,
): Promise<Store> {
  let sql: Sql | undefined;
  try {
    sql = await open();
    await migrate(sql, MIGRATIONS, beforeMigration);
    return await load(sql, clock);
  } catch (error) {
    await sql?.close().catch(() => undefined);
    if (error instanceof UnreadableStore) throw error;
    throw new UnreadableStore(isDiskFull(error) ? 'diskFull' : 'damaged', error);
  }
}

async function load(sql: Sql, clock: Clock) {
  function moment(): Moment {
    const [now, timeZone] = [clock.now(), clock.timeZone()];
    return { now, timeZone, today: localTime(now, timeZone).day };
  }

  const today = variable(moment().today);
  const mirror = createMirror(today);
  mirror.show(await readRows(sql, yearOf(today.get() - 7)));
  const queue = pLimit(1);
  const select: Sql['all'] = (query, values) => queue(() => sql.all(query, values));

  return {
    ...mirror.reads,
    /** The day that screens show. `followClock` moves it. */
    today,
    moment,

    /** Runs after all earlier writes, dated by the moment of this call. Resolves once on disk. */
    write<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
      const tx = new Transaction(sql, mirror.reads, moment());
      return queue(async () => {
        const { result, rows } = await inTransaction(sql, async () => {
          const result = await work(tx);
          const rows = tx.changedRows();
          await writeRows(sql, rows);
          return { result, rows };
        });
        mirror.show(rows);
        return result;
      });
    },

    /** For whole histories. It takes no write lock, so it works on a full disk. */
    read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
      return queue(() => work(new Transaction(sql, mirror.reads, moment())));
    },

    /** Committed rows as they are stored, for a snapshot. */
    select,

    /** Brings an earlier year's counts and notes into `tracked(id)`. */
    loadYear(id: string, year: number): Promise<void> {
      return queue(async () => {
        if (mirror.reads.tracked(id).get()?.details[year] !== undefined) return;
        const packed = await readYear(sql, id, year);
        if (packed) mirror.show({ years: [{ id, ...packed }] });
      });
    },

    close: () => queue(() => sql.close()),
  };
}

export type Reader = Pick<
  Transaction,
  | keyof Moment
  | 'habit'
  | 'habits'
  | 'history'
  | 'entry'
  | 'entries'
  | 'record'
  | 'records'
  | 'slot'
>;
