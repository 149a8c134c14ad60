// One job's figures over its whole life, by the same rules as a period's report.
import {
  givenBackOf,
  invoicedOf,
  isBilled,
  leftToBill,
  outstandingOf,
  stillCounts,
} from '../billing/invoicing.js';
import {msBetween} from '../calendar/calendar.js';
import {isOpenJob, isToBeInvoiced} from '../jobs/jobStatus.js';
import {subtract, sumAmounts, sumField, ZERO} from '../money/money.js';
import {laborCostOf} from '../time/labor.js';
import {revenueRows, taxRows, taxWithin} from './actuals.js';
import {ALL_TIME} from './periods.js';
import {groupedBy, totalOf} from './rows.js';

// What was invoiced and then written off or given back, before tax.
const forgoneOf = ({invoices, payments}) => {
  const paymentsOn = groupedBy(payments, 'invoiceId');
  return sumAmounts(
    invoices.filter(stillCounts).map(invoice => {
      const amount = sumAmounts([
        invoice.writtenOff,
        givenBackOf(paymentsOn(invoice.id)),
      ]);
      return subtract(amount, taxWithin(invoice, amount));
    }),
  );
};

// `records` are the job's own. `expectedProfit` is before tax, once all is invoiced and paid, with no further costs.
export const jobProfitOf = (job, records) => {
  const {invoices, expenses, timeEntries} = records;
  const received = totalOf(revenueRows(records, ALL_TIME));
  const invoiced = invoicedOf(invoices);
  const labor = laborCostOf(timeEntries);
  const spent = sumField(expenses, 'amount');
  const toInvoice =
    isOpenJob(job) || isToBeInvoiced(job, invoices)
      ? leftToBill(job, invoices)
      : ZERO;
  return {
    invoiced,
    toInvoice,
    received,
    receivedTax: totalOf(taxRows(records, ALL_TIME)),
    unpaid: outstandingOf(invoices),
    writtenOff: sumField(invoices.filter(isBilled), 'writtenOff'),
    workedMs: timeEntries
      .filter(({endAt}) => endAt)
      .reduce((ms, {startAt, endAt}) => ms + msBetween(startAt, endAt), 0),
    labor,
    expenses: spent,
    profit: subtract(received, labor, spent),
    expectedProfit: subtract(
      sumAmounts([invoiced, toInvoice]),
      forgoneOf(records),
      labor,
      spent,
    ),
  };
};
