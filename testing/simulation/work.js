// The work that a simulated user can do, and how often.
import {clockInStep, clockOutStep} from '~screens/time/clockSteps';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {
  linesFor,
  money,
  runningFor,
  slotNear,
  withStatus,
  words,
} from './typing';

// Each is `[weight, scene => steps]`. `some(kind, test)` throws NothingToDo when it finds none.
export const FIELD_WORK = [
  [3, ({some, now}) => clockInStep(some('jobs').id, now)],
  [
    3,
    ({some, now, me}) => clockOutStep(some('timeEntries', runningFor(me)), now),
  ],
  [
    1,
    ({some}) =>
      updateStep('timeEntries', some('timeEntries').id, {jobId: null}),
  ],
  [
    2,
    ({some, random}) =>
      createStep('documents', {
        kind: 'note',
        jobId: some('jobs').id,
        body: words(random),
      }),
  ],
  [
    1,
    ({some}) =>
      updateStep('documents', some('documents').id, {jobId: some('jobs').id}),
  ],
  [1, ({some}) => deleteStep('documents', some('documents').id)],
  [
    1,
    ({random, today}) =>
      createStep('expenses', {
        amount: money(random),
        category: 'fuel',
        date: today,
      }),
  ],
  [
    1,
    ({some, random}) =>
      updateStep('expenses', some('expenses').id, {
        amount: money(random),
        jobId: some('jobs').id,
      }),
  ],
];

export const OFFICE_WORK = [
  [
    2,
    ({random}) => {
      const customer = createStep('customers', {name: words(random)});
      return [
        customer,
        createStep('jobs', {
          customerId: customer.id,
          title: words(random),
          quotedAmount: money(random),
        }),
      ];
    },
  ],
  [1, ({random}) => createStep('customers', {name: words(random)})],
  [
    2,
    ({some, random}) =>
      updateStep('customers', some('customers').id, {
        [random.pick(['name', 'address', 'notes'])]: words(random),
      }),
  ],
  [1, ({some}) => deleteStep('customers', some('customers').id)],
  [
    2,
    ({some, random}) =>
      createStep('jobs', {
        customerId: some('customers').id,
        title: words(random),
      }),
  ],
  [
    2,
    ({some, random}) =>
      updateStep('jobs', some('jobs').id, {
        [random.pick(['title', 'address'])]: words(random),
      }),
  ],
  [
    3,
    ({some, random}) =>
      updateStep('jobs', some('jobs').id, {
        status: random.pick(['in_progress', 'completed', 'cancelled']),
      }),
  ],
  [
    3,
    ({some}) =>
      updateStep('jobs', some('jobs').id, {assigneeIds: [some('members').id]}),
  ],
  [
    1,
    ({some}) =>
      updateStep('jobs', some('jobs').id, {customerId: some('customers').id}),
  ],
  [1, ({some}) => deleteStep('jobs', some('jobs').id)],
  [
    4,
    ({some, random, now}) =>
      createStep('visits', {
        jobId: some('jobs').id,
        assigneeId: some('members').id,
        ...slotNear(random, now),
      }),
  ],
  [
    3,
    ({some, random, now}) =>
      updateStep('visits', some('visits').id, {
        assigneeId: some('members').id,
        ...slotNear(random, now),
      }),
  ],
  [1, ({some}) => deleteStep('visits', some('visits').id)],
  [
    1,
    ({some, random}) =>
      updateStep('documents', some('documents').id, {
        officeOnly: random.chance(0.5),
      }),
  ],
  [
    4,
    ({some, random}) =>
      createStep('invoices', {jobId: some('jobs').id, lines: linesFor(random)}),
  ],
  [
    1,
    ({some, random}) =>
      updateStep('invoices', some('invoices', withStatus('draft')).id, {
        lines: linesFor(random),
      }),
  ],
  [
    4,
    ({some}) => {
      const {id, total} = some('invoices', withStatus('draft'));
      return actionStep('invoices.send', id, {expectedTotal: total});
    },
  ],
  [1, ({some}) => actionStep('invoices.void', some('invoices').id)],
  [
    6,
    ({some, random, today}) => {
      const {id, balance} = some(
        'invoices',
        withStatus('sent', 'partially_paid'),
      );
      return createStep('payments', {
        invoiceId: id,
        amount: random.chance(0.4) ? balance : money(random),
        date: today,
        method: 'cash',
      });
    },
  ],
  [
    1,
    ({some, random}) =>
      updateStep('payments', some('payments').id, {amount: money(random)}),
  ],
  [1, ({some}) => deleteStep('payments', some('payments').id)],
  [
    2,
    ({some}) =>
      updateStep('payments', some('payments').id, {
        invoiceId: some('invoices').id,
      }),
  ],
  [
    1,
    ({some}) =>
      deleteStep('invoices', some('invoices', withStatus('draft')).id),
  ],
  [
    1,
    ({some}) =>
      updateStep('invoices', some('invoices', withStatus('draft')).id, {
        jobId: some('jobs').id,
      }),
  ],
  [1, ({some}) => deleteStep('expenses', some('expenses').id)],
  [
    1,
    ({some}) =>
      updateStep('expenses', some('expenses').id, {
        documentId: some('documents').id,
      }),
  ],
  [1, ({some}) => deleteStep('timeEntries', some('timeEntries').id)],
  [
    2,
    ({some, random, now}) =>
      updateStep('timeEntries', some('timeEntries').id, {
        memberId: some('members').id,
        jobId: some('jobs').id,
        ...slotNear(random, now),
      }),
  ],
  [
    1,
    ({some}) =>
      updateStep('timeEntries', some('timeEntries').id, {endAt: null}),
  ],
  [
    1,
    ({some}) =>
      updateStep('visits', some('visits').id, {jobId: some('jobs').id}),
  ],
  [
    1,
    ({some}) =>
      updateStep('documents', some('documents').id, {
        jobId: null,
        customerId: some('customers').id,
      }),
  ],
  [
    1,
    ({some, random}) =>
      updateStep('business', some('business').id, {
        laborCostPerHour: money(random),
        timeZone: random.pick(['Pacific/Auckland', 'America/Los_Angeles']),
      }),
  ],
  [
    2,
    ({some, random}) => {
      const payment = some('payments');
      const correction = createStep('invoices', {
        jobId: payment.jobId,
        lines: linesFor(random),
        correctsInvoiceId: payment.invoiceId,
      });
      return [
        actionStep('invoices.void', payment.invoiceId),
        correction,
        actionStep('invoices.send', correction.id),
        updateStep('payments', payment.id, {invoiceId: correction.id}),
      ];
    },
  ],
  [
    1,
    ({random}) =>
      createStep('priceItems', {name: words(random), unitPrice: money(random)}),
  ],
  [
    1,
    ({some, random}) =>
      updateStep('priceItems', some('priceItems').id, {
        unitPrice: money(random),
        taxable: random.chance(0.5),
      }),
  ],
  [1, ({some}) => deleteStep('priceItems', some('priceItems').id)],
  ...FIELD_WORK,
];
