// Money spent, with or without a job and a receipt.
import {LIMITS} from '../../limits.js';
import {defineKind} from '../defineKind.js';
import {choice, day, link, money, text} from '../fieldTypes.js';
import {BILLED_ON} from '../invoices/workFields.js';
import {isMe} from '../rowRules.js';

export const EXPENSE_CATEGORY_NAMES = {
  materials: 'Materials',
  equipment: 'Equipment',
  subcontract: 'Subcontract',
  fuel: 'Fuel',
  other: 'Other',
};

export default defineKind({
  noun: 'expense',
  ability: 'work',
  held: 'withJobOrRecent',
  dated: 'date',
  fields: {
    jobId: link('jobs', {label: 'Job', onDelete: 'remove', filter: true}),
    // Money that was spent stays spent when its receipt goes.
    documentId: link('documents', {
      label: false,
      onDelete: 'clear',
      filter: true,
    }),
    amount: money({
      label: 'Amount',
      min: `-${LIMITS.amount}`,
      zero: 'Enter an amount other than 0. A return is a minus amount.',
      required: 'Enter the amount.',
    }),
    date: day({label: 'Date', required: 'Choose the date.'}),
    category: choice(EXPENSE_CATEGORY_NAMES, {
      label: 'Category',
      required: 'Choose a category.',
    }),
    note: text({label: 'Note', default: ''}),
  },
  readOnly: {createdBy: link('members'), ...BILLED_ON},
  technician: {
    rows: isMe('createdBy'),
    fields: [
      'id',
      'businessId',
      'createdAt',
      'updatedAt',
      'jobId',
      'documentId',
      'amount',
      'date',
      'category',
      'note',
      'createdBy',
    ],
  },
  namedBy: ['amount', 'jobId'],
  describe: ({amount, jobId}, {ofAmount, forJob}) => [
    'expense',
    ofAmount(amount),
    forJob(jobId),
  ],
});
