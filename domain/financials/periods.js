// A period is `{from, to}`: two days in the business's zone, both included.
import {addDays, firstOfMonth} from '../calendar/calendar.js';

export const ALL_TIME = {from: '0000-01-01', to: '9999-12-31'};

export const monthAround = day => ({
  from: firstOfMonth(day),
  to: addDays(firstOfMonth(addDays(firstOfMonth(day), 31)), -1),
});

export const monthUpTo = day => ({from: firstOfMonth(day), to: day});

// On a month's last day it holds no day.
export const restOfMonth = day => ({
  from: addDays(day, 1),
  to: monthAround(day).to,
});

export const quarterAround = day => {
  const last = Math.ceil(day.slice(5, 7) / 3) * 3;
  const firstOf = month =>
    `${day.slice(0, 5)}${String(month).padStart(2, '0')}-01`;
  return {from: firstOf(last - 2), to: monthAround(firstOf(last)).to};
};

export const yearAround = day => ({
  from: `${day.slice(0, 4)}-01-01`,
  to: `${day.slice(0, 4)}-12-31`,
});

export const heldWithin = (day, {from, to}) => [from, day, to].sort()[1];

// March 31 is compared with the whole of February.
export const lastMonthToSameDay = today => {
  const month = monthAround(addDays(firstOfMonth(today), -1));
  const sameDay = month.from.slice(0, 8) + today.slice(8);
  return {from: month.from, to: heldWithin(sameDay, month)};
};

export const isWithin = (day, {from, to}) => from <= day && day <= to;
