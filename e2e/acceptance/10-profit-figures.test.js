import {test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {button} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {inMarch} from '../../testing/dashboardScreens.js';
import {openFromDrawer} from '../../testing/teamScreens.js';

const rig = browserRig({startAt: inMarch(9, '16:00')});

test('Check 10: Profit figures', async () => {
  const owner = await newOwner(rig.site, {laborCostPerHour: 40});
  const {id: jobId} = await newJob(owner, {status: 'scheduled'});
  const startAt = inMarch(9, '09:00');
  const date = startAt.slice(0, 10);
  const entry = await owner.post('/time-entries', {jobId, startAt});
  await owner.patch(`/time-entries/${entry.id}`, {endAt: inMarch(9, '14:00')});
  await owner.patch(`/jobs/${jobId}`, {status: 'completed'});
  await owner.post('/expenses', {jobId, amount: 200, category: 'other', date});
  const {id: invoiceId} = await sentInvoice(owner, jobId, 1000);
  await owner.post('/payments', {
    invoiceId,
    amount: 1000,
    method: 'cash',
    date,
  });

  const page = await rig.openAs(owner);
  await openFromDrawer(page, 'Reports');
  for (const name of [
    'Revenue, $1,000.00',
    'Expenses, $200.00',
    'Labor cost, $200.00',
    'Profit, $600.00',
  ]) {
    await button(page, new RegExp(`^${name.replace('$', '\\$')}`)).waitFor();
  }
  await page.getByRole('img', {name: 'Projected profit $600.00'}).waitFor();
  await button(page, /Water heater swap.*\$600\.00/).tap();
  await page.getByRole('tab', {name: 'Overview'}).waitFor();
});
