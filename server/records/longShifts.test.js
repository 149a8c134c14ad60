import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

test('only the office accepts a long shift, and new times need a new look', async t => {
  const site = await startTestServer({startAt: '2027-03-09T14:00:00Z'});
  t.after(site.stop);
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const times = {
    startAt: '2027-03-08T00:00:00Z',
    endAt: '2027-03-08T16:00:00Z',
  };
  const {id, flagged} = await technician.post('/time-entries', times);
  const edit = (user, body) => user.patch(`/time-entries/${id}`, body);
  assert.equal(flagged, false);
  assert.equal(
    (await edit(technician, {endAt: '2027-03-08T16:01:00Z'})).flagged,
    true,
  );

  await assert.rejects(edit(technician, {reviewed: true}), {status: 403});
  await assert.rejects(
    technician.post('/time-entries', {...times, reviewed: true}),
    {status: 403},
  );
  assert.equal((await edit(owner, {reviewed: true})).reviewed, true);
  assert.equal((await edit(technician, {note: 'Flood'})).reviewed, true);
  assert.equal(
    (await edit(technician, {endAt: '2027-03-08T20:00:00Z'})).reviewed,
    false,
  );
});
