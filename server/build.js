import { build } from 'esbuild';
import options from './esbuild.config.js';

const [outdir = 'dist'] = process.argv.slice(2);
await build({ ...options, outdir, logLevel: 'info' });
