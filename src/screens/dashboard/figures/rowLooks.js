// How a row behind a figure reads, what it opens, and the button that deals with it.
// Each takes the row and `{tables, zone, today, money}`. A place is `[route, params]`.
import {PAYMENT_METHOD_NAMES} from '~domain/billing/invoicing';
import {dayOf, daysBetween, formatDay} from '~domain/calendar/calendar';
import {unticked} from '~domain/jobs/checklist';
import {JOB_STATUS_NAMES} from '~domain/jobs/jobStatus';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {dayText, startText, whenText} from '~domain/schedule/wording';
import {costedAs, overlappedText, workName} from '~screens/time/wording';
import {countOf} from '~utils/countOf';
import {shortened} from '~utils/shortened';

const shortDay = day => formatDay(day, 'MMM D');
const nameIn = (table, id) => table.get(id)?.name;
const numberOf = invoice => invoice.number ?? 'Waiting to send';

export const paymentLook = ({record, isRefund}, {tables}) => {
  const invoice = tables.invoices.get(record.invoiceId);
  return {
    title: nameIn(tables.customers, invoice?.customerId) ?? 'Payment',
    facts: [
      shortDay(record.date),
      invoice?.number,
      isRefund ? 'Refund' : PAYMENT_METHOD_NAMES[record.method],
    ],
    alert: record.flagged && 'On a void invoice',
    opens: ['Invoice', {id: record.invoiceId}],
  };
};

export const strayPaymentLook = (row, context) => {
  const {title, facts, opens} = paymentLook(row, context);
  return {title, facts, opens, fix: {label: 'Sort out', place: opens}};
};

export const expenseLook = ({record}, {tables}) => ({
  title: record.note || EXPENSE_CATEGORY_NAMES[record.category],
  facts: [
    shortDay(record.date),
    tables.jobs.get(record.jobId)?.title ?? 'No job',
  ],
  opens: record.jobId && ['Job', {id: record.jobId, tab: 'costs'}],
  edits: ['ExpenseForm', {id: record.id}],
});

export const laborLook = ({record, day, ms}, {tables, money}) => ({
  title: nameIn(tables.members, record.memberId),
  facts: [shortDay(day), workName(record.jobId, tables.jobs)],
  workings: costedAs(ms, money(record.laborRate)),
  edits: ['TimeEntryForm', {id: record.id}],
});

export const invoiceLook = ({record}, {tables, today}) => {
  const late = daysBetween(record.dueDate, today);
  return {
    title: nameIn(tables.customers, record.customerId),
    facts: [numberOf(record), `Due ${shortDay(record.dueDate)}`],
    alert: late > 0 && `${countOf(late, 'day')} overdue`,
    chased: record,
    opens: ['Invoice', {id: record.id}],
    fix: {
      label: 'Record payment',
      short: 'Payment',
      forMany: 'Chase',
      place: ['PaymentForm', {invoiceId: record.id}],
    },
  };
};

export const taxLook = ({record, day, amount}, {tables, money}) => ({
  title: nameIn(tables.customers, record.customerId),
  facts: [
    numberOf(record),
    `${amount.startsWith('-') ? 'Refunded' : 'Paid'} ${shortDay(day)}`,
  ],
  workings: `${money(record.tax)} tax in a total of ${money(record.total)}`,
  opens: ['Invoice', {id: record.id}],
});

export const jobLook = ({record}, {tables}) => ({
  title: record.title,
  facts: [nameIn(tables.customers, record.customerId)],
  status: record.status,
  opens: ['Job', {id: record.id}],
});

// A button takes the place of the status.
const stalledJobLook = (fixOf, tab) => (row, context) => {
  const {title, facts, status} = jobLook(row, context);
  const {id} = row.record;
  return {
    title,
    facts: [
      ...facts,
      JOB_STATUS_NAMES[status],
      row.days > 0 && `Waiting ${countOf(row.days, 'day')}`,
    ],
    opens: ['Job', tab ? {id, tab} : {id}],
    fix: fixOf(id),
  };
};

export const unbilledJobLook = stalledJobLook(
  jobId => ({
    label: 'Invoice',
    place: ['InvoiceEditor', {jobId}],
    mayBeWaived: true,
  }),
  'billing',
);

export const unbookedJobLook = stalledJobLook(jobId => ({
  label: 'Book',
  place: ['VisitForm', {jobId}],
}));

export const leftOpenLook = stalledJobLook(id => ({
  label: 'Wrap up',
  place: ['Job', {id}],
}));

// What the crew `said` stands in for the customer, where there is room for only one.
const wrapUpLook = fixOf => (row, context) => {
  const {title, facts, opens} = jobLook(row, context);
  const {tables, zone} = context;
  const {note, createdBy, createdAt} = row.wrapUp;
  const name = nameIn(tables.members, createdBy);
  const said = note && `${name}: ${shortened(note, 90)}`;
  const left = unticked(tables.checklistItems.by('jobId', row.record.id));
  return {
    title,
    facts: [...facts, shortDay(dayOf(createdAt, zone))],
    said,
    workings: said || name,
    alert: left.length > 0 && `${countOf(left.length, 'item')} not ticked`,
    opens,
    fix: fixOf(row.record),
  };
};

export const workDoneLook = wrapUpLook(job => ({
  label: 'Complete and invoice',
  forMany: 'Review',
  completes: job,
}));

export const anotherVisitLook = wrapUpLook(({id}) => ({
  label: 'Book',
  place: ['VisitForm', {jobId: id}],
}));

const visitLook = ({record}, {tables, zone}) => ({
  title: tables.jobs.get(record.jobId).title,
  facts: [whenText(record, zone), nameIn(tables.members, record.assigneeId)],
  opens: ['Job', {id: record.jobId, tab: 'schedule'}],
});

export const laborToComeLook = (row, context) => ({
  ...visitLook(row, context),
  workings: costedAs(row.ms, context.money(row.rate)),
});

export const missedVisitLook = (row, context) => ({
  ...visitLook(row, context),
  fix: {label: 'Rebook', place: ['VisitForm', {id: row.record.id}]},
});

export const serviceLook = (row, context) => {
  const {title, opens} = visitLook(row, context);
  const {jobs, customers} = context.tables;
  return {
    title,
    facts: [
      `Due in ${formatDay(row.day, 'MMMM')}`,
      nameIn(customers, jobs.get(row.record.jobId).customerId),
    ],
    opens,
    fix: {label: 'Book', place: opens},
  };
};

export const shiftLook = ({record, overlaps}, {tables, zone}) => ({
  title: nameIn(tables.members, record.memberId),
  facts: [
    record.endAt
      ? whenText(record, zone)
      : `Running since ${dayText(dayOf(record.startAt, zone))}, ${startText(record.startAt, zone)}`,
    workName(record.jobId, tables.jobs),
  ],
  alert: overlaps && `Overlaps ${overlappedText(overlaps, tables.jobs, zone)}`,
  fix: {label: 'Review', place: ['TimeEntryForm', {id: record.id}]},
});
