// What the invoice editor holds, checks and saves.
import isSame from 'fast-deep-equal';
import {array, lazy, mixed} from 'yup';
import {billedOf, leftToBill} from '~domain/billing/invoicing';
import {totalsOf as price} from '~domain/billing/pricing';
import {mergeRows} from '~domain/edits/mergeRows';
import {isPositive, multiply} from '~domain/money/money';
import {lineSchema} from '~domain/records/invoices/pricedFields';
import {schemaOf} from '~domain/records/operations';

let linesMade = 0;

// `key` keeps a row's inputs with it when another row is removed.
export const editorLine = ({
  description = '',
  qty = '1',
  unitPrice = '',
} = {}) => {
  linesMade += 1;
  return {key: linesMade, description, qty, unitPrice};
};

// The job's quote, or what is left of it after earlier invoices.
export const openingLine = (job, invoices) => {
  if (!job) {
    return editorLine();
  }
  const left = leftToBill(job, invoices);
  const isRest = isPositive(left) && isPositive(billedOf(invoices));
  return editorLine({
    description: isRest ? `${job.title} (rest of the quote)` : job.title,
    unitPrice: isPositive(left) ? left : '',
  });
};

export const newInvoiceValues = (business, job, invoices) => ({
  jobId: job?.id ?? '',
  lines: [openingLine(job, invoices)],
  taxRatePct: business.taxRatePct,
  issueDate: '',
  dueDate: '',
  notes: '',
});

const contentOf = ({description, qty, unitPrice}) => ({
  description,
  qty,
  unitPrice,
});

// Joins the editor's lines with someone else's. A stored line's key is its place, so two may share one.
export const mergeLines = (sides, preferred) => {
  if (isSame(sides.base, sides.mine)) {
    return sides.theirs;
  }
  const keys = new Set();
  return mergeRows(sides, preferred, contentOf).map(line => {
    let {key} = line;
    while (keys.has(key)) {
      key += '+';
    }
    keys.add(key);
    return {...line, key};
  });
};

export const draftValues = draft => ({
  jobId: draft.jobId,
  lines: draft.lines.map(line => ({...contentOf(line), key: line.id})),
  taxRatePct: draft.taxRatePct,
  issueDate: draft.issueDate ?? '',
  dueDate: draft.dueDateChosen ? draft.dueDate : '',
  notes: draft.notes,
});

export const isBlankLine = ({description, qty, unitPrice}) =>
  !description.trim() && !unitPrice && (qty === '' || qty === '1');

export const invoiceBodyOf = values => ({
  ...values,
  lines: values.lines.filter(line => !isBlankLine(line)).map(contentOf),
});

// Blank rows are passed over where they stand, so that each error lands on its own row.
const skippingBlanks = schemaOf('invoices.create').shape({
  lines: array(lazy(line => (isBlankLine(line) ? mixed() : lineSchema))),
});

export const editorSchema = ({lines}) =>
  lines.every(isBlankLine) ? schemaOf('invoices.create') : skippingBlanks;

// A DecimalField holds raw text while it cannot be read.
const readable = value => (/^\d+(\.\d+)?$/.test(value) ? value : '0');

export const lineTotalOf = ({qty, unitPrice}) =>
  multiply(readable(qty), readable(unitPrice));

export const totalsOf = ({lines, taxRatePct}) => {
  const rate = readable(taxRatePct);
  const priced = lines.map(({qty, unitPrice}) => ({
    qty: readable(qty),
    unitPrice: readable(unitPrice),
  }));
  return {...price({lines: priced, taxRatePct: rate}), taxRatePct: rate};
};
