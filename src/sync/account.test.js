import {HOUR_MS} from '~domain/calendar/calendar';
import {createHttp} from '~services/http';
import {createStep} from '~utils/steps';
import {newMember, newOwner} from '../../testing/api';
import {
  makeHardware,
  signedInDevice,
  signIn,
  synced,
} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';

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
