// This month's profit so far and projected profit, with the total of each list behind them.
// `termRows` are the rows of the formula's six terms, which cover the whole month.
import {createSelector} from '@reduxjs/toolkit';
import {withProjection} from '~domain/financials/report';
import {sumAmounts} from '~domain/money/money';
import {FIGURE_LISTS} from './lists';
import {LAST_ONLY} from './selectors';

const LISTS_OF_TERM = {
  revenue: ['revenue', 'laterRevenue'],
  expenses: ['expenses', 'laterExpenses'],
  labor: ['labor', 'laterLabor'],
  unpaid: ['unpaid'],
  quoted: ['quoted'],
  futureLabor: ['futureLabor'],
};
const NAMES = Object.values(LISTS_OF_TERM).flat();

const eachTerm = combine =>
  Object.fromEntries(
    Object.entries(LISTS_OF_TERM).map(([term, names]) => [
      term,
      combine(names),
    ]),
  );

export const selectProjection = createSelector(
  NAMES.map(name => FIGURE_LISTS[name].select),
  (...lists) => {
    const each = field =>
      Object.fromEntries(NAMES.map((name, at) => [name, lists[at][field]]));
    const [totals, rows] = [each('total'), each('rows')];
    const month = eachTerm(names =>
      sumAmounts(names.map(name => totals[name])),
    );
    return {
      ...totals,
      profit: withProjection(totals).profit,
      projectedProfit: withProjection(month).projectedProfit,
      termRows: eachTerm(names => names.flatMap(name => rows[name])),
    };
  },
  LAST_ONLY,
);
