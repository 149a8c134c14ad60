// What a period brought in and cost: its payments, expenses and labor.
import {dayOf, spanOfDays} from '../calendar/calendar.js';
import {
  compareAmounts,
  hasCents,
  isPayable,
  subtract,
  sumField,
} from '../money/money.js';
import {costOfTime, partWithin} from '../time/labor.js';
import {isWithin} from './periods.js';
import {groupedBy} from './rows.js';
import {shareOf} from './shares.js';

// For payments, which are the revenue, and for expenses.
export const datedRows = (records, period) =>
  records
    .filter(record => isWithin(record.date, period))
    .map(record => ({
      record,
      jobId: record.jobId,
      day: record.date,
      amount: record.amount,
    }));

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

const taxInPayments = ({tax, total, currency}, payments) =>
  shareOf(tax, sumField(payments, 'amount'), total, {
    isWhole: !hasCents(currency) && isPayable(tax, currency),
  });

// The tax in all that was paid by the period's end, less that in what was paid
// before it. However an invoice is paid, its parts then sum to its tax.
export const taxRows = ({invoices, payments}, period) => {
  const paymentsOf = groupedBy(payments, 'invoiceId');
  return invoices.flatMap(record => {
    const paid = paymentsOf(record.id).filter(({date}) => date <= period.to);
    const earlier = paid.filter(({date}) => date < period.from);
    return paid.length > earlier.length && compareAmounts(record.tax, 0) !== 0
      ? {
          record,
          jobId: record.jobId,
          day: paid
            .map(({date}) => date)
            .sort()
            .pop(),
          amount: subtract(
            taxInPayments(record, paid),
            taxInPayments(record, earlier),
          ),
        }
      : [];
  });
};
