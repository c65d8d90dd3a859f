import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { OpenCopy } from '../import/openCopy';
import { sqlOf } from './sqlite';

/** Every database in memory has the same name, by which expo-sqlite would share a connection. */
const APART = { useNewConnection: true };

export const openCopy: OpenCopy = async (bytes) =>
  sqlOf(
    await (bytes ? deserializeDatabaseAsync(bytes, APART) : openDatabaseAsync(':memory:', APART)),
  );
