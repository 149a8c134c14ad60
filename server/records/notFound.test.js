import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

test('a technician is told the same of a deleted job and of one that they have left', async t => {
  const site = await startTestServer();
  t.after(site.stop);
  const owner = await newOwner(site);
  const sam = await newMember(site, owner, 'technician');
  const onIt = {assigneeIds: [sam.member.id]};
  const [left, deleted] = [
    await newJob(owner, onIt),
    await newJob(owner, onIt),
  ];
  await owner.patch(`/jobs/${left.id}`, {assigneeIds: []});
  await owner.delete(`/jobs/${deleted.id}`);
  site.clock.advance(1000);

  const refusal = {
    code: 'not_found',
    message: /It may have been deleted, or you may no longer be on it\./,
  };
  const startAt = site.clock.now();
  const spent = {amount: '5', category: 'fuel', date: startAt.slice(0, 10)};
  for (const {id: jobId} of [left, deleted]) {
    await assert.rejects(sam.get(`/jobs/${jobId}`), refusal);
    await assert.rejects(sam.post('/time-entries', {jobId, startAt}), refusal);
    await assert.rejects(sam.post('/expenses', {jobId, ...spent}), refusal);
  }
  await assert.rejects(owner.get(`/jobs/${deleted.id}`), {
    message: /That job was not found\. It may have been deleted\./,
  });
});
