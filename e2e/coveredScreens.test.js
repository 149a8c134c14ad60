import {test} from 'node:test';
import {newJob, newOwner} from '../testing/api.js';
import {button, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {openTab} from '../testing/jobScreens.js';

const rig = browserRig();

test('a covered list catches up when it is back, and older records when the signal is', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner, {title: 'Old boiler'});
  const page = await rig.openAs(owner);
  await openTab(page, 'Jobs');
  await see(page, 'Old boiler');
  await openTab(page, 'Dashboard');
  await owner.delete(`/jobs/${job.id}`);
  await newJob(owner, {title: 'New pump'});
  await see(page, 'New pump');
  await openTab(page, 'Jobs');
  await button(page, /^New pump/).waitFor();
  await seeNo(page, 'Old boiler');

  await page.route('**/history/**', route => route.abort());
  await page.goto('expenses?day=2020-01-01');
  await see(page, 'The server did not answer');
  await page.context().setOffline(true);
  await page.unroute('**/history/**');
  const fetched = page.waitForResponse('**/history/**');
  await page.context().setOffline(false);
  await fetched;
  await seeNo(page, 'The server did not answer');
});
