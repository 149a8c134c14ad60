// Copies a database and its files into an installation that nobody has used.
import {copyFiles, storedFilesIn} from './copyFiles.js';
import {copyRows, countRows} from './copyRows.js';
import {withDatabase} from './databases.js';

const demandUnused = async (db, {databaseUrl, dataDir}) => {
  if (await countRows(db, 'users')) {
    const remedy = databaseUrl
      ? 'Give DATABASE_URL a new, empty database.'
      : `Stop the server and move ${dataDir} aside, or give another DATA_DIR.`;
    throw new Error(
      `This database already has accounts, so nothing was changed. ${remedy}`,
    );
  }
};

// `source` is `{db, isPostgres, folder}`. The rows and `finish` are one
// transaction, after the files, so a run that is cut short can simply be repeated.
export const fillInstallation = (settings, source, onProgress, finish) =>
  withDatabase(settings, async ({db}) => {
    const {dataDir} = settings;
    await demandUnused(db, settings);
    const files =
      source.folder === dataDir ? [] : await storedFilesIn(source.db);
    const faults = await copyFiles(files, source.folder, dataDir, onProgress);
    return db.transaction().execute(async tx => {
      await demandUnused(tx, settings);
      await copyRows(source, tx, onProgress);
      return {faults, ...(await finish?.(tx))};
    });
  });
