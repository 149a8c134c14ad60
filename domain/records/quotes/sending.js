// Sending a quote: its number, its dates, what it replaces, and its email.
import {partiesOf} from '../../billing/invoicing.js';
import {addDays, dayOf, formatDay} from '../../calendar/calendar.js';
import {compareAmounts, formatMoney} from '../../money/money.js';
import {queueLetter, recipientOf} from '../../paper/mailInputs.js';
import {
  formatQuoteNumber,
  isAccepted,
  sequenceOfQuoteNumber,
  VALID_DAYS,
} from '../../quotes/standing.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {predatesRestore} from '../restores.js';
import {demandNotReplaced} from './answers.js';

// Only the server gives out numbers. A send that a restore lost gets back the one that the customer has.
function* takeNumber(books, formerNumber) {
  if (!books.onServer) {
    return null;
  }
  const {id, nextQuoteNumber, numberingUnconfirmed} = books.business;
  const isFree =
    formerNumber &&
    predatesRestore(books.business, books.at) &&
    !(yield* books.where('quotes', {number: formerNumber})).length;
  const former = isFree && sequenceOfQuoteNumber(formerNumber);
  if (numberingUnconfirmed && !former) {
    throw new Refusal('numbering_unconfirmed');
  }
  const sequence = former || nextQuoteNumber;
  books.change('business', id, {
    nextQuoteNumber: Math.max(nextQuoteNumber, sequence + 1),
  });
  return formatQuoteNumber(sequence);
}

export const expiryFault = ({validUntil}, today) =>
  !!validUntil &&
  validUntil < today &&
  `${formatDay(validUntil)} has passed. Choose a later day for the quote to be valid until.`;

// Gives the number of the quote that this draft revises, if any.
function* replaceRevised(books, {revisesQuoteId: id, customerId}) {
  const revised = id && (yield* books.find('quotes', id));
  if (!revised) {
    return null;
  }
  yield* demandNotReplaced(books, revised);
  if (isAccepted(revised)) {
    throw new Refusal(
      'bad_status_move',
      `${revised.number ?? 'The quote that this revises'} has been accepted. To replace it all the same, mark it declined first.`,
    );
  }
  books.change('quotes', id, {replacedAt: books.at});
  return revised.customerId === customerId && revised.number;
}

function* issue(books, draft, customer, formerNumber) {
  const {business, at} = books;
  const issueDate = dayOf(at, business.timeZone);
  const fault = expiryFault(draft, issueDate);
  if (fault) {
    throw fieldRefusal('validUntil', fault);
  }
  const job = yield* books.need('jobs', draft.jobId);
  const replaces = yield* replaceRevised(books, draft);
  books.change('quotes', draft.id, {
    status: 'sent',
    number: yield* takeNumber(books, formerNumber),
    issueDate,
    validUntil: draft.validUntil ?? addDays(issueDate, VALID_DAYS),
    sentAt: at,
    frozen: {
      ...partiesOf({business, customer, job}),
      ...(replaces && {replaces}),
    },
  });
}

const demandAsSeen = (quote, customer, {expectedTotal, expectedCustomerId}) => {
  if (expectedCustomerId && expectedCustomerId !== customer.id) {
    throw fieldRefusal(
      'expectedCustomerId',
      `This quote is now for ${customer.name}. Open it to check it, and send it from there.`,
    );
  }
  if (expectedTotal && compareAmounts(expectedTotal, quote.total) !== 0) {
    throw fieldRefusal(
      'expectedTotal',
      `This quote was changed, and its total is now ${formatMoney(quote.total, quote.currency)}. Check it before you send it.`,
    );
  }
};

// Sending a sent quote takes no number, and only emails it again if asked.
// After a restore its email goes again too, since the link in the first one was lost.
export function* send(books, id, {email, message, formerNumber, ...seen}) {
  const quote = yield* books.need('quotes', id);
  const customer = yield* books.need('customers', quote.customerId);
  demandAsSeen(quote, customer, seen);
  yield* demandNotReplaced(books, quote);
  if (quote.status === 'draft') {
    yield* issue(books, quote, customer, formerNumber);
  }
  if (email) {
    const to = recipientOf(email, customer);
    queueLetter(
      books,
      ['quotes', id, 'delivery'],
      {type: 'emailQuote', quoteId: id, to},
      {message},
    );
  }
}
