// What sending an invoice takes.
import {sequenceOfInvoiceNumber} from '../../billing/invoicing.js';
import {MAIL_INPUTS} from '../../paper/mailInputs.js';
import {field} from '../../schemas/fields.js';
import {flag, money, text} from '../fieldTypes.js';
import {reportIds} from '../jobs/report.js';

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
  // The job's price, of which this invoice asks a part.
  expectedQuoted: money({label: false, since: 7}),
  ...MAIL_INPUTS,
  // Attaches the job's report, with these notes and photos.
  report: reportIds(),
  // More of the job is to be invoiced, even if it turns out to be complete.
  isDeposit: flag({label: false, since: 7}),
  // The number that this send got before the server was restored from a backup.
  formerNumber: text({label: false, schema: numberSchema}),
};
