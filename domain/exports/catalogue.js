// Every CSV export, by the name in its address.
//   from     the records that it is made from. See server/exports/load.js
//   table    `(records, period) => rows`
//   undated  true when it holds everything, whatever the period
//   forProgram  true when a program reads it, not a spreadsheet
import {
  quickBooksCreditsTable,
  quickBooksTable,
  xeroTable,
} from './accountingTables.js';
import {hoursTable, payrollTable} from './hoursTables.js';
import {customersTable, jobsTable, priceItemsTable} from './listTables.js';
import {
  expensesTable,
  invoiceLinesTable,
  invoicesTable,
  paymentsTable,
} from './moneyTables.js';
import {salesTaxTable} from './salesTax.js';

export const EXPORTS = {
  invoices: {title: 'Invoices', from: 'sales', table: invoicesTable},
  'invoice-lines': {
    title: 'Invoice lines',
    from: 'sales',
    table: invoiceLinesTable,
  },
  payments: {
    title: 'Payments and refunds',
    from: 'receipts',
    table: paymentsTable,
  },
  expenses: {title: 'Expenses', from: 'expenses', table: expensesTable},
  hours: {title: 'Hours and labor cost', from: 'time', table: hoursTable},
  payroll: {title: 'Hours for payroll', from: 'time', table: payrollTable},
  'sales-tax': {title: 'Sales tax', from: 'tax', table: salesTaxTable},
  quickbooks: {
    title: 'Invoices for QuickBooks Online',
    from: 'sales',
    table: quickBooksTable,
    forProgram: true,
  },
  'quickbooks-credits': {
    title: 'Credit notes for QuickBooks Online',
    from: 'sales',
    table: quickBooksCreditsTable,
    forProgram: true,
  },
  xero: {
    title: 'Invoices for Xero',
    from: 'sales',
    table: xeroTable,
    forProgram: true,
  },
  customers: {
    title: 'Customers',
    from: 'customers',
    table: customersTable,
    undated: true,
  },
  'price-items': {
    title: 'Price list',
    from: 'prices',
    table: priceItemsTable,
    undated: true,
  },
  jobs: {title: 'Jobs', from: 'jobs', table: jobsTable, undated: true},
};

export const exportFileName = (name, period) =>
  period && !EXPORTS[name].undated
    ? `${name} ${period.from} to ${period.to}.csv`
    : `${name}.csv`;
