import { readEverything, restoreBackup } from '@crews/app/src/commands/backup';
import { listSnapshots, readSnapshot } from '@crews/app/src/snapshots/shelf';
import { openStore } from '@crews/app/src/store/store';
import { DEFAULT_SETTINGS } from '@crews/core';
import { lived, pages } from '@crews/core/habit.fixture';
import { lettersByName } from '@crews/core/import/files.fixture';
import fc from 'fast-check';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { compiled } from '../phone/support/compiled';
import { filePorts } from '../phone/support/filePorts';
import { scratchPath } from '../phone/support/testStore';
import { GUESTS, upgrade, WORK } from './storeWork';

const KINDS = Object.keys(WORK);
const KILLS = process.env.FAULTS === 'long' ? 200 : 15;

/** Each tap adds one to today's count. */
const OWN = lived({ days: `${'FFm'.repeat(200)}.`, goal: pages(20, 1, 1) });

const fraction = fc.noBias(fc.nat(999)).map((thousandths) => thousandths / 1000);
const moments = fc.sample(
  fc.record({ share: fraction, lagMs: fraction.map((it) => it / 2) }),
  KILLS,
);
const script = await compiled(new URL('workUntilKilled.ts', import.meta.url));

/** The last that the process confirmed of each thing. */
async function confirmedBeforeKill(orders) {
  const run = promisify(execFile)(process.execPath, [script, JSON.stringify(orders)]);
  const { signal, stdout, stderr } = await run.catch((end) => end);
  expect([signal, stderr]).toEqual(['SIGKILL', '']);
  const news = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return Object.assign({ guests: ['absent'] }, ...news);
}

test.each(KINDS)('killed during %s, the store opens with all that was confirmed', async (work) => {
  const path = scratchPath();
  const ports = filePorts(path);
  const first = await openStore(ports.database.open, ports.clock);
  await restoreBackup(first, { settings: DEFAULT_SETTINGS, habits: [OWN] });
  await first.close();

  for (const moment of moments.filter((_, index) => KINDS[index % KINDS.length] === work)) {
    const confirmed = await confirmedBeforeKill({ path, work, ...moment });
    const sql = await ports.database.open();
    expect(await sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);

    const snapshots = await listSnapshots(ports);
    expect(snapshots.length > 0).toBe(work !== 'marks');
    for (const snapshot of snapshots) {
      const { habits } = await readSnapshot(ports, snapshot);
      expect(habits[0].entries).toHaveLength(OWN.entries.length + 1);
    }

    if (work === 'a migration') await upgrade({ sql, ports });
    const store = await openStore(async () => sql, ports.clock);
    const [own, ...habits] = await store.read(readEverything);
    expect(own.entries.slice(0, -1)).toEqual(OWN.entries);
    expect([confirmed.count, confirmed.count + 1]).toContain(own.entries.at(-1).count);
    expect(confirmed.guests).toContain(habits.length > 0 ? 'whole' : 'absent');
    if (habits.length > 0) {
      expect(lettersByName({ habits })).toEqual(lettersByName({ habits: GUESTS }));
      await WORK[work].takeBack(store);
    }
    expect(await sql.all('SELECT DISTINCT habit_id FROM habit_years')).toHaveLength(1);
    await store.close();
  }
});
