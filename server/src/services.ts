import type { Db } from './db/connection';
import type { SessionTokens } from './features/signIn/sessionTokens';
import type { Jobs } from './jobs/jobs';
import type { Metrics } from './metrics';
import type { ServerDeps } from './ports';
import type { Throttle } from './throttle';

/** What the features work with: the adapters, and the parts built once on top of them. */
export interface Services extends ServerDeps {
  db: Db;
  tokens: SessionTokens;
  throttle: Throttle;
  metrics: Metrics;
  jobs: Jobs;
}
