// What the quote editor opens with.
import {copiedFieldsOf} from '~domain/billing/corrections';
import {usualTaxRate} from '~domain/billing/pricing';
import {isPositive} from '~domain/money/money';
import {billValuesOf} from '~screens/billing/lines/billValues';

export const quoteValuesOf = quote => ({
  jobId: quote.jobId,
  ...billValuesOf(quote),
  depositPct: quote.depositPct ?? '',
  depositAmount: quote.depositAmount ?? '',
  validUntil: quote.validUntil ?? '',
  notes: quote.notes ?? '',
});

export const taxRateFor = (job, {business, customers}) =>
  usualTaxRate(business.all[0], customers.get(job?.customerId));

// A revision starts as a copy, with a fresh expiry. A first quote starts from a price typed on the job.
export const newQuoteValues = ({job, revised}, tables) => {
  if (revised) {
    return quoteValuesOf(copiedFieldsOf(revised));
  }
  const isTyped =
    isPositive(job?.quotedAmount ?? 0) &&
    !tables.quotes.by('jobId', job.id).length;
  return quoteValuesOf({
    jobId: job?.id ?? '',
    lines: [
      isTyped ? {description: job.title, unitPrice: job.quotedAmount} : {},
    ],
    taxRatePct: taxRateFor(job, tables),
  });
};
