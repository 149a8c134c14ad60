// A period's invoices, their lines, payments and expenses. No row is a total, so a column's sum is the figure.
import {
  INVOICE_STATUS_NAMES,
  isWrittenOff,
  PAYMENT_METHOD_NAMES,
} from '../billing/invoicing.js';
import {isTaxable, netOf} from '../billing/pricing.js';
import {datedRows} from '../financials/actuals.js';
import {byDay} from '../financials/rows.js';
import {subtract, sumAmounts, ZERO} from '../money/money.js';
import {EXPENSE_CATEGORY_NAMES} from '../records/expenses/kind.js';
import {
  issuedIn,
  PART_COLUMNS,
  receiptsIn,
  returnedIn,
  reversed,
  saleOf,
  salesIn,
} from './salesTax.js';
import {spreadLinesOf} from './spread.js';
import {finderOf, jobColumns, sortedBy, tableOf, yesOrNo} from './table.js';

const inIssueOrder = invoices =>
  sortedBy(
    invoices,
    ({issueDate}) => issueDate,
    ({number}) => number,
  );

// As the invoice itself names them.
const INVOICE_COLUMNS = {
  Invoice: ({invoice}) => invoice.number,
  Customer: ({invoice}) => invoice.frozen.customer.name,
  Job: ({invoice}) => invoice.frozen.job?.title,
};

// A void invoice keeps its row, so that no number is missing, and counts for nothing.
const unlessVoid = columns =>
  Object.fromEntries(
    Object.entries(columns).map(([heading, read]) => [
      heading,
      row => (row.status === 'void' ? ZERO : read(row)),
    ]),
  );

const invoiceRowOf = invoice => ({
  ...invoice,
  ...saleOf(invoice),
  standing: isWrittenOff(invoice)
    ? 'Written off'
    : INVOICE_STATUS_NAMES[invoice.status],
  deducted: sumAmounts(invoice.invoicedBefore.map(netOf)),
});

const RETURNED = 'Deposit returned';

const returnRowOf = invoice => ({
  ...reversed(invoiceRowOf(invoice), [
    'subtotal',
    'discount',
    'deducted',
    'taxable',
    'untaxed',
    'tax',
    'total',
  ]),
  issueDate: invoice.returnedOn,
  dueDate: null,
  standing: RETURNED,
});

export const invoicesTable = ({invoices}, period) =>
  tableOf(
    {
      ...INVOICE_COLUMNS,
      'Issue date': row => row.issueDate,
      'Due date': row => row.dueDate,
      Status: row => row.standing,
      'Tax rate %': row => row.taxRatePct,
      ...unlessVoid({
        Subtotal: row => row.subtotal,
        Discount: row => row.discount,
        'Invoiced before': row => row.deducted,
        ...PART_COLUMNS,
        Total: row => row.total,
        Paid: row => subtract(row.total, row.writtenOff, row.balance),
        'Written off': row => row.writtenOff,
        Balance: row => row.balance,
      }),
      Voided: row => (row.status === 'void' ? row.total : ZERO),
      Currency: row => row.currency,
    },
    inIssueOrder([
      ...issuedIn(invoices, period).map(invoiceRowOf),
      ...returnedIn(invoices, period).map(returnRowOf),
    ]),
  );

const linesOf = invoice =>
  spreadLinesOf(invoice).map(line => ({
    ...line,
    invoice,
    day: invoice.issueDate,
    isTaxed: isTaxable(line) && Number(invoice.taxRatePct) > 0,
  }));

// Each line that was sold in the period, with its `invoice`, `net` and `tax`.
export const linesSoldIn = (invoices, period) =>
  inIssueOrder(salesIn(invoices, period)).flatMap(linesOf);

// The same for each deposit that was returned in it, with the figures as they were sold.
export const linesReturnedIn = (invoices, period) =>
  inIssueOrder(returnedIn(invoices, period))
    .flatMap(linesOf)
    .map(line => ({
      ...line,
      day: line.invoice.returnedOn,
      description: `${RETURNED}: ${line.description}`,
    }));

const takenBack = line => ({
  ...reversed(line, ['lineTotal', 'net', 'tax']),
  qty: `-${line.qty}`,
});

export const invoiceLinesTable = ({invoices}, period) =>
  tableOf(
    {
      ...INVOICE_COLUMNS,
      'Issue date': line => line.day,
      Description: line => line.description,
      Quantity: line => line.qty,
      'Unit price': line => line.unitPrice,
      'Line total': line => line.lineTotal,
      'Discount and invoiced before': line =>
        subtract(line.lineTotal, line.net),
      Net: line => line.net,
      Taxed: line => yesOrNo(line.isTaxed),
      Tax: line => line.tax,
      Total: line => sumAmounts([line.net, line.tax]),
    },
    [
      ...linesSoldIn(invoices, period),
      ...linesReturnedIn(invoices, period).map(takenBack),
    ],
  );

export const paymentsTable = (records, period) =>
  tableOf(
    {
      Date: row => row.day,
      Type: row => (row.isRefund ? 'Refund' : 'Payment'),
      ...INVOICE_COLUMNS,
      Method: ({record}) => PAYMENT_METHOD_NAMES[record.method],
      Reference: ({record}) => record.reference ?? record.reason,
      Amount: row => row.amount,
      'Of which tax': row => row.tax,
    },
    receiptsIn(records, period),
  );

export const expensesTable = (records, period) => {
  const member = finderOf(records.members);
  return tableOf(
    {
      Date: row => row.day,
      Category: ({record}) => EXPENSE_CATEGORY_NAMES[record.category],
      ...jobColumns(records),
      Note: ({record}) => record.note,
      'Entered by': ({record}) => member(record.createdBy).name,
      Receipt: ({record}) => yesOrNo(record.documentId),
      Amount: row => row.amount,
    },
    datedRows(records.expenses, period).sort(byDay),
  );
};
