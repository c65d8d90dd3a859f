import type { Entry } from '@crews/core';
import { useEffect, useState } from 'react';
import { usePhone } from '../../hooks/usePhone';

export interface Reading {
  /** By habit id; null until they are read. */
  entries: Partial<Record<string, Entry[]>> | null;
  failed: boolean;
  retry: () => void;
}

/** Every year's counts and notes, which are on disk only. They are read again after a change. */
export function useEntries(habitIds: readonly string[]): Reading {
  const { store } = usePhone();
  const [entries, setEntries] = useState<Reading['entries']>(null);
  const [failed, setFailed] = useState(false);
  const wanted = habitIds.join();

  useEffect(() => {
    if (failed) return;
    const ids = wanted.split(',').filter(Boolean);
    const read = () =>
      void store
        .read(async (reader) => {
          const all: Record<string, Entry[]> = {};
          for (const id of ids) all[id] = await reader.entries(id);
          return all;
        })
        .then(setEntries, () => setFailed(true));
    read();
    const stops = ids.map((id) => store.tracked(id).subscribe(read));
    return () => stops.forEach((stop) => stop());
  }, [store, wanted, failed]);

  return { entries: failed ? null : entries, failed, retry: () => setFailed(false) };
}
