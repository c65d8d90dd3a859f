import {
  byOrder,
  checkpointOf,
  KNOWN_DAYS,
  NO_HISTORY,
  overlay,
  yearOf,
  type Day,
  type Entry,
  type Habit,
  type History,
} from '@crews/core';
import { DAMAGED_HABITS, packHabit } from './habitRecord';
import type { Mirror, Rows } from './mirror';
import {
  emptyYear,
  historyOfYear,
  unpackDay,
  unpackYear,
  withDays,
  type PackedYear,
} from './packedYear';
import { SLOT_ID, type Collection, type Slot } from './records';
import type { Sql } from './sql';
import { readYear } from './tables';

export interface Moment {
  now: number;
  today: Day;
  timeZone: string;
}

/** One change to the store. It reads its own writes, and none of them land unless all do. */
export class Transaction implements Moment {
  readonly now: number;
  readonly today: Day;
  readonly timeZone: string;

  private readonly changedHabits = new Map<string, Habit | undefined>();
  private readonly years = new Map<string, PackedYear & { id: string; changed: boolean }>();
  private readonly changedRecords = new Map<Collection<unknown>, Map<string, unknown>>();
  /** For each habit whose checkpoint is to be rewritten: whether the stored one still holds. */
  private readonly checkpoints = new Map<string, boolean>();

  constructor(
    private readonly sql: Sql,
    private readonly committed: Mirror['reads'],
    moment: Moment,
  ) {
    this.now = moment.now;
    this.today = moment.today;
    this.timeZone = moment.timeZone;
  }

  habit(id: string): Habit | undefined {
    if (this.changedHabits.has(id)) return this.changedHabits.get(id);
    return this.committed.tracked(id).get()?.habit;
  }

  habits(): Habit[] {
    const kept = this.committed.habits.get().filter(({ id }) => !this.changedHabits.has(id));
    return [...kept, ...this.changedHabits.values()].filter((it) => it !== undefined).sort(byOrder);
  }

  putHabit(habit: Habit): void {
    const damagedBody = this.committed.tracked(habit.id).get()?.damagedBody;
    if (damagedBody !== undefined) this.putRecord(DAMAGED_HABITS, habit.id, damagedBody);
    this.changedHabits.set(habit.id, habit);
    this.checkpoints.set(habit.id, false);
  }

  /** With all of its entries. */
  deleteHabit(id: string): void {
    this.changedHabits.set(id, undefined);
    this.deleteRecord(DAMAGED_HABITS, id);
  }

  advanceCheckpoint(id: string): void {
    if (!this.checkpoints.has(id)) this.checkpoints.set(id, true);
  }

  history(id: string): History {
    let marks = this.committed.tracked(id).get()?.history ?? NO_HISTORY;
    for (const year of this.years.values()) {
      if (year.id === id) marks = overlay(marks, historyOfYear(year));
    }
    return marks;
  }

  /** A blank entry for a day that has none. */
  async entry(id: string, day: Day): Promise<Entry> {
    return unpackDay(await this.year(id, yearOf(day)), day);
  }

  async entries(id: string): Promise<Entry[]> {
    const { from, letters } = this.history(id);
    const entries = [];
    for (let year = yearOf(from); year <= yearOf(from + letters.length - 1); year++) {
      entries.push(...unpackYear(await this.year(id, year)));
    }
    return entries;
  }

  putEntries(id: string, entries: readonly Entry[]): Promise<void> {
    return this.setDays(
      id,
      entries.map((entry) => [entry.date, entry]),
    );
  }

  /** Leaves no trace, unlike clearing a mark. */
  deleteEntries(id: string, days: readonly Day[]): Promise<void> {
    return this.setDays(
      id,
      days.map((day) => [day, null]),
    );
  }

  record<Value>(collection: Collection<Value>, id: string): Value | undefined {
    const changed = this.changesTo(collection);
    return changed.has(id) ? changed.get(id) : this.committed.record(collection, id).get();
  }

  records<Value>(collection: Collection<Value>): Map<string, Value> {
    const values = new Map(this.committed.records(collection).get());
    for (const [id, value] of this.changesTo(collection)) {
      if (value === undefined) values.delete(id);
      else values.set(id, value);
    }
    return values;
  }

  putRecord<Value>(collection: Collection<Value>, id: string, value: NoInfer<Value>): void {
    this.changesTo(collection).set(id, value);
  }

  deleteRecord<Value>(collection: Collection<Value>, id: string): void {
    this.changesTo(collection).set(id, undefined);
  }

  slot<Value>(slot: Slot<Value>): Value {
    return this.record(slot, SLOT_ID) ?? slot.initial;
  }

  putSlot<Value>(slot: Slot<Value>, value: NoInfer<Value>): void {
    this.putRecord(slot, SLOT_ID, value);
  }

  /** The rows that have changed. Throws on a value that could not be read back. */
  changedRows(): Rows {
    return {
      habits: Array.from(this.changedHabits, ([id, habit]) => ({
        id,
        body: habit ? packHabit(habit) : null,
      })),
      years: [...this.years.values()].filter(({ id, changed }) => changed && this.habit(id)),
      checkpoints: [...this.checkpoints].flatMap(([id, holds]) => {
        const habit = this.habit(id);
        if (!habit) return [];
        const earlier = holds ? this.committed.tracked(id).get()?.checkpoint : null;
        const checkpoint = checkpointOf(habit, this.history(id), this.today, earlier);
        return { id, checkpoint: JSON.stringify(checkpoint) };
      }),
      records: [...this.changedRecords].flatMap(([{ name, schema }, values]) =>
        Array.from(values, ([id, value]) => ({
          collection: name,
          id,
          body: value === undefined ? null : JSON.stringify(schema.encode(value)),
        })),
      ),
    };
  }

  private changesTo<Value>(collection: Collection<Value>): Map<string, Value | undefined> {
    const changes = this.changedRecords.get(collection) ?? new Map<string, unknown>();
    this.changedRecords.set(collection, changes);
    return changes as Map<string, Value | undefined>;
  }

  private async year(id: string, year: number) {
    const key = `${id} ${year}`;
    let packed = this.years.get(key);
    if (!packed) {
      packed = { ...((await readYear(this.sql, id, year)) ?? emptyYear(year)), id, changed: false };
      this.years.set(key, packed);
    }
    return packed;
  }

  private async setDays(id: string, days: readonly [Day, Entry | null][]): Promise<void> {
    const settled = this.committed.tracked(id).get()?.checkpoint?.through ?? -Infinity;
    const byYear = new Map<number, [Day, Entry | null][]>();
    for (const change of days) {
      const [day] = change;
      if (!(day >= KNOWN_DAYS.from && day <= KNOWN_DAYS.to)) throw new RangeError('Unknown day');
      if (day <= settled) this.checkpoints.set(id, false);
      const year = yearOf(day);
      const changes = byYear.get(year) ?? [];
      changes.push(change);
      byYear.set(year, changes);
    }
    for (const [year, changes] of byYear) {
      const packed = await this.year(id, year);
      Object.assign(packed, withDays(packed, changes), { changed: true });
    }
  }
}
