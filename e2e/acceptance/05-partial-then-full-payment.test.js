import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {
  invoiceReaches,
  recordPayment,
  seeTotals,
} from '../../testing/billingScreens.js';
import {button, input, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';

const rig = browserRig();

test('Check 5: Partial then full payment', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const {id} = await sentInvoice(owner, job.id, 349.99, {taxRatePct: 8.25});
  const page = await rig.openAs(owner);
  await page.goto(`invoices/${id}`);

  await recordPayment(page, '100.00');
  await see(page, 'Partially paid');
  await seeTotals(page, {'Balance due': '$278.86'});
  await invoiceReaches(owner, {
    id,
    status: 'partially_paid',
    balance: '278.86',
  });

  await button(page, 'Record payment').tap();
  assert.equal(await input(page, 'Amount').inputValue(), '278.86');
  await button(page, 'Save payment').tap();
  await see(page, /^Paid$/);
  await invoiceReaches(owner, {id, status: 'paid', balance: '0.00'});
  assert.equal(await button(page, 'Record payment').count(), 0);

  await page.goto(`invoices/${id}/payment`);
  await input(page, 'Amount').fill('0.01');
  await button(page, 'Save payment').tap();
  await see(page, 'This invoice is paid in full.');
  await assert.rejects(
    owner.post('/payments', {
      invoiceId: id,
      amount: '0.01',
      date: '2026-03-01',
      method: 'cash',
    }),
    {code: 'exceeds_balance'},
  );
  assert.equal((await owner.get('/payments')).items.length, 2);
});
