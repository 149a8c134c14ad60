// Walks every link in the route table, for who may open it and for what axe finds on it.
// A route that is missing from LINKS fails the first test.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {accessibilityFaults} from '../testing/accessibility.js';
import {
  freshEmail,
  newMember,
  newOwner,
  PASSWORD,
  subscribe,
} from '../testing/api.js';
import {sharedPdf} from '../testing/billingScreens.js';
import {
  button,
  follow,
  input,
  outlineOf,
  see,
  seeNo,
} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {THIS_MORNING} from '../testing/crew.js';
import {fillBusiness, LINKS, ROUTES} from '../testing/everyScreen.js';
import {linkFor} from '../testing/mailbox.js';
import {editControlsOn} from '../testing/teamScreens.js';

const rig = browserRig({startAt: THIS_MORNING});

const FEATURES = new URL('../src/routes/features/', import.meta.url);

// axe passes over what is scrolled out of view.
const TALL = 1800;
const LOOKS = {
  'a phone in light': {viewport: {width: 360, height: TALL}},
  'a tablet in dark': {viewport: {width: 1180, height: TALL}, dark: true},
};

// Gives `scan(page, name)`, and the faults that it has found, to report together.
const scanner = () => {
  const faults = [];
  const scan = async (page, name) => {
    const found = await accessibilityFaults(page);
    faults.push(...found.map(fault => `${name}: ${fault}`));
  };
  return {scan, faults};
};

test('every route has a link', () => {
  const paths = fs.readdirSync(FEATURES).flatMap(file => {
    const source = fs.readFileSync(new URL(file, FEATURES), 'utf8');
    return [...source.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);
  });
  assert.deepEqual(paths.sort(), ROUTES.map(({path}) => path).sort());
});

const scanOverlays = async (office, scan) => {
  await button(office, 'Invoice actions').tap();
  await scan(office, 'a menu');
  await button(office, 'Close').tap();
  await follow(office, 'schedule');
  for (const view of ['Week', 'Month', 'List']) {
    await office.getByRole('radio', {name: view}).tap();
    await scan(office, `schedule by ${view}`);
  }
  await office.getByRole('tab', {name: 'More'}).tap();
  await scan(office, 'the drawer');
};

const SCANNED_AS_TECHNICIAN = ['dashboard', 'schedule', 'time'];

test('each link opens only for its roles, with no serious fault on a phone in light or a tablet in dark', async () => {
  const {scan, faults} = scanner();
  const {owner, ann, links} = await fillBusiness(rig.site);
  const inEachLook = user =>
    Promise.all(Object.values(LOOKS).map(look => rig.openAs(user, look)));
  const [offices, fields] = [await inEachLook(owner), await inEachLook(ann)];
  for (const {link, role} of links) {
    const isScanned = SCANNED_AS_TECHNICIAN.includes(link);
    const scanned = [...offices, ...(isScanned ? fields : [])];
    await Promise.all(
      [...new Set([...scanned, fields[0]])].map(page => follow(page, link)),
    );
    await Promise.all(scanned.map(page => scan(page, link)));
    const outline = await outlineOf(fields[0]);
    assert.equal(
      outline.includes('Not available for your role'),
      role !== 'technician',
      link,
    );
    assert.doesNotMatch(outline, /777\.00/, link);
  }
  await Promise.all(offices.map(office => scanOverlays(office, scan)));

  await owner.delete(`/members/${ann.member.id}`);
  for (const field of fields) {
    await see(field, /no longer/i);
    await scan(field, 'removed');
  }
  assert.deepEqual(faults, []);
});

test("a manager has neither the owner's screens nor the owner's controls", async () => {
  const owner = await newOwner(rig.site);
  const office = await rig.openAs(await newMember(rig.site, owner, 'manager'));
  await follow(office, 'team');
  await button(office, 'Invite someone').waitFor();
  assert.equal(await button(office, /Olive Owner|See plans/).count(), 0);
  for (const link of LINKS.owner.views) {
    await follow(office, link);
    await see(office, 'Not available for your role');
  }
});

test('read-only leaves no form or edit control, and still shares a PDF', async () => {
  const {owner, invoice, links} = await fillBusiness(rig.site);
  await subscribe(owner, {state: 'expired'});
  const page = await rig.openAs(owner);
  for (const {link, isForm} of links) {
    await follow(page, link);
    assert.equal(
      await page.getByText('Changes are not available').isVisible(),
      !!isForm,
      link,
    );
    assert.deepEqual(await editControlsOn(page), [], link);
  }
  await follow(page, `invoices/${invoice.id}`);
  assert.match((await sharedPdf(page)).name, /INV-0001/);
});

test('seeNo fails on a screen that has not been drawn', async () => {
  const page = await rig.open();
  await page.setContent('<main></main>');
  await assert.rejects(seeNo(page, 'Quoted', {timeout: 200}), /Timeout/);
  await page.setContent('<h1>Job</h1><p role="progressbar">Loading…</p>');
  await assert.rejects(seeNo(page, 'Quoted', {timeout: 200}), /Timeout/);
  await page.setContent('<h1>Job</h1><p>This part could not be shown</p>');
  await assert.rejects(seeNo(page, 'Quoted'), /could not be shown/);
  await page.setContent('<h1>Job</h1>');
  await seeNo(page, 'Quoted');
});

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the account screens have no serious fault on ${look}`, async () => {
    const {scan, faults} = scanner();
    const page = await rig.open(options);
    for (const link of [
      'sign-in',
      'forgot',
      'delete-account',
      'reset?token=old',
      'invite?token=old',
      'confirm?token=old',
      'sign-up',
    ]) {
      await page.goto(link);
      await page.getByRole('heading').first().waitFor();
      await scan(page, link);
    }
    await button(page, 'Sign up').tap();
    await page.getByRole('alert').first().waitFor();
    await scan(page, 'a form with problems');

    const email = freshEmail();
    await input(page, 'Your name').fill('Olive Owner');
    await input(page, 'Email').fill(email);
    await input(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign up').tap();
    await see(page, 'Check your email');
    await scan(page, 'check-email');
    await page.goto((await linkFor(rig.site, email, 'confirm')).link);
    await see(page, 'Set up your business');
    await scan(page, 'setup');
    assert.deepEqual(faults, []);
  });
}
