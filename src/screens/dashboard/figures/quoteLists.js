// The lists of quotes behind the dashboard. lists.js describes a list.
import {formatDay} from '~domain/calendar/calendar';
import {monthAround} from '~domain/financials/periods';
import {
  quotesAcceptedIn,
  quotesToBook,
  quotesToInvoice,
  quotesWaiting,
} from '~domain/quotes/attention';
import {answerNoteOf} from '~domain/quotes/quoteWording';
import {summing} from './selectors';

const shortDay = day => formatDay(day, 'MMM D');

const quoteLook =
  fixOf =>
  ({record}, {tables}) => ({
    title: record.frozen.customer.name,
    facts: [
      answerNoteOf(record, shortDay) ?? `Sent ${shortDay(record.issueDate)}`,
      record.number,
      tables.jobs.get(record.jobId)?.title,
    ],
    opens: ['Quote', {id: record.id}],
    fix: fixOf?.(record),
  });

const QUOTES = {title: 'Quotes', family: 'quotes', noun: 'quote'};

export const QUOTE_LISTS = {
  quotesWaiting: {
    ...QUOTES,
    chip: 'Waiting',
    about: 'Waiting for an answer, with tax',
    look: quoteLook(({id}) => ({label: 'Follow up', place: ['Quote', {id}]})),
    select: summing(['quotes', 'jobs', 'today'], quotesWaiting),
  },
  quotesToBook: {
    ...QUOTES,
    chip: 'To book',
    about: 'Accepted and not booked, with tax',
    look: quoteLook(({jobId}) => ({
      label: 'Book',
      place: ['VisitForm', {jobId}],
    })),
    select: summing(['quotes', 'jobs'], quotesToBook),
  },
  quotesToInvoice: {
    ...QUOTES,
    chip: 'To invoice',
    about: 'Accepted after the final invoice',
    look: quoteLook(({jobId}) => ({
      label: 'Invoice',
      place: ['InvoiceEditor', {jobId}],
    })),
    select: summing(['quotes', 'jobs', 'invoices'], quotesToInvoice),
  },
  quotesAccepted: {
    ...QUOTES,
    chip: 'Accepted this month',
    about: 'Accepted this month, with tax',
    look: quoteLook(),
    select: summing(['quotes', 'today'], ({quotes, today}) =>
      quotesAcceptedIn(monthAround(today), quotes).reverse(),
    ),
  },
};
