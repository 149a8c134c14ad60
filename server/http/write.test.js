import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {addMs, DAY_MS, HOUR_MS} from '../../domain/calendar/calendar.js';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const keyed = () => ({'Idempotency-Key': randomUUID()});
const count = async (user, path) => (await user.get(path)).items.length;

test('a repeated key has no second effect, even when both arrive at once', async () => {
  const owner = await newOwner(site);
  const key = keyed();
  const replies = await Promise.all(
    [1, 2, 3].map(() => owner.send('POST', '/customers', {name: 'Dana'}, key)),
  );
  const seen = replies.map(
    ({status, body, headers}) =>
      `${status} ${body.id} ${headers['change-counter']}`,
  );
  assert.deepEqual([...new Set(seen)], [`201 ${replies[0].body.id} 1`]);

  await owner.delete(`/customers/${replies[0].body.id}`);
  await owner.post('/customers', {name: 'Dana'}, key);
  assert.equal(await count(owner, '/customers'), 0);
  await assert.rejects(owner.post('/expenses', {}, key), {status: 422});
});

test('a refusal is not recorded, so its key can be used again', async () => {
  const owner = await newOwner(site);
  const key = keyed();
  await assert.rejects(owner.post('/customers', {name: ' '}, key), {
    fields: {name: "Enter the customer's name."},
  });
  assert.equal(
    (await owner.post('/customers', {name: 'Dana'}, key)).name,
    'Dana',
  );
});

test('a repeat succeeds after removal, and shows nothing', async () => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  const key = keyed();
  const {id} = await manager.post('/customers', {name: 'Dana'}, key);
  await owner.delete(`/members/${manager.member.id}`);
  assert.deepEqual(await manager.post('/customers', {name: 'Dana'}, key), {id});
  await assert.rejects(manager.post('/customers', {name: 'Eli'}, keyed()), {
    code: 'removed',
  });
  await assert.rejects(manager.get('/customers'), {code: 'removed'});
});

test('the last write wins field by field, and a fast clock wins nothing', async () => {
  const owner = await newOwner(site);
  const url = `/jobs/${(await newJob(owner)).id}`;
  const hoursFromNow = hours => addMs(site.clock.now(), hours * HOUR_MS);
  await owner.patch(url, {address: 'Office', updatedAt: hoursFromNow(9)});
  const stale = await owner.patch(url, {
    title: 'Phone',
    address: 'Phone',
    updatedAt: hoursFromNow(-1),
  });
  assert.deepEqual([stale.title, stale.address], ['Phone', 'Office']);
  assert.equal((await owner.patch(url, {address: 'Later'})).address, 'Later');
});

test('a batch is saved whole or not at all', async () => {
  const owner = await newOwner(site);
  const id = randomUUID();
  const batch = title =>
    owner.post('/batch', {
      writes: [
        {method: 'POST', path: '/customers', body: {id, name: 'Dana'}},
        {method: 'POST', path: '/jobs', body: {customerId: id, title}},
        {method: 'PATCH', path: `/customers/${id}`, body: {notes: 'Dog'}},
      ],
    });
  await assert.rejects(batch(''), {status: 422, step: 1});
  assert.equal(await count(owner, '/customers'), 0);
  const {results} = await batch('Leak');
  assert.deepEqual([results[1].title, results[2].notes], ['Leak', 'Dog']);
  await assert.rejects(
    owner.post('/batch', {writes: [{method: 'POST', path: '/batch'}]}),
    {status: 422},
  );
});

test("another business's ids are not found, and its ids can be reused without touching it", async () => {
  const [ours, theirs] = [await newOwner(site), await newOwner(site)];
  const job = await newJob(theirs);
  await assert.rejects(
    ours.post('/jobs', {customerId: job.customerId, title: 'x'}),
    {status: 404},
  );
  await assert.rejects(newJob(ours, {assigneeIds: [theirs.member.id]}), {
    status: 404,
  });
  assert.equal((await newJob(ours, {id: job.id, title: 'Ours'})).title, 'Ours');
  assert.deepEqual(await theirs.get(`/jobs/${job.id}`), job);
});

test('an unreadable or oversize body gets a clear refusal', async () => {
  const owner = await newOwner(site);
  await assert.rejects(
    owner.post('/customers', '{"name":', {}, {transformRequest: text => text}),
    {code: 'invalid'},
  );
  await assert.rejects(owner.post('/customers', {name: 'x'.repeat(1100000)}), {
    code: 'too_large',
  });
});

test('once the trial ends, writes are refused and repeats still succeed', async () => {
  const owner = await newOwner(site);
  const key = keyed();
  await owner.post('/customers', {name: 'Dana'}, key);
  site.clock.advance(30 * DAY_MS);
  await assert.rejects(owner.post('/customers', {name: 'Eli'}), {
    status: 403,
    code: 'read_only',
  });
  await owner.post('/customers', {name: 'Dana'}, key);
  await owner.post('/account/deletion-request');
  assert.equal(await count(owner, '/customers'), 1);
  assert.equal((await owner.get('/business')).subscriptionState, 'expired');
});

test('a role change or a removal holds for a write whose body is still arriving', async () => {
  const owner = await newOwner(site);
  for (const [method, code] of [
    ['patch', 'forbidden'],
    ['delete', 'removed'],
  ]) {
    const {accessToken, member} = await newMember(site, owner, 'manager');
    const request = http.request(`${site.url}/customers`, {
      method: 'POST',
      headers: {Authorization: `Bearer ${accessToken}`},
    });
    const admitted = new Promise(resolve =>
      // The body is read only once the caller has been let in.
      site.app.server.prependOnceListener('request', incoming =>
        incoming.once('resume', resolve),
      ),
    );
    request.write('{"name":');
    await admitted;
    await owner[method](`/members/${member.id}`, {role: 'technician'});
    const [response] = await once(request.end('"Dana"}'), 'response');
    assert.equal((await json(response)).code, code);
  }
  assert.equal(await count(owner, '/customers'), 0);
});
