import { HEALTH_LINK } from '../health/startHealth';
import { SEEN_PHOTOS } from '../photos/shown';
import { GROUNDS } from '../pro/settlePlan';
import { DAMAGED_HABITS } from '../store/habitRecord';
import type { Collection } from '../store/records';
import { OUTBOX } from '../sync/outbox';
import { ACCOUNT, LINKS, UNSENT_PHOTOS } from '../sync/records';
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
  UNSENT_PHOTOS,
  SEEN_PHOTOS,
  DAMAGED_HABITS,
];
