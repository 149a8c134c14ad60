// The store for development and the demo. It takes no money, and keeps its purchase on the device.
import {v4 as newId} from 'uuid';
import {PLANS, PRICE_CURRENCY, PRODUCTS} from '~domain/subscription/plans';

const KEY = 'local-store';
const CHECKOUT_MS = 600;

export const createLocalStore = storage => {
  const getState = async () => {
    const {outcome = 'succeed', receipt = null} =
      JSON.parse(await storage.getItem(KEY)) ?? {};
    const state = outcome === 'grace' ? 'grace' : 'active';
    return {outcome, receipt: receipt && {...receipt, state}};
  };

  const keep = async change =>
    storage.setItem(KEY, JSON.stringify({...(await getState()), ...change}));

  const restore = async () => {
    const {receipt} = await getState();
    return receipt ? [{receipt}] : [];
  };

  return {
    name: 'local',
    getState,
    restore,
    // A new purchase is made without regard to the last.
    held: async () => [],
    prices: async () =>
      [...PRODUCTS].map(([productId, {plan, period}]) => ({
        productId,
        amount: PLANS[plan].prices[period],
        currency: PRICE_CURRENCY,
      })),
    buy: async productId => {
      await new Promise(resolve => setTimeout(resolve, CHECKOUT_MS));
      const {outcome} = await getState();
      if (outcome === 'fail') {
        throw new Error('The purchase failed, and nothing was charged.');
      }
      if (outcome === 'cancel') {
        return null;
      }
      const product = PRODUCTS.get(productId);
      await keep({
        receipt: {store: 'local', transactionId: newId(), ...product},
      });
      return (await restore())[0];
    },
    // Only this store has it: succeed, fail, cancel or grace.
    setOutcome: outcome => keep({outcome}),
  };
};
