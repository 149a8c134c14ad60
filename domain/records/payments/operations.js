// Recording, correcting, moving and deleting payments.
import {mayMovePayment} from '../../billing/corrections.js';
import {paymentDateFault} from '../../billing/dates.js';
import {standingOf} from '../../billing/invoicing.js';
import {dayOf} from '../../calendar/calendar.js';
import {
  compareAmounts,
  formatMoney,
  isPayable,
  isPositive,
  subtract,
} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {link} from '../fieldTypes.js';
import {logOnInvoice, recalculate} from '../invoices/operations.js';
import {versionsOf} from '../invoices/replacing.js';
import {removeRecord} from '../links.js';
import {titledBySubject} from '../sharedRules.js';

function* settleAgainstInvoice(books, {id, invoiceId, amount}) {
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
  const others = payments.filter(payment => payment.id !== id);
  const {balance} = standingOf(invoice, others);
  if (compareAmounts(amount, balance) > 0) {
    throw fieldRefusal(
      'amount',
      isPositive(balance)
        ? `That is more than the balance of ${formatMoney(balance, invoice.currency)}.`
        : 'This invoice is paid in full.',
      'exceeds_balance',
    );
  }
  // An invoice from before whole units may be owed a fraction, which must stay payable.
  const {currency, total} = invoice;
  if (
    !isPayable(amount, currency) &&
    isPayable(total, currency) &&
    isPayable(balance, currency)
  ) {
    throw fieldRefusal(
      'amount',
      `${currency} has no cents. Enter a whole amount.`,
    );
  }
  books.change('payments', id, {jobId: invoice.jobId, flagged: false});
  books.change('invoices', invoiceId, standingOf(invoice, payments));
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
  if (!isPositive(rest)) {
    throw fieldRefusal(
      'amount',
      `Only ${formatMoney(whole.amount, source.currency)} is left of that payment. Move less, or move the payment itself.`,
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
  const change = compareAmounts(payment.amount, before.amount);
  if (change) {
    logOnInvoice(books, source.id, {
      event: 'payment_changed',
      amount: before.amount,
      to: payment.amount,
    });
  }
  // Part of what a void invoice holds may be refunded.
  const isDrawnDown = source.status === 'void' && change < 0;
  if (payment.invoiceId !== source.id) {
    yield* completeMove(books, payment, source);
  } else if (change && !isDrawnDown) {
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
};
