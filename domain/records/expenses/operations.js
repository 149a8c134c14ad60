// Recording and correcting expenses.
import {Refusal} from '../../refusals.js';
import {isOffice} from '../permissions.js';
import {needJobToRecordOn, titledBySubject} from '../sharedRules.js';

// Left behind, a receipt would be deleted with a job that it no longer belongs to.
function* moveReceipt(books, {documentId, jobId}) {
  const receipt = yield* books.find('documents', documentId);
  if (receipt?.kind === 'receipt' && receipt.jobId !== jobId) {
    const job = jobId && (yield* books.find('jobs', jobId));
    books.edit('documents', documentId, {
      jobId,
      customerId: job ? job.customerId : null,
    });
  }
}

function* link(books, expense, before = {}) {
  const isNew = name => expense[name] !== before[name];
  if (expense.jobId && isNew('jobId')) {
    yield* needJobToRecordOn(books, expense.jobId);
  }
  if (expense.documentId && isNew('documentId')) {
    yield* books.need('documents', expense.documentId);
  }
  if (expense.documentId && (isNew('jobId') || isNew('documentId'))) {
    yield* moveReceipt(books, expense);
  }
}

export function* addExpense(books, id, body) {
  const createdBy = books.member.id;
  const expense = books.add('expenses', {...body, id, createdBy});
  yield* link(books, expense);
}

// A technician is not sent the office's receipt, so cannot know what would be lost.
function* demandReplaceable(books, documentId) {
  if (isOffice(books.member)) {
    return;
  }
  const receipt = yield* books.find('documents', documentId);
  if (!receipt || !(yield* books.isVisible('documents', receipt))) {
    throw new Refusal(
      'forbidden',
      'The office has already added a receipt to this expense. Only they can replace it.',
    );
  }
}

function* update(books, id, body) {
  const before = yield* books.need('expenses', id);
  const expense = books.edit('expenses', id, body);
  if (before.documentId && expense.documentId !== before.documentId) {
    yield* demandReplaceable(books, before.documentId);
  }
  yield* link(books, expense, before);
}

export default {
  create: {run: addExpense, title: titledBySubject},
  update: {run: update},
};
