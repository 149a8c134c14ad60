import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newMember, newOwner} from '../../testing/api.js';
import {button, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {
  bookedJob,
  goBack,
  inMarch,
  onServer,
} from '../../testing/dashboardScreens.js';
import {openTab} from '../../testing/jobScreens.js';

const rig = browserRig({startAt: inMarch(9, '09:00')});

test('Check 7: Single open time entry', async () => {
  const owner = await newOwner(rig.site);
  const sam = await newMember(rig.site, owner, 'technician');
  const first = await bookedJob(owner, sam, 'Boiler', [9, '09:00', '11:00']);
  const second = await bookedJob(owner, sam, 'Drain', [9, '13:00', '14:00']);
  const runningOnly = job =>
    onServer(
      sam,
      '/time-entries',
      items =>
        items
          .filter(entry => !entry.endAt)
          .map(entry => entry.jobId)
          .join() === job.id,
    );
  const page = await rig.openAs(sam);
  const clockInOnSecond = async () => {
    await button(page, /Drain/).tap();
    await openTab(page, 'Time');
    await button(page, 'Clock in').tap();
  };

  await button(page, 'Clock in').tap();
  await see(page, 'Clocked in · Boiler');
  await clockInOnSecond();
  await see(page, 'Clock out of Boiler before you clock in on Drain.');
  await button(page, 'Cancel').tap();
  assert.equal((await runningOnly(first)).length, 1);
  assert.equal((await owner.get(`/jobs/${first.id}`)).status, 'in_progress');
  assert.equal((await owner.get(`/jobs/${second.id}`)).status, 'scheduled');
  await assert.rejects(
    sam.post('/time-entries', {
      jobId: second.id,
      startAt: rig.site.clock.now(),
    }),
    {code: 'already_clocked_in'},
  );

  await goBack(page);
  await button(page, 'Clock out').tap();
  await see(page, 'Not clocked in');
  await clockInOnSecond();
  await see(page, 'Running');
  assert.equal((await runningOnly(second)).length, 2);
});
