// Plans an import of customers and their sites.
import {phoneOf} from '../contacts/phoneNumbers.js';
import {isSamePlace} from '../jobs/places.js';
import {LIMITS} from '../limits.js';
import {readTypedDecimal} from '../money/typedNumbers.js';
import {oneLine, yesOrNoIn} from './cells.js';
import {addressIn, addressTextsIn, contactIn, phoneIn} from './contactCells.js';
import {Directory, nameKeyOf} from './directory.js';
import {fillEmptyDetails} from './emptyDetails.js';
import {isNotesHeading} from './headings.js';
import {siteField, siteOfField} from './importKinds.js';
import {Leftovers, outcomesOf, skipped} from './plan.js';

// What exports write in a column that nobody filled in.
const UNFILLED = /^(?:false|0\/0\/00)$/i;
const LONGEST_TERMS = 365;

const textsOf = values => values.map(({text}) => text);

const nameIn = (row, leftovers) => {
  const parts = textsOf([...row.all('firstName'), ...row.all('lastName')]);
  const person = {column: 'Contact', text: parts.join(' ')};
  const isCompany = textsOf(row.all('isCompany')).some(yesOrNoIn);
  const either = isCompany
    ? [...row.all('company'), person]
    : [person, ...row.all('company')];
  const names = [...row.all('name'), ...either]
    .filter(({text}) => text)
    .map(value => ({...value, text: oneLine(value.text)}));
  if (!names.length) {
    return null;
  }
  const key = nameKeyOf(names[0].text);
  const others = names.filter(({text}) => !key.includes(nameKeyOf(text)));
  others.forEach(value => leftovers.keep(value));
  // The plain name, in place of "Ms. Ana Lee".
  return leftovers.fit(
    person.text && nameKeyOf(person.text) === key ? person : names[0],
  );
};

const termsIn = ({text}) => {
  const days = /receipt|^cod$/i.test(text)
    ? 0
    : Number(/^(?:net ?)?(\d+)(?: days?)?$/i.exec(text)?.[1]);
  return days <= LONGEST_TERMS ? days : null;
};

const pinOf = (latitude, longitude) => {
  const [north, east] = [latitude, longitude].map(value =>
    Number((value && readTypedDecimal(value.text, '.,')) ?? NaN),
  );
  return (
    Math.abs(north) <= 90 &&
    Math.abs(east) <= 180 && {latitude: north, longitude: east}
  );
};

// Google Contacts puts several addresses in the same cells, with ::: between them.
const addressesAt = (row, number, country, leftovers) => {
  const piecesOf = part =>
    addressTextsIn(row, siteField(number, part)).map(text => text.split(':::'));
  const count = Math.max(1, ...piecesOf('address').map(({length}) => length));
  return Array.from({length: count}, (_, at) =>
    addressIn(
      part =>
        piecesOf(part)
          .map(pieces => pieces[at]?.trim())
          .filter(Boolean),
      country,
      leftovers,
    ),
  ).filter(Boolean);
};

const siteIn = (row, number, country, leftovers) => {
  const all = part => row.all(siteField(number, part));
  const [address, ...others] = addressesAt(row, number, country, leftovers);
  const place = [all('latitude')[0], all('longitude')[0]];
  const pin = address && pinOf(...place);
  if (!pin) {
    place
      .filter(Boolean)
      .forEach(value => leftovers.keep(value, 'is no whole pin'));
  }
  if (!address) {
    ['contact', 'phone', 'notes']
      .flatMap(all)
      .forEach(value => leftovers.keep(value));
    return [];
  }
  const notes = {column: 'Site notes', text: textsOf(all('notes')).join('\n')};
  const site = {
    isBilling: textsOf(all('billing')).some(yesOrNoIn),
    fields: {
      address,
      contactName: leftovers.fit(all('contact')[0]) ?? '',
      contactPhone: phoneOf(phoneIn(all('phone'), country, leftovers)),
      crewNotes: leftovers.fit(notes, LIMITS.longText),
      ...pin,
    },
  };
  return [site, ...others.map(other => ({fields: {address: other}}))];
};

