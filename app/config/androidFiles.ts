import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Adds texts to the Android app, by their paths under `src/main`. */
export const withAndroidFiles: ConfigPlugin<Record<string, string>> = (config, files) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [path, text] of Object.entries(files)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src/main', path);
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);
