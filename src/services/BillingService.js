// Buying a plan from a store, and having the server verify it. A `store` has:
//   prices()                `{productId, amount, currency, text}` of each product on sale
//   buy(productId, buyer)   the purchase, or null when the buyer cancels
//   held(), restore()       its live purchases; the second may ask the user to sign in
//   unfinished()            those that the server has yet to confirm
// A purchase is `{receipt, finish}`.
import {PLANS, PRODUCTS, productIdOf} from '~domain/subscription/plans';
import {renewingStoreOf} from '~domain/subscription/subscription';

const WOULD_PAY_TWICE = {
  active:
    'Your plan was bought with another account at this store. Change it from that account, so that you do not pay twice.',
  grace:
    'The store is still trying to renew your plan. Fix its payment or cancel it first, with Manage subscription.',
};

export class BillingService {
  // `verify(receipt)` gives the business as the server then has it.
  constructor({store, verify}) {
    this.store = store;
    this.verify = verify;
  }

  // Each plan that is on sale, with its `prices` by period.
  async getPlans() {
    const onSale = await this.store.prices();
    if (!onSale.length) {
      throw new Error('The store has no plans on sale for this app just now.');
    }
    return Object.entries(PLANS).map(([plan, {name, seats}]) => {
      const prices = onSale
        .map(price => ({...price, ...PRODUCTS.get(price.productId)}))
        .filter(price => price.plan === plan)
        .map(price => [price.period, price]);
      return {plan, name, seats, prices: Object.fromEntries(prices)};
    });
  }

  // Gives the business, or null when the buyer cancels.
  async purchase(plan, period, business) {
    const [current] = await this.store.held();
    // The new plan replaces this one, so stop here if it pays for another business.
    if (current) {
      await this.verify(current.receipt);
    } else if (renewingStoreOf(business) === this.store.name) {
      throw new Error(WOULD_PAY_TWICE[business.subscriptionState]);
    }
    const bought = await this.store.buy(productIdOf(plan, period), {
      businessId: business.id,
      current,
    });
    return bought && this.redeem(bought);
  }

  // Gives the business, or null if the store has no purchase.
  async restore() {
    return this.redeemAll(await this.store.restore());
  }

  async getState() {
    return {store: this.store.name, ...(await this.store.getState?.())};
  }

  async redeemUnfinished() {
    return this.redeemAll(await this.store.unfinished());
  }

  // The store goes on offering a purchase until it is finished, so one that fails here is not lost.
  async redeem({receipt, finish}) {
    const business = await this.verify(receipt);
    await finish?.().catch(() => {});
    return business;
  }

  // One that is refused does not hold up the others.
  async redeemAll(purchases) {
    let business = null;
    let failure;
    for (const purchase of purchases) {
      try {
        business = await this.redeem(purchase);
      } catch (error) {
        failure = error;
      }
    }
    if (failure && !business) {
      throw failure;
    }
    return business;
  }
}
