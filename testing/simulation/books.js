// What must be true of a business's records, whatever was done to them.
import {replacementsOf} from '~domain/billing/corrections';
import {formatInvoiceNumber} from '~domain/billing/invoicing';
import {WORK_KINDS} from '~domain/records/invoices/workFields';
import {KIND_NAMES, KINDS, LINKS_TO} from '~domain/records/kinds';
import {waitFor} from '../waitFor';
import {unsoundQuoting} from './quoting';

export const listAll = async (client, kind) => {
  if (kind === 'business') {
    return [await client.get('/business')];
  }
  const records = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(
      `${KINDS[kind].path}?limit=200&cursor=${cursor}`,
    );
    records.push(...page.items);
    cursor = page.nextCursor;
  }
  return records;
};

const cents = amount => Number(amount.replace('.', ''));
const centsIn = rows => rows.reduce((sum, {amount}) => sum + cents(amount), 0);
const isIssued = ({status}) => status !== 'draft';
const expectNoRepeat = list => expect(list).toEqual([...new Set(list)]);

const numbersOf = records =>
  records
    .filter(isIssued)
    .map(({number}) => number)
    .sort();

const expectNumbered = ({invoices, quotes}) => {
  const numbers = numbersOf(invoices);
  expect(numbers).toEqual(
    numbers.map((_, index) => formatInvoiceNumber(index + 1)),
  );
  // A quote goes with its job, and leaves a gap.
  expectNoRepeat(numbersOf(quotes));
};

const expectSoundMoney = ({invoices, payments, refunds}) => {
  for (const {id, amount, refunded} of payments) {
    expect(cents(refunded)).toBe(
      centsIn(refunds.filter(({paymentId}) => paymentId === id)),
    );
    expect(cents(refunded)).toBeLessThanOrEqual(cents(amount));
  }
  for (const {id, total, balance, status, writeOffs} of invoices.filter(
    isIssued,
  )) {
    const own = rows => rows.filter(({invoiceId}) => invoiceId === id);
    const paid =
      centsIn([...own(payments), ...writeOffs]) -
      centsIn(own(refunds).filter(({stillOwed}) => stillOwed));
    // Correcting a refund may leave any sum on a void invoice. It is flagged until it is dealt with.
    const isVoid = status === 'void';
    expect(cents(balance)).toBe(isVoid ? 0 : cents(total) - paid);
    expect(cents(balance)).toBeGreaterThanOrEqual(0);
    for (const {flagged, amount, refunded} of own(payments)) {
      expect(flagged).toBe(isVoid && amount !== refunded);
    }
  }
};

const expectBilledOnce = books => {
  const {invoices, quotes} = books;
  for (const invoice of invoices.filter(({status}) => status === 'void')) {
    // A draft may wait to take the place of the one that stands.
    const live = replacementsOf(invoice, invoices).filter(
      ({status, correctsInvoiceId}, _index, all) =>
        status !== 'draft' || !all.some(({id}) => id === correctsInvoiceId),
    );
    expect(live.slice(1)).toEqual([]);
  }
  expect(unsoundQuoting(quotes, invoices)).toEqual([]);
  const billed = invoices
    .filter(({status}) => status !== 'void')
    .flatMap(({id, lines}) =>
      lines.flatMap(({work}) => work?.ids ?? []).map(workId => [workId, id]),
    );
  expectNoRepeat(billed.map(([workId]) => workId));
  const billedOn = new Map(billed);
  expect(
    WORK_KINDS.flatMap(kind => books[kind]).filter(
      ({id, invoiceId}) => invoiceId !== (billedOn.get(id) ?? null),
    ),
  ).toEqual([]);
  expectNoRepeat(
    invoices.flatMap(({turn}) =>
      turn ? `${turn.repeatingInvoiceId} ${turn.day}` : [],
    ),
  );
};

const deadLinks = books =>
  KIND_NAMES.flatMap(target => {
    const ids = new Set(books[target].map(({id}) => id));
    return LINKS_TO[target].flatMap(({kind, field}) =>
      books[kind]
        .filter(record => record[field] && !ids.has(record[field]))
        .map(record => ({kind, field, record})),
    );
  });

// `[kind, link, field]`: a record has the same `field` as the one that it links to.
const FOLLOWERS = [
  ['jobs', 'siteId', 'customerId'],
  ['documents', 'jobId', 'customerId'],
  ['invoices', 'jobId', 'customerId'],
  ['quotes', 'jobId', 'customerId'],
  ['payments', 'invoiceId', 'jobId'],
  ['refunds', 'paymentId', 'invoiceId'],
  ['refunds', 'paymentId', 'jobId'],
];

// What was sent is frozen, and follows nothing.
const leftBehind = books =>
  FOLLOWERS.flatMap(([kind, link, field]) =>
    books[kind]
      .filter(record => record[link] && !record.frozen)
      .filter(record =>
        books[KINDS[kind].fields[link].kind].some(
          other => other.id === record[link] && other[field] !== record[field],
        ),
      )
      .map(record => ({kind, field, record})),
  );

const isStillSending = books =>
  Object.values(books)
    .flat()
    .flatMap(record => Object.values(record))
    .some(value => value?.state === 'queued');

const readBooks = async owner => {
  const books = {};
  for (const kind of KIND_NAMES) {
    books[kind] = await listAll(owner, kind);
  }
  return books;
};

// For when all mail has left. A record hears of its mail a moment later.
export const expectSoundBooks = async world => {
  const books = await waitFor(async () => {
    const read = await world.atOneMoment(() => readBooks(world.owner));
    return !isStillSending(read) && read;
  }, 'each record to say how its mail went');
  expectNumbered(books);
  expectSoundMoney(books);
  expectBilledOnce(books);
  expectNoRepeat(
    books.timeEntries.filter(({endAt}) => !endAt).map(entry => entry.memberId),
  );
  expect(deadLinks(books)).toEqual([]);
  expect(leftBehind(books)).toEqual([]);
};
