// What a route gets without asking for it.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {freshEmail, newJob, newMember, newOwner} from '../../testing/api.js';
import {startServerWith} from '../../testing/server.js';

let site, owner, job;

before(async () => {
  site = await startServerWith(fastify =>
    fastify.register(async scope =>
      scope.post('/careless', async () => ({secret: true})),
    ),
  );
  owner = await newOwner(site);
  job = await newJob(owner);
});
after(() => site.stop());

test('a route that checks nothing is for active office members, whatever key is sent', async () => {
  const technician = await newMember(site, owner, 'technician');
  const former = await newMember(site, owner, 'manager');
  const used = {'Idempotency-Key': 'used'};
  for (const user of [technician, former]) {
    await user.post('/documents', {kind: 'note'}, used);
  }
  await owner.delete(`/members/${former.member.id}`);
  for (const key of [{}, used, {'Idempotency-Key': 'fresh'}]) {
    await assert.rejects(technician.post('/careless', {}, key), {
      code: 'forbidden',
    });
    await assert.rejects(former.post('/careless', {}, key), {code: 'removed'});
  }
  assert.deepEqual(await owner.post('/careless'), {secret: true});
});

test('a field that would be dropped is named, at any depth, and nothing is saved', async () => {
  const line = {description: 'Work', qty: 1, unitPrice: 5};
  const draft = await owner.post('/invoices', {jobId: job.id, lines: [line]});
  const expense = {amount: 5, category: 'fuel', vat: 1};
  const inBatch = {
    method: 'POST',
    path: '/customers',
    body: {name: 'Sam', fax: '1'},
  };
  const {counter} = await owner.get('/changes');
  for (const [method, url, body, field] of [
    ['POST', '/customers', {name: 'Sam', toString: 1}, 'toString'],
    ['PATCH', `/jobs/${job.id}`, {stamps: {}}, 'stamps'],
    [
      'PATCH',
      `/invoices/${draft.id}`,
      {lines: [line, {...line, sku: 'A'}]},
      'lines[1].sku',
    ],
    ['POST', `/invoices/${draft.id}/send`, {notes: 'Thanks'}, 'notes'],
    ['POST', '/documents', {kind: 'receipt', expense}, 'expense.vat'],
    ['POST', '/batch', {writes: [inBatch]}, 'fax'],
    [
      'POST',
      '/batch',
      {writes: [{method: 'PATCH', path: '/business', data: {name: 'New'}}]},
      'writes[0].data',
    ],
    ['PATCH', '/business', {logo: 'x'}, 'logo'],
    ['POST', '/invites', {email: freshEmail(), role: 'manager', cc: 'x'}, 'cc'],
  ]) {
    const {status, body: refusal} = await owner.send(method, url, body);
    assert.deepEqual([status, Object.keys(refusal.fields)], [422, [field]]);
    assert.ok(refusal.message.includes(field));
  }
  assert.equal((await owner.get('/changes')).counter, counter);
});

test('a list refuses a field that is no filter, or that is closed to the caller', async () => {
  await assert.rejects(owner.get('/price-items?taxable=true'), {status: 422});
  const technician = await newMember(site, owner, 'technician');
  await assert.rejects(technician.get('/customers?archived=true'), {
    status: 422,
  });
});
