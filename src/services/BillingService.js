// What the app asks of a store: getPlans, purchase, restore and getState.
// This is the local store, which takes no money and keeps its purchase on the device.
import {v4 as newId} from 'uuid';
import {PLANS, PRICE_CURRENCY} from '~domain/subscription/plans';

const KEY = 'local-store';
const CHECKOUT_MS = 600;

export class BillingService {
  constructor({storage}) {
    this.storage = storage;
  }

  async getPlans() {
    return Object.entries(PLANS).map(([plan, details]) => ({
      plan,
      ...details,
      currency: PRICE_CURRENCY,
    }));
  }

  // Gives the receipt, or null when the buyer cancels.
  async purchase(plan, period) {
    await new Promise(resolve => setTimeout(resolve, CHECKOUT_MS));
    const {outcome} = await this.getState();
    if (outcome === 'fail') {
      throw new Error('The purchase failed, and nothing was charged.');
    }
    if (outcome === 'cancel') {
      return null;
    }
    const receipt = {store: 'local', transactionId: newId(), plan, period};
    await this.keep({receipt});
    return this.restore();
  }

  // Gives the latest purchase's receipt as it stands now, or null.
  async restore() {
    return (await this.getState()).receipt;
  }

  async getState() {
    const {outcome = 'succeed', receipt = null} =
      JSON.parse(await this.storage.getItem(KEY)) ?? {};
    const state = outcome === 'grace' ? 'grace' : 'active';
    return {outcome, receipt: receipt && {...receipt, state}};
  }

  // Only the local store has this: succeed, fail, cancel or grace.
  setOutcome(outcome) {
    return this.keep({outcome});
  }

  async keep(change) {
    const state = {...(await this.getState()), ...change};
    await this.storage.setItem(KEY, JSON.stringify(state));
  }
}
