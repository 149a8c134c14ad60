// The arithmetic of lines, a discount and tax, for invoices and quotes alike.
import Big from 'big.js';
import {
  compareAmounts,
  isPositive,
  payable,
  subtract,
  sumAmounts,
  sumField,
  ZERO,
} from '../money/money.js';

export const isTaxable = line => line.taxable !== false;

export const lineTotalOf = ({qty, unitPrice}, currency) =>
  payable(Big(qty).times(unitPrice), currency);

export const percentIn = (currency, amount, percent) =>
  payable(Big(amount).times(percent).div(100), currency);

export const discountShareOf = ({subtotal, discount = ZERO, currency}, part) =>
  isPositive(discount)
    ? payable(Big(discount).times(part).div(subtotal), currency)
    : ZERO;

// What is taxed: the taxable lines, less their share of the discount.
export const taxedOf = bill => {
  const taxable = sumField(bill.lines.filter(isTaxable), 'lineTotal');
  return subtract(taxable, discountShareOf(bill, taxable));
};

// After the discount and before tax, as a job's quoted amount is.
export const netOf = ({total, tax}) => subtract(total, tax);

const discountOn = (subtotal, {discountPct, discountAmount, currency}) => {
  const asked = discountAmount
    ? payable(discountAmount, currency)
    : percentIn(currency, subtotal, discountPct || 0);
  return compareAmounts(asked, subtotal) > 0 ? subtotal : asked;
};

// Takes `{lines, taxRatePct, discountPct, discountAmount, currency}`. Tax is taken once, on the sum.
export const totalsOf = bill => {
  const {currency, taxRatePct} = bill;
  const lines = bill.lines.map(line => ({
    ...line,
    taxable: isTaxable(line),
    lineTotal: lineTotalOf(line, currency),
  }));
  const subtotal = sumField(lines, 'lineTotal');
  const discount = discountOn(subtotal, bill);
  const taxed = taxedOf({lines, subtotal, discount, currency});
  const tax = percentIn(currency, taxed, taxRatePct);
  const total = sumAmounts([subtract(subtotal, discount), tax]);
  return {lines, subtotal, discount, tax, total};
};

// What a new invoice or quote for this customer starts with.
export const usualTaxRate = (business, customer) =>
  customer?.taxExempt ? '0' : business.taxRatePct;

export const termsDaysOf = (business, customer) =>
  customer?.paymentTermsDays ?? business.paymentTermsDays;
