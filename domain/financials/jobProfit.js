// One job's figures over its whole life, by the same rules as a period's report.
import {billedOf, leftToBill, outstandingOf} from '../billing/invoicing.js';
import {msBetween} from '../calendar/calendar.js';
import {isOpenJob, isToBeInvoiced} from '../jobs/jobStatus.js';
import {subtract, sumAmounts, sumField, ZERO} from '../money/money.js';
import {laborCostOf} from '../time/labor.js';
import {taxRows} from './actuals.js';
import {totalOf} from './rows.js';

const ALL_TIME = {from: '0000-01-01', to: '9999-12-31'};

// `records` are the job's own. `expectedProfit` is before tax, once all is invoiced and paid, with no further costs.
export const jobProfitOf = (job, records) => {
  const {invoices, payments, expenses, timeEntries} = records;
  const received = sumField(payments, 'amount');
  const invoiced = billedOf(invoices);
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
    workedMs: timeEntries
      .filter(({endAt}) => endAt)
      .reduce((ms, {startAt, endAt}) => ms + msBetween(startAt, endAt), 0),
    labor,
    expenses: spent,
    profit: subtract(received, labor, spent),
    expectedProfit: subtract(sumAmounts([invoiced, toInvoice]), labor, spent),
  };
};
