// How a row behind a figure reads, what it opens, and the button that deals with it.
// Each takes the row and `{tables, zone, today}`. A place is `[route, params]`.
import {dayOf, daysBetween, formatDay, MINUTE_MS} from '~domain/calendar';
import {PAYMENT_METHOD_NAMES} from '~domain/invoicing';
import {JOB_STATUS_NAMES} from '~domain/jobStatus';
import {dayText, startText, whenText} from '~domain/schedule/wording';
import {EXPENSE_CATEGORY_NAMES} from '~domain/schemas/documents';
import {durationText} from '~domain/timesheet';
import {workName} from '~screens/time/wording';
import {countOf} from '~utils/countOf';

const shortDay = day => formatDay(day, 'MMM D');
const lengthOf = ms => durationText(Math.round(ms / MINUTE_MS));
const nameIn = (table, id) => table.get(id)?.name;

export const paymentLook = ({record}, {tables}) => {
  const invoice = tables.invoices.get(record.invoiceId);
  return {
    title: nameIn(tables.customers, invoice?.customerId) ?? 'Payment',
    facts: [
      shortDay(record.date),
      invoice?.number,
      PAYMENT_METHOD_NAMES[record.method],
      record.flagged && 'On a void invoice',
    ],
    opens: ['Invoice', {id: record.invoiceId}],
  };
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
  facts: [
    shortDay(day),
    workName(record.jobId, tables.jobs),
    `${lengthOf(ms)} at ${money(record.laborRate)}`,
  ],
  edits: ['TimeEntryForm', {id: record.id}],
});

export const invoiceLook = ({record}, {tables, today}) => {
  const late = daysBetween(record.dueDate, today);
  return {
    title: nameIn(tables.customers, record.customerId),
    facts: [
      record.number ?? 'Waiting to send',
      late > 0
        ? `${countOf(late, 'day')} overdue`
        : `Due ${shortDay(record.dueDate)}`,
    ],
    opens: ['Invoice', {id: record.id}],
    fix: {
      label: 'Record payment',
      short: 'Payment',
      place: ['PaymentForm', {invoiceId: record.id}],
    },
  };
};

export const jobLook = ({record}, {tables}) => ({
  title: record.title,
  facts: [
    nameIn(tables.customers, record.customerId),
    JOB_STATUS_NAMES[record.status],
  ],
  opens: ['Job', {id: record.id}],
});

export const unbilledJobLook = (row, context) => ({
  ...jobLook(row, context),
  opens: ['Job', {id: row.record.id, tab: 'billing'}],
  fix: {label: 'Invoice', place: ['InvoiceEditor', {jobId: row.record.id}]},
});

export const unbookedJobLook = (row, context) => {
  const look = jobLook(row, context);
  return {
    ...look,
    facts: [
      ...look.facts,
      row.days > 0 && `Waiting ${countOf(row.days, 'day')}`,
    ],
    fix: {label: 'Book', place: ['VisitForm', {jobId: row.record.id}]},
  };
};

export const visitLook = ({record}, {tables, zone}) => ({
  title: tables.jobs.get(record.jobId).title,
  facts: [whenText(record, zone), nameIn(tables.members, record.assigneeId)],
  opens: ['Job', {id: record.jobId, tab: 'schedule'}],
});

export const missedVisitLook = (row, context) => ({
  ...visitLook(row, context),
  fix: {label: 'Rebook', place: ['VisitForm', {id: row.record.id}]},
});

export const shiftLook = ({record}, {tables, zone}) => ({
  title: nameIn(tables.members, record.memberId),
  facts: [
    record.endAt
      ? whenText(record, zone)
      : `Running since ${dayText(dayOf(record.startAt, zone))}, ${startText(record.startAt, zone)}`,
    workName(record.jobId, tables.jobs),
  ],
  fix: {label: 'Review', place: ['TimeEntryForm', {id: record.id}]},
});
