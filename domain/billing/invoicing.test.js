import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {safeFileName} from '../documents/fileNames.js';
import {dateWordsOf} from './invoiceWording.js';
import {fitPayments, isOverdue, leftToBill, standingOf} from './invoicing.js';
import {totalsOf} from './pricing.js';

const priced = (rate, ...lines) =>
  totalsOf({
    lines: lines.map(([qty, unitPrice]) => ({qty, unitPrice})),
    taxRatePct: rate,
  });

test('tax is taken once, on the subtotal', () => {
  const {tax, total} = priced('23', ['1', '55.55'], ['1', '11.11']);
  assert.deepEqual([tax, total], ['15.33', '81.99']);
  assert.equal(priced('25', ['1', '625743.54']).tax, '156435.89');
});

test('each line is rounded half up', () => {
  const {lines, subtotal} = priced(
    '0',
    ['1.5', '33.33'],
    ['0.5', '2.01'],
    ['935', '0.2185'],
  );
  assert.deepEqual(
    lines.map(line => line.lineTotal),
    ['50.00', '1.01', '204.30'],
  );
  assert.equal(subtotal, '255.31');
});

const written = (units, places) => {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};
const halfUp = (value, divisor) => (value + divisor / 2n) / divisor;
const sum = values => values.reduce((total, value) => total + value, 0n);

test('with no discount and every line taxable, totals are the plain formula in integer arithmetic', () => {
  // Round figures land on half cents far more often than random ones.
  const tenThousandths = max =>
    fc.oneof(
      fc.bigInt(1n, max),
      fc.bigInt(1n, 2000n).map(units => units * 50n),
    );
  const line = fc.tuple(tenThousandths(10n ** 9n), tenThousandths(10n ** 10n));
  fc.assert(
    fc.property(
      fc.array(line, {minLength: 1, maxLength: 30}),
      tenThousandths(10n ** 6n),
      (lines, rate) => {
        const cents = lines.map(([qty, price]) =>
          halfUp(qty * price, 10n ** 6n),
        );
        const tax = halfUp(sum(cents) * rate, 10n ** 6n);
        const found = priced(
          written(rate, 4),
          ...lines.map(pair => pair.map(units => written(units, 4))),
        );
        assert.deepEqual(
          [
            ...found.lines.map(each => each.lineTotal),
            found.subtotal,
            found.tax,
            found.total,
          ],
          [...cents, sum(cents), tax, sum(cents) + tax].map(each =>
            written(each, 2),
          ),
        );
      },
    ),
    {seed: 8, numRuns: 500},
  );
});

test('moved payments fill a balance and never pass it', () => {
  const cents = fc.bigInt(1n, 50000n);
  fc.assert(
    fc.property(fc.array(cents), cents, (amounts, balance) => {
      const payments = amounts.map((units, date) => ({
        amount: written(units, 2),
        date,
      }));
      const moves = fitPayments(payments, written(balance, 2));
      const left = balance > sum(amounts) ? balance - sum(amounts) : 0n;
      assert.equal(
        standingOf({total: written(balance, 2)}, moves).balance,
        written(left, 2),
      );
      assert.ok(
        moves.every(
          ({payment, amount}) => Number(amount) <= Number(payment.amount),
        ),
      );
    }),
    {seed: 8},
  );
});

test('an invoice is overdue from the day after it is due, while it has a balance', () => {
  const on = (status, today) =>
    isOverdue({status, dueDate: '2027-03-09'}, today);
  assert.equal(on('sent', '2027-03-09'), false);
  assert.deepEqual(
    ['sent', 'partially_paid', 'paid', 'draft', 'void'].map(status =>
      on(status, '2027-03-10'),
    ),
    [true, true, false, false, false],
  );
});

test('what is left of a quote ignores tax, drafts and voids', () => {
  const invoices = ['paid', 'draft', 'void'].map(status => ({
    status,
    tax: '33.00',
    total: '433.00',
  }));
  assert.equal(leftToBill({quotedAmount: '1000.00'}, invoices), '600.00');
  assert.equal(leftToBill({quotedAmount: '300.00'}, invoices), '0.00');
});

test('a draft names no due date that sending would change', () => {
  const dueOf = (fields, paymentTermsDays = 14) =>
    dateWordsOf({
      invoice: {dueDate: '2027-03-23', ...fields},
      business: {paymentTermsDays},
    }).due;
  assert.equal(dueOf({}), '14 days later');
  assert.equal(dueOf({}, 0), 'When sent');
  assert.equal(dueOf({dueDateChosen: true}), 'Mar 23, 2027');
  assert.equal(dueOf({issueDate: '2027-03-09'}), 'Mar 23, 2027');
});

test('a file name keeps its letters and extension, and nothing that a disk refuses', () => {
  assert.equal(
    safeFileName('../O\'Neil "Pipes"\r\n<b>.pdf'),
    "O'Neil Pipes b.pdf",
  );
  assert.equal(safeFileName('Ольга Ким.pdf'), 'Ольга Ким.pdf');
  assert.equal(safeFileName('///.pdf'), 'file.pdf');
  assert.ok(Buffer.byteLength(safeFileName(`${'🙂'.repeat(200)}.pdf`)) < 255);
});
