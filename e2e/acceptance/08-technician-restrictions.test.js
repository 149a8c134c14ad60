import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sentInvoice} from '../../testing/api.js';
import {button, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {newCrew, THIS_MORNING} from '../../testing/crew.js';
import {openTab, seeJobStatus} from '../../testing/jobScreens.js';
import {controlsOn} from '../../testing/teamScreens.js';

const rig = browserRig({startAt: THIS_MORNING});

test('Check 8: Technician restrictions', async () => {
  const {owner, ann, bob, book} = await newCrew(rig.site);
  const {jobId} = await book('Boiler', ann, '10:00');
  await book('Drain', bob, '11:00');
  await owner.patch(`/jobs/${jobId}`, {quotedAmount: 777});
  const invoice = await sentInvoice(owner, jobId, 777);
  const page = await rig.openAs(ann);
  const seesOnlyHerOwn = async () =>
    assert.doesNotMatch(
      await page.locator('body').innerText(),
      /Drain|777|report|invoice|payment|billing/i,
    );

  for (const name of ['Dashboard', 'Schedule', 'Jobs']) {
    await openTab(page, name);
    await page.getByRole('heading', {name, exact: true}).waitFor();
    await button(page, /Boiler/)
      .first()
      .waitFor();
    await seesOnlyHerOwn();
  }
  assert.deepEqual(await controlsOn(page, 'tab'), [
    'Dashboard',
    'Schedule',
    'Jobs',
    'Time clock',
    'Profile',
  ]);
  await button(page, /Boiler/).tap();
  await seeJobStatus(page, 'Scheduled');
  await seesOnlyHerOwn();

  await page.goto(`invoices/${invoice.id}`);
  await see(page, 'Not available for your role');
});
