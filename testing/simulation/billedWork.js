// Simulated discounts, customers' terms and the billing of work, in the form of work.js.
import {linesForWork, unbilledWorkOf} from '~domain/billing/unbilledWork';
import {createStep, updateStep} from '~utils/steps';
import {linesFor, money, withStatus} from './typing';

export const OFFICE_BILLED_WORK = [
  [
    3,
    ({some, random, tables}) => {
      const linesOn = ({id}) => linesForWork(unbilledWorkOf(id, tables));
      const job = some('jobs', each => linesOn(each).length > 0);
      return createStep('invoices', {
        jobId: job.id,
        lines: linesOn(job).map(line => ({
          ...line,
          unitPrice: line.unitPrice || money(random),
        })),
      });
    },
  ],
  [
    1,
    ({some, random}) =>
      updateStep(
        'invoices',
        some('invoices', withStatus('draft')).id,
        random.pick([
          {discountPct: '12.5'},
          {discountAmount: money(random)},
          {lines: linesFor(random).map(line => ({...line, taxable: false}))},
        ]),
      ),
  ],
  [
    1,
    ({some, random}) =>
      updateStep('customers', some('customers').id, {
        paymentTermsDays: random.between(0, 60),
        taxExempt: random.chance(0.5),
      }),
  ],
];
