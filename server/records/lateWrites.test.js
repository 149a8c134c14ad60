// Writes that were made with no signal, and arrive after other people's work.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addMs, DAY_MS, HOUR_MS} from '../../domain/calendar/calendar.js';
import {newJob, newMember, newOwner, subscribe} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
let owner;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
  await subscribe(owner);
});
after(() => site.stop());

const hoursAgo = hours => addMs(site.clock.now(), -hours * HOUR_MS);
const newReceipt = jobId =>
  owner.post('/documents', {
    kind: 'receipt',
    jobId,
    expense: {amount: '42.10', category: 'fuel'},
  });

test('deleting a job or a customer takes no more than its user was told of', async () => {
  const {id: jobId, customerId} = await newJob(owner);
  await newReceipt(jobId);
  await owner.post('/documents', {kind: 'note', customerId, body: 'Warranty'});
  for (const [url, parts] of [
    [`/jobs/${jobId}`, 2],
    [`/customers/${customerId}`, 1],
  ]) {
    await assert.rejects(owner.delete(url, {expectedParts: parts - 1}), {
      code: 'delete_blocked',
    });
    await owner.delete(url, {expectedParts: parts});
    await assert.rejects(owner.get(url), {status: 404});
  }
});

test('a removal stops a clock at the tap, or on arrival if it was started since', async () => {
  const updatedAt = hoursAgo(8);
  const endOfShiftFrom = async startAt => {
    const technician = await newMember(site, owner, 'technician');
    const {id} = await technician.post('/time-entries', {startAt});
    await owner.delete(`/members/${technician.member.id}`, {updatedAt});
    return (await owner.get(`/time-entries/${id}`)).endAt;
  };
  assert.equal(await endOfShiftFrom(hoursAgo(10)), updatedAt);
  assert.ok((await endOfShiftFrom(hoursAgo(3))) > hoursAgo(1));
});

test('the later move of a receipt wins, whether its photo or its expense was moved', async () => {
  const [first, earlier, later] = await Promise.all(
    [1, 2, 3].map(() => newJob(owner)),
  );
  for (const order of [urls => urls, urls => urls.toReversed()]) {
    const {id} = await newReceipt(first.id);
    const [expense] = (await owner.get(`/expenses?documentId=${id}`)).items;
    const urls = order([`/documents/${id}`, `/expenses/${expense.id}`]);
    await owner.patch(urls[0], {jobId: later.id});
    await owner.patch(urls[1], {jobId: earlier.id, updatedAt: hoursAgo(1)});
    for (const url of urls) {
      assert.equal((await owner.get(url)).jobId, later.id, url);
    }
  }
});

test('accepting a long shift does not cover times that were changed afterwards', async () => {
  const {id} = await owner.post('/time-entries', {
    startAt: hoursAgo(40),
    endAt: hoursAgo(23),
  });
  const url = `/time-entries/${id}`;
  await owner.patch(url, {endAt: hoursAgo(5)});
  const accepted = {reviewed: true, updatedAt: hoursAgo(1)};
  assert.equal((await owner.patch(url, accepted)).reviewed, false);
});

test('a clock left running on a finished job reaches a new device months later', async () => {
  const {id: jobId} = await newJob(owner);
  const {id} = await owner.post('/time-entries', {jobId, startAt: hoursAgo(1)});
  await owner.patch(`/jobs/${jobId}`, {status: 'cancelled'});
  const isHeldLater = async () => {
    site.clock.advance(100 * DAY_MS);
    const {timeEntries = []} = (await owner.get('/changes')).changes;
    return timeEntries.some(entry => entry.id === id);
  };
  assert.equal(await isHeldLater(), true);
  await owner.patch(`/time-entries/${id}`, {endAt: hoursAgo(0)});
  // So long a shift stays until it is reviewed.
  assert.equal(await isHeldLater(), true);
  await owner.patch(`/time-entries/${id}`, {reviewed: true});
  assert.equal(await isHeldLater(), false);
});
