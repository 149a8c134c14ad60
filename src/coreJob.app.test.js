import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import Config from 'react-native-config';
import Share from 'react-native-share';
import {
  clientFor,
  freshEmail,
  newJob,
  newOwner,
  PASSWORD,
} from '../testing/api';
import {
  closeApp,
  fill,
  fire,
  openApp,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../testing/jest/phoneApp';
import {linkFor} from '../testing/mailbox';
import {waitFor} from '../testing/waitFor';

// Just past the hour, so that the first free slot has not begun when it is booked.
const rig = phoneRig({startAt: '2026-03-09T12:01:00.000Z'});
// With nothing cached, the PDF code is compiled at the tap.
const FIRST_PDF_MS = 90000;

test('a new user runs a job from sign-up to a paid invoice', async () => {
  const email = freshEmail();
  openApp();
  await press('Start a free 30-day trial');
  await fill('Your name', 'Olive Owner');
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign up');
  await see('Check your email');
  const {token} = await linkFor(rig.site, email, 'confirm');
  await clientFor(rig.site).post('/auth/confirm', {token});

  await fill('Business name', 'Sample Plumbing');
  await fill('Phone', '+1 212 555 0100');
  await fill('Tax rate %', '8.25');
  await fill('Labor cost per hour', '40');
  await press('Create business');

  await press('Jobs', 'tab');
  await press('Add your first job');
  await fill('Customer', 'Žofia Čech');
  await fill('Phone', '(212) 555-0142');
  await fill('Job title', 'Water heater swap');
  await fill('Job address', '12 Alder Ct');
  await fill('Quoted amount', '349.99');
  await press('Save and book');
  await press('Book');
  await press('No thanks');

  await press('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550142');
  await press('Start job');
  await press('Complete job');
  await press('Complete');
  await press('Invoice');
  await press('Mark sent');
  await see('Send for $378.86?');
  await press('Mark sent');
  await see('INV-0001');
  await press('Share PDF');
  await waitFor(
    () => Share.open.mock.calls.length,
    'the share sheet',
    FIRST_PDF_MS,
  );
  expect(Share.open.mock.calls[0][0].url).toMatch(/INV-0001.*\.pdf$/);
  await press('Record payment');
  await press('Save payment');

  const owner = clientFor(rig.site, {email});
  const listed = async kind => (await owner.get(`/${kind}`)).items;
  await waitFor(async () => (await listed('payments')).length, 'the payment');
  expect(await listed('customers')).toMatchObject([{name: 'Žofia Čech'}]);
  expect(await listed('jobs')).toMatchObject([{status: 'completed'}]);
  expect(await listed('visits')).toHaveLength(1);
  expect(await listed('invoices')).toMatchObject([
    {status: 'paid', total: '378.86'},
  ]);
  expect(await listed('payments')).toMatchObject([{amount: '378.86'}]);

  await closeApp();
  await rig.site.halt();
  try {
    openApp();
    await press('Customers', 'tab');
    await press(/Žofia Čech/);
    expect(
      await screen.findByRole('button', {name: /INV-0001/}),
    ).toHaveTextContent(/\$378\.86.*Paid/);
  } finally {
    await rig.site.resume();
  }
});

test("a pin is placed on the map, which Android shows only with Google's key", async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const map = () => screen.queryByLabelText('Map of the job');
  await openAppAs(owner);
  await press('Jobs', 'tab');
  await press(/Water heater swap/);
  await press('Set a pin');
  expect(Boolean(map())).toBe(Platform.OS === 'ios');
  await press('Cancel');

  Config.GOOGLE_MAPS_API_KEY = 'key';
  await press('Set a pin');
  const coordinate = {latitude: 40.71280004, longitude: -74.006};
  await fire(map(), 'press', {nativeEvent: {coordinate}});
  await press('Save pin');
  await see('Move pin');
  const pin = {latitude: 40.7128, longitude: -74.006};
  expect(map().props.region).toMatchObject(pin);
  await waitFor(async () => (await owner.get(`/jobs/${job.id}`)).latitude);
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject(pin);
});
