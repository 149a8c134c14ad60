// Recording, correcting, moving and deleting payments.
import {standingOf} from '../../billing/invoicing.js';
import {compareAmounts, formatMoney, isPositive} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {logOnInvoice, recalculate} from '../invoices/operations.js';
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
  books.change('payments', id, {jobId: invoice.jobId, flagged: false});
  books.change('invoices', invoiceId, standingOf(invoice, payments));
}

function* create(books, id, body) {
  const recordedBy = books.member.id;
  yield* settleAgainstInvoice(
    books,
    books.add('payments', {id, ...body, recordedBy}),
  );
}

function* update(books, id, body) {
  const before = yield* books.need('payments', id);
  const source = yield* books.need('invoices', before.invoiceId);
  const payment = books.edit('payments', id, body);
  const {amount} = before;
  if (payment.invoiceId !== source.id) {
    const target = yield* books.need('invoices', payment.invoiceId);
    if (target.customerId !== source.customerId) {
      throw fieldRefusal(
        'invoiceId',
        "A payment can only move to another of the same customer's invoices.",
      );
    }
    yield* settleAgainstInvoice(books, payment);
    yield* recalculate(books, source.id);
    logOnInvoice(books, source.id, {
      event: 'payment_moved',
      amount,
      to: target.number,
    });
  } else if (payment.amount !== amount) {
    // Part of what a void invoice holds may be refunded or moved.
    const drawnDown =
      source.status === 'void' && compareAmounts(payment.amount, amount) < 0;
    if (!drawnDown) {
      yield* settleAgainstInvoice(books, payment);
    }
    logOnInvoice(books, source.id, {
      event: 'payment_changed',
      amount,
      to: payment.amount,
    });
  }
}

function* remove(books, id) {
  const {invoiceId, amount} = yield* books.need('payments', id);
  yield* removeRecord(books, 'payments', id);
  yield* recalculate(books, invoiceId);
  logOnInvoice(books, invoiceId, {event: 'payment_deleted', amount});
}

export default {
  create: {run: create, title: titledBySubject},
  update: {run: update},
  delete: {run: remove},
};
