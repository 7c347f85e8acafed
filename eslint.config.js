const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const ban = (regex, message) => ({ regex, message });
const folders = (...names) => `^(\\.\\.?/)+(${names.join('|')})(/|$)`;

const shipped = [
  ban(
    folders('dev', 'e2e', 'bench', 'test', '__tests__'),
    'Shipped code imports no stand-in and no test.',
  ),
  ban(
    `${folders('server', 'console')}|^@sidelight/(server|console)`,
    'The app, the server and the console share only @sidelight/rules.',
  ),
  ban('^pg$', 'Our SQL goes through postgres.js.'),
];
const app = ban(folders('src'), 'Only the app imports the app.');
const device = ban(
  '^(\\.\\.?/)+(src/)?device(/|$)',
  'Only index.js imports src/device; use the device handed to <App>.',
);
const upward = (...layers) =>
  ban(folders(...layers), 'Imports run screens → hooks → store → services.');
const acrossTenants = ban(
  '(acrossTenants|openPlatform|database)\\.js|/operator/|^postgres$|^graphile-worker$',
  'A feature reaches the database only as one tenant.',
);

const features = 'server/src/!(platform|operator)/**/*.js';

const restrict = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [...shipped, ...patterns] }],
  },
});

module.exports = [
  { ignores: ['**/dist/', '**/build/', 'test-results/'] },
  js.configs.recommended,
  ...reactNative,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals.es2025,
    },
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{server,dev,e2e,bench,__tests__,.ci}/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{server/test,__tests__}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{console,dev,e2e,bench}/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  {
    files: ['console/src/**', 'dev/preview/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'react-native/no-inline-styles': 'off' },
  },
  restrict(['index.js', 'src/device/**']),
  restrict(['App.jsx', 'src/!(device)/**'], device),
  restrict(['src/hooks/**'], device, upward('screens')),
  restrict(['src/store/**'], device, upward('screens', 'hooks')),
  restrict(['src/services/**'], device, upward('screens', 'hooks', 'store')),
  restrict(['{rules,server,console}/src/**'], app),
  restrict([features], app, acrossTenants),
  {
    files: [features],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['platform', 'databaseUrl'].map(property => ({
          property,
          message: acrossTenants.message,
        })),
      ],
    },
  },
];
