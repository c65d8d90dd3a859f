import { followClock } from './commands/followClock';
import { followLanguage } from './i18n/followLanguage';
import type { Words } from './i18n/words';
import type { Destination } from './navigation/routes';
import type { Ports } from './ports';
import { openStore, type Store } from './store/store';
import { variable, type Variable, type Watched } from './store/watched';
import type { Toast } from './ui/Toast';
import { startCrews } from './sync/startCrews';
import { startPro } from './pro/startPro';
import { startReminders } from './reminders/startReminders';
import { startHealth } from './health/startHealth';
import { startWidgets } from './widgets/startWidgets';
import { connectAccountPro } from './pro/accountPro';
import { startUsage } from './usage/startUsage';
import { startSnapshots } from './snapshots/startSnapshots';
import { snapshotBeforeMigration } from './snapshots/beforeMigration';
import { startPhotos } from './photos/startPhotos';
import { startPush } from './push/startPush';

interface Cue {
  open?: Destination;
  toast?: Toast;
}

/** What each long-running part of the app is started with. */
export interface PhoneBase {
  ports: Ports;
  store: Store;
  words: Watched<Words>;
  /** How code with no screen opens one or says something. It waits there until the screens are up. */
  cue: Variable<Cue | null>;
}

/** The running app without its screens. */
export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function openPhone(ports: Ports) {
  const store = await openStore(ports.database.open, ports.clock, snapshotBeforeMigration(ports));
  const stopClock = followClock(store, ports.clock);
  const language = await followLanguage(ports, store);
  const cue = variable<Cue | null>(null);
  const base: PhoneBase = { ports, store, words: language.words, cue };
  const crews = startCrews(base);
  const pro = startPro(base);
  const photos = startPhotos(base, crews);
  const parts = {
    photos,
    push: startPush(base, crews),
    snapshots: startSnapshots(base),
    crews,
    pro,
    accountPro: connectAccountPro(base, pro, crews),
    usage: startUsage(base, crews.sessions),
    widgets: startWidgets(base, photos.glance),
    health: startHealth(base),
    reminders: startReminders(base),
  };

  return {
    ...base,
    ...parts,
    close() {
      stopClock();
      language.stop();
      for (const part of Object.values<{ stop(): void }>(parts)) part.stop();
      return store.close();
    },
  };
}
