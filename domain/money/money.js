// Exact decimal arithmetic. An amount is a string with two decimals.
import Big from 'big.js';
import {currencyOfCountry} from './currencies.js';

export const ZERO = '0.00';

// big.js parses a plain 0 each time that it is given one.
const BIG_ZERO = Big(0);

export const toAmount = value => {
  const amount = Big(value).toFixed(2, Big.roundHalfUp);
  return amount === '-0.00' ? ZERO : amount;
};

// Those that ISO 4217 gives no minor unit.
const WHOLE_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

export const hasCents = currency => !WHOLE_CURRENCIES.has(currency);

// Rounded to what can be paid: the cent, or the whole unit where there are no cents.
export const payable = (value, currency) =>
  toAmount(hasCents(currency) ? value : Big(value).round(0, Big.roundHalfUp));

export const isPayable = (amount, currency) =>
  Big(amount).eq(payable(amount, currency));

export const sumAmounts = amounts =>
  toAmount(amounts.reduce((total, amount) => total.plus(amount), BIG_ZERO));

export const sumField = (rows, field) =>
  sumAmounts(rows.map(row => row[field]));

export const subtract = (from, ...amounts) =>
  toAmount(Big(from).minus(sumAmounts(amounts)));

export const multiply = (amount, factor) => toAmount(Big(amount).times(factor));

export const percentOf = (amount, percent) =>
  toAmount(Big(amount).times(percent).div(100));

export const compareAmounts = (left, right) => Big(left).cmp(right);

export const isPositive = amount => Big(amount).gt(BIG_ZERO);

const formats = new Map();

// Unit prices pass `places: 4`, so that 0.2185 is not shown as 0.22. In its `homeCountry` a dollar is a
// plain $. Where there are no cents none are shown, unless the amount has some or `withCents` asks.
export const formatMoney = (
  amount,
  currency,
  {locale = 'en-US', places = 2, homeCountry, withCents} = {},
) => {
  const isWhole =
    !withCents && !hasCents(currency) && Number.isInteger(Number(amount));
  const key = `${locale} ${currency} ${places} ${homeCountry} ${isWhole}`;
  if (!formats.has(key)) {
    const isHome = homeCountry && currencyOfCountry(homeCountry) === currency;
    formats.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay: isHome ? 'narrowSymbol' : 'symbol',
        minimumFractionDigits: isWhole ? 0 : 2,
        maximumFractionDigits: places,
      }),
    );
  }
  // Within LIMITS a decimal has at most 15 digits, which a double prints exactly.
  return formats.get(key).format(Number(amount));
};
