import { photoStorageOf } from '../adapters/fromSettings';
import { createDb, createPool } from '../db/connection';
import { runWithSettings } from '../runWithSettings';
import { operate } from './commands';

await runWithSettings('The command failed.', async (settings) => {
  const db = createDb(createPool(settings.DATABASE_URL, 1));
  const photoStorage = await photoStorageOf(settings);
  const lines = await operate({ db, photoStorage, clock: Date }, process.argv.slice(2));
  console.log(lines.join('\n'));
  await db.destroy();
});
