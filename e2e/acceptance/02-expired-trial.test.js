import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {newJob, newOwner} from '../../testing/api.js';
import {button, see, seeNo} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {openTab, seeJobStatus} from '../../testing/jobScreens.js';
import {editControlsOn} from '../../testing/teamScreens.js';

const rig = browserRig();

test('Check 2: Expired trial', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const rename = () => owner.patch(`/jobs/${job.id}`, {title: 'Boiler'});
  rig.site.clock.advance(30 * DAY_MS);

  const page = await rig.openAs(owner);
  await openTab(page, 'Jobs');
  await button(page, /Water heater swap/).tap();
  await seeJobStatus(page, 'Lead');
  await see(page, 'Read-only: the free trial has ended.');
  assert.deepEqual(await editControlsOn(page), []);
  await assert.rejects(rename(), {status: 403, code: 'read_only'});

  await button(page, 'Subscribe').tap();
  await button(page, 'Choose Solo').tap();
  await see(page, 'Solo, monthly');
  await button(page, 'Back').tap();
  await seeJobStatus(page, 'Lead');
  await seeNo(page, 'Read-only');
  assert.notDeepEqual(await editControlsOn(page), []);
  await rename();
});
