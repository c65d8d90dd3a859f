import type { BeforeMigration } from '../store/migrations';
import { rotateSnapshots, stopIfDiskFull, takeSnapshot, type Shelf } from './shelf';

export function snapshotBeforeMigration(shelf: Shelf): BeforeMigration {
  return (sql) =>
    takeSnapshot(shelf, sql.all, 'migration')
      .then(() => rotateSnapshots(shelf))
      .catch(stopIfDiskFull);
}
