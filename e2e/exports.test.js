import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {unzipSync} from 'fflate';
import {newJob, newOwner, sentInvoice, subscribe} from '../testing/api.js';
import {button, follow, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {rowsOfCsv} from '../testing/csv.js';

const rig = browserRig();

const downloadBy = async (page, name) => {
  const started = page.waitForEvent('download');
  await button(page, name).tap();
  const download = await started;
  return {url: download.url(), bytes: fs.readFileSync(await download.path())};
};

test('a read-only owner sees the sales tax, takes a spreadsheet, and is offered everything before deleting', async () => {
  const owner = await newOwner(rig.site);
  const {id} = await newJob(owner, {title: 'Čerpadlo'});
  await sentInvoice(owner, id, '349.99', {taxRatePct: '8.25'});
  await subscribe(owner, {state: 'expired'});
  const page = await rig.openAs(owner);
  await follow(page, 'reports');
  await button(page, 'Tax and exports').tap();
  await see(page, '$28.87');

  const csv = await downloadBy(page, /^Invoice lines/);
  assert.ok(String(csv.bytes).startsWith('\uFEFFInvoice,'));
  const [{Job, Total}] = rowsOfCsv(csv.bytes);
  assert.deepEqual([Job, Total], ['Čerpadlo', '378.86']);

  await follow(page, 'settings');
  await button(page, 'Request account deletion').tap();
  const zip = await downloadBy(page, 'Download everything first');
  assert.match(zip.url, /^http/, 'it never passes through the page');
  assert.ok(unzipSync(zip.bytes)['Invoices/INV-0001.pdf']);
  assert.ok(!(await owner.get('/me')).user.deletionRequestedAt);
});
