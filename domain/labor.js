// Labor rates over time, and shifts that need a second look.
import {dayOf, HOUR_MS, msBetween} from './calendar.js';

export const LONG_SHIFT_HOURS = 16;

export const isLongShift = (startAt, endAt) =>
  msBetween(startAt, endAt) > LONG_SHIFT_HOURS * HOUR_MS;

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
