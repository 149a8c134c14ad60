// A period is `{from, to}`: two days in the business's zone, both included.
import {addDays} from '../calendar.js';

const firstOfMonth = day => `${day.slice(0, 7)}-01`;

export const monthAround = day => ({
  from: firstOfMonth(day),
  to: addDays(firstOfMonth(addDays(firstOfMonth(day), 31)), -1),
});

export const heldWithin = (day, {from, to}) => [from, day, to].sort()[1];

// March 31 is compared with the whole of February.
export const lastMonthToSameDay = today => {
  const month = monthAround(addDays(firstOfMonth(today), -1));
  const sameDay = month.from.slice(0, 8) + today.slice(8);
  return {from: month.from, to: heldWithin(sameDay, month)};
};

export const isWithin = (day, {from, to}) => from <= day && day <= to;
