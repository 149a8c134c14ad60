import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {preparedInsert} from './prepared.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const addThrottle = preparedInsert('throttles', ['key', 'count', 'endsAt']);

const addAll = keys =>
  site.server.db.transaction().execute(async tx => {
    for (const key of keys) {
      await addThrottle(tx, {key, count: 1, endsAt: '2999'});
    }
  });

test('an unawaited insert that fails undoes its transaction, and names the cause', async () => {
  await assert.rejects(addAll(['a', 'a']), /unique/i);
  await assert.rejects(addAll(['b', 'b', 'c']), /unique/i);
  await addAll(['d']);
  assert.deepEqual(await site.sql('select key from throttles'), [{key: 'd'}]);
});
