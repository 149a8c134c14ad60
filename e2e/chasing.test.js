import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner} from '../testing/api.js';
import {button, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {mailsTo} from '../testing/mailbox.js';
import {invoiceDue, jobWithEmail} from '../testing/reminders.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

test('everyone overdue is reminded in 3 taps from the dashboard, with no signal', async () => {
  const owner = await newOwner(rig.site);
  const dana = await jobWithEmail(owner, 'Dana Ruiz');
  const eli = await jobWithEmail(owner, 'Eli Stone');
  for (const job of [dana, dana, eli, await newJob(owner)]) {
    await invoiceDue(owner, job, 100, '2025-02-01');
  }
  const page = await rig.openAs(owner);
  await see(page, '$400.00 overdue');
  await page.context().setOffline(true);

  await page.taps();
  await button(page, /^Unpaid invoices/).tap();
  await button(page, 'Remind overdue customers').tap();
  await button(page, 'Email 2 customers').tap();
  await see(page, 'Reminding 2 customers. No email address for 1 more');
  assert.equal(await page.taps(), 3);
  await see(page, 'A reminder is on its way');

  await page.context().setOffline(false);
  const totalsFor = ({email}) =>
    waitFor(
      async () => {
        const mails = await mailsTo(rig.site, email);
        return (
          mails.length &&
          mails.map(({text}) => /Total overdue: (.+)/.exec(text)[1])
        );
      },
      'the reminder',
      30000,
    );
  assert.deepEqual(await totalsFor(dana), ['$200.00']);
  assert.deepEqual(await totalsFor(eli), ['$100.00']);
});
