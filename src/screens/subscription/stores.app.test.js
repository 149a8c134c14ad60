// The phone's store, through the real server, to the stand-in for that store's own server.
import {createElement} from 'react';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {sheet} from 'react-native-iap';
import {DAY_MS} from '~domain/calendar/calendar';
import {subscriptionStateAsHeard} from '~domain/subscription/subscription';
import {newOwner} from '../../../testing/api';
import {makeHardware, signedInDevice, tablesOf} from '../../../testing/device';
import {phoneRig} from '../../../testing/jest/phoneApp';
import {startServerProcess} from '../../../testing/serverProcess';
import {waitFor} from '../../../testing/waitFor';

const STORE = Platform.OS === 'ios' ? 'apple' : 'google';

// These read the server's address as they load, so they wait for the rig.
phoneRig();
let DeviceProvider, PurchaseWatcher, billingFor;

let site, owner, hardware, device, billing;
const business = () => tablesOf(device).business.all[0];
const buy = plan => billing.purchase(plan, 'monthly', business());

const pay = async request => {
  const productId = request.sku ?? request.skus[0];
  const boughtFor = request.appAccountToken ?? request.obfuscatedAccountId;
  const replaces = request.purchaseToken;
  const sale = {productId, boughtFor, replaces};
  return {productId, purchaseToken: await site.sell([STORE, sale])};
};

beforeAll(async () => {
  ({DeviceProvider} = require('~hooks/useDevice'));
  ({PurchaseWatcher} = require('./PurchaseWatcher'));
  ({billingFor} = require('./useBilling'));
  site = await startServerProcess({withStores: true});
});
afterAll(() => {
  sheet.purchases = [];
  return site.stop();
});

beforeEach(async () => {
  sheet.purchases = [];
  sheet.answer.mockReset().mockImplementation(pay);
  owner = await newOwner(site);
  hardware = makeHardware(site);
  device = await signedInDevice(site, owner, hardware);
  billing = billingFor(device, (await device.account.service()).stores);
});
afterEach(() => device.close());

test("the plans have the store's prices, and a release never has the local store", async () => {
  const [solo] = await billing.getPlans();
  expect(solo.prices.yearly).toMatchObject({text: '64,99 €', amount: '64.99'});
  expect(billingFor(device, ['local']).store.name).toBe('local');
  global.__DEV__ = false;
  const inRelease = billingFor(device, ['local']);
  global.__DEV__ = true;
  expect(inRelease).toBeNull();
});

test('only a paid purchase gives a plan, and a change replaces it', async () => {
  sheet.answer.mockRejectedValueOnce({code: 'user-cancelled'});
  expect(await buy('solo')).toBeNull();
  sheet.answer.mockRejectedValueOnce({code: 'deferred-payment'});
  await expect(buy('solo')).rejects.toThrow('waiting for payment');
  sheet.answer.mockResolvedValueOnce({
    productId: 'solo_monthly',
    purchaseState: 'pending',
  });
  await expect(buy('solo')).rejects.toThrow('waiting for payment');
  expect(await billing.restore()).toBeNull();

  await buy('solo');
  const [first] = sheet.purchases;
  expect(business()).toMatchObject({plan: 'solo', planTerm: {store: STORE}});
  expect((await buy('crew')).plan).toBe('crew');
  expect(sheet.answer).toHaveBeenLastCalledWith(
    STORE === 'apple'
      ? {sku: 'crew_monthly', appAccountToken: business().id}
      : expect.objectContaining({
          purchaseToken: first.purchaseToken,
          subscriptionOffers: [{sku: 'crew_monthly', offerToken: 'base'}],
        }),
  );
  expect(await billing.store.unfinished()).toEqual([]);
});

if (STORE === 'apple') {
  test('a change that starts at the next renewal leaves the plan as it is', async () => {
    await buy('crew');
    sheet.answer.mockResolvedValueOnce(null);
    expect((await buy('solo')).plan).toBe('crew');
  });
}

test("nobody pays twice, or takes over another business's plan", async () => {
  await buy('solo');
  sheet.purchases = [];
  await expect(buy('crew')).rejects.toThrow('another account');
  const boughtFor = (await newOwner(site)).business.id;
  sheet.purchases = [
    await pay({sku: 'solo_yearly', appAccountToken: boughtFor}),
  ];
  await expect(buy('crew')).rejects.toThrow('another business');
  await expect(billing.restore()).rejects.toThrow('another business');
  expect(sheet.answer).toHaveBeenCalledTimes(1);
});

test('a purchase that the server missed goes by itself when the server is back', async () => {
  sheet.answer.mockImplementationOnce(request => {
    hardware.setOnline(false);
    return pay(request);
  });
  await expect(buy('crew')).rejects.toThrow('The store has your purchase');
  expect(await billing.store.unfinished()).toHaveLength(1);

  const open = async () => ({...device, close: () => {}});
  const watcher = createElement(PurchaseWatcher);
  const shown = render(createElement(DeviceProvider, {open}, watcher));
  hardware.setOnline(true);
  await waitFor(() => sheet.purchases[0].isAcknowledgedAndroid, 'the finish');
  expect(business().plan).toBe('crew');
  shown.unmount();
  device.queryClient.clear();
});

test('a device that was away over a renewal stays writable, even if it only half catches up', async () => {
  await buy('crew');
  hardware.setOnline(false);
  await device.refresh();
  // A write this large has a page of the feed to itself, ahead of the renewal.
  const write = {method: 'POST', path: '/customers', body: {name: 'Dana'}};
  await owner.post('/batch', {writes: Array(200).fill(write)});
  await site.clock.advance(60 * DAY_MS);
  const sale = {boughtFor: business().id};
  const token = await site.sell([STORE, sale]);
  await owner.post('/subscription/verify', {receipt: {store: STORE, token}});
  const {paidUntil} = business().planTerm;

  const hasPage = () => tablesOf(device).customers.all.length > 0;
  hardware.link.fault = () => hasPage() && 'drop';
  hardware.setOnline(true);
  await waitFor(hasPage, 'the first page');
  expect(business().planTerm.paidUntil).toBe(paidUntil);
  const {syncedAt} = device.cache.get();
  expect(subscriptionStateAsHeard(business(), syncedAt)).toBe('active');
});
