// A receipt's create makes two records: the document, and the expense inside its body.
import {dayOf} from '~domain/calendar/calendar';
import {derivedId} from '~domain/records/sharedRules';
import {createStep} from '~utils/steps';

export const expenseIdOf = ({id, body: {expense}}) =>
  expense && (expense.id ?? derivedId(id, 'expense'));

// The create of the expense alone. The day of the purchase must not become the day of a rescue.
export const expenseAlone = (step, {at, mentions}) =>
  step.body.expense &&
  createStep('expenses', {
    date: dayOf(at, mentions?.timeZone ?? 'UTC'),
    ...step.body.expense,
    id: expenseIdOf(step),
    jobId: step.body.jobId ?? null,
  });

// The receipt shares its expense's job.
export const withExpenseEdit = (step, {jobId, documentId, ...values}) => ({
  ...step,
  body: {
    ...step.body,
    ...(jobId !== undefined && {jobId, customerId: null}),
    expense: {...step.body.expense, ...values},
  },
});

export const withoutExpense = ({body: {expense, ...body}, ...step}) => ({
  ...step,
  body,
});
