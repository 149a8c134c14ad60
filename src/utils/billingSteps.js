// Writes of several steps that billing makes.
import {subtract} from '~domain/money';
import {createStep, updateStep} from './steps';

// `moves` come from fitPayments. A payment that does not fit whole is split, so revenue stays the same.
export const moveSteps = (moves, invoiceId) =>
  moves.flatMap(({payment, amount}) => {
    const {id, date, method, reference} = payment;
    return amount === payment.amount
      ? [updateStep('payments', id, {invoiceId})]
      : [
          updateStep('payments', id, {
            amount: subtract(payment.amount, amount),
          }),
          createStep('payments', {invoiceId, amount, date, method, reference}),
        ];
  });

export const correctionStep = ({id, jobId, lines, taxRatePct, notes}) =>
  createStep('invoices', {
    jobId,
    lines,
    taxRatePct,
    notes,
    correctsInvoiceId: id,
  });
