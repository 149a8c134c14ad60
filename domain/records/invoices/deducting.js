// Keeps what a final invoice takes off true: nothing is taken off twice, or after it is void.
import {
  invoicedBeforeOf,
  ownTotalsOf,
  standingFor,
} from '../../billing/invoicedBefore.js';
import {takerOf} from '../../billing/invoicing.js';
import {netOf} from '../../billing/pricing.js';
import {compareAmounts, ZERO} from '../../money/money.js';
import {partBillsAmong} from '../../quotes/invoiceStart.js';
import {fieldRefusal, Refusal} from '../../refusals.js';

const nameOf = ({number}) => number ?? 'An invoice that is waiting to send';

// Imported invoices have no job, and nothing to do with each other.
function* invoicesOnJob(books, jobId) {
  return jobId ? yield* books.where('invoices', {jobId}) : [];
}

const takeOff = (books, draft, invoices) => {
  const invoicedBefore = invoicedBeforeOf(draft.deductedIds, invoices);
  const {tax, total} = ownTotalsOf({...draft, invoicedBefore});
  const own = {invoicedBefore, tax, total, balance: total};
  return books.change('invoices', draft.id, own);
};

const demandSomethingLeft = draft => {
  if ([draft.total, netOf(draft)].some(sum => compareAmounts(sum, ZERO) < 0)) {
    throw fieldRefusal(
      'lines',
      'More was invoiced before than these lines come to. List the whole work, or take off less.',
    );
  }
};

// Call it on a draft that has just been priced. It gives the draft.
export function* deductEarlier(books, priced, edits) {
  if (!priced.deductedIds.length && !priced.invoicedBefore.length) {
    return priced;
  }
  const invoices = yield* books.where('invoices', {jobId: priced.jobId});
  const isEarlier = id =>
    invoices.some(each => each.id === id && each.status !== 'draft');
  if (edits.deductedIds && !edits.deductedIds.every(isEarlier)) {
    throw fieldRefusal(
      'deductedIds',
      'Only sent invoices of the same job can be taken off.',
    );
  }
  const draft = takeOff(books, priced, invoices);
  demandSomethingLeft(draft);
  return draft;
}

// For when an invoice has been sent, voided or returned. A final invoice that was drafted before
// a deposit went takes that off too.
export function* refreshDeductions(books, {id, jobId}) {
  const invoices = yield* invoicesOnJob(books, jobId);
  const drafts = invoices.filter(
    ({status, quoteIds, deductedIds}) =>
      status === 'draft' && quoteIds.length + deductedIds.length > 0,
  );
  const quotes = drafts.length ? yield* books.where('quotes', {jobId}) : [];
  const added = partBillsAmong(quotes, invoices).find(each => each.id === id);
  for (const {id: draftId, deductedIds} of drafts) {
    const isNew = added && !standingFor(deductedIds, invoices).includes(added);
    const ids = isNew ? [...deductedIds, id] : deductedIds;
    const draft = books.change('invoices', draftId, {deductedIds: ids});
    takeOff(books, draft, invoices);
  }
}

export function* demandDeductible(books, draft) {
  if (!draft.deductedIds.length) {
    return;
  }
  demandSomethingLeft(draft);
  const invoices = yield* books.where('invoices', {jobId: draft.jobId});
  const named = standingFor(draft.deductedIds, invoices);
  const others = invoices.filter(invoice => !named.includes(invoice));
  for (const earlier of named.filter(({id}) => id !== draft.id)) {
    const taker = takerOf(earlier, others);
    if (earlier.status === 'draft') {
      throw new Refusal(
        'invoice_locked',
        'An invoice that this one takes off is being corrected. Send or delete that draft first.',
      );
    }
    if (taker) {
      throw new Refusal(
        'invoice_locked',
        `${nameOf(taker)} already bills the rest of this work. Void that one first, so that nobody is billed twice.`,
      );
    }
  }
}

export function* demandNotTakenOff(books, invoice) {
  const invoices = yield* invoicesOnJob(books, invoice.jobId);
  const taker = takerOf(invoice, invoices);
  if (taker) {
    throw new Refusal(
      'invoice_locked',
      `${nameOf(taker)} takes this invoice off its price. Void that one first.`,
    );
  }
}
