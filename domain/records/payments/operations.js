// Recording, correcting, moving and deleting payments.
import {mayMovePayment} from '../../billing/corrections.js';
import {paymentDateFault} from '../../billing/dates.js';
import {leftOfPayment, standingOf} from '../../billing/invoicing.js';
import {dayOf, formatDay} from '../../calendar/calendar.js';
import {
  compareAmounts,
  formatMoney,
  isPositive,
  subtract,
  ZERO,
} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {link} from '../fieldTypes.js';
import {versionsOf} from '../invoices/replacing.js';
import {
  demandPayable,
  logOnInvoice,
  recalculate,
} from '../invoices/standing.js';
import {removeRecord} from '../links.js';
import {titledBySubject} from '../sharedRules.js';
import {emailReceipt} from './receipt.js';

const whyTooMuch = ({writtenOff, currency}, room) => {
  if (isPositive(writtenOff)) {
    return `${formatMoney(writtenOff, currency)} of this invoice was written off. Undo the write-off to take this payment.`;
  }
  return isPositive(room)
    ? `That is more than the balance of ${formatMoney(room, currency)}.`
    : 'This invoice is paid in full.';
};

function* settleAgainstInvoice(books, payment) {
  const {id, invoiceId, amount} = payment;
  const invoice = yield* books.need('invoices', invoiceId);
  if (invoice.status === 'draft' || invoice.status === 'void') {
    throw new Refusal(
      'not_payable',
      invoice.status === 'void'
        ? `${invoice.number ?? 'This invoice'} is void, so it cannot take a payment.`
        : 'Send this invoice before you record a payment.',
    );
  }
  const payments = yield* books.where('payments', {invoiceId});
  const {balance: room} = standingOf(
    invoice,
    payments.map(each => (each.id === id ? {...each, amount: ZERO} : each)),
  );
  if (compareAmounts(amount, room) > 0) {
    throw fieldRefusal('amount', whyTooMuch(invoice, room), 'exceeds_balance');
  }
  demandPayable(amount, invoice.currency, [invoice.total, room]);
  books.change('payments', id, {jobId: invoice.jobId, flagged: false});
  books.change('invoices', invoiceId, standingOf(invoice, payments));
}

// A refund stays where it was made, after its payment and within it.
function* demandRefundsCovered(books, payment, {id: invoiceId, currency}) {
  if (!isPositive(payment.refunded)) {
    return;
  }
  const refunded = `${formatMoney(payment.refunded, currency)} of this payment was refunded`;
  if (payment.invoiceId !== invoiceId) {
    throw fieldRefusal(
      'invoiceId',
      `${refunded}, so it cannot be moved whole. Open its invoice to see what is left.`,
    );
  }
  if (compareAmounts(payment.amount, payment.refunded) < 0) {
    throw fieldRefusal(
      'amount',
      `${refunded}, so it cannot be less than that.`,
    );
  }
  const refunds = yield* books.where('refunds', {paymentId: payment.id});
  const earlier = refunds.find(({date}) => date < payment.date);
  if (earlier) {
    throw fieldRefusal(
      'date',
      `It was refunded on ${formatDay(earlier.date)}, so it cannot be dated later.`,
    );
  }
}

const checkDate = (books, {date}, earlier) => {
  const today = dayOf(books.now, books.business.timeZone);
  const fault = date !== earlier?.date && paymentDateFault(date, today);
  if (fault) {
    throw fieldRefusal('date', fault);
  }
};

// `payment` has just come from the invoice `source`.
function* completeMove(books, payment, source) {
  const target = yield* books.need('invoices', payment.invoiceId);
  if (!mayMovePayment(source, target, yield* versionsOf(books, source))) {
    throw fieldRefusal(
      'invoiceId',
      "A payment can only move to another of the same customer's invoices, or to its invoice's correction.",
    );
  }
  yield* settleAgainstInvoice(books, payment);
  yield* recalculate(books, source.id);
  logOnInvoice(books, source.id, {
    event: 'payment_moved',
    amount: payment.amount,
    to: target.number,
  });
}

// The part comes off what is there now, so that two people cannot both move the same money.
function* splitOff(books, part, whole) {
  const source = yield* books.need('invoices', whole.invoiceId);
  if (source.status !== 'void') {
    throw new Refusal(
      'not_payable',
      `That payment is on ${source.number ?? 'another invoice'}, which is not void, so no part of it was moved.`,
    );
  }
  const rest = subtract(whole.amount, part.amount);
  if (!isPositive(rest) || compareAmounts(rest, whole.refunded) < 0) {
    throw fieldRefusal(
      'amount',
      `Only ${formatMoney(leftOfPayment(whole), source.currency)} is left of that payment. Move less, or move the payment itself.`,
    );
  }
  books.edit('payments', whole.id, {amount: rest});
  yield* completeMove(books, part, source);
}

function* create(books, id, {splitFromId, ...body}) {
  const whole = splitFromId && (yield* books.need('payments', splitFromId));
  const recordedBy = whole?.recordedBy ?? books.member.id;
  const payment = books.add('payments', {id, ...body, recordedBy});
  checkDate(books, payment, whole);
  yield* whole
    ? splitOff(books, payment, whole)
    : settleAgainstInvoice(books, payment);
}

function* update(books, id, body) {
  const before = yield* books.need('payments', id);
  const source = yield* books.need('invoices', before.invoiceId);
  const payment = books.edit('payments', id, body);
  checkDate(books, payment, before);
  yield* demandRefundsCovered(books, payment, source);
  const change = compareAmounts(payment.amount, before.amount);
  if (change) {
    logOnInvoice(books, source.id, {
      event: 'payment_changed',
      amount: before.amount,
      to: payment.amount,
    });
  }
  // A void invoice takes no more, but a slip in what it holds can be put right.
  const isDrawnDown = source.status === 'void' && change < 0;
  if (payment.invoiceId !== source.id) {
    yield* completeMove(books, payment, source);
  } else if (isDrawnDown) {
    yield* recalculate(books, source.id);
  } else if (change) {
    yield* settleAgainstInvoice(books, payment);
  }
}

function* remove(books, id) {
  const {invoiceId, amount} = yield* books.need('payments', id);
  yield* removeRecord(books, 'payments', id);
  yield* recalculate(books, invoiceId);
  logOnInvoice(books, invoiceId, {event: 'payment_deleted', amount});
}

export default {
  create: {
    inputs: {splitFromId: link('payments', {label: false, since: 7})},
    run: create,
    title: titledBySubject,
  },
  update: {run: update},
  delete: {run: remove},
  emailReceipt,
};
