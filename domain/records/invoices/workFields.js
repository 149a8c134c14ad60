// The two ends of the tie between an invoice's line and the work that it bills.
import {LIMITS} from '../../limits.js';
import {field, idField, listField, recordOf} from '../../schemas/fields.js';
import {link} from '../fieldTypes.js';
import {lineSchema, linesField} from './pricedFields.js';

export const BILLED_WORK_SINCE = 21;

export const WORK_KINDS = ['timeEntries', 'expenses', 'parts'];

// For the `readOnly` fields of each of those kinds.
export const BILLED_ON = {
  invoiceId: link('invoices', {onDelete: 'clear', since: BILLED_WORK_SINCE}),
};

// Not a choiceField, which reads in lower case.
const workKind = field(
  {type: 'string', enum: WORK_KINDS},
  {
    fault: kind =>
      !WORK_KINDS.includes(kind) && `Choose one of: ${WORK_KINDS.join(', ')}.`,
  },
);

export const LINES_WITH_WORK = linesField(
  lineSchema.shape({
    work: recordOf({
      kind: workKind.required('Say what kind of work it is.'),
      ids: listField(
        idField().required('Give an id.'),
        LIMITS.batchWrites,
      ).required('Give the ids of the work.'),
    }).meta({since: BILLED_WORK_SINCE}),
  }),
);
