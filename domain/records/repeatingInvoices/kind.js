// A maintenance contract's bill, from which the server makes an invoice at each turn.
import {REMINDERS_SINCE} from '../../reminders/fields.js';
import {EVERY_NAMES} from '../../reminders/turns.js';
import {defineKind} from '../defineKind.js';
import {choice, day, flag, link, longText, ownJob} from '../fieldTypes.js';
import {
  ONE_DISCOUNT,
  PRICED_FIELDS,
  PRICED_TOTALS,
} from '../invoices/pricedFields.js';

export default defineKind({
  noun: 'repeating invoice',
  since: REMINDERS_SINCE,
  ability: 'billing',
  // Devices keep a finished job while its contract runs.
  neededOn: ({nextOn}) => nextOn ?? undefined,
  fields: {
    jobId: ownJob(),
    ...PRICED_FIELDS,
    notes: longText({label: 'Notes', max: 2000, default: ''}),
    every: choice(EVERY_NAMES, {label: 'Repeats', required: 'Say how often.'}),
    startsOn: day({label: 'First invoice', required: 'Choose the first day.'}),
    endsOn: day({label: 'Ends'}),
    sends: flag({label: 'Email each invoice'}),
  },
  together: [ONE_DISCOUNT],
  readOnly: {
    // The job's, when this was last saved.
    customerId: link('customers', {filter: true}),
    ...PRICED_TOTALS,
    lastOn: day(),
    nextOn: day(),
  },
  holdsMoney: () => true,
});
