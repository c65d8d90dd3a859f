import {
  byOrder,
  checkpointSchema,
  firstMarkedDay,
  KNOWN_DAYS,
  NO_HISTORY,
  overlay,
  type Day,
  type Habit,
  type History,
} from '@crews/core';
import type { Id } from 'tinybase/common';
import { createStore } from 'tinybase/store';
import { unpackHabit, type HabitRecord } from './habitRecord';
import { parseJson } from './json';
import { historyOfYear } from './packedYear';
import { SLOT_ID, type Collection, type Slot } from './records';
import type { Tracked } from './tracked';
import type { Watched } from './watched';

/** Rows as SQLite holds them. A null body is a deleted row; null details were not loaded. */
export interface Rows {
  habits: { id: string; body: string | null }[];
  checkpoints: { id: string; checkpoint: string | null }[];
  years: { id: string; year: number; statuses: string; details: string | null }[];
  records: { collection: string; id: string; body: string | null }[];
}

export type Mirror = ReturnType<typeof createMirror>;

const HABITS = 'habits';
/** Apart from the habits, so that a mark leaves the list of habits untouched. */
const MARKS = 'marks';
const tableOf = (collection: string) => `records/${collection}`;

function remembered<Value>(known: Map<string, unknown>, key: string, make: () => Value): Value {
  if (!known.has(key)) known.set(key, make());
  return known.get(key) as Value;
}

/** The reactive copy of the database. It only ever shows what SQLite has committed. */
export function createMirror(today: Watched<Day>) {
  const tiny = createStore();
  const views = new Map<string, unknown>();

  const subscriber =
    (...sources: ((listener: () => void) => Id)[]) =>
    (listener: () => void) => {
      const ids = sources.map((listen) => listen(listener));
      return () => ids.forEach((id) => tiny.delListener(id));
    };

  /** Computed when first read, and again only after one of these rows (null: any) has changed. */
  function view<Value>(key: string, rows: [string, string | null][], compute: () => Value) {
    return remembered(views, key, (): Watched<Value> => {
      let cached: { value: Value } | undefined;
      // Mutator listeners run first, so no subscriber can read a stale view.
      for (const [table, id] of rows)
        tiny.addRowListener(table, id, () => (cached = undefined), true);
      return {
        get: () => (cached ??= { value: compute() }).value,
        subscribe: subscriber(
          ...rows.map(
            ([table, id]) =>
              (listener: () => void) =>
                id === null
                  ? tiny.addTableListener(table, listener)
                  : tiny.addRowListener(table, id, listener),
          ),
        ),
      };
    });
  }

  const text = (table: string, id: string, cell: string) =>
    tiny.getCell(table, id, cell) as string | undefined;

  function historyOf(id: string): History {
    const letters = text(MARKS, id, 'letters');
    return letters ? { from: tiny.getCell(MARKS, id, 'from') as number, letters } : NO_HISTORY;
  }

  const habitRecord = (id: string) =>
    view(`habit ${id}`, [[HABITS, id]], (): HabitRecord | undefined => {
      const body = text(HABITS, id, 'body');
      const firstDay = () =>
        firstMarkedDay(historyOf(id)) ?? Math.max(today.get(), KNOWN_DAYS.from);
      return body === undefined ? undefined : unpackHabit(id, body, firstDay);
    });

  const record = <Value>({ name, schema }: Collection<Value>, id: string) =>
    view(`record ${name} ${id}`, [[tableOf(name), id]], () => {
      const body = text(tableOf(name), id, 'body');
      return body === undefined ? undefined : schema.safeParse(parseJson(body)).data;
    });

  const reads = {
    /** In the user's order, archived ones included. */
    habits: view('habits', [[HABITS, null]], (): readonly Habit[] =>
      tiny
        .getRowIds(HABITS)
        .flatMap((id) => habitRecord(id).get()?.habit ?? [])
        .sort(byOrder),
    ),

    tracked: (id: string) =>
      view(
        `tracked ${id}`,
        [
          [HABITS, id],
          [MARKS, id],
        ],
        (): Tracked | undefined => {
          const found = habitRecord(id).get();
          if (!found) return undefined;
          const { from, letters, checkpoint, ...details } = tiny.getRow(MARKS, id);
          return {
            ...found,
            history: historyOf(id),
            checkpoint: checkpointSchema.safeParse(parseJson(String(checkpoint))).data ?? null,
            details: details as Tracked['details'],
          };
        },
      ),

    record,

    /** By id, in the order in which they were first put. */
    records: <Value>(collection: Collection<Value>) =>
      view(`records ${collection.name}`, [[tableOf(collection.name), null]], () => {
        const values = new Map<string, Value>();
        for (const id of tiny.getRowIds(tableOf(collection.name))) {
          const value = record(collection, id).get();
          if (value !== undefined) values.set(id, value);
        }
        return values as ReadonlyMap<string, Value>;
      }),

    slot: <Value>(slot: Slot<Value>) =>
      view(
        `slot ${slot.name}`,
        [[tableOf(slot.name), SLOT_ID]],
        (): Value => record(slot, SLOT_ID).get() ?? slot.initial,
      ),

    /** Fires when any habit or any mark changes. */
    onHabitsOrMarks: subscriber(
      (listener) => tiny.addTableListener(HABITS, listener),
      (listener) => tiny.addTableListener(MARKS, listener),
    ),
  };

  function setBody(table: string, id: string, body: string | null) {
    if (body === null) tiny.delRow(table, id);
    else tiny.setCell(table, id, 'body', body);
  }

  function show({ habits = [], checkpoints = [], years = [], records = [] }: Partial<Rows>): void {
    tiny.transaction(() => {
      const histories = new Map<string, History>();
      for (const row of years) {
        histories.set(
          row.id,
          overlay(histories.get(row.id) ?? historyOf(row.id), historyOfYear(row)),
        );
        if (row.details !== null) tiny.setCell(MARKS, row.id, String(row.year), row.details);
      }
      for (const [id, marks] of histories) tiny.setPartialRow(MARKS, id, { ...marks });
      for (const { id, checkpoint } of checkpoints)
        tiny.setCell(MARKS, id, 'checkpoint', checkpoint);
      for (const { id, body } of habits) {
        setBody(HABITS, id, body);
        if (body === null) tiny.delRow(MARKS, id);
      }
      for (const { collection, id, body } of records) setBody(tableOf(collection), id, body);
    });
  }

  return { reads, show };
}
