import type { Sql } from '../store/sql';

/** Opens a throwaway database in memory: a copy of a SQLite file, or with no bytes, an empty one. */
export type OpenCopy = (bytes?: Uint8Array) => Promise<Sql>;
