import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../domain/calendar/calendar.js';
import {newJob, newOwner, sentInvoice} from '../testing/api.js';
import {answer, recordPayment} from '../testing/billingScreens.js';
import {button, follow, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  openJobTab,
  pictureFile,
  tapAndChoose,
} from '../testing/documentScreens.js';
import {plainPicture} from '../testing/pictures.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: '2027-03-09T14:00:00Z'});

const addCustomer = async (page, name) => {
  await page.goto('customer-form');
  await input(page, 'Name').fill(name);
  await button(page, /^Save/).tap();
  await page.getByRole('heading', {name}).waitFor();
};

const namesOn = async owner =>
  (await owner.get('/customers')).items.map(({name}) => name).sort();

test('a payment on an invoice that was voided meanwhile is kept, and moves to another', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const voided = await sentInvoice(owner, job.id, '100');
  const page = await rig.openAs(owner);
  await page.goto(`invoices/${voided.id}`);
  await button(page, 'Record payment').waitFor();
  await page.context().setOffline(true);
  await recordPayment(page, '40');
  await recordPayment(page, '5');
  await button(page, 'Record payment').waitFor();
  await button(page, 'Sync: offline').tap();
  await see(page, 'Payment of $40.00 on INV-0001 from Dana Ruiz');

  await owner.post(`/invoices/${voided.id}/void`);
  const corrected = await sentInvoice(owner, job.id, '90');
  await page.context().setOffline(false);
  await see(page, '2 items not accepted');
  const card = amount =>
    page.getByRole('group', {name: `Payment of ${amount}`});
  await button(card('$5.00'), 'Discard').tap();
  await answer(page, 'Discard');
  await see(page, '1 item not accepted');

  await page.reload();
  await see(card('$40.00'), 'INV-0001 is void');
  await button(card('$40.00'), 'Fix').tap();
  await answer(page, /^Invoice/);
  await page.getByRole('radio', {name: 'INV-0002'}).tap();
  await button(page, 'Save and send').tap();
  await see(page, 'Everything is sent');

  const {items} = await owner.get('/payments');
  assert.deepEqual(
    items.map(({invoiceId, amount}) => [invoiceId, amount]),
    [[corrected.id, '40.00']],
  );
  assert.equal((await owner.get(`/invoices/${voided.id}`)).status, 'void');
});

test("a deleted job's photos are named in a banner, and move together", async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const other = await newJob(owner, {title: 'Drain camera'});
  const page = await rig.openAs(owner);
  await openJobTab(page, job, 'Documents');
  await page.context().setOffline(true);
  for (const [index, colour] of ['red', 'green', 'blue'].entries()) {
    const picture = pictureFile(await plainPicture(colour));
    await tapAndChoose(page, button(page, 'Photo'), picture);
    await button(page, new RegExp(`${index + 1} files? waiting`)).waitFor();
  }
  await follow(page, 'schedule');
  await owner.delete(`/jobs/${job.id}`);
  await page.context().setOffline(false);
  await see(page, /Not saved: Photo.* for Water heater swap.* 2 more refused/);
  await button(page, 'Resolve').tap();
  await see(page, '3 items not accepted');
  await follow(page, 'schedule');
  await seeNo(page, 'Not saved');

  await follow(page, 'uploads');
  await button(page, 'Move').first().tap();
  await page.getByRole('radio', {name: /Drain camera/}).tap();
  await see(page, 'Do the same for 2 other items?');
  await page
    .getByRole('dialog')
    .locator('img')
    .nth(1)
    .waitFor({state: 'attached'});
  await button(page, 'Move to Drain camera').tap();
  await see(page, 'Everything is uploaded');
  const {items} = await owner.get(`/documents?jobId=${other.id}`);
  assert.equal(items.length, 3);
});

test('the screen says why the queue is held, and offers work again after a restore', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner);
  await page.route(`${rig.site.url}/queue`, route =>
    route.request().postDataJSON().writes[0]?.body.name === 'Ann'
      ? route.fulfill({
          status: 500,
          json: {code: 'server_error', message: 'The server failed.'},
        })
      : route.fallback(),
  );
  await addCustomer(page, 'Ann');
  await addCustomer(page, 'Bea');
  await page.goto('unsent');
  await see(page, 'Trouble syncing');
  await button(page, 'Set aside, and send the rest').tap();
  await see(page, '1 item not accepted');
  assert.deepEqual(await namesOn(owner), ['Bea']);
  await page.unrouteAll();
  await button(page, 'Retry').tap();
  await see(page, 'Everything is sent');

  await rig.site.sql("update installation set generation = 'restored'");
  await button(page, 'Sync now').tap();
  await see(page, 'It may have lost 2 recent changes');
  await button(page, 'Send again').tap();
  await see(page, 'Everything is sent');
  assert.deepEqual(await namesOn(owner), ['Ann', 'Bea']);

  await page.route(`${rig.site.url}/queue`, route => route.abort());
  await addCustomer(page, 'Cal');
  rig.site.clock.advance(31 * DAY_MS);
  await page.unrouteAll();
  await page.goto('unsent');
  await see(page, 'Held while read-only');
  await see(page, 'New customer Cal');
  await page.goto('settings');
  await button(page, 'Sign out').tap();
  await see(page, '1 item not sent yet');
  await answer(page, 'Stay signed in');
  await page.context().setOffline(true);
  await button(page, 'Sync: offline').waitFor();
  await button(page, 'Sign out').tap();
  await see(page, 'You cannot sign in again');
});

test('work that the server is too old for waits, and says why', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner);
  let pagesAsked = 0;
  // To a server of version 0, every write is too new.
  await page.route('**/changes*', async route => {
    pagesAsked += 1;
    const url = route
      .request()
      .url()
      .replace(/wait=\d+/, 'wait=1');
    const json = await (await route.fetch({url})).json();
    await route.fulfill({json: {...json, schema: 0}});
  });
  await follow(page, 'unsent');
  await button(page, 'Sync now').tap();
  // The device asks for a page only once it has stored the one before.
  await waitFor(() => pagesAsked > 1);
  await follow(page, 'customer-form');
  await input(page, 'Name').fill('Early Eve');
  await button(page, 'Save').tap();
  await button(page, 'Sync: waiting for the server').tap();
  await see(page, 'Waiting for a server update');
  await see(page, 'Waits until your server is updated.');
  assert.deepEqual((await owner.get('/customers')).items, []);

  await page.unrouteAll({behavior: 'wait'});
  await button(page, 'Sync now').tap();
  await see(page, 'Everything is sent');
  assert.equal((await owner.get('/customers')).items[0].name, 'Early Eve');
});
