// Simulated reminders and repeating invoices, in the form of work.js.
import {isUnpaid} from '~domain/billing/invoicing';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {linesFor} from './typing';

const KIND = 'repeatingInvoices';

export const CHASING_WORK = [
  [
    1,
    ({some}) => {
      const {id, customerId} = some('invoices', isUnpaid);
      return actionStep('customers.remind', customerId, {
        email: 'late@example.test',
        invoiceIds: [id],
      });
    },
  ],
  [
    1,
    // The first turn is far off, so that the run's invoices are all its devices' own.
    ({some, random}) =>
      createStep(KIND, {
        jobId: some('jobs').id,
        lines: linesFor(random),
        every: 'month',
        startsOn: '2090-01-31',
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
