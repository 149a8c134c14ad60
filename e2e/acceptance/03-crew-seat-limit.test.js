import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newMember, newOwner, subscribe} from '../../testing/api.js';
import {button, input, see} from '../../testing/browser.js';
import {browserRig} from '../../testing/browserRig.js';
import {linkFor} from '../../testing/mailbox.js';
import {openFromDrawer} from '../../testing/teamScreens.js';

const rig = browserRig();

test('Check 3: Crew seat limit', async () => {
  const email = 'seventh@example.test';
  const owner = await newOwner(rig.site);
  await subscribe(owner, {plan: 'crew'});
  await Promise.all(
    Array.from({length: 5}, () => newMember(rig.site, owner, 'technician')),
  );

  const page = await rig.openAs(owner);
  await openFromDrawer(page, 'Team');
  await see(page, '6 of 6 seats used');
  await button(page, 'Invite someone').tap();
  await see(page, 'Your plan has 6 seats. Change plan to invite more people');
  await assert.rejects(owner.post('/invites', {email, role: 'technician'}), {
    status: 409,
    code: 'seat_limit',
  });

  await button(page, 'Change plan').tap();
  await button(page, 'Choose Unlimited').tap();
  await see(page, 'Unlimited, monthly');
  await button(page, 'Back').tap();
  await button(page, 'Invite someone').tap();
  await input(page, 'Email').fill(email);
  await button(page, 'Send invite').tap();
  await see(page, '7 seats used, with no limit');
  await linkFor(rig.site, email, 'invite');
});
