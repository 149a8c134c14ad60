// The rule that works out the totals of an invoice's or a quote's draft.
import {totalsOf, usualTaxRate} from '../../billing/pricing.js';
import {LIMITS} from '../../limits.js';
import {compareAmounts, formatMoney} from '../../money/money.js';
import {fieldRefusal} from '../../refusals.js';
import {derivedId} from '../sharedRules.js';

// A discount or a deposit is a percentage or an amount, so setting one form takes off the other.
export const keepOneForm = (books, {kind, id, of}, edits) => {
  const [pct, amount] = [`${of}Pct`, `${of}Amount`];
  if (edits[pct] && edits[amount]) {
    throw fieldRefusal(
      amount,
      `Give the ${of} as a percentage or as an amount, not both.`,
    );
  }
  if (edits[pct] || edits[amount]) {
    books.change(kind, id, {[edits[pct] ? amount : pct]: null});
  }
};

// Call it after a create or an edit, with what that wrote. `parentKey` names the draft on its lines.
// It also fills in the job's customer, and on a new draft the currency and the tax rate.
export function* reprice(books, {kind, parentKey}, id, edits) {
  keepOneForm(books, {kind, id, of: 'discount'}, edits);
  const draft = books.peek(kind, id);
  const {customerId} = yield* books.need('jobs', draft.jobId);
  const customer = yield* books.find('customers', customerId);
  const currency = draft.currency ?? books.business.currency;
  const taxRatePct = draft.taxRatePct ?? usualTaxRate(books.business, customer);
  const lines = draft.lines.map((line, index) => ({
    ...line,
    id: derivedId(id, index),
    [parentKey]: id,
  }));
  const totals = totalsOf({...draft, lines, currency, taxRatePct});
  const {subtotal, total} = totals;
  if ([subtotal, total].some(sum => compareAmounts(sum, LIMITS.amount) > 0)) {
    throw fieldRefusal('lines', `The total may be ${LIMITS.amount} at most.`);
  }
  if (compareAmounts(draft.discountAmount ?? 0, subtotal) > 0) {
    throw fieldRefusal(
      'discountAmount',
      `The discount is more than the ${formatMoney(subtotal, currency)} that the lines come to.`,
    );
  }
  return books.change(kind, id, {...totals, currency, taxRatePct, customerId});
}
