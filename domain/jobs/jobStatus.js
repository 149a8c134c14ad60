// A job's states, and what is left to bill on it.
import {lineageOf} from '../billing/corrections.js';
import {extraWorkOf} from '../billing/extraWork.js';
import {billsTheQuote, isUnpaid, leftToBill} from '../billing/invoicing.js';
import {netOf} from '../billing/pricing.js';
import {
  compareAmounts,
  isPositive,
  percentOf,
  subtract,
  sumAmounts,
  ZERO,
} from '../money/money.js';

export const JOB_STATUS_NAMES = {
  lead: 'Lead',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const OPEN_JOB_STATUSES = ['lead', 'scheduled', 'in_progress'];

export const NEXT_JOB_STATUS = {
  lead: 'scheduled',
  scheduled: 'in_progress',
  in_progress: 'completed',
};

export const isOpenJob = job => OPEN_JOB_STATUSES.includes(job.status);

export const mayMoveJob = (from, to) =>
  from === to ||
  NEXT_JOB_STATUS[from] === to ||
  (to === 'cancelled' && from !== 'completed');

// A bill first sent once its job was complete is the last, even when it is under the quote.
// One first sent earlier, or sent as a deposit, is not, however late it is corrected.
const isFinalInvoice = (invoice, job, invoices) => {
  const lineage = lineageOf(invoice, invoices);
  return (
    !lineage.some(({isDeposit}) => isDeposit) &&
    lineage.at(-1).sentAt >= job.completedAt
  );
};

// What a discount takes off is given away, not left for later.
const coveredBy = draft =>
  subtract(
    sumAmounts([netOf(draft), draft.discount ?? ZERO]),
    extraWorkOf(draft).subtotal,
  );

// Whether sending this draft would leave part of an unfinished job's quote for later.
export const wouldBeDeposit = (draft, job, invoices) =>
  isOpenJob(job) &&
  !draft.onTopOfQuote &&
  compareAmounts(coveredBy(draft), leftToBill(job, invoices)) < 0;

// The one rule for every list, card and report. `invoices` are all of the job's, void ones too.
export const isToBeInvoiced = (job, invoices) => {
  if (job.status !== 'completed' || job.noInvoiceNeeded) {
    return false;
  }
  const billed = invoices.filter(billsTheQuote);
  // Most finished jobs have a final invoice, and then need no arithmetic.
  return (
    !billed.length ||
    (!billed.some(invoice => isFinalInvoice(invoice, job, invoices)) &&
      isPositive(leftToBill(job, invoices)))
  );
};

// A bill within this percentage of what was left is most likely the last.
const FINAL_SHORTFALL_PCT = '10';

// What would drop out of the lists if this draft were sent as the final invoice, or null.
export const restEndedBy = (draft, job, invoices) => {
  const sentAs = isDeposit => [
    ...invoices.filter(({id}) => id !== draft.id),
    {...draft, status: 'sent', sentAt: job.completedAt, isDeposit},
  ];
  if (
    !isToBeInvoiced(job, sentAs(true)) ||
    isToBeInvoiced(job, sentAs(false))
  ) {
    return null;
  }
  const amount = leftToBill(job, sentAs(true));
  const left = leftToBill(job, invoices);
  const shortfall = subtract(left, coveredBy(draft));
  const little = percentOf(left, FINAL_SHORTFALL_PCT);
  return {amount, isLarge: compareAmounts(shortfall, little) > 0};
};

// Nothing is left to do, to send or to collect.
export const isSettled = (job, invoices) =>
  !isOpenJob(job) &&
  !isToBeInvoiced(job, invoices) &&
  !invoices.some(invoice => invoice.status === 'draft' || isUnpaid(invoice));
