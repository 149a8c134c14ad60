// The app's tests run once as iOS and once as Android. Those that draw nothing and
// touch no phone ability run once, in plain Node.
const path = require('node:path');
const preset = require('@react-native/jest-preset');

const packageFolder = name => path.join(__dirname, 'node_modules', name);

// Packages that are published as ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'fontkit',
  'dfa',
  'unicode-[^/]*',
  '@exodus',
];

const TRANSFORMER = '<rootDir>/testing/jest/transformer.cjs';

// Reading a global in Jest's sandbox is a call into Node, so each module is handed these.
// No module may then declare one of these names, which rules out Symbol.
const BUSY_GLOBALS = [
  'Object',
  'Array',
  'Math',
  'JSON',
  'String',
  'Number',
  'Set',
  'WeakMap',
  'Reflect',
  'Error',
  'Date',
];

const IN_PLAIN_NODE = [
  'src/sync/.*',
  'src/(theme|utils)/.*',
  'src/screens/billing/(billingSteps|invoiceForm)',
  'src/screens/payments/receivingRules',
  'src/screens/quotes/quoteSteps',
  'src/screens/dashboard/figures/.*',
  'src/screens/time/.*',
].map(files => `${files}\\.test\\.js$`);

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/testing/jest'],
  testEnvironment: '<rootDir>/testing/jest/environment.cjs',
  sandboxInjectedGlobals: BUSY_GLOBALS,
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': TRANSFORMER,
    '\\.mjs$': TRANSFORMER,
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^~domain/(.*)$': '<rootDir>/domain/$1',
    '^~(.*)$': '<rootDir>/src/$1',
    // Node's HTTP adapter, so that a test can reach a real server.
    '^axios$': `${packageFolder('axios')}/dist/node/axios.cjs`,
    '^uuid$': `${packageFolder('uuid')}/dist/cjs/index.js`,
    '^lucide-react-native/icons/(.*)$': `${packageFolder('lucide-react-native')}/dist/cjs/icons/$1.js`,
  },
};

const phoneProject = platform => ({
  ...preset,
  ...shared,
  displayName: platform,
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  setupFiles: [...preset.setupFiles, '<rootDir>/testing/jest/libraries.js'],
  setupFilesAfterEnv: [
    '<rootDir>/testing/jest/presetSavings.js',
    '<rootDir>/testing/jest/patience.js',
  ],
  testMatch: ['**/*.test.js'],
  // src/wholeApp.test.js runs each .app.test.js.
  testPathIgnorePatterns: [...IN_PLAIN_NODE, '\\.app\\.test\\.js$'],
});

module.exports = {
  testTimeout: 120000,
  globalTeardown: '<rootDir>/testing/jest/idleServers.cjs',
  projects: [
    phoneProject('ios'),
    phoneProject('android'),
    {
      ...shared,
      displayName: 'node',
      testRegex: IN_PLAIN_NODE,
    },
  ],
};
