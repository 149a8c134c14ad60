// What a quote's PDF says.
import {partiesOf} from '../billing/invoicing.js';
import {
  answerNoteOf,
  quoteDatesOf,
  quoteNotesOf,
  quoteTitle,
} from '../quotes/quoteWording.js';
import {localWordsOf} from './localWords.js';
import {
  addressees,
  facts,
  lineTable,
  note,
  paperOf,
  priceRows,
  signature,
  sums,
} from './sections.js';

const stampOf = ({status, number, replacedAt}) =>
  (!number && 'DRAFT') ||
  (replacedAt && 'REPLACED') ||
  (status !== 'sent' && status.toUpperCase());

const answerOn = (quote, {day}) => {
  const caption = answerNoteOf(quote, day);
  return quote.answer?.signature
    ? signature('Accepted', {path: quote.answer.signature, caption})
    : note('Answer', caption);
};

// `records` is `{quote, business, customer, job}`; the last three matter only for a draft.
export const quotePaper = records => {
  const {quote} = records;
  const parties = quote.frozen ?? partiesOf(records);
  const words = localWordsOf(parties, quote.currency);
  return paperOf(
    {
      parties,
      heading: 'Quote',
      title: quoteTitle(quote),
      number: quote.number,
      stamp: stampOf(quote),
    },
    [
      facts([
        ['Number', quote.number ?? 'To follow'],
        ...quoteDatesOf(quote, words.day),
      ]),
      addressees(parties, 'For'),
      lineTable(quote, words),
      sums([...priceRows(quote, words), ['Total', words.money(quote.total)]]),
      ...quoteNotesOf(quote, words).map(([label, text]) => note(label, text)),
      answerOn(quote, words),
    ],
  );
};
