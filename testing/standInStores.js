// The App Store's and Google Play's servers on loopback, written from their documents, with
// keys made here. They show how we meet each answer, not that the real stores answer so.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import {DAY_MS} from '../domain/calendar/calendar.js';
import {startTestServer} from './server.js';
import {standInApple} from './standInApple.js';
import {ACCOUNT, PUBLIC_URL, standInGoogle} from './standInGoogle.js';

const APP_ID = 'com.example.fieldservice';

// A server with a deployment's settings, and the two stores that it sells through.
// A test changes a sale as the store would, and then has the store `notify` the server.
export const startServerWithStores = async env => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'stores-'));
  const fileWith = (name, content) => {
    fs.writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  const sales = new Map();
  const shop = {
    isDown: false,
    now: () => Date.parse(shop.site.clock.now()),
    find: (id, appId) => sales.get(id)?.appId === appId && sales.get(id),
  };
  const app = Fastify();
  app.addHook('onRequest', async (_request, reply) => {
    if (shop.isDown) {
      await reply.code(503).send();
    }
  });
  const apple = await standInApple(app, shop);
  const google = await standInGoogle(app, shop);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const site = await startTestServer({
    env: {
      PUBLIC_URL,
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_KEY_FILE: fileWith('key.p8', apple.key),
      APP_STORE_ROOT_FILE: fileWith('root.cer', apple.root),
      APP_STORE_API_URL: `${url}/production`,
      APP_STORE_SANDBOX_URL: `${url}/sandbox`,
      GOOGLE_PLAY_PACKAGE: APP_ID,
      GOOGLE_PLAY_KEY_FILE: fileWith(
        'key.json',
        JSON.stringify({
          client_email: ACCOUNT,
          private_key: google.key,
          token_uri: `${url}/token`,
        }),
      ),
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_CERTS_URL: `${url}/certs`,
      ...env,
    },
  });

  const counterOf = (store, {forgers, tokenOf, notificationOf}) => ({
    forgers,
    sell: details => {
      const sale = {
        id: randomUUID(),
        appId: APP_ID,
        productId: 'crew_monthly',
        state: 'active',
        paidUntil: shop.now() + 30 * DAY_MS,
        renews: true,
        isTest: false,
        ...details,
      };
      return sales.set(sale.id, sale).get(sale.id);
    },
    receiptOf: async (sale, forger) => ({
      store,
      token: await tokenOf(sale, forger),
    }),
    // Gives the status of the server's answer.
    notify: async (sale, forger) => {
      const {headers, body} = await notificationOf(sale, forger);
      const reply = await fetch(
        `${site.url}/subscription/notifications/${store}`,
        {method: 'POST', headers, body: JSON.stringify(body)},
      );
      await reply.text();
      return reply.status;
    },
  });

  return Object.assign(shop, {
    site,
    apple: counterOf('apple', apple),
    google: counterOf('google', google),
    stop: async () => {
      await site.stop();
      await app.close();
      fs.rmSync(folder, {recursive: true});
    },
  });
};
