// A period's invoices in the import layouts of QuickBooks Online and Xero, a row a line and before tax.
// A discount or a deposit is shared among the lines, and so is the tax, so that each total agrees.
import Big from 'big.js';
import {formatDay} from '../calendar/calendar.js';
import {toAmount} from '../money/money.js';
import {linesReturnedIn, linesSoldIn} from './moneyTables.js';
import {reversed} from './salesTax.js';
import {tableOf} from './table.js';

// Both multiply the quantity by the price and round in their own way. Where that might not
// give the line's amount, it goes as one of that amount and its words say the rest.
const multiplyingOut = line => {
  const {description, qty, unitPrice, net} = line;
  const price = toAmount(unitPrice);
  if (Big(qty).times(price).eq(net) && Big(price).eq(unitPrice)) {
    return {...line, unitPrice: price};
  }
  return {
    ...line,
    description: Big(qty).eq(1)
      ? description
      : `${description} (${qty} x ${unitPrice})`,
    qty: '1',
    unitPrice: net,
  };
};

const sales = (invoices, period) =>
  linesSoldIn(invoices, period).map(multiplyingOut);

// A returned deposit is a credit note, since its work is invoiced again.
const credits = (invoices, period) =>
  linesReturnedIn(invoices, period).map(line => ({
    ...multiplyingOut(line),
    invoice: {
      ...line.invoice,
      number: `CN-${line.invoice.number}`,
      issueDate: line.day,
      dueDate: line.day,
    },
  }));

const salesAndMinusCredits = (...source) => [
  ...sales(...source),
  ...credits(...source).map(line =>
    reversed(line, ['unitPrice', 'net', 'tax']),
  ),
];

const layout =
  (linesIn, columnsFor) =>
  ({invoices, business: {country}}, period) => {
    const day = field => line =>
      formatDay(
        line.invoice[field],
        country === 'US' ? 'MM/DD/YYYY' : 'DD/MM/YYYY',
      );
    return tableOf(columnsFor({day, country}), linesIn(invoices, period));
  };

// Its US edition has no tax codes.
const US_TAX_COLUMNS = {
  Taxable: ({isTaxed}) => (isTaxed ? 'Y' : 'N'),
  TaxRate: ({invoice}) => `${invoice.taxRatePct}%`,
};

// Its import asks which of the company's codes each of these is.
const TAX_CODE_COLUMN = {
  '*ItemTaxCode': ({isTaxed, invoice}) =>
    isTaxed ? `Tax ${invoice.taxRatePct}%` : 'No tax',
};

// Columns of a template that we have nothing for.
const empty = headings =>
  Object.fromEntries(headings.split(' ').map(heading => [heading, () => '']));

// A colon would make a sub-customer.
const quickBooksName = ({invoice}) =>
  invoice.frozen.customer.name.replace(/:/g, ' -');

const quickBooksItemColumns = country => ({
  Memo: ({invoice}) => invoice.frozen.job?.title,
  ...empty('Item(Product/Service)'),
  ItemDescription: line => line.description,
  ItemQuantity: line => line.qty,
  ItemRate: line => line.unitPrice,
  '*ItemAmount': line => line.net,
  ...(country === 'US' ? US_TAX_COLUMNS : TAX_CODE_COLUMN),
  ItemTaxAmount: line => line.tax,
});

export const quickBooksTable = layout(sales, ({day, country}) => ({
  '*InvoiceNo': ({invoice}) => invoice.number,
  '*Customer': quickBooksName,
  '*InvoiceDate': day('issueDate'),
  '*DueDate': day('dueDate'),
  ...quickBooksItemColumns(country),
}));

// It imports credit notes apart from invoices.
export const quickBooksCreditsTable = layout(credits, ({day, country}) => ({
  '*CreditNoteNo': ({invoice}) => invoice.number,
  '*Customer': quickBooksName,
  '*CreditNoteDate': day('issueDate'),
  ...quickBooksItemColumns(country),
}));

// The names of the rates that a new Xero organisation has: taxed, and untaxed.
const xeroRatesIn = (country, rate) =>
  ({
    AU: ['GST on Income', 'GST Free Income'],
    NZ: [`${rate}% GST on Income`, 'No GST'],
    GB: [`${rate}% (VAT on Income)`, 'No VAT'],
  })[country] ?? ['Tax on Sales', 'Tax Exempt'];

export const xeroTable = layout(salesAndMinusCredits, ({day, country}) => ({
  '*ContactName': ({invoice}) => invoice.frozen.customer.name,
  EmailAddress: ({invoice}) => invoice.frozen.customer.email?.split(/[,;]/)[0],
  ...empty('POAddressLine1 POAddressLine2 POAddressLine3 POAddressLine4'),
  ...empty('POCity PORegion POPostalCode POCountry'),
  '*InvoiceNumber': ({invoice}) => invoice.number,
  Reference: ({invoice}) => invoice.frozen.job?.title,
  '*InvoiceDate': day('issueDate'),
  '*DueDate': day('dueDate'),
  ...empty('Total InventoryItemCode'),
  '*Description': line => line.description,
  '*Quantity': line => line.qty,
  '*UnitAmount': line => line.unitPrice,
  ...empty('Discount'),
  // Sales, in its standard chart of accounts.
  '*AccountCode': () => (country === 'US' ? '400' : '200'),
  '*TaxType': ({isTaxed, invoice}) =>
    xeroRatesIn(country, invoice.taxRatePct)[isTaxed ? 0 : 1],
  TaxAmount: line => line.tax,
  ...empty('TrackingName1 TrackingOption1 TrackingName2 TrackingOption2'),
  Currency: ({invoice}) => invoice.currency,
  ...empty('BrandingTheme'),
}));
