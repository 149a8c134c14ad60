// Scans every screen with axe, on a phone in light and on a tablet in dark.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accessibilityFaults} from '../testing/accessibility.js';
import {freshEmail, PASSWORD} from '../testing/api.js';
import {browserRig, button, input, see} from '../testing/browser.js';
import {THIS_MORNING} from '../testing/crew.js';
import {follow, fillBusiness} from '../testing/everyScreen.js';
import {linkFor} from '../testing/mailbox.js';

const rig = browserRig({startAt: THIS_MORNING});

// axe passes over what is scrolled out of view.
const TALL = 1800;

const LOOKS = {
  'a phone in light': {viewport: {width: 360, height: TALL}},
  'a tablet in dark': {viewport: {width: 1180, height: TALL}, dark: true},
};

// `walk(scan)` calls `scan(page, name)` on each screen. All faults are reported together.
const expectNoFaults = async walk => {
  const faults = [];
  await walk(async (page, name) => {
    const found = await accessibilityFaults(page);
    faults.push(...found.map(fault => `${name}: ${fault}`));
  });
  assert.deepEqual(faults, []);
};

for (const [look, options] of Object.entries(LOOKS)) {
  test(`a member's screens have no serious fault on ${look}`, () =>
    expectNoFaults(async scan => {
      const {owner, ann, links} = await fillBusiness(rig.site);
      const office = await rig.openAs(owner, options);
      for (const {link} of links) {
        await follow(office, link);
        await scan(office, link);
      }
      await button(office, 'Invoice actions').tap();
      await scan(office, 'a menu');
      await button(office, 'Close').tap();
      await follow(office, 'schedule');
      for (const view of ['Week', 'List']) {
        await office.getByRole('radio', {name: view}).tap();
        await scan(office, `schedule by ${view}`);
      }
      await office.getByRole('tab', {name: 'More'}).tap();
      await scan(office, 'the drawer');

      const field = await rig.openAs(ann, options);
      for (const link of ['dashboard', 'schedule', 'time']) {
        await follow(field, link);
        await scan(field, `a technician's ${link}`);
      }
      await owner.delete(`/members/${ann.member.id}`);
      await see(field, /no longer/i);
      await scan(field, 'removed');
    }));

  test(`the account screens have no serious fault on ${look}`, () =>
    expectNoFaults(async scan => {
      const page = await rig.open(options);
      for (const link of [
        'sign-in',
        'forgot',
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
    }));
}
