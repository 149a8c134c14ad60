// Quotes for the dashboard, as rows (`{record, day, amount}`), the oldest first. Amounts are with tax.
import {billsTheQuote, leftToBill} from '../billing/invoicing.js';
import {isWithin} from '../financials/periods.js';
import {byDay} from '../financials/rows.js';
import {isToBeInvoiced} from '../jobs/jobStatus.js';
import {isPositive} from '../money/money.js';
import {isAccepted, stateOf} from './standing.js';

const rowsOf = (quotes, dayField) =>
  quotes
    .map(record => ({record, day: record[dayField], amount: record.total}))
    .sort(byDay);

export const quotesWaiting = ({quotes, jobs, today}) =>
  rowsOf(
    quotes
      .by('status', 'sent')
      .filter(
        quote =>
          stateOf(quote, today) === 'sent' &&
          jobs.get(quote.jobId)?.status !== 'cancelled',
      ),
    'issueDate',
  );

// Booking a visit makes a lead scheduled, which clears it.
export const quotesToBook = ({quotes, jobs}) =>
  rowsOf(
    jobs
      .by('status', 'lead')
      .flatMap(job => quotes.by('jobId', job.id).filter(isAccepted)),
    'answeredOn',
  );

// Extra work agreed after a job's final invoice, which does not make the job to be invoiced again.
export const quotesToInvoice = ({quotes, jobs, invoices}) =>
  rowsOf(
    quotes.by('status', 'accepted').filter(({jobId, answer}) => {
      const job = jobs.get(jobId);
      const own = invoices.by('jobId', jobId);
      return (
        job?.status === 'completed' &&
        !job.noInvoiceNeeded &&
        !own.some(each => billsTheQuote(each) && each.sentAt >= answer.at) &&
        !isToBeInvoiced(job, own) &&
        isPositive(leftToBill(job, own))
      );
    }),
    'answeredOn',
  );

export const quotesAcceptedIn = (period, quotes) =>
  rowsOf(
    quotes
      .by('status', 'accepted')
      .filter(({answeredOn}) => isWithin(answeredOn, period)),
    'answeredOn',
  );

// Such a lead is listed by its quote.
export const hasLiveQuote = (job, {quotes, today}) =>
  quotes
    .by('jobId', job.id)
    .some(quote => ['sent', 'accepted'].includes(stateOf(quote, today)));
