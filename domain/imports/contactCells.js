// Reads a row's phone numbers, email addresses and postal addresses.
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {
  addressesIn,
  addressListFault,
  MOST_ADDRESSES,
  readAddressList,
} from '../contacts/emailLists.js';
import {LIMITS} from '../limits.js';
import {fold} from '../search/search.js';
import {plainDigits} from './cells.js';
import {nameKeyOf} from './directory.js';
import {NUMBERED_LINE} from './headings.js';

const BETWEEN_PHONES =
  /:::|[;\n|]|,(?!\s*(?:ext|x))|(?<=\d{4})\s*(?:\/|\bor\b)\s*(?=[(+\d].{9})|\s(?=[a-z]{3,}:)(?!ext)/i;
const PHONE_LABEL = /^(?:phone|tel|mobile|cell|home|work|main)\s*:\s*/i;
const ONLY_A_NUMBER = /^[^\p{L}]+(?:(?:x|ext|extension)[^\p{L}]+)?$/iu;

const piecesOf = (values, between) =>
  values.flatMap(({column, text}) =>
    text
      .split(between)
      .map(piece => ({column, text: piece.trim()}))
      .filter(piece => piece.text),
  );

// The first whole number, as `{phoneE164, phoneExtension}`. The others go to `leftovers`.
export const phoneIn = (values, country, leftovers) => {
  let found = {phoneE164: null, phoneExtension: null};
  const cells = values.map(value => ({
    ...value,
    text: plainDigits(value.text),
  }));
  for (const value of piecesOf(cells, BETWEEN_PHONES)) {
    const text = value.text.replace(PHONE_LABEL, '');
    const parsed = parsePhoneNumberFromString(text, country);
    // 2.02555E+09 is a number that a spreadsheet has rounded.
    if (!parsed?.isPossible() || /\dE\+/i.test(text) || /^fax/i.test(text)) {
      leftovers.keep(value, 'is not a whole phone number');
    } else if (!found.phoneE164) {
      found = {phoneE164: parsed.number, phoneExtension: parsed.ext ?? null};
      if (!ONLY_A_NUMBER.test(text)) {
        leftovers.keep(value);
      }
    } else if (parsed.number !== found.phoneE164) {
      leftovers.keep(value, 'is a second number');
    }
  }
  return found;
};

export const emailIn = (values, leftovers) => {
  const found = new Set();
  for (const value of piecesOf(values, ':::')) {
    const addresses = addressesIn(readAddressList(value.text));
    const good = addresses.filter(address => !addressListFault(address));
    good.forEach(address => found.add(address));
    if (good.length < addresses.length) {
      leftovers.keep(
        value,
        good.length
          ? 'holds more than email addresses'
          : 'is not an email address',
      );
    }
  }
  for (const text of [...found].slice(MOST_ADDRESSES)) {
    leftovers.keep(
      {column: 'Email', text},
      `is past the first ${MOST_ADDRESSES} addresses`,
    );
  }
  return [...found].slice(0, MOST_ADDRESSES).join(', ') || null;
};

const COUNTRY_NAMES = new Intl.DisplayNames('en', {type: 'region'});
const ALSO_CALLED = {US: ['usa', 'united states of america'], GB: ['uk']};

const isHome = (text, country) =>
  [country, COUNTRY_NAMES.of(country), ...(ALSO_CALLED[country] ?? [])]
    .map(fold)
    .includes(fold(text));

// `textsOf(part)` gives the row's cells for a part of the address.
export const addressIn = (textsOf, country, leftovers) => {
  const [first = '', ...streets] = textsOf('address');
  const countries = textsOf('country').filter(text => !isHome(text, country));
  // A spreadsheet drops the leading zeros of a ZIP code.
  const postcodes = textsOf('postcode')
    .map(plainDigits)
    .map(code =>
      country === 'US' && !countries.length && /^\d{3,4}$/.test(code)
        ? code.padStart(5, '0')
        : code,
    );
  // Some exports give the whole address, and then its parts again.
  const isWhole = first.includes('\n');
  const afterStreet = ` ${first
    .split(/[,\n]/)
    .slice(isWhole ? 0 : 1)
    .join(' ')} `;
  const isNew = text => !afterStreet.includes(` ${text} `);
  const text = [
    first,
    ...[...streets, ...textsOf('city')].filter(isNew),
    [...textsOf('state'), ...postcodes].filter(isNew).join(' '),
    ...countries.filter(isNew),
  ]
    .filter(Boolean)
    .join(', ');
  return text ? leftovers.fit({column: 'Address', text}, LIMITS.address) : null;
};

// The texts of a part of an address, without an envelope's lines that only name the customer.
export const addressTextsIn = (row, field) => {
  const textsOf = (...fields) => fields.flatMap(row.all).map(({text}) => text);
  const isName = text =>
    [...textsOf('name', 'company'), textsOf('firstName', 'lastName').join(' ')]
      .map(nameKeyOf)
      .includes(nameKeyOf(text));
  return row
    .all(field)
    .filter(({column, text}) => !(NUMBERED_LINE.test(column) && isName(text)))
    .map(({text}) => text);
};

// The customer's own phone, email and address.
export const contactIn = (row, country, leftovers) => ({
  ...phoneIn(row.all('phone'), country, leftovers),
  email: emailIn(row.all('email'), leftovers),
  address: addressIn(part => addressTextsIn(row, part), country, leftovers),
});
