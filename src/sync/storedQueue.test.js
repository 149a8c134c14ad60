import {
  queueReplaced,
  selectWrites,
  writeChanged,
  writeQueued,
  writesRemoved,
} from '~redux/outbox';
import {createPersistence} from '~redux/persistence';
import {createAppStore} from '~redux/store';
import {createLocks} from '~utils/locks';
import {memoryStorage} from '../../testing/device';
import {seededRandom} from '../../testing/random';

const memberId = 'ana';
const lock = createLocks();

const openTab = async storage => {
  const store = createAppStore();
  const tabs = {lock, announce: () => {}};
  const {commit, load} = createPersistence({store, storage, tabs});
  await load();
  return {
    load,
    commit,
    add: write => commit(() => writeQueued({memberId, write})),
    writes: () => selectWrites(store.getState(), memberId),
  };
};

const rowsOf = ({rows}) =>
  [...rows.keys()].filter(key => key.startsWith('state/row/'));

test('a save stores its own write and no other, and another tab reads only that', async () => {
  const storage = memoryStorage();
  const tab = await openTab(storage);
  const writes = Array.from({length: 3000}, (_, key) => ({key}));
  await tab.commit(() => queueReplaced({memberId, writes}));
  const other = await openTab(storage);
  const [stored, read] = ['setMany', 'getMany'].map(name =>
    jest.spyOn(storage, name),
  );

  await tab.add({key: 'last'});
  await other.load();
  expect(JSON.stringify(stored.mock.calls).length).toBeLessThan(400);
  expect(read.mock.calls.flat(2)).toEqual(['state/0', 'state/row/3000']);
  expect(other.writes()).toEqual([...writes, {key: 'last'}]);
});

test('two tabs and a failing disk always leave the queue that was last acknowledged', async () => {
  const random = seededRandom(7);
  const upTo = count => random.between(0, count - 1);
  const storage = memoryStorage();
  const tabs = [await openTab(storage), await openTab(storage)];
  let expected = [];
  for (let key = 0; key < 200; key += 1) {
    // Some take several rows, and are cut at every place in an emoji.
    const note = 'a'.repeat(upTo(2)) + '🔧'.repeat(upTo(8) ? 1 : 60000);
    const some = expected[upTo(expected.length)]?.key;
    const action = [
      writeQueued({memberId, write: {key, note}}),
      writeQueued({memberId, write: {key}}),
      writeChanged({memberId, key: some, fields: {note}}),
      writesRemoved({memberId, keys: [some]}),
      queueReplaced({memberId, writes: [...expected].reverse()}),
    ][upTo(5)];
    const tab = tabs[upTo(2)];
    storage.broken.write = !upTo(6);
    await tab
      .commit(() => action)
      .then(
        () => (expected = tab.writes()),
        () => expect(storage.broken.write).toBe(true),
      );
    expect((await openTab(storage)).writes()).toEqual(expected);
  }
  expect([...storage.rows.values()].every(row => row.isWellFormed())).toBe(
    true,
  );

  storage.broken.write = false;
  await tabs[0].commit(() => queueReplaced({memberId, writes: []}));
  expect(rowsOf(storage)).toEqual([]);
});

test('a write that is removed leaves no text, even if the app stops before tidying', async () => {
  const storage = memoryStorage();
  const tab = await openTab(storage);
  await tab.add({key: 'gate code 4411'});
  storage.removeMany = () => Promise.reject(new Error('Stopped.'));
  await tab.commit(() => queueReplaced({memberId, writes: []}));
  expect([...storage.rows.values()].join()).not.toContain('4411');
  expect((await openTab(storage)).writes()).toEqual([]);
});

test('a queue that lacks a row is not opened, and so never written over', async () => {
  const storage = memoryStorage();
  await (await openTab(storage)).add({key: 1});
  storage.rows.delete(rowsOf(storage)[0]);
  await expect(openTab(storage)).rejects.toThrow('could not be read');
});

test('a tab whose storage was cleared stores its whole queue again', async () => {
  const storage = memoryStorage();
  const tab = await openTab(storage);
  await tab.add({key: 1});
  storage.rows.clear();
  await tab.add({key: 2});
  expect((await openTab(storage)).writes()).toEqual([{key: 1}, {key: 2}]);
});
