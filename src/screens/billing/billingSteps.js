// Steps that billing makes from other records.
import {createStep, updateStep} from '~utils/steps';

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
