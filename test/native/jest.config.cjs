const { join } = require('node:path');

const support = (file) => join(__dirname, 'support', file);

module.exports = {
  // In one process the second platform reuses what was compiled for the first.
  maxWorkers: 1,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const compiler = [support('compiler.cjs'), { platform }];
    return {
      ...preset,
      rootDir: join(__dirname, '../..'),
      roots: [__dirname],
      testMatch: ['**/*.test.tsx'],
      testEnvironment: support('hermes.cjs'),
      resolver: support('resolver.cjs'),
      transform: { ...preset.transform, '\\.[jt]sx?$': compiler, '\\.mjs$': compiler },
      transformIgnorePatterns: [],
      setupFiles: [...preset.setupFiles, support('nativeModules.ts')],
    };
  }),
};
