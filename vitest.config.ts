import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,contract,app,server}/src/**/*.test.ts', 'test/phone/**/*.test.ts'],
          setupFiles: ['test/seed.ts'],
          testTimeout: 30_000,
        },
      },
      'test/*/vitest.config.ts',
    ],
  },
});
