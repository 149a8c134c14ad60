// An invoice and its corrections are versions of one bill, of which one may be live.
import {isUnpaid} from './invoicing.js';

// An invoice, the one that it corrects, and so on back to the first among `invoices`.
export const lineageOf = (invoice, invoices) => {
  const lineage = [];
  const correctedBy = ({correctsInvoiceId}) =>
    correctsInvoiceId && invoices.find(({id}) => id === correctsInvoiceId);
  let next = invoice;
  while (next && !lineage.includes(next)) {
    lineage.push(next);
    next = correctedBy(next);
  }
  return lineage;
};

export const originalOf = (invoice, invoices) =>
  lineageOf(invoice, invoices).at(-1);

const areOneBill = (one, other, invoices) =>
  originalOf(one, invoices).id === originalOf(other, invoices).id;

// The drafts and sent invoices that stand in its place, however many corrections on.
// Only an earlier release could leave more than one.
export const replacementsOf = (invoice, invoices) => {
  const earlier = lineageOf(invoice, invoices).map(({id}) => id);
  return invoices.filter(
    other =>
      other.correctsInvoiceId &&
      other.status !== 'void' &&
      !earlier.includes(other.id) &&
      areOneBill(invoice, other, invoices),
  );
};

const COPIED =
  `jobId lines taxRatePct notes discountPct discountAmount depositPct depositAmount
  quoteIds deductedIds`.split(/\s+/);

// What a copy of an invoice or a quote starts with. What is unused is left out, so
// that the copy of a plain invoice suits any server.
export const copiedFieldsOf = bill =>
  Object.fromEntries(
    COPIED.filter(name => bill[name]?.length).map(name => [name, bill[name]]),
  );

// For a new draft made from an invoice that was sent meanwhile. A correction's copy stays a version of that bill.
export const linkForCopyOf = ({id, correctsInvoiceId}) =>
  correctsInvoiceId && {correctsInvoiceId: id};

// A payment stays with its customer, unless the bill itself went to someone else.
export const mayMovePayment = (source, target, invoices) =>
  source.customerId === target.customerId ||
  (source.status === 'void' && areOneBill(source, target, invoices));

export const invoicesToMoveTo = (source, invoices) =>
  invoices.filter(
    target =>
      isUnpaid(target) &&
      target.id !== source.id &&
      mayMovePayment(source, target, invoices),
  );

// The void invoices whose payments a draft may take over when it is sent.
export const voidsBehind = (draft, invoices) =>
  invoices.filter(
    other =>
      other.status === 'void' &&
      ((other.customerId === draft.customerId && other.jobId === draft.jobId) ||
        areOneBill(other, draft, invoices)),
  );
