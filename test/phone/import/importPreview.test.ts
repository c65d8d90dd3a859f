import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const SCRIPT = join(import.meta.dirname, '../../../dev/scripts/importPreview.ts');

test('the command stops at a question with its reason, and a flag answers it', () => {
  const folder = mkdtempSync(join(tmpdir(), 'crews-preview-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'habits.txt');
  writeFileSync(file, 'Date,Run\n02/03/2026,x\n');
  const run = (...flags) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', SCRIPT, file, '--today', '2026-03-03', ...flags],
      { encoding: 'utf8' },
    );

  expect(run()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--date-order dayFirst (2026-03-02)'),
  });
  const answered = run('--date-order', 'dayFirst');
  expect(answered.status).toBe(0);
  expect(JSON.parse(answered.stdout)).toMatchObject({
    format: 'spreadsheet',
    habits: 1,
    completedDays: 1,
    skipped: [],
    details: [{ name: 'Run', first: '2026-03-02', streak: { current: 1 } }],
  });
});
