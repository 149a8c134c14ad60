// Starts the server, and gives the way to stop it.
import {buildApp} from './http/app.js';
import {closeGently} from './http/closing.js';
import {openServer} from './open.js';
import {createDueWork} from './reminders/dueWork.js';

export const startServer = async (settings, parts) => {
  const server = await openServer(settings, parts);
  server.dueWork = createDueWork(server);
  let app;
  const stop = async () => {
    server.watcher.stop();
    await Promise.all([
      app && closeGently(app, settings.stopSeconds),
      server.dueWork.stop(),
      server.mailer.stop(),
    ]);
    server.hasStopped = true;
    await server.db.destroy();
  };
  try {
    app = await buildApp(server);
    const url = await app.listen({host: settings.host, port: settings.port});
    server.publicUrl = settings.publicUrl ?? url;
    server.mailer.start();
    server.dueWork.start();
    return {server, app, url, stop};
  } catch (error) {
    await stop();
    throw error;
  }
};
