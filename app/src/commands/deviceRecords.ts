import { HEALTH_LINK } from '../health/startHealth';
import { GROUNDS } from '../pro/settlePlan';
import { DAMAGED_HABITS } from '../store/habitRecord';
import type { Collection } from '../store/records';
import { OUTBOX } from '../sync/outbox';
import { ACCOUNT, LINKS } from '../sync/records';
import { TIMERS } from '../timer/timers';
import { PLAN } from './plan';

/** What the export shows its owner besides habits and settings. Restore reads none of it. */
export const DEVICE_RECORDS: Collection<unknown>[] = [
  PLAN,
  GROUNDS,
  TIMERS,
  HEALTH_LINK,
  ACCOUNT,
  LINKS,
  OUTBOX,
  DAMAGED_HABITS,
];
