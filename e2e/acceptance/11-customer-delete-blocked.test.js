import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner} from '../../testing/api.js';
import {button, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {allSent, fromMenu, openTab} from '../../testing/jobScreens.js';

const rig = browserRig();

test('Check 11: Customer delete blocked', async () => {
  const owner = await newOwner(rig.site);
  const address = `/customers/${(await newJob(owner)).customerId}`;
  await assert.rejects(owner.delete(address), {
    status: 409,
    code: 'delete_blocked',
  });

  const page = await rig.openAs(owner);
  await openTab(page, 'Customers');
  await button(page, /^Dana Ruiz/).tap();
  await fromMenu(page, 'Customer actions', 'Delete customer');
  await see(page, 'Dana Ruiz has jobs, so they cannot be deleted.');
  assert.equal(await button(page, 'Delete').count(), 0);
  await button(page, 'Archive').tap();
  await see(page, 'This customer is archived.');
  await allSent(page);
  assert.equal((await owner.get(address)).archived, true);

  await button(page, 'Back').tap();
  await button(page, 'Show 1 archived').tap();
  await button(page, /^Dana Ruiz/).tap();
  await button(page, 'Unarchive').tap();
  await button(page, 'Back').tap();
  await see(page, 'No archived customers.');
  await allSent(page);
  assert.equal((await owner.get(address)).archived, false);
});
