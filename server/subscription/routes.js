// Turns a store's receipt into the business's plan.
import {fieldRefusal} from '../../domain/refusals.js';
import {parseWith} from '../../domain/schemas/fields.js';
import {verifySchema} from '../../domain/schemas/subscription.js';
import {subscriptionAfter} from '../../domain/subscription/subscription.js';
import {write} from '../http/write.js';
import {claimPurchase} from './purchases.js';

// Anyone can make up a local receipt.
const verifiedReceipt = ({isLocal, allowLocalReceipts}, body) => {
  const {receipt} = parseWith(verifySchema, body);
  if (!isLocal && !allowLocalReceipts) {
    throw fieldRefusal(
      'receipt',
      'This server does not take test purchases. Ask the person who runs it to turn them on.',
    );
  }
  return receipt;
};

export const subscriptionRoutes = (app, server) => {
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
      const subscribe = async ({books, tx}) => {
        const {business, businessId: id, now} = books;
        const receipt = verifiedReceipt(server.settings, request.body);
        if (await claimPurchase(tx, id, receipt)) {
          const standing = subscriptionAfter(business, receipt, now);
          books.change('business', id, standing);
        }
        return [{kind: 'business', id}];
      };
      return (await write(server, request, reply, subscribe))[0];
    },
  );
};
