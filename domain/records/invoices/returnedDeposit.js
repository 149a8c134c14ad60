// A deposit that the customer has back in full, before the rest is billed, pays for none of the work.
// After that, a refund is money given away, and nobody is asked for it again.
import {leftToBill, quoteBilledOf} from '../../billing/invoicing.js';
import {isToBeInvoiced} from '../../jobs/jobStatus.js';
import {compareAmounts, isPositive, sumField} from '../../money/money.js';
import {partBillsAmong, quotesToBill} from '../../quotes/invoiceStart.js';
import {Refusal} from '../../refusals.js';
import {refreshDeductions} from './deducting.js';

// The day of the last refund, if they come to the whole invoice. Otherwise null.
const dayAllWasBack = (invoice, refunds) => {
  const given = refunds.filter(({stillOwed}) => !stillOwed);
  const days = given.map(({date}) => date).sort();
  const isAll = compareAmounts(sumField(given, 'amount'), invoice.total) >= 0;
  return (isAll && days.at(-1)) || null;
};

function* awaitsTheRest(books, {id, jobId}) {
  const job = yield* books.need('jobs', jobId);
  const invoices = yield* books.where('invoices', {jobId});
  const quotes = yield* books.where('quotes', {jobId});
  const isMoreToBill =
    job.status === 'completed'
      ? isToBeInvoiced(job, invoices)
      : isPositive(leftToBill(job, invoices)) ||
        quotesToBill(quotes, invoices).length > 0;
  return (
    isMoreToBill &&
    partBillsAmong(quotes, invoices).some(each => each.id === id)
  );
}

function* demandNotBilledAgain(books, {id, jobId, sentAt}) {
  const {quotedAmount} = yield* books.need('jobs', jobId);
  const invoices = yield* books.where('invoices', {jobId});
  const later = invoices.filter(
    each => each.id !== id && each.sentAt >= sentAt,
  );
  if (
    isPositive(quoteBilledOf(later)) &&
    compareAmounts(quoteBilledOf(invoices), quotedAmount ?? 0) > 0
  ) {
    throw new Refusal(
      'invoice_locked',
      'This deposit was returned, and a later invoice bills that work. Void that one first, so that nobody is billed twice.',
    );
  }
}

// Call it when an invoice's refunds have changed.
export function* followRefunds(books, invoice) {
  if (invoice.status === 'void' || !invoice.jobId) {
    return;
  }
  const refunds = yield* books.where('refunds', {invoiceId: invoice.id});
  const returnedOn = dayAllWasBack(invoice, refunds);
  const counts =
    invoice.returnedOn ||
    (returnedOn && (yield* awaitsTheRest(books, invoice)));
  if (counts) {
    books.change('invoices', invoice.id, {returnedOn});
    if (!returnedOn) {
      yield* demandNotBilledAgain(books, invoice);
    }
    yield* refreshDeductions(books, invoice);
  }
}
