// Runs a command against the installation, without serving it.
import {readSettings} from '../settings.js';

export const withServer = async work => {
  const {openServer} = await import('../open.js');
  const server = await openServer(readSettings(process.env));
  await work(server).finally(() => {
    server.watcher.stop();
    return server.db.destroy();
  });
};
