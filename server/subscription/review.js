// Looks again at each purchase whose time has come. Any number of processes may do so at once.
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {changePurchases, nextAskOf} from './purchases.js';
import {followQuietly} from './storePurchases.js';

const EVERY_MS = 5 * MINUTE_MS;

const review = async (server, purchase) => {
  const {id, businessId, store, isTest, askAt} = purchase;
  const {numUpdatedRows: isMine} = await server.db
    .updateTable('purchases')
    .set({askAt: nextAskOf(purchase, server.clock.now())})
    .where('id', '=', id)
    .where('askAt', '=', askAt)
    .executeTakeFirst();
  if (isMine && server.stores[store]) {
    const key = id.slice(store.length + 1);
    await followQuietly(server, store, {key, isTest: !!isTest});
  } else if (isMine) {
    await changePurchases(server, businessId);
  }
};

export const reviewPurchases = async (server, isStopped = () => false) => {
  const due = await server.db
    .selectFrom('purchases')
    .selectAll()
    .where('askAt', '<=', server.clock.now())
    .orderBy('askAt')
    .execute();
  for (const purchase of due) {
    if (isStopped()) {
      return;
    }
    await review(server, purchase).catch(error =>
      server.log.error(`A purchase was not reviewed: ${error.message}`),
    );
  }
};

// Apart from the housekeeping, which the server waits for at start: a store may be slow.
export const startReviews = (app, server) => {
  let stopped = false;
  let running;
  const run = () => {
    running ??= reviewPurchases(server, () => stopped)
      .catch(error => server.log.error(`reviewPurchases: ${error.message}`))
      .finally(() => (running = null));
  };
  const timer = setInterval(run, EVERY_MS).unref();
  app.addHook('onReady', async () => run());
  app.addHook('onClose', async () => {
    stopped = true;
    clearInterval(timer);
    await running;
  });
};
