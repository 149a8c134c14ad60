// Loads as little as the plan for today needs.
import {UNPAID_STATUSES} from '../../domain/billing/invoicing.js';
import {addDays, spanOfDays} from '../../domain/calendar/calendar.js';
import {fetchRecords, recordsAmong, selectRecords} from '../db/records.js';

const COLUMNS = Object.fromEntries(
  Object.entries({
    customers: 'id email noReminders',
    invoices: 'id customerId status dueDate createdAt sentAt reminder',
    jobs: 'id customerId status reminder',
    repeatingInvoices: 'id jobId customerId nextOn sends',
    visits: 'id jobId startAt endAt updatedAt',
  }).map(([kind, names]) => [kind, names.split(' ')]),
);

// The businesses with a rule on, or a turn that is due somewhere on earth.
export const businessesWithRules = async (db, now) => {
  const rows = await db
    .selectFrom('business')
    .select('id')
    .where(({eb, or}) =>
      or([
        eb('overdueReminderDays', '!=', '[]'),
        eb('remindsOfVisits', '=', 1),
      ]),
    )
    .union(
      db
        .selectFrom('repeatingInvoices')
        .select('businessId as id')
        .where('nextOn', '<=', addDays(now.slice(0, 10), 1)),
    )
    .execute();
  return rows.map(({id}) => id);
};

export const loadForPlan = async (db, business, today) => {
  const find = (kind, narrow) =>
    fetchRecords(
      kind,
      narrow(selectRecords(db, business.id, kind, COLUMNS[kind])),
    );
  const linked = (kind, field, records) =>
    recordsAmong(
      db,
      business.id,
      kind,
      'id',
      records.map(record => record[field]),
      COLUMNS[kind],
    );
  const {start, end} = spanOfDays(today, addDays(today, 1), business.timeZone);

  const visits = business.remindsOfVisits
    ? await find('visits', query =>
        query.where('endAt', '>', start).where('startAt', '<', end),
      )
    : [];
  const invoices = business.overdueReminderDays.length
    ? await find('invoices', query =>
        query
          .where('status', 'in', UNPAID_STATUSES)
          .where('dueDate', '<', today),
      )
    : [];
  const repeatingInvoices = await find('repeatingInvoices', query =>
    query.where('nextOn', '<=', today),
  );
  const jobs = await linked('jobs', 'jobId', [...visits, ...repeatingInvoices]);
  const customers = await linked('customers', 'customerId', [
    ...jobs,
    ...invoices,
  ]);
  return {business, visits, invoices, repeatingInvoices, jobs, customers};
};
