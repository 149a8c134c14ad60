import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {LIMITS} from '../../domain/limits.js';
import {newJob, newOwner} from '../../testing/api.js';
import {ON_POSTGRES, startTestServer} from '../../testing/server.js';
import {storeLongDrafts} from '../../testing/storedCopies.js';
import {TookTooLong} from '../db/deadline.js';
import {commit} from './commit.js';
import {listRecords} from './list.js';
import {listInTime} from './listInTime.js';
import {ruleRunner} from './ruleRunner.js';

let site, owner;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
});
after(() => site.stop());

const commitRules = (server, work) =>
  commit(
    server,
    {member: owner.member, request: 'test', rulesOnly: true},
    work,
  );

test("a batch's answer is cut to ids once it is large, and so is its repeat's", async () => {
  const [id] = await storeLongDrafts(
    site,
    owner,
    (await newJob(owner)).id,
    1,
    'x'.repeat(4900),
  );
  const writes = Array(20).fill({method: 'POST', path: `/invoices/${id}/send`});
  const send = () => owner.post('/batch', {writes}, {'Idempotency-Key': 'k'});
  const {results} = await send();
  assert.equal(results[0].number, 'INV-0001');
  assert.deepEqual(results.slice(3), Array(17).fill({id}));
  assert.deepEqual(await send(), {results});
});

test('a write that would read too much or run too long is refused, and changes nothing', async () => {
  const job = await newJob(owner);
  const count = Math.ceil(LIMITS.writeReadBytes / 1e6);
  await storeLongDrafts(site, owner, job.id, count, 'x'.repeat(5000));
  const {customerId} = await newJob(owner);
  await assert.rejects(owner.patch(`/jobs/${job.id}`, {customerId}), {
    status: 413,
    code: 'too_much_work',
  });
  const renamed = await owner.patch(`/jobs/${job.id}`, {title: 'Still open'});
  assert.equal(renamed.customerId, job.customerId);

  const run = ruleRunner(site.server.db, job.businessId, {seconds: -1});
  await assert.rejects(run([].values()), {code: 'too_much_work'});
});

test("another business reads and writes while one's rules are running", async () => {
  const other = await newOwner(site);
  await commitRules(site.server, async () => {
    await other.post('/customers', {name: 'Meanwhile'});
  });
  assert.equal((await other.get('/customers')).items.length, 1);
});

test(
  "on SQLite, rules run again if an operator's command wrote meanwhile",
  {skip: ON_POSTGRES},
  async () => {
    const {id} = await owner.post('/customers', {name: 'Ann'});
    const append =
      (text, meanwhile) =>
      async ({books, run}) => {
        const {name} = await run(books.find('customers', id));
        await meanwhile?.shift()?.();
        books.change('customers', id, {name: name + text});
      };
    const command = {...site.server, inWritingTurn: (_id, work) => work()};
    await commitRules(
      site.server,
      append(' Lee', [() => commitRules(command, append(' B.'))]),
    );
    assert.equal((await owner.get(`/customers/${id}`)).name, 'Ann B. Lee');
  },
);

test(
  'on SQLite, a search that outlasts its time is finished by a worker',
  {skip: ON_POSTGRES},
  async t => {
    const {id} = await newJob(owner, {title: 'Sump pump'});
    const asked = [owner.member, 'jobs', {q: 'pump dana pump'}];
    let now = 0;
    t.mock.method(performance, 'now', () => (now += 1000));
    await assert.rejects(
      listRecords(site.server.db, ...asked, 40),
      TookTooLong,
    );
    const {json} = await listInTime(site.server, ...asked);
    assert.deepEqual(
      JSON.parse(json).map(job => job.id),
      [id],
    );
  },
);

test("a batch's malformed request is named by its place", async () => {
  const good = {method: 'POST', path: '/customers', body: {name: 'Ann'}};
  for (const [bad, field] of [
    [{method: 'POST'}, 'writes[1].path'],
    [null, 'writes[1]'],
    ['x', 'writes[1]'],
  ]) {
    const {status, body} = await owner.send('POST', '/batch', {
      writes: [good, bad],
    });
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
});
