// Search that ignores case, accents, punctuation and how a phone number is written.
import {KINDS} from '../records/kinds.js';

// A phone's keyboard curls quotation marks as they are typed.
const SIMPLER = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  ı: 'i',
  œ: 'oe',
  ς: 'σ',
};

const BEYOND_ASCII = /[^\0-\x7f]/;

// Accents come apart from their letters, and are dropped.
const simplified = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f‘’“”łøđßæıœς]/g, sign => SIMPLER[sign] ?? '');

export const fold = text => {
  const lower = text.toLowerCase();
  return BEYOND_ASCII.test(lower) ? simplified(lower) : lower;
};

// A whole number outside North America, from after its country code.
const NATIONAL_PART =
  /^\+(?:7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|[2-9]\d\d)(\d+)$/gm;
const MAY_BE_ABROAD = /\+[2-9]/;

const joinedWords = text =>
  text.includes("'") || text.includes('-')
    ? text
        .split(/\s/)
        .filter(word => /['-]/.test(word))
        .map(word => `\n${word.replace(/['-]/g, '')}`)
        .join('')
    : '';

const dialledNumbers = text =>
  MAY_BE_ABROAD.test(text)
    ? [...text.matchAll(NATIONAL_PART)]
        .map(([, national]) => `\n0${national}`)
        .join('')
    : '';

// O'Neil and Mei-Ling are also found as oneil and meiling, and +44 20 as 020.
// A first search makes this for every customer, so a step that can add nothing is skipped.
export const searchableText = parts => {
  const text = fold(parts.filter(Boolean).join('\n'));
  return text + joinedWords(text) + dialledNumbers(text);
};

export const isSearchable = kind => KINDS[kind].searchedFields.length > 0;

export const makeSearchText = (kind, record) => {
  const {searchedFields, fields} = KINDS[kind];
  const parts = [];
  for (const name of searchedFields) {
    const value = record[name];
    const {search} = fields[name];
    if (value && search !== true) {
      parts.push(...[search(value)].flat());
    } else {
      parts.push(value);
    }
  }
  return searchableText(parts);
};

const folded = new WeakMap();

export const searchTextOf = (kind, record) => {
  let text = folded.get(record);
  if (text === undefined) {
    text = makeSearchText(kind, record);
    folded.set(record, text);
  }
  return text;
};

const NATIONAL_DIGITS = 10;
// A shorter run of digits is only part of a number.
export const LOCAL_NUMBER_DIGITS = 7;
// Four digits alone, such as 0012, are the end of a number.
const DIALLED_ABROAD = /^(?=\d{5})(?:00|011)(\d+)$/;

const digitsIn = text => text.replace(/\(0\)|\D/g, '');

// The digits to look for when a text could be part of a phone number, else null.
// A stored number lacks dialling prefixes, such as 0, 8 and 011, but the 0 of 0142 is its own.
export const phoneDigitsOf = text => {
  const typed = digitsIn(text);
  const bare = typed.replace(/^0+/, '');
  const digits = bare.length < LOCAL_NUMBER_DIGITS ? typed : bare;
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
  if (digits) {
    const abroad = DIALLED_ABROAD.exec(digitsIn(query));
    return [wordsOf(typed), [digits], ...(abroad ? [[`+${abroad[1]}`]] : [])];
  }
  return bare !== typed && wordsOf(bare).length
    ? [wordsOf(typed), wordsOf(bare)]
    : [wordsOf(typed)];
};

// It runs for each record at each key. With no compiler, counted loops cost far less than callbacks.
export const matchesQuery = (readings, text) => {
  for (let reading = 0; reading < readings.length; reading += 1) {
    const words = readings[reading];
    let found = 0;
    while (found < words.length && text.includes(words[found])) {
      found += 1;
    }
    if (found === words.length) {
      return true;
    }
  }
  return false;
};

// Whether only texts that match the `earlier` readings can match these.
export const narrows = (readings, earlier) =>
  readings.every(words =>
    earlier.some(parts =>
      parts.every(part => words.some(word => word.includes(part))),
    ),
  );