const customerIn = (row, country, leftovers) => {
  for (const value of row.all('notes')) {
    if (isNotesHeading(value.column)) {
      leftovers.lines.push(value.text);
    } else if (!UNFILLED.test(value.text)) {
      leftovers.keep(value);
    }
  }
  const flag = field =>
    !!leftovers.read(
      row.one(field),
      ({text}) => yesOrNoIn(text),
      'is neither yes nor no',
    );
  return {
    name: nameIn(row, leftovers),
    ...contactIn(row, country, leftovers),
    paymentTermsDays: leftovers.read(
      row.one('paymentTermsDays'),
      termsIn,
      'is not a number of days',
    ),
    taxExempt: flag('taxExempt'),
    noReminders: flag('noReminders'),
    archived: flag('archived'),
  };
};

// A later row for a customer that this file adds may say more about them.
const mergeInto = (customer, person, leftovers) => {
  for (const [column, text, held] of [
    ['Phone', phoneOf(person), phoneOf(customer)],
    ['Email', person.email, customer.email],
  ]) {
    if (text && !held?.includes(text)) {
      leftovers.keep({column, text}, 'is not on their first row');
    }
  }
  const lines = leftovers.lines.filter(line => !customer.notes.includes(line));
  return [customer.notes, ...lines].filter(Boolean).join('\n');
};

const moreSites = count =>
  count ? ` Adds ${count === 1 ? 'a site' : `${count} sites`}.` : '';

export const planCustomers = ({columns, rows}, {plan, business, ...known}) => {
  const {country} = business;
  const directory = new Directory(known);
  const siteNumbers = [
    ...new Set(columns.map(({field}) => siteOfField(field))),
  ].filter(Boolean);
  // Where a plain Address column is empty, as in our own export, it is meant to be.
  const borrowsAddress = !columns.some(({name}) => /^address$/i.test(name));
  const firstRows = new Map();

  const addSites = ({id: customerId}, sites) =>
    sites
      .map(site => ({...site, customerId}))
      .filter(site => directory.enterSite(site))
      .map(site => plan.add('sites', site)).length;

  return outcomesOf(rows, row => {
    const leftovers = new Leftovers();
    const {warnings} = leftovers;
    const person = customerIn(row, country, leftovers);
    const places = siteNumbers.flatMap(number =>
      siteIn(row, number, country, leftovers),
    );
    const sites = places.map(({fields}) => fields);
    const billing = (places.find(({isBilling}) => isBilling) ?? places[0])
      ?.fields;
    if (!person.name) {
      const standIn =
        person.email ?? phoneOf(person) ?? person.address ?? billing?.address;
      if (!standIn) {
        return skipped(null, 'It has no name, phone, email or address.');
      }
      person.name = oneLine(standIn).slice(0, LIMITS.name);
      warnings.push('It has no name, so this stands in for one.');
    }
    const {name} = person;
    const {customer, by} = directory.find(person) ?? {};
    const firstRow = firstRows.get(customer);
    if (customer && !firstRow) {
      const noted = leftovers.lines.join('\n');
      const filled = fillEmptyDetails({plan, directory}, customer, {
        ...person,
        notes: noted.length <= LIMITS.longText ? noted : '',
      });
      const details = filled
        ? `. ${filled}`
        : ', whose details stay as they are.';
      const more = moreSites(addSites(customer, sites));
      const reason = `Same ${by} as ${customer.name}${details}${more}`;
      return {outcome: 'matched', name, reason};
    }
    const notes = customer
      ? mergeInto(customer, person, leftovers)
      : leftovers.lines.join('\n');
    if (notes.length > LIMITS.longText) {
      return skipped(
        name,
        `Its notes come to more than ${LIMITS.longText} characters.`,
      );
    }
    if (customer) {
      customer.notes = notes;
      const {address} = person;
      const isElsewhere = address && !isSamePlace(address, customer.address);
      const more = moreSites(
        addSites(customer, isElsewhere ? [...sites, {address}] : sites),
      );
      const reason = `Same customer as row ${firstRow}.${more}`;
      return {outcome: 'matched', name, reason, warnings};
    }
    const address =
      person.address ?? (borrowsAddress ? billing?.address : null) ?? null;
    const added = plan.add('customers', {...person, address, notes});
    directory.enter(added);
    firstRows.set(added, row.number);
    const count = addSites(added, sites);
    const reason = count > 1 ? `With ${count} sites.` : null;
    return {outcome: 'added', name, reason, warnings};
  });
};
