// Each part of the tests, as jobs for one queue. The longest come first, so that the
// short ones fill the cores at the end.
import fs from 'node:fs';
import {findChromium} from '../../testing/findChromium.js';
import {startPostgres} from '../../testing/postgres.js';
import {filesUnder, inProject} from '../project.js';
import {runJest, runNodeTests, runScript} from './runners.js';

const INSTALL_TEST = 'scripts/install.test.js';
const ON_SQLITE = {TEST_DATABASE_URL: undefined};

const testsUnder = folder =>
  filesUnder(folder).filter(
    file => file.endsWith('.test.js') && file !== INSTALL_TEST,
  );

// Deals a folder's test files into `count` jobs of about the same size.
const nodeJobs = (folder, count, env) => {
  const sizeOf = file => fs.statSync(inProject(file)).size;
  const files = testsUnder(folder).sort((a, b) => sizeOf(b) - sizeOf(a));
  return Array.from({length: count}, (_, job) => {
    const share = files.filter((_file, index) => index % count === job);
    return () => runNodeTests(share, env);
  });
};

// Each gives its jobs, or the reason why it cannot run here.
export const PARTS = {
  app: () => [
    () => runJest(['ios', 'android'], ON_SQLITE),
    () => runJest(['node'], ON_SQLITE),
  ],
  phones: () => [() => runScript('scripts/phones/check.js')],
  browser: () =>
    findChromium()
      ? nodeJobs('e2e', 2, ON_SQLITE)
      : 'Chromium was not found, so no browser test ran. Install it, or set CHROMIUM_PATH.',
  install: () => [() => runNodeTests([INSTALL_TEST])],
  postgres: async () => {
    const url = process.env.TEST_DATABASE_URL ?? (await startPostgres())?.url;
    return url
      ? nodeJobs('server', 2, {TEST_DATABASE_URL: url})
      : 'PostgreSQL is not installed, so the server was tested on SQLite only. Install it, or set TEST_DATABASE_URL.';
  },
  server: () => nodeJobs('server', 3, ON_SQLITE),
  scripts: () => nodeJobs('scripts', 1),
  domain: () => nodeJobs('domain', 1),
};
