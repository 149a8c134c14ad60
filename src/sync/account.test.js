import {newMember, newOwner} from '../../testing/api';
import {
  makeHardware,
  signedInDevice,
  signIn,
  synced,
} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';
import {createStep} from '~utils/steps';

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
