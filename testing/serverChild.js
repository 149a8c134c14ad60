// The other end of serverProcess.js. It runs one server at a time.
import {startTestServer} from './server.js';
import './shortCuts.js';

let shop, site;

const calls = {
  start: async ({withStores, ...options}) => {
    shop =
      withStores &&
      (await (await import('./standInStores.js')).startServerWithStores());
    site = shop?.site ?? (await startTestServer(options));
    return {url: site.url, dataDir: site.dataDir};
  },
  stop: async () => {
    const running = shop ?? site;
    shop = site = undefined;
    await running?.stop();
  },
  advance: ms => site.clock.advance(ms),
  set: instant => site.clock.set(instant),
  halt: () => site.halt(),
  resume: () => site.resume(),
  sql: text => site.sql(text),
  // Gives the token that a phone would get for the sale.
  sell: async ([store, details]) =>
    (await shop[store].receiptOf(shop[store].sell(details))).token,
  doDueWork: async () => {
    await site.server.dueWork.look();
    site.server.mailer.wake();
  },
};

process.on('message', async ({name, value}) => {
  process.send({result: await calls[name](value)});
});
process.on('disconnect', calls.stop);
