// A deposit that the customer has back in full, before the rest is billed, pays for none of the work.
// After that, a refund is money given away, and nobody is asked for it again.
import {leftToBill, quoteBilledOf} from '../../billing/invoicing.js';
import {isToBeInvoiced} from '../../jobs/jobStatus.js';
import {compareAmounts, isPositive, sumField} from '../../money/money.js';
import {partBillsAmong, quotesToBill} from '../../quotes/invoiceStart.js';
import {Refusal} from '../../refusals.js';
import {refreshDeductions} from './deducting.js';

// The day by which its refunds came to the whole invoice, or null.
function* dayAllWasBack(books, {id, total, issueDate}) {
  const refunds = yield* books.where('refunds', {invoiceId: id});
  const given = refunds.filter(({stillOwed}) => !stillOwed);
  const isAll =
    given.length > 0 && compareAmounts(sumField(given, 'amount'), total) >= 0;
  return isAll
    ? [issueDate, ...given.map(({date}) => date)].sort().pop()
    : null;
}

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

function* setReturned(books, invoice, returnedOn) {
  books.change('invoices', invoice.id, {returnedOn});
  yield* refreshDeductions(books, invoice);
}

// Call it when an invoice's refunds have changed. `givenBefore` is what had been given back.
export function* followRefunds(books, invoice, givenBefore) {
  if (invoice.status === 'void' || !invoice.jobId) {
    return;
  }
  const day = yield* dayAllWasBack(books, invoice);
  const isNews = day && compareAmounts(givenBefore, invoice.total) < 0;
  if (
    invoice.returnedOn ||
    (isNews && (yield* awaitsTheRest(books, invoice)))
  ) {
    yield* setReturned(books, invoice, day);
    if (!day) {
      yield* demandNotBilledAgain(books, invoice);
    }
  }
}

// A refund may have been recorded after the voided invoice, though it was made before it.
export function* followVoid(books, {jobId, issueDate}) {
  const paid = jobId
    ? yield* books.where('invoices', {jobId, status: 'paid'})
    : [];
  for (const invoice of paid.filter(({returnedOn}) => !returnedOn)) {
    const day = yield* dayAllWasBack(books, invoice);
    if (day && day < issueDate && (yield* awaitsTheRest(books, invoice))) {
      yield* setReturned(books, invoice, day);
    }
  }
}
