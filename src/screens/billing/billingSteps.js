// Steps that billing makes from other records.
import {copiedFieldsOf} from '~domain/billing/corrections';
import {billedOf} from '~domain/billing/invoicing';
import {restEndedBy, wouldBeDeposit} from '~domain/jobs/jobStatus';
import {subtract} from '~domain/money/money';
import {schemaNeededBy} from '~domain/records/versions';
import {actionStep, createStep, updateStep} from '~utils/steps';

const fits = (step, serverSchema) => schemaNeededBy([step]) <= serverSchema;

// For a server that cannot take `more`, a step goes plain rather than wait.
const withIfTaken = (step, more, serverSchema) => {
  const whole = {...step, body: {...step.body, ...more}};
  return fits(whole, serverSchema) ? whole : step;
};

// What a sender sees when asked to confirm. `rest` is the part of the quote that the invoice may end.
// A deposit says that it is one, since someone may have completed the job unseen.
export const sendingOf = (invoice, {jobs, invoices}, serverSchema) => {
  const job = invoice.status === 'draft' && jobs.get(invoice.jobId);
  const others = job ? invoices.by('jobId', job.id) : [];
  const rest = job && restEndedBy(invoice, job, others);
  const mayCome = fits(
    actionStep('invoices.send', invoice.id, {isDeposit: true}),
    serverSchema,
  );
  return {
    invoice,
    serverSchema,
    billed: job ? billedOf(others) : undefined,
    quoted: job ? job.quotedAmount : undefined,
    isDeposit: !!job && (rest?.isLarge ?? wouldBeDeposit(invoice, job, others)),
    rest: rest && {amount: rest.amount, mayCome, isToCome: rest.isLarge},
  };
};

export const sendStep = (
  {invoice, billed, quoted, isDeposit, serverSchema},
  email,
  {message, report} = {},
) =>
  withIfTaken(
    actionStep('invoices.send', invoice.id, {
      email,
      ...(message && {message}),
      ...(report && {report}),
      expectedTotal: invoice.total,
    }),
    {
      expectedCustomerId: invoice.customerId,
      expectedCurrency: invoice.currency,
      expectedBilled: billed,
      ...(isDeposit && quoted && {expectedQuoted: quoted}),
      isDeposit,
    },
    serverSchema,
  );

export const waiveStep = (job, serverSchema) =>
  withIfTaken(
    updateStep('jobs', job.id, {noInvoiceNeeded: true}),
    {waivedQuote: job.quotedAmount},
    serverSchema,
  );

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

// The payments before and after those steps.
export const movedPayments = (moves, invoiceId) => [
  moves.map(({payment}) => payment),
  moves.flatMap(({payment, amount}) => [
    {...payment, amount: subtract(payment.amount, amount)},
    {...payment, amount, invoiceId},
  ]),
];

// A due date that was agreed is kept, unless the copy would be born overdue.
export const correctionStep = (invoice, today) => {
  const {id, dueDate, dueDateChosen} = invoice;
  return createStep('invoices', {
    ...copiedFieldsOf(invoice),
    ...(dueDateChosen && dueDate >= today && {dueDate}),
    correctsInvoiceId: id,
  });
};
