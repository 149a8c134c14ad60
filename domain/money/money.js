// Exact decimal arithmetic. An amount is a string with two decimals.
import Big from 'big.js';

export const ZERO = '0.00';

export const toAmount = value => {
  const rounded = Big(value).round(2, Big.roundHalfUp);
  return rounded.eq(0) ? ZERO : rounded.toFixed(2);
};

export const sumAmounts = amounts =>
  toAmount(amounts.reduce((total, amount) => total.plus(amount), Big(0)));

export const sumField = (rows, field) =>
  sumAmounts(rows.map(row => row[field]));

export const subtract = (from, ...amounts) =>
  toAmount(Big(from).minus(sumAmounts(amounts)));

export const multiply = (amount, factor) => toAmount(Big(amount).times(factor));

export const percentOf = (amount, percent) =>
  toAmount(Big(amount).times(percent).div(100));

export const compareAmounts = (left, right) => Big(left).cmp(right);

export const isPositive = amount => Big(amount).gt(0);

const formats = new Map();

// Unit prices pass `places: 4`, so that 0.2185 is not shown as 0.22.
export const formatMoney = (
  amount,
  currency,
  {locale = 'en-US', places = 2} = {},
) => {
  const key = `${locale} ${currency} ${places}`;
  if (!formats.has(key)) {
    formats.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: places,
      }),
    );
  }
  // Within LIMITS a decimal has at most 15 digits, which a double prints exactly.
  return formats.get(key).format(Number(amount));
};
