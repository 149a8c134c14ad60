import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '../../domain/calendar/calendar.js';
import {newJob, newOwner, subscribe} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {readSettings} from '../settings.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const standingOf = ({plan, planPeriod, subscriptionState}) =>
  `${plan} ${planPeriod} ${subscriptionState}`;

test('a purchase after the trial has ended makes the business writable', async () => {
  const owner = await newOwner(site);
  site.clock.advance(30 * DAY_MS);
  await assert.rejects(newJob(owner), {code: 'read_only'});
  const business = await subscribe(owner, {plan: 'solo', period: 'yearly'});
  assert.equal(standingOf(business), 'solo yearly active');
  await newJob(owner);
});

test('one purchase serves one business, even when two bring it at once', async () => {
  const owners = [await newOwner(site), await newOwner(site)];
  const outcomes = await Promise.allSettled(
    owners.map(owner => subscribe(owner, {transactionId: 'shared'})),
  );
  assert.deepEqual(
    outcomes
      .map(({value, reason}) => value?.plan ?? reason.fields.receipt)
      .sort(),
    ['This purchase belongs to another business.', 'crew'],
  );
});

test('grace runs 16 days from when it began, whatever is sent meanwhile', async () => {
  const owner = await newOwner(site);
  const report = async (state, transactionId = 'renewing') =>
    (await subscribe(owner, {transactionId, state})).subscriptionState;
  await report('active');
  assert.equal(await report('grace'), 'grace');
  site.clock.advance(16 * DAY_MS - HOUR_MS);
  assert.equal(await report('grace'), 'grace');
  await newJob(owner);

  site.clock.advance(HOUR_MS);
  await assert.rejects(newJob(owner), {code: 'read_only'});
  await report('expired');
  assert.equal(await report('grace', 'another'), 'expired');
  assert.equal(await report('active', 'another'), 'active');
  assert.equal(await report('grace', 'another'), 'grace');
});

test("an old phone's receipt does not undo a later purchase", async () => {
  const owner = await newOwner(site);
  const first = {transactionId: 'first', plan: 'solo'};
  await subscribe(owner, first);
  await subscribe(owner, {plan: 'unlimited'});
  const business = await subscribe(owner, {...first, state: 'expired'});
  assert.equal(standingOf(business), 'unlimited monthly active');
});

test('a receipt that cannot be read is refused', async () => {
  const owner = await newOwner(site);
  for (const receipt of [undefined, null, 'text', [], {}]) {
    await assert.rejects(owner.post('/subscription/verify', {receipt}), {
      status: 422,
    });
  }
  for (const fault of [{plan: 'none'}, {store: 'apple'}, {state: 'trial'}]) {
    await assert.rejects(subscribe(owner, fault), {status: 422});
  }
  assert.equal(standingOf(await owner.get('/business')), 'none null trial');
});

test('a deployed server takes local receipts only when told to', async t => {
  const PUBLIC_URL = 'https://jobs.example.test';
  const ownerWith = async env => {
    const deployed = await startTestServer({env: {PUBLIC_URL, ...env}});
    t.after(deployed.stop);
    return newOwner(deployed);
  };
  await assert.rejects(subscribe(await ownerWith({})), /test purchases/);
  const allowed = await ownerWith({ALLOW_LOCAL_RECEIPTS: 'true'});
  assert.equal((await subscribe(allowed)).plan, 'crew');
  assert.ok(!readSettings({ALLOW_LOCAL_RECEIPTS: 'false'}).allowLocalReceipts);
});
