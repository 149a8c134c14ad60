// What the expense form holds, and the steps that it saves.
import {editStep, updateStep} from '~utils/steps';

export const expenseValues = ({
  amount = '',
  category,
  date,
  note = '',
  jobId = null,
}) => ({
  amount: amount.replace(/^-/, ''),
  isReturn: amount.startsWith('-'),
  category,
  date,
  note,
  jobId,
  checksum: null,
});

// A draft's job that has gone since is left out.
export const withLiveJob = ({jobId, ...typed}, jobs) =>
  jobId === null || jobs.get(jobId) ? {...typed, jobId} : typed;

// A phone's number pad has no minus, so a return is a switch.
export const expenseOfValues = ({
  amount,
  isReturn,
  category,
  date,
  note,
  jobId,
}) => ({
  amount: isReturn && /^\d/.test(amount) ? `-${amount}` : amount,
  category,
  date,
  note,
  jobId,
});

// A receipt takes its expense's name, unless it has its own.
export const expenseEditSteps = (expense, opened, values, receipt) => [
  editStep('expenses', expense.id, opened, values),
  values.note !== opened.note &&
    receipt?.title === opened.note &&
    updateStep('documents', receipt.id, {title: values.note}),
];
