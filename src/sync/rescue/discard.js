// Gives up a piece of stranded work, with what needs it.
import {selectWrites} from '~redux/outbox';
import {uploadsRemoved} from '~redux/uploads';
import {createStep, deleteStep} from '~utils/steps';
import {idsIn, idsMadeBy} from '../queue';
import {replacingQueue, withoutRecords, withSteps} from './queueEdits';
import {expenseAlone, expenseIdOf} from './receipts';
import {isLoneFile} from './stranded';

// What keeps a receipt's expense, or takes it away.
const expenseStep = ({step, write}, keepExpense, {expenses, jobs}) => {
  const expense = expenseAlone(step, write);
  if (!expense || keepExpense === !!expenses.get(expense.id)) {
    return null;
  }
  const jobId = jobs.get(expense.body.jobId)?.id ?? null;
  return keepExpense
    ? createStep('expenses', {...expense.body, jobId})
    : deleteStep('expenses', expense.id);
};

// Giving up a file leaves what else its write did, such as correcting an expense.
const queueWithout = ({upload, write, step, earlier, later}) => {
  const left = upload
    ? write.steps.filter(each => !idsIn(each).includes(step.id))
    : [];
  const dropped = write.steps.filter(each => !left.includes(each));
  return [
    ...earlier,
    ...withSteps(write, left),
    ...withoutRecords(later, idsMadeBy({steps: dropped})),
  ];
};

export const discarding = (piece, keepExpense, context) => {
  const {state, tables, member, writeOf} = context;
  const {key, step, upload} = piece;
  const document = isLoneFile(piece) && tables.documents.get(key);
  // While either of a file's records stands, their queued edits still apply.
  const isStanding =
    document || (isLoneFile(piece) && tables.expenses.get(expenseIdOf(step)));
  const steps = [
    expenseStep(piece, keepExpense, tables),
    document && deleteStep('documents', key),
  ].filter(Boolean);
  return [
    ...replacingQueue(state, [
      ...(isStanding ? selectWrites(state) : queueWithout(piece)),
      ...(steps.length ? [writeOf(steps)] : []),
    ]),
    upload && uploadsRemoved({memberId: member.id, ids: [key]}),
  ];
};
