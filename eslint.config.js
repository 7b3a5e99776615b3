import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// In each of these tables, a layer may import only those after it, types included.
const SERVER_FEATURES = [
  ['offboarding', 'imports', 'inbox', 'search', 'settings', 'health'],
  ['boards', 'activities', 'articles', 'topics'],
  ['schedule'],
  ['sharing', 'deletion', 'rooms'],
  ['links'],
  ['threads'],
  ['files'],
  ['organization'],
  ['auth'],
  ['notices', 'pictures'],
  ['live', 'matching', 'storage'],
  ['subjects'],
];
const APP_FOLDERS = [
  ['shell'],
  ['features'],
  ['components'],
  ['hooks', 'navigation'],
  ['api'],
  ['i18n'],
  ['platform', 'theme'],
];
const APP_FEATURES = [
  ['settings'],
  ['offboarding', 'imports', 'inbox', 'search'],
  ['boards', 'activities', 'articles', 'topics'],
  ['schedule'],
  ['threads', 'reminders'],
  ['files', 'links'],
  ['organization'],
  ['auth'],
];

const THROUGH_INDEX = 'Reach another feature through its index file.';
const DOWNWARD = 'Import only from the layers below this one.';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

/** A configuration for each name in a table, given a pattern of the names that it may not import. */
const layered = (layers, configure) =>
  layers.flatMap((layer, depth) =>
    layer.map((name) => {
      const above = layers.slice(0, depth + 1).flat();
      return configure(name, `(${above.filter((other) => other !== name).join('|')})`);
    }),
  );

const importDirections = [
  ...layered(SERVER_FEATURES, (feature, above) => ({
    files: [`apps/server/src/features/${feature}/*.ts`],
    // Tables name each other directly: their foreign keys are one schema.
    ignores: [...TESTS, '**/tables.ts'],
    rules: forbid(
      { regex: '^\\.\\./\\w+/', message: THROUGH_INDEX },
      { regex: `^\\.\\./(${above}|\\.\\./(app|routes|subjects|jobs))$`, message: DOWNWARD },
    ),
  })),
  {
    files: ['apps/server/src/{http,db,mail}/**'],
    ignores: TESTS,
    rules: forbid({ regex: '/features/', message: DOWNWARD }),
  },
  ...layered(APP_FOLDERS, (folder, above) => ({
    files: [`apps/mobile/src/${folder}/**`],
    ignores: TESTS,
    rules: forbid({ regex: `^(@/|(\\.\\./)+)${above}(/|$)`, message: DOWNWARD }),
  })),
  ...layered(APP_FEATURES, (feature, above) => ({
    files: [`apps/mobile/src/features/${feature}/**`],
    ignores: TESTS,
    rules: forbid(
      { regex: '^(@/features/\\w+/|\\.\\./\\.\\./)', message: THROUGH_INDEX },
      { regex: `^@/(shell/|features/${above}$)`, message: DOWNWARD },
    ),
  })),
];

const NOT_IN_HERMES = 'Hermes lacks this, so it would fail on a phone.';

/** By object. Tests run on Node, which has all of these. */
const MISSING_FROM_HERMES = {
  Array: ['fromAsync'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  Intl: [
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DurationFormat'],
    ...['DisplayNames', 'Locale', 'supportedValuesOf'],
  ],
};
const METHODS_MISSING_FROM_HERMES = ['toSorted', 'formatRange', 'formatRangeToParts', 'toBase64'];
const GLOBALS_MISSING_FROM_HERMES = ['Iterator', 'FinalizationRegistry', 'Temporal'];

const phoneLimits = {
  files: ['{apps/mobile,packages/core}/src/**/*.{ts,tsx}'],
  ignores: [...TESTS, '**/*.web.{ts,tsx}'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_FROM_HERMES).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: NOT_IN_HERMES })),
      ),
      ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property, message: NOT_IN_HERMES })),
    ],
    'no-restricted-globals': [
      'error',
      ...GLOBALS_MISSING_FROM_HERMES.map((name) => ({ name, message: NOT_IN_HERMES })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name!=next][object.callee.object.name!=Object][object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
        message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
      },
      {
        selector: 'JSXOpeningElement[name.name=Modal]',
        message: 'Use Dialog or Sheet. Native modals that close together can freeze iOS.',
      },
    ],
  },
};

/** `tsc` checks imports, and Oxlint runs React Compiler's rules, both far faster. */
const CHECKED_ELSEWHERE = /^import\/(?!first|no-duplicates)|^react-hooks\/(?!rules-of|exhaustive)/;

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'apps/mobile/{ios,android}/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    rules: Object.fromEntries(
      expo
        .flatMap(({ rules = {} }) => Object.keys(rules))
        .filter((rule) => CHECKED_ELSEWHERE.test(rule))
        .map((rule) => [rule, 'off']),
    ),
  },
  { rules: { curly: ['error', 'multi-line'] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/*[sS]trings.ts'], rules: { 'max-lines': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: forbid(
      {
        regex: '^(node:|react|expo|drizzle|hono)|/apps/',
        message: 'Core has no I/O and no React.',
      },
      { regex: '^\\.\\./\\w+/', message: THROUGH_INDEX },
    ),
  },
  importDirections,
  phoneLimits,
);
