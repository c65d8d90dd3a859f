import { adaptersOf } from './adapters/fromSettings';
import { runWithSettings } from './runWithSettings';
import { serve } from './serve';

await runWithSettings('The server cannot run.', async (settings) =>
  serve(settings, await adaptersOf(settings)),
);
