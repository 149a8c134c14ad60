// Where a quote stands.
import {netOf} from '../billing/pricing.js';
import {sumAmounts} from '../money/money.js';

export const VALID_DAYS = 30;

export const QUOTE_STATUS_NAMES = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
};

export const isAccepted = quote => quote.status === 'accepted';

// Its status, or what has overtaken it: `replaced` or `expired`. It holds through its last day.
export const stateOf = ({status, replacedAt, validUntil}, today) => {
  if (replacedAt) {
    return 'replaced';
  }
  return status === 'sent' && validUntil < today ? 'expired' : status;
};

export const isUnanswered = ({status, replacedAt}) =>
  status === 'sent' && !replacedAt;

// What a job is quoted at: after discount and before tax.
export const agreedOf = quotes =>
  sumAmounts(quotes.filter(isAccepted).map(netOf));

export const oldestFirst = quotes =>
  [...quotes].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));

export const revisionOf = (quote, quotes) =>
  quotes.find(({revisesQuoteId}) => revisesQuoteId === quote.id);

export const formatQuoteNumber = sequence =>
  `Q-${String(sequence).padStart(4, '0')}`;

// Null for anything but a number as formatQuoteNumber writes it.
export const sequenceOfQuoteNumber = number =>
  Number(/^Q-(\d{4}|[1-9]\d{4,8})$/.exec(number)?.[1]) || null;
