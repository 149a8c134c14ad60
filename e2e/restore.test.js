import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../testing/api.js';
import {button, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

test('after a restore the owner confirms the next invoice number, and a waiting send goes by itself', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const {lines} = await sentInvoice(owner, job.id, '100');
  const draft = await owner.post('/invoices', {jobId: job.id, lines});
  await rig.site.sql(
    `update business set "numberingUnconfirmed" = 1, "restoredAt" = '${rig.site.clock.now()}'`,
  );
  const page = await rig.openAs(owner);
  await see(page, 'Confirm your next invoice number.');
  await page.goto(`invoices/${draft.id}`);
  await button(page, /^Email/).tap();
  await input(page, 'Email address').fill('dana@example.test');
  await button(page, 'Send').tap();
  await button(page, 'Sync: needs attention').waitFor();
  await button(page, 'Review').tap();
  await see(page, 'knows your invoices up to INV-0001');

  await input(page, 'Next invoice number').fill('1');
  await button(page, 'Confirm number').tap();
  await see(page, 'Enter 2 or more.');
  await input(page, 'Next invoice number').fill('inv-0007');
  await button(page, 'Confirm number').tap();
  await seeNo(page, 'Confirm your next invoice number');
  assert.equal(
    await waitFor(
      async () => (await owner.get(`/invoices/${draft.id}`)).number,
    ),
    'INV-0007',
  );
});
