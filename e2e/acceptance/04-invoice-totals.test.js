import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner} from '../../testing/api.js';
import {
  fillLine,
  lineCard,
  seeTotals,
  startInvoice,
} from '../../testing/billingScreens.js';
import {button, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {waitFor} from '../../testing/waitFor.js';

const rig = browserRig();

test('Check 4: Invoice totals', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: '8.25'});
  const job = await newJob(owner);
  const page = await rig.openAs(owner);
  await startInvoice(page, job);
  await fillLine(page, 1, ['Fitting', '2', '150.00']);
  await see(lineCard(page, 1), '$300.00');
  await button(page, 'Add a line').tap();
  await fillLine(page, 2, ['Tank', '1', '49.99']);
  await seeTotals(page, {
    Subtotal: '$349.99',
    'Tax (8.25%)': '$28.87',
    Total: '$378.86',
  });

  await button(page, 'Save draft').tap();
  const {subtotal, tax, total} = await waitFor(
    async () => (await owner.get('/invoices')).items[0],
    'the draft',
  );
  assert.deepEqual([subtotal, tax, total], ['349.99', '28.87', '378.86']);
});
