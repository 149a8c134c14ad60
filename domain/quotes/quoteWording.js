// A quote's words, the same on the screen, in the PDF, in the email and on the customer's page.
import {isPositive} from '../money/money.js';
import {VALID_DAYS} from './standing.js';

export const quoteTitle = ({number}) =>
  number ? `Quote ${number}` : 'Draft quote';

// A draft's dates are not known until it is sent, unless they were chosen.
export const quoteDatesOf = ({issueDate, validUntil}, day) => [
  ['Issued', issueDate ? day(issueDate) : 'When sent'],
  ['Valid until', validUntil ? day(validUntil) : `${VALID_DAYS} days later`],
];

export const depositNoteOf = ({deposit, depositPct}, money) =>
  isPositive(deposit) &&
  `${money(deposit)}${depositPct ? ` (${depositPct}%)` : ''} is due before the work starts. It comes off the final invoice.`;

export const revisionNoteOf = ({frozen}) =>
  frozen?.replaces && `This replaces ${frozen.replaces}.`;

// "Signed by Dana Ruiz on Mar 9, 2027". One that the office took down may have no name.
export const answerNoteOf = ({status, answer, answeredOn}, day) => {
  if (!answer) {
    return null;
  }
  const said = status === 'accepted' ? 'Accepted' : 'Declined';
  return [
    answer.signature ? 'Signed' : said,
    !answer.recordedBy && 'online',
    answer.name && `by ${answer.name}`,
    `on ${day(answeredOn)}`,
  ]
    .filter(Boolean)
    .join(' ');
};

// Each is `[label, text]`.
export const quoteNotesOf = (quote, {money}) =>
  [
    ['Deposit', depositNoteOf(quote, money)],
    ['Revision', revisionNoteOf(quote)],
    ['Notes', quote.notes],
  ].filter(([, text]) => text);
