// A plan that the operator gives. A business has one grant, which the next replaces.
import {addDays, startOfDay} from '../../domain/calendar/calendar.js';
import {
  changePurchases,
  claimPurchase,
  replacePurchases,
  updatePurchase,
} from './purchases.js';

// `lastDay` is in the business's time zone. The plan 'none' takes the grant back.
export const grantPlan = (server, businessId, plan, lastDay) =>
  changePurchases(server, businessId, async context => {
    const {business, now} = context.books;
    const known = await claimPurchase(context, 'operator', businessId);
    if (plan === 'none') {
      await context.tx
        .deleteFrom('purchases')
        .where('id', '=', known.id)
        .execute();
    } else {
      const paidUntil = lastDay
        ? startOfDay(addDays(lastDay, 1), business.timeZone)
        : null;
      if (paidUntil && paidUntil <= now) {
        throw new Error(`${lastDay} has passed. Nothing was changed.`);
      }
      // A 0.1.0 app prints the period of every plan, and knows only the two.
      const terms = {plan, period: 'yearly', state: 'active', paidUntil};
      await updatePurchase(context, known, terms);
    }
    await replacePurchases(context, known, {store: 'local'});
  });
