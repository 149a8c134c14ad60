import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {addMs, DAY_MS} from '../../domain/calendar/calendar.js';
import {newCrew, THIS_MORNING} from '../../testing/crew.js';
import {follower} from '../../testing/follower.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer({startAt: THIS_MORNING});
});
after(() => site.stop());

const call = (user, visitId, more) =>
  user.post('/calls', {visitId, wasAt: THIS_MORNING, ...more});

test("a call that names another business's visit learns nothing of it, and does nothing to it", async () => {
  const [ours, theirs] = [await newCrew(site), await newCrew(site)];
  const visit = await theirs.book('Boiler', theirs.ann, '15:00');
  const [foreign, unknown] = [
    await call(ours.owner, visit.id),
    await call(ours.owner, randomUUID()),
  ];
  const answerTo = ({id, visitId, createdAt, updatedAt, ...rest}) => rest;
  assert.deepEqual(answerTo(foreign), answerTo(unknown));
  const device = follower(ours.owner);
  await device.pull();
  assert.equal(device.held.visits.size, 0);

  await ours.owner.patch(`/calls/${foreign.id}`, {done: true});
  await ours.owner.delete(`/calls/${foreign.id}`);
  assert.deepEqual(await theirs.owner.get(`/visits/${visit.id}`), visit);
  assert.deepEqual((await theirs.owner.get('/calls')).items, []);
});

test('an old call that nobody ticked is cleared out once its visit is over or gone', async () => {
  const {owner, ann, book} = await newCrew(site);
  const over = await book('Tap', ann, '09:00', {day: '2026-03-02'});
  const coming = await book('Boiler', ann, '09:00', {day: '2026-03-04'});
  const updatedAt = addMs(THIS_MORNING, -40 * DAY_MS);
  for (const visitId of [over.id, coming.id, randomUUID()]) {
    await call(owner, visitId, {updatedAt});
  }
  await call(owner, coming.id);
  assert.deepEqual(
    (await owner.get('/calls')).items.map(({visitId}) => visitId),
    [coming.id, coming.id],
  );
});
