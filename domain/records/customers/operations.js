// A customer's phone number is typed freely, and stored in one form.
import {totalsOf} from '../../billing/pricing.js';
import {formatPhone, readPhone} from '../../contacts/phoneNumbers.js';
import {emailStatement} from './statement.js';
import {REMIND} from './reminding.js';

const phoneFields = (books, typed) => {
  const {number = null, extension = null} = typed
    ? readPhone(typed, books.business.country, 'phoneE164')
    : {};
  return {phoneE164: number, phoneExtension: extension};
};

function* create(books, id, body) {
  books.add('customers', {id, ...body, ...phoneFields(books, body.phoneE164)});
}

// Their turns may be emailed with nobody looking.
function* exemptContracts(books, customerId) {
  for (const repeat of yield* books.where('repeatingInvoices', {customerId})) {
    const {tax, total} = totalsOf({...repeat, taxRatePct: '0'});
    books.change('repeatingInvoices', repeat.id, {taxRatePct: '0', tax, total});
  }
}

function* update(books, id, body) {
  const before = yield* books.need('customers', id);
  if (body.taxExempt && !before.taxExempt) {
    yield* exemptContracts(books, id);
  }
  // A record that is written back as it was read keeps its extension.
  if (body.phoneE164 === undefined || body.phoneE164 === before.phoneE164) {
    books.edit('customers', id, body);
    return;
  }
  const {phoneE164, phoneExtension} = phoneFields(books, body.phoneE164);
  books.edit('customers', id, {...body, phoneE164});
  books.change('customers', id, {phoneExtension});
}

// One that lost only to an extension must not read as written back, or putting it back would keep that.
const withoutExtension = (books, lost, {id}) =>
  lost.phoneE164 &&
  lost.phoneE164 === books.peek('customers', id).phoneE164 && {
    phoneE164: formatPhone(lost.phoneE164, books.business.country),
  };

export default {
  create: {run: create},
  update: {run: update, lostInputs: withoutExtension},
  emailStatement,
  remind: REMIND,
};
