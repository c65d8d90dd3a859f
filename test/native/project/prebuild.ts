import { EXAMPLE_SETTINGS } from '@crews/dev/scripts/exampleSettings';
import { expo, finished, folderOf } from '@crews/dev/scripts/expo';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

const app = folderOf('app');

export const LANGUAGES = readdirSync(join(app, 'src/i18n/locales'))
  .filter((file) => file.length === 'en.ts'.length)
  .map((file) => file.slice(0, 2));

/** Generates a native project in a scratch folder, clear of any .env or build in app/. */
export async function prebuild(platform, env = EXAMPLE_SETTINGS, cleanUp = afterAll) {
  const scratch = mkdtempSync(join(tmpdir(), 'crews-prebuild-'));
  cleanUp(() => rmSync(scratch, { recursive: true }));
  const cwd = join(scratch, 'app');
  mkdirSync(cwd);
  symlinkSync(join(app, '../node_modules'), join(scratch, 'node_modules'));
  for (const entry of readdirSync(app, { withFileTypes: true })) {
    if (/^(\..*|ios|android|dist)$/.test(entry.name)) continue;
    (entry.isFile() ? cpSync : symlinkSync)(join(app, entry.name), join(cwd, entry.name));
  }
  writeFileSync(join(cwd, EXAMPLE_SETTINGS.GOOGLE_SERVICES_FILE), '{ "project_info": {} }');
  await finished(expo('app', ['prebuild', '--no-install', '-p', platform], { cwd, env }));

  const path = (file) => join(cwd, platform, file);
  return { path, text: (file) => readFileSync(path(file), 'utf8') };
}
