// A period's figures, as `GET /reports` gives them.
//
// `records` is `{business, jobs, visits, timeEntries, expenses, invoices, payments, refunds}`,
// with plain arrays that may hold more than the period needs.
import {addDays, daysBetween} from '../calendar/calendar.js';
import {compareAmounts, subtract, sumAmounts, ZERO} from '../money/money.js';
import {datedRows, laborRowIn, revenueRows, taxRows} from './actuals.js';
import {bookedRows, notYetInvoicedRows, unpaidRows} from './forward.js';
import {heldWithin} from './periods.js';
import {groupedBy, totalOf} from './rows.js';

const MOST_POINTS = 366;

const eachValue = (values, change) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, change(value, key)]),
  );

export const actualRowsOf = (records, period) => ({
  revenue: revenueRows(records, period),
  expenses: datedRows(records.expenses, period),
  labor: records.timeEntries.flatMap(
    laborRowIn(period, records.business.timeZone),
  ),
});

// The rows behind each of the six terms of the projected profit.
const termRowsOf = (records, period, now) => ({
  ...actualRowsOf(records, period),
  unpaid: unpaidRows(records.invoices),
  ...bookedRows(records, now),
});

const withProfit = ({revenue, expenses, labor}) => ({
  revenue,
  expenses,
  labor,
  profit: subtract(revenue, expenses, labor),
});

export const withProjection = ({unpaid, quoted, futureLabor, ...actuals}) => {
  const figures = withProfit(actuals);
  const expected = sumAmounts([figures.profit, unpaid, quoted]);
  return {...figures, projectedProfit: subtract(expected, futureLabor)};
};

const figuresOf = termRows => {
  const totals = eachValue(termRows, totalOf);
  return {...totals, ...withProjection(totals)};
};

// Running totals, with a point a day. Past a year the points are spread out.
export const seriesOf = (termRows, period) => {
  const days = daysBetween(period.from, period.to) + 1;
  const step = Math.ceil(days / MOST_POINTS);
  const pointOf = ({day = period.to}) =>
    Math.floor(daysBetween(period.from, heldWithin(day, period)) / step);
  const rowsAt = eachValue(termRows, rows =>
    groupedBy(
      rows.map(row => ({amount: row.amount, point: pointOf(row)})),
      'point',
    ),
  );
  let totals = eachValue(termRows, () => ZERO);
  return Array.from({length: Math.ceil(days / step)}, (_, point) => {
    totals = eachValue(totals, (total, term) =>
      sumAmounts([total, totalOf(rowsAt[term](point))]),
    );
    const date = addDays(period.from, Math.min((point + 1) * step, days) - 1);
    return {date, ...withProjection(totals)};
  });
};

// The most profitable first, and last "No job", so that the table sums to the profit.
const jobTableOf = ({revenue, expenses, labor}, jobs) => {
  const rowsOn = eachValue({revenue, expenses, labor}, rows =>
    groupedBy(rows, 'jobId'),
  );
  const lineOf = ({id, title, customerId}) => ({
    jobId: id,
    customerId,
    title,
    ...withProfit(eachValue(rowsOn, rowsOf => totalOf(rowsOf(id)))),
  });
  const lines = jobs
    .filter(job => Object.values(rowsOn).some(rowsOf => rowsOf(job.id).length))
    .map(lineOf)
    .sort(
      (a, b) =>
        compareAmounts(b.profit, a.profit) || (a.jobId < b.jobId ? -1 : 1),
    );
  return [...lines, lineOf({id: null, customerId: null, title: 'No job'})];
};

// The largest first.
const categoriesOf = expenses =>
  [...new Set(expenses.map(({record}) => record.category))]
    .sort()
    .map(category => ({
      category,
      amount: totalOf(expenses.filter(row => row.record.category === category)),
    }))
    .sort((a, b) => compareAmounts(b.amount, a.amount));

export const reportOf = (records, period, now) => {
  const termRows = termRowsOf(records, period, now);
  return {
    ...period,
    currency: records.business.currency,
    ...figuresOf(termRows),
    revenueTax: totalOf(taxRows(records, period)),
    notYetInvoiced: totalOf(notYetInvoicedRows(records)),
    categories: categoriesOf(termRows.expenses),
    series: seriesOf(termRows, period),
    jobs: jobTableOf(termRows, records.jobs),
  };
};

// A device's tables, which must hold all of the period, as `records`.
export const recordsOfTables = ({business, ...tables}) => ({
  business: business.all[0],
  ...eachValue(tables, table => table.all),
});

export const reportOfTables = (tables, period, now) =>
  reportOf(recordsOfTables(tables), period, now);
