// Six devices do random work against the real server, through every kind of fault.
// SIMULATION_WRITES and SIMULATION_SEED make a longer or a different run.
import {KIND_NAMES} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {mayRead} from '~domain/records/permissions';
import {selectWrites} from '~redux/outbox';
import {selectUploads} from '~redux/uploads';
import {queueOn, tablesOf} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {expectSoundBooks, listAll} from '../../testing/simulation/books';
import {readHistory} from '../../testing/simulation/history';
import {untrueMails} from '../../testing/simulation/mail';
import {rescuesGoneStale} from '../../testing/simulation/rescues';
import {unreadableWork} from '../../testing/simulation/unreadable';
import {valuesLostInSilence} from '../../testing/simulation/values';
import {World} from '../../testing/simulation/world';
import {checksumOf, fetchFile} from '../../testing/uploads';

const WRITES = Number(process.env.SIMULATION_WRITES ?? 500);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WRITES_A_BUSINESS = Math.min(WRITES, 1000);
const SEEDS = Array.from(
  {length: Math.ceil(WRITES / WRITES_A_BUSINESS)},
  (_, index) => FIRST_SEED + index,
);

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

// The lists are other code than the feed, so each checks the other.
const expectServersView = async (world, {device, user}) => {
  const {member} = await user.get('/me');
  const pairs = await world.atOneMoment(async () => {
    await device.refresh();
    const tables = tablesOf(device);
    const read = [];
    for (const kind of KIND_NAMES) {
      const listed = mayRead(member, kind) ? await listAll(user, kind) : [];
      read.push([`${member.role}'s ${kind}`, tables[kind].all, listed]);
    }
    return read;
  });
  for (const [where, held, listed] of pairs) {
    expect({[where]: byId(held)}).toEqual({[where]: byId(listed)});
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
        await expectServersView(world, phone);
      }
      const history = await readHistory(site);
      expectEveryWriteAccountedFor(world, history);
      expect(valuesLostInSilence(world, history)).toEqual([]);
      expect(rescuesGoneStale(world, history)).toEqual([]);
      expect(world.phones.flatMap(({leaks}) => leaks)).toEqual([]);
      await expectFilesKept(world);
      expect(world.phones.flatMap(unreadableWork)).toEqual([]);
      expect(await untrueMails(world)).toEqual([]);
      await expectSoundBooks(world);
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
