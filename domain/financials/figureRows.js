// The rows behind one of a report's figures, the latest first. Each has its `term`.
// Under the profit, costs are negative, so that every list sums to its figure.
import {subtract, ZERO} from '../money/money.js';
import {taxRows} from './actuals.js';
import {actualRowsOf} from './report.js';
import {byDay, totalOf} from './rows.js';

const SIGNS_OF_FIGURE = {
  profit: {revenue: 1, expenses: -1, labor: -1},
  revenue: {revenue: 1},
  expenses: {expenses: 1},
  labor: {labor: 1},
  tax: {tax: 1},
};

export const FIGURES = Object.keys(SIGNS_OF_FIGURE);

// `noJob` keeps only what has no job, and `category` only those expenses.
export const figureRowsOf = (records, {figure, noJob, category, ...period}) => {
  const rowsOf =
    figure === 'tax'
      ? {tax: taxRows(records, period)}
      : actualRowsOf(records, period);
  const rows = Object.entries(SIGNS_OF_FIGURE[figure])
    .flatMap(([term, sign]) =>
      rowsOf[term].map(row => ({
        ...row,
        term,
        amount: sign < 0 ? subtract(ZERO, row.amount) : row.amount,
      })),
    )
    .filter(row => !(noJob && row.jobId))
    .filter(row => !category || row.record.category === category)
    .sort((a, b) => byDay(b, a));
  return {total: totalOf(rows), count: rows.length, rows};
};
