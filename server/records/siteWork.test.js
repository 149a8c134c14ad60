// Sites, checklists, wrap-ups, parts and signatures, as the crew and the office meet over them.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addMs, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {newJob} from '../../testing/api.js';
import {newCrew} from '../../testing/crew.js';
import {follower} from '../../testing/follower.js';
import {startTestServer} from '../../testing/server.js';
import {newDocument} from '../../testing/uploads.js';

let server, owner, ann, bob;
before(async () => {
  server = await startTestServer();
  ({owner, ann, bob} = await newCrew(server));
});
after(() => server.stop());

const minutesAgo = minutes => addMs(server.clock.now(), -minutes * MINUTE_MS);
const jobForBoth = fields =>
  newJob(owner, {assigneeIds: [ann.member.id, bob.member.id], ...fields});
const placeOf = ({siteId, address, latitude}) => [siteId, address, latitude];

test('a job takes the address and pin of the site that it joins, and then keeps them', async () => {
  const job = await jobForBoth({
    address: '40 Mill Rd, Unit 4',
    latitude: 1,
    longitude: 1,
  });
  const {customerId} = job;
  const url = `/jobs/${job.id}`;
  const [mill, quarry] = [
    await owner.post('/sites', {customerId, address: '40 mill rd.'}),
    await owner.post('/sites', {
      customerId,
      address: '7 Quarry Ln',
      latitude: 7,
      longitude: 7,
    }),
  ];
  const join = async ({id}) => placeOf(await owner.patch(url, {siteId: id}));
  assert.deepEqual(await join(mill), [mill.id, '40 Mill Rd, Unit 4', 1]);
  assert.deepEqual(await join(quarry), [quarry.id, '7 Quarry Ln', 7]);
  assert.deepEqual(await join(mill), [mill.id, '40 mill rd.', null]);

  const made = await owner.post('/jobs', {
    customerId,
    title: 'Tap',
    siteId: quarry.id,
  });
  await owner.patch(`/sites/${quarry.id}`, {address: '9 Quarry Ln'});
  await owner.delete(`/sites/${quarry.id}`);
  assert.deepEqual(placeOf(await owner.get(`/jobs/${made.id}`)), [
    null,
    '7 Quarry Ln',
    7,
  ]);
});

test("a site's notes reach only those with a job there, and never another customer's job", async () => {
  const job = await newJob(owner, {assigneeIds: [ann.member.id]});
  const site = await owner.post('/sites', {
    customerId: job.customerId,
    address: '40 Mill Rd',
    contactPhone: '(212) 555-0177',
    crewNotes: 'Lockbox 4471',
  });
  assert.equal(site.contactPhone, '+12125550177');
  const phone = follower(ann);
  const holdsIt = async () => {
    await phone.pull();
    return phone.held.sites.has(site.id);
  };
  assert.equal(await holdsIt(), false);
  await owner.patch(`/jobs/${job.id}`, {siteId: site.id});
  assert.equal(await holdsIt(), true);

  const {id: customerId} = await owner.post('/customers', {name: 'Buyer'});
  const handed = await owner.patch(`/jobs/${job.id}`, {customerId});
  assert.deepEqual(placeOf(handed), [null, '40 Mill Rd', null]);
  assert.equal(await holdsIt(), false);
  await assert.rejects(owner.patch(`/jobs/${job.id}`, {siteId: site.id}), {
    status: 422,
  });
});

