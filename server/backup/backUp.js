// A backup is a folder: the rows as one SQLite file, whichever database they came
// from, and the files beside it. It is made while the server runs.
import fs from 'node:fs/promises';
import {migrate, releaseOf} from '../db/migrate.js';
import {sqliteFileIn} from '../db/open.js';
import {syncFolder} from '../files/store.js';
import {copyFiles, storedFilesIn} from './copyFiles.js';
import {copyRows} from './copyRows.js';
import {
  backupFileIn,
  demandSqliteIn,
  withDatabase,
  withScratchFolder,
} from './databases.js';

const keysOf = files => new Set(files.map(file => file.storageKey));

// Files go both before the rows and after them, so that neither a delete nor an
// upload during a long backup leaves a row without its file.
const copyEverything = async (source, copy, sendFiles, onProgress) => {
  const early = await storedFilesIn(source.db);
  const earlyFaults = await sendFiles(early);
  await copy.db.transaction().execute(tx => copyRows(source, tx, onProgress));
  const named = await storedFilesIn(copy.db);
  const [copied, needed] = [early, named].map(keysOf);
  const faults = [
    ...earlyFaults.filter(file => needed.has(file.storageKey)),
    ...(await sendFiles(named.filter(file => !copied.has(file.storageKey)))),
  ];
  return {faults};
};

export const backUp = async (settings, folder, onProgress) => {
  if ((await fs.readdir(folder).catch(() => [])).length) {
    throw new Error(`${folder} is not empty. Give each backup a new folder.`);
  }
  if (!settings.databaseUrl) {
    await demandSqliteIn(settings.dataDir);
  }
  const sendFiles = files =>
    copyFiles(files, settings.dataDir, folder, onProgress);
  // Nothing is upgraded, so a backup made before an upgrade can undo it.
  return withDatabase({...settings, prepare: releaseOf}, async source => {
    const release = await releaseOf(source.db);
    const prepare = (db, dialect) => migrate(db, dialect, release);
    return withScratchFolder(folder, async dataDir => {
      const result = await withDatabase({dataDir, prepare}, copy =>
        copyEverything(source, copy, sendFiles, onProgress),
      );
      // Last, so that a backup that was cut short is never taken for a whole one.
      await fs.chmod(sqliteFileIn(dataDir), 0o600);
      await fs.rename(sqliteFileIn(dataDir), backupFileIn(folder));
      await syncFolder(folder);
      return result;
    });
  });
};
