// Puts the server together, starts it, and gives the way to stop it.
import {createWatcher} from './changes/watcher.js';
import {systemClock} from './clock.js';
import {openDatabase} from './db/open.js';
import {buildApp} from './http/app.js';
import {closeGently} from './http/closing.js';
import {createMailer} from './mail/mailer.js';

// Every route, query and worker is handed this one object.
export const openServer = async (
  settings,
  {clock = systemClock, log = console} = {},
) => {
  const db = await openDatabase(settings, log);
  const server = {settings, clock, log, db};
  server.watcher = createWatcher(server);
  server.mailer = createMailer(server);
  return server;
};

export const startServer = async (settings, parts) => {
  const server = await openServer(settings, parts);
  let app;
  const stop = async () => {
    server.watcher.stop();
    await Promise.all([
      app && closeGently(app, settings.stopSeconds),
      server.mailer.stop(),
    ]);
    await server.db.destroy();
  };
  try {
    app = await buildApp(server);
    const url = await app.listen({host: settings.host, port: settings.port});
    server.publicUrl = settings.publicUrl ?? url;
    server.mailer.start();
    return {server, app, url, stop};
  } catch (error) {
    await stop();
    throw error;
  }
};
