import assert from 'node:assert/strict';
import {test} from 'node:test';
import {freshEmail, newJob, newOwner, sentInvoice} from '../testing/api.js';
import {answer} from '../testing/billingScreens.js';
import {button, input, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {mailsTo} from '../testing/mailbox.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

test('one check over four invoices takes four taps, with no signal, and gets one receipt', async () => {
  const owner = await newOwner(rig.site);
  const {id: jobId, customerId} = await newJob(owner);
  const email = freshEmail();
  await owner.patch(`/customers/${customerId}`, {email});
  for (const price of [100, 200, 300, 400]) {
    await sentInvoice(owner, jobId, price, {taxRatePct: 0});
  }
  const page = await rig.openAs(owner);
  await page.goto(`customers/${customerId}`);
  await see(page, 'INV-0004');
  await page.context().setOffline(true);
  await page.taps();

  await button(page, 'Receive payment').tap();
  await page.getByRole('radio', {name: 'Check'}).tap();
  await input(page, 'Reference').tap();
  await page.keyboard.type('1042');
  await button(page, 'Save payment').tap();
  await see(page, '$1,000.00 received');
  assert.equal(await page.taps(), 4);

  await button(page, 'Email receipt').tap();
  await answer(page, 'Send');
  await see(page, 'once it reaches the server');
  await page.context().setOffline(false);
  const mail = await waitFor(async () => (await mailsTo(rig.site, email))[0]);
  assert.match(mail.text, /your payment of \$1,000.00/);
  const {items} = await owner.get('/payments');
  assert.deepEqual(
    items
      .map(({amount, method, reference}) => `${amount} ${method} ${reference}`)
      .sort(),
    [100, 200, 300, 400].map(price => `${price}.00 check 1042`),
  );
});
