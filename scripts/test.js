// `npm test` runs every part but the slow `install`; `npm test -- server app` runs those named.
import {findChromium} from '../testing/findChromium.js';
import {startPostgres} from '../testing/postgres.js';
import {listKinds} from './listKinds.js';
import {filesUnder} from './project.js';
import {buildIfNeeded, installIfNeeded} from './readiness.js';
import {runJest, runNodeTests} from './testRun/runners.js';

const INSTALL_TEST = 'scripts/install.test.js';
const ON_SQLITE = {TEST_DATABASE_URL: undefined};

const testsUnder = folder =>
  filesUnder(folder).filter(
    file => file.endsWith('.test.js') && file !== INSTALL_TEST,
  );

// CI installs both programs, so there a missing one is a fault.
const leftOut = reason => ({leftOut: reason, failed: process.env.CI ? 1 : 0});

const PARTS = {
  domain: () => runNodeTests(testsUnder('domain')),
  server: () => runNodeTests(testsUnder('server'), ON_SQLITE),
  postgres: async () => {
    if (process.env.TEST_DATABASE_URL) {
      return runNodeTests(testsUnder('server'));
    }
    const cluster = await startPostgres();
    if (!cluster) {
      return leftOut(
        'PostgreSQL is not installed, so the server was tested on SQLite only. Install it, or set TEST_DATABASE_URL.',
      );
    }
    return runNodeTests(testsUnder('server'), {
      TEST_DATABASE_URL: cluster.url,
    }).finally(cluster.stop);
  },
  app: () => runJest(ON_SQLITE),
  browser: async () => {
    if (!findChromium()) {
      return leftOut(
        'Chromium was not found, so no browser test ran. Install it, or set CHROMIUM_PATH.',
      );
    }
    await buildIfNeeded();
    return runNodeTests(testsUnder('e2e'), ON_SQLITE);
  },
  scripts: () => runNodeTests(testsUnder('scripts')),
  install: () => runNodeTests([INSTALL_TEST]),
};

const chosenParts = asked => {
  const names = Object.keys(PARTS);
  if (asked.length === 0) {
    return names.filter(name => name !== 'install');
  }
  const unknown = asked.find(name => name !== 'all' && !names.includes(name));
  if (unknown) {
    console.error(
      `No tests are called "${unknown}". Choose from: ${names.join(', ')}, all.`,
    );
    process.exit(2);
  }
  return asked.includes('all') ? names : asked;
};

const describe = ({passed = 0, failed = 0, skipped = 0}) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;

// Leaving through exit() lets the cluster and the temporary folders be removed.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(1));
}

const parts = chosenParts(process.argv.slice(2));
await installIfNeeded();
listKinds();

const total = {passed: 0, failed: 0, skipped: 0};
const summary = [];
for (const name of parts) {
  console.log(`\n=== ${name} ===`);
  const started = Date.now();
  const result = await PARTS[name]();
  const seconds = Math.round((Date.now() - started) / 1000);
  for (const key of Object.keys(total)) {
    total[key] += result[key] ?? 0;
  }
  summary.push(
    `${name.padEnd(9)}${result.leftOut ? `LEFT OUT. ${result.leftOut}` : `${describe(result)} (${seconds} s)`}`,
  );
}

console.log(['', ...summary, '', describe(total)].join('\n'));
process.exitCode = total.failed ? 1 : 0;
