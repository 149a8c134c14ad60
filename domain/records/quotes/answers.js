// Accepting and declining a quote, by the office or by the customer.
import {dayOf} from '../../calendar/calendar.js';
import {compareAmounts, formatMoney, ZERO} from '../../money/money.js';
import {
  agreedOf,
  isAccepted,
  QUOTE_STATUS_NAMES,
  revisionOf,
} from '../../quotes/standing.js';
import {fieldRefusal, Refusal} from '../../refusals.js';

export function* demandNotReplaced(books, quote) {
  if (quote.replacedAt) {
    const revisions = yield* books.where('quotes', {revisesQuoteId: quote.id});
    const sent = revisions.filter(({status}) => status !== 'draft');
    throw new Refusal(
      'bad_status_move',
      `${quote.number ?? 'That quote'} was replaced by ${revisionOf(quote, sent)?.number ?? 'a revision'}. Use that one.`,
    );
  }
}

// A higher price is work that nobody has said needs no invoice.
function* requoteJob(books, jobId) {
  const job = yield* books.need('jobs', jobId);
  const quotedAmount = agreedOf(yield* books.where('quotes', {jobId}));
  books.edit('jobs', jobId, {quotedAmount});
  if (compareAmounts(quotedAmount, job.quotedAmount ?? ZERO) > 0) {
    books.change('jobs', jobId, {noInvoiceNeeded: false});
  }
}

// `given` has the answer's `name`, `reason`, `signature` and `recordedBy`, where it has them.
export function* recordAnswer(books, quote, status, given) {
  books.change('quotes', quote.id, {
    status,
    answeredOn: dayOf(books.at, books.business.timeZone),
    answer: {...given, at: books.at},
  });
  if (status === 'accepted' || isAccepted(quote)) {
    yield* requoteJob(books, quote.jobId);
  }
}

// The office may answer a quote that has expired, and may change an answer that it has seen.
export const answerAs = status =>
  function* answer(books, id, {expectedStatus, agreedTotal, ...given}) {
    const quote = yield* books.need('quotes', id);
    if (quote.status === 'draft') {
      throw new Refusal('bad_status_move', 'Send this quote first.');
    }
    yield* demandNotReplaced(books, quote);
    if (agreedTotal && compareAmounts(agreedTotal, quote.total) !== 0) {
      throw fieldRefusal(
        'agreedTotal',
        `This was accepted at ${formatMoney(agreedTotal, quote.currency)}, and the quote has been changed. Ask the customer again.`,
      );
    }
    // A signature is kept even where a plain yes came first.
    const isNews =
      quote.status !== status || (given.signature && !quote.answer.signature);
    if (!isNews) {
      return;
    }
    if (expectedStatus && ![expectedStatus, status].includes(quote.status)) {
      const by = quote.answer?.name ? ` by ${quote.answer.name}` : '';
      throw fieldRefusal(
        'expectedStatus',
        `${quote.number} was ${QUOTE_STATUS_NAMES[quote.status].toLowerCase()}${by} meanwhile. Open it to check, and answer from there.`,
      );
    }
    yield* recordAnswer(books, quote, status, {
      ...given,
      recordedBy: books.member.id,
    });
  };
