import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {DAY_MS} from '../domain/calendar/calendar.js';
import {
  clientFor,
  freshEmail,
  newJob,
  newMember,
  newOwner,
  PASSWORD,
  sentInvoice,
} from '../testing/api.js';
import {button, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  openJobTab,
  pictureFile,
  tapAndChoose,
} from '../testing/documentScreens.js';
import {linkFor} from '../testing/mailbox.js';
import {plainPicture} from '../testing/pictures.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: '2027-03-09T14:00:00Z'});
const NEW_PASSWORD = 'a brand new secret';

const atDashboard = page =>
  page.getByRole('heading', {name: 'Dashboard'}).waitFor();

const signInAs = async (page, email, password = PASSWORD) => {
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').tap();
};

// The change stays in the queue, because no write gets through.
const renameUnsent = async (page, name) => {
  await page.route('**/queue', route => route.abort());
  await page.goto('settings');
  await button(page, 'Change name').tap();
  await input(page, 'Your name').fill(name);
  await button(page, 'Save').tap();
  await see(page, 'Name saved');
};

const sharedBy = async (page, label) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).tap(),
  ]);
  return fs.readFileSync(await download.path());
};

test('a confirmation link in a second tab moves both tabs on', async () => {
  const email = freshEmail();
  await clientFor(rig.site).post('/auth/signup', {email, password: PASSWORD});
  const page = await rig.open();
  await page.goto('./');
  await page.context().setOffline(true);
  await signInAs(page, email);
  await see(page, 'The server cannot be reached');
  await page.context().setOffline(false);
  await button(page, 'Retry').tap();
  await see(page, 'Check your email');

  rig.site.clock.advance(61000);
  await button(page, 'Resend').tap();
  await button(page, /^Resend in/).waitFor();
  const tab = await page.context().newPage();
  await tab.goto('confirm?token=wrong');
  await see(tab, 'This link no longer works');
  await tab.goto((await linkFor(rig.site, email, 'confirm', 2)).link);
  await see(page, 'Set up your business');
  await see(tab, 'Set up your business');
});

test('a reset link signs in here, and signs the other device out', async () => {
  const owner = await newOwner(rig.site);
  const lostPhone = await rig.openAs(owner);
  const page = await rig.open();
  await page.goto('./');
  await input(page, 'Email').fill(owner.email);
  await button(page, 'Forgot password').tap();
  await button(page, 'Send link').tap();
  const {link} = await linkFor(rig.site, owner.email, 'reset');
  await page.goto(link);
  await input(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').tap();
  await atDashboard(page);
  await page.goto(link);
  await button(page, 'Get a new link').waitFor();
  await see(page, 'This link has expired');

  await lostPhone.reload();
  await see(lostPhone, 'Your sign-in has expired');
  assert.equal(await input(lostPhone, 'Email').inputValue(), owner.email);
});

test("an invite skips setup and keeps the last user's unsent work, and a removed member can share theirs", async () => {
  const owner = await newOwner(rig.site);
  const email = freshEmail('tech');
  await owner.post('/invites', {email, role: 'technician'});
  const page = await rig.openAs(owner);
  await renameUnsent(page, 'Olive Oak');

  await page.goto((await linkFor(rig.site, email, 'invite')).link);
  await see(page, 'Olive Owner has invited you as a technician');
  await see(page, `${owner.email} is signed in here`);
  await input(page, 'Your name').fill('Theo Tech');
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').tap();
  await atDashboard(page);

  await renameUnsent(page, 'Théo Žák');
  await page.getByRole('heading', {name: 'Profile'}).waitFor();
  assert.equal(await page.getByText('Business details').count(), 0);
  const {member} = await clientFor(rig.site, {email}).get('/me');
  const job = await newJob(owner, {assigneeIds: [member.id]});
  await openJobTab(page, job, 'Documents');
  await tapAndChoose(
    page,
    button(page, 'Receipt'),
    pictureFile(await plainPicture('ivory')),
  );
  await input(page, 'Amount').fill('42.10');
  await button(page, 'Save receipt').tap();
  await button(page, /^Receipt, .*Pending/).waitFor();
  await owner.delete(`/members/${member.id}`);
  await see(page, 'You are no longer on this team');
  const copy = String(await sharedBy(page, 'Share a copy'));
  assert.match(copy, /Receipt .*of \$42\.10 for Water heater swap/);
  assert.match(copy, /Name: Théo Žák/);
  assert.doesNotMatch(copy, /Olive Oak/);
  const picture = await sharedBy(page, 'Share 1 unsent file');
  assert.equal(picture.toString('hex', 0, 2), 'ffd8');

  await page.unrouteAll();
  await button(page, 'Sign out').tap();
  await signInAs(page, owner.email);
  await waitFor(
    async () => (await owner.get('/me')).member.name === 'Olive Oak',
    "the owner's unsent change",
  );
  await page.goto('unsent');
  await see(page, 'Everything is sent');
  assert.equal(await button(page, /^Share/).count(), 0);
});

test('settings change the business, lock what must stay, and work when read-only', async () => {
  const owner = await newOwner(rig.site);
  const manager = await newMember(rig.site, owner, 'manager');
  const worked = day =>
    owner.post('/time-entries', {
      startAt: `${day}T14:00:00Z`,
      endAt: `${day}T15:00:00Z`,
    });
  const entries = [await worked('2027-03-01'), await worked('2027-03-05')];
  const page = await rig.openAs(manager);
  const openDetails = () =>
    button(page.getByRole('group', {name: 'Business details'}), 'Edit').tap();
  await page.goto('settings');
  await openDetails();
  await input(page, 'First invoice number').fill('INV-0120');
  await input(page, 'Currency').fill('cad');
  await input(page, 'Labor cost per hour').fill('55,5');
  await input(page, 'New rate applies from').fill('2027-03-03');
  await owner.patch('/business', {address: '1 Yard Rd'});
  await button(page, 'Save').tap();
  await waitFor(
    async () => (await owner.get('/business')).currency === 'CAD',
    'the details',
  );
  assert.equal((await owner.get('/business')).address, '1 Yard Rd');
  const rates = await Promise.all(
    entries.map(({id}) => owner.get(`/time-entries/${id}`)),
  );
  assert.deepEqual(
    rates.map(entry => entry.laborRate),
    ['40.00', '55.50'],
  );

  const invoice = await sentInvoice(owner, (await newJob(owner)).id, '10');
  assert.equal(invoice.number, 'INV-0120');
  await openDetails();
  await see(page, 'Fixed, because an invoice has been sent');
  await see(page, 'Fixed, because money has been recorded');
  await button(page, 'Cancel').tap();

  rig.site.clock.advance(31 * DAY_MS);
  await page.reload();
  await see(page, 'Read-only');
  await seeNo(page, /^Edit$/);
  assert.equal(await button(page, 'Change name').count(), 0);
  await button(page, 'Request account deletion').tap();
  await button(page, 'Request deletion').tap();
  await see(page, 'Account deletion requested');
  await button(page, 'Change password').tap();
  await input(page, 'Current password').fill('not my password');
  await input(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save').tap();
  await see(page, 'That is not your current password.');
  await input(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').tap();
  await see(page, 'Password changed');
  await button(page, 'Sign out').tap();
  await signInAs(page, manager.email, NEW_PASSWORD);
  await atDashboard(page);
});

test('a link opened while signed out opens after signing in', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const page = await rig.open();
  await page.goto(`jobs/${job.id}`);
  await signInAs(page, owner.email);
  await page.getByRole('heading', {name: job.title}).waitFor();
  await button(page, 'Back').tap();
  await atDashboard(page);
});
