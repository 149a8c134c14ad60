import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {KINDS} from '../../domain/records/kinds.js';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api.js';
import {sampleBusiness} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';
import {LISTED_KINDS} from './readRoutes.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

test('search ignores case, accents and how a phone is written, and text stays text', async () => {
  const owner = await newOwner(site);
  const names = [
    'Žofia Čech',
    'Ольга Ким',
    '50%_off',
    '50 off',
    'O\'Neil "Pipes"',
    '=1+1',
    '<b>x</b>',
  ];
  for (const name of names) {
    await owner.post('/customers', {
      name,
      phoneE164: name === names[0] ? '(415) 555-0142' : null,
    });
  }
  const found = async q =>
    (await owner.get(`/customers?q=${encodeURIComponent(q)}`)).items.map(
      item => item.name,
    );
  for (const q of [
    'cech ZOFIA',
    '415.555.0142',
    '+1 (415) 555',
    '001 415 555 0142',
  ]) {
    assert.deepEqual(await found(q), ['Žofia Čech'], q);
  }
  assert.deepEqual(await found('ольга'), ['Ольга Ким']);
  assert.deepEqual(await found('%_'), ['50%_off']);
  for (const name of names.slice(4)) {
    assert.deepEqual(await found(name), [name]);
  }
});

test('pages cover a list once, even when its records share a moment', async () => {
  const owner = await newOwner(site);
  const writes = Array.from({length: 205}, (_, index) => ({
    method: 'POST',
    path: '/customers',
    body: {name: `No. ${index}`},
  }));
  await owner.post('/batch', {writes});
  const names = [];
  let cursor = '';
  do {
    const page = await owner.get(`/customers?cursor=${cursor}`);
    names.push(...page.items.map(item => item.name));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual([names.length, new Set(names).size], [205, 205]);
  assert.equal((await owner.get('/customers?limit=999')).items.length, 200);
});

test("from and to are days in the business's zone, both included", async () => {
  const owner = await newOwner(site);
  const {id: jobId} = await newJob(owner);
  const book = (notes, startAt, endAt) =>
    owner.post('/visits', {
      jobId,
      assigneeId: owner.member.id,
      notes,
      startAt,
      endAt,
    });
  await book(
    'evening',
    '2027-03-09T21:00:00-05:00',
    '2027-03-10T00:00:00-05:00',
  );
  await book(
    'overnight',
    '2027-03-09T23:00:00-05:00',
    '2027-03-10T01:00:00-05:00',
  );
  const on = async day =>
    (await owner.get(`/visits?from=${day}&to=${day}`)).items
      .map(item => item.notes)
      .sort();
  assert.deepEqual(await on('2027-03-09'), ['evening', 'overnight']);
  assert.deepEqual(await on('2027-03-10'), ['overnight']);
});

test("a customer's visits and payments are found through their job and invoice", async () => {
  const owner = await newOwner(site);
  const jobs = [await newJob(owner), await newJob(owner)];
  for (const {id: jobId} of jobs) {
    const {id: invoiceId} = await sentInvoice(owner, jobId, 10);
    await owner.post('/payments', {
      invoiceId,
      amount: 5,
      date: '2026-03-09',
      method: 'cash',
    });
    await owner.post('/visits', {
      jobId,
      assigneeId: owner.member.id,
      startAt: '2027-03-09T14:00:00Z',
      endAt: '2027-03-09T15:00:00Z',
    });
  }
  for (const path of ['/visits', '/payments']) {
    const {items} = await owner.get(`${path}?customerId=${jobs[0].customerId}`);
    assert.deepEqual(
      items.map(item => item.jobId),
      [jobs[0].id],
    );
  }
});

test('a filter that a list lacks is refused, not ignored', async () => {
  const owner = await newOwner(site);
  await assert.rejects(owner.get('/payments?status=paid'), {
    status: 422,
    fields: {status: 'This list cannot be filtered by status.'},
  });
  assert.deepEqual((await owner.get('/payments?status=&_=1')).items, []);
});

test("a technician's pages follow on, and hold only their fields", async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const assigneeIds = [technician.member.id];
  const jobs = [
    await newJob(owner, {assigneeIds}),
    await newJob(owner, {assigneeIds}),
  ];
  await newJob(owner);
  const first = await technician.get('/customers?limit=1');
  const rest = await technician.get(`/customers?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({id}) => id).sort(),
    jobs.map(job => job.customerId).sort(),
  );
  assert.deepEqual(Object.keys(first.items[0]), [
    'id',
    'businessId',
    'name',
    'phoneE164',
    'phoneExtension',
    'address',
  ]);
});

test('a list spells each record as its own address does', async () => {
  const {owner, job} = await sampleBusiness(site);
  const odd = 'a "quote", \\ \u0001 \u2028 \ud83d \n🔧';
  await owner.patch(`/jobs/${job.id}`, {description: odd});
  await owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: odd, qty: 1, unitPrice: 0}],
  });
  for (const {path} of LISTED_KINDS.map(kind => KINDS[kind])) {
    const {items} = await owner.get(path);
    assert.ok(items.length, path);
    for (const item of items) {
      assert.deepEqual(item, await owner.get(`${path}/${item.id}`));
    }
  }
});

test("a technician's search ignores accents too, and covers only what they may read", async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const {id: customerId} = await owner.post('/customers', {
    name: 'José Núñez',
    address: '9 Elm St',
    email: 'big-spender@example.test',
  });
  await newJob(owner, {
    customerId,
    address: '',
    assigneeIds: [technician.member.id],
  });
  for (const path of ['/customers', '/jobs']) {
    const found = async (user, q) =>
      (await user.get(`${path}?q=${encodeURIComponent(q)}`)).items.length;
    for (const q of ['JOSÉ', 'nunez', 'elm']) {
      assert.equal(await found(technician, q), 1, q);
    }
    assert.equal(await found(technician, 'spender'), 0);
    assert.equal(await found(owner, 'spender'), 1);
  }
});
