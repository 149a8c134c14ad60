// Finding customers, and spotting one who is about to be added twice.
import {
  fold,
  LOCAL_NUMBER_DIGITS,
  matchesQuery,
  phoneDigitsOf,
  readQuery,
  searchTextOf,
} from './search.js';

const nameKeys = new WeakMap();
const keyOf = name => fold(name).trim().replace(/\s+/g, ' ');

export const nameKey = customer => {
  if (!nameKeys.has(customer)) {
    nameKeys.set(customer, keyOf(customer.name));
  }
  return nameKeys.get(customer);
};

// Folded names compare as plain text, which is far quicker than a collator.
export const sortedByName = customers =>
  [...customers].sort((a, b) => {
    const [left, right] = [nameKey(a), nameKey(b)];
    return Number(left > right) - Number(left < right);
  });

// A list is searched again at each key, so its texts are kept in its order.
const textsOfList = new WeakMap();

const textsOf = customers => {
  if (!textsOfList.has(customers)) {
    textsOfList.set(
      customers,
      customers.map(customer => searchTextOf('customers', customer)),
    );
  }
  return textsOfList.get(customers);
};

// `customers` must not be changed in place afterwards.
export const searchCustomers = (customers, query) => {
  if (!query.trim()) {
    return customers;
  }
  const readings = readQuery(query);
  const texts = textsOf(customers);
  return customers.filter((_, at) => matchesQuery(readings, texts[at]));
};

// A shorter run of digits would match the ends of strangers' numbers.
export const isWholePhone = text =>
  phoneDigitsOf(text)?.length >= LOCAL_NUMBER_DIGITS;

// Those with this number, then those with this name.
export const lookalikesOf = (customers, {name, phone}) => {
  const digits = phoneDigitsOf(phone);
  const key = keyOf(name);
  const samePhone = isWholePhone(phone)
    ? customers.filter(customer => customer.phoneE164?.endsWith(digits))
    : [];
  const sameName = customers.filter(customer => nameKey(customer) === key);
  return [...new Set([...samePhone, ...sameName])];
};
