import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner} from '../../testing/api.js';
import {button} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {allSent, seeJobStatus} from '../../testing/jobScreens.js';

const rig = browserRig();

test('Check 6: Job status from scheduling', async () => {
  const owner = await newOwner(rig.site);
  const {id} = await newJob(owner);
  const page = await rig.openAs(owner);
  await page.goto(`jobs/${id}`);
  await seeJobStatus(page, 'Lead');
  await button(page, 'Book a visit').tap();
  await button(page, 'Book').tap();
  await seeJobStatus(page, 'Scheduled');

  await allSent(page);
  const job = await owner.get(`/jobs/${id}`);
  assert.equal(job.status, 'scheduled');
  assert.deepEqual(job.assigneeIds, [owner.member.id]);
});
