import { variable } from '@crews/app/src/store/watched';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { appendFile, readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { handClock } from './handClock';
import { nodeSql } from './nodeSql';

/** The ports that snapshots need, on real files beside the store at `path`. */
export function filePorts(path, clock = handClock()) {
  const at = (name = '') => join(dirname(path), 'snapshots', name);
  mkdirSync(at(), { recursive: true });
  return {
    clock,
    active: variable(true),
    openCopy: async () => nodeSql(':memory:'),
    database: {
      open: async () => nodeSql(path),
      async setAside() {
        for (const file of [`${path}-shm`, `${path}-wal`, path].filter(existsSync)) {
          renameSync(file, `${file}.unreadable`);
        }
      },
    },
    snapshotFiles: {
      list: () => readdir(at()),
      read: (name) => readFile(at(name), 'utf8'),
      append: (name, text) => appendFile(at(name), text),
      rename: (name, newName) => rename(at(name), at(newName)),
      remove: (name) => rm(at(name)),
    },
  };
}
