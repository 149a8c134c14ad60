// What each kind of import says, and where its records are found afterwards.
import {IMPORT_KINDS} from '~domain/imports/importKinds';
import {countOf} from '~utils/countOf';

export const ABOUT = {
  customers: {
    columns: 'A name for each, with any phone, email, addresses and notes.',
    from: 'Exports from Jobber, Housecall Pro, QuickBooks, Google Contacts and Outlook work as they are.',
    screen: 'Customers',
  },
  'price-items': {
    columns:
      'A name and a price for each, with any description and whether it is taxed.',
    from: 'Items that are already in your price list stay as they are.',
    screen: 'PriceList',
  },
  invoices: {
    columns: 'A number, a customer, the dates and the balance for each.',
    from: 'They keep their numbers, and add no revenue until they are paid. Import your customers too, so that these can be emailed.',
    screen: 'Invoices',
  },
};

export const countedAs = (kind, count) =>
  countOf(count, IMPORT_KINDS[kind].noun);

// A file of customers who are all here already may still bring sites and details.
export const additionsOf = ({kind, added, records}) =>
  added ? countedAs(kind, added) : countOf(records, 'update');
