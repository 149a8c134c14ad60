// Plans an import of the price list.
import Big from 'big.js';
import {LIMITS} from '../limits.js';
import {formatMoney, ZERO} from '../money/money.js';
import {priceField} from '../schemas/fields.js';
import {fold} from '../search/search.js';
import {amountReader, oneLine, yesOrNoIn} from './cells.js';
import {Leftovers, outcomesOf, SHIFTED, skipped} from './plan.js';

const PLACES = 4;
const aPrice = priceField();

// As in "$75/hr" and "4.50 each".
const PER_UNIT = /(?<=\d) ?(?:(?:\/ ?|per )\p{L}[\p{L} .]*|each|ea\.?)$/iu;

const keyOf = name => oneLine(fold(name));

export const planPriceItems = (
  {rows},
  {plan, business, priceItems, answers},
) => {
  const withoutUnit = value => {
    const text = value.text.replace(PER_UNIT, '');
    return text === value.text ? value : {...value, cell: text, text};
  };
  const bareRows = rows.map(row => ({
    ...row,
    all: field => row.all(field).map(withoutUnit),
  }));
  const amountOf = amountReader(bareRows, ['unitPrice'], {
    ...answers,
    places: PLACES,
  });
  const priceOf = value => {
    const amount = amountOf(withoutUnit(value));
    return amount && Big(amount).gte(0) && Big(amount).lte(LIMITS.amount)
      ? aPrice.cast(Big(amount).toFixed(PLACES))
      : null;
  };
  const money = price =>
    formatMoney(price, business.currency, {places: PLACES});
  const listed = new Map(priceItems.map(item => [keyOf(item.name), item]));
  const firstRows = new Map();

  return outcomesOf(rows, row => {
    const leftovers = new Leftovers('description');
    const [named, ...alsoNamed] = row.all('name');
    const described = row.all('description');
    const title = named ?? described.shift();
    if (!title || row.isShifted) {
      return skipped(title?.text, title ? SHIFTED : 'It has no name.');
    }
    const name = oneLine(leftovers.fit(title));
    alsoNamed.forEach(value => leftovers.keep(value));
    const price = leftovers.read(
      row.one('unitPrice'),
      priceOf,
      'is not a price',
    );
    if (price && PER_UNIT.test(row.one('unitPrice').text)) {
      leftovers.keep(row.one('unitPrice'));
    }
    const known = listed.get(keyOf(name));
    if (known) {
      const stays =
        price && !Big(price).eq(known.unitPrice)
          ? `, where it stays at ${money(known.unitPrice)}`
          : '';
      return {
        outcome: 'matched',
        name,
        reason: `Already in the price list${stays}.`,
      };
    }
    const taxable = leftovers.read(
      row.one('taxable'),
      ({text}) => yesOrNoIn(text),
      'is neither yes nor no',
    );
    const item = {
      name,
      unitPrice: price ?? ZERO,
      taxable: taxable ?? true,
      description: [
        ...described.map(({text}) => text),
        ...leftovers.lines,
      ].join('\n'),
    };
    if (item.description.length > LIMITS.lineDescription) {
      return skipped(
        name,
        `Its description is more than ${LIMITS.lineDescription} characters.`,
      );
    }
    const key = JSON.stringify({...item, name: keyOf(name)});
    if (firstRows.has(key)) {
      return {
        outcome: 'matched',
        name,
        reason: `Same item as row ${firstRows.get(key)}.`,
      };
    }
    firstRows.set(key, row.number);
    plan.add('priceItems', item);
    return {
      outcome: 'added',
      name,
      reason: `${money(item.unitPrice)}${item.taxable ? '' : ', not taxed'}.`,
      warnings: [
        ...leftovers.warnings,
        ...(price ? [] : ['Set its price after the import.']),
      ],
    };
  });
};
