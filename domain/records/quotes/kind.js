// A price offered for a job. Sending numbers it and freezes what it says. Nothing is ever owed on it.
import {QUOTE_STATUS_NAMES} from '../../quotes/standing.js';
import {defineKind} from '../defineKind.js';
import {
  choice,
  day,
  instant,
  json,
  link,
  longText,
  money,
  percent,
} from '../fieldTypes.js';
import {
  ONE_DISCOUNT,
  PRICED_FIELDS,
  PRICED_TOTALS,
} from '../invoices/pricedFields.js';
import invoices from '../invoices/kind.js';

const {number, sentAt, frozen, delivery} = invoices.fields;

export default defineKind({
  noun: 'quote',
  since: 17,
  ability: 'billing',
  fields: {
    jobId: link('jobs', {
      label: 'Job',
      required: 'Choose a job.',
      onDelete: 'remove',
      filter: true,
    }),
    ...PRICED_FIELDS,
    validUntil: day({label: 'Valid until'}),
    depositPct: percent({label: 'Deposit %'}),
    depositAmount: money({label: 'Deposit'}),
    notes: longText({label: 'Notes', default: ''}),
    revisesQuoteId: link('quotes', {
      label: false,
      only: 'create',
      onDelete: 'clear',
    }),
  },
  together: [ONE_DISCOUNT, {names: ['depositPct', 'depositAmount']}],
  readOnly: {
    customerId: link('customers', {filter: true}),
    number,
    status: choice(QUOTE_STATUS_NAMES, {default: 'draft', filter: true}),
    ...PRICED_TOTALS,
    // With its tax.
    deposit: money(),
    issueDate: day(),
    sentAt,
    frozen,
    delivery,
    replacedAt: instant(),
    answeredOn: day(),
    // `{at, name, reason, signature, recordedBy}`. No member recorded one that the customer gave online.
    answer: json(),
  },
  namedBy: ['number', 'jobId', 'customerId'],
  describe: (quote, {forJob}) =>
    quote.number ? [quote.number] : ['quote', forJob(quote.jobId)],
  holdsMoney: () => true,
});
