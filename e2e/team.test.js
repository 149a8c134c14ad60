// The Team, Subscription and Reports screens.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newOwner} from '../testing/api.js';
import {answer} from '../testing/billingScreens.js';
import {button, installedForOffline, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {newCrew, THIS_MORNING} from '../testing/crew.js';
import {fillIn, fromMenu} from '../testing/jobScreens.js';
import {linkFor} from '../testing/mailbox.js';
import {openFromDrawer} from '../testing/teamScreens.js';

const rig = browserRig({startAt: THIS_MORNING});

const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).tap();

test('inviting, changing a role, and removing someone with visits', async () => {
  const {owner, ann, bob, book, serverHas} = await newCrew(rig.site);
  await book('Earlier', ann, '07:00');
  await book('Later', ann, '14:00');
  const page = await rig.openAs(owner);
  await openFromDrawer(page, 'Team');

  await button(page, 'Invite someone').tap();
  await fillIn(page, {Email: bob.email});
  await answer(page, 'Send invite');
  await see(page, 'Bob Diaz is already on the team.');
  await fillIn(page, {Email: 'Cy@Exampel.test'});
  await page.context().setOffline(true);
  await answer(page, 'Send invite');
  await see(page, 'Invites need a connection.');
  await page.context().setOffline(false);
  await answer(page, 'Retry');
  await see(page, '4 of 6 seats used');
  await fromMenu(page, /cy@exampel/, 'Correct the address');
  await fillIn(page, {Email: bob.email});
  await answer(page, 'Send invite');
  await see(page, 'Bob Diaz is already on the team.');
  await fillIn(page, {Email: 'Cy@Example.test'});
  await answer(page, 'Send invite');
  await button(page, /cy@exampel/).waitFor({state: 'detached'});
  await fromMenu(page, /cy@example/, 'Resend invite');
  await linkFor(rig.site, 'cy@example.test', 'invite', 2);
  await fromMenu(page, /cy@example/, 'Withdraw invite');
  await see(page, 'stops working');
  await answer(page, 'Withdraw invite');
  await see(page, '3 of 6 seats used');
  await button(page, /cy@example/).waitFor({state: 'detached'});

  await fromMenu(page, /Bob Diaz/, 'Change role to manager');
  await button(page, 'Change role').tap();
  await button(page, /Bob Diaz.*Manager/).waitFor();
  assert.equal((await bob.get('/me')).member.role, 'manager');

  await fromMenu(page, /Ann Lee/, 'Remove from team');
  await button(page, /Give their 1 upcoming visit to/).tap();
  await choose(page, 'Bob Diaz');
  await button(page, 'Remove from team').tap();
  await see(page, '2 of 6 seats used');
  await serverHas('Later', 'Bob 03-03 14:00-15:00');
  await serverHas('Earlier', 'Ann 03-03 07:00-08:00');
  await assert.rejects(ann.get('/jobs'), {code: 'removed'});
});

test('a purchase fails, is cancelled, is restored and goes to grace', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner, {screen: 'tablet'});
  const buy = async outcome => {
    await choose(page, outcome);
    await button(page, 'Choose Crew').tap();
  };
  await page.context().setOffline(true);
  await openFromDrawer(page, 'Subscription');
  await see(page, 'Plans need a connection');
  await page.context().setOffline(false);
  await button(page, 'Restore purchases').tap();
  await see(page, 'no purchase to restore');

  await choose(page, 'Yearly');
  await see(page, 'Saves $118.00 a year');
  await buy('Fail');
  await see(page, 'The purchase failed');
  await buy('Cancel');
  await see(page, 'The purchase was cancelled');
  await page.route('**/verify', route => route.abort(), {times: 1});
  await buy('Succeed');
  await see(page, 'The store has your purchase');
  assert.equal((await owner.get('/business')).plan, 'none');

  await button(page, 'Restore purchases').tap();
  await see(page, 'Crew, yearly');
  await choose(page, 'Go to grace');
  await button(page, 'Restore purchases').tap();
  await see(page, 'could not take the payment for Crew');
  await see(page, 'Everything works until Mar 19, 2026');
});

test('a report follows new work, and one opened before is read offline', async () => {
  const owner = await newOwner(rig.site);
  const spend = (amount, date) =>
    owner.post('/expenses', {amount, date, category: 'fuel'});
  await spend(7, '2025-06-30');
  await spend(20, '2026-02-28');
  const page = await rig.openAs(owner, {serviceWorkers: 'allow'});
  const seeSpent = amount => button(page, `Expenses, $${amount}.00`).waitFor();

  await openFromDrawer(page, 'Reports');
  await seeSpent(0);
  await spend(100, '2026-03-01');
  await seeSpent(100);
  await choose(page, 'Quarter');
  await seeSpent(120);
  await choose(page, 'Custom');
  await fillIn(page, {'First day': '2025-06-30', 'Last day': '2025-06-01'});
  await answer(page, 'Show report');
  await see(page, 'The last day cannot be before the first.');
  await fillIn(page, {'Last day': '2026-02-28'});
  await answer(page, 'Show report');
  await seeSpent(27);
  await choose(page, 'Year');
  await button(page, 'Previous year').tap();
  await seeSpent(7);

  await installedForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await seeSpent(100);
  await choose(page, 'Year');
  await button(page, 'Previous year').tap();
  await seeSpent(7);
  await see(page, 'Figures as of Mar 3');
  await page.getByRole('img', {name: 'Line chart'}).waitFor();
  await button(page, 'Previous year').tap();
  await see(page, 'A period needs a connection the first time');
});
