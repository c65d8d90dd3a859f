import { z } from 'zod';
import { toIsoDate } from '../../days';
import * as json from '../apps/json';
import { colorOfName, colorOfRgb } from '../colors';
import { MS_PER_DAY } from '../importedEntry';
import type { Reading } from '../reading';
import { IMPORT_LIMITS, refuse } from '../refusals';
import type { SourceHabit } from '../sourceHabit';
import { addLoopHabit, CODES, loopMark } from './values';

/** A private, throwaway copy of a SQLite file. Any call may reject. */
export interface ImportDatabase {
  /** The rows of a SELECT, as objects keyed by column name. */
  all(sql: string): Promise<unknown[]>;
  close(): Promise<void>;
}

export type OpenDatabase = (bytes: Uint8Array) => Promise<ImportDatabase>;

type Query = ImportDatabase['all'];

const BATCH = 5000;
const SMALLEST_SQLITE_PAGE = 512;

const PALETTE = `red orange amber amber yellow lime green green teal cyan sky blue indigo violet
  purple pink`.split(/\s+/);

const optionalNumber = z.number().nullable();

const habitSchema = z.object({
  id: z.number(),
  uuid: json.text,
  name: json.text,
  description: json.text,
  question: json.text,
  position: optionalNumber,
  archived: json.flag,
  color: optionalNumber,
  freq_num: optionalNumber,
  freq_den: optionalNumber,
  type: optionalNumber,
  target_type: optionalNumber,
  target_value: optionalNumber,
  unit: json.text,
  reminder_hour: optionalNumber,
});

const repetitionSchema = z.object({
  habit: optionalNumber,
  timestamp: z.int(),
  value: optionalNumber,
  notes: json.text,
});

/** The schema's columns, with NULL for those that this version of Loop did not have yet. */
async function selection(query: Query, table: string, schema: z.ZodObject, required: string[]) {
  // A view or a virtual table under this name could run for ever.
  const columns = await query(
    `SELECT lower(info.name) AS name FROM sqlite_master AS master, pragma_table_info(master.name) AS info
     WHERE master.name LIKE '${table}' AND master.type = 'table' AND master.rootpage > 0`,
  );
  const present = new Set(columns.map((column) => json.fieldOf(column, 'name')));
  if (!required.every((name) => present.has(name))) refuse({ code: 'unrecognised' });
  return Object.keys(schema.shape)
    .map((name) => `${present.has(name) ? name : 'NULL'} AS ${name}`)
    .join(', ');
}

function addHabit(row: z.output<typeof habitSchema>, reading: Reading): SourceHabit {
  const { name, color } = row;
  const isPaletteIndex = color !== null && color >= 0 && color < 256;
  const description = {
    name,
    key: row.uuid,
    archived: row.archived,
    color: isPaletteIndex ? colorOfName(PALETTE[color] ?? '') : colorOfRgb(color ?? 0),
    unit: row.unit,
    atMost: row.target_type === 1,
    demand: { target: row.target_value, times: row.freq_num, days: row.freq_den },
    extras: { description: row.description || row.question, reminder: row.reminder_hour !== null },
  };
  return addLoopHabit(description, row.type === 1, reading);
}

async function readTables(query: Query, reading: Reading): Promise<void> {
  const ofHabits = await selection(query, 'Habits', habitSchema, ['id', 'name', 'freq_den']);
  const ofMarks = await selection(query, 'Repetitions', repetitionSchema, ['habit', 'timestamp']);
  const [verdict] = await query('SELECT quick_check FROM pragma_quick_check LIMIT 1');
  if (json.fieldOf(verdict, 'quick_check') !== 'ok') refuse({ code: 'damagedDatabase' });

  const [size] = await query('SELECT count(*) AS count FROM Repetitions');
  const count = Number(json.fieldOf(size, 'count'));
  const rows = await query(
    `SELECT ${ofHabits} FROM Habits LIMIT ${IMPORT_LIMITS.tooManyHabits + 1}`,
  );
  const described = json.readHabits(habitSchema, rows, count, reading);
  const habits = new Map<number | null, { habit: SourceHabit; numeric: boolean }>();
  for (const row of json.inOrder(described, ({ position }) => position)) {
    habits.set(row.id, { habit: addHabit(row, reading), numeric: row.type === 1 });
  }

  let after = '';
  for (let read = 0; read < count; read += BATCH) {
    // The id travels as text, since it may be too large for a JavaScript number.
    const batch = await query(
      `SELECT CAST(_rowid_ + 0 AS TEXT) AS place, ${ofMarks} FROM Repetitions ${after}
       ORDER BY _rowid_ LIMIT ${BATCH}`,
    );
    after = `WHERE _rowid_ > ${String(json.fieldOf(batch[batch.length - 1], 'place'))}`;
    await reading.progress.each(batch, (item) => {
      const row = json.readItem(repetitionSchema, item, reading.skipped);
      if (!row) return;
      // Loop stores midnight in UTC, wherever the phone was.
      const day = Math.floor(row.timestamp / MS_PER_DAY);
      const owner = habits.get(row.habit);
      if (!owner) return reading.skipped.add('markWithoutHabit', toIsoDate(day));
      const { habit, numeric } = owner;
      habit.record(day, loopMark(habit, numeric, day, row.value ?? CODES.yesmanual), row.notes);
    });
  }
}

/** SQLite cannot open a file from memory while its header asks for a write-ahead log. */
function withoutWriteAheadLog(bytes: Uint8Array): Uint8Array {
  return bytes[18] === 2 ? new Uint8Array(bytes).fill(1, 18, 20) : bytes;
}

export async function readLoopBackup(
  bytes: Uint8Array,
  open: OpenDatabase,
  reading: Reading,
): Promise<void> {
  const damaged = () => refuse({ code: 'damagedDatabase' });
  // SQLite would fill up a last page that is cut short with zeros, and read those.
  if (bytes.length % SMALLEST_SQLITE_PAGE !== 0) damaged();
  const database = await open(withoutWriteAheadLog(bytes)).catch(damaged);
  try {
    await readTables((sql) => database.all(sql).catch(damaged), reading);
  } finally {
    await database.close().catch(damaged);
  }
}
