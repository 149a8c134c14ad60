// Six devices do random work against the real server, through every kind of fault.
// SIMULATION_WRITES and SIMULATION_SEED make a longer or a different run.
import {replacementsOf} from '~domain/billing/corrections';
import {formatInvoiceNumber} from '~domain/billing/invoicing';
import {KIND_NAMES, KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {mayRead} from '~domain/records/permissions';
import {selectWrites} from '~redux/outbox';
import {selectUploads} from '~redux/uploads';
import {queueOn, tablesOf} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {readHistory} from '../../testing/simulation/history';
import {untrueMails} from '../../testing/simulation/mail';
import {unsoundQuoting} from '../../testing/simulation/quoting';
import {rescuesGoneStale} from '../../testing/simulation/rescues';
import {valuesLostInSilence} from '../../testing/simulation/values';
import {World} from '../../testing/simulation/world';
import {checksumOf, fetchFile} from '../../testing/uploads';

const WRITES = Number(process.env.SIMULATION_WRITES ?? 600);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WRITES_A_BUSINESS = Math.min(WRITES, 1000);
const SEEDS = Array.from(
  {length: Math.ceil(WRITES / WRITES_A_BUSINESS)},
  (_, index) => FIRST_SEED + index,
);

const listAll = async (client, kind) => {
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

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

// The lists are other code than the feed, so each checks the other.
const expectServersView = async ({device, user}) => {
  const {member} = await user.get('/me');
  for (const kind of KIND_NAMES) {
    const listed = mayRead(member, kind) ? await listAll(user, kind) : [];
    const where = `${member.role}'s ${kind}`;
    expect({[where]: byId(tablesOf(device)[kind].all)}).toEqual({
      [where]: byId(listed),
    });
  }
};

const fateOf = (phone, {key, memberId, steps}, applied) => {
  const isIt = write => write.key === key;
  const refused = queueOn(phone.device).refused.some(({write, dependents}) =>
    [write, ...dependents].some(isIt),
  );
  if (applied.has(key)) {
    return refused ? 'applied, yet shown as refused' : 'applied';
  }
  if (refused || phone.rescued.has(key)) {
    return refused ? 'refused' : 'refusedAndAnswered';
  }
  const isKept = selectWrites(phone.device.store.getState(), memberId).some(
    isIt,
  );
  if (isKept && memberId !== phone.account.memberId) {
    return 'keptForRemovedMember';
  }
  return steps.every(({op}) => op.endsWith('.delete'))
    ? 'alreadyDeleted'
    : 'lost';
};

const GOOD_FATES = [
  'applied',
  'refused',
  'refusedAndAnswered',
  'keptForRemovedMember',
  'alreadyDeleted',
];

const operationsApplied = new Set();

const expectEveryWriteAccountedFor = (world, {applied}) => {
  const fates = world.phones.flatMap(phone =>
    [...phone.saved.values()].map(write => ({
      ...write,
      fate: world.count(fateOf(phone, write, applied)),
    })),
  );
  world.count('saved', fates.length);
  fates
    .filter(({fate}) => fate === 'applied')
    .forEach(({steps}) => steps.forEach(({op}) => operationsApplied.add(op)));
  expect(fates.filter(({fate}) => !GOOD_FATES.includes(fate))).toEqual([]);
};

const expectFilesKept = async ({owner, phones}) => {
  const documents = byId(await listAll(owner, 'documents'));
  for (const {captured, device} of phones) {
    for (const [id, {checksum, memberId}] of captured) {
      const queued = selectUploads(device.store.getState(), memberId);
      if (documents[id] && !queued.some(upload => upload.id === id)) {
        expect(checksumOf((await fetchFile(owner, id)).body)).toBe(checksum);
      }
    }
  }
};

const cents = amount => Number(amount.replace('.', ''));

const expectSoundBooks = async ({owner}) => {
  const [invoices, payments, refunds, entries] = await Promise.all(
    ['invoices', 'payments', 'refunds', 'timeEntries'].map(kind =>
      listAll(owner, kind),
    ),
  );
  const issued = invoices.filter(({status}) => status !== 'draft');
  expect(issued.map(({number}) => number).sort()).toEqual(
    issued.map((_, index) => formatInvoiceNumber(index + 1)),
  );
  const centsIn = rows =>
    rows.reduce((sum, {amount}) => sum + cents(amount), 0);
  for (const {id, amount, refunded} of payments) {
    expect(cents(refunded)).toBe(
      centsIn(refunds.filter(({paymentId}) => paymentId === id)),
    );
    expect(cents(refunded)).toBeLessThanOrEqual(cents(amount));
  }
  for (const {id, total, balance, status, writeOffs} of issued) {
    const own = rows => rows.filter(({invoiceId}) => invoiceId === id);
    const paid =
      centsIn([...own(payments), ...writeOffs]) -
      centsIn(own(refunds).filter(({stillOwed}) => stillOwed));
    expect(paid).toBeLessThanOrEqual(cents(total));
    expect(cents(balance)).toBe(status === 'void' ? 0 : cents(total) - paid);
  }
  for (const invoice of issued.filter(({status}) => status === 'void')) {
    // A draft may wait to take the place of the one that stands.
    const live = replacementsOf(invoice, invoices).filter(
      ({status, correctsInvoiceId}, _index, all) =>
        status !== 'draft' || !all.some(({id}) => id === correctsInvoiceId),
    );
    expect(live.slice(1)).toEqual([]);
  }
  expect(unsoundQuoting(await listAll(owner, 'quotes'), invoices)).toEqual([]);
  const billedWork = invoices
    .filter(({status}) => status !== 'void')
    .flatMap(({lines}) => lines.flatMap(({work}) => work?.ids ?? []));
  expect(billedWork).toEqual([...new Set(billedWork)]);
  const turns = invoices.flatMap(({turn}) =>
    turn ? `${turn.repeatingInvoiceId} ${turn.day}` : [],
  );
  expect(turns).toEqual([...new Set(turns)]);
  const running = entries
    .filter(({endAt}) => !endAt)
    .map(entry => entry.memberId);
  expect(running).toEqual([...new Set(running)]);
};

// Every dropped request makes an error, and deep stacks are slow to map.
Error.stackTraceLimit = 5;

const counts = {};
afterAll(() => {
  if (process.env.SIMULATION_WRITES) {
    console.table(counts);
  }
});

test.each(SEEDS)(
  'six devices end up with the same sound books: seed %i',
  async seed => {
    const site = await startServerProcess();
    const world = new World(site, seed, counts);
    try {
      await world.open();
      await world.run(WRITES_A_BUSINESS);
      await world.settle();
      for (const phone of world.phones) {
        await expectServersView(phone);
      }
      const history = await readHistory(site);
      expectEveryWriteAccountedFor(world, history);
      expect(valuesLostInSilence(world, history)).toEqual([]);
      expect(rescuesGoneStale(world, history)).toEqual([]);
      expect(world.phones.flatMap(({leaks}) => leaks)).toEqual([]);
      await expectFilesKept(world);
      await expectSoundBooks(world);
      expect(await untrueMails(world)).toEqual([]);
    } finally {
      await world.close();
      await site.stop();
    }
  },
  300000,
);

// A shorter run may miss a rare one. Numbering resumes only after a restore: see serverTrouble.test.js.
if (WRITES >= 10000) {
  test('every operation has been applied', () => {
    expect(
      Object.keys(OPERATIONS).filter(op => !operationsApplied.has(op)),
    ).toEqual(['business.resume']);
  });
}
