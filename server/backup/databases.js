// Opening the two ends of a copy.
import fs from 'node:fs/promises';
import path from 'node:path';
import {openDatabase, sqliteFileIn} from '../db/open.js';

// Not the live database's name, so that no server is started on a backup by mistake.
export const backupFileIn = folder => path.join(folder, 'backup.sqlite');

export const demandFile = (file, message) =>
  fs.access(file).catch(error => {
    throw error.code === 'ENOENT' ? new Error(message) : error;
  });

export const demandSqliteIn = dataDir =>
  demandFile(
    sqliteFileIn(dataDir),
    `There is no SQLite database in ${dataDir}. Check DATA_DIR.`,
  );

// `prepare` takes the place of the upgrade to this release.
export const withDatabase = async ({prepare, ...settings}, work) => {
  const db = await openDatabase(settings, console, prepare);
  try {
    return await work({db, isPostgres: !!settings.databaseUrl});
  } finally {
    await db.destroy();
  }
};

// A folder for a SQLite database on the way, on the same disk as `parent`.
export const withScratchFolder = async (parent, work) => {
  await fs.mkdir(parent, {recursive: true, mode: 0o700});
  const folder = await fs.mkdtemp(path.join(parent, 'unfinished-'));
  try {
    return await work(folder);
  } finally {
    await fs.rm(folder, {recursive: true});
  }
};
