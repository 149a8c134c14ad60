import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMs, MINUTE_MS} from '../calendar/calendar.js';
import {jobProfitOf} from '../financials/jobProfit.js';
import {linesForWork, unbilledWorkOf, usuallyBilled} from './unbilledWork.js';

const startAt = '2027-03-09T14:00:00.000Z';
const BUSINESS = {
  timeZone: 'UTC',
  currency: 'USD',
  chargePerHour: '95.00',
  expenseMarkupPct: '15',
};

const stint = (minutes, more) => ({
  startAt,
  endAt: minutes && addMs(startAt, minutes * MINUTE_MS),
  laborRate: '40.00',
  ...more,
});
const cost = (amount, category, note = '') => ({
  amount,
  category,
  note,
  date: '2027-03-09',
});

const tableOf = (records = []) => {
  const all = records.map((record, index) => ({
    id: `${index}`,
    createdAt: addMs(startAt, index),
    ...record,
  }));
  return {all, by: () => all, get: wanted => all.find(({id}) => id === wanted)};
};

const linesOf = (records, editor) => {
  const kinds = ['business', 'timeEntries', 'expenses', 'parts', 'priceItems'];
  const given = {business: [BUSINESS], ...records};
  const tables = Object.fromEntries(
    kinds.map(kind => [kind, tableOf(given[kind])]),
  );
  return linesForWork(usuallyBilled(unbilledWorkOf('job', tables, editor))).map(
    ({description, qty, unitPrice, taxable = true, work}) =>
      `${description}: ${qty} × ${unitPrice}${taxable ? '' : ' untaxed'} [${work.ids}]`,
  );
};

test('hours are added before rounding, without running, doubtful or billed ones', () => {
  const timeEntries = [
    stint(20),
    stint(20),
    stint(20),
    stint(null),
    stint(1200, {flagged: true}),
    stint(30, {invoiceId: 'draft'}),
  ];
  assert.deepEqual(linesOf({timeEntries}), [
    'Labor, per hour: 1 × 95.00 [0,1,2]',
  ]);
  assert.deepEqual(
    linesOf(
      {timeEntries},
      {draftId: 'draft', lines: [{work: {ids: ['0', '1', '2']}}]},
    ),
    ['Labor, per hour: 0.5 × 95.00 [5]'],
  );
});

test('expenses get the markup, and a return comes off purchases like it', () => {
  assert.deepEqual(
    linesOf({
      expenses: [
        cost('42.10', 'materials'),
        cost('-10.00', 'materials'),
        cost('100.00', 'equipment', 'Lift'),
        cost('-5.00', 'other'),
      ],
    }),
    [
      'Materials, less returns: 1 × 36.92 [0,1]',
      'Equipment: Lift: 1 × 115.00 [2]',
    ],
  );
});

test('a part takes its price and tax from the list, by link or by name', () => {
  assert.deepEqual(
    linesOf({
      priceItems: [
        {name: 'Valve', unitPrice: '18.50', taxable: true},
        {name: 'Permit', unitPrice: '75.00', taxable: false},
      ],
      parts: [
        {name: 'Old name', priceItemId: '0', quantity: '2'},
        {name: 'permit', quantity: '1'},
        {name: 'Odd bracket', quantity: '1'},
      ],
    }),
    [
      'Old name: 2 × 18.50 [0]',
      'permit: 1 × 75.00 untaxed [1]',
      'Odd bracket: 1 ×  [2]',
    ],
  );
});

test("a job's profit is what it received less its costs", () => {
  const deposit = {
    id: 'deposit',
    status: 'partially_paid',
    tax: '30.00',
    total: '330.00',
    balance: '110.00',
    writtenOff: '0.00',
  };
  assert.deepEqual(
    jobProfitOf(
      {status: 'in_progress', quotedAmount: '1000.00'},
      {
        invoices: [deposit, {status: 'draft', tax: '0.00', total: '5.00'}],
        payments: [
          {
            invoiceId: 'deposit',
            amount: '220.00',
            date: '2027-03-09',
            refunded: '0.00',
            owedAgain: '0.00',
          },
        ],
        refunds: [],
        expenses: [cost('42.10')],
        timeEntries: [stint(90), stint(null)],
      },
    ),
    {
      invoiced: '300.00',
      toInvoice: '700.00',
      received: '220.00',
      receivedTax: '20.00',
      unpaid: '110.00',
      writtenOff: '0.00',
      workedMs: 90 * MINUTE_MS,
      labor: '60.00',
      expenses: '42.10',
      profit: '117.90',
      expectedProfit: '897.90',
    },
  );
});
