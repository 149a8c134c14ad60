// The form that fixes a piece of stranded work, made from its step as last seen.
// `tables` are always those that the step would meet now.
import {copiedFieldsOf, replacementsOf} from '~domain/billing/corrections';
import {isUnpaid} from '~domain/billing/invoicing';
import {keptVersionOf} from '~domain/billing/keptVersion';
import {withoutBilledWork} from '~domain/billing/unbilledWork';
import {isSignature} from '~domain/documents/signatures';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {fieldRefusal} from '~domain/refusals';
import {isFault} from '~utils/setAside';
import {createStep} from '~utils/steps';
import {shownFieldsOf} from '~utils/writeFields';
import {relink} from './queueEdits';

// A new record's job and its end are offered even when left out, since they are the usual way out.
const waysOutOf = op => {
  const {kind, verb} = OPERATIONS[op];
  return verb === 'create' ? ['jobId', KINDS[kind].dated.endField] : [];
};

const pathsOf = ({op, body}, {fields}) => {
  // An invoice, a quote or a signature goes as it stands. Only a refused address is typed again.
  const isFinal = /\.(send|accept|decline)$/.test(op) || isSignature(body);
  const typed = isFinal ? [] : Object.keys(body);
  const offered = new Set([
    ...typed.filter(
      field => field !== 'customerId' || (body.customerId && !body.jobId),
    ),
    ...Object.keys(body.expense ?? {}).map(field => `expense.${field}`),
    ...Object.keys(fields ?? {}),
    ...waysOutOf(op),
  ]);
  return Object.keys(shownFieldsOf(op)).filter(
    path => offered.has(path) && !['lines', 'expectedTotal'].includes(path),
  );
};

// Fixing an invoice takes off the work that was billed meanwhile.
const unbilledPartOf = ({id, body}, tables) =>
  withoutBilledWork(
    {jobId: tables.invoices.get(id)?.jobId, lines: [], ...body, id},
    tables,
  );

// `form`, `newDraft` (for an invoice or quote sent meanwhile), or null when only Retry and Discard are left.
export const remedyFor = ({write, step}, tables) => {
  // The server may have taken it after all, and would then pass over a correction as a repeat.
  if (isFault(write.refusal)) {
    return null;
  }
  const record = tables[OPERATIONS[step.op].kind].get(step.id);
  const {code, fields} = write.refusal;
  // An edit never brings a deleted record back.
  if (code === 'forbidden' || (!step.op.endsWith('.create') && !record)) {
    return null;
  }
  // What was refused is no field that a form could show.
  const isUnshown = name => OPERATIONS[step.op].fields[name]?.label === false;
  if (
    step.op.endsWith('.update') &&
    fields &&
    Object.keys(fields).every(isUnshown)
  ) {
    return null;
  }
  // Only its date can be put right. Anything else is a change to the invoice.
  if (step.op === 'invoices.writeOff' && !fields?.date) {
    return null;
  }
  if (code === 'invoice_locked') {
    return /^(invoices|quotes)\.update$/.test(step.op) && record.jobId
      ? 'newDraft'
      : null;
  }
  const {lines, leftOff} = unbilledPartOf(step, tables);
  if (leftOff.length) {
    return lines.length ? 'form' : null;
  }
  return fields?.expectedTotal || pathsOf(step, write.refusal).length
    ? 'form'
    : null;
};

// Gives `{steps, leftOff}`.
export const newDraftOf = ({write, step: refused}, tables) => {
  const {kind} = OPERATIONS[refused.op];
  const sent = tables[kind].get(refused.id);
  const version = {...copiedFieldsOf(sent), ...refused.body};
  const {draft, leftOff} =
    kind === 'quotes'
      ? {draft: {...version, revisesQuoteId: sent.id}, leftOff: []}
      : keptVersionOf(version, sent, tables);
  const others = write.steps.filter(step => step.id !== refused.id);
  return {steps: [...others, createStep(kind, draft)], leftOff};
};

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
  invoices.get(invoiceId) &&
  replacementsOf(invoices.get(invoiceId), invoices.all).find(isUnpaid);

// The links that a record is deleted along with, such as a document's job and customer.
const ownersOf = op =>
  Object.entries(OPERATIONS[op].fields)
    .filter(([, {onDelete}]) => onDelete === 'remove')
    .map(([name]) => name);

// No screen shows a record that may belong to several things, and belongs to none.
const needsOwner = ({op, body}) =>
  OPERATIONS[op].verb === 'create' && ownersOf(op).length > 1 && !body.expense;

export const mayHaveNoJob = step => {
  const {jobId} = KINDS[OPERATIONS[step.op].kind].fields;
  return (
    !!jobId?.label &&
    !jobId.required &&
    (ownersOf(step.op).length < 2 || !!step.body.expense)
  );
};

const demandOwner = step => {
  if (needsOwner(step) && !ownersOf(step.op).some(name => step.body[name])) {
    throw fieldRefusal('jobId', 'Choose the job to keep it with.');
  }
};

export const fixFormOf = ({write, step, original}, tables) => {
  const {kind, fields, schema} = OPERATIONS[step.op];
  const record = tables[kind].get(step.id);
  const typed = step.body;
  const paths = pathsOf(step, write.refusal ?? {});
  const added = paths.filter(path => !(path in typed) && !path.includes('.'));
  const correction = correctionOf(typed, tables);
  const {lines, leftOff} = unbilledPartOf(step, tables);
  const initialValues = {
    ...Object.fromEntries(added.map(field => [field, record?.[field] ?? null])),
    ...withoutDeadLinks(typed, fields, tables),
    ...(leftOff.length > 0 && {lines}),
    ...(correction && {invoiceId: correction.id}),
    ...(paths.includes('email') && typed.email === true && {email: ''}),
  };
  const total = typed.expectedTotal && record?.total;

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
    demandOwner({...step, body});
    return write.steps.map(each =>
      each === step ? {...step, body} : relink(each, original.body, body),
    );
  };
  return {
    paths,
    initialValues,
    schema,
    prepare,
    stepsFor,
    leftOff,
    mayStandAlone: mayHaveNoJob(step),
    invoice: total && record,
  };
};
