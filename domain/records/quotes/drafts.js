// Writing, changing and deleting a quote that has not been sent.
import {compareAmounts, formatMoney} from '../../money/money.js';
import {depositOf} from '../../quotes/deposits.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {keepOneForm, reprice} from '../invoices/repricing.js';
import {removeRecord} from '../links.js';

const PRICED = {kind: 'quotes', parentKey: 'quoteId'};

function* completeDraft(books, id, edits) {
  keepOneForm(books, {kind: 'quotes', id, of: 'deposit'}, edits);
  const draft = yield* reprice(books, PRICED, id, edits);
  if (compareAmounts(draft.depositAmount ?? 0, draft.total) > 0) {
    throw fieldRefusal(
      'depositAmount',
      `The deposit is more than the total of ${formatMoney(draft.total, draft.currency)}.`,
    );
  }
  if (draft.revisesQuoteId) {
    const revised = yield* books.need('quotes', draft.revisesQuoteId);
    if (revised.status === 'draft' || revised.jobId !== draft.jobId) {
      throw fieldRefusal(
        'jobId',
        'A revision replaces a sent quote of the same job.',
      );
    }
  }
  books.change('quotes', id, {deposit: depositOf(draft)});
}

function* needDraft(books, id) {
  const {status, number} = yield* books.need('quotes', id);
  if (status !== 'draft') {
    throw new Refusal(
      'invoice_locked',
      `${number ?? 'This quote'} has been sent, so it cannot be changed. Revise it instead.`,
    );
  }
}

export function* create(books, id, body) {
  books.add('quotes', {id, ...body});
  yield* completeDraft(books, id, body);
}

export function* update(books, id, edits) {
  yield* needDraft(books, id);
  books.edit('quotes', id, edits);
  yield* completeDraft(books, id, edits);
}

export function* remove(books, id) {
  yield* needDraft(books, id);
  yield* removeRecord(books, 'quotes', id);
}
