// The ways that a list of invoices is narrowed and ordered.
import {isOverdue, isUnpaid} from '~domain/invoicing';

const orderedBy = (keyOf, direction) => invoices =>
  [...invoices].sort((a, b) => (keyOf(a) < keyOf(b) ? -direction : direction));

export const newestFirst = orderedBy(
  invoice => invoice.sentAt ?? invoice.createdAt,
  -1,
);

const longestDueFirst = orderedBy(({dueDate, sentAt}) => dueDate + sentAt, 1);

// A device holds every unpaid and draft invoice. `older` asks the server for the rest.
export const INVOICE_FILTERS = {
  all: {
    label: 'All',
    keeps: () => true,
    order: newestFirst,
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
    order: newestFirst,
    none: 'No drafts',
  },
  paid: {
    label: 'Paid',
    keeps: ({status}) => status === 'paid',
    order: newestFirst,
    older: {status: 'paid'},
    none: 'No paid invoices yet',
  },
};
