// Installs the package as an operator would. It needs the npm registry.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {launch} from '../testing/launch.js';
import {filesUnder, inProject, readJson, ROOT} from './project.js';

const {name, version} = readJson('package.json');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'install-'));
const folder = label =>
  fs.mkdirSync(path.join(scratch, label), {recursive: true});
const prebuilds = folder('prebuilds');
const hooks = folder('hooks');

const run = async (cwd, command, ...args) => {
  const env = {
    ...process.env,
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
    npm_config_better_sqlite3_local_prebuilds: prebuilds,
    GIT_CONFIG_COUNT: '1',
    GIT_CONFIG_KEY_0: 'core.hooksPath',
    GIT_CONFIG_VALUE_0: hooks,
  };
  return (await promisify(execFile)(command, args, {cwd, env})).stdout;
};

// better-sqlite3's installer takes a prebuilt binary from this folder before it
// downloads or compiles one. Offering the one built here saves minutes.
before(() => {
  const addon = 'node_modules/better-sqlite3';
  const release = `v${readJson(`${addon}/package.json`).version}-node-v${process.versions.modules}`;
  const archive = `${prebuilds}/better-sqlite3-${release}-${process.platform}-${process.arch}.tar.gz`;
  return run(
    inProject(addon),
    'tar',
    '-czf',
    archive,
    'build/Release/better_sqlite3.node',
  );
});

// npm installs all 1,400 packages in its clone of a git URL. Most are lent from here as hard
// links, but not those that the install writes to, nor the tools that it must bring itself.
const NOT_LENT = [
  '.bin',
  '.package-lock.json',
  '@bam.tech',
  'better-sqlite3',
  'patch-package',
  'vite',
];
before(() =>
  fs.writeFileSync(
    path.join(hooks, 'post-checkout'),
    `#!/bin/sh
cp -RPl '${inProject('node_modules')}' . 2>/dev/null || rm -rf node_modules
rm -rf ${NOT_LENT.map(each => `node_modules/${each}`).join(' ')}
`,
    {mode: 0o755},
  ),
);

after(() => fs.rmSync(scratch, {recursive: true}));

// A repository of the files as they are now, with nothing installed or built.
const commitSources = async () => {
  const repository = folder('repository');
  const listing = await run(
    ROOT,
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  );
  for (const file of listing
    .split('\0')
    .filter(each => each && fs.existsSync(inProject(each)))) {
    fs.cpSync(inProject(file), path.join(repository, file));
  }
  const git = (...args) =>
    run(
      repository,
      'git',
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
      '-c',
      'commit.gpgsign=false',
      ...args,
    );
  await git('init');
  await git('add', '--all');
  await git('commit', '--message=Sources');
  return repository;
};

const assertServes = async ({command, installed}) => {
  const cwd = fs.mkdtempSync(path.join(scratch, 'work-'));
  assert.equal((await run(cwd, command, '--version')).trim(), version);
  assert.match(await run(cwd, command, '--help'), new RegExp(`Usage: ${name}`));

  const files = filesUnder(installed);
  assert.deepEqual(
    files.filter(file =>
      /node_modules\/(react|react-native|vite)\/package\.json$/.test(file),
    ),
    [],
  );
  for (const font of filesUnder('src/assets/fonts')) {
    assert.ok(
      files.some(file => file.endsWith(`${name}/${font}`)),
      font,
    );
  }

  const {url, stop} = await launch(command, [], {cwd, dataDir: 'data'});
  try {
    assert.equal((await fetch(`${url}/health`)).status, 200);
    const page = await (await fetch(url)).text();
    const script = await fetch(
      url + page.match(/src="(\/app\/assets\/[^"]+)"/)[1],
    );
    assert.match(script.headers.get('content-type'), /javascript/);
    assert.ok((await script.text()).length > 100_000);
  } finally {
    await stop();
  }
  assert.ok(fs.existsSync(path.join(cwd, 'data')));
};

test('the tarball installs a command that serves the API and the app', async () => {
  const prefix = folder('from-tarball');
  await run(ROOT, 'npm', 'pack', '--pack-destination', scratch);
  await run(
    prefix,
    'npm',
    'install',
    '--global',
    '--prefix',
    prefix,
    path.join(scratch, `${name}-${version}.tgz`),
  );
  await assertServes({
    command: path.join(prefix, 'bin', name),
    installed: path.join(prefix, 'lib'),
  });
});

test('a git URL does the same', async () => {
  const prefix = folder('from-git');
  fs.writeFileSync(path.join(prefix, 'package.json'), '{}');
  // The server's dependencies are the tarball's, which have just been resolved and unpacked.
  const unpacked = `${scratch}/from-tarball/lib/node_modules/${name}/node_modules`;
  if (fs.existsSync(unpacked)) {
    fs.renameSync(unpacked, path.join(prefix, 'node_modules'));
  }
  await run(
    prefix,
    'npm',
    'install',
    `git+${pathToFileURL(await commitSources())}`,
  );
  await assertServes({
    command: path.join(prefix, 'node_modules/.bin', name),
    installed: prefix,
  });
});
