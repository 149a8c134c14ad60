// Times that cannot be right, and clocks on a job that their person has left.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addMs, HOUR_MS} from '../../domain/calendar/calendar.js';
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

const inHours = hours => addMs(site.clock.now(), hours * HOUR_MS);
const urlOf = ({id}) => `/time-entries/${id}`;

test('a clock-in from the future stays flagged until its start is put right', async () => {
  const startAt = inHours(24);
  const entry = await owner.post('/time-entries', {
    startAt,
    updatedAt: startAt,
  });
  const isFlagged = async body =>
    (await owner.patch(urlOf(entry), body)).flagged;
  assert.equal(entry.flagged, true);
  site.clock.advance(32 * HOUR_MS);
  assert.equal(await isFlagged({endAt: inHours(0)}), true);
  assert.equal(await isFlagged({note: 'Boiler'}), true);
  assert.equal(await isFlagged({startAt: inHours(-7)}), false);
});

test('an end in the future is flagged, and so is a shift of no length', async () => {
  const startAt = inHours(-8);
  const entry = await owner.post('/time-entries', {startAt});
  const isFlagged = async endAt =>
    (await owner.patch(urlOf(entry), {endAt})).flagged;
  assert.equal(await isFlagged(startAt), true);
  assert.equal(await isFlagged(null), false);
  assert.equal(await isFlagged(inHours(1)), true);
  assert.equal(await isFlagged(inHours(0)), false);
});

test('a technician who was taken off a job starts nothing on it, and moves no status', async () => {
  const sam = await newMember(site, owner, 'technician');
  const {id: jobId} = await newJob(owner, {
    status: 'scheduled',
    assigneeIds: [sam.member.id],
  });
  const earlier = {startAt: inHours(-5), endAt: inHours(-4)};
  const worked = await sam.post('/time-entries', {jobId, ...earlier});
  const general = await sam.post('/time-entries', {
    startAt: inHours(1),
    endAt: inHours(1.5),
  });
  const updatedAt = inHours(-1);
  await owner.patch(`/jobs/${jobId}`, {assigneeIds: []});
  site.clock.advance(2 * HOUR_MS);

  const later = {startAt: inHours(-1), endAt: inHours(0)};
  for (const attempt of [
    () => sam.post('/time-entries', {jobId, startAt: inHours(0)}),
    () => sam.post('/time-entries', {jobId, startAt: inHours(-3)}),
    () => sam.post('/time-entries', {jobId, ...later, updatedAt}),
    () => sam.patch(urlOf(general), {jobId}),
    () => sam.patch(urlOf(worked), {endAt: null}),
    () => sam.patch(urlOf(worked), later),
  ]) {
    await assert.rejects(attempt(), {status: 404});
  }

  await sam.patch(urlOf(worked), {startAt: addMs(earlier.startAt, 60000)});
  await sam.post('/time-entries', {jobId, ...earlier});
  const queued = await sam.post('/time-entries', {
    jobId,
    startAt: updatedAt,
    updatedAt,
  });
  assert.equal(
    (await sam.patch(urlOf(queued), {endAt: inHours(0)})).jobId,
    jobId,
  );
  assert.equal((await owner.get(`/jobs/${jobId}`)).status, 'scheduled');
});
