import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const SERVER_FEATURES = readdirSync(new URL('./server/src/features', import.meta.url));

const forbidImports = (target, from, except) => ({ target, from, except });
const inApp = (...directories) => directories.map((directory) => `app/src/${directory}`);

const IMPORT_ZONES = [
  forbidImports(['app', 'server', 'rules'], ['dev', 'test', 'bench']),
  forbidImports('app', 'server'),
  forbidImports('server', 'app'),
  forbidImports('rules', ['app', 'server']),

  forbidImports(inApp('api'), inApp('store', 'hooks', 'components', 'screens')),
  forbidImports(inApp('store', 'services'), inApp('hooks', 'components', 'screens')),
  forbidImports(
    inApp('utils', 'constants', 'theme', 'templates'),
    inApp('api', 'store', 'services', 'hooks', 'components', 'screens'),
  ),
  forbidImports(['app/src/hooks/**', 'app/src/components/!(navigation)/**'], 'app/src/screens'),
  forbidImports(['app/src/*.jsx', 'app/src/!(device)/**'], 'app/src/device'),

  forbidImports('server/src/lib', ['server/src/common', 'server/src/features']),
  forbidImports('server/src/common', 'server/src/features'),
  forbidImports(
    ['server/src/lib', 'server/src/common', 'server/src/features', 'server/src/createServer.js'],
    'server/src/adapters',
  ),
  ...SERVER_FEATURES.map((feature) =>
    forbidImports(`server/src/features/${feature}`, 'server/src/features', [
      feature,
      ...SERVER_FEATURES.map((otherFeature) => `${otherFeature}/index.js`),
    ]),
  ),
];

const HERMES_MESSAGE = 'Not available in Hermes.';
const MISSING_IN_HERMES = [
  ...['toSorted', 'toWellFormed', 'isWellFormed'].map((property) => ({ property })),
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'PluralRules', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PROCESS_ENV = {
  object: 'process',
  property: 'env',
  message: 'Only entry points read the environment.',
};

const LEAKED_RENDER = {
  selector:
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
  message: 'Use a ternary: a 0 rendered outside <Text> crashes on a phone but not in a browser.',
};

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.data', 'test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] }, typescript: false },
      'import/ignore': ['node_modules/(?!@intray)'],
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/default': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['app/src/**', 'server/src/**', 'rules/**'],
    ignores: ['server/src/main.js', 'server/src/createCompanyCommand.js'],
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', PROCESS_ENV] },
  },
  {
    files: ['app/src/**', 'rules/**'],
    rules: {
      'no-restricted-properties': ['error', PROCESS_ENV, ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
        'Buffer',
      ],
      'no-restricted-syntax': ['error', LEAKED_RENDER],
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '.ci/*.js', 'app/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/app/**', 'test/fakes/**'], languageOptions: { globals: globals.jest } },
  {
    // Playwright fixtures take a destructured first argument and a callback named `use`.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
