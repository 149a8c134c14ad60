// Keeps each hour, expense and part to one live invoice, draft or sent.
import {isTaxable} from '../../billing/pricing.js';
import {otherBillerOf, workIdsOn} from '../../billing/unbilledWork.js';
import {fieldRefusal} from '../../refusals.js';
import {WORK_KINDS} from './workFields.js';

export function* freeWork(books, invoiceId, isKept = () => false) {
  for (const kind of WORK_KINDS) {
    for (const {id} of yield* books.where(kind, {invoiceId})) {
      if (!isKept(id)) {
        books.change(kind, id, {invoiceId: null});
      }
    }
  }
}

// An app or a program that knows nothing of `work` leaves it out. A line that keeps its words still bills it.
export const keepingWork = (before, lines) => {
  const named = workIdsOn(lines);
  const loose = before.filter(
    ({work}) => work && !work.ids.some(id => named.has(id)),
  );
  return lines.map(line => {
    const at = line.work
      ? -1
      : loose.findIndex(({description}) => description === line.description);
    return at < 0 ? line : {...line, work: loose.splice(at, 1)[0].work};
  });
};

// The same for the untaxed mark. Later apps leave it out of a taxed line too, but they send `basedOn`.
export const knowsNoTaxMarks = ({lines, basedOn}) =>
  !!lines && !basedOn?.lines && !lines.some(line => 'taxable' in line);

export const keepingTaxMarks = (before, lines) => {
  const loose = [...before];
  return lines.map(line => {
    const at = loose.findIndex(
      ({description}) => description === line.description,
    );
    return at < 0 || isTaxable(loose.splice(at, 1)[0])
      ? line
      : {...line, taxable: false};
  });
};

const NAME_LETTERS = 60;

const billedTwice = ({description}, index, where, orElse = '') =>
  fieldRefusal(
    `lines[${index}].description`,
    `“${description.split('\n')[0].slice(0, NAME_LETTERS)}” is already on ${where}. Take this line off${orElse}, so that it is not billed twice.`,
  );

const wordsFor = other =>
  other?.status === 'draft'
    ? ['another draft', ', or delete that draft']
    : [other?.number ?? 'another invoice', ', or void that invoice'];

// Marks the work that a draft's lines name, and frees what they no longer do.
// The line of work that was deleted meanwhile stays as its author saw it, on one invoice.
export function* claimWork(books, {id: invoiceId, jobId, lines}, linesBefore) {
  const claimed = new Set();
  const had = workIdsOn(linesBefore ?? []);
  // One read a kind, in place of one a record.
  for (const kind of new Set(lines.flatMap(({work}) => work?.kind ?? []))) {
    yield* books.where(kind, {jobId});
  }
  for (const [index, line] of lines.entries()) {
    for (const id of new Set(line.work?.ids)) {
      if (claimed.has(id)) {
        throw billedTwice(line, index, 'an earlier line');
      }
      claimed.add(id);
      const record = yield* books.find(line.work.kind, id);
      if (record?.invoiceId && record.invoiceId !== invoiceId) {
        const other = yield* books.find('invoices', record.invoiceId);
        throw billedTwice(line, index, ...wordsFor(other));
      }
      if (record) {
        books.change(line.work.kind, id, {invoiceId});
      } else if (!had.has(id)) {
        const naming = yield* books.where('invoices', {lines: {names: id}});
        const biller = otherBillerOf(id, invoiceId, naming);
        if (biller) {
          throw billedTwice(line, index, ...wordsFor(biller));
        }
      }
    }
  }
  if (linesBefore) {
    yield* freeWork(books, invoiceId, id => claimed.has(id));
  }
}
