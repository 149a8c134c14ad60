// Things that a node:test test has made, undone in reverse when it ends.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterEach} from 'node:test';
import {readSettings} from '../server/settings.js';
import {startServer} from '../server/start.js';
import {makeInstallation} from './server.js';

const undoings = [];

afterEach(async () => {
  while (undoings.length) {
    await undoings.pop()();
  }
});

// For anything with a `stop`.
export const stoppedAfter = async starting => {
  const started = await starting;
  undoings.push(() => started?.stop());
  return started;
};

export const temporaryFolder = () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'field-service-'));
  undoings.push(() => fs.rmSync(folder, {recursive: true, force: true}));
  return folder;
};

// Gives its settings.
export const emptyInstallation = async options => {
  const {env, remove} = await makeInstallation(options);
  undoings.push(remove);
  return env;
};

// A server in this process, on an installation that is already there.
export const serveInstallation = async (env, clock) => {
  const log = {info: () => {}, error: console.error};
  const {url, server} = await stoppedAfter(
    startServer(readSettings(env), {log, clock}),
  );
  return {url, server, dataDir: env.DATA_DIR};
};

export const installationOf = ({settings}) => ({
  PORT: '0',
  DATA_DIR: settings.dataDir,
  DATABASE_URL: settings.databaseUrl ?? undefined,
});
