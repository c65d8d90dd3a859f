import { readSettings, type Settings } from './config';

/** Runs a program of ours. What stops it is said in plain lines under `heading`, with exit code 1. */
export async function runWithSettings(
  heading: string,
  program: (settings: Settings) => Promise<void>,
): Promise<void> {
  function giveUp(problems: string[]): never {
    console.error([heading, ...problems].join('\n  '));
    process.exit(1);
  }

  const read = readSettings(process.env);
  if ('problems' in read) giveUp(read.problems);
  // A refused connection to a host with several addresses has a code and no message.
  await program(read.settings).catch(({ message, code }: NodeJS.ErrnoException) =>
    giveUp([message || String(code)]),
  );
}
