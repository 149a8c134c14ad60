// Every figure is the sum of a list of rows, so that it can be opened and checked.
// A row is `{record, jobId, day, amount}`.
import {sumField} from '../money/money.js';

export const totalOf = rows => sumField(rows, 'amount');

export const byDay = (a, b) => (a.day > b.day) - (a.day < b.day);

export const groupedBy = (items, field) => {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[field])) {
      groups.set(item[field], []);
    }
    groups.get(item[field]).push(item);
  }
  return value => groups.get(value) ?? [];
};
