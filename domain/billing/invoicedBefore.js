// A final invoice lists the whole work, and takes off the earlier invoices that it names.
// Its lines and subtotal are then the whole job's, and its tax and total are its own.
import {subtract, sumAmounts, sumField} from '../money/money.js';
import {replacementsOf} from './corrections.js';
import {billsOnlyWork, billsWork, extraWorkOf} from './extraWork.js';
import {stillCounts} from './invoicing.js';
import {netOf, percentIn, taxedOf, totalsOf} from './pricing.js';

// What this invoice itself charges tax on.
export const ownTaxedOf = invoice =>
  subtract(taxedOf(invoice), sumField(invoice.invoicedBefore ?? [], 'taxed'));

// One that was voided counts for nothing, and one that was corrected counts as corrected.
export const standingFor = (ids, invoices) => [
  ...new Set(
    invoices
      .filter(({id}) => ids.includes(id))
      .flatMap(named =>
        named.status === 'void' ? replacementsOf(named, invoices) : named,
      ),
  ),
];

// What a final invoice takes off for an earlier one: all of it, but for extra work beside a deposit.
export const deductionFor = invoice => {
  const {id, number, taxRatePct, tax, total} = invoice;
  const all = {id, number, taxRatePct, taxed: ownTaxedOf(invoice), tax, total};
  if (!billsWork(invoice) || billsOnlyWork(invoice)) {
    return all;
  }
  const extra = extraWorkOf(invoice);
  return {
    ...all,
    taxed: subtract(all.taxed, taxedOf(extra)),
    tax: subtract(tax, extra.tax),
    total: subtract(total, extra.total),
    isPart: true,
  };
};

// `invoices` are the job's.
export const invoicedBeforeOf = (deductedIds, invoices) =>
  standingFor(deductedIds, invoices)
    .filter(stillCounts)
    .sort((a, b) => (a.sentAt < b.sentAt ? -1 : 1))
    .map(deductionFor);

// As totalsOf, for a bill that may have `invoicedBefore`. The earlier tax is taken off as it
// was rounded, so that the invoices sum to the whole to the cent. What was taxed at
// another rate stays taxed at that.
export const ownTotalsOf = bill => {
  const {invoicedBefore: before = [], taxRatePct, currency} = bill;
  const whole = totalsOf(bill);
  const taxedAlready = before.map(each =>
    each.taxRatePct === taxRatePct
      ? each.tax
      : percentIn(currency, each.taxed, taxRatePct),
  );
  const tax = subtract(whole.tax, ...taxedAlready);
  const net = subtract(netOf(whole), ...before.map(netOf));
  return {...whole, tax, total: sumAmounts([net, tax])};
};

// The `tax` and `total` of the whole work.
export const wholeOf = invoice => {
  const all = [invoice, ...(invoice.invoicedBefore ?? [])];
  return {tax: sumField(all, 'tax'), total: sumField(all, 'total')};
};
