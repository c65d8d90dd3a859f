import { folderOf } from '@crews/dev/scripts/expo';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const autolinking = createRequire(import.meta.url).resolve('expo/bin/autolinking');

/** The folder of each library that a native build links, by its name. */
export function linkedLibraries(platform) {
  const ask = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [autolinking, command, '-p', platform, '--json'], {
        cwd: folderOf('app'),
      }),
    );
  return new Map([
    ...Object.entries(ask('search')).map(([name, { path }]) => [name, path]),
    ...Object.entries(ask('react-native-config').dependencies).map(([name, { root }]) => [
      name,
      root,
    ]),
  ]);
}
