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

const WORD = '/[A-Za-z]{2}/';
const SPOKEN =
  '/^(title|subtitle|body|detail|text|note|placeholder|caption|error|dismiss)$|[lL]abel$|accessibilityHint/';
const written = `:matches(Literal[raw=/^['"]/][value=${WORD}], TemplateLiteral:has(> TemplateElement[value.raw=${WORD}]))`;

/** Words as a child or a spoken property, directly or as one side of a choice. */
const literalText = [
  `JSXText[value=${WORD}]`,
  ...[
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
    `JSXAttribute[name.name=${SPOKEN}]`,
    `JSXAttribute[name.name=${SPOKEN}] > JSXExpressionContainer`,
    `Property[key.name=${SPOKEN}]`,
  ].flatMap((place) => [
    `${place} > ${written}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${written}`,
  ]),
];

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
    files: ['app/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...literalText.map((selector) => ({
          selector,
          message: 'Text comes from a translation key.',
        })),
      ],
    },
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
