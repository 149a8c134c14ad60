// A quote's emails: the quote itself, the customer's copy once they accept, and word to the owner.
import {localWordsOf} from '../../domain/paper/localWords.js';
import {quotePaper} from '../../domain/paper/quotePaper.js';
import {
  answerNoteOf,
  depositNoteOf,
  quoteTitle,
  revisionNoteOf,
} from '../../domain/quotes/quoteWording.js';
import {recordById} from '../db/records.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {issueLink} from './links.js';

const quoteOf = ({db}, {businessId, details}) =>
  recordById(db, businessId, 'quotes', details.quoteId);

const letterWith = async (server, mail, quote) => {
  const {money, day} = localWordsOf(quote.frozen, quote.currency);
  const {status, answer, validUntil} = quote;
  const title = quoteTitle(quote);
  const link = !answer && (await issueLink(server, quote, mail.recipient));
  const letter = await customerLetter(server, mail, {
    parties: quote.frozen,
    title: status === 'accepted' ? `Accepted: ${title}` : title,
    paragraphs: [
      `${title} for ${quote.frozen.job.title} is attached.`,
      revisionNoteOf(quote),
      `Total: ${money(quote.total)}\n${answer ? answerNoteOf(quote, day) : `Valid until ${day(validUntil)}`}`,
      status !== 'declined' &&
        depositNoteOf(quote, money) &&
        `A deposit of ${depositNoteOf(quote, money)}`,
      link && `To accept or decline it, open this link:\n${link}`,
    ],
    papers: [quotePaper({quote})],
  });
  return {...letter, link};
};

const composeQuote = async (server, mail) => {
  const quote = await quoteOf(server, mail);
  return quote && !quote.replacedAt && !isReplaced(quote, mail)
    ? letterWith(server, mail, quote)
    : null;
};

const composeCopy = async (server, mail) => {
  const quote = await quoteOf(server, mail);
  return quote?.status === 'accepted' ? letterWith(server, mail, quote) : null;
};

const composeAnswered = async (server, mail) => {
  const quote = await quoteOf(server, mail);
  if (!quote) {
    return null;
  }
  const {id, number, status, frozen, answer} = quote;
  const {money, day} = localWordsOf(frozen, quote.currency);
  const customer = frozen.customer.name.replace(/\s+/g, ' ');
  const paragraphs = [
    `${quoteTitle(quote)} for ${frozen.job.title}: ${money(quote.total)}\n${answerNoteOf(quote, day)}`,
    answer.reason && `They wrote:\n${answer.reason}`,
    `${server.publicUrl}/app/quotes/${id}`,
  ];
  return {
    subject: `${customer} ${status} ${number}`,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
};

export const QUOTE_LETTERS = {
  emailQuote: {
    compose: composeQuote,
    report: reportDeliveryOn('quotes', 'quoteId'),
  },
  quoteCopy: {compose: composeCopy},
  quoteAnswered: {compose: composeAnswered},
};
