// Works out a customer's statement, in a worker, since its period may be years.
import {dayOf} from '../../domain/calendar/calendar.js';
import {ZERO} from '../../domain/money/money.js';
import {statementPaper} from '../../domain/paper/statementPaper.js';
import {statementOf} from '../../domain/payments/statement.js';
import {
  businessById,
  fetchRecords,
  recordsAmong,
  selectRecords,
} from '../db/records.js';

const INVOICE_COLUMNS =
  'id number status issueDate dueDate sentAt total frozen log writeOffs'.split(
    ' ',
  );

// One that was paid in full before the period, with nothing dated since, sums to nothing.
const bearsOn = (businessId, from) => eb => {
  const hasDatedSince = kind =>
    eb.exists(
      selectRecords(eb, businessId, kind, ['id'])
        .whereRef(`${kind}.invoiceId`, '=', 'invoices.id')
        .where('date', '>=', from),
    );
  return eb.or([
    eb('status', '!=', 'paid'),
    eb('balance', '!=', ZERO),
    eb('writeOffs', '!=', '[]'),
    eb('issueDate', '>=', from),
    hasDatedSince('payments'),
    hasDatedSince('refunds'),
  ]);
};

const load = async (db, businessId, customerId, from) => {
  const among = (...query) => recordsAmong(db, businessId, ...query);
  const invoices = await fetchRecords(
    'invoices',
    selectRecords(db, businessId, 'invoices', INVOICE_COLUMNS)
      .where('customerId', '=', customerId)
      .where(bearsOn(businessId, from)),
  );
  const ids = invoices.map(({id}) => id);
  return {
    business: await businessById(db, businessId),
    invoices,
    payments: await among('payments', 'invoiceId', ids),
    refunds: await among('refunds', 'invoiceId', ids),
  };
};

export default async ({customer, period, now}, {businessId, read}) => {
  // One snapshot, so that a payment that moves meanwhile is counted once.
  const records = await read(db =>
    load(db, businessId, customer.id, period.from),
  );
  const {business} = records;
  const statement = statementOf(records, period, dayOf(now, business.timeZone));
  const {isCurrent, to, balance, overdue} = statement;
  return {
    business,
    summary: {isCurrent, to, balance, overdue},
    paper: statementPaper(statement, {business, customer}),
  };
};
