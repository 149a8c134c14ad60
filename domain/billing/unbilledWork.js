// A job's hours, expenses and parts that are on no invoice, and the lines that bill them.
// An item is `{kind, record, description, qty, unitPrice}`. Its price is '' when none is known.
import Big from 'big.js';
import {dayOf, HOUR_MS, msBetween} from '../calendar/calendar.js';
import {isPositive, payable, sumField, ZERO} from '../money/money.js';
import {EXPENSE_CATEGORY_NAMES} from '../records/expenses/kind.js';
import {billsTheQuote} from './invoicing.js';
import {isTaxable} from './pricing.js';
import {itemNamed} from './priceList.js';

const hoursIn = ms => Big(ms).div(HOUR_MS).round(2).toFixed();

const ITEM_OF = {
  // A running clock has no length yet. A flagged shift is billed only when someone ticks it.
  timeEntries: (
    {startAt, endAt, flagged, reviewed},
    {chargePerHour, timeZone},
  ) => {
    const ms = endAt ? msBetween(startAt, endAt) : 0;
    return (
      isPositive(hoursIn(ms)) && {
        description: 'Labor, per hour',
        day: dayOf(startAt, timeZone),
        ms,
        qty: hoursIn(ms),
        unitPrice: chargePerHour ?? '',
        isDoubtful: flagged && !reviewed,
      }
    );
  },
  expenses: ({amount, date, category, note}, {expenseMarkupPct, currency}) => ({
    description: [EXPENSE_CATEGORY_NAMES[category], note]
      .filter(Boolean)
      .join(': '),
    day: date,
    qty: '1',
    unitPrice: payable(
      Big(expenseMarkupPct).plus(100).times(amount).div(100),
      currency,
    ),
  }),
  parts: ({name, quantity, priceItemId, createdAt}, {timeZone}, priceItems) => {
    const listed =
      priceItems.get(priceItemId) ?? itemNamed(priceItems.all, name);
    return {
      description: name,
      day: dayOf(createdAt, timeZone),
      qty: quantity,
      unitPrice: listed?.unitPrice ?? '',
      taxable: listed?.taxable,
    };
  },
};

export const workIdsOn = lines =>
  new Set(lines.flatMap(({work}) => work?.ids ?? []));

// For an open editor: what its `lines` have is left out, and what its stored draft had is free again.
export const unbilledWorkOf = (jobId, tables, {draftId, lines = []} = {}) => {
  const [business] = tables.business.all;
  const taken = workIdsOn(lines);
  const isFree = ({id, invoiceId}) =>
    !taken.has(id) && (!invoiceId || invoiceId === draftId);
  return Object.entries(ITEM_OF).flatMap(([kind, itemOf]) =>
    (jobId ? tables[kind].by('jobId', jobId) : [])
      .filter(isFree)
      .flatMap(record => {
        const item = itemOf(record, business, tables.priceItems);
        return item ? {kind, record, ...item} : [];
      })
      .sort((a, b) =>
        `${a.day}${a.record.createdAt}` < `${b.day}${b.record.createdAt}`
          ? -1
          : 1,
      ),
  );
};

// Not so when a quote covers its work, or an invoice that names none may have.
export const isBilledByWork = (job, invoices) =>
  !isPositive(job.quotedAmount ?? 0) &&
  invoices
    .filter(billsTheQuote)
    .every(({lines}) => lines.some(line => line.work));

export const usuallyBilled = items => items.filter(item => !item.isDoubtful);

const lineOf = (items, content) => {
  const [{kind, description, qty, unitPrice}] = items;
  return {
    description,
    qty,
    unitPrice,
    ...(!isTaxable(items[0]) && {taxable: false}),
    work: {kind, ids: items.map(({record}) => record.id)},
    ...content,
  };
};

// The hours are added before they are rounded, so three stints of 20 minutes are one hour.
const laborLines = items =>
  items.length
    ? [
        lineOf(items, {
          qty: hoursIn(items.reduce((ms, item) => ms + item.ms, 0)),
        }),
      ]
    : [];

const isReturn = ({record}) => !isPositive(record.amount);

// No line is negative, so a return is taken off the purchases of its category, and waits if there are none.
const expenseLines = items =>
  Object.entries(EXPENSE_CATEGORY_NAMES).flatMap(([category, name]) => {
    const own = items.filter(({record}) => record.category === category);
    if (!own.some(isReturn)) {
      return own.map(item => lineOf([item]));
    }
    const net = sumField(own, 'unitPrice');
    return own.every(isReturn)
      ? []
      : lineOf(own, {
          description: `${name}, less returns`,
          unitPrice: isPositive(net) ? net : ZERO,
        });
  });

export const linesForWork = items => {
  const of = kind => items.filter(item => item.kind === kind);
  return [
    ...laborLines(of('timeEntries')),
    ...expenseLines(of('expenses')),
    ...of('parts').map(item => lineOf([item])),
  ];
};

// Gives `line => line`, for a draft's lines: the same one, one with the figure that its work now
// has, or `[]` where that has gone. Words and rates that someone typed are kept.
export const asRecordedNow = ({id: draftId, jobId}, tables) => {
  const items = unbilledWorkOf(jobId, tables, {draftId});
  return line => {
    if (!line.work) {
      return line;
    }
    const {kind, ids} = line.work;
    const lines = linesForWork(
      items.filter(({record}) => ids.includes(record.id)),
    );
    if (!lines.length) {
      return [];
    }
    const figure = kind === 'expenses' ? 'unitPrice' : 'qty';
    const now = lines
      .reduce((sum, each) => sum.plus(each[figure]), Big(0))
      .toFixed();
    const isSame = Number(line[figure]) === Number(now);
    return isSame ? line : {...line, [figure]: now};
  };
};

// Work that has been deleted has no mark, but an invoice's line may still name it.
// That may be on any job, since the work or the invoice may have moved before.
export const otherBillerOf = (workId, invoiceId, invoices) =>
  invoices.find(
    ({id, status, lines}) =>
      id !== invoiceId &&
      status !== 'void' &&
      lines.some(({work}) => work?.ids.includes(workId)),
  );

// A draft's lines without the work that they would bill a second time, as a device's `tables` stand.
// `leftOff` has each `{line, rest}` that lost any: `rest` bills what is left of its work, if anything is.
export const withoutBilledWork = (draft, tables) => {
  const seen = new Set();
  const isOnAnother = (kind, id) => {
    const {invoiceId: billedOn} = tables[kind].get(id) ?? {
      invoiceId: otherBillerOf(id, draft.id, tables.invoices.all)?.id,
    };
    return !!billedOn && billedOn !== draft.id;
  };
  const leftOff = [];
  const lines = draft.lines.flatMap(line => {
    const {kind, ids: named = []} = line.work ?? {};
    const ids = named.filter(id => !seen.has(id) && !isOnAnother(kind, id));
    ids.forEach(id => seen.add(id));
    if (ids.length === named.length) {
      return line;
    }
    const left = asRecordedNow(draft, tables)({...line, work: {kind, ids}});
    leftOff.push({line, rest: [left].flat()[0]});
    return left;
  });
  return {lines, leftOff};
};
