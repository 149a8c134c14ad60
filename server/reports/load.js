// Loads the records that a period's report needs, and no others. Each query
// runs on an index, so that the years around the period cost nothing.
import {addMs, HOUR_MS, spanOfDays} from '../../domain/calendar/calendar.js';
import {bookedJobs} from '../../domain/financials/forward.js';
import {mapById, valuesOf} from '../../domain/records/lists.js';
import {LONG_SHIFT_HOURS} from '../../domain/time/labor.js';
import {
  businessById,
  fetchRecords,
  recordsAmong,
  selectRecords,
} from '../db/records.js';

const COLUMNS = {
  jobs: [
    'id',
    'customerId',
    'title',
    'status',
    'quotedAmount',
    'noInvoiceNeeded',
    'completedAt',
  ],
  visits: ['jobId', 'startAt', 'endAt'],
  timeEntries: ['id', 'jobId', 'startAt', 'endAt', 'laborRate'],
  expenses: ['id', 'jobId', 'date', 'category', 'amount'],
  invoices: [
    'id',
    'jobId',
    'status',
    'sentAt',
    'isDeposit',
    'returnedOn',
    'onTopOfQuote',
    'correctsInvoiceId',
    'dueDate',
    'currency',
    'tax',
    'total',
    'balance',
  ],
  payments: ['id', 'invoiceId', 'jobId', 'date', 'amount'],
  refunds: ['id', 'invoiceId', 'jobId', 'date', 'amount'],
};

// What is left of a quote depends on which lines are extra work.
const LINE_COLUMNS = [
  'lines',
  'subtotal',
  'discount',
  'discountPct',
  'quoteIds',
  'taxRatePct',
  'invoicedBefore',
];

const merged = (...lists) => [...mapById(lists.flat()).values()];

export const loadForReport = async (db, businessId, {from, to}) => {
  const find = (kind, narrow) =>
    fetchRecords(
      kind,
      narrow(selectRecords(db, businessId, kind, COLUMNS[kind])),
    );
  const among = (kind, field, values, more = []) =>
    recordsAmong(db, businessId, kind, field, values, [
      ...COLUMNS[kind],
      ...more,
    ]);
  const dated = query => query.where(eb => eb.between('date', from, to));

  const business = await businessById(db, businessId);
  const {start, end} = spanOfDays(from, to, business.timeZone);
  // Only a flagged entry can start within the period and end later than this.
  const reach = addMs(end, LONG_SHIFT_HOURS * HOUR_MS);
  const timeEntries = [
    ...(await find('timeEntries', query =>
      query.where(eb => eb.between('endAt', start, reach)),
    )),
    ...(await find('timeEntries', query =>
      query.where('flagged', '=', 1).where('endAt', '>', reach),
    )),
  ];
  const expenses = await find('expenses', dated);
  const paidIds = valuesOf(
    [...(await find('payments', dated)), ...(await find('refunds', dated))],
    'invoiceId',
  );
  // An invoice's earlier payments and refunds decide how its tax is rounded.
  const payments = await among('payments', 'invoiceId', paidIds);
  const refunds = await among('refunds', 'invoiceId', paidIds);

  // Every forward term belongs to a job that is not settled.
  const unsettled = await find('jobs', query => query.where('settled', '=', 0));
  const invoices = merged(
    await among('invoices', 'id', paidIds),
    await among('invoices', 'jobId', valuesOf(unsettled, 'id'), LINE_COLUMNS),
    // An imported invoice is owed on no job.
    await find('invoices', query => query.where('jobId', 'is', null)),
  );
  const booked = bookedJobs({jobs: unsettled, invoices});
  const visits = await among('visits', 'jobId', valuesOf(booked, 'id'));

  const namedIds = valuesOf([timeEntries, expenses, payments].flat(), 'jobId');
  // A settled job is here for its title: without its invoices it would look unbilled.
  const named = (await among('jobs', 'id', namedIds)).map(
    ({id, customerId, title}) => ({id, customerId, title}),
  );
  const jobs = merged(named, unsettled);
  return {
    business,
    jobs,
    visits,
    timeEntries,
    expenses,
    invoices,
    payments,
    refunds,
  };
};
