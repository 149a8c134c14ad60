import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor, freshEmail, PASSWORD} from '../../testing/api.js';
import {button, input, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {linkFor} from '../../testing/mailbox.js';

const rig = browserRig({startAt: '2027-03-09T14:00:00Z'});

test('Check 1: Confirmation gate', async () => {
  const email = freshEmail();
  const page = await rig.open({timezoneId: 'Europe/Dublin'});
  await page.goto('./');
  await button(page, 'Start a free 30-day trial').tap();
  await input(page, 'Your name').fill('Olive Owner');
  await input(page, 'Email').fill(`x${email}`);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').tap();

  await button(page, 'Use a different address').tap();
  await see(page, 'Create your account');
  assert.equal(await input(page, 'Email').inputValue(), `x${email}`);
  await input(page, 'Email').fill(` ${email.toUpperCase()} `);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').tap();
  await see(page, 'Check your email');

  await page.goto('dashboard');
  await see(page, 'Check your email');
  await see(page, email);
  assert.ok(await button(page, /^Resend in \d+ s$/).isDisabled());
  assert.equal(await page.getByRole('heading', {name: 'Dashboard'}).count(), 0);

  // The mail app opens the link in a browser that knows nothing of the sign-up.
  const elsewhere = await rig.open();
  await elsewhere.goto((await linkFor(rig.site, email, 'confirm')).link);
  await see(elsewhere, 'Email confirmed');

  await see(page, 'Set up your business');
  await see(page, 'Free trial: 30 days left');
  await input(page, 'Business name').fill('Owner Plumbing');
  await input(page, 'Phone').fill('01 555 0100');
  await input(page, 'Tax rate %').fill('13,5');
  await input(page, 'Labor cost per hour').fill('40');
  await button(page, 'Create business').tap();
  await page.getByRole('heading', {name: 'Dashboard'}).waitFor();
  await see(page, /^Free trial: 30 days left$/);

  const business = await clientFor(rig.site, {email}).get('/business');
  assert.deepEqual(
    [
      business.timeZone,
      business.currency,
      Number(business.taxRatePct),
      business.trialEndsAt.slice(0, 10),
    ],
    ['Europe/Dublin', 'EUR', 13.5, '2027-04-08'],
  );
});
