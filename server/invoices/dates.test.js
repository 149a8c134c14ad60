import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {payInvoice} from '../../testing/billingStory.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  // March 9 in New York, and March 10 in Auckland.
  site = await startTestServer({startAt: '2027-03-10T02:00:00Z'});
});
after(() => site.stop());

const refusedAt = field => error => {
  assert.deepEqual([error.status, Object.keys(error.fields)], [422, [field]]);
  return true;
};

const draftDue = async (dueDate, timeZone = 'America/New_York') => {
  const owner = await newOwner(site, {timeZone});
  const {id} = await owner.post('/invoices', {
    jobId: (await newJob(owner)).id,
    lines: [{description: 'Work', qty: 1, unitPrice: 100}],
    dueDate,
  });
  const path = `/invoices/${id}`;
  return {owner, path, send: body => owner.post(`${path}/send`, body)};
};

test('an invoice due last month is sent only with an issue date before that', async () => {
  const {owner, path, send} = await draftDue('2027-02-15');
  await assert.rejects(send(), refusedAt('dueDate'));
  await owner.patch(path, {issueDate: '2027-02-01'});
  assert.equal((await send()).number, 'INV-0001');
});

test("a due date is held against the business's day when Send was tapped", async () => {
  assert.equal((await (await draftDue('2027-03-09')).send()).status, 'sent');
  const {send} = await draftDue('2027-03-09', 'Pacific/Auckland');
  await assert.rejects(send(), refusedAt('dueDate'));
  const sentOffline = await send({updatedAt: '2027-03-09T02:00:00.000Z'});
  assert.equal(sentOffline.issueDate, '2027-03-09');
});

test('a payment may be post-dated by 90 days, and not to 2031', async () => {
  const owner = await newOwner(site);
  const invoice = await sentInvoice(owner, (await newJob(owner)).id, 100);
  const payOn = date => payInvoice(owner, invoice, {date, amount: 10});
  await assert.rejects(payOn('2031-03-09'), refusedAt('date'));
  await assert.rejects(payOn('2027-06-08'), refusedAt('date'));
  const {id} = await payOn('2027-06-07');
  const edit = body => owner.patch(`/payments/${id}`, body);
  await assert.rejects(edit({date: '2031-03-09'}), refusedAt('date'));

  // One that 0.1.0 took can still be corrected.
  await site.sql(`update payments set date = '2031-03-09' where id = '${id}'`);
  assert.equal((await edit({amount: 20})).amount, '20.00');
  assert.equal((await edit({date: '2027-03-09'})).date, '2027-03-09');
});
