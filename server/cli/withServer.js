// Runs a command against the installation, without serving it.
import {demandSqliteIn} from '../backup/databases.js';
import {migrate, releaseOf} from '../db/migrate.js';
import {readSettings} from '../settings.js';

const upgradeExisting = (db, dialect) =>
  releaseOf(db).then(() => migrate(db, dialect));

// A mistyped setting must not make an empty database, which would report nothing to do.
export const withServer = async work => {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    await demandSqliteIn(settings.dataDir);
  }
  const {openServer} = await import('../open.js');
  const server = await openServer(settings, {prepare: upgradeExisting});
  await work(server).finally(() => {
    server.watcher.stop();
    return server.db.destroy();
  });
};
