// A customer's phone number is typed freely, and stored in one form.
import {phoneOf, readPhone} from '../../contacts/phoneNumbers.js';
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

function* update(books, id, body) {
  const before = yield* books.need('customers', id);
  // A record that is written back as it was read keeps its extension.
  if (body.phoneE164 === undefined || body.phoneE164 === before.phoneE164) {
    books.edit('customers', id, body);
    return;
  }
  const {phoneE164, phoneExtension} = phoneFields(books, body.phoneE164);
  books.change('customers', id, {phoneExtension});
  books.edit('customers', id, {...body, phoneE164});
}

// A number that lost keeps its extension, so that putting it back rings the same desk.
const withLostExtension = (_books, lost, before) =>
  lost.phoneE164 === before.phoneE164 && {phoneE164: phoneOf(before)};

export default {
  create: {run: create},
  update: {run: update, lostInputs: withLostExtension},
  emailStatement,
  remind: REMIND,
};
