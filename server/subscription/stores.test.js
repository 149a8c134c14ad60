// Purchases at stand-ins for the two stores, on a server with a deployment's settings.
import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  toInstant,
} from '../../domain/calendar/calendar.js';
import {subscriptionStateAsHeard} from '../../domain/subscription/subscription.js';
import {clientFor, newJob, newOwner, subscribe} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {startServerWithStores} from '../../testing/standInStores.js';
import {readSettings} from '../settings.js';
import {warningsFor} from '../warnings.js';
import {grantPlan} from './grants.js';
import {reviewPurchases} from './review.js';

let shop, site;
before(async () => {
  shop = await startServerWithStores({PRIVACY_URL: 'https://example.test/p'});
  site = shop.site;
  site.server.log.error = line => site.logged.push(line);
});
after(() => shop.stop());

const pass = days => site.clock.advance(days * DAY_MS);
const idOf = owner => owner.business.id;

const standing = async owner => {
  const {plan, subscriptionState} = await owner.get('/business');
  return `${plan} ${subscriptionState}`;
};

const duringOutage = async work => {
  shop.isDown = true;
  await work().finally(() => (shop.isDown = false));
};

const bring = async (owner, store, sale, forger) =>
  owner.post('/subscription/verify', {
    receipt: await store.receiptOf(sale, forger),
  });

// An owner whose trial has ended, and who has then bought.
const subscriber = async (store, details) => {
  const owner = await newOwner(site);
  pass(30);
  await assert.rejects(newJob(owner), {code: 'read_only'});
  const sale = store.sell({boughtFor: idOf(owner), ...details});
  await bring(owner, store, sale);
  return {owner, sale};
};

for (const name of ['apple', 'google']) {
  describe(name, () => {
    let store;
    before(() => (store = shop[name]));
    const change = async (sale, fields) =>
      assert.equal(await store.notify(Object.assign(sale, fields)), 200);

    test('a purchase ends read-only, and a failed renewal gives 16 days', async () => {
      const {owner, sale} = await subscriber(store);
      await newJob(owner);
      // The server hears two days late, and the days count from the paid time's end.
      pass(32);
      await change(sale, {state: 'grace'});
      assert.equal(await standing(owner), 'crew grace');
      site.clock.set(toInstant(sale.paidUntil + 16 * DAY_MS - HOUR_MS));
      await change(sale, {state: 'onHold'});
      await newJob(owner);
      site.clock.advance(HOUR_MS);
      await assert.rejects(newJob(owner), {code: 'read_only'});
      await bring(owner, store, sale);
      assert.equal(await standing(owner), 'crew expired');

      await change(sale, {state: 'active', paidUntil: shop.now() + DAY_MS});
      await newJob(owner);
    });

    test("a forged receipt, or another app's, gives nothing", async () => {
      const owner = await newOwner(site);
      const boughtFor = idOf(owner);
      const sale = store.sell({boughtFor});
      for (const forger of store.forgers) {
        await assert.rejects(bring(owner, store, sale, forger), {status: 422});
        assert.equal(await store.notify(sale, forger), 401);
      }
      for (const fault of [{appId: 'com.other'}, {productId: 'constructor'}]) {
        const other = store.sell({boughtFor, ...fault});
        await assert.rejects(bring(owner, store, other), {status: 422});
        await change(other);
      }
      for (const token of [undefined, '..', 'a/../b', 'a.b.c']) {
        const receipt = {store: name, token, plan: 'crew', state: 'active'};
        await assert.rejects(owner.post('/subscription/verify', {receipt}), {
          status: 422,
        });
      }
      const url = `/subscription/notifications/${name}`;
      await assert.rejects(clientFor(site).post(url), {status: 401});
      await assert.rejects(subscribe(owner), /test purchases/);
      assert.equal(await standing(owner), 'none trial');
    });

    test('a purchase serves the business that it was bought for, or else the first to bring it', async () => {
      const [buyer, other] = [await newOwner(site), await newOwner(site)];
      const sale = store.sell({boughtFor: idOf(buyer)});
      await assert.rejects(bring(other, store, sale), /another business/);
      // The phone never reached the server.
      await change(sale);
      assert.equal(await standing(buyer), 'crew active');
      assert.equal(await standing(other), 'none trial');

      const unnamed = store.sell({productId: 'unlimited_yearly'});
      await change(unnamed);
      const outcomes = await Promise.allSettled(
        [buyer, other].map(owner => bring(owner, store, unnamed)),
      );
      assert.deepEqual(
        outcomes
          .map(({value, reason}) => value?.plan ?? reason.fields.receipt)
          .sort(),
        ['This purchase belongs to another business.', 'unlimited'],
      );
    });

    test('a cancelled plan runs to its end, and a refunded one stops', async () => {
      const cancelled = await subscriber(store);
      await change(cancelled.sale, {renews: false});
      pass(29);
      await newJob(cancelled.owner);
      pass(1);
      assert.equal(await standing(cancelled.owner), 'crew expired');

      const {owner, sale} = await subscriber(store);
      const earlier = {...sale};
      await change(sale, {state: 'refunded'});
      // An earlier notification comes late and twice, and so does its receipt.
      await Promise.all([change(earlier), change(earlier)]);
      await bring(owner, store, earlier);
      assert.equal(await standing(owner), 'crew expired');
    });

    test('an outage refuses nothing for good, and a lost notification is made up for', async () => {
      const {owner, sale} = await subscriber(store);
      const onDevice = await owner.get('/business');
      pass(31);
      sale.paidUntil += 30 * DAY_MS;
      await duringOutage(async () => {
        await assert.rejects(bring(owner, store, sale), {code: 'unavailable'});
        assert.equal(await store.notify(sale), 503);
        await reviewPurchases(site.server);
      });
      assert.equal(await standing(owner), 'crew active');
      assert.equal(
        subscriptionStateAsHeard(onDevice, site.clock.now()),
        'active',
      );
      assert.ok(!site.logged.join().includes(sale.id));

      pass(1);
      await reviewPurchases(site.server);
      pass(20);
      await newJob(owner);
      // With no word at all, it lasts as long as a failed renewal.
      site.clock.set(toInstant(sale.paidUntil + 16 * DAY_MS));
      assert.equal(await standing(owner), 'crew expired');
    });

    test("a test purchase counts only for the operator's testers", async () => {
      const owner = await newOwner(site);
      const sale = store.sell({boughtFor: idOf(owner), isTest: true});
      await change(sale);
      await assert.rejects(bring(owner, store, sale), /test purchase/);
      assert.equal(await standing(owner), 'none trial');
      site.settings.stores.testers = [owner.email];
      await bring(owner, store, sale);
      assert.equal(await standing(owner), 'crew active');
      site.settings.stores.testers = [];
      await change(sale);
      assert.equal(await standing(owner), 'none trial');
    });
  });
}

