import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'faults',
    setupFiles: ['../seed.ts'],
    testTimeout: process.env.FAULTS === 'long' ? 600_000 : 60_000,
  },
});
