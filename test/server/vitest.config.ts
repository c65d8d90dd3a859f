import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: './template.ts',
    setupFiles: ['../seed.ts'],
    // Each file has a database of its own, and loading the server anew would cost more than its tests.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
