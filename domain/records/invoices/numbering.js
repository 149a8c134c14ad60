// Giving out invoice numbers. A server restored from a backup has forgotten the
// latest ones, so it gives no new number until the owner says which comes next.
import {
  formatInvoiceNumber,
  sequenceOfInvoiceNumber,
} from '../../billing/invoicing.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {predatesRestore} from '../restores.js';

function* isTaken(books, number) {
  return (yield* books.where('invoices', {number})).length > 0;
}

// An imported invoice may have a number in our own form.
function* firstFreeFrom(books, start) {
  let sequence = start;
  while (yield* isTaken(books, formatInvoiceNumber(sequence))) {
    sequence += 1;
  }
  return sequence;
}

// A send that a restore lost gets back the number that the customer already has.
function* mayHaveBack(books, number) {
  return (
    number &&
    predatesRestore(books.business, books.at) &&
    !(yield* isTaken(books, number))
  );
}

// Only the server gives out numbers.
export function* takeNumber(books, formerNumber) {
  if (!books.onServer) {
    return null;
  }
  const {id, nextInvoiceNumber, numberingUnconfirmed} = books.business;
  const isBack = yield* mayHaveBack(books, formerNumber);
  if (numberingUnconfirmed && !isBack) {
    throw new Refusal('numbering_unconfirmed');
  }
  const sequence = isBack
    ? sequenceOfInvoiceNumber(formerNumber)
    : yield* firstFreeFrom(books, nextInvoiceNumber);
  books.change('business', id, {
    nextInvoiceNumber: Math.max(nextInvoiceNumber, sequence + 1),
    invoiceNumberLocked: true,
  });
  return formatInvoiceNumber(sequence);
}

export function* resumeNumbering(
  books,
  id,
  {nextInvoiceNumber, nextQuoteNumber, restoredAt},
) {
  const business = yield* books.need('business', id);
  // An answer about an earlier restore says nothing about this one.
  if (!business.numberingUnconfirmed || restoredAt !== business.restoredAt) {
    return;
  }
  if (nextInvoiceNumber < business.nextInvoiceNumber) {
    throw fieldRefusal(
      'nextInvoiceNumber',
      `Lower numbers are taken. Enter ${business.nextInvoiceNumber} or more.`,
    );
  }
  books.change('business', id, {
    nextInvoiceNumber,
    // Quote numbers may have gaps, so one that is too low does no harm.
    nextQuoteNumber: Math.max(business.nextQuoteNumber, nextQuoteNumber ?? 1),
    numberingUnconfirmed: false,
  });
  // Stamped, so that an older edit that a device sends again cannot undo it.
  books.edit('business', id, {nextInvoiceNumber});
}
