// The ways that a list of invoices is narrowed, ordered and dated.
import {isOverdue, isUnpaid} from '~domain/billing/invoicing';
import {daysBetween} from '~domain/calendar/calendar';
import {nameKey} from '~domain/search/customerSearch';
import {matchesQuery, readQuery, searchTextOf} from '~domain/search/search';
import {countOf} from './countOf';

export const latenessOf = (invoice, today) =>
  isOverdue(invoice, today) &&
  `${countOf(daysBetween(invoice.dueDate, today), 'day')} late`;

const orderedBy = (keyOf, direction) => invoices =>
  [...invoices].sort((a, b) => (keyOf(a) < keyOf(b) ? -direction : direction));

const timeOf = invoice => invoice.sentAt ?? invoice.createdAt;

export const newestFirst = orderedBy(timeOf, -1);

const longestDueFirst = orderedBy(({dueDate, sentAt}) => dueDate + sentAt, 1);

const isUnsettled = invoice => isUnpaid(invoice) || invoice.status === 'draft';

export const unsettledFirst = orderedBy(
  invoice => `${Number(isUnsettled(invoice))} ${timeOf(invoice)}`,
  -1,
);

// Also by today's names, which a draft has not frozen. Not by phone, whose
// digits would drown an invoice's number.
export const searchInvoices = (invoices, {customers, jobs}, query) => {
  if (!query) {
    return invoices;
  }
  const readings = readQuery(query);
  return invoices.filter(invoice => {
    const customer = customers.get(invoice.customerId);
    const job = jobs.get(invoice.jobId);
    const texts = [
      searchTextOf('invoices', invoice),
      customer && nameKey(customer),
      job && searchTextOf('jobs', job),
    ];
    return matchesQuery(readings, texts.join('\n'));
  });
};

// A device holds every unpaid and draft invoice. `older` asks the server for the rest.
// With no `order`, the newest come first.
export const INVOICE_FILTERS = {
  all: {
    label: 'All',
    keeps: () => true,
    older: {},
    none: 'No invoices yet',
  },
  unpaid: {
    label: 'Unpaid',
    keeps: isUnpaid,
    order: longestDueFirst,
    none: 'Nobody owes you anything',
  },
  overdue: {
    label: 'Overdue',
    keeps: isOverdue,
    order: longestDueFirst,
    none: 'Nothing is overdue',
  },
  draft: {
    label: 'Draft',
    keeps: ({status}) => status === 'draft',
    none: 'No drafts',
  },
  paid: {
    label: 'Paid',
    keeps: ({status}) => status === 'paid',
    older: {status: 'paid'},
    none: 'No paid invoices yet',
  },
  void: {
    label: 'Void',
    keeps: ({status}) => status === 'void',
    older: {status: 'void'},
    none: 'No void invoices',
  },
};
