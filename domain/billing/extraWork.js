// An invoice's hours, expenses and parts are on top of the job's quote.
import {isPositive, subtract, sumField, ZERO} from '../money/money.js';
import {discountShareOf, totalsOf} from './pricing.js';

export const billsWork = ({lines = []}) => lines.some(line => line.work);

export const billsOnlyWork = ({lines}) => lines.every(line => line.work);

const NONE = {lines: [], subtotal: ZERO, tax: ZERO, total: ZERO};

// An amount off an invoice of quotes is the one that they agreed, so it comes off their lines first.
const discountOn = (invoice, extra) => {
  const {quoteIds, discountPct, discount, subtotal} = invoice;
  if (!quoteIds?.length || discountPct) {
    return discountShareOf(invoice, extra);
  }
  const over = subtract(discount, subtract(subtotal, extra));
  return isPositive(over) ? over : ZERO;
};

// Those lines as a bill of their own, with their share of the discount.
export const extraWorkOf = invoice => {
  if (!billsWork(invoice)) {
    return NONE;
  }
  const {currency, taxRatePct} = invoice;
  const lines = invoice.lines.filter(line => line.work);
  const discountAmount = discountOn(invoice, sumField(lines, 'lineTotal'));
  return {currency, ...totalsOf({lines, currency, taxRatePct, discountAmount})};
};
