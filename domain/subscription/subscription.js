// Trial, paid time, grace and read-only, worked out from the time at which they are asked.
import {addMs, DAY_MS, msBetween} from '../calendar/calendar.js';

export const TRIAL_DAYS = 30;
export const GRACE_DAYS = 16;

export const trialEndFor = confirmedAt =>
  addMs(confirmedAt, TRIAL_DAYS * DAY_MS);

export const graceEndOf = business =>
  addMs(business.graceStartedAt, GRACE_DAYS * DAY_MS);

export const subscriptionStateAt = (business, now) => {
  const state = business.subscriptionState;
  const endsAt = business.planTerm?.endsAt;
  const lapsed =
    (state === 'trial' && now >= business.trialEndsAt) ||
    (state === 'grace' && now >= graceEndOf(business)) ||
    (state === 'active' && !!endsAt && now >= endsAt);
  return lapsed ? 'expired' : state;
};

// For a device, which goes by the server's last word of the time and never by its own clock.
// A trial that the server called over is on again if the server's clock was put back.
export const subscriptionStateAsHeard = (business, heardAt) =>
  subscriptionStateAt(
    business.plan === 'none'
      ? {...business, subscriptionState: 'trial'}
      : business,
    heardAt,
  );

export const isReadOnly = (business, now) =>
  subscriptionStateAt(business, now) === 'expired';

export const daysLeftUntil = (end, now) =>
  Math.max(0, Math.ceil(msBetween(now, end) / DAY_MS));

// The store that will charge for the plan again, if any.
export const renewingStoreOf = ({planTerm, subscriptionState}) =>
  planTerm?.renews && subscriptionState !== 'expired' ? planTerm.store : null;
