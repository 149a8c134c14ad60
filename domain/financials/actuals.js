// What a period brought in and cost: its payments, refunds, expenses and labor.
import {dayOf, spanOfDays} from '../calendar/calendar.js';
import {
  compareAmounts,
  hasCents,
  isPayable,
  subtract,
  ZERO,
} from '../money/money.js';
import {costOfTime, partWithin} from '../time/labor.js';
import {ALL_TIME, isWithin} from './periods.js';
import {groupedBy, totalOf} from './rows.js';
import {shareOf} from './shares.js';

export const datedRows = (records, period) =>
  records
    .filter(record => isWithin(record.date, period))
    .map(record => ({
      record,
      jobId: record.jobId,
      day: record.date,
      amount: record.amount,
    }));

// Payments, less refunds on their own dates. A refund's row is negative, and has `isRefund`.
export const revenueRows = ({payments, refunds}, period) => [
  ...datedRows(payments, period),
  ...datedRows(refunds, period).map(row => ({
    ...row,
    amount: subtract(ZERO, row.amount),
    isRefund: true,
  })),
];

// Gives `entry => row`, or `[]` for an entry that is running or outside the period.
// An entry is cut at the period's edges and then rounded to the cent.
export const laborRowIn = ({from, to}, zone) => {
  const span = spanOfDays(from, to, zone);
  return record => {
    const part = record.endAt && partWithin(record, span);
    return part
      ? {
          record,
          jobId: record.jobId,
          day: dayOf(part.startAt, zone),
          ms: part.ms,
          amount: costOfTime(part.ms, record.laborRate),
        }
      : [];
  };
};

// The tax within `amount` of an invoice's total.
export const taxWithin = ({tax, total, currency}, amount) =>
  [tax, total].some(sum => compareAmounts(sum, 0) === 0)
    ? ZERO
    : shareOf(tax, amount, total, {
        isWhole: !hasCents(currency) && isPayable(tax, currency),
      });

// The tax in all that was paid and not refunded by the period's end, less the same before
// its start. However an invoice is paid, its parts then sum to its tax.
export const taxRows = ({invoices, ...money}, period) => {
  const rowsOn = groupedBy(
    revenueRows(money, {...ALL_TIME, to: period.to}).map(
      ({record: {invoiceId}, day, amount}) => ({invoiceId, day, amount}),
    ),
    'invoiceId',
  );
  return invoices.flatMap(record => {
    const paid = rowsOn(record.id);
    const earlier = paid.filter(({day}) => day < period.from);
    return paid.length > earlier.length && compareAmounts(record.tax, 0) !== 0
      ? {
          record,
          jobId: record.jobId,
          day: paid
            .map(({day}) => day)
            .sort()
            .pop(),
          amount: subtract(
            taxWithin(record, totalOf(paid)),
            taxWithin(record, totalOf(earlier)),
          ),
        }
      : [];
  });
};
