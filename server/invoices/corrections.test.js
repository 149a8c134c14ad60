import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {payInvoice, voidAndCorrect} from '../../testing/billingStory.js';
import {startTestServer} from '../../testing/server.js';

let site;
let owner;
let job;
let first;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  job = await newJob(owner);
  first = await sentInvoice(owner, job.id, 500);
});

const draft = fields =>
  owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: 'Work', qty: 1, unitPrice: 400}],
    ...fields,
  });
const copyOf = ({id}) => draft({correctsInvoiceId: id});
const act = (verb, {id}) => owner.post(`/invoices/${id}/${verb}`);
const reread = ({id}) => owner.get(`/invoices/${id}`);
const logOf = async invoice =>
  (await reread(invoice)).log.map(({event, amount, to}) => [event, amount, to]);
const split = ({id, date, method}, target, amount) =>
  payInvoice(owner, target, {amount, date, method, splitFromId: id});

test('of two copies made at once, one is refused', async () => {
  await act('void', first);
  const outcomes = await Promise.allSettled([copyOf(first), copyOf(first)]);
  const [made] = outcomes.filter(({value}) => value);
  const [refused] = outcomes.filter(({reason}) => reason);
  assert.match(refused.reason.message, /INV-0001 is already being corrected/);
  await owner.delete(`/invoices/${made.value.id}`);
  assert.equal((await copyOf(first)).status, 'draft');
});

test('no void in a chain of corrections can be copied while one version stands', async () => {
  const second = await voidAndCorrect(owner, first, 450);
  const third = await voidAndCorrect(owner, second, 400);
  for (const old of [first, second]) {
    await assert.rejects(copyOf(old), /already replaced by INV-0003/);
  }
  const unrelated = await draft();
  await assert.rejects(
    owner.patch(`/invoices/${unrelated.id}`, {correctsInvoiceId: first.id}),
    /already replaced by INV-0003/,
  );

  await act('void', third);
  const fourth = await act('send', await copyOf(first));
  assert.equal(fourth.frozen.replaces, 'INV-0003');
  await assert.rejects(copyOf(third), /already replaced by INV-0004/);
});

test('of the replacements that 0.1.0 left, sent ones still work and no more are sent', async () => {
  await act('void', first);
  const sent = [
    await sentInvoice(owner, job.id, 1),
    await sentInvoice(owner, job.id, 2),
  ];
  const drafts = [await draft(), await draft()];
  const ids = [...sent, ...drafts].map(({id}) => `'${id}'`);
  await site.sql(
    `update invoices set "correctsInvoiceId" = '${first.id}' where id in (${ids})`,
  );
  await owner.patch(`/invoices/${drafts[0].id}`, {notes: 'Still editable'});
  await assert.rejects(
    act('send', drafts[0]),
    /already replaced by INV-000[23]/,
  );
  for (const invoice of sent) {
    await payInvoice(owner, invoice);
    assert.equal((await act('send', invoice)).status, 'paid');
    await act('void', invoice);
  }
  assert.equal((await act('send', drafts[0])).number, 'INV-0004');
  await assert.rejects(act('send', drafts[1]), /already replaced by INV-0004/);
});

test("the tenant's payment follows the bill to the landlord, and to no other invoice of theirs", async () => {
  const payment = `/payments/${(await payInvoice(owner, first, {amount: 200})).id}`;
  const landlord = await owner.post('/customers', {
    name: 'Lee Lettings',
    address: '1 High St',
  });
  const given = await owner.patch(`/jobs/${job.id}`, {customerId: landlord.id});
  assert.equal(given.address, '12 Alder Ct');
  const second = await voidAndCorrect(owner, first, 500);
  const third = await voidAndCorrect(owner, second, 450);
  assert.deepEqual(
    [
      second.frozen.replaces,
      third.frozen.customer.address,
      third.frozen.job.address,
    ],
    [undefined, '1 High St', '12 Alder Ct'],
  );
  const other = await sentInvoice(owner, job.id, 300);
  await assert.rejects(
    owner.patch(payment, {invoiceId: other.id}),
    /same customer/,
  );
  await owner.patch(payment, {invoiceId: third.id});
  assert.equal((await reread(third)).balance, '250.00');
});

test('a split payment is logged as moved, and the same money cannot be moved twice', async () => {
  const payment = await payInvoice(owner, first, {amount: 450});
  const second = await voidAndCorrect(owner, first, 400);
  const other = await sentInvoice(owner, job.id, 400);
  await split(payment, second, 400);
  await assert.rejects(split(payment, other, 400), /Only \$50\.00 is left/);
  assert.deepEqual(await logOf(first), [
    ['voided', '500.00', undefined],
    ['payment_moved', '400.00', 'INV-0002'],
  ]);
  const {items} = await owner.get('/payments');
  assert.deepEqual(items.map(({amount, flagged}) => [amount, flagged]).sort(), [
    ['400.00', false],
    ['50.00', true],
  ]);

  await owner.patch(`/payments/${payment.id}`, {
    invoiceId: other.id,
    amount: 45,
  });
  assert.deepEqual((await logOf(first)).slice(2), [
    ['payment_changed', '50.00', '45.00'],
    ['payment_moved', '45.00', 'INV-0003'],
  ]);
  await assert.rejects(split(payment, other, 5), /is on INV-0003/);
});
