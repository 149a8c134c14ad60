// Keeps an invoice or a quote small enough to send, store and print.
import {LIMITS} from '../limits.js';

const spelled = number => number.toLocaleString('en-US');

const faultOf = lines => {
  const words = lines.map(line => line?.description ?? '');
  const text = words.filter(each => typeof each === 'string').join('');
  if (text.length > LIMITS.invoiceCharacters) {
    return `The lines may hold ${spelled(LIMITS.invoiceCharacters)} characters in all. Shorten them, or attach the detail as a document.`;
  }
  return (
    text.match(/\r\n|[\n-\r\u0085\u2028\u2029]/g)?.length >
      LIMITS.invoiceLineBreaks &&
    `The lines may hold ${spelled(LIMITS.invoiceLineBreaks)} line breaks in all. Shorten them, or attach the detail as a document.`
  );
};

// `list` is the schema of a list of lines, each with a `description`.
export const withinLineSizes = list =>
  list.test((lines, {createError}) => {
    const message = Array.isArray(lines) && faultOf(lines);
    return !message || createError({message});
  });
