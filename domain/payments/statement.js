// A customer's account over a period.
//
// `records` is `{business, invoices, payments, refunds}`, all of that customer's. An invoice that
// was settled before the period, with nothing dated since, sums to nothing and may be left out.
import {leftOfPayment} from '../billing/invoicing.js';
import {dayOf} from '../calendar/calendar.js';
import {isWithin} from '../financials/periods.js';
import {groupedBy} from '../financials/rows.js';
import {
  isPositive,
  subtract,
  sumAmounts,
  sumField,
  ZERO,
} from '../money/money.js';

const TYPES = ['invoice', 'payment', 'refund', 'writeOff', 'void'];

const keyOf = ({day, type, record, invoice}) =>
  `${day} ${TYPES.indexOf(type)} ${invoice.sentAt} ${invoice.number} ${record.createdAt}`;

const inOrder = entries =>
  entries
    .map(entry => [keyOf(entry), entry])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, entry]) => entry);

const changeIn = entries => sumField(entries, 'change');

// Voiding takes off what was owed on its day. What is dated later then changes nothing.
const endedByVoid = (entries, invoice, zone) => {
  const {at} = invoice.log.find(({event}) => event === 'voided');
  const day = [dayOf(at, zone), invoice.issueDate].sort().pop();
  const earlier = entries.filter(entry => entry.day <= day);
  const later = entries.filter(entry => entry.day > day);
  return [
    ...earlier,
    {
      type: 'void',
      day,
      record: invoice,
      change: subtract(ZERO, changeIn(earlier)),
    },
    ...later.map(entry => ({...entry, change: ZERO})),
  ];
};

// Each is `{type, day, record, invoice, change}`, and their changes sum to the invoice's balance.
const entriesOn = (invoice, payments, refunds, zone) => {
  const entryFor = (type, changeOf) => record => ({
    type,
    day: record.date,
    record,
    change: changeOf(record),
  });
  const less = ({amount}) => subtract(ZERO, amount);
  const entries = [
    {
      type: 'invoice',
      day: invoice.issueDate,
      record: invoice,
      change: invoice.total,
    },
    ...payments.map(entryFor('payment', less)),
    ...refunds.map(
      entryFor('refund', ({stillOwed, amount}) => (stillOwed ? amount : ZERO)),
    ),
    ...invoice.writeOffs.map(entryFor('writeOff', less)),
  ];
  return (
    invoice.status === 'void' ? endedByVoid(entries, invoice, zone) : entries
  ).map(entry => ({...entry, invoice}));
};

// A statement that reaches today ends at the customer's balance, so it also counts what is
// dated `later`, such as a post-dated check. One that ended earlier stands as it did then.
export const statementOf = (records, {from, to}, today) => {
  const paymentsOn = groupedBy(records.payments, 'invoiceId');
  const refundsOn = groupedBy(records.refunds, 'invoiceId');
  const isCurrent = to >= today;
  const asOf = isCurrent ? today : to;
  const accounts = records.invoices
    .filter(({status}) => status !== 'draft')
    .map(invoice => ({
      invoice,
      entries: entriesOn(
        invoice,
        paymentsOn(invoice.id),
        refundsOn(invoice.id),
        records.business.timeZone,
      ).filter(({day}) => isCurrent || day <= to),
    }));
  const all = accounts.flatMap(({entries}) => entries);
  const opening = changeIn(all.filter(({day}) => day < from));
  let running = opening;
  const entries = inOrder(all.filter(({day}) => isWithin(day, {from, to}))).map(
    entry => {
      running = sumAmounts([running, entry.change]);
      return {...entry, balance: running};
    },
  );
  const overdueInvoices = accounts
    .filter(({invoice}) => invoice.dueDate < asOf)
    .map(account => ({
      invoice: account.invoice,
      amount: changeIn(account.entries),
    }))
    .filter(({amount}) => isPositive(amount))
    .sort((a, b) => (a.invoice.dueDate < b.invoice.dueDate ? -1 : 1));
  const held = isCurrent ? records.payments.filter(({flagged}) => flagged) : [];
  return {
    from,
    to,
    asOf,
    isCurrent,
    opening,
    entries,
    later: changeIn(all.filter(({day}) => day > to)),
    balance: changeIn(all),
    overdueInvoices,
    overdue: sumField(overdueInvoices, 'amount'),
    heldOnVoids: sumAmounts(held.map(leftOfPayment)),
  };
};
