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

export const searchCustomers = (customers, query) => {
  if (!query.trim()) {
    return customers;
  }
  const readings = readQuery(query);
  return customers.filter(customer =>
    matchesQuery(readings, searchTextOf('customers', customer)),
  );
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
