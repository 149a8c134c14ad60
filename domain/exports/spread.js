// Shares an invoice's discount, earlier invoices and tax among its lines, for programs that
// want each line's own figures.
import {ownTaxedOf} from '../billing/invoicedBefore.js';
import {isTaxable, netOf} from '../billing/pricing.js';
import {shareOf} from '../financials/shares.js';
import {
  hasCents,
  isPayable,
  isPositive,
  subtract,
  sumAmounts,
  ZERO,
} from '../money/money.js';

// Shares of `amount` in proportion to `weights`. Rounding the running total makes them sum exactly.
export const spreadOver = (amount, weights, currency) => {
  const whole = sumAmounts(weights);
  const isWhole = !hasCents(currency) && isPayable(amount, currency);
  let [weighed, given] = [ZERO, ZERO];
  return weights.map(weight => {
    weighed = sumAmounts([weighed, weight]);
    const before = given;
    given = isPositive(whole)
      ? shareOf(amount, weighed, whole, {isWhole})
      : ZERO;
    return subtract(given, before);
  });
};

const adjustment = taxable => ({
  description: 'Adjustment for what was invoiced before',
  qty: '1',
  unitPrice: '0',
  lineTotal: ZERO,
  taxable,
});

// Each line with its `net` and `tax`. Together they make the invoice's total.
export const spreadLinesOf = invoice => {
  const taxed = ownTaxedOf(invoice);
  const figures = new Map();
  const extra = [];
  for (const [taxable, net, tax] of [
    [true, taxed, invoice.tax],
    [false, subtract(netOf(invoice), taxed), ZERO],
  ]) {
    const lines = invoice.lines.filter(line => isTaxable(line) === taxable);
    const weights = lines.map(line => line.lineTotal);
    const [nets, taxes] = [net, tax].map(amount =>
      spreadOver(amount, weights, invoice.currency),
    );
    lines.forEach((line, at) =>
      figures.set(line, {net: nets[at], tax: taxes[at]}),
    );
    // A taxed deposit may be taken off work that is all untaxed, or the other way round.
    if (!weights.some(isPositive) && (Number(net) || Number(tax))) {
      extra.push({...adjustment(taxable), net, tax});
    }
  }
  return [
    ...invoice.lines.map(line => ({...line, ...figures.get(line)})),
    ...extra,
  ];
};