test('ticks from two phones both count, and the earlier of two on one item is credited', async () => {
  const {id: jobId} = await jobForBoth();
  const add = text =>
    owner.post('/checklist-items', {jobId, text, updatedAt: minutesAgo(60)});
  const tick = (user, {id}, updatedAt) =>
    user.patch(`/checklist-items/${id}`, {
      done: true,
      basedOn: {done: false},
      updatedAt,
    });
  const [early, late] = [minutesAgo(30), minutesAgo(20)];
  const ticks = [
    [ann, early],
    [bob, late],
  ];
  for (const arrivals of [ticks, ticks.toReversed()]) {
    const item = await add('Drain the tank');
    for (const [user, at] of arrivals) {
      await tick(user, item, at);
    }
    const {done, doneBy, doneAt} = await owner.get(
      `/checklist-items/${item.id}`,
    );
    assert.deepEqual([done, doneBy, doneAt], [true, ann.member.id, early]);
  }
  assert.deepEqual((await owner.get('/replaced-values')).items, []);

  const flue = await add('Check the flue');
  const url = `/checklist-items/${flue.id}`;
  await owner.patch(`/jobs/${jobId}`, {assigneeIds: [ann.member.id]});
  await tick(bob, flue, late);
  assert.equal((await owner.get(url)).doneBy, bob.member.id);
  assert.equal((await ann.patch(url, {done: false})).doneAt, null);
  await assert.rejects(ann.patch(url, {text: 'Skip it'}), {code: 'forbidden'});
  await assert.rejects(ann.delete(url), {code: 'forbidden'});
});

test('a part outlives its price item, and a wrap-up is changed only by its author or the office', async () => {
  const {id: jobId} = await jobForBoth();
  const item = await owner.post('/price-items', {
    name: 'Relief valve',
    unitPrice: 48,
    description: 'Marked up 40%',
  });
  assert.deepEqual((await ann.get('/price-items?q=valve')).items, [
    {id: item.id, name: 'Relief valve'},
  ]);
  assert.deepEqual((await ann.get('/price-items?q=marked')).items, []);
  await owner.delete(`/price-items/${item.id}`);
  const part = await ann.post('/parts', {
    jobId,
    name: item.name,
    priceItemId: item.id,
    quantity: 2,
  });
  assert.deepEqual([part.name, part.priceItemId], ['Relief valve', null]);

  const {id} = await ann.post('/wrap-ups', {jobId, outcome: 'done'});
  const url = `/wrap-ups/${id}`;
  await assert.rejects(bob.patch(url, {note: 'No'}), {code: 'forbidden'});
  await assert.rejects(ann.patch(url, {dismissed: true}), {code: 'forbidden'});
  await owner.patch(url, {dismissed: true});
  await ann.patch(url, {outcome: 'another_visit'});
  assert.equal((await owner.get(url)).dismissed, false);
});

test('nobody can reword a signature, rename its signer or move it', async () => {
  const [job, other] = [await jobForBoth(), await jobForBoth()];
  const signed = {
    jobId: job.id,
    kind: 'file',
    signedBy: 'Dana Ruiz',
    body: 'Boiler',
  };
  const {id} = await newDocument(ann, signed, Buffer.from('ink'));
  const url = `/documents/${id}`;
  for (const edit of [{body: 'Roof'}, {title: 'Paid'}, {jobId: other.id}]) {
    await assert.rejects(owner.patch(url, edit), {code: 'forbidden'});
  }
  const kept = await owner.patch(url, {signedBy: 'Someone else'});
  assert.deepEqual([kept.signedBy, kept.body], ['Dana Ruiz', 'Boiler']);
});

test('once a part is on an invoice, only the office changes it', async () => {
  const {id: jobId} = await jobForBoth();
  const {id} = await ann.post('/parts', {jobId, name: 'Trap', quantity: 1});
  const url = `/parts/${id}`;
  const work = {kind: 'parts', ids: [id]};
  const draft = await owner.post('/invoices', {
    jobId,
    lines: [{description: 'Trap', qty: 1, unitPrice: 12, work}],
  });
  const refusal = {code: 'forbidden', message: /already counted 1 × Trap/};
  await assert.rejects(ann.patch(url, {quantity: 3}), refusal);
  await assert.rejects(ann.delete(url), refusal);
  assert.equal((await owner.patch(url, {quantity: 2})).quantity, '2');
  await owner.delete(`/invoices/${draft.id}`);
  assert.equal((await ann.patch(url, {quantity: 3})).quantity, '3');
});
