import {HOUR_MS} from '~domain/calendar/calendar';
import {createHttp} from '~services/http';
import {createStep} from '~utils/steps';
import {
  clientFor,
  freshEmail,
  newMember,
  newOwner,
  PASSWORD,
} from '../../testing/api';
import {
  makeHardware,
  signedInDevice,
  signIn,
  synced,
} from '../../testing/device';
import {linkFor} from '../../testing/mailbox';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';
import {openDevice} from './device';

let site;
let owner;
let manager;
let hardware;
let phone;

const holdsCustomer = () =>
  [...hardware.storage.rows.values()].some(row => row.includes('Dana Ruiz'));
const reach = async stage => {
  await waitFor(() => phone.store.getState().account.stage === stage, stage);
  await phone.settled();
};
const offered = () =>
  waitFor(() => phone.store.getState().connection.offered, 'the offer');

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

beforeEach(async () => {
  owner = await newOwner(site);
  manager = await newMember(site, owner, 'manager');
  hardware = makeHardware(site);
  phone = await signedInDevice(site, manager, hardware);
  await phone.outbox.save(createStep('customers', {name: 'Dana Ruiz'}));
  await synced(phone);
});
afterEach(() => phone.close());

test('signing out leaves nothing of work that was sent', async () => {
  expect(holdsCustomer()).toBe(true);
  await phone.account.signOut();
  expect(holdsCustomer()).toBe(false);
});

test('being removed leaves nothing of work that was sent', async () => {
  await owner.delete(`/members/${manager.member.id}`);
  await reach('removed');
  expect(holdsCustomer()).toBe(false);
});

test('the offer that follows a restore outlasts a lost sign-in and a sign-out', async () => {
  await site.sql('delete from sessions');
  await site.sql("update installation set generation = 'restored'");
  phone.refresh();
  await reach('signedOut');
  await signIn(phone, manager);
  expect(await offered()).toBe(1);
  await phone.account.signOut();
  await signIn(phone, manager);
  expect(await offered()).toBe(1);
});

test('a phone that sleeps between a refresh and its retry stays signed in', async () => {
  await phone.close();
  await site.clock.advance(HOUR_MS);
  const onShutOut = jest.fn();
  let sleeps = 1;
  const adapter = async config => {
    const reply = await hardware.adapter(config);
    if (config.url === '/auth/refresh' && sleeps-- > 0) {
      await site.clock.advance(HOUR_MS);
    }
    return reply;
  };
  const http = createHttp({...hardware, adapter, onShutOut});
  expect((await http.asMember(null, {url: '/me'})).status).toBe(200);
  expect(onShutOut).not.toHaveBeenCalled();
});

test('a sign-in before confirming moves on by itself after a restart', async () => {
  const guest = clientFor(site);
  const details = {email: freshEmail(), password: PASSWORD};
  await guest.post('/auth/signup', details);
  await phone.account.signOut();
  await phone.account.signIn(details);
  await phone.close();
  phone = await openDevice(hardware);
  await guest.post(
    '/auth/confirm',
    await linkFor(site, details.email, 'confirm'),
  );
  expect(await phone.account.checkConfirmed()).toBe(true);
  await reach('setup');
});

test('a sign-up that joined a team elsewhere, with another password, is asked to sign in', async () => {
  const email = freshEmail();
  await owner.post('/invites', {email, role: 'technician'});
  await phone.account.signOut();
  await phone.account.signUp({email, password: 'the first password'});
  const {token} = await linkFor(site, email, 'invite');
  await clientFor(site).post('/invites/accept', {
    token,
    name: 'Sam',
    password: PASSWORD,
  });
  await phone.account.checkConfirmed();
  expect(phone.store.getState().account).toMatchObject({
    stage: 'signedOut',
    email,
  });
});
