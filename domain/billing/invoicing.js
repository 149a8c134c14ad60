// An invoice's states and balance.
import {
  compareAmounts,
  isPositive,
  subtract,
  sumAmounts,
  sumField,
  ZERO,
} from '../money/money.js';
import {WORDING_EDITION} from '../paper/localWords.js';
import {netOf} from './pricing.js';

export const INVOICE_STATUS_NAMES = {
  draft: 'Draft',
  sent: 'Sent',
  partially_paid: 'Partially paid',
  paid: 'Paid',
  void: 'Void',
};

export const PAYMENT_METHOD_NAMES = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
  bank_transfer: 'Bank transfer',
  other: 'Other',
};

export const isUnpaid = invoice =>
  invoice.status === 'sent' || invoice.status === 'partially_paid';

export const isBilled = invoice =>
  isUnpaid(invoice) || invoice.status === 'paid';

export const isOverdue = (invoice, today) =>
  isUnpaid(invoice) && invoice.dueDate < today;

// Sent on a device, and not yet numbered by the server.
export const isWaitingToSend = invoice => isBilled(invoice) && !invoice.number;

export const outstandingOf = invoices =>
  sumField(invoices.filter(isUnpaid), 'balance');

// A quote is before tax, so it is set against totals before tax.
export const billedOf = invoices =>
  sumAmounts(invoices.filter(isBilled).map(netOf));

export const leftToBill = (job, invoices) => {
  const left = subtract(job.quotedAmount ?? ZERO, billedOf(invoices));
  return isPositive(left) ? left : ZERO;
};

export const inDateOrder = payments =>
  [...payments].sort((a, b) =>
    `${a.date}${a.createdAt}` < `${b.date}${b.createdAt}` ? -1 : 1,
  );

// How much of each payment an invoice can take, oldest first, without being overpaid.
export const fitPayments = (payments, balance) => {
  let room = balance;
  return inDateOrder(payments)
    .map(payment => {
      const amount =
        compareAmounts(payment.amount, room) > 0 ? room : payment.amount;
      room = subtract(room, amount);
      return {payment, amount};
    })
    .filter(({amount}) => isPositive(amount));
};

// The balance and status that a sent invoice's payments give it.
export const standingOf = (invoice, payments) => {
  if (invoice.status === 'void') {
    return {status: 'void', balance: ZERO};
  }
  const balance = subtract(invoice.total, sumField(payments, 'amount'));
  if (!isPositive(balance)) {
    return {status: 'paid', balance};
  }
  const untouched = compareAmounts(balance, invoice.total) === 0;
  return {status: untouched ? 'sent' : 'partially_paid', balance};
};

// What voiding took off, so that an invoice's sums come to its balance.
export const voidedOf = (invoice, payments) =>
  invoice.status === 'void'
    ? subtract(invoice.total, sumField(payments, 'amount'))
    : ZERO;

export const formatInvoiceNumber = sequence =>
  `INV-${String(sequence).padStart(4, '0')}`;

// Null for anything but a number as formatInvoiceNumber writes it.
export const sequenceOfInvoiceNumber = number =>
  Number(/^INV-(\d{4}|[1-9]\d{4,8})$/.exec(number)?.[1]) || null;

const pick = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

// The details that sending freezes into an invoice.
export const partiesOf = ({business, customer, job}) => ({
  edition: WORDING_EDITION,
  business: pick(business, [
    'name',
    'phone',
    'address',
    'country',
    'taxNumber',
    'paymentInstructions',
    'logoId',
  ]),
  customer: pick(customer, [
    'name',
    'phoneE164',
    'phoneExtension',
    'email',
    'address',
  ]),
  job: job && pick(job, ['title', 'address']),
});

// A draft shows today's details, and a sent invoice those that it froze.
export const partiesOn = records =>
  records.invoice.frozen ?? partiesOf(records);
