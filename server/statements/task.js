// Works out a customer's statement, in a worker, since it reads their whole history.
import {dayOf} from '../../domain/calendar/calendar.js';
import {statementPaper} from '../../domain/paper/statementPaper.js';
import {statementOf} from '../../domain/payments/statement.js';
import {businessById, recordsAmong} from '../db/records.js';

const INVOICE_COLUMNS =
  'id number status issueDate dueDate sentAt total frozen log writeOffs'.split(
    ' ',
  );

const load = async (db, businessId, customerId) => {
  const among = (...query) => recordsAmong(db, businessId, ...query);
  const invoices = await among(
    'invoices',
    'customerId',
    [customerId],
    INVOICE_COLUMNS,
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
  const records = await read(db => load(db, businessId, customer.id));
  const {business} = records;
  const statement = statementOf(records, period, dayOf(now, business.timeZone));
  const {isCurrent, to, balance, overdue} = statement;
  return {
    business,
    summary: {isCurrent, to, balance, overdue},
    paper: statementPaper(statement, {business, customer}),
  };
};
