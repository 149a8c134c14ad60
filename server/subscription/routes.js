// Turns a store's receipts and notifications into the business's plan.
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {can} from '../../domain/records/permissions.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {parseWith} from '../../domain/schemas/fields.js';
import {verifySchema} from '../../domain/schemas/subscription.js';
import {STORE_NAMES} from '../../domain/subscription/plans.js';
import {throttle} from '../accounts/throttle.js';
import {write} from '../http/write.js';
import {keepLocalReceipt, settleStanding} from './purchases.js';
import {startReviews} from './review.js';
import {storesTaken} from './settings.js';
import {followPurchase, followQuietly} from './storePurchases.js';
import {openStores} from './stores/open.js';

// Each costs a call to the store, whose quota all businesses share.
const RECEIPTS = {times: 60, ms: 10 * MINUTE_MS};

const receiptIn = (settings, body) => {
  const {receipt} = parseWith(verifySchema, body);
  if (!storesTaken(settings).includes(receipt.store)) {
    const name = STORE_NAMES[receipt.store];
    throw fieldRefusal(
      'receipt',
      `This server does not take ${name ? `purchases from ${name}` : 'test purchases'}. Ask the person who runs it to turn them on.`,
    );
  }
  return receipt;
};

// Ahead of the write, so that no transaction waits for a store.
const askStore = async (server, {store, token}, {member, isActive}) => {
  // Anyone else is only repeating a write that they made before.
  if (isActive && can(member, 'manageSubscription')) {
    const key = `receipts ${member.businessId}`;
    await throttle(server.db, server.clock.now(), key, RECEIPTS);
    const purchase = await server.stores[store].purchaseInReceipt(token);
    await followPurchase(server, store, purchase, member);
  }
};

export const subscriptionRoutes = async (app, server) => {
  const {settings} = server;
  server.stores = await openStores(server);
  startReviews(app, server);

  app.get(
    '/service',
    {
      config: {
        access: 'public',
        summary: "The operator's links, and the stores that the server takes",
      },
    },
    async () => ({...settings.service, stores: storesTaken(settings)}),
  );

  app.post(
    '/subscription/verify',
    {
      config: {
        summary: "Set the plan from a store's receipt",
        ability: 'manageSubscription',
        evenReadOnly: true,
        body: verifySchema,
      },
    },
    async (request, reply) => {
      const receipt = receiptIn(settings, request.body);
      const isLocal = receipt.store === 'local';
      if (!isLocal) {
        await askStore(server, receipt, request.caller);
      }
      const subscribe = async context => {
        if (isLocal) {
          await keepLocalReceipt(context, receipt);
        }
        await settleStanding(context);
        return [{kind: 'business', id: context.books.businessId}];
      };
      return (await write(server, request, reply, subscribe))[0];
    },
  );

  for (const [store, name] of Object.entries(STORE_NAMES)) {
    app.post(
      `/subscription/notifications/${store}`,
      {config: {access: 'public', summary: `A notification from ${name}`}},
      async request => {
        const client = server.stores[store];
        if (!client) {
          throw new Refusal('not_found', 'That store is not set up.');
        }
        const purchase = await client.purchaseInNotification(request);
        if (purchase) {
          await followQuietly(server, store, purchase);
        }
        return {};
      },
    );
  }
};
