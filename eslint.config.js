import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', '**/*.fixture.ts', '*.config.ts'];

const browserOnly = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'alert',
  'confirm',
  'prompt',
  'matchMedia',
  'addEventListener',
  'BroadcastChannel',
  'Worker',
  'WebAssembly',
  'Buffer',
].map((name) => ({ name, message: 'A phone does not have this.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'app/{ios,android}/']),
  { files: ['{app,dev}/**'], extends: [expo] },
  { ignores: ['{app,dev}/**'], extends: [typescript.configs.base] },
  {
    files: ['**/*.{ts,tsx}', '*.js'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // The compiler and dependency-cruiser check imports, in a fraction of the time.
    files: ['{app,dev}/**'],
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{app,core,contract}/src/**', 'app/index.ts'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', ...browserOnly, '__DEV__'] },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', ...browserOnly, 'Intl'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
);
