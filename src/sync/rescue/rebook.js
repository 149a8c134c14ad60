// A receipt may be added to a stored expense, which then goes with its job. A device cannot
// tell that from one that the office deleted first, so its cost is offered, and never just booked.
import {v4 as newId} from 'uuid';
import {schemaNeededBy} from '~domain/records/versions';
import {selectUploadsById} from '../files/uploadList';
import {idsMadeBy} from '../queue';
import {withoutRecords} from './queueEdits';
import {expenseAlone} from './receipts';

const EXPENSE_GONE = {
  code: 'expense_gone',
  message:
    'It was deleted, with its job or before it. Fix books it again, with its receipt.',
  step: 0,
};

// `fixed` is the piece's write as it goes again. In the `queue`, the edits of such an expense
// become its create, set aside. The receipt's upload has its values as last seen.
export const offeringLostCost = (queue, piece, fixed, {state, tables}) => {
  const {id, body} = piece.original;
  const {expense} = selectUploadsById(state).get(id)?.document ?? {};
  const isLost =
    piece.write.refusal?.code === 'not_found' &&
    expense?.id &&
    !tables.expenses.get(expense.id) &&
    !queue.flatMap(idsMadeBy).includes(expense.id) &&
    body.jobId &&
    !tables.jobs.get(body.jobId);
  if (!isLost) {
    return queue;
  }
  const {jobId} = fixed.steps.find(step => step.id === id).body;
  const steps = [
    expenseAlone(
      {id, body: {jobId, expense: {...expense, documentId: id}}},
      fixed,
    ),
  ];
  const schema = schemaNeededBy(steps);
  return [
    ...withoutRecords(queue, [expense.id]),
    {...fixed, key: newId(), steps, schema, refusal: EXPENSE_GONE},
  ];
};
