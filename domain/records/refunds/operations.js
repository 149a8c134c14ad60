// Recording, correcting and deleting refunds.
import {refundDateFault} from '../../billing/dates.js';
import {givenBackOf, leftOfPayment} from '../../billing/invoicing.js';
import {dayOf} from '../../calendar/calendar.js';
import {
  compareAmounts,
  formatMoney,
  isPositive,
  subtract,
  sumField,
  ZERO,
} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {followRefunds} from '../invoices/returnedDeposit.js';
import {
  demandPayable,
  logAdjustment,
  recalculate,
} from '../invoices/standing.js';
import {titledBySubject} from '../sharedRules.js';

// Brings a payment and its invoice up to date with the payment's refunds.
function* settle(books, {paymentId, invoiceId}) {
  const givenBefore = givenBackOf(yield* books.where('payments', {invoiceId}));
  const refunds = yield* books.where('refunds', {paymentId});
  books.change('payments', paymentId, {
    refunded: sumField(refunds, 'amount'),
    owedAgain: sumField(
      refunds.filter(({stillOwed}) => stillOwed),
      'amount',
    ),
  });
  const invoice = yield* recalculate(books, invoiceId);
  const {balance, currency} = invoice;
  if (compareAmounts(balance, ZERO) < 0) {
    throw new Refusal(
      'exceeds_balance',
      `What this refund left owing has since been paid or written off, so the invoice would be overpaid by ${formatMoney(subtract(ZERO, balance), currency)}. Change that first.`,
    );
  }
  yield* followRefunds(books, invoice, givenBefore);
}

// The amount comes off what is left now, so that two people cannot both refund the same money.
function* check(books, refund, before) {
  const payment = yield* books.need('payments', refund.paymentId);
  const {currency} = yield* books.need('invoices', payment.invoiceId);
  const left = subtract(leftOfPayment(payment), `-${before?.amount ?? ZERO}`);
  if (compareAmounts(refund.amount, left) > 0) {
    throw fieldRefusal(
      'amount',
      isPositive(left)
        ? `Only ${formatMoney(left, currency)} is left of that payment.`
        : 'That payment has already been refunded in full.',
      'exceeds_balance',
    );
  }
  demandPayable(refund.amount, currency, [left]);
  const today = dayOf(books.now, books.business.timeZone);
  const fault =
    refund.date !== before?.date &&
    refundDateFault(refund.date, payment, today);
  if (fault) {
    throw fieldRefusal('date', fault);
  }
}

const termsOf = ({amount, date, stillOwed}) => ({amount, date, stillOwed});

function* create(books, id, body) {
  const {invoiceId, jobId} = yield* books.need('payments', body.paymentId);
  const recordedBy = books.member.id;
  const refund = books.add('refunds', {
    id,
    ...body,
    invoiceId,
    jobId,
    recordedBy,
  });
  yield* check(books, refund);
  yield* settle(books, refund);
  logAdjustment(books, invoiceId, {
    event: 'refunded',
    ...termsOf(refund),
    reason: refund.reason,
  });
}

function* update(books, id, body) {
  const before = yield* books.need('refunds', id);
  const refund = books.edit('refunds', id, body);
  yield* check(books, refund, before);
  yield* settle(books, refund);
  const [was, to] = [before, refund].map(termsOf);
  if (Object.keys(was).some(name => was[name] !== to[name])) {
    logAdjustment(books, refund.invoiceId, {
      event: 'refund_changed',
      ...was,
      to,
    });
  }
}

function* remove(books, id) {
  const refund = yield* books.need('refunds', id);
  yield* books.need('payments', refund.paymentId);
  books.remove('refunds', id);
  yield* settle(books, refund);
  logAdjustment(books, refund.invoiceId, {
    event: 'refund_deleted',
    ...termsOf(refund),
  });
}

export default {
  create: {run: create, title: titledBySubject},
  update: {run: update},
  delete: {run: remove},
};
