// A bill for a job. Sending numbers it and freezes what it says.
import {INVOICE_STATUS_NAMES} from '../../billing/invoicing.js';
import {mergeRows} from '../../edits/mergeRows.js';
import {LIMITS} from '../../limits.js';
import {
  decimalField,
  listField,
  priceField,
  recordOf,
  textField,
} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {
  choice,
  day,
  flag,
  instant,
  json,
  link,
  longText,
  money,
  percent,
  text,
} from '../fieldTypes.js';

export const invoiceLineSchema = recordOf({
  description: textField(LIMITS.lineDescription).required(
    'Describe the work or the part.',
  ),
  qty: decimalField({
    max: LIMITS.quantity,
    zero: 'The quantity must be more than 0.',
  }).required('Enter a quantity.'),
  unitPrice: priceField().required('Enter a price.'),
}).meta({readOnly: ['id', 'invoiceId', 'lineTotal']});

const NO_LINES = 'Add at least one line.';

export default defineKind({
  noun: 'invoice',
  ability: 'billing',
  dated: 'issueDate',
  fields: {
    // A void invoice outlives its job, so that no number vanishes.
    jobId: link('jobs', {
      label: 'Job',
      required: 'Choose a job.',
      onDelete: 'clear',
      filter: true,
    }),
    lines: json({
      label: 'Lines',
      type: 'lines',
      schema: listField(invoiceLineSchema, LIMITS.invoiceLines).min(
        1,
        NO_LINES,
      ),
      required: NO_LINES,
      merge: mergeRows,
    }),
    taxRatePct: percent({
      label: 'Tax rate %',
      notEmpty: 'Enter a tax rate, or 0.',
    }),
    issueDate: day({label: 'Issue date'}),
    dueDate: day({label: 'Due date'}),
    notes: longText({label: 'Notes', default: ''}),
    correctsInvoiceId: link('invoices', {label: false, onDelete: 'clear'}),
  },
  readOnly: {
    customerId: link('customers', {filter: true}),
    number: text({search: number => [number, number.replace(/-0+/, '')]}),
    status: choice(INVOICE_STATUS_NAMES, {default: 'draft', filter: true}),
    dueDateChosen: flag(),
    isDeposit: flag({since: 7}),
    currency: text(),
    subtotal: money(),
    tax: money(),
    total: money(),
    balance: money(),
    sentAt: instant(),
    frozen: json({
      search: ({customer, job}) => [customer.name, job.title, job.address],
    }),
    delivery: json(),
    log: json({default: []}),
  },
  namedBy: ['number', 'jobId', 'customerId'],
  describe: ({number, jobId}, {forJob}) =>
    number ? [number] : ['invoice', forJob(jobId)],
  holdsMoney: () => true,
});
