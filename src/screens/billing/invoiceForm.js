// What the invoice editor opens with.
import {leftToBill, quoteBilledOf} from '~domain/billing/invoicing';
import {usualTaxRate} from '~domain/billing/pricing';
import {
  isBilledByWork,
  linesForWork,
  unbilledWorkOf,
  usuallyBilled,
} from '~domain/billing/unbilledWork';
import {isPositive} from '~domain/money/money';
import {invoiceFromQuotes} from '~domain/quotes/invoiceStart';
import {depositStartOn} from '~screens/quotes/depositStart';
import {billValuesOf} from './lines/billValues';

// The job's quote, or what is left of it after earlier invoices.
const quoteLine = (job, invoices) => {
  const left = leftToBill(job, invoices);
  const isRest = isPositive(left) && isPositive(quoteBilledOf(invoices));
  return {
    description: isRest ? `${job.title} (rest of the quote)` : job.title,
    unitPrice: isPositive(left) ? left : '',
  };
};

const workStartOn = (job, tables, invoices) => {
  const lines = isBilledByWork(job, invoices)
    ? linesForWork(usuallyBilled(unbilledWorkOf(job.id, tables)))
    : [];
  return lines.length > 0 && {lines};
};

const startOn = (job, tables, asked) => {
  const invoices = tables.invoices.by('jobId', job.id);
  return (
    depositStartOn(job, tables, asked) ||
    invoiceFromQuotes(tables.quotes.by('jobId', job.id), invoices) ||
    (asked.tracksWork && workStartOn(job, tables, invoices)) || {
      lines: [quoteLine(job, invoices)],
    }
  );
};

const pricedValuesOf = invoice => ({
  ...billValuesOf(invoice),
  quoteIds: invoice.quoteIds ?? [],
  deductedIds: invoice.deductedIds ?? [],
});

// The values that follow from the job, which may be chosen after the editor has opened.
// `asked` may ask for a deposit, and says whether the server `tracksWork`.
export const openingValues = (job, tables, asked = {}) =>
  pricedValuesOf({
    taxRatePct: usualTaxRate(
      tables.business.all[0],
      tables.customers.get(job?.customerId),
    ),
    ...(job ? startOn(job, tables, asked) : {lines: [{}]}),
  });

export const newInvoiceValues = (job, tables, asked) => ({
  jobId: job?.id ?? '',
  ...openingValues(job, tables, asked),
  issueDate: '',
  dueDate: '',
  notes: '',
});

export const draftValues = draft => ({
  jobId: draft.jobId,
  ...pricedValuesOf(draft),
  issueDate: draft.issueDate ?? '',
  dueDate: draft.dueDateChosen ? draft.dueDate : '',
  notes: draft.notes,
});
