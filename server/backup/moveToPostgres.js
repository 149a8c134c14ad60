// Moves a stopped SQLite installation to PostgreSQL. Nothing is lost on the way,
// so unlike after a restore, devices carry on where they were.
import fs from 'node:fs/promises';
import {sql} from 'kysely';
import {migrate} from '../db/migrate.js';
import {sqliteFileIn} from '../db/open.js';
import {demandSqliteIn, withDatabase} from './databases.js';
import {fillInstallation} from './fillInstallation.js';

// What a running server saved after the copy would be left behind.
const takeForOurselves = async (db, dialect) => {
  try {
    for (const statement of [
      sql`pragma busy_timeout = 0`,
      sql`pragma locking_mode = exclusive`,
      sql`begin exclusive`,
      sql`commit`,
    ]) {
      await statement.execute(db);
    }
  } catch (error) {
    throw error.code === 'SQLITE_BUSY'
      ? new Error('The SQLite database is in use. Stop the server first.')
      : error;
  }
  await migrate(db, dialect);
};

export const moveToPostgres = async (settings, fromDir, onProgress) => {
  if (!settings.databaseUrl) {
    throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  }
  await demandSqliteIn(fromDir);
  const result = await withDatabase(
    {dataDir: fromDir, prepare: takeForOurselves},
    source =>
      fillInstallation(settings, {...source, folder: fromDir}, onProgress),
  );
  // A start without DATABASE_URL must not carry on from the old rows.
  const keptAs = `${sqliteFileIn(fromDir)}.moved`;
  await fs.rename(sqliteFileIn(fromDir), keptAs);
  return {...result, keptAs};
};
