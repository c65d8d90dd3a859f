import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import options from '../../../server/esbuild.config.js';

const server = options.absWorkingDir;

/** The server's build in a folder of its own, where only its production dependencies can be found. */
export async function buildRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'crews-release-'));
  await promisify(execFile)(process.execPath, [join(server, 'build.js'), folder]);
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }');

  const { resolve } = createRequire(join(server, 'package.json'));
  for (const name of options.external) {
    const link = join(folder, 'node_modules', name);
    const places = resolve.paths(name).map((modules) => join(modules, name));
    await mkdir(dirname(link), { recursive: true });
    await symlink(places.find(existsSync), link, 'junction');
  }

  return {
    folder,
    main: join(folder, 'main.js'),
    async standInMain() {
      const outdir = join(folder, 'standIns');
      const main = fileURLToPath(new URL('standInMain.ts', import.meta.url));
      await build({ ...options, entryPoints: { main }, outdir });
      return join(outdir, 'main.js');
    },
    remove: () => rm(folder, { recursive: true }),
  };
}
