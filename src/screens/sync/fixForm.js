// The form that fixes a refused write, made from the step that was refused.
// `tables` are always those that the step would meet now.
import {isUnpaid} from '~domain/billing/invoicing';
import {OPERATIONS} from '~domain/records/operations';
import {fieldRefusal} from '~domain/refusals';
import {isFault} from '~utils/setAside';
import {createStep} from '~utils/steps';
import {shownFieldsOf} from './writeFields';

// Offered even when the step left them out, since they are the usual way out.
const WAYS_OUT = {
  'documents.create': ['jobId'],
  'expenses.create': ['jobId'],
  'timeEntries.create': ['jobId', 'endAt'],
};

export const refusedStepOf = ({steps, refusal}) => steps[refusal.step];

const pathsOf = ({op, body}, {fields}) => {
  // An invoice is checked as it stands. Only a refused address is typed again.
  const typed = op === 'invoices.send' ? [] : Object.keys(body);
  const offered = new Set([
    ...typed.filter(
      field => field !== 'customerId' || (body.customerId && !body.jobId),
    ),
    ...Object.keys(body.expense ?? {}).map(field => `expense.${field}`),
    ...Object.keys(fields ?? {}),
    ...(WAYS_OUT[op] ?? []),
  ]);
  return Object.keys(shownFieldsOf(op)).filter(
    path => offered.has(path) && !['lines', 'expectedTotal'].includes(path),
  );
};

// `form`, `newDraft` (for an invoice sent meanwhile), or null when only Retry and Discard are left.
export const remedyFor = (write, tables) => {
  // The server may have taken it after all, and would then pass over a correction as a repeat.
  if (isFault(write.refusal)) {
    return null;
  }
  const step = refusedStepOf(write);
  const record = tables[OPERATIONS[step.op].kind].get(step.id);
  const {code, fields} = write.refusal;
  // An edit never brings a deleted record back.
  if (code === 'forbidden' || (!step.op.endsWith('.create') && !record)) {
    return null;
  }
  if (code === 'invoice_locked') {
    return step.op === 'invoices.update' && record.jobId ? 'newDraft' : null;
  }
  return fields?.expectedTotal || pathsOf(step, write.refusal).length
    ? 'form'
    : null;
};

export const newDraftSteps = (write, tables) => {
  const refused = refusedStepOf(write);
  const {jobId, lines, taxRatePct, notes} = tables.invoices.get(refused.id);
  return [
    ...write.steps.filter(step => step.id !== refused.id),
    createStep('invoices', {jobId, lines, taxRatePct, notes, ...refused.body}),
  ];
};

// Later edits of a refused new record, such as the clock-out of a clock-in. The
// form takes them in, or they would undo the fix when they follow it.
const laterEditsOf = ({op, id}, dependents) =>
  dependents.filter(
    ({steps: [step, ...others]}) =>
      !others.length &&
      step.id === id &&
      step.op === op.replace('.create', '.update') &&
      !('status' in step.body),
  );

// A link to a record that has gone is shown, and saved, as none.
const withoutDeadLinks = (body, fields, tables) => {
  const kept = {...body};
  for (const [field, value] of Object.entries(body)) {
    const kind = fields[field]?.kind;
    const isLive = id => {
      const record = tables[kind].get(id);
      return record && record.status !== 'removed';
    };
    if (kind && value) {
      kept[field] = Array.isArray(value)
        ? value.filter(isLive)
        : (isLive(value) && value) || null;
    }
  }
  return kept;
};

// A payment on a void invoice most likely belongs on the invoice that corrects it.
const correctionOf = ({invoiceId}, {invoices}) =>
  invoiceId &&
  invoices.all.find(
    invoice => invoice.correctsInvoiceId === invoiceId && isUnpaid(invoice),
  );

// A new job or person also goes to the other steps that named the old one, as in a series of visits.
const relink = (other, before, after) => {
  const moved = Object.keys(before).filter(
    field =>
      OPERATIONS[other.op].fields[field]?.kind &&
      before[field] &&
      other.body[field] === before[field],
  );
  return {
    ...other,
    body: {
      ...other.body,
      ...Object.fromEntries(moved.map(field => [field, after[field]])),
    },
  };
};

// No screen shows a photo, file or note that has neither a job nor a customer.
export const mayHaveNoJob = ({op, body}) =>
  !!body.expense || ['expenses', 'timeEntries'].includes(OPERATIONS[op].kind);

const demandHome = step => {
  const {jobId, customerId} = step.body;
  if (
    step.op === 'documents.create' &&
    !(jobId || customerId || mayHaveNoJob(step))
  ) {
    throw fieldRefusal('jobId', 'Choose the job to keep it with.');
  }
};

// The other hours, receipts and photos that were refused because the same job has gone.
export const strandedWith = (group, refused) => {
  const lostJobOf = ({write}) => {
    const {op, body} = refusedStepOf(write);
    return op in WAYS_OUT && write.refusal.code === 'not_found' && body.jobId;
  };
  const jobId = lostJobOf(group);
  return refused.filter(
    other =>
      jobId &&
      other.write.key !== group.write.key &&
      lostJobOf(other) === jobId,
  );
};

export const fixFormOf = ({write, dependents}, tables) => {
  const step = refusedStepOf(write);
  const {kind, fields, schema, verb} = OPERATIONS[step.op];
  const record = tables[kind].get(step.id);
  const takenIn = verb === 'create' ? laterEditsOf(step, dependents) : [];
  const typed = Object.assign(
    {},
    step.body,
    ...takenIn.map(({steps}) => steps[0].body),
  );
  const paths = pathsOf({...step, body: typed}, write.refusal);
  const added = paths.filter(path => !(path in typed) && !path.includes('.'));
  const correction = correctionOf(typed, tables);
  const initialValues = {
    ...Object.fromEntries(added.map(field => [field, record?.[field] ?? null])),
    ...withoutDeadLinks(typed, fields, tables),
    ...(correction && {invoiceId: correction.id}),
    ...(paths.includes('email') && typed.email === true && {email: ''}),
  };
  const total = step.body.expectedTotal && record?.total;

  // A field that the step did not have is sent only if the user fills it in.
  const prepare = values => ({
    ...Object.fromEntries(
      Object.entries(values).filter(
        ([field, value]) => field in typed || value !== initialValues[field],
      ),
    ),
    ...(total && {expectedTotal: total}),
  });
  const stepsFor = body => {
    demandHome({...step, body});
    return write.steps.map(each =>
      each === step ? {...step, body} : relink(each, step.body, body),
    );
  };
  return {
    paths,
    initialValues,
    schema,
    prepare,
    stepsFor,
    replacing: takenIn.map(({key}) => key),
    invoice: total && record,
  };
};

// Saves the form as it opens, but for `changes`.
export const fixWith = (repairs, group, changes) => {
  const {initialValues, prepare, stepsFor, replacing} = fixFormOf(
    group,
    repairs.tablesMetBy(group.write),
  );
  const steps = stepsFor(prepare({...initialValues, ...changes}));
  return repairs.revise(group.write.key, steps, {replacing});
};
