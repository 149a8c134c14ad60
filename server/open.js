// Every route, query, worker and command is handed this one object.
import {sessionFinder} from './accounts/sessionFinder.js';
import {sharedReads} from './changes/sharedReads.js';
import {createWatcher} from './changes/watcher.js';
import {systemClock} from './clock.js';
import {openDatabase, openForServing} from './db/open.js';
import {createMailer} from './mail/mailer.js';
import {takingTurns} from './workers/turns.js';

// A command brings its own way to `prepare` the database.
export const openServer = async (
  settings,
  {clock = systemClock, log = console, prepare} = {},
) => {
  const db = await (prepare
    ? openDatabase(settings, log, prepare)
    : openForServing(settings, log));
  const server = {settings, clock, log, db};
  // A business's writes wait for each other here, where they hold no connection.
  server.inWritingTurn = takingTurns({each: settings.databaseUrl ? 3 : 1});
  server.findSession = sessionFinder(db);
  server.shareRead = sharedReads();
  server.watcher = createWatcher(server);
  server.mailer = createMailer(server);
  return server;
};
