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
import {pick} from '../records/pick.js';
import {billsOnlyWork, billsWork, extraWorkOf} from './extraWork.js';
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

export const UNPAID_STATUSES = ['sent', 'partially_paid'];

export const isUnpaid = invoice => UNPAID_STATUSES.includes(invoice.status);

export const isBilled = invoice =>
  isUnpaid(invoice) || invoice.status === 'paid';

// Billed, and not a deposit that was returned.
export const stillCounts = invoice => isBilled(invoice) && !invoice.returnedOn;

// Its status is `paid`, since nothing is owed.
export const isWrittenOff = invoice =>
  invoice.status === 'paid' && isPositive(invoice.writtenOff);

export const isOverdue = (invoice, today) =>
  isUnpaid(invoice) && invoice.dueDate < today;

// Sent on a device, and not yet numbered by the server.
export const isWaitingToSend = invoice => isBilled(invoice) && !invoice.number;

export const outstandingOf = invoices =>
  sumField(invoices.filter(isUnpaid), 'balance');

// A maintenance contract's invoices are on top of the job's quote.
export const billsTheQuote = invoice =>
  stillCounts(invoice) && !invoice.onTopOfQuote;

export const invoicedOf = invoices =>
  sumAmounts(invoices.filter(stillCounts).map(netOf));

// A quote is before tax, so it is set against totals before tax.
export const billedOf = invoices => invoicedOf(invoices.filter(billsTheQuote));

export const takerOf = ({id}, invoices) =>
  invoices.find(
    other =>
      isBilled(other) && other.invoicedBefore?.some(each => each.id === id),
  );

// Extra work is left out, unless someone took an invoice of nothing else off the final one.
export const quoteBilledOf = invoices =>
  sumAmounts(
    invoices
      .filter(billsTheQuote)
      .map(invoice =>
        !billsWork(invoice) ||
        (billsOnlyWork(invoice) && takerOf(invoice, invoices))
          ? netOf(invoice)
          : subtract(netOf(invoice), netOf(extraWorkOf(invoice))),
      ),
  );

export const leftToBill = (job, invoices) => {
  const left = subtract(job.quotedAmount ?? ZERO, quoteBilledOf(invoices));
  return isPositive(left) ? left : ZERO;
};

export const inDateOrder = payments =>
  [...payments].sort((a, b) =>
    `${a.date}${a.createdAt}` < `${b.date}${b.createdAt}` ? -1 : 1,
  );

export const leftOfPayment = ({amount, refunded = ZERO}) =>
  subtract(amount, refunded);

// How much of each payment an invoice can take, oldest first, without being overpaid.
export const fitPayments = (payments, balance) => {
  let room = balance;
  return inDateOrder(payments)
    .map(payment => {
      const left = leftOfPayment(payment);
      const amount = compareAmounts(left, room) > 0 ? room : left;
      room = subtract(room, amount);
      return {payment, amount};
    })
    .filter(({amount}) => isPositive(amount));
};

// A refund reopens the balance only if the money is still owed.
const unsettledOf = ({total, writtenOff = ZERO}, payments) =>
  subtract(
    total,
    writtenOff,
    ...payments.map(({amount, owedAgain = ZERO}) =>
      subtract(amount, owedAgain),
    ),
  );

// The balance and status that a sent invoice's payments and write-offs give it.
export const standingOf = (invoice, payments) => {
  if (invoice.status === 'void') {
    return {status: 'void', balance: ZERO};
  }
  const balance = unsettledOf(invoice, payments);
  if (!isPositive(balance)) {
    return {status: 'paid', balance};
  }
  const untouched = compareAmounts(balance, invoice.total) === 0;
  return {status: untouched ? 'sent' : 'partially_paid', balance};
};

// What comes between the payments and the balance, as `{label, amount}`, so that an invoice's
// sums add up. What is taken off is negative.
export const adjustmentRowsOf = (invoice, payments) =>
  [
    ['Returned, and owed again', sumField(payments, 'owedAgain')],
    ['Written off', subtract(ZERO, invoice.writtenOff ?? ZERO)],
    [
      'Voided',
      invoice.status === 'void'
        ? subtract(ZERO, unsettledOf(invoice, payments))
        : ZERO,
    ],
  ]
    .filter(([, amount]) => amount !== ZERO)
    .map(([label, amount]) => ({label, amount}));

// What was refunded and is not owed again.
export const givenBackOf = payments =>
  subtract(sumField(payments, 'refunded'), sumField(payments, 'owedAgain'));

export const formatInvoiceNumber = sequence =>
  `INV-${String(sequence).padStart(4, '0')}`;

// Null for anything but a number as formatInvoiceNumber writes it.
export const sequenceOfInvoiceNumber = number =>
  Number(/^INV-(\d{4}|[1-9]\d{4,8})$/.exec(number)?.[1]) || null;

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
