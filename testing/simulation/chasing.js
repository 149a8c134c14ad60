// Simulated reminders and repeating invoices, in the form of work.js.
import {isOverdue} from '~domain/billing/invoicing';
import {addDays} from '~domain/calendar/calendar';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {freshEmail} from '../api';
import {linesFor} from './typing';

const KIND = 'repeatingInvoices';

const sendOverdue = ({some, random, today}) => {
  const draft = createStep('invoices', {
    jobId: some('jobs').id,
    lines: linesFor(random),
    issueDate: addDays(today, -60),
  });
  return [draft, actionStep('invoices.send', draft.id)];
};

const remind = scene => {
  const {random, tables, today} = scene;
  const invoice = tables.invoices.all.findLast(each => isOverdue(each, today));
  if (!invoice) {
    return sendOverdue(scene);
  }
  const reminder = actionStep('customers.remind', invoice.customerId, {
    email: freshEmail('late'),
    invoiceIds: [invoice.id],
  });
  const payment = createStep('payments', {
    invoiceId: invoice.id,
    amount: random.pick([invoice.balance, '0.50']),
    date: today,
    method: 'cash',
  });
  return random.pick([reminder, {inTurn: [reminder, payment]}]);
};

export const CHASING_WORK = [
  [1, remind],
  [
    1,
    ({some, random, today}) =>
      createStep(KIND, {
        jobId: some('jobs').id,
        lines: linesFor(random),
        every: 'month',
        startsOn: today,
        sends: random.chance(0.5),
      }),
  ],
  [
    1,
    ({some, random}) =>
      random.chance(0.2)
        ? deleteStep(KIND, some(KIND).id)
        : updateStep(
            KIND,
            some(KIND).id,
            random.pick([
              {every: random.pick(['quarter', 'year'])},
              {sends: random.chance(0.5)},
              {lines: linesFor(random)},
            ]),
          ),
  ],
];
