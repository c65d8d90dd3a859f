import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

/** Our own workspaces are TypeScript, so they are compiled in. Libraries stay in node_modules. */
export default {
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', operator: 'src/operator/main.ts' },
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@crews/')),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
};
