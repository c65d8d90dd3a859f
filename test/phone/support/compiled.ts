import { build } from 'esbuild';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Bundles a script for a process that is started many times, so that no start compiles it again. */
export async function compiled(url) {
  const entry = fileURLToPath(url);
  const outfile = fileURLToPath(
    new URL(`../../.cache/${basename(entry, '.ts')}.js`, import.meta.url),
  );
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: ['libsql'],
  });
  return outfile;
}
