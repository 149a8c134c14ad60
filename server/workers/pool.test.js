import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';
import {workerTask} from './pool.js';
import {takingTurns} from './turns.js';

const FILE = new URL('../../testing/oddTask.js', import.meta.url);
const site = await startTestServer();
after(site.stop);

const logged = [];
const server = {...site.server, log: {error: line => logged.push(line)}};
const ask = (input, options) => workerTask(FILE, options)(server, 'a', input);

test('a task gives its result or its refusal, has a small heap, and cannot write', async () => {
  const input = {act: 'echo', bytes: Uint8Array.of(1, 2)};
  assert.deepEqual(await ask(input), input);
  await assert.rejects(ask({act: 'refuse'}), {
    status: 422,
    fields: {file: 'Not a table.'},
  });
  assert.ok((await ask({act: 'heap'})).heap_size_limit < 512 * 2 ** 20);
  await assert.rejects(ask({act: 'write'}), /read-?only/);
});

test(
  'a task that dies or runs too long is refused and logged, and the next one runs',
  ON_SQLITE_ONLY,
  async () => {
    await assert.rejects(ask({act: 'die'}), {code: 'too_much_work'});
    await ask({act: 'echo'});
    await assert.rejects(ask({act: 'spin'}, {seconds: 0.1}), {
      code: 'too_much_work',
    });
    assert.equal(logged.length, 2);
    assert.deepEqual(await ask({act: 'echo'}), {act: 'echo'});
  },
);

test('businesses take turns, and a line that is too long is refused', async () => {
  const inTurn = takingTurns({atOnce: 1, mostWaiting: 2});
  const order = [];
  const outcomes = await Promise.allSettled(
    [...'aaaab'].map(id => inTurn(id, async () => order.push(id))),
  );
  assert.equal(order.join(''), 'abaa');
  assert.equal(outcomes[3].reason.code, 'rate_limited');
});
