// A bill for a job. Sending numbers it and freezes what it says.
import {INVOICE_STATUS_NAMES} from '../../billing/invoicing.js';
import {LIMITS} from '../../limits.js';
import {ZERO} from '../../money/money.js';
import {REMINDED, TURN_FIELDS} from '../../reminders/fields.js';
import {idField, listField} from '../../schemas/fields.js';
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
  text,
} from '../fieldTypes.js';
import {ONE_DISCOUNT, PRICED_FIELDS, PRICED_TOTALS} from './pricedFields.js';
import {LINES_WITH_WORK} from './workFields.js';

const ids = () =>
  json({
    label: false,
    schema: listField(idField().required('Give an id.'), LIMITS.invoiceLines),
    default: [],
    since: 17,
  });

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
    ...PRICED_FIELDS,
    lines: LINES_WITH_WORK,
    issueDate: day({label: 'Issue date'}),
    dueDate: day({label: 'Due date'}),
    notes: longText({label: 'Notes', default: ''}),
    correctsInvoiceId: link('invoices', {label: false, onDelete: 'clear'}),
    // The accepted quotes that it bills in full, and the earlier invoices that it takes off.
    quoteIds: ids(),
    deductedIds: ids(),
  },
  together: [ONE_DISCOUNT],
  readOnly: {
    customerId: link('customers', {filter: true}),
    number: text({search: number => [number, number.replace(/-0+/, '')]}),
    status: choice(INVOICE_STATUS_NAMES, {default: 'draft', filter: true}),
    dueDateChosen: flag(),
    isDeposit: flag({since: 7}),
    ...PRICED_TOTALS,
    // See ../../billing/invoicedBefore.js.
    invoicedBefore: json({default: [], since: 17}),
    balance: money(),
    // Each is `{date, amount, reason}`. A balance that reopens can be written off again.
    writeOffs: json({default: [], since: 22}),
    writtenOff: money({default: ZERO, since: 22}),
    // See returnedDeposit.js.
    returnedOn: day({since: 22}),
    sentAt: instant(),
    frozen: json({
      search: ({customer, job}) => [customer.name, job.title, job.address],
    }),
    delivery: json(),
    ...REMINDED,
    ...TURN_FIELDS,
    log: json({default: []}),
    adjustmentLog: json({default: [], since: 22}),
  },
  namedBy: ['number', 'jobId', 'customerId'],
  describe: ({number, jobId}, {forJob}) =>
    number ? [number] : ['invoice', forJob(jobId)],
  holdsMoney: () => true,
});
