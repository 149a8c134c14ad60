// Records in a contractor's words: "payment of $40.00 on INV-0007 from Dana Ruiz".
import {KINDS} from './kinds.js';

export const joinParts = parts => parts.filter(Boolean).join(' ');

// The fields that are enough to name a record once it is gone.
export const namingFieldsOf = (kind, record = {}) =>
  Object.fromEntries(
    KINDS[kind].namedBy
      .filter(field => record[field])
      .map(field => [field, record[field]]),
  );

// What a kind's `describe` and an operation's `title` are given to speak with.
// `find(kind, id)` gives a record's naming fields, and `money` writes an amount.
export const wordsWith = ({find, money}) => {
  const words = {
    find,
    money,
    ofAmount: amount => amount && `of ${money(amount)}`,
    forJob: jobId => {
      const {title} = find('jobs', jobId);
      return title && `for ${title}`;
    },
    subjectOf: (kind, record) => joinParts(KINDS[kind].describe(record, words)),
  };
  return words;
};
