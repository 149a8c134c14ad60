// The lines, discount and tax rate of an invoice's or a quote's editor: what it holds, checks and saves.
import isSame from 'fast-deep-equal';
import {array, lazy, mixed} from 'yup';
import {isTaxable, totalsOf} from '~domain/billing/pricing';
import {mergeRows} from '~domain/edits/mergeRows';
import {lineSchema as storedLine} from '~domain/records/invoices/pricedFields';
import {schemaOf} from '~domain/records/operations';
import {createStep, editStep} from '~utils/steps';

// A plain line has no more keys than the first release took.
const contentOf = line => ({
  description: line.description,
  qty: line.qty,
  unitPrice: line.unitPrice,
  ...(!isTaxable(line) && {taxable: false}),
  ...(line.work && {work: line.work}),
});

let linesMade = 0;

// `key` keeps a row's inputs with it when rows are moved or removed.
export const editorLine = line => {
  linesMade += 1;
  return {
    ...contentOf({description: '', qty: '1', unitPrice: '', ...line}),
    key: linesMade,
  };
};

export const isBlankLine = ({description, qty, unitPrice}) =>
  !description.trim() && !unitPrice && (qty === '' || qty === '1');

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

// Whether two lists of lines would be saved as one.
export const isSameLines = (one, other) => {
  const read = lines =>
    lines.map(line => ({
      ...storedLine.cast(line, {assert: false}),
      work: line.work,
    }));
  return isSame(read(one), read(other));
};

// For a stored bill, or for a new one from `{lines, taxRatePct}`.
export const billValuesOf = bill => ({
  lines: bill.lines.map(line =>
    line.id ? {...contentOf(line), key: line.id} : editorLine(line),
  ),
  discountPct: bill.discountPct ?? '',
  discountAmount: bill.discountAmount ?? '',
  taxRatePct: bill.taxRatePct,
});

const bodyOf = values => ({
  ...values,
  lines: values.lines.filter(line => !isBlankLine(line)).map(contentOf),
});

// Each is a percentage or an amount.
const SHARES = [
  ['discountPct', 'discountAmount'],
  ['depositPct', 'depositAmount'],
];
const OPTIONAL = [...SHARES.flat(), 'quoteIds', 'deductedIds'];

// It names nothing that is unused, so that an older server takes a plain invoice.
export const createBillStep = (kind, values) =>
  createStep(
    kind,
    Object.fromEntries(
      Object.entries(bodyOf(values)).filter(
        ([name, value]) => !OPTIONAL.includes(name) || value?.length,
      ),
    ),
  );

// A share's two forms go as one, so that two people's changes are seen to clash.
export const editBillStep = (kind, id, opened, values) => {
  const step = editStep(kind, id, bodyOf(opened), bodyOf(values));
  const paired = SHARES.filter(names =>
    names.some(name => step && name in step.body),
  ).flatMap(names => names.map(name => [name, values[name]]));
  return step && {...step, body: {...step.body, ...Object.fromEntries(paired)}};
};

// Blank rows are passed over where they stand, so that each error lands on its own row.
export const billSchemaFor = kind => {
  const whole = schemaOf(`${kind}.create`);
  const lineSchema = whole.fields.lines.innerType;
  const skippingBlanks = whole.shape({
    lines: array(lazy(line => (isBlankLine(line) ? mixed() : lineSchema))),
  });
  return ({lines}) => (lines.every(isBlankLine) ? whole : skippingBlanks);
};

// A DecimalField holds raw text while it cannot be read.
export const readable = value => (/^\d+(\.\d+)?$/.test(value) ? value : null);

export const figuresOf = ({qty, unitPrice, taxable}) => ({
  qty: readable(qty) ?? '0',
  unitPrice: readable(unitPrice) ?? '0',
  taxable,
});

// The bill as typed so far, with its totals.
export const billOf = (values, currency) => {
  const bill = {
    currency,
    lines: values.lines.map(figuresOf),
    discountPct: readable(values.discountPct),
    discountAmount: readable(values.discountAmount),
    taxRatePct: readable(values.taxRatePct) ?? '0',
  };
  return {...bill, ...totalsOf(bill)};
};
