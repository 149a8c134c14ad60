// The other end of serverProcess.js.
import {startTestServer} from './server.js';

const {withStores, ...options} = JSON.parse(process.argv[2]);
const shop =
  withStores &&
  (await (await import('./standInStores.js')).startServerWithStores());
const site = shop?.site ?? (await startTestServer(options));
const calls = {
  ...site.clock,
  halt: site.halt,
  resume: site.resume,
  sql: site.sql,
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
process.on('disconnect', (shop ?? site).stop);
process.send({url: site.url, dataDir: site.dataDir});
