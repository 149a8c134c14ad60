// When mail that nobody pressed Send for may leave.
import {addDays, dayOf, timeOf} from '../calendar/calendar.js';
import {isReadOnly} from '../subscription/subscription.js';

export const DAYTIME = {from: '09:00', to: '17:00'};

export const whyRulesWait = (business, now) => {
  const time = timeOf(now, business.timeZone);
  if (isReadOnly(business, now)) {
    return 'It waits while the business is read-only.';
  }
  return (
    (time < DAYTIME.from || time >= DAYTIME.to) && 'It waits for the morning.'
  );
};

// Today, or tomorrow once today's hours are over.
export const firstSendingDay = ({timeZone}, now) =>
  addDays(dayOf(now, timeZone), timeOf(now, timeZone) < DAYTIME.to ? 0 : 1);

// What was due up to this day may have gone, though the restored backup does not show it.
export const restoreDayOf = ({restoredAt, timeZone}) =>
  restoredAt ? dayOf(restoredAt, timeZone) : '';

export const latestOf = (...days) => days.filter(Boolean).sort().pop() ?? '';
