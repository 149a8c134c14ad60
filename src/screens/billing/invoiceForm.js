// What the invoice editor opens with.
import {billedOf, leftToBill} from '~domain/billing/invoicing';
import {usualTaxRate} from '~domain/billing/pricing';
import {isPositive} from '~domain/money/money';
import {billValuesOf} from './lines/billValues';

// The job's quote, or what is left of it after earlier invoices.
const quoteLine = (job, invoices) => {
  const left = leftToBill(job, invoices);
  const isRest = isPositive(left) && isPositive(billedOf(invoices));
  return {
    description: isRest ? `${job.title} (rest of the quote)` : job.title,
    unitPrice: isPositive(left) ? left : '',
  };
};

// The values that follow from the job, which may be chosen after the editor has opened.
export const openingValues = (job, tables) =>
  billValuesOf({
    lines: [job ? quoteLine(job, tables.invoices.by('jobId', job.id)) : {}],
    taxRatePct: usualTaxRate(
      tables.business.all[0],
      tables.customers.get(job?.customerId),
    ),
  });

export const newInvoiceValues = (job, tables) => ({
  jobId: job?.id ?? '',
  ...openingValues(job, tables),
  issueDate: '',
  dueDate: '',
  notes: '',
});

export const draftValues = draft => ({
  jobId: draft.jobId,
  ...billValuesOf(draft),
  issueDate: draft.issueDate ?? '',
  dueDate: draft.dueDateChosen ? draft.dueDate : '',
  notes: draft.notes,
});
