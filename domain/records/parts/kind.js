// Something that was used on a job. It has no price: an invoice takes that from the price list.
import {defineKind} from '../defineKind.js';
import {link, ownJob, quantity, text} from '../fieldTypes.js';
import {BILLED_ON} from '../invoices/workFields.js';
import {onMyJob} from '../rowRules.js';

export default defineKind({
  noun: 'part',
  since: 12,
  ability: 'work',
  fields: {
    jobId: ownJob(),
    priceItemId: link('priceItems', {label: false, onDelete: 'clear'}),
    name: text({label: 'Part', required: 'Name the part.'}),
    quantity: quantity({label: 'Quantity', required: 'Enter a quantity.'}),
  },
  together: [{names: ['name', 'priceItemId']}],
  readOnly: {createdBy: link('members'), ...BILLED_ON},
  technician: {
    rows: onMyJob,
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'priceItemId',
      'name',
      'quantity',
      'createdBy',
    ],
  },
});
