// Loads the records that an export is made from.
import {spanOfDays} from '../../domain/calendar/calendar.js';
import {isWithin} from '../../domain/financials/periods.js';
import {valuesOf} from '../../domain/records/lists.js';
import {
  businessById,
  fetchRecords,
  recordsAmong,
  selectRecords,
} from '../db/records.js';

const sourcesOf = (db, business, {from, to}) => {
  const find = (kind, narrow = query => query) =>
    fetchRecords(kind, narrow(selectRecords(db, business.id, kind)));
  const dated = (kind, field = 'date') =>
    find(kind, query => query.where(eb => eb.between(field, from, to)));
  const among = (...lookUp) => recordsAmong(db, business.id, ...lookUp);

  const namesOn = async jobs => ({
    jobs,
    members: await find('members'),
    customers: await among('customers', 'id', valuesOf(jobs, 'customerId'), [
      'id',
      'name',
    ]),
  });
  const withNames = async (kind, records) => ({
    [kind]: records,
    ...(await namesOn(
      await among('jobs', 'id', valuesOf(records, 'jobId'), [
        'id',
        'title',
        'customerId',
      ]),
    )),
  });

  const sales = async () => {
    const returned = await dated('invoices', 'returnedOn');
    return {
      invoices: [
        ...(await dated('invoices', 'issueDate')),
        ...returned.filter(({issueDate}) => !isWithin(issueDate, {from, to})),
      ],
    };
  };

  // An invoice's earlier payments and refunds decide how its tax is rounded.
  const receipts = async (known = []) => {
    const ids = valuesOf(
      [...(await dated('payments')), ...(await dated('refunds'))],
      'invoiceId',
    );
    const knownIds = new Set(valuesOf(known, 'id'));
    const others = ids.filter(id => !knownIds.has(id));
    return {
      invoices: [...known, ...(await among('invoices', 'id', others))],
      payments: await among('payments', 'invoiceId', ids),
      refunds: await among('refunds', 'invoiceId', ids),
    };
  };

  return {
    sales,
    receipts,
    tax: async () => receipts((await sales()).invoices),
    expenses: async () => withNames('expenses', await dated('expenses')),
    time: async () => {
      const {start, end} = spanOfDays(from, to, business.timeZone);
      const entries = await find('timeEntries', query =>
        query.where('endAt', '>=', start).where('startAt', '<', end),
      );
      return withNames('timeEntries', entries);
    },
    customers: async () => ({
      customers: await find('customers'),
      sites: await find('sites'),
    }),
    prices: async () => ({priceItems: await find('priceItems')}),
    jobs: async () => namesOn(await find('jobs')),
  };
};

export const loadForExport = async (db, businessId, source, period) => {
  const business = await businessById(db, businessId);
  return {business, ...(await sourcesOf(db, business, period)[source]())};
};
