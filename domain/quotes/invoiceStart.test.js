import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {invoicedBeforeOf, ownTotalsOf} from '../billing/invoicedBefore.js';
import {netOf, taxedOf, totalsOf} from '../billing/pricing.js';
import {compareAmounts, multiply, payable, sumField} from '../money/money.js';
import {depositOf} from './deposits.js';
import {
  depositInvoiceFor,
  invoiceFromQuotes,
  withQuoteAdded,
} from './invoiceStart.js';
import {withQuoteRemoved} from './takingOff.js';

const line = (unitPrice, taxable = true) => ({
  description: `Work at ${unitPrice}`,
  qty: '1',
  unitPrice,
  taxable,
});

let made = 0;
const record = fields => {
  made += 1;
  const at = String(made).padStart(9, '0');
  const plain = {currency: 'USD', taxRatePct: '8.25'};
  return {id: at, number: at, createdAt: at, sentAt: at, ...plain, ...fields};
};

const accepted = fields => {
  const quote = record({status: 'accepted', ...fields});
  return {...quote, ...totalsOf(quote)};
};

const sent = (fields, earlier = []) => {
  const invoice = record({status: 'sent', quoteIds: [], ...fields});
  invoice.invoicedBefore = invoicedBeforeOf(fields.deductedIds ?? [], earlier);
  return {...invoice, ...ownTotalsOf(invoice)};
};

test('a deposit and the rest come to the quote, to the cent', () => {
  const price = fc.integer({min: 100, max: 5e6}).map(n => (n / 100).toFixed(2));
  const quotes = fc.record({
    currency: fc.constantFrom('USD', 'JPY'),
    taxRatePct: fc.constantFrom('0', '8.25', '21', '8.875', '100'),
    discountPct: fc.constantFrom(null, '10', '33.3333'),
    lines: fc.array(
      fc.tuple(price, fc.boolean()).map(each => line(...each)),
      {minLength: 1, maxLength: 4},
    ),
  });
  const percent = fc.integer({min: 1, max: 100});
  fc.assert(
    fc.property(quotes, percent, fc.boolean(), (fields, pct, asAmount) => {
      const quote = accepted(fields);
      const {currency} = quote;
      const amount = payable(multiply(quote.total, pct / 100), currency);
      const share = asAmount ? {depositAmount: amount} : {depositPct: pct};
      const deposit = sent({...depositInvoiceFor([quote], share), currency});
      assert.equal(deposit.total, depositOf({...quote, ...share}));
      assert.equal(deposit.total, asAmount ? amount : deposit.total);

      const start = invoiceFromQuotes([quote], [deposit]);
      const final = sent({...start, currency}, [deposit]);
      assert.equal(sumField([deposit, final], 'total'), quote.total);
      assert.equal(sumField([deposit, final], 'tax'), quote.tax);
      assert.ok(compareAmounts(netOf(final), 0) >= 0);
      assert.equal(invoiceFromQuotes([quote], [deposit, final]), null);
    }),
    {seed: 16, numRuns: 1000},
  );
});

test("one quote's discount does not move another's tax", () => {
  const quotes = [
    accepted({lines: [line('1000', false)], discountAmount: '100'}),
    accepted({lines: [line('1000')]}),
  ];
  const invoice = sent(invoiceFromQuotes(quotes, []));
  assert.equal(taxedOf(invoice), '1000.00');
  assert.equal(invoice.total, '1982.50');
  assert.match(invoice.lines[0].description, /discount:\nWork at 1000$/);
});

test('a deposit taxed at an earlier rate stays taxed at that', () => {
  const quote = accepted({lines: [line('1000')], taxRatePct: '20'});
  const deposit = sent({lines: [line('400')], taxRatePct: '10'});
  const final = sent(invoiceFromQuotes([quote], [deposit]), [deposit]);
  assert.deepEqual([final.tax, final.total], ['120.00', '720.00']);
});

test('a change order after the final invoice, or at another rate, is billed by itself', () => {
  const first = accepted({lines: [line('1000')]});
  const extra = accepted({lines: [line('200')], taxRatePct: '5'});
  const deposit = sent(depositInvoiceFor([first], {depositPct: '30'}));
  const final = sent(invoiceFromQuotes([first, extra], [deposit]), [deposit]);
  assert.equal(final.total, '757.75');
  const start = invoiceFromQuotes([first, extra], [deposit, final]);
  assert.deepEqual([start.deductedIds, sent(start).total], [[], '210.00']);
});

test('an invoice that was cut down to a deposit is taken off, with what it took off', () => {
  const quote = accepted({lines: [line('1000')]});
  const deposit = sent(depositInvoiceFor([quote], {depositPct: '30'}));
  const start = invoiceFromQuotes([quote], [deposit]);
  const stage = {...start, lines: [line('600')], isDeposit: true};
  const earlier = [deposit, sent(stage, [deposit])];
  const final = sent(invoiceFromQuotes([quote], earlier), earlier);
  assert.deepEqual(
    [...earlier, final].map(({total}) => total),
    ['324.75', '324.75', '433.00'],
  );
});

test('extra work on a job that was billed without a quote takes nothing off', () => {
  const extra = accepted({lines: [line('200')]});
  const earlier = sent({lines: [line('5000')]});
  assert.deepEqual(invoiceFromQuotes([extra], [earlier]).deductedIds, []);
});

test("a change order that is added to a draft does not get the draft's discount", () => {
  const first = accepted({
    lines: [line('1000'), line('75', false)],
    discountPct: '10',
  });
  const extra = accepted({lines: [line('2000')]});
  const asQuoted = sent(withQuoteAdded(first, [first], extra));
  assert.equal(asQuoted.total, sumField([first, extra], 'total'));
  const reworked = accepted({lines: [line('900')], discountPct: '10'});
  assert.equal(
    netOf(sent(withQuoteAdded(reworked, [first], extra))),
    '2810.00',
  );
});

test('a declined quote comes off though its lines were reworded, and takes no other line with it', () => {
  const named = (description, ...rest) => ({...line(...rest), description});
  const tank = named('Tank', '200');
  const kept = accepted({lines: [named('Valve', '200'), named('Labor', '90')]});
  const leftOf = (fields, reworded) => {
    const quotes = [accepted(fields), kept];
    const draft = invoiceFromQuotes(quotes, []);
    draft.lines.push(
      {...draft.lines.pop(), ...reworded},
      named('My own', '35'),
    );
    const {fields: left, unfound} = withQuoteRemoved(draft, quotes[0], quotes);
    return [
      left.lines.map(each => each.description),
      left.discountAmount,
      unfound,
    ];
  };
  const rest = ['Valve', 'Labor', 'My own'];
  const reworded = {description: 'Steel tank', unitPrice: '200.00'};
  assert.deepEqual(leftOf({lines: [tank], discountAmount: '20'}, reworded), [
    rest,
    null,
    [],
  ]);
  assert.deepEqual(leftOf({lines: [named('Labor', '200')]}, reworded), [
    rest,
    null,
    [],
  ]);
  // This discount would move the other quote's tax, so its line came as a sum.
  assert.deepEqual(
    leftOf(
      {lines: [named('Permit', '50', false)], discountAmount: '5'},
      {description: 'City permit'},
    ),
    [rest, null, []],
  );
  assert.deepEqual(leftOf({lines: [tank]}, {...reworded, unitPrice: '250'}), [
    ['Valve', 'Labor', 'Steel tank', 'My own'],
    null,
    ['Tank'],
  ]);
});
