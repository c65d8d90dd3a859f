import { readEverything, restoreBackup } from '@crews/app/src/commands/backup';
import { followClock } from '@crews/app/src/commands/followClock';
import { PLAN } from '@crews/app/src/commands/plan';
import { openStore } from '@crews/app/src/store/store';
import { DEFAULT_SETTINGS } from '@crews/core';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { handClock } from './handClock';
import { nodeSql } from './nodeSql';

/** A path for a database that is removed after the test. */
export function scratchPath() {
  const folder = mkdtempSync(join(tmpdir(), 'crews-store-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return join(folder, 'habits.db');
}

/** The real store on a real file. Pass an earlier one's `path` and `clock` to restart it. */
export async function testStore({
  at,
  zone,
  habits = [],
  pro = false,
  path = scratchPath(),
  clock = handClock(at, zone),
} = {}) {
  const sql = nodeSql(path);
  const store = await openStore(async () => sql, clock);
  const stop = followClock(store, clock);
  onTestFinished(() => {
    stop();
    return store.close();
  });
  await store.write((tx) => pro && tx.putSlot(PLAN, 'pro'));
  if (habits.length > 0) await restoreBackup(store, { settings: DEFAULT_SETTINGS, habits });
  return { store, clock, sql, path, everything: () => store.read(readEverything) };
}
