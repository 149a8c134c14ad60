// Every route, query, worker and command is handed this one object.
import {createWatcher} from './changes/watcher.js';
import {systemClock} from './clock.js';
import {openDatabase} from './db/open.js';
import {createMailer} from './mail/mailer.js';

export const openServer = async (
  settings,
  {clock = systemClock, log = console, prepare} = {},
) => {
  const db = await openDatabase(settings, log, prepare);
  const server = {settings, clock, log, db};
  server.watcher = createWatcher(server);
  server.mailer = createMailer(server);
  return server;
};
