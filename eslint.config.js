import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** A server feature may import only those after it. */
const SERVER_LAYERS = [
  ['offboarding', 'inbox', 'settings', 'health'],
  ['boards', 'activities', 'articles', 'topics'],
  ['schedule', 'threads'],
  ['organization'],
  ['auth'],
  ['notices', 'pictures'],
  ['live'],
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const serverDirections = SERVER_LAYERS.flatMap((layer, depth) =>
  layer.map((feature) => ({
    files: [`apps/server/src/features/${feature}/*.ts`],
    // Tables name each other directly: their foreign keys are one schema.
    ignores: [...TESTS, '**/tables.ts'],
    rules: forbid(
      { regex: '^\\.\\./\\w+/', message: 'Reach another feature through its entry file.' },
      {
        regex: `^\\.\\./(${SERVER_LAYERS.slice(0, depth + 1)
          .flat()
          .join('|')})$`,
        message: 'A feature may import only from the layers below its own.',
      },
    ),
  })),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'apps/mobile/{ios,android}/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // The compiler checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { curly: ['error', 'multi-line'] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: forbid(
      {
        regex: '^(node:|react|expo|drizzle|hono)|/apps/',
        message: 'Core has no I/O and no React.',
      },
      { regex: '^\\.\\./\\w+/', message: 'Reach another feature through its entry file.' },
    ),
  },
  {
    files: ['apps/mobile/src/features/**'],
    ignores: TESTS,
    rules: forbid({
      regex: '^(@/features/\\w+/|\\.\\./\\.\\./)',
      message: 'Reach another feature through its entry file.',
    }),
  },
  {
    files: ['apps/mobile/src/{api,components,hooks,platform,theme}/**'],
    ignores: TESTS,
    rules: forbid({ regex: '/features/', message: 'Shared code knows no feature.' }),
  },
  serverDirections,
);
