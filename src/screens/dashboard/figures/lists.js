// The list behind each figure, by the name in its link. A list has:
//   title, about   its heading, and what it counts
//   select         (tables, {now, today, zone}) => `{rows}`, with their `total` if they are money
//   look           one of rowLooks.js
//   noun           what a row is
//   family, chip   lists of one family are chips of each other
//   needs          the ability that shows it, where that is not `reports`
import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {isOverdue} from '~domain/billing/invoicing';
import {
  datedRows,
  laborRowIn,
  revenueRows,
  taxRows,
} from '~domain/financials/actuals';
import {
  AGE_BANDS,
  ageBandOf,
  bookedRows,
  notYetInvoicedRows,
  unpaidRows,
} from '~domain/financials/forward';
import {
  isWithin,
  lastMonthToSameDay,
  monthAround,
  monthUpTo,
  restOfMonth,
} from '~domain/financials/periods';
import {byDay} from '~domain/financials/rows';
import {waitingJobs} from '~domain/jobs/attention';
import {
  isOpenJob,
  JOB_STATUS_NAMES,
  OPEN_JOB_STATUSES,
} from '~domain/jobs/jobStatus';
import {byStart} from '~domain/schedule/wallTime';
import {ATTENTION_LISTS} from './attentionLists';
import {QUOTE_LISTS} from './quoteLists';
import {REPEAT_LISTS} from './repeatLists';
import {
  expenseLook,
  invoiceLook,
  jobLook,
  laborLook,
  laborToComeLook,
  paymentLook,
  taxLook,
  unbilledJobLook,
  unbookedJobLook,
} from './rowLooks';
import {counting, from, summing, withTotal} from './selectors';

const latestFirst = rows => rows.sort(byDay).reverse();

const booked = from(
  ['business', 'jobs', 'invoices', 'visits', 'now'],
  ({business, jobs, invoices, visits, now}) => {
    const active = OPEN_JOB_STATUSES.flatMap(status =>
      jobs.by('status', status),
    );
    const under = table => active.flatMap(job => table.by('jobId', job.id));
    const {quoted, futureLabor} = bookedRows(
      {
        business: business.all[0],
        jobs: active,
        invoices: under(invoices),
        visits: under(visits),
      },
      now,
    );
    return {
      quoted: withTotal(quoted.sort((a, b) => b.amount - a.amount)),
      futureLabor: withTotal(
        futureLabor.sort((a, b) => byStart(a.record, b.record)),
      ),
    };
  },
);

// Anyone's tap of the clock changes the table. Only that entry is costed again.
const keptLaborRows = lruMemoize((today, zone) =>
  weakMapMemoize(laborRowIn(monthAround(today), zone)),
);

const dated = ({kinds, rowsOf, ...list}, {chip, periodOf}) => ({
  ...list,
  family: kinds[0],
  chip,
  periodOf,
  select: summing([...kinds, 'today'], given =>
    latestFirst(rowsOf(given, periodOf(given.today))),
  ),
});

const REVENUE = {
  kinds: ['payments', 'refunds'],
  rowsOf: ({payments, refunds}, period) =>
    revenueRows({payments: payments.all, refunds: refunds.all}, period),
  title: 'Revenue',
  noun: 'payment',
  look: paymentLook,
};
const EXPENSES = {
  kinds: ['expenses'],
  rowsOf: ({expenses}, period) => datedRows(expenses.all, period),
  title: 'Expenses',
  noun: 'expense',
  look: expenseLook,
};
const THIS_MONTH = {chip: 'This month so far', periodOf: monthUpTo};
const LATER = {chip: 'Later this month', periodOf: restOfMonth};
const LAST_MONTH = {
  chip: 'Last month to the same day',
  periodOf: lastMonthToSameDay,
};

// An entry counts on the day that it starts.
const labor = (title, periodOf) => ({
  title,
  noun: 'shift',
  periodOf,
  look: laborLook,
  select: summing(
    ['timeEntries', 'today', 'zone'],
    ({timeEntries, today, zone}) => {
      const rowOf = keptLaborRows(today, zone);
      const period = periodOf(today);
      return latestFirst(
        timeEntries.all
          .flatMap(entry => rowOf(entry))
          .filter(({day}) => isWithin(day, period)),
      );
    },
  ),
});

const unpaid = (chip, keeps) => ({
  title: 'Unpaid invoices',
  family: 'unpaid',
  chip,
  noun: 'invoice',
  look: invoiceLook,
  select: summing(['invoices', 'today'], ({invoices, today}) =>
    unpaidRows(invoices.all)
      .filter(({record}) => keeps(record, today))
      .sort(byDay),
  ),
});

const OPEN_JOBS = {title: 'Open jobs', family: 'open', noun: 'job'};

const open = (chip, keeps) => ({
  ...OPEN_JOBS,
  chip,
  look: jobLook,
  select: counting(['jobs'], ({jobs}) =>
    latestFirst(
      jobs.all.filter(keeps).map(record => ({record, day: record.createdAt})),
    ),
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
    ...OPEN_JOBS,
    chip: 'Need booking',
    look: unbookedJobLook,
    select: counting(['jobs', 'visits', 'now'], ({jobs, visits, now}) =>
      waitingJobs(jobs.all, visits, now),
    ),
  },

  unpaid: unpaid('All', () => true),
  overdue: unpaid('Overdue', isOverdue),
  ...Object.fromEntries(
    AGE_BANDS.map(({key, name}) => [
      key,
      unpaid(name, ({dueDate}, today) => ageBandOf(dueDate, today) === key),
    ]),
  ),

  revenue: dated(REVENUE, THIS_MONTH),
  laterRevenue: dated(REVENUE, LATER),
  lastRevenue: dated(REVENUE, LAST_MONTH),
  expenses: dated(EXPENSES, THIS_MONTH),
  laterExpenses: dated(EXPENSES, LATER),
  lastExpenses: dated(EXPENSES, LAST_MONTH),

  revenueTax: {
    title: 'Tax in the revenue',
    noun: 'invoice',
    periodOf: monthUpTo,
    look: taxLook,
    select: summing(
      ['invoices', 'payments', 'refunds', 'today'],
      ({invoices, payments, refunds, today}) =>
        latestFirst(
          taxRows(
            {
              invoices: invoices.all,
              payments: payments.all,
              refunds: refunds.all,
            },
            monthUpTo(today),
          ),
        ),
    ),
  },
  labor: labor('Labor', monthUpTo),
  laterLabor: labor('Labor dated later', restOfMonth),
  quoted: {
    title: 'Booked work',
    about: 'Quotes of jobs with no invoice',
    noun: 'job',
    look: jobLook,
    select: (tables, context) => booked(tables, context).quoted,
  },
  futureLabor: {
    title: 'Labor to come',
    about: "Future visits, at today's rate",
    noun: 'visit',
    look: laborToComeLook,
    select: (tables, context) => booked(tables, context).futureLabor,
  },
  notYetInvoiced: {
    title: 'Quoted, not yet invoiced',
    about: 'Part-billed and finished jobs',
    noun: 'job',
    look: unbilledJobLook,
    select: summing(['jobs', 'invoices'], ({jobs, invoices}) =>
      notYetInvoicedRows({jobs: jobs.all, invoices: invoices.all}),
    ),
  },

  ...ATTENTION_LISTS,
  ...QUOTE_LISTS,
  ...REPEAT_LISTS,
};

export const abilityToSee = name => FIGURE_LISTS[name].needs ?? 'reports';
