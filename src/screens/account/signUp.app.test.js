import {secrets} from '~native/secrets';
import {storage} from '~native/storage';
import {
  clientFor,
  confirmedUser,
  freshEmail,
  newOwner,
  PASSWORD,
} from '../../../testing/api';
import {
  closeApp,
  fill,
  openApp,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {linkFor} from '../../../testing/mailbox';

const rig = phoneRig();

test('a phone that was closed while its mail was read moves on, and only the keychain holds its tokens', async () => {
  const email = freshEmail();
  openApp();
  await press('Start a free 30-day trial');
  await see('Create your account');
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign up');
  await see(/^Resend in \d+ s$/);

  await closeApp();
  const {token} = await linkFor(rig.site, email, 'confirm');
  await clientFor(rig.site).post('/auth/confirm', {token});
  openApp();
  await fill('Business name', 'Owner Plumbing');
  await fill('Phone', '+1 212 555 0100');
  await fill('Tax rate %', '8.25');
  await fill('Labor cost per hour', '40');
  await press('Create business');
  await see('Free trial: 30 days left');

  const {accessToken, refreshToken} = await secrets.read();
  const stored = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(stored).toContain(email);
  for (const secret of [accessToken, refreshToken, PASSWORD]) {
    expect(stored).not.toContain(secret);
  }
});

test('an invited person who signs up is pointed to the invite, not to Business setup', async () => {
  const {email} = await confirmedUser(rig.site);
  await (
    await newOwner(rig.site)
  ).post('/invites', {email, role: 'technician'});
  openApp();
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await see('Join Sample Plumbing');
  await press('Set up my own business instead');
  expect(await see('Set up your business')).toBeTruthy();
});
