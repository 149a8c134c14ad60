// A period's sales and tax by rate: as invoiced, by issue date, and as received, by payment date.
import {ownTaxedOf} from '../billing/invoicedBefore.js';
import {isBilled} from '../billing/invoicing.js';
import {netOf} from '../billing/pricing.js';
import {revenueRows, taxWithin} from '../financials/actuals.js';
import {ALL_TIME, isWithin} from '../financials/periods.js';
import {byDay, groupedBy} from '../financials/rows.js';
import {isImported} from '../imports/oldInvoices.js';
import {
  compareAmounts,
  isPositive,
  subtract,
  sumAmounts,
  sumField,
  ZERO,
} from '../money/money.js';
import {finderOf, tableOf} from './table.js';

const PARTS = ['taxable', 'untaxed', 'tax'];

const eachPart = valueOf =>
  Object.fromEntries(PARTS.map(part => [part, valueOf(part)]));

export const totalOfParts = parts => sumAmounts(PARTS.map(part => parts[part]));

// Void ones too. An imported invoice was a sale in the books that it came from.
export const issuedIn = (invoices, period) =>
  invoices.filter(
    invoice =>
      invoice.status !== 'draft' &&
      !isImported(invoice) &&
      isWithin(invoice.issueDate, period),
  );

export const salesIn = (invoices, period) =>
  issuedIn(invoices, period).filter(isBilled);

// A returned deposit is a sale in its own period, and is taken back in its refund's.
export const returnedIn = (invoices, period) =>
  invoices.filter(
    invoice =>
      isBilled(invoice) &&
      invoice.returnedOn &&
      isWithin(invoice.returnedOn, period),
  );

export const reversed = (row, fields = PARTS) => ({
  ...row,
  ...Object.fromEntries(fields.map(name => [name, subtract(ZERO, row[name])])),
});

// At a rate of 0 nothing is taxed.
const partsOfInvoice = invoice => {
  const taxable = isPositive(invoice.taxRatePct) ? ownTaxedOf(invoice) : ZERO;
  return {
    taxable,
    untaxed: subtract(netOf(invoice), taxable),
    tax: invoice.tax,
  };
};

export const saleOf = invoice => ({invoice, ...partsOfInvoice(invoice)});

// The taxable part takes the rounding, so that a wholly taxed invoice never shows an untaxed cent.
const partsWithin = (invoice, amount) => {
  const tax = taxWithin(invoice, amount);
  const untaxed = taxWithin(
    {...invoice, tax: partsOfInvoice(invoice).untaxed},
    amount,
  );
  return {taxable: subtract(amount, tax, untaxed), untaxed, tax};
};

// The period's revenue rows, each with its `invoice` and its parts. `payments` and `refunds` hold
// the earlier ones of those invoices too, so that an invoice's parts sum to its own however it is paid.
export const receiptsIn = ({invoices, ...money}, period) => {
  const invoiceOf = finderOf(invoices);
  const paidOn = new Map();
  return revenueRows(money, {...ALL_TIME, to: period.to})
    .sort(byDay)
    .flatMap(row => {
      const invoice = invoiceOf(row.record.invoiceId);
      const earlier = paidOn.get(invoice.id) ?? ZERO;
      const paid = sumAmounts([earlier, row.amount]);
      paidOn.set(invoice.id, paid);
      if (row.day < period.from || !invoice.id) {
        return [];
      }
      const [before, after] = [earlier, paid].map(amount =>
        partsWithin(invoice, amount),
      );
      return {
        ...row,
        invoice,
        ...eachPart(part => subtract(after[part], before[part])),
      };
    });
};

const sumsOf = rows => eachPart(part => sumField(rows, part));

const summaryOf = parts => {
  const rows = parts.map(row => ({
    ...row,
    rate: String(Number(row.invoice.taxRatePct)),
  }));
  const rowsAt = groupedBy(rows, 'rate');
  return {
    ...sumsOf(rows),
    rates: [...new Set(rows.map(({rate}) => rate))]
      .sort((a, b) => compareAmounts(b, a))
      .map(rate => ({taxRatePct: rate, ...sumsOf(rowsAt(rate))})),
  };
};

// `records` is `{invoices, payments, refunds}`, and may hold more than the period needs.
export const salesTaxOf = (records, period) => ({
  invoiced: summaryOf([
    ...salesIn(records.invoices, period).map(saleOf),
    ...returnedIn(records.invoices, period).map(each => reversed(saleOf(each))),
  ]),
  received: summaryOf(receiptsIn(records, period)),
});

export const BASIS_NAMES = {invoiced: 'As invoiced', received: 'As received'};

export const PART_COLUMNS = {
  Taxable: row => row.taxable,
  Untaxed: row => row.untaxed,
  Tax: row => row.tax,
};

export const salesTaxTable = (records, period) =>
  tableOf(
    {
      Basis: row => BASIS_NAMES[row.basis],
      'Tax rate %': row => row.taxRatePct,
      ...PART_COLUMNS,
      Total: totalOfParts,
    },
    Object.entries(salesTaxOf(records, period)).flatMap(([basis, {rates}]) =>
      rates.map(rate => ({basis, ...rate})),
    ),
  );
