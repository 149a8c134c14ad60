// What invoices and payments take.
import {
  PAYMENT_METHOD_NAMES,
  sequenceOfInvoiceNumber,
} from '../billing/invoicing.js';
import {LIMITS} from '../limits.js';
import {
  amountField,
  choiceField,
  dayField,
  decimalField,
  emailField,
  field,
  idField,
  listField,
  percentField,
  plainText,
  priceField,
  recordOf,
  textField,
} from './fields.js';

export const invoiceLineSchema = recordOf({
  description: textField(LIMITS.lineDescription).required(
    'Describe the work or the part.',
  ),
  qty: decimalField({
    max: LIMITS.quantity,
    zero: 'The quantity must be more than 0.',
  }).required('Enter a quantity.'),
  unitPrice: priceField().required('Enter a price.'),
});

export const invoiceSchema = recordOf({
  jobId: idField().required('Choose a job.'),
  lines: listField(invoiceLineSchema, LIMITS.invoiceLines)
    .required('Add at least one line.')
    .min(1, 'Add at least one line.'),
  taxRatePct: percentField().nonNullable('Enter a tax rate, or 0.'),
  issueDate: dayField(),
  dueDate: dayField(),
  notes: plainText(LIMITS.longText),
  correctsInvoiceId: idField(),
});

const anAddress = emailField();

export const invoiceSendSchema = recordOf({
  // An address, or true for the customer's own.
  email: field(
    {anyOf: [{type: 'string', format: 'email'}, {type: 'boolean'}]},
    {
      read: address => address.toLowerCase(),
      fault: value =>
        typeof value !== 'boolean' &&
        !anAddress.isValidSync(value) &&
        'Enter an email address, like name@example.com.',
    },
  ),
  expectedTotal: amountField(),
  // The number that this send got before the server was restored from a backup.
  formerNumber: field(
    {type: 'string'},
    {
      fault: value =>
        !(typeof value === 'string' && sequenceOfInvoiceNumber(value)) &&
        'Give an invoice number, like INV-0001.',
    },
  ),
});

export const paymentSchema = recordOf({
  invoiceId: idField().required('Choose an invoice.'),
  amount: amountField({zero: 'The amount must be more than 0.'}).required(
    'Enter the amount.',
  ),
  date: dayField().required('Choose the date.'),
  method: choiceField(Object.keys(PAYMENT_METHOD_NAMES)).required(
    'Choose how it was paid.',
  ),
  reference: textField(),
});
