import assert from 'node:assert/strict';
import {test} from 'node:test';
import {alterationsOf} from './alterations.js';

const invoices = [{id: 'a', tax: '33.40', total: '450.90', currency: 'USD'}];
const PAID = {invoiceId: 'a', amount: '450.90', date: '2026-12-03'};

const said = (was, is) =>
  alterationsOf(
    ...[was, is].map(payments => ({
      invoices,
      payments,
      refunds: [],
      expenses: [],
    })),
    {today: '2027-01-12', money: String},
  );

test('a change names each earlier month whose figures it alters, and no other', () => {
  assert.deepEqual(said([PAID], [{...PAID, date: '2026-11-30'}]), [
    'In November 2026, revenue rises by 450.90 and the tax in revenue rises by 33.40.',
    'In December 2026, revenue falls by 450.90 and the tax in revenue falls by 33.40.',
  ]);
  assert.deepEqual(said([PAID], [{...PAID, date: '2026-12-31'}]), []);
  assert.deepEqual(said([{...PAID, date: '2027-01-01'}], []), []);
});
