// What a paper is made of. A paper is plain data, which ../pdf/drawPaper.js turns into a PDF.
import {
  businessDetailsOf,
  customerDetailsOf,
  sumRowsOf,
  untaxedNoteOf,
} from '../billing/invoiceWording.js';
import {safeFileName} from '../documents/fileNames.js';

// `heading` is the word at its top right, `title` names it, and `stamp` is a word such as DRAFT.
// Sections that are not there may be left in as null or false.
export const paperOf = ({parties, heading, title, number, stamp}, sections) => {
  const {business, customer} = parties;
  return {
    heading,
    title,
    stamp: stamp || null,
    fileName: safeFileName(`${title} ${customer.name}.pdf`),
    footer: [stamp, number, business.name].filter(Boolean).join(' · '),
    business: {
      name: business.name,
      details: businessDetailsOf(parties),
      country: business.country,
      logoId: business.logoId ?? null,
    },
    sections: sections.filter(Boolean),
  };
};

// Up to four `[label, value]`, side by side under the letterhead. A stamp takes the last place.
export const facts = pairs => ({type: 'facts', pairs: pairs.filter(Boolean)});

// The customer, and the job if there is one.
export const addressees = (parties, label) => ({
  type: 'columns',
  columns: [
    [label, parties.customer.name, customerDetailsOf(parties)],
    parties.job && ['Job', parties.job.title, parties.job.address],
  ].filter(Boolean),
});

// The column at `wide` wraps, and the others are as wide as their longest text. Those after it hold
// figures. A cell of the wide column may be `[text, remark]`.
export const table = (titles, rows, {wide = 0} = {}) => ({
  type: 'table',
  titles,
  rows,
  wide,
});

export const lineTable = (bill, {money}) =>
  table(
    ['Description', 'Qty', 'Unit price', 'Amount'],
    bill.lines.map(line => [
      [line.description, untaxedNoteOf(line, bill)],
      line.qty,
      money(line.unitPrice, 4),
      money(line.lineTotal),
    ]),
  );

// Each row is `[label, figure, isStrong]`. The last one is set large, on a band.
export const sums = rows => ({type: 'sums', rows: rows.filter(Boolean)});

// From an invoice's or a quote's subtotal down to its tax.
export const priceRows = (bill, words) =>
  sumRowsOf(bill, words).map(({label, amount}) => [label, words.money(amount)]);

// It is a `path` in the signature pad's box, or the `pictureId` of a document. `summary` is what was
// signed for, and `caption` says who signed, and when.
export const signature = (label, signed) => ({
  type: 'signature',
  label,
  ...signed,
});

// Each item is `{text, remark}`, with `isTicked` for a box beside it.
export const list = (heading, items) =>
  items.length > 0 && {type: 'list', heading, items};

// Each item is `{id, text, remark}`, where `id` is a document's.
export const photos = (heading, items) =>
  items.length > 0 && {type: 'photos', heading, items};

export const photoIdsOf = ({sections}) =>
  sections
    .filter(({type}) => type === 'photos')
    .flatMap(({items}) => items.map(({id}) => id));

export const pictureIdsOf = paper => [
  ...photoIdsOf(paper),
  ...paper.sections.map(({pictureId}) => pictureId).filter(Boolean),
];

export const note = (label, text) => text && {type: 'note', label, text};
