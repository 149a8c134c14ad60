import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {
  button,
  input,
  installedForOffline,
  see,
} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {
  openJobTab,
  pictureFile,
  tapAndChoose,
} from '../../testing/documentScreens.js';
import {plainPicture} from '../../testing/pictures.js';
import {checksumOf, fetchFile} from '../../testing/uploads.js';

const rig = browserRig();

test('Check 9: Offline receipt', async () => {
  const owner = await newOwner(rig.site);
  const technician = await newMember(rig.site, owner, 'technician');
  const job = await newJob(owner, {assigneeIds: [technician.member.id]});
  const page = await rig.openAs(technician, {serviceWorkers: 'allow'});
  await installedForOffline(page);
  await openJobTab(page, job, 'Documents');
  await page.context().setOffline(true);

  await page.taps();
  await tapAndChoose(
    page,
    button(page, 'Receipt'),
    pictureFile(await plainPicture('ivory')),
  );
  await page.locator('input[aria-label="Amount"]:focus').waitFor();
  await input(page, 'Amount').pressSequentially('42.10');
  await button(page, 'Save receipt').tap();
  const pending = button(page, /^Receipt, Materials · \$42\.10, .*Pending/);
  await pending.waitFor();
  assert.equal(await page.taps(), 2);

  await page.reload();
  await pending.waitFor();
  await page.getByRole('tab', {name: 'Costs'}).tap();
  await button(page, /^Materials.*\$42\.10/).waitFor();
  assert.deepEqual((await owner.get('/documents')).items, []);

  await page.getByRole('tab', {name: 'Documents'}).tap();
  await page.context().setOffline(false);
  await see(page, /^Uploaded/);
  const [document, ...others] = (await owner.get('/documents')).items;
  assert.deepEqual([document.uploadState, others], ['uploaded', []]);
  assert.equal(
    checksumOf((await fetchFile(owner, document.id)).body),
    document.checksum,
  );
  const expenses = (await owner.get('/expenses')).items;
  assert.deepEqual(
    expenses.map(({amount, jobId, documentId}) => [amount, jobId, documentId]),
    [['42.10', job.id, document.id]],
  );
});
