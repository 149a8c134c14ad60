// Runs make.js the way that the sync engine's tests are run.
const {projects, testTimeout} = require('../../jest.config.cjs');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  testTimeout,
  rootDir: '../..',
  roots: ['<rootDir>/testing/releases'],
  testRegex: '/make\\.js$',
};
