// Removes expired sign-ins, links and rate counts, which nothing else would.
import {HOUR_MS} from '../../domain/calendar.js';

const EXPIRY = {
  sessions: 'expiresAt',
  tickets: 'expiresAt',
  throttles: 'endsAt',
};

export const sweepExpired = (app, {db, clock, log}) => {
  const sweep = async () => {
    for (const [table, column] of Object.entries(EXPIRY)) {
      await db
        .deleteFrom(table)
        .where(column, '<', clock.now())
        .execute()
        .catch(error => log.error(`Sweeping ${table}: ${error.message}`));
    }
  };
  const timer = setInterval(sweep, HOUR_MS).unref();
  app.addHook('onReady', sweep);
  app.addHook('preClose', async () => clearInterval(timer));
};
