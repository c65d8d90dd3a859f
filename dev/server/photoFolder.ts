import { fileURLToPath } from 'node:url';

/** Named after the database, so that servers which share one also share its photos. */
export function photoFolderOf(databaseUrl: string): string {
  const { pathname } = new URL(databaseUrl);
  return fileURLToPath(new URL(`../../.data/dev-photos${pathname}`, import.meta.url));
}
