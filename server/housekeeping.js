// Chores that run at start and every hour. Any number of processes may run them at once.
import {sql} from 'kysely';
import {HOUR_MS} from '../domain/calendar/calendar.js';
import {removeUnconfirmed} from './accounts/unconfirmed.js';
import {databaseOf} from './db/prepared.js';
import {finishRemovals} from './files/removals.js';
import {sweepIncoming} from './files/store.js';

const EXPIRY = {
  sessions: 'expiresAt',
  tickets: 'expiresAt',
  quoteLinks: 'expiresAt',
  throttles: 'endsAt',
  deletedDocuments: 'expiresAt',
};

const removeExpired = async ({db, clock}) => {
  for (const [table, column] of Object.entries(EXPIRY)) {
    await db.deleteFrom(table).where(column, '<', clock.now()).execute();
  }
};

// SQLite chooses indexes well only if it is asked to study tables that have grown.
const refreshStatistics = async ({db}) =>
  databaseOf(db) === 'sqlite' && sql`pragma optimize = 0x10002`.execute(db);

const CHORES = [
  removeExpired,
  removeUnconfirmed,
  sweepIncoming,
  finishRemovals,
  refreshStatistics,
];

export const startHousekeeping = (app, server) => {
  const doChores = async () => {
    for (const chore of CHORES) {
      await chore(server).catch(error =>
        server.log.error(`${chore.name}: ${error.message}`),
      );
    }
  };
  const timer = setInterval(doChores, HOUR_MS).unref();
  app.addHook('onReady', doChores);
  app.addHook('preClose', async () => clearInterval(timer));
};
