const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Highest layer first. A feature imports only from layers below its own (docs/architecture.md). */
const FEATURE_LAYERS = [
  ['onboarding', 'today', 'log', 'settings'],
  ['backup', 'import', 'report'],
  ['coach', 'planner'],
  ['progress'],
  ['workouts', 'reminders', 'energy'],
  ['movement', 'subscription'],
  ['medication', 'nutrition', 'hydration', 'weight', 'wellbeing', 'account', 'lock'],
  ['profile'],
];

const featureZones = FEATURE_LAYERS.flatMap((features, layerIndex) =>
  features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherFeature) => otherFeature !== feature)
      .map((otherFeature) => `./src/features/${otherFeature}`),
    message: 'A feature imports only from lower layers.',
  })),
);

const INFRASTRUCTURE_ZONE = {
  target: ['./src/shared', './src/storage', './src/api', './src/services'],
  from: './src/features',
  message: 'Infrastructure imports no feature.',
};

const PRODUCTION_ZONE = {
  target: ['./index.js', './src'],
  from: ['./dev', './test', './training', './server/src', './server/dev', './server/test'],
  message: 'The production app imports no development, test or server code.',
};

// Node has these built-ins, so no test would notice that Hermes lacks them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[callee.object.callee.object.name!="Object"]';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'coverage/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@evenpace/*', group: 'external' },
            { pattern: '{@,@dev,@test}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**', 'dev/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'The barrel adds 2.7 MB. Import from icons/<name>.' },
        { name: '@expo-google-fonts/inter', message: 'The barrel bundles 18 fonts. Import one weight.' },
        { name: 'dayjs/plugin/timezone', message: 'It is unreliable on Hermes.' },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...featureZones, INFRASTRUCTURE_ZONE, PRODUCTION_ZONE] },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', 'crypto', 'Iterator', '__DEV__'],
      ],
    },
  },
  {
    files: ['server/src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './server/src', from: ['./server/dev', './server/test', './src'] }] },
      ],
    },
  },
  {
    files: ['server/**', 'e2e/**', 'benchmarks/**', 'plugins/**', '**/*.mjs', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
