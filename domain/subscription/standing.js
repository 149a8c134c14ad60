// What a business's purchases add up to. A purchase has a `store` (apple, google, local or
// operator), `plan`, `period`, `state`, whether it `renews`, and `paidUntil`: the end of its
// paid time, which is null if there is none, and from which any grace is counted.
import {PLANS} from './plans.js';
import {graceEndOf} from './subscription.js';

const ON_TRIAL = {
  plan: 'none',
  planPeriod: null,
  subscriptionState: 'trial',
  graceStartedAt: null,
  planTerm: null,
};

// Later than any instant.
const NEVER = '~';

// A renewal that the store has yet to report locks nobody out sooner than one that failed.
const endOf = ({state, paidUntil, renews}) =>
  paidUntil && (renews || state === 'grace')
    ? graceEndOf({graceStartedAt: paidUntil})
    : (paidUntil ?? NEVER);

const greatest = (list, measure) =>
  list.reduce((best, each) => (measure(each) > measure(best) ? each : best));

const standingOf = (purchase, subscriptionState, endsAt = null) => {
  const {store, plan, period, state, paidUntil, renews} = purchase;
  // The local store has no dates, so only a paid receipt clears the start of its grace.
  const hasLapsed =
    state === 'grace' || (store === 'local' && state !== 'active');
  return {
    plan,
    planPeriod: period,
    subscriptionState,
    graceStartedAt: hasLapsed ? paidUntil : null,
    planTerm: {store, paidUntil, renews: !!renews, endsAt},
  };
};

// The largest plan that is paid for counts, and the business is writable until the last one ends.
export const standingFrom = (purchases, {trialEndsAt}, now) => {
  const live = purchases.filter(
    each => each.state !== 'expired' && endOf(each) > now,
  );
  const paid = live.filter(each => each.state === 'active');
  if (paid.length) {
    const end = greatest([...live.map(endOf), trialEndsAt], each => each);
    const largest = greatest(paid, each => PLANS[each.plan].seats);
    return standingOf(largest, 'active', end === NEVER ? null : end);
  }
  if (live.length) {
    return standingOf(greatest(live, endOf), 'grace');
  }
  // A refund does not take away the rest of the trial. The local store ends it, to show read-only.
  const endsTrial = each => each.store === 'local' || now >= trialEndsAt;
  return purchases.some(endsTrial)
    ? standingOf(
        greatest(purchases, each => each.paidUntil ?? ''),
        'expired',
      )
    : ON_TRIAL;
};
