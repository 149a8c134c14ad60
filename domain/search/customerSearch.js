// Finding customers, and spotting one who is about to be added twice.
import {
  fold,
  LOCAL_NUMBER_DIGITS,
  matchesQuery,
  narrows,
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

const PLACE_DIGITS = 7;

// Folded names sort as plain text, which is far quicker than a collator or any comparing function.
// Each carries its place, which also keeps namesakes in their order.
export const sortedByName = customers =>
  customers
    .map(
      (customer, at) =>
        `${nameKey(customer)}\0${String(at).padStart(PLACE_DIGITS, '0')}`,
    )
    .sort()
    .map(key => customers[Number(key.slice(-PLACE_DIGITS))]);

export const customerTextOf = customer => searchTextOf('customers', customer);

// For each list, `all` of it and what its `last` search found, as `{customers, texts}`.
const searched = new WeakMap();

const matchesAmong = ({customers, texts}, readings) => {
  const found = {customers: [], texts: [], readings};
  for (let at = 0; at < texts.length; at += 1) {
    if (matchesQuery(readings, texts[at])) {
      found.customers.push(customers[at]);
      found.texts.push(texts[at]);
    }
  }
  return found;
};

// Neither `customers` nor the answer may be changed in place afterwards.
export const searchCustomers = (customers, query) => {
  if (!query.trim()) {
    return customers;
  }
  const readings = readQuery(query);
  const {all, last} = searched.get(customers) ?? {
    all: {customers, texts: customers.map(customerTextOf)},
  };
  // One more letter can only drop some of the last answer.
  const among = last && narrows(readings, last.readings) ? last : all;
  const found = matchesAmong(among, readings);
  searched.set(customers, {all, last: found});
  return found.customers;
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
