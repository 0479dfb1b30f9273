import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const zone = (target, from, message) => ({ target, from, message });
const inApp = (...folders) => folders.map((folder) => `app/${folder}`);

const IMPORT_DIRECTIONS = [
  zone('rules', ['app', 'server'], 'rules/ stands alone.'),
  zone('server', 'app', 'The app and the server never import each other.'),
  zone('app', 'server', 'The app and the server never import each other.'),
  zone(inApp('screens', 'components'), inApp('redux', 'services'), 'Reach state through a hook.'),
  zone(inApp('components'), inApp('screens', 'navigation'), 'Screens import components.'),
  zone(inApp('hooks'), inApp('screens', 'components', 'navigation'), 'Screens import hooks.'),
  zone(
    inApp('redux', 'services'),
    inApp('hooks', 'screens', 'components', 'navigation'),
    'Hooks import these.',
  ),
  zone(
    inApp('utils', 'constants'),
    inApp('redux', 'services', 'hooks', 'screens', 'components', 'navigation'),
    'These hold no state.',
  ),
];

const NOT_IN_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Collator'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'toReversed', 'toSpliced', 'localeCompare', 'groupBy'].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this, or answers differently on each system.' }));

const ON_PHONES = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'console'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'AbortController', 'URL'],
];
const BROWSER_ONLY = Object.keys(globals.browser).filter((name) => !ON_PHONES.includes(name));
const TESTS = ['**/__tests__/**', 'contract/**', 'app/test-utils/**', 'app/*.config.js', 'app/plugins/**'];

export default [
  { ignores: ['app/dist', 'app/android', 'app/ios', 'app/.expo', 'test-results', 'playwright-report'] },
  ...expo,
  prettier,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['app/**', 'rules/**'].map((folder) => `${folder}/*.{js,jsx}`),
    ignores: [...TESTS, '**/*.web.{js,jsx}'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', ...BROWSER_ONLY],
    },
  },
  {
    files: ['rules/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'Rules import only rules.' }] },
      ],
    },
  },
];
