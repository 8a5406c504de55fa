const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only from the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'providers'],
  ['services'],
  ['rules'],
  ['constants', 'locales', 'types'],
];
const APP_SOURCES = [...APP_LAYERS.flat(), 'modules', 'index.tsx', 'TentlightApp.tsx'];
const TOOL_SOURCES = ['pipeline', 'server', 'plugins'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: app, components, hooks and providers, services, rules, types.',
  })),
  { target: APP_SOURCES, from: TOOL_SOURCES, message: 'The app may import only the build output of the pipeline.' },
  {
    target: [...APP_SOURCES, ...TOOL_SOURCES],
    from: ['dev', 'test'],
    message: 'A release must build with dev/ and test/ deleted.',
  },
];

// Node and browsers have these and TypeScript accepts them, so only a device would show the failure.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const BROWSER_ONLY_GLOBALS = ['crypto', 'indexedDB', 'localStorage', 'location', 'matchMedia', 'navigator', 'window'];

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', '**/dist', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'max-lines': ['error', 300],
      // These rules parse every dependency, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright requires an object pattern as a fixture's first parameter, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: APP_SOURCES.map((source) => (source.endsWith('.tsx') ? source : `${source}/**`)),
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes does not reliably provide it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY_GLOBALS.map((name) => ({ name, message: 'It is a browser API. Use an adapter.' })),
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    ignores: ['components/ui/AppText.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'Alert'], message: 'Use AppText or Dialog from components/ui.' },
        { name: '@expo/vector-icons', message: 'The package root ships every icon font. Use components/ui/Icon.' },
      ],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|node:)', message: 'Rules are pure: no React and no I/O.' }] },
      ],
    },
  },
]);
