// Installs and builds whatever a clone still lacks.
import fs from 'node:fs';
import {listKinds} from './listKinds.js';
import {filesUnder, inProject, readJson, succeeds} from './project.js';

const INSTALLED_LOCK = 'node_modules/.package-lock.json';
const SQLITE_ADDON =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
const BUILT_PAGE = 'dist/app/index.html';
const APP_SOURCES = ['src', 'domain', 'web'];

const exists = file => fs.existsSync(inProject(file));
const changedAt = file => fs.statSync(inProject(file)).mtimeMs;

// Progress goes to stderr, since `npm pack` prints its result on stdout.
const npm = async (announcement, ...args) => {
  console.error(announcement);
  const options = {
    shell: process.platform === 'win32',
    stdio: ['ignore', 2, 2],
  };
  if (!(await succeeds('npm', args, options))) {
    console.error(`"npm ${args.join(' ')}" failed. Its reason is above.`);
    process.exit(1);
  }
};

// Compares versions, not file dates, which a checkout changes for no reason.
const packagesAreInstalled = () => {
  if (!exists(INSTALLED_LOCK)) {
    return false;
  }
  const installed = readJson(INSTALLED_LOCK).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, wanted]) =>
      folder === '' ||
      wanted.optional ||
      installed[folder]?.version === wanted.version,
  );
};

export const installIfNeeded = async () => {
  if (!packagesAreInstalled()) {
    await npm(
      'Installing packages. The first time takes a few minutes.',
      'ci',
      '--include=dev',
      '--no-audit',
      '--no-fund',
    );
  }
  if (!exists(SQLITE_ADDON)) {
    await npm(
      'Building SQLite.',
      'rebuild',
      'better-sqlite3',
      '--ignore-scripts=false',
    );
  }
};

const appIsBuilt = () => {
  if (!exists(BUILT_PAGE)) {
    return false;
  }
  const builtAt = changedAt(BUILT_PAGE);
  return ['package.json', ...APP_SOURCES, ...APP_SOURCES.flatMap(filesUnder)]
    .filter(file => !file.endsWith('.test.js'))
    .every(file => changedAt(file) <= builtAt);
};

export const buildIfNeeded = async () => {
  listKinds();
  if (!appIsBuilt()) {
    await npm('Building the app for browsers.', 'run', 'build');
  }
};
