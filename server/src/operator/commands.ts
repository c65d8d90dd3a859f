import { USAGE } from '@crews/contract';
import { z } from 'zod';
import type { Keeping } from '../features/photos/files';
import { ban, erase, unban } from './accounts';
import { listReports, saveReportedPhoto, settleReport } from './reports';
import { listCrashes, listUsage } from './usage';

function command<Args extends unknown[]>(
  form: string,
  does: string,
  schema: z.ZodType<Args>,
  act: (keeping: Keeping, ...args: Args) => Promise<string[]>,
) {
  const run = (keeping: Keeping, words: string[]) => {
    const { data } = schema.safeParse(words);
    if (!data) throw new Error(`Usage: ${form}`);
    return act(keeping, ...data);
  };
  return { name: form.split(' ')[0], help: `${form.padEnd(28)}${does}`, run };
}

const number = z.coerce.number().int().positive();
const account = z.tuple([z.string()]);
const days = z.tuple([number.max(USAGE.keptDays).default(7)]);

const COMMANDS = [
  command('reports', 'List the reports that wait for a decision', z.tuple([]), listReports),
  command(
    'photo NUMBER FILE',
    "Save a report's photo",
    z.tuple([number, z.string()]),
    saveReportedPhoto,
  ),
  command(
    'settle NUMBER keep|remove',
    'Settle a report, and all others of the same thing',
    z.tuple([number, z.enum(['keep', 'remove'])]),
    settleReport,
  ),
  command(
    'ban ID|EMAIL',
    'Sign someone out, take them out of their crews and keep them out',
    account,
    ban,
  ),
  command('unban ID|EMAIL', 'Let them sign in again', account, unban),
  command('erase ID|EMAIL', "Delete an account at its owner's request", account, erase),
  command(
    'usage [DAYS]',
    'Sum the usage counts of the last 7 days, or of so many',
    days,
    listUsage,
  ),
  command('crashes [DAYS]', 'List the most frequent crashes of those days', days, listCrashes),
];

/** Carries out a command line, and gives the lines to print. */
export async function operate(keeping: Keeping, [name, ...words]: string[]): Promise<string[]> {
  const help = COMMANDS.map((it) => it.help);
  if (name === undefined) return help;
  const chosen = COMMANDS.find((it) => it.name === name);
  if (!chosen) throw new Error(['The commands are:', ...help].join('\n  '));
  const lines = await chosen.run(keeping, words);
  return lines.length > 0 ? lines : ['None.'];
}
