// Steps that billing makes from other records.
import {wouldBeDeposit} from '~domain/jobs/jobStatus';
import {schemaNeededBy} from '~domain/records/versions';
import {actionStep, createStep, updateStep} from '~utils/steps';

// A deposit says that it is one, since someone may have completed the job unseen.
// For a server that cannot store that, it goes plain rather than wait.
export const sendStep = (invoice, email, {jobs, invoices}, serverSchema) => {
  const {id, jobId, status, total} = invoice;
  const sending = more =>
    actionStep('invoices.send', id, {email, expectedTotal: total, ...more});
  const asDeposit = sending({isDeposit: true});
  return status === 'draft' &&
    jobs.get(jobId) &&
    wouldBeDeposit(invoice, jobs.get(jobId), invoices.by('jobId', jobId)) &&
    schemaNeededBy([asDeposit]) <= serverSchema
    ? asDeposit
    : sending();
};

// `moves` come from fitPayments. A payment that does not fit whole is split, so revenue stays the same.
export const moveSteps = (moves, invoiceId) =>
  moves.map(({payment, amount}) => {
    const {id, date, method, reference} = payment;
    return amount === payment.amount
      ? updateStep('payments', id, {invoiceId})
      : createStep('payments', {
          invoiceId,
          amount,
          date,
          method,
          reference,
          splitFromId: id,
        });
  });

// A due date that was agreed is kept, unless the copy would be born overdue.
export const correctionStep = (invoice, today) => {
  const {id, jobId, lines, taxRatePct, notes, dueDate, dueDateChosen} = invoice;
  return createStep('invoices', {
    jobId,
    lines,
    taxRatePct,
    notes,
    ...(dueDateChosen && dueDate >= today && {dueDate}),
    correctsInvoiceId: id,
  });
};
