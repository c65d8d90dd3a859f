import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';

const LOG_KEPT = 1_000_000;

/** Runs a server's entry file with only these settings, until it prints the address it listens on. */
export async function startProcess(entry: string, env: Record<string, string>) {
  const flags = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...flags, entry], {
    cwd: dirname(entry),
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let [log, complaints] = ['', ''];
  child.stdout.on('data', (text) => log.length < LOG_KEPT && (log += text));
  child.stderr.on('data', (text) => (complaints += text));
  const exit = once(child, 'close').then(([code]) => code);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:\/\/[\d.:]+)/.exec(log)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    exit.then((code) => reject(new Error(`Exit ${code}: ${complaints}`)));
  });
  return {
    url,
    pid: child.pid,
    log: () => log,
    /** Gives the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
