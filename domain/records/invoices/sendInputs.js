// What sending an invoice takes.
import {sequenceOfInvoiceNumber} from '../../billing/invoicing.js';
import {emailField, field} from '../../schemas/fields.js';
import {flag, money, text} from '../fieldTypes.js';

const anAddress = emailField();

const recipientSchema = field(
  {anyOf: [{type: 'string', format: 'email'}, {type: 'boolean'}]},
  {
    read: address => address.toLowerCase(),
    fault: value =>
      typeof value !== 'boolean' &&
      !anAddress.isValidSync(value) &&
      'Enter an email address, like name@example.com.',
  },
);

const numberSchema = field(
  {type: 'string'},
  {
    fault: value =>
      !(typeof value === 'string' && sequenceOfInvoiceNumber(value)) &&
      'Give an invoice number, like INV-0001.',
  },
);

export const SEND_INPUTS = {
  expectedTotal: money({label: 'Total'}),
  expectedCustomerId: text({label: false, since: 7}),
  expectedCurrency: text({label: false, since: 7}),
  // The subtotals of the job's other sent invoices.
  expectedBilled: money({label: false, max: Number.MAX_SAFE_INTEGER, since: 7}),
  // An address, or true for the customer's own.
  email: text({label: 'Email', keys: 'email', schema: recipientSchema}),
  // More of the job is to be invoiced, even if it turns out to be complete.
  isDeposit: flag({label: false, since: 7}),
  // The number that this send got before the server was restored from a backup.
  formerNumber: text({label: false, schema: numberSchema}),
};
