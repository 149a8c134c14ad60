// Quotes for the dashboard, as rows (`{record, day, amount}`), the oldest first. Amounts are with tax.
import {isWithin} from '../financials/periods.js';
import {byDay} from '../financials/rows.js';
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
