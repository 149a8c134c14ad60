// Every route, query, worker and command is handed this one object.
import {createWatcher} from './changes/watcher.js';
import {systemClock} from './clock.js';
import {openDatabase, openForServing} from './db/open.js';
import {createMailer} from './mail/mailer.js';

// A command brings its own way to `prepare` the database.
export const openServer = async (
  settings,
  {clock = systemClock, log = console, prepare} = {},
) => {
  const db = await (prepare
    ? openDatabase(settings, log, prepare)
    : openForServing(settings, log));
  const server = {settings, clock, log, db};
  server.watcher = createWatcher(server);
  server.mailer = createMailer(server);
  return server;
};
