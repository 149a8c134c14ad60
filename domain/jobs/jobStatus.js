// A job's states, and what is left to bill on it.
import {isBilled, isUnpaid, leftToBill} from '../billing/invoicing.js';
import {isPositive} from '../money/money.js';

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

export const isToBeInvoiced = (job, invoices) =>
  job.status === 'completed' &&
  !job.noInvoiceNeeded &&
  !invoices.some(isBilled);

// Also a job that has had only a deposit. An invoice sent after completion is
// taken as the last, even when it is under the quote.
export const hasMoreToBill = (job, invoices) =>
  isToBeInvoiced(job, invoices) ||
  (isToBeInvoiced(
    job,
    invoices.filter(({sentAt}) => sentAt >= job.completedAt),
  ) &&
    isPositive(leftToBill(job, invoices)));

// Nothing is left to do, to send or to collect.
export const isSettled = (job, invoices) =>
  !isOpenJob(job) &&
  !isToBeInvoiced(job, invoices) &&
  !invoices.some(invoice => invoice.status === 'draft' || isUnpaid(invoice));
