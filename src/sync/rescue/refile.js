// Gives a new document to a file whose own is gone, or was never made.
import {v4 as newId} from 'uuid';
import {isOffice} from '~domain/records/permissions';
import {Refusal} from '~domain/refusals';
import {selectWrites} from '~redux/outbox';
import {uploadQueued, uploadsRemoved} from '~redux/uploads';
import {createStep, updateStep} from '~utils/steps';
import {replacingQueue} from './queueEdits';
import {expenseAlone, expenseIdOf, withoutExpense} from './receipts';
import {isLoneFile} from './stranded';

const TAKEN_AWAY =
  'The office deleted this or made it office only, so it cannot be added again.';
const NOT_YET_TRIED =
  'Its document has gone. It can be moved once its upload has been tried.';
const OVERTAKEN = {
  code: 'overtaken',
  message: 'Someone else changed this later, so their change stands.',
  step: 0,
};

const isReceipt = ({body}) => body.kind === 'receipt';

// Why the piece's file cannot be given a new document, if it cannot.
export const obstacleTo = (piece, {tables, member}) => {
  if (!isLoneFile(piece) || tables.documents.get(piece.key)) {
    return null;
  }
  const {followed, unfiled, awaitsWrite, failure} = piece.upload;
  // Other technicians see no receipt. Anything else may have been hidden from them.
  if (followed?.takenAway && !isReceipt(piece.step) && !isOffice(member)) {
    return TAKEN_AWAY;
  }
  // Until the server has answered, the document may only be out of this device's sight.
  return unfiled || awaitsWrite || failure?.code === 'not_found'
    ? null
    : NOT_YET_TRIED;
};

const stepsThatRefile = (step, write, {tables, member}) => {
  const {jobId = null, ...expense} = expenseAlone(step, write)?.body ?? {};
  const kept = tables.expenses.get(expenseIdOf(step));
  const create = createStep('documents', {
    ...withoutExpense(step).body,
    ...(step.body.expense && !kept && {expense: {...expense, id: newId()}}),
    // Only the office may set this, and it hides no receipt from its own taker.
    ...(isReceipt(step) && !isOffice(member) && {officeOnly: false}),
  });
  return kept?.documentId === null
    ? [create, updateStep('expenses', kept.id, {documentId: create.id, jobId})]
    : [create];
};

// An expense that still stands is not made again, so its edits stay in the queue.
const queueLeftBy = ({step, later, overtaken}, {state, tables}) => {
  const kept = tables.expenses.get(expenseIdOf(step));
  const isOfKept = ({steps}) => steps.some(({id}) => id === kept?.id);
  return [
    ...selectWrites(state).flatMap(write =>
      isOfKept(write) ? write : later.filter(({key}) => key === write.key),
    ),
    ...overtaken
      .filter(write => !isOfKept(write))
      .map(write => ({...write, key: newId(), refusal: OVERTAKEN})),
  ];
};

export const refiling = (piece, [step], context) => {
  const {state, member, writeOf} = context;
  const obstacle = obstacleTo(piece, context);
  if (obstacle) {
    throw new Refusal('invalid', obstacle);
  }
  const added = writeOf(stepsThatRefile(step, piece.write, context));
  const [{id, body: document}] = added.steps;
  const {at, userId} = piece.upload;
  return [
    ...replacingQueue(state, [...queueLeftBy(piece, context), added]),
    uploadsRemoved({memberId: member.id, ids: [piece.key]}),
    uploadQueued({memberId: member.id, upload: {id, at, userId, document}}),
  ];
};
