import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXAMPLE_SETTINGS } from './exampleSettings';
import { expo, finished, folderOf } from './expo';

/** Exports the production app, and checks in its source maps that no stand-in got into it. */

const PLATFORMS = ['ios', 'android'];

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platforms = PLATFORMS.flatMap((name) => ['-p', name]);
// A bundle holds no setting: they reach the app through its native build.
await finished(
  expo('app', ['export', ...platforms, '--source-maps', ...bytecode], { env: EXAMPLE_SETTINGS }),
);

for (const platform of PLATFORMS) {
  const folder = join(folderOf('app'), 'dist/_expo/static/js', platform);
  const map = readdirSync(folder).find((file) => file.endsWith('.map'));
  if (!map) throw new Error(`The ${platform} bundle has no source map.`);
  const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8')) as { sources: string[] };
  if (!sources.includes('/app/index.ts'))
    throw new Error(`The ${platform} bundle lacks the production entry.`);
  const strays = sources.filter((source) => /^\/(dev|test|server)\//.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  const megabytes = statSync(join(folder, map.replace(/\.map$/, ''))).size / 2 ** 20;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB from ${sources.length} modules, in app/dist`,
  );
}
