import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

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
