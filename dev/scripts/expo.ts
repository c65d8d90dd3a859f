import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);

export function folderOf(workspace: 'app' | 'dev'): string {
  return fileURLToPath(new URL(`../../${workspace}/`, import.meta.url));
}

/** Runs Expo's command line in one of the two projects, with nothing fetched or reported. */
export function expo(
  project: 'app' | 'dev',
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const cwd = folderOf(project);
  if (project === 'dev') {
    copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), `${cwd}public/canvaskit.wasm`);
  }
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...options.env,
  };
  return spawn(process.execPath, [resolve('expo/bin/cli'), ...args], { cwd, ...options, env });
}

/** Quiet unless it fails. */
export async function finished(child: ChildProcess): Promise<void> {
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => (output += chunk));
  const code = await new Promise((exited) => child.on('close', exited));
  if (code !== 0) throw new Error(`Expo failed:\n${output}`);
}
