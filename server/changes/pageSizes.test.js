import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {LIMITS} from '../../domain/limits.js';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {follower} from '../../testing/follower.js';
import {startTestServer} from '../../testing/server.js';
import {storeCopies, storeLongDrafts} from '../../testing/storedCopies.js';

const LONG = 'x'.repeat(LIMITS.longText);

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

// The record that fills a page is still sent, and sizes are estimates.
const assertBounded = pages => {
  assert.ok(pages.length > 1);
  for (const page of pages) {
    assert.ok(JSON.stringify(page).length < 1.6 * LIMITS.answerBytes);
  }
};

const addNotes = async (owner, jobId, count) => {
  const note = await owner.post('/documents', {
    jobId,
    kind: 'note',
    title: 'Notes',
    body: LONG,
  });
  return [note.id, ...(await storeCopies(site, 'documents', note, count - 1))];
};

test('a first load and a list give very large invoices a few at a time', async () => {
  const owner = await newOwner(site);
  const job = await newJob(owner);
  const ids = await storeLongDrafts(site, owner, job.id, 7, 'x'.repeat(4900));
  const customer = await owner.post('/customers', {name: 'Ann', notes: LONG});
  await storeCopies(site, 'customers', customer, 150);

  const device = follower(owner);
  assertBounded(await device.pull());
  assert.deepEqual([...device.held.invoices.keys()].sort(), ids.sort());
  assert.equal(device.held.customers.size, 152);

  const pages = [await owner.get('/invoices')];
  while (pages.at(-1).nextCursor) {
    pages.push(await owner.get(`/invoices?cursor=${pages.at(-1).nextCursor}`));
  }
  assertBounded(pages);
  const listed = pages.flatMap(page => page.items);
  assert.deepEqual(
    new Map(listed.map(each => [each.id, each])),
    device.held.invoices,
  );
  assert.equal(listed.length, 7);
});

test('a large job reaches a technician over several pages, job first, with what changes meanwhile', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const job = await newJob(owner);
  const ids = (await addNotes(owner, job.id, 250)).sort();
  const {cursor, counter} = await technician.get('/changes');
  const device = follower({
    get: async path => {
      const page = await technician.get(path);
      if (page.changes.documents?.[0].id === ids[0]) {
        await owner.delete(`/documents/${ids.shift()}`);
        await owner.delete(`/documents/${ids.pop()}`);
      }
      return page;
    },
  });
  await device.pull();
  await owner.patch(`/jobs/${job.id}`, {assigneeIds: [technician.member.id]});

  const pages = await device.pull();
  assertBounded(pages);
  assert.deepEqual(
    [pages[0].counter, pages[0].changes.jobs.length],
    [counter, 1],
  );
  assert.deepEqual([...device.held.documents.keys()].sort(), ids);
  assert.equal(ids.length, 248);
  for (const rest of ['~9999~jobs~', '~1~secrets~', '~x~jobs~']) {
    assert.ok((await technician.get(`/changes?since=${cursor}${rest}`)).reset);
  }
});

test('a write that touches many large records arrives whole, with what it removed', async () => {
  const owner = await newOwner(site);
  const job = await newJob(owner);
  const ids = await addNotes(owner, job.id, 300);
  const device = follower(owner);
  await device.pull();
  await owner.post('/customers', {name: 'Before'});
  await owner.post('/batch', {
    writes: ids.map((id, at) => ({
      path: `/documents/${id}`,
      ...(at % 6
        ? {method: 'PATCH', body: {title: 'Kept'}}
        : {method: 'DELETE'}),
    })),
  });
  await owner.post('/customers', {name: 'After'});
  assertBounded(await device.pull());
  const titles = [...device.held.documents.values()].map(each => each.title);
  assert.deepEqual(titles, Array(250).fill('Kept'));
  assert.equal(device.held.customers.size, 3);
});

test('older jobs come whole, in shorter pages when they are large', async () => {
  const owner = await newOwner(site);
  const jobs = [await newJob(owner), await newJob(owner)];
  for (const {id} of jobs) {
    await storeLongDrafts(site, owner, id, 5, 'x'.repeat(4900));
  }
  const first = await owner.get('/history/jobs');
  const second = await owner.get(`/history/jobs?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first, second].map(({changes}) => [
      changes.jobs[0].id,
      changes.invoices.length,
    ]),
    jobs.map(({id}) => [id, 5]).reverse(),
  );
  await storeLongDrafts(site, owner, jobs[0].id, 5, 'x'.repeat(4900));
  await assert.rejects(owner.get(`/history/jobs/${jobs[0].id}`), {
    code: 'too_much_work',
  });
});
