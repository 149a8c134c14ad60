// Adding, editing, moving and deleting documents.
import {dayOf} from '../../calendar/calendar.js';
import {demandAsSigned} from '../../documents/signatures.js';
import {fieldRefusal} from '../../refusals.js';
import {idField} from '../../schemas/fields.js';
import {notFound} from '../books.js';
import {addExpense} from '../expenses/operations.js';
import {day, nested, text} from '../fieldTypes.js';
import {KINDS, readOnlyFieldsOf} from '../kinds.js';
import {removeRecord} from '../links.js';
import {demand} from '../permissions.js';
import {
  demandAuthor,
  derivedId,
  needJobToRecordOn,
  titledBySubject,
} from '../sharedRules.js';

// A document on a job belongs to that job's customer.
function* file(books, {id, jobId, customerId}) {
  if (jobId) {
    const job = yield* needJobToRecordOn(books, jobId);
    books.change('documents', id, {customerId: job.customerId});
  } else if (customerId) {
    demand(books.member, 'runJobs');
    yield* books.need('customers', customerId);
  }
}

function* addReceiptExpense(books, document, expense) {
  if (document.kind !== 'receipt') {
    throw fieldRefusal('expense', 'Only a receipt has an expense.');
  }
  const id = expense.id ?? derivedId(document.id, 'expense');
  if (yield* books.find('expenses', id)) {
    throw fieldRefusal('expense.id', 'Another expense has that id.');
  }
  yield* addExpense(books, id, {
    ...expense,
    date: expense.date ?? dayOf(books.at, books.business.timeZone),
    jobId: document.jobId,
    documentId: document.id,
  });
}

function* create(books, id, {expense, ...body}) {
  if (body.officeOnly) {
    demand(books.member, 'runJobs');
  }
  const isNote = body.kind === 'note';
  const document = books.add('documents', {
    id,
    ...body,
    ...(isNote && {mimeType: 'text/plain'}),
    uploadState: isNote ? 'uploaded' : 'pending',
    createdBy: books.member.id,
  });
  yield* file(books, document);
  if (expense) {
    yield* addReceiptExpense(books, document, expense);
  }
}

function* needOwnDocument(books, id) {
  const document = yield* books.need('documents', id);
  demandAuthor(books, document);
  return document;
}

// Its creator may send a document's file even after losing sight of the document.
export const demandUploader = (member, document) => {
  if (document.createdBy !== member.id) {
    demand(member, 'runJobs');
  }
  if (document.kind === 'note') {
    throw fieldRefusal('file', 'A note has no file.');
  }
};

// The same bytes again are a repeat. Other bytes never take their place.
export function* attachFile(books, id, stored) {
  const document = yield* books.find('documents', id);
  if (!document) {
    throw notFound('documents', books.member);
  }
  demandUploader(books.member, document);
  if (document.checksum && document.checksum !== stored.checksum) {
    throw fieldRefusal(
      'file',
      document.storageKey
        ? 'This document already has a different file. Add a new document.'
        : 'The file was damaged on the way. Send it again.',
    );
  }
  books.change('documents', id, {...stored, uploadState: 'uploaded'});
}

function* update(books, id, {uploadState, ...body}) {
  const before = yield* needOwnDocument(books, id);
  if (uploadState && before.uploadState !== 'uploaded') {
    if (uploadState === 'uploaded') {
      throw fieldRefusal(
        'uploadState',
        'Only the arrival of its file makes a document uploaded.',
      );
    }
    books.change('documents', id, {uploadState});
  }
  const document = books.edit('documents', id, body);
  demandAsSigned(before, document);
  if (document.officeOnly !== before.officeOnly) {
    demand(books.member, 'runJobs');
  }
  const moved = document.jobId !== before.jobId;
  if (moved || document.customerId !== before.customerId) {
    yield* file(books, document);
  }
  if (moved) {
    for (const expense of yield* books.where('expenses', {documentId: id})) {
      books.edit('expenses', expense.id, {jobId: document.jobId});
    }
  }
}

function* remove(books, id) {
  yield* needOwnDocument(books, id);
  yield* removeRecord(books, 'documents', id);
}

const {amount, category, note} = KINDS.expenses.fields;

// A receipt may bring its expense, which takes the receipt's job.
const receiptExpense = nested(
  {
    id: text({label: false, schema: idField()}),
    amount,
    date: day({label: 'Date'}),
    category,
    note,
  },
  readOnlyFieldsOf('expenses'),
);

export default {
  create: {
    inputs: {expense: receiptExpense},
    run: create,
    title: titledBySubject,
  },
  update: {run: update},
  delete: {run: remove},
};
