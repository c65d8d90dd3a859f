import { exportBackup, restoreBackup } from '@crews/app/src/commands/backup';
import { readBackup } from '@crews/core';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { scratchPath, testStore } from './support/testStore';

// Each folder holds a release's store and the export that it wrote. Add one when a format changes,
// and never edit or remove one.
const FIXTURES = new URL('fixtures/', import.meta.url);

describe.each(readdirSync(FIXTURES))('what release %s wrote', (release) => {
  const text = readFileSync(new URL(`${release}/export.json`, FIXTURES), 'utf8');
  const { exportedAt: at, habits, settings, device } = JSON.parse(text);

  test('to its store opens whole, with Pro, the account, a timer and the outbox', async () => {
    const path = scratchPath();
    copyFileSync(new URL(`${release}/habits.db`, FIXTURES), path);
    const { store } = await testStore({ path, at });
    expect(JSON.parse(await exportBackup(store))).toMatchObject({ habits, settings, device });
  });

  test('as an export restores whole', async () => {
    const { store } = await testStore({ at, pro: true });
    await restoreBackup(store, readBackup(text).backup);
    expect(JSON.parse(await exportBackup(store))).toMatchObject({ habits, settings });
  });
});
