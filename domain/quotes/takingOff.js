// Takes a declined quote off a draft invoice. A line does not name its quote, so it is known by its words or its figures.
import {isPositive, subtract} from '../money/money.js';
import {copiedLinesOf, summaryLinesOf} from './invoiceStart.js';

const hasWords = (line, quoted) => line.description === quoted.description;

const hasFigures = (line, quoted) =>
  ['qty', 'unitPrice'].every(key => Number(line[key]) === Number(quoted[key]));

// From the surest: as quoted, repriced, reworded.
const LIKENESSES = [
  (line, quoted) => hasWords(line, quoted) && hasFigures(line, quoted),
  hasWords,
  hasFigures,
];

// For each quote, whether it `cameAsSums`, the `found` lines and the `unfound` ones that it quoted.
// Every quote claims its own, so that one's likeness does not take another's line.
const traceQuotes = (lines, quotes) => {
  const free = new Set(lines.filter(line => !line.work));
  const traces = quotes.map(quote =>
    [copiedLinesOf, summaryLinesOf].map(linesOf => ({
      cameAsSums: linesOf === summaryLinesOf,
      found: [],
      unfound: new Set(linesOf(quote)),
    })),
  );
  const formIn = forms => forms.find(({found}) => found.length);
  for (const isAlike of LIKENESSES) {
    for (const forms of traces) {
      for (const form of forms) {
        // A quote came in one form only.
        for (const quoted of (formIn(forms) ?? form) === form
          ? form.unfound
          : []) {
          const line = [...free].find(each => isAlike(each, quoted));
          if (line) {
            free.delete(line);
            form.unfound.delete(quoted);
            form.found.push(line);
          }
        }
      }
    }
  }
  return traces.map(forms => formIn(forms) ?? forms[0]);
};

// Gives the draft's `fields` once it no longer bills `quote`, and the words of the quote's
// lines that are `unfound`: deleted, or both reworded and repriced. `quotes` are the job's.
export const withQuoteRemoved = (draft, quote, quotes) => {
  const staying = quotes.filter(
    ({id}) => id !== quote.id && draft.quoteIds.includes(id),
  );
  const {cameAsSums, found, unfound} = traceQuotes(draft.lines, [
    ...staying,
    quote,
  ]).at(-1);
  const discount =
    draft.discountAmount &&
    subtract(draft.discountAmount, cameAsSums ? 0 : quote.discount);
  return {
    fields: {
      lines: draft.lines.filter(line => !found.includes(line)),
      discountAmount: discount && isPositive(discount) ? discount : null,
      quoteIds: draft.quoteIds.filter(id => id !== quote.id),
    },
    unfound: [...unfound].map(({description}) => description.split('\n')[0]),
  };
};
