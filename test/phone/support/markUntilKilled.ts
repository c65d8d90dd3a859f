import { markDay } from '@crews/app/src/commands/mark';
import { openStore } from '@crews/app/src/store/store';
import { TAP } from '@crews/core';
import { setImmediate } from 'node:timers/promises';
import { handClock } from './handClock';
import { nodeSql } from './nodeSql';

const store = await openStore(async () => nodeSql(process.argv[2]), handClock());
const request = { habitId: store.habits.get()[0].id, day: store.today.get(), action: TAP };
while (process.connected) {
  process.send((await markDay(store, request)).after.count);
  await setImmediate();
}
