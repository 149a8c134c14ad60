// Keeps a void invoice to one live replacement, so that nobody is billed twice.
import {originalOf, replacementsOf} from '../../billing/corrections.js';
import {isBilled} from '../../billing/invoicing.js';
import {Refusal} from '../../refusals.js';

// An invoice and all that corrections link it to, either way.
export function* versionsOf(books, invoice) {
  const found = new Map([[invoice.id, invoice]]);
  for (const {id, correctsInvoiceId} of found.values()) {
    const linked = [
      correctsInvoiceId && (yield* books.find('invoices', correctsInvoiceId)),
      ...(yield* books.where('invoices', {correctsInvoiceId: id})),
    ];
    linked.filter(Boolean).forEach(each => found.set(each.id, each));
  }
  return [...found.values()];
}

const refusalFor = (original, replacement) => {
  const name = original.number ?? 'That invoice';
  return new Refusal(
    'invoice_locked',
    replacement.status === 'draft'
      ? `${name} is already being corrected in a draft. Use that draft, or delete it first.`
      : `${name} is already replaced by ${replacement.number ?? 'an invoice that is waiting to send'}. To use your version instead, void that one first.`,
  );
};

function* demandNoRival(books, draft, isRival) {
  if (draft.correctsInvoiceId) {
    const versions = yield* versionsOf(books, draft);
    const rival = replacementsOf(draft, versions).find(isRival);
    if (rival) {
      throw refusalFor(originalOf(draft, versions), rival);
    }
  }
}

export const demandOnlyReplacement = (books, draft) =>
  demandNoRival(books, draft, () => true);

// An earlier release could leave two drafts. The first to be sent stands.
export const demandNoneSentInstead = (books, draft) =>
  demandNoRival(books, draft, isBilled);

// The customer is told which of their invoices this one takes the place of: the last they had.
export function* numberReplacedBy(books, draft) {
  const versions = draft.correctsInvoiceId
    ? yield* versionsOf(books, draft)
    : [];
  return versions
    .filter(old => old.status === 'void' && old.customerId === draft.customerId)
    .sort((a, b) => (a.sentAt < b.sentAt ? -1 : 1))
    .pop()?.number;
}
