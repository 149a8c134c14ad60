// Money given back out of a payment, or taken back by the bank. It counts on its own date.
import {PAYMENT_METHOD_NAMES} from '../../billing/invoicing.js';
import {defineKind} from '../defineKind.js';
import {choice, day, flag, link, money, text} from '../fieldTypes.js';

export default defineKind({
  noun: 'refund',
  since: 22,
  ability: 'billing',
  dated: 'date',
  fields: {
    paymentId: link('payments', {
      label: 'Payment',
      required: 'Choose a payment.',
      only: 'create',
      filter: true,
    }),
    amount: money({
      label: 'Amount',
      zero: 'The amount must be more than 0.',
      required: 'Enter the amount.',
    }),
    date: day({label: 'Date', required: 'Choose the date.'}),
    stillOwed: flag({label: 'Still owed'}),
    method: choice(PAYMENT_METHOD_NAMES, {label: 'Method'}),
    reason: text({label: 'Reason'}),
  },
  readOnly: {
    invoiceId: link('invoices', {filter: true}),
    jobId: link('jobs', {onDelete: 'clear', filter: true}),
    recordedBy: link('members'),
  },
  namedBy: ['amount', 'paymentId'],
  describe: ({amount, paymentId}, {find, subjectOf, ofAmount}) => [
    'refund',
    ofAmount(amount),
    'from the',
    subjectOf('payments', find('payments', paymentId)),
  ],
});
