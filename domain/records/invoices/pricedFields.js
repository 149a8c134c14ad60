// The lines, discount and totals that an invoice and a quote both have.
import {mergeRows} from '../../edits/mergeRows.js';
import {LIMITS} from '../../limits.js';
import {ZERO} from '../../money/money.js';
import {
  decimalField,
  flagField,
  listField,
  priceField,
  recordOf,
  textField,
} from '../../schemas/fields.js';
import {withinLineSizes} from '../../schemas/lineSizes.js';
import {json, money, percent, text} from '../fieldTypes.js';

const since = 11;

const NO_LINES = 'Add at least one line.';

export const lineSchema = recordOf({
  description: textField(LIMITS.lineDescription).required(
    'Describe the work or the part.',
  ),
  qty: decimalField({
    max: LIMITS.quantity,
    zero: 'The quantity must be more than 0.',
  }).required('Enter a quantity.'),
  unitPrice: priceField().required('Enter a price.'),
  // Written only when false, so that a plain line is the same to every release.
  taxable: flagField()
    .transform(value => (value === true ? undefined : value))
    .meta({since}),
}).meta({
  readOnly: ['id', 'invoiceId', 'quoteId', 'repeatingInvoiceId', 'lineTotal'],
});

export const linesField = (schema = lineSchema) =>
  json({
    label: 'Lines',
    type: 'lines',
    schema: withinLineSizes(
      listField(schema, LIMITS.invoiceLines).min(1, NO_LINES),
    ),
    required: NO_LINES,
    merge: mergeRows,
  });

export const PRICED_FIELDS = {
  lines: linesField(),
  discountPct: percent({label: 'Discount %', since}),
  discountAmount: money({label: 'Discount', since}),
  taxRatePct: percent({
    label: 'Tax rate %',
    notEmpty: 'Enter a tax rate, or 0.',
  }),
};

export const PRICED_TOTALS = {
  currency: text(),
  subtotal: money(),
  discount: money({default: ZERO, since}),
  tax: money(),
  total: money(),
};

// For a kind's `together`.
export const ONE_DISCOUNT = {names: ['discountPct', 'discountAmount']};
