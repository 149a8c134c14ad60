// Adding, editing and deleting customers.
import {toE164} from '../../contacts/phoneNumbers.js';
import {Refusal} from '../../refusals.js';
import {customerSchema, deletionSchema} from '../../schemas/work.js';
import {removeDocument} from '../documents/operations.js';
import {demandPartsSeen} from '../sharedRules.js';

const withPhoneRead = (books, body) =>
  body.phoneE164
    ? {
        ...body,
        phoneE164: toE164(body.phoneE164, books.business.country, 'phoneE164'),
      }
    : body;

function* create(books, id, body) {
  books.add('customers', {id, notes: '', ...withPhoneRead(books, body)});
}

function* update(books, id, body) {
  yield* books.need('customers', id);
  books.edit('customers', id, withPhoneRead(books, body));
}

export const whyCustomerStays = (name, kind) =>
  `${name} has ${kind}, so they cannot be deleted. Archive them instead.`;

function* remove(books, id, body) {
  const {name} = yield* books.need('customers', id);
  for (const kind of ['jobs', 'invoices']) {
    if ((yield* books.where(kind, {customerId: id})).length) {
      throw new Refusal('delete_blocked', whyCustomerStays(name, kind));
    }
  }
  const documents = yield* books.where('documents', {customerId: id});
  demandPartsSeen(name, documents, body);
  for (const document of documents) {
    yield* removeDocument(books, document.id);
  }
  books.remove('customers', id);
}

export const customerOperations = {
  create: {ability: 'runJobs', schema: customerSchema, run: create},
  update: {ability: 'runJobs', schema: customerSchema, run: update},
  delete: {ability: 'runJobs', schema: deletionSchema, run: remove},
};
