import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {currencyUnlocked} from '../db/migrations/005-currency-unlocked.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const isLocked = async owner => (await owner.get('/business')).currencyLocked;
const EXPENSE = {amount: '12', date: '2027-01-04', category: 'fuel'};
const draftOn = (owner, job) =>
  owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: 'Work', qty: '1', unitPrice: '0'}],
  });

test('only a code of ISO 4217 is a currency', async () => {
  const owner = await newOwner(site);
  for (const currency of ['USS', 'XXX', 'US', 'dollars']) {
    await assert.rejects(owner.patch('/business', {currency}), error =>
      /like USD/.test(error.fields.currency),
    );
  }
  for (const currency of ['xpf', 'JPY', 'zwg']) {
    const business = await owner.patch('/business', {currency});
    assert.equal(business.currency, currency.toUpperCase());
  }
});

test('the currency is locked only while some money is on record', async () => {
  const owner = await newOwner(site);
  const quoted = await newJob(owner, {quotedAmount: '500'});
  assert.equal(await isLocked(owner), true);
  await owner.delete(`/jobs/${quoted.id}`);
  await owner.patch('/business', {currency: 'CAD'});

  const job = await newJob(owner, {quotedAmount: '500'});
  const expense = await owner.post('/expenses', EXPENSE);
  const draft = await draftOn(owner, job);
  await owner.patch(`/jobs/${job.id}`, {quotedAmount: '0'});
  await owner.delete(`/expenses/${expense.id}`);
  assert.equal(await isLocked(owner), true);
  await owner.delete(`/invoices/${draft.id}`);
  assert.equal(await isLocked(owner), false);
});

test('a code that an earlier release let in can be mended, once, with money on record', async () => {
  const owner = await newOwner(site);
  const {id} = await owner.get('/business');
  await site.sql(`update business set currency = 'USS' where id = '${id}'`);
  const job = await newJob(owner);
  const sent = await sentInvoice(owner, job.id, '10');
  const draft = await draftOn(owner, job);
  await owner.patch('/business', {name: 'Still opens'});

  await owner.patch('/business', {currency: 'USD'});
  assert.equal((await owner.get(`/invoices/${draft.id}`)).currency, 'USD');
  assert.equal((await owner.get(`/invoices/${sent.id}`)).currency, 'USS');
  await assert.rejects(owner.patch('/business', {currency: 'CAD'}), {
    status: 422,
  });
});

test('the upgrade unlocks the businesses that have no money left', async () => {
  const recording = [
    owner => newJob(owner),
    owner => newJob(owner, {quotedAmount: '500'}),
    owner => owner.post('/expenses', EXPENSE),
    owner => owner.post('/price-items', {name: 'Valve', unitPrice: '3'}),
    async owner => draftOn(owner, await newJob(owner)),
  ];
  const owners = [];
  for (const record of recording) {
    owners.push(await newOwner(site));
    await record(owners.at(-1));
  }
  await site.sql('update business set "currencyLocked" = 1');
  await currencyUnlocked(site.server.db);
  assert.deepEqual(await Promise.all(owners.map(isLocked)), [
    false,
    true,
    true,
    true,
    true,
  ]);
});
