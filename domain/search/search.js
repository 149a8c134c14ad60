// Search that ignores case, accents, punctuation and how a phone number is written.
import {KINDS} from '../records/kinds.js';

const UNACCENTED = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  ı: 'i',
  œ: 'oe',
  ς: 'σ',
};

// A phone's keyboard curls quotation marks as they are typed.
export const fold = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[łøđßæıœς]/g, letter => UNACCENTED[letter]);

// O'Neil and Mei-Ling are also found as oneil and meiling.
export const searchableText = parts => {
  const text = fold(parts.filter(Boolean).join('\n'));
  const joined = text
    .split(/\s/)
    .filter(word => /['-]/.test(word))
    .map(word => word.replace(/['-]/g, ''));
  return [text, ...joined].join('\n');
};

export const isSearchable = kind => KINDS[kind].searchedFields.length > 0;

const searchedParts = (kind, record) =>
  KINDS[kind].searchedFields.flatMap(name => {
    const {search} = KINDS[kind].fields[name];
    return record[name] && search !== true
      ? search(record[name])
      : record[name];
  });

const folded = new WeakMap();

export const searchTextOf = (kind, record) => {
  if (!folded.has(record)) {
    folded.set(record, searchableText(searchedParts(kind, record)));
  }
  return folded.get(record);
};

const NATIONAL_DIGITS = 10;

// The digits to look for when a text could be part of a phone number, else null.
// A stored number lacks dialling prefixes, such as 0, 8 and 011.
export const phoneDigitsOf = text => {
  const digits = text.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  // A number copied from a contact brings invisible direction marks and odd hyphens.
  if (
    digits.length < 3 ||
    /[^\d\s()+./\u200e-\u2015\u202a-\u202e-]/.test(text)
  ) {
    return null;
  }
  return text.includes('+') ? digits : digits.slice(-NATIONAL_DIGITS);
};

const wordsOf = text => text.split(/\s+/).filter(Boolean);

// A text matches when it holds every word of any one reading of the query.
export const readQuery = query => {
  const typed = fold(query);
  const bare = typed.replace(/['-]/g, '').replace(/[,"#()]|\.(?!\S)/g, ' ');
  const digits = phoneDigitsOf(query);
  const looser = digits ? [digits] : wordsOf(bare);
  return looser.length && (digits || bare !== typed)
    ? [wordsOf(typed), looser]
    : [wordsOf(typed)];
};

export const matchesQuery = (readings, text) =>
  readings.some(words => words.every(word => text.includes(word)));
