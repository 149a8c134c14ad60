// Puts the server together, starts it, and gives the way to stop it.
import {createWatcher} from './changes/watcher.js';
import {systemClock} from './clock.js';
import {openDatabase} from './db/open.js';
import {buildApp} from './http/app.js';
import {createMailer} from './mail/mailer.js';

export const startServer = async (
  settings,
  {clock = systemClock, log = console} = {},
) => {
  const db = await openDatabase(settings, log);
  // Every route, query and worker is handed this one object.
  const server = {settings, clock, log, db};
  server.watcher = createWatcher(server);
  server.mailer = createMailer(server);
  const app = await buildApp(server);
  app.addHook('preClose', async () => server.watcher.stop());
  const stop = async () => {
    await app.close();
    await server.mailer.stop();
    await db.destroy();
  };
  try {
    const url = await app.listen({host: settings.host, port: settings.port});
    server.publicUrl = settings.publicUrl ?? url;
    server.mailer.start();
    return {server, app, url, stop};
  } catch (error) {
    await stop();
    throw error;
  }
};
