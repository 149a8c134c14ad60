// The list behind each figure, by the name in its link. A list has:
//   title, about   its heading, and what it counts
//   rows           (tables, {now, today, zone}) => the rows that the figure sums or counts
//   look           one of rowLooks.js
//   noun           what a row is. With `summed`, the figure is their amounts' total
//   family, chip   lists of one family are chips of each other
import {
  jobsToInvoice,
  leadsToBook,
  longShifts,
  missedVisits,
  overdueInvoices,
  waitingJobs,
} from '~domain/attention';
import {datedRows, laborRows} from '~domain/financials/actuals';
import {
  AGE_BANDS,
  ageBandOf,
  bookedRows,
  notYetInvoicedRows,
  unpaidRows,
} from '~domain/financials/forward';
import {lastMonthToSameDay, monthAround} from '~domain/financials/periods';
import {
  isOpenJob,
  JOB_STATUS_NAMES,
  OPEN_JOB_STATUSES,
} from '~domain/jobStatus';
import {LONG_SHIFT_HOURS} from '~domain/labor';
import {
  expenseLook,
  invoiceLook,
  jobLook,
  laborLook,
  missedVisitLook,
  paymentLook,
  shiftLook,
  unbilledJobLook,
  unbookedJobLook,
  visitLook,
} from './rowLooks';

const earliestFirst = rows =>
  rows.sort((a, b) => (a.day > b.day) - (a.day < b.day));
const latestFirst = rows => earliestFirst(rows).reverse();

const booked = ({business, jobs, invoices, visits}, now) =>
  bookedRows(
    {
      business: business.all[0],
      jobs: jobs.all,
      invoices: invoices.all,
      visits: visits.all,
    },
    now,
  );

const dated = (kind, periodOf, list) => ({
  ...list,
  summed: true,
  periodOf,
  rows: (tables, {today}) =>
    latestFirst(datedRows(tables[kind].all, periodOf(today))),
});

const REVENUE = {
  title: 'Revenue',
  family: 'revenue',
  noun: 'payment',
  look: paymentLook,
};
const EXPENSES = {
  title: 'Expenses',
  family: 'expenses',
  noun: 'expense',
  look: expenseLook,
};
const THIS_MONTH = {chip: 'This month'};
const LAST_MONTH = {chip: 'Last month to the same day'};

const unpaid = (chip, keeps) => ({
  title: 'Unpaid invoices',
  family: 'unpaid',
  chip,
  noun: 'invoice',
  summed: true,
  look: invoiceLook,
  rows: ({invoices}, {today}) =>
    earliestFirst(
      unpaidRows(invoices.all).filter(({day}) => keeps(ageBandOf(day, today))),
    ),
});

const open = (chip, keeps) => ({
  title: 'Open jobs',
  family: 'open',
  chip,
  noun: 'job',
  look: jobLook,
  rows: ({jobs}) =>
    latestFirst(
      jobs.all.filter(keeps).map(record => ({record, day: record.createdAt})),
    ),
});

export const FIGURE_LISTS = {
  open: open('All', isOpenJob),
  ...Object.fromEntries(
    OPEN_JOB_STATUSES.map(status => [
      status,
      open(JOB_STATUS_NAMES[status], job => job.status === status),
    ]),
  ),
  toBook: {
    ...open('Need booking'),
    look: unbookedJobLook,
    rows: ({jobs, visits}, {now}) => waitingJobs(jobs.all, visits, now),
  },

  unpaid: unpaid('All', () => true),
  overdue: {
    ...unpaid('Overdue'),
    rows: (tables, {today}) => overdueInvoices(tables, today),
  },
  ...Object.fromEntries(
    AGE_BANDS.map(({key, name}) => [key, unpaid(name, band => band === key)]),
  ),

  revenue: dated('payments', monthAround, {...REVENUE, ...THIS_MONTH}),
  lastRevenue: dated('payments', lastMonthToSameDay, {
    ...REVENUE,
    ...LAST_MONTH,
  }),
  expenses: dated('expenses', monthAround, {...EXPENSES, ...THIS_MONTH}),
  lastExpenses: dated('expenses', lastMonthToSameDay, {
    ...EXPENSES,
    ...LAST_MONTH,
  }),

  labor: {
    title: 'Labor',
    noun: 'shift',
    summed: true,
    periodOf: monthAround,
    look: laborLook,
    rows: ({timeEntries}, {today, zone}) =>
      latestFirst(laborRows(timeEntries.all, monthAround(today), zone)),
  },
  quoted: {
    title: 'Booked work',
    about: 'Quotes of jobs with no invoice',
    noun: 'job',
    summed: true,
    look: jobLook,
    rows: (tables, {now}) => booked(tables, now).quoted,
  },
  futureLabor: {
    title: 'Labor to come',
    about: "Future visits, at today's rate",
    noun: 'visit',
    summed: true,
    look: visitLook,
    rows: (tables, {now}) =>
      earliestFirst(
        booked(tables, now).futureLabor.map(row => ({
          ...row,
          day: row.record.startAt,
        })),
      ),
  },
  notYetInvoiced: {
    title: 'Quoted, not yet invoiced',
    about: 'Part-billed and finished jobs',
    noun: 'job',
    summed: true,
    look: unbilledJobLook,
    rows: ({jobs, invoices}) =>
      notYetInvoicedRows({jobs: jobs.all, invoices: invoices.all}),
  },

  toInvoice: {
    title: 'Finished, not invoiced',
    about: 'With their quotes',
    noun: 'job',
    summed: true,
    look: unbilledJobLook,
    rows: jobsToInvoice,
  },
  leads: {
    title: 'Leads not booked',
    noun: 'lead',
    look: unbookedJobLook,
    rows: (tables, {now}) => leadsToBook(tables, now),
  },
  missed: {
    title: 'Visits missed',
    about: 'On jobs that never started',
    noun: 'visit',
    look: missedVisitLook,
    rows: (tables, {now}) => missedVisits(tables, now),
  },
  longShifts: {
    title: `Shifts over ${LONG_SHIFT_HOURS} hours`,
    noun: 'shift',
    needs: 'work',
    look: shiftLook,
    rows: (tables, {now}) => longShifts(tables, now),
  },
};
