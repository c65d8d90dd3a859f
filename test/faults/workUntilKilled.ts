import { markDay } from '@crews/app/src/commands/mark';
import { startSnapshots } from '@crews/app/src/snapshots/startSnapshots';
import { openStore } from '@crews/app/src/store/store';
import { TAP } from '@crews/core';
import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { filePorts } from '../phone/support/filePorts';
import { WORK } from './storeWork';

// The first round counts its calls that write. The kill comes `lagMs` after the call that lies
// `share` of the way through the second, from another thread, so that it can land inside SQLite.
const { path, work, share, lagMs } = JSON.parse(process.argv[2]);

const trigger = new Int32Array(new SharedArrayBuffer(4));
const killer = new Worker(
  `const { parentPort, workerData: { trigger, lagMs } } = require('node:worker_threads');
   parentPort.postMessage('ready');
   Atomics.wait(trigger, 0, 0);
   Atomics.store(trigger, 0, 2);
   Atomics.notify(trigger, 0);
   Atomics.wait(trigger, 0, 2, lagMs);
   process.kill(process.pid, 'SIGKILL');`,
  { eval: true, workerData: { trigger, lagMs } },
);
await once(killer, 'message');

let [calls, fatalCall] = [0, null];
function counted(port, names) {
  const counting =
    (name) =>
    (...values) => {
      if (calls++ === fatalCall) {
        Atomics.store(trigger, 0, 1);
        Atomics.notify(trigger, 0);
        // Until the other thread is awake, or on a busy machine the round would be over by then.
        Atomics.wait(trigger, 0, 1);
      }
      return port[name](...values);
    };
  return { ...port, ...Object.fromEntries(names.map((name) => [name, counting(name)])) };
}

/** Straight to the pipe: a stream would still be holding the last lines at the kill. */
const confirm = (news) => writeSync(1, `${JSON.stringify(news)}\n`);

const ports = filePorts(path);
if (work === 'a daily snapshot') {
  ports.snapshotFiles = counted(ports.snapshotFiles, ['append', 'rename', 'remove']);
}
const sql = counted(await ports.database.open(), ['exec', 'run']);
const store = await openStore(async () => sql, ports.clock);
const snapshots = startSnapshots({ ports, store });
const request = { habitId: store.habits.get()[0].id, day: store.today.get(), action: TAP };
const { run, takeBack } = WORK[work];

for (;;) {
  const begun = calls;
  confirm({ count: (await markDay(store, request)).after.count });
  if (takeBack) confirm({ guests: ['whole', 'absent'] });
  await run({ sql, ports, store, snapshots });
  if (takeBack) {
    confirm({ guests: ['whole'] });
    confirm({ count: (await markDay(store, request)).after.count, guests: ['whole', 'absent'] });
    await takeBack(store);
    confirm({ guests: ['absent'] });
  }
  fatalCall ??= calls + Math.floor(share * (calls - begun));
}
