// The currency is locked while any money is on record.
import {isCurrency} from '../../money/currencies.js';
import {KIND_NAMES, KINDS} from '../kinds.js';

// The first release took any three letters, and such a slip can always be mended.
export const isCurrencyFixed = ({currency, currencyLocked}) =>
  currencyLocked && isCurrency(currency);

const holdsMoney = (kind, record) => !!record && KINDS[kind].holdsMoney(record);

const withEveryAmount = kind =>
  Object.fromEntries(
    Object.entries(KINDS[kind].fields)
      .filter(([, {type}]) => type === 'money')
      .map(([name]) => [name, '1.00']),
  );

const MONEY_KINDS = KIND_NAMES.filter(kind =>
  holdsMoney(kind, withEveryAmount(kind)),
);

function* isMoneyOnRecord(books) {
  // A sent invoice is kept for good, so a business that has billed needs no reads.
  if (books.business.invoiceNumberLocked) {
    return true;
  }
  // A few records mostly settle it, and all of them may be more than a write can read.
  for (const aFew of [true, false]) {
    for (const kind of MONEY_KINDS) {
      const records = yield* books.where(kind, {}, {aFew});
      if (records.some(record => holdsMoney(kind, record))) {
        return true;
      }
    }
  }
  return false;
}

export function* updateCurrencyLock(books) {
  const {changes} = books;
  const hasMoney = side =>
    changes.some(change => holdsMoney(change.kind, change[side]));
  const setLock = currencyLocked =>
    books.change('business', books.businessId, {currencyLocked});
  if (hasMoney('after')) {
    setLock(true);
  } else if (hasMoney('before')) {
    setLock(yield* isMoneyOnRecord(books));
  }
}
