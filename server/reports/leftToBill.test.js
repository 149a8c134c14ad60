import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {newOwner, sentInvoice} from '../../testing/api.js';
import {
  completeJob,
  payInvoice,
  startedJob,
  voidAndCorrect,
} from '../../testing/billingStory.js';
import {startTestServer} from '../../testing/server.js';
import {jobsWithMoneyLeft} from '../db/migrations/007-jobs-with-money-left.js';

let site;
let owner;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());
beforeEach(async () => {
  site.clock.set('2027-03-09T14:00:00Z');
  owner = await newOwner(site);
});

const bill = async (job, price) => {
  const invoice = await sentInvoice(owner, job.id, price);
  return {...invoice, payment: await payInvoice(owner, invoice)};
};

const correct = async (invoice, price) => {
  const copy = await voidAndCorrect(owner, invoice, price);
  const {payment} = invoice;
  await owner.patch(`/payments/${payment.id}`, {
    invoiceId: copy.id,
    amount: price,
  });
  return {...copy, payment};
};

const completedAfterDeposit = async (title, price = 1000) => {
  const job = await startedJob(owner, {title, quotedAmount: 5000});
  const deposit = await bill(job, price);
  site.clock.advance(1000);
  await completeJob(owner, job);
  return {job, deposit};
};

const report = () => owner.get('/reports?from=2027-03-01&to=2027-03-31');

const titlesHeldMonthsLater = async () => {
  site.clock.advance(120 * DAY_MS);
  const {changes} = await owner.get('/changes');
  return (changes.jobs ?? []).map(({title}) => title).sort();
};

test('the rest of a quote is reported beside the projection until the final invoice', async () => {
  const {job, deposit} = await completedAfterDeposit('Kitchen');
  const {notYetInvoiced, projectedProfit} = await report();
  assert.deepEqual([notYetInvoiced, projectedProfit], ['4000.00', '1000.00']);
  await correct(await correct(deposit, 950), 900);
  assert.equal((await report()).notYetInvoiced, '4100.00');

  const final = await correct(await bill(job, 3900), 3800);
  assert.equal((await report()).notYetInvoiced, '0.00');
  await owner.post(`/invoices/${final.id}/void`);
  assert.equal((await report()).notYetInvoiced, '4100.00');
});

const jobsOfEveryEnding = async () => {
  await completedAfterDeposit('Deposit');
  await correct(
    (await completedAfterDeposit('Deposit corrected')).deposit,
    900,
  );
  await completedAfterDeposit('Paid ahead', 5000);
  await bill((await completedAfterDeposit('Discounted')).job, 3500);
  const waived = await completedAfterDeposit('Waived');
  await owner.patch(`/jobs/${waived.job.id}`, {noInvoiceNeeded: true});
  const cancelled = await startedJob(owner, {title: 'Money on a void'});
  await owner.post(`/invoices/${(await bill(cancelled, 50)).id}/void`);
  await owner.patch(`/jobs/${cancelled.id}`, {status: 'cancelled'});
};
const UNSETTLED = ['Deposit', 'Deposit corrected', 'Money on a void'];

test('jobs with money left to bill or to move stay on devices', async () => {
  await jobsOfEveryEnding();
  assert.deepEqual(await titlesHeldMonthsLater(), UNSETTLED);
});

test('the upgrade brings back those that 0.1.0 marked settled, and no others', async () => {
  await jobsOfEveryEnding();
  await site.sql('update jobs set settled = 1');
  assert.deepEqual(await titlesHeldMonthsLater(), []);
  await site.sql('alter table invoices drop column "isDeposit"');
  await jobsWithMoneyLeft(site.server.db);
  assert.deepEqual(await titlesHeldMonthsLater(), UNSETTLED);
  assert.equal((await report()).notYetInvoiced, '8100.00');
});
