import { restoreBackup } from '@crews/app/src/commands/backup';
import { applyImport, undoLastImport } from '@crews/app/src/import/importer';
import { snapshotBeforeMigration } from '@crews/app/src/snapshots/beforeMigration';
import { migrate, MIGRATIONS } from '@crews/app/src/store/migrations';
import { DEFAULT_SETTINGS } from '@crews/core';
import { lived } from '@crews/core/habit.fixture';
import { previewOf } from '@crews/core/import/files.fixture';
import { writeCsv } from '@crews/core/import/index';

/** The habits that a restore or an import brings. */
export const GUESTS = [1, 2, 3].map((order) =>
  lived({ order, name: `Guest ${order}`, days: 'FFmFxFr'.repeat(110) }),
);

/** Half of it would lose every mark. Whole, it changes nothing, and so it can be run again. */
const REBUILD = `CREATE TABLE moved AS SELECT * FROM habit_years;
  DELETE FROM habit_years;
  INSERT INTO habit_years SELECT * FROM moved;
  DROP TABLE moved`.split(';');

export async function upgrade({ sql, ports }) {
  await migrate(sql, [...MIGRATIONS, ...REBUILD], snapshotBeforeMigration(ports));
  await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** One round of each kind of work, and what takes it back so that the next round has work to do. */
export const WORK = {
  marks: { run() {} },
  'a daily snapshot': { run: ({ snapshots }) => snapshots.renew() },
  'a migration': { run: upgrade },
  'a restore': {
    run: ({ store, snapshots }) =>
      snapshots.before('restore', () =>
        restoreBackup(store, { settings: DEFAULT_SETTINGS, habits: GUESTS }),
      ),
    takeBack: (store) =>
      store.write((tx) => GUESTS.forEach(({ habit }) => tx.deleteHabit(habit.id))),
  },
  'an import': {
    async run({ store, snapshots }) {
      const preview = await previewOf(writeCsv(GUESTS), store.moment());
      const choices = GUESTS.map(({ habit }) => ({ id: habit.id, active: true }));
      await snapshots.before('import', () => applyImport(store, preview, choices));
    },
    takeBack: undoLastImport,
  },
};
