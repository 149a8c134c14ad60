import {randomUUID} from 'node:crypto';
import {QueryClient} from '@tanstack/react-query';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {createLocks} from '~utils/locks';
import {memoryStorage} from '../../testing/device';
import {seededRandom} from '../../testing/random';
import {createCache} from './cache';

const HEAD = {memberId: 'ana', serverSchema: SCHEMA_VERSION};

const openCache = async storage => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity, structuralSharing: false}},
  });
  const cache = createCache({
    queryClient,
    storage,
    tabs: {lock: createLocks()},
  });
  await cache.open(HEAD.memberId);
  return cache;
};

const put = (cache, jobs) => cache.change(() => ({...HEAD, edits: {jobs}}));
const entryOf = (title, id = randomUUID()) => [id, {id, title}];
const jobsIn = cache =>
  Object.fromEntries(cache.get().tables.jobs.all.map(job => [job.id, job]));

test('a page of changes costs about its own size, however much is held', async () => {
  const storage = memoryStorage();
  const cache = await openCache(storage);
  const entries = Array.from({length: 3000}, () => entryOf('Boiler'));
  await put(cache, entries);
  const stored = jest.spyOn(storage, 'setMany');
  const page = entries.slice(0, 100).map(([id]) => entryOf('Drain', id));
  await put(cache, page);
  expect(JSON.stringify(stored.mock.calls).length).toBeLessThan(
    JSON.stringify(page).length,
  );
});

test('a removed record leaves the disk at once', async () => {
  const storage = memoryStorage();
  const cache = await openCache(storage);
  const [id] = entryOf();
  await put(cache, [entryOf('Gate code 4411', id)]);
  await put(cache, [entryOf('Gate code 4411, side door', id)]);
  await put(cache, [[id, null]]);
  expect([...storage.rows.values()].join()).not.toContain('4411');
});

test('after any changes by two tabs, and restarts, the disk holds what the last one showed', async () => {
  const {pick, chance} = seededRandom(3);
  const storage = memoryStorage();
  const ids = Array.from({length: 40}, () => randomUUID());
  let [cache, other] = [await openCache(storage), await openCache(storage)];
  for (let turn = 0; turn < 100; turn += 1) {
    const id = pick(ids);
    const title = String(turn).repeat(chance(0.05) ? 300000 : 1);
    await put(cache, [chance(0.1) ? [id, null] : entryOf(title, id)]);
    const reopened = await openCache(storage);
    expect(jobsIn(reopened)).toEqual(jobsIn(cache));
    if (chance(0.1)) {
      [cache, other] = [other, cache];
    } else if (chance(0.3)) {
      cache = reopened;
    }
  }
});
