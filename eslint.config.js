// React Native's rules for all code, and the project's own: which folder may
// import which, and which globals each kind of file can count on.
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';
import {PHONE_GLOBALS} from './scripts/phones/phoneGlobals.js';

const TESTS = ['**/*.test.js'];

const named = names =>
  Object.fromEntries(names.map(name => [name, 'readonly']));

// React Native's config declares `document`, `window` and `process` everywhere.
const withoutGlobals = config =>
  config.languageOptions
    ? {...config, languageOptions: {...config.languageOptions, globals: {}}}
    : config;

const appFolders = (names, message) => ({
  regex: `^(~|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`,
  message,
});

const NOT_IN_THE_APP = [
  {
    regex: '^(\\.\\./)+(server|testing)/',
    message: 'The app reaches the server over HTTP only.',
  },
  {regex: '^node:', message: 'A phone has no Node modules.'},
  {
    regex: '^lucide-react-native(/icons)?$',
    message: 'Import one icon: lucide-react-native/icons/house.',
  },
];

const BARE_MODAL = {
  regex: '^react-native$',
  importNames: ['Modal'],
  message: 'iOS refuses a second Modal. Use a Sheet or ModalLayer.',
};

const INTERFACE = ['screens', 'routes', 'components'];

const appImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [...NOT_IN_THE_APP, BARE_MODAL, ...patterns]},
    ],
  },
});

const COLOUR = '/#([0-9a-f]{6}|[0-9a-f]{8}|[0-9a-f]{3})\\b|\\b(rgb|hsl)a?\\(/i';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  ':matches(Property[key.name=/colou?r$/i], JSXAttribute[name.name=/colou?r$/i]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y|orange|yellow)$/]',
].map(selector => ({selector, message: 'Take colours from the theme.'}));

const CLOCK_READS = [
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="moment"][arguments.length=0]',
].map(selector => ({selector, message: 'A rule is given the time.'}));

export default [
  {
    ignores: ['android', 'ios', 'dist', 'data', 'shots', 'coverage'],
  },
  // ESLint's own parser is quicker than Babel's, and refuses type annotations.
  ...reactNative
    .filter(config => !config.plugins?.['ft-flow'])
    .map(withoutGlobals),
  {languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}}},
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-unreachable': 'error',
      // As a warning it would not run under --quiet, and JSX would count as no use.
      'react/jsx-uses-vars': 'error',
      'no-dupe-keys': 'error',
      'prefer-const': 'error',
      // `void promise` and `== null` are both deliberate.
      'no-void': 'off',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'react/no-unstable-nested-components': ['warn', {allowAsProps: true}],
    },
  },
  {
    // React's rules are the slowest, and these folders do not use it.
    files: ['domain/**', 'server/**', 'scripts/**', 'e2e/**'],
    rules: Object.fromEntries(
      Object.keys(Object.assign({}, ...reactNative.map(({rules}) => rules)))
        .filter(name => /^@?react/.test(name))
        .map(name => [name, 'off']),
    ),
  },

  {
    ignores: ['src/**', 'domain/**', 'index.js'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {sourceType: 'commonjs', globals: globals.node},
  },
  {
    files: ['domain/**/*.test.js'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {
    files: ['src/**', 'index.js'],
    languageOptions: {globals: named(PHONE_GLOBALS)},
  },
  {
    // Browser tests and benchmarks hand functions to the page.
    files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/**', 'testing/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['src/**/*.test.js', 'testing/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },

  appImports(['src/**']),
  appImports(
    ['src/screens/**', 'src/components/**', 'src/routes/**'],
    appFolders(['sync', 'services', 'redux'], 'Go through a hook.'),
    {regex: '/useDevice$', message: 'Go through a hook that does one job.'},
  ),
  // A hook that one feature uses sits beside its screens.
  appImports(['src/screens/**/use*.js']),
  appImports(
    ['src/hooks/**'],
    appFolders(['screens', 'routes'], 'Screens import hooks, not the reverse.'),
  ),
  appImports(
    ['src/sync/**'],
    appFolders([...INTERFACE, 'hooks'], 'The sync engine runs outside React.'),
  ),
  appImports(
    ['src/services/**', 'src/redux/**', 'src/native/**'],
    appFolders(
      ['screens', 'routes', 'hooks', 'sync'],
      'This folder sits below hooks and sync.',
    ),
  ),
  {
    files: ['server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^~|^(\\.\\./)+src/',
              message: 'Share code through domain/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(~|node:|react|(\\.\\./)+(src|server|testing|web)/)',
              message: 'Rules run on phones and on the server alike.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', ...CLOCK_READS],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TESTS],
    rules: {'no-restricted-syntax': ['error', ...COLOUR_LITERALS]},
  },
];
