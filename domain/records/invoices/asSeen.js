// Refuses a send when what its sender saw is no longer so. Each check needs its `expected…` input.
import {billedOf, isBilled} from '../../billing/invoicing.js';
import {compareAmounts, formatMoney, ZERO} from '../../money/money.js';
import {withdrawnQuotesOn} from '../../quotes/invoiceStart.js';
import {fieldRefusal, Refusal} from '../../refusals.js';

function* demandNoMoreBilled(books, {jobId, currency}, expectedBilled) {
  const billed = billedOf(yield* books.where('invoices', {jobId}));
  if (compareAmounts(billed, expectedBilled) > 0) {
    const more = formatMoney(billed, currency);
    throw fieldRefusal(
      'expectedBilled',
      `More was invoiced on this job meanwhile, ${more} in all before tax. This one is still a draft: open it to check that it is needed.`,
    );
  }
}

// A deposit names no quote, so the job's price tells whether its quote still stands.
function* demandPriceHolds(books, {jobId, currency}, expectedQuoted) {
  const quoted = (yield* books.need('jobs', jobId)).quotedAmount ?? ZERO;
  if (compareAmounts(quoted, expectedQuoted) < 0) {
    throw fieldRefusal(
      'expectedQuoted',
      `This job's price fell to ${formatMoney(quoted, currency)} meanwhile. This invoice is still a draft: open it to check that it is right.`,
    );
  }
}

// Sending locks the draft, after which the other value could not be put back.
function* demandNoticesAnswered(books, {id}) {
  const mine = {recordId: id, memberId: books.member.id};
  if ((yield* books.where('replacedValues', mine)).length) {
    throw fieldRefusal(
      'expectedTotal',
      'Two edits of this draft met, and one was replaced. Answer that notice first, with Put it back or Leave it.',
    );
  }
}

function* demandQuotesStand(books, invoice) {
  const {jobId, quoteIds} = invoice;
  const quotes = quoteIds.length ? yield* books.where('quotes', {jobId}) : [];
  const [quote] = withdrawnQuotesOn(invoice, quotes);
  if (quote) {
    throw new Refusal(
      'invoice_locked',
      `${quote.number ?? 'A quote'} is no longer accepted, and this invoice bills it. It is still a draft: edit it to take that off.`,
    );
  }
}

// A second live version of a void invoice is refused whether or not the sender checks anything.
function* demandCorrectedIsVoid(books, {correctsInvoiceId: id}, isChecked) {
  const corrected = id && (yield* books.find('invoices', id));
  if (
    corrected &&
    isBilled(corrected) &&
    (isChecked || corrected.correctsInvoiceId)
  ) {
    throw new Refusal(
      'invoice_locked',
      `This takes the place of ${corrected.number ?? 'an invoice that is waiting to send'}. Void that one first, so that nobody is billed twice.`,
    );
  }
}

export function* demandAsSeen(books, invoice, customer, inputs) {
  const {expectedCustomerId, expectedCurrency} = inputs;
  const {expectedBilled, expectedQuoted, expectedTotal, formerNumber} = inputs;
  const total = formatMoney(invoice.total, invoice.currency);
  if (expectedCustomerId && expectedCustomerId !== customer.id) {
    throw fieldRefusal(
      'expectedCustomerId',
      `This invoice is now billed to ${customer.name}. Open it to check it, and send it from there.`,
    );
  }
  if (expectedCurrency && expectedCurrency !== invoice.currency) {
    throw fieldRefusal(
      'expectedCurrency',
      `The currency was changed to ${invoice.currency}, so this invoice is now for ${total}. Open it to check it, and send it from there.`,
    );
  }
  // After a restore, sends that have passed these once come back in any order.
  if (invoice.status === 'draft' && !formerNumber) {
    if (expectedBilled) {
      yield* demandNoMoreBilled(books, invoice, expectedBilled);
    }
    yield* demandCorrectedIsVoid(books, invoice, !!expectedTotal);
    if (expectedTotal) {
      yield* demandNoticesAnswered(books, invoice);
      yield* demandQuotesStand(books, invoice);
    }
    if (expectedQuoted) {
      yield* demandPriceHolds(books, invoice, expectedQuoted);
    }
  }
  if (expectedTotal && compareAmounts(expectedTotal, invoice.total) !== 0) {
    throw fieldRefusal(
      'expectedTotal',
      `This invoice was changed, and its total is now ${total}. Check it before you send it.`,
    );
  }
}