test('at Google a new plan replaces the old, in either order, and is acknowledged', async () => {
  const {google} = shop;
  const {owner, sale} = await subscriber(google);
  assert.ok(sale.acknowledged);
  const next = google.sell({
    productId: 'solo_yearly',
    replaces: sale.id,
    state: 'pending',
  });
  await google.notify(next);
  assert.equal(await standing(owner), 'crew active');
  assert.ok(!next.acknowledged);

  next.state = 'active';
  await google.notify(next);
  await google.notify(sale);
  assert.equal(await standing(owner), 'solo active');
  assert.ok(next.acknowledged);
});

test('at Apple a subscription changes plan, and moves when bought again for another business', async () => {
  const {owner, sale} = await subscriber(shop.apple);
  await shop.apple.notify(Object.assign(sale, {productId: 'solo_yearly'}));
  assert.equal((await owner.get('/business')).planPeriod, 'yearly');

  const next = await newOwner(site);
  await bring(next, shop.apple, Object.assign(sale, {boughtFor: idOf(next)}));
  assert.equal(await standing(next), 'solo active');
  await assert.rejects(newJob(owner), {code: 'read_only'});
});

test('the largest of several plans counts, and the end of one leaves the others', async () => {
  const {owner, sale} = await subscriber(shop.apple);
  const solo = shop.google.sell({productId: 'solo_monthly'});
  await bring(owner, shop.google, solo);
  const today = site.clock.now().slice(0, 10);
  await grantPlan(site.server, idOf(owner), 'unlimited', addDays(today, 1));
  assert.equal(await standing(owner), 'unlimited active');
  assert.equal((await owner.get('/business')).planPeriod, 'yearly');
  pass(3);
  await newJob(owner);
  await reviewPurchases(site.server);
  assert.equal(await standing(owner), 'crew active');
  await shop.apple.notify(Object.assign(sale, {state: 'refunded'}));
  assert.equal(await standing(owner), 'solo active');
});

test('the server says which stores it has, and what is missing', async () => {
  assert.deepEqual(await clientFor(site).get('/service'), {
    privacyUrl: 'https://example.test/p',
    termsUrl: null,
    supportEmail: null,
    deletionDays: 30,
    stores: ['apple', 'google'],
  });
  assert.match(warningsFor(site.settings).join(), /TERMS_URL/);
  assert.match(
    warningsFor(readSettings({HOST: '0.0.0.0'})).join(),
    /No store is set up.*grant-plan/,
  );
  const env = {GOOGLE_PLAY_PACKAGE: 'com.example'};
  assert.throws(() => readSettings(env), /also set GOOGLE_PLAY_KEY_FILE/);
  await assert.rejects(
    startTestServer({
      env: {...env, GOOGLE_PLAY_KEY_FILE: import.meta.filename},
    }),
    /keys for Google Play cannot be read/,
  );
});
