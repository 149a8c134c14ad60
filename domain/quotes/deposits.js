// A deposit is a share of the price, so it carries the same share of the tax.
import Big from 'big.js';
import {netOf, percentIn, taxedOf} from '../billing/pricing.js';
import {
  compareAmounts,
  hasCents,
  payable,
  subtract,
  sumAmounts,
  ZERO,
} from '../money/money.js';

// A price, after its discount and before tax, as the part that is taxed and the rest.
export const partsOf = priced => {
  const taxed = taxedOf(priced);
  return {taxed, untaxed: subtract(netOf(priced), taxed)};
};

export const withTax = ({taxed, untaxed}, {taxRatePct, currency}) =>
  sumAmounts([taxed, untaxed, percentIn(currency, taxed, taxRatePct)]);

// An amount is what the customer pays, tax included. The untaxed part takes up the rounding.
const splitAmount = (whole, terms, asked) => {
  const {currency} = terms;
  const amount = payable(asked, currency);
  const total = withTax(whole, terms);
  if (compareAmounts(amount, total) >= 0) {
    return whole;
  }
  const share = Big(whole.taxed).times(amount).div(total);
  const leaving = taxed => ({
    taxed,
    untaxed: subtract(amount, withTax({taxed, untaxed: ZERO}, terms)),
  });
  const nearest = leaving(payable(share, currency));
  return compareAmounts(nearest.untaxed, ZERO) >= 0
    ? nearest
    : leaving(subtract(nearest.taxed, hasCents(currency) ? '0.01' : '1'));
};

// `whole` is from partsOf, and `terms` has the `taxRatePct` and `currency`.
export const depositPartsOf = (whole, terms, {depositPct, depositAmount}) =>
  depositAmount
    ? splitAmount(whole, terms, depositAmount)
    : {
        taxed: percentIn(terms.currency, whole.taxed, depositPct || 0),
        untaxed: percentIn(terms.currency, whole.untaxed, depositPct || 0),
      };

// What a quote asks for ahead of the work, with tax.
export const depositOf = quote =>
  withTax(depositPartsOf(partsOf(quote), quote, quote), quote);
