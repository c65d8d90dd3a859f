import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_ENTRY = new URL('../../server/src/main.ts', import.meta.url);

/** Runs a server's entry file with only these settings, until it prints the address it listens on. */
export async function startProcess(entry: URL, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entry)], {
    cwd: new URL('.', entry),
    env: { PORT: '0', OPERATOR_NAME: 'Tests', CONTACT_EMAIL: 'hello@example.com', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  const exit = once(child, 'close').then(([code]) => code);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress(text) {
      const address = /listening at (http:\/\/[\d.:]+)/.exec(text)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress).resume();
      resolve(address);
    });
    exit.then((code) => reject(new Error(`Exit ${code}: ${complaints}`)));
  });
  return {
    url,
    pid: child.pid,
    stop() {
      child.kill();
      return exit;
    },
  };
}
