// A real server in this process, on a database of its own, with a clock that a
// test can move. TEST_DATABASE_URL puts it on PostgreSQL.
import {randomUUID} from 'node:crypto';
import {AsyncLocalStorage} from 'node:async_hooks';
import diagnostics from 'node:diagnostics_channel';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {sql} from 'kysely';
import {openDatabase, sqliteFileIn} from '../server/db/open.js';
import {readSettings} from '../server/settings.js';
import {startServer} from '../server/start.js';

export const ON_POSTGRES = !!process.env.TEST_DATABASE_URL;

// For a test that would say the same on either database.
export const ON_SQLITE_ONLY = {
  skip: ON_POSTGRES && 'the database plays no part',
};

const onCluster = async statement => {
  const {default: pg} = await import('pg');
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

// The settings (`env`) of an installation, empty or a `copyOf` another, and the way to `remove` it.
export const makeInstallation = async ({
  onPostgres = ON_POSTGRES,
  copyOf,
} = {}) => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-service-'));
  const env = {PORT: '0', DATA_DIR: dataDir, STOP_SECONDS: '1'};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await onCluster(
      `create database ${name} template ${copyOf?.name ?? 'default'}`,
    );
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.pathname = name;
    env.DATABASE_URL = url.href;
  } else if (copyOf) {
    fs.writeFileSync(sqliteFileIn(dataDir), copyOf.bytes);
  }
  const remove = async () => {
    fs.rmSync(dataDir, {recursive: true, force: true});
    if (env.DATABASE_URL) {
      await onCluster(`drop database ${name} with (force)`);
    }
  };
  return {env, name, remove};
};

const makeTemplate = async () => {
  const {env, name, remove} = await makeInstallation();
  await (await openDatabase(readSettings(env))).destroy();
  if (ON_POSTGRES) {
    process.once('beforeExit', remove);
    return {name};
  }
  const bytes = fs.readFileSync(sqliteFileIn(env.DATA_DIR));
  await remove();
  return {bytes};
};

let template;

// The migrations run once in a process, and their result is copied.
export const migratedInstallation = async () =>
  makeInstallation({copyOf: await (template ??= makeTemplate())});

// It keeps ticking after it is set.
const movableClock = startAt => {
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset).toISOString(),
    advance: ms => {
      offset += ms;
    },
    set: instant => {
      offset = Date.parse(instant) - Date.now();
    },
  };
  if (startAt) {
    clock.set(startAt);
  }
  return clock;
};

// The rules run only when a test calls `dueWork.look`. Their timer would fire in whichever test was slow.
const startWithRulesPaused = async (...given) => {
  const running = await startServer(...given);
  const {look, start, stop} = running.server.dueWork;
  await stop();
  let last = Promise.resolve();
  running.server.dueWork.look = () =>
    (last = last.then(start).then(look).then(stop));
  return running;
};

// `joins` is the `env` of an installation that several servers share, and that outlives them.
export const startTestServer = async ({env, startAt, joins} = {}) => {
  const installation = joins ? {env: joins} : await migratedInstallation();
  const clock = movableClock(startAt);
  const logged = [];
  const log = {
    info: line => logged.push(line),
    error: line => {
      logged.push(line);
      console.error(line);
    },
  };
  const settings = {
    ...readSettings({...installation.env, ...env}),
    ...(process.env.TEST_APP_DIR && {appDir: process.env.TEST_APP_DIR}),
  };
  let running = await startWithRulesPaused(settings, {clock, log});
  const {url} = running;
  const halt = async () => {
    await running?.stop();
    running = null;
  };
  return {
    url,
    clock,
    logged,
    settings,
    dataDir: settings.dataDir,
    get server() {
      return running.server;
    },
    get app() {
      return running.app;
    },
    sql: async text => (await sql.raw(text).execute(running.server.db)).rows,
    // No mail is under way during `work`, however long that takes.
    withMailPaused: async work => {
      const {mailer} = running.server;
      await mailer.stop();
      return work().finally(mailer.start);
    },
    // `halt` and `resume` keep the data and the address.
    halt,
    resume: async () => {
      const port = Number(new URL(url).port);
      running = await startWithRulesPaused({...settings, port}, {clock, log});
    },
    stop: async () => {
      await halt();
      await installation.remove?.();
    },
  };
};

// `alter(fastify)` gets the server's Fastify before any route is added.
export const startServerWith = async alter => {
  // Another file of this process may be starting a server too.
  const ours = new AsyncLocalStorage();
  const listener = ({fastify}) => ours.getStore() && alter(fastify);
  diagnostics.subscribe('fastify.initialization', listener);
  return ours.run(true, startTestServer).finally(() => {
    diagnostics.unsubscribe('fastify.initialization', listener);
    // It would slow every promise from here on.
    ours.disable();
  });
};
