// Labor rates over time, what time costs, and shifts that need a second look.
import {dayOf, HOUR_MS, MINUTE_MS, msBetween} from '../calendar/calendar.js';
import {shareOf} from '../financials/shares.js';
import {sumAmounts} from '../money/money.js';
import {fieldRefusal} from '../refusals.js';
import {CLOCK_DOUBT_MS} from './wrongClock.js';

export const LONG_SHIFT_HOURS = 16;

// This soon after clocking in, a change of job can only be a correction.
export const CORRECTING_MS = 5 * MINUTE_MS;

export const isLongShift = (startAt, endAt) =>
  msBetween(startAt, endAt) > LONG_SHIFT_HOURS * HOUR_MS;

export const isInFuture = ({startAt, endAt}, now) =>
  msBetween(now, endAt ?? startAt) > CLOCK_DOUBT_MS;

// A clock-out that came before its start is stored with no length.
export const hasOddLength = ({startAt, endAt}) =>
  !!endAt && (endAt === startAt || isLongShift(startAt, endAt));

// Flagged for the clock that gave its times, and not for being long.
export const isMistimed = ({flagged, startAt, endAt}) =>
  !!flagged && !(endAt && isLongShift(startAt, endAt));

export const ENDS_TOO_SOON = 'A time entry cannot end before it starts.';

export const checkEntryOrder = ({startAt, endAt}, field = 'endAt') => {
  if (endAt && endAt < startAt) {
    throw fieldRefusal(field, ENDS_TOO_SOON);
  }
};

// `laborRates` is oldest first. The first has no `from`: it covers all earlier
// time. A technician's device has no rates, and gets null.
export const laborRateAt = ({laborRates = [], timeZone}, instant) => {
  const day = dayOf(instant, timeZone);
  return laborRates.findLast(({from}) => !from || from <= day)?.rate ?? null;
};

export const withLaborRate = (laborRates, from, rate) => [
  ...laborRates.filter(period => !period.from || period.from < from),
  {from, rate},
];

export const costOfTime = (ms, rate) => shareOf(rate, ms, HOUR_MS);

export const laborCostOf = entries =>
  sumAmounts(
    entries
      .filter(entry => entry.endAt)
      .map(entry =>
        costOfTime(msBetween(entry.startAt, entry.endAt), entry.laborRate),
      ),
  );

// The part of a closed entry that lies in a span, or null. `end` is exclusive.
export const partWithin = ({startAt, endAt}, {start, end}) => {
  if (startAt >= end || (endAt <= start && startAt < start)) {
    return null;
  }
  const part = {
    startAt: startAt > start ? startAt : start,
    endAt: endAt < end ? endAt : end,
  };
  return {...part, ms: msBetween(part.startAt, part.endAt)};
};

// A flagged entry that the office has not accepted, or a clock that has run too long.
export const needsReview = (entry, now) =>
  (entry.flagged && !entry.reviewed) ||
  (!entry.endAt && isLongShift(entry.startAt, now));
