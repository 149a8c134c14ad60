import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sharedReads} from './sharedReads.js';

test('a read is shared by its key, and only while it is under way', async () => {
  const share = sharedReads();
  let reads = 0;
  const read = async () => (reads += 1);
  assert.deepEqual(
    await Promise.all(['a', 'a', 'b'].map(key => share(key, read))),
    [1, 1, 2],
  );
  await assert.rejects(
    share('a', () => Promise.reject(new Error('Down'))),
    /Down/,
  );
  assert.equal(await share('a', read), 3);
});
