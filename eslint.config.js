import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const code = (...folders) => folders.map((folder) => `${folder}/**/*.{js,jsx,cjs}`);

const APP = code('Frontend', 'dev/app');
const ON_THE_PHONE = [
  'Frontend/index.js',
  'Frontend/App.jsx',
  'Common/*.js',
  ...code('Frontend/src'),
];

const app = (...folders) => folders.map((folder) => `Frontend/src/${folder}`);
const server = (...folders) => folders.map((folder) => `Backend/src/${folder}`);
const VIEWS = app('screens', 'components', 'navigation', 'hooks', 'context');

/** Nothing in `target` may import anything in `from`. */
const IMPORT_DIRECTIONS = [
  {
    target: VIEWS,
    from: app('services', 'devices'),
    message: 'Views reach services through the store, and devices through useDevices().',
  },
  {
    target: app('store'),
    from: [...VIEWS, ...app('devices')],
    message: 'The store calls services only.',
  },
  {
    target: app('services'),
    from: [...VIEWS, ...app('store', 'devices')],
    message: 'Services are handed their devices, and know nothing of the store or the screens.',
  },
  {
    target: app('devices'),
    from: [...VIEWS, ...app('store', 'services')],
    message: 'Devices are the lowest layer.',
  },
  {
    target: server('api', 'websockets'),
    from: server('repositories'),
    message: 'Routes and sockets reach the database through a service.',
  },
  {
    target: server('services', 'repositories'),
    from: server('api', 'websockets'),
    message: 'Calls go from a route or socket to a service, never back.',
  },
  {
    target: server('repositories'),
    from: server('services'),
    message: 'Calls go from a service to a repository, never back.',
  },
  {
    target: ['Frontend/src', 'Frontend/index.js', 'Frontend/App.jsx', 'Backend/src', 'Common'],
    from: ['dev', 'test', 'bench', 'Frontend/test', 'Backend/test'],
    message: 'Shipped code must work with dev/ and the tests deleted.',
  },
  {
    target: ['Frontend/src', 'Common'],
    from: 'Backend',
    message: 'What both sides need belongs in Common/.',
  },
  {
    target: ['Backend/src', 'Common'],
    from: 'Frontend',
    message: 'What both sides need belongs in Common/.',
  },
];

// Node and Chromium have all of these, so no test would notice that a phone does not.
const message = 'React Native or Hermes lacks this.';
const MISSING_GLOBALS = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'crypto',
  'document',
  'localStorage',
  'location',
  'window',
];
const MISSING_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal', property: 'abort' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'Frontend/ios/',
    'Frontend/android/',
    'dev/.data/',
    'test-results/',
  ]),
  { files: ['**/*.{js,jsx,cjs}'], extends: [js.configs.recommended] },
  { ignores: APP, languageOptions: { globals: globals.nodeBuiltin } },
  { files: APP, extends: [expo] },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  {
    files: code('Frontend/test'),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  // Functions handed to `page.evaluate` run in the browser.
  { files: code('test/journeys'), languageOptions: { globals: globals.browser } },
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CatchClause > BlockStatement[body.length=0]',
          message: 'Handle the error or let it through.',
        },
        {
          selector:
            'CallExpression[callee.property.name="catch"] > :function > BlockStatement[body.length=0]',
          message: 'Handle the error or let it through.',
        },
      ],
      'import/no-duplicates': 'error',
      // It objects to `axios.create`, which is how axios is meant to be called.
      'import/no-named-as-default-member': 'off',
      // It cannot see the members of Expo's native modules.
      'import/namespace': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS },
      ],
    },
  },
  {
    files: ON_THE_PHONE,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((missing) => ({ ...missing, message })),
      ],
    },
  },
  {
    files: code('Frontend/src/services'),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@reduxjs/|node:)',
              message: 'Services run unchanged on a phone and in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
