// What a change to recorded money does to months that are over, which may have been reported or filed.
import {formatDay} from '../calendar/calendar.js';
import {isPositive, subtract, ZERO} from '../money/money.js';
import {datedRows, revenueRows, taxRows} from './actuals.js';
import {monthAround} from './periods.js';
import {totalOf} from './rows.js';

const FIGURES = {
  revenue: revenueRows,
  'the tax in revenue': taxRows,
  spending: ({expenses}, month) => datedRows(expenses, month),
};

// `before` and `after` are `{invoices, payments, refunds, expenses}`, and need hold only what the
// change concerns. Gives a sentence for each earlier month whose figures differ.
export const alterationsOf = (before, after, {today, money}) => {
  const firstDays = [before, after]
    .flatMap(({payments, refunds, expenses}) => [
      ...payments,
      ...refunds,
      ...expenses,
    ])
    .map(({date}) => monthAround(date).from)
    .filter(day => day < monthAround(today).from);
  return [...new Set(firstDays)].sort().flatMap(day => {
    const changes = Object.entries(FIGURES).flatMap(([name, rowsOf]) => {
      const [was, is] = [before, after].map(records =>
        totalOf(rowsOf(records, monthAround(day))),
      );
      const rise = subtract(is, was);
      if (rise === ZERO) {
        return [];
      }
      return isPositive(rise)
        ? `${name} rises by ${money(rise)}`
        : `${name} falls by ${money(subtract(was, is))}`;
    });
    return changes.length
      ? `In ${formatDay(day, 'MMMM YYYY')}, ${changes.join(' and ')}.`
      : [];
  });
};
