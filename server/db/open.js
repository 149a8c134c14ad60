// Opens SQLite, or PostgreSQL when DATABASE_URL is set, and brings it up to date.
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, PostgresDialect, SqliteDialect} from 'kysely';
import {teachDeadlines} from './deadline.js';
import {migrate} from './migrate.js';
import {KEPT_STATEMENTS} from './prepared.js';

export const sqliteFileIn = dataDir => path.join(dataDir, 'database.sqlite');

const sqliteDialect = (dataDir, {readonly = false} = {}) => {
  const database = new Sqlite(sqliteFileIn(dataDir), {readonly});
  if (!readonly) {
    database.pragma('journal_mode = WAL');
    // WAL alone does not sync at commit.
    database.pragma('synchronous = FULL');
  }
  teachDeadlines(database);
  const prepare = database.prepare.bind(database);
  const kept = new Map();
  database.prepare = text => {
    if (KEPT_STATEMENTS.has(text) && !kept.has(text)) {
      kept.set(text, prepare(text));
    }
    return kept.get(text) ?? prepare(text);
  };
  return new SqliteDialect({database});
};

// DATABASE_URL may give others, as in `?statement_timeout=60000`.
const TIMEOUTS_MS = {
  statement_timeout: 30000,
  lock_timeout: 25000,
  idle_in_transaction_session_timeout: 60000,
};

// The driver is loaded only where it is used.
const postgresDialect = (...options) =>
  new PostgresDialect({
    pool: async () =>
      (await import('./postgresClient.js')).openPool(...options),
  });

export const openDatabase = async (
  {dataDir, databaseUrl},
  log = console,
  prepare = migrate,
) => {
  fs.mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl, log)
      : sqliteDialect(dataDir),
  });
  try {
    await prepare(db, {isPostgres: !!databaseUrl});
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

// An upgrade or an operator's command takes as long as it needs. Requests do not.
export const openForServing = async (settings, log) => {
  const upgraded = await openDatabase(settings, log);
  if (!settings.databaseUrl) {
    return upgraded;
  }
  await upgraded.destroy();
  return new Kysely({
    dialect: postgresDialect(settings.databaseUrl, log, TIMEOUTS_MS),
  });
};

// Gives `work` the database as it stands at one moment, on a connection of its own.
export const readSnapshot = async ({dataDir, databaseUrl}, work) => {
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl, console, TIMEOUTS_MS)
      : sqliteDialect(dataDir, {readonly: true}),
  });
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(work)
    .finally(() => db.destroy());
};
