// Money received against an invoice.
import {PAYMENT_METHOD_NAMES} from '../../billing/invoicing.js';
import {ZERO} from '../../money/money.js';
import {defineKind} from '../defineKind.js';
import {choice, day, flag, json, link, money, text} from '../fieldTypes.js';

export default defineKind({
  noun: 'payment',
  ability: 'billing',
  dated: 'date',
  fields: {
    invoiceId: link('invoices', {
      label: 'Invoice',
      required: 'Choose an invoice.',
      filter: true,
    }),
    amount: money({
      label: 'Amount',
      zero: 'The amount must be more than 0.',
      required: 'Enter the amount.',
    }),
    date: day({label: 'Date', required: 'Choose the date.'}),
    method: choice(PAYMENT_METHOD_NAMES, {
      label: 'Method',
      required: 'Choose how it was paid.',
    }),
    reference: text({label: 'Reference'}),
  },
  readOnly: {
    // Revenue outlives its job.
    jobId: link('jobs', {onDelete: 'clear', filter: true}),
    recordedBy: link('members'),
    flagged: flag(),
    // The sum of its refunds, and of those among them that are still owed.
    refunded: money({default: ZERO, since: 22}),
    owedAgain: money({default: ZERO, since: 22}),
    // How its receipt was last emailed.
    delivery: json({since: 22}),
  },
  whyKept: () => 'This payment has a refund. Delete the refund first.',
  namedBy: ['amount', 'invoiceId'],
  describe: ({amount, invoiceId}, {find, subjectOf, ofAmount}) => {
    const invoice = find('invoices', invoiceId);
    const {name} = find('customers', invoice.customerId);
    return [
      'payment',
      ofAmount(amount),
      'on',
      subjectOf('invoices', invoice),
      name && `from ${name}`,
    ];
  },
});
