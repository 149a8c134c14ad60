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
