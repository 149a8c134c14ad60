// A customer may have several email addresses. They are stored as one text: "a@x.test, b@x.test".
import {LIMITS} from '../limits.js';
import {emailField, field} from '../schemas/fields.js';

export const MOST_ADDRESSES = 5;
const LONGEST = MOST_ADDRESSES * (LIMITS.email + LIMITS.name);
const BETWEEN = ', ';

// As a mail program writes it: `"Lee, Ana" <ana@example.test>`.
const NAMED = /(?:"[^"]*"|[^<>@",;])*<([^<>]*)>/g;
// A name's first half, in `Lee, Ana <ana@example.test>`.
const SURNAME = /(^|[,;])[^<>@",;]+,(?=[^<>@,;]+<)/g;

const anAddress = emailField();

export const addressesIn = list => (list ? list.split(BETWEEN) : []);

export const readAddressList = typed => {
  if (typed.length > LONGEST) {
    return typed;
  }
  const addresses = typed
    .toLowerCase()
    .replace(SURNAME, '$1')
    .replace(NAMED, ',$1,')
    .split(/[,;\n，；、]|(?<=@\S+)\s+(?=\S+@)/)
    .map(address => address.trim().replace(/^mailto:/, ''))
    .filter(Boolean);
  return [...new Set(addresses)].join(BETWEEN) || typed;
};

export const addressListFault = list => {
  const addresses =
    typeof list === 'string' && list.length <= LONGEST ? addressesIn(list) : [];
  if (addresses.length > MOST_ADDRESSES) {
    return `Use at most ${MOST_ADDRESSES} addresses.`;
  }
  const wrong = addresses.find(address => !anAddress.isValidSync(address));
  if (wrong && addresses.length > 1) {
    return `“${wrong}” is not an email address, like name@example.com.`;
  }
  return (
    (!!wrong || !addresses.length) &&
    'Enter an email address, like name@example.com.'
  );
};

export const ADDRESS_LIST = {
  type: 'string',
  description: 'Email addresses, with commas or semicolons between',
};

export const emailListField = () =>
  field(ADDRESS_LIST, {read: readAddressList, fault: addressListFault});
