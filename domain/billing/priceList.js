// Between the price list and a line, whose first row of text is the item's name.
import {LIMITS} from '../limits.js';
import {fold, matchesQuery, readQuery, searchTextOf} from '../search/search.js';
import {isTaxable} from './pricing.js';

export const lineOfItem = ({name, description, unitPrice, taxable}) => ({
  description: [name, description].filter(Boolean).join('\n'),
  unitPrice,
  ...(!taxable && {taxable: false}),
});

const nameIn = description =>
  description.trim().slice(0, LIMITS.name).split('\n')[0];

export const itemOfLine = line => {
  const name = nameIn(line.description);
  return {
    name: name.trim(),
    description: line.description.trim().slice(name.length).trim(),
    unitPrice: line.unitPrice,
    taxable: isTaxable(line),
  };
};

export const itemNamed = (items, name) =>
  items.find(item => fold(item.name) === fold(name.trim()));

export const itemsMatching = (items, typed) => {
  const readings = readQuery(typed);
  return items.filter(item =>
    matchesQuery(readings, searchTextOf('priceItems', item)),
  );
};

const {compare} = new Intl.Collator(undefined, {numeric: true});

export const inNameOrder = items =>
  [...items].sort((a, b) => compare(a.name, b.name));

// Enough to tell what is usual, however many invoices a device holds.
const INVOICES_COUNTED = 200;

export const mostUsedFirst = (items, invoices) => {
  const uses = new Map(items.map(({name}) => [name, 0]));
  for (const {lines} of invoices.slice(-INVOICES_COUNTED)) {
    for (const name of lines.map(({description}) => nameIn(description))) {
      uses.set(name, (uses.get(name) ?? 0) + 1);
    }
  }
  return inNameOrder(items).sort((a, b) => uses.get(b.name) - uses.get(a.name));
};
