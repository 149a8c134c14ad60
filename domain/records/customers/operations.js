// A customer's phone number is typed freely, and stored in one form.
import {toE164} from '../../contacts/phoneNumbers.js';

const withPhoneRead = (books, body) =>
  body.phoneE164
    ? {
        ...body,
        phoneE164: toE164(body.phoneE164, books.business.country, 'phoneE164'),
      }
    : body;

function* create(books, id, body) {
  books.add('customers', {id, ...withPhoneRead(books, body)});
}

function* update(books, id, body) {
  yield* books.need('customers', id);
  books.edit('customers', id, withPhoneRead(books, body));
}

export default {create: {run: create}, update: {run: update}};
