import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {
  completeJob,
  payInvoice,
  startedJob,
  voidAndCorrect,
} from '../../testing/billingStory.js';
import {follower} from '../../testing/follower.js';
import {startTestServer} from '../../testing/server.js';

const TODAY = '2027-01-12';
const IN_DECEMBER = {issueDate: '2026-12-03', taxRatePct: '8'};

let site;
before(async () => {
  site = await startTestServer({startAt: `${TODAY}T17:00:00.000Z`});
});
after(() => site.stop());

// 417.50 at 8% comes to 450.90.
const billedInDecember = async () => {
  const owner = await newOwner(site);
  const job = await startedJob(owner, {quotedAmount: '417.50'});
  await completeJob(owner, job);
  const invoice = await sentInvoice(owner, job.id, '417.50', IN_DECEMBER);
  const url = `/invoices/${invoice.id}`;
  const standing = async () => {
    const {status, balance, writtenOff} = await owner.get(url);
    return `${status} ${balance} ${writtenOff}`;
  };
  const figures = async (from, to) => {
    const report = await owner.get(`/reports?from=${from}&to=${to}`);
    return [report.revenue, report.revenueTax, report.unpaid];
  };
  return {
    owner,
    job,
    invoice,
    url,
    standing,
    refund: ({id}, amount, more) =>
      owner.post('/refunds', {paymentId: id, amount, date: TODAY, ...more}),
    december: () => figures('2026-12-01', '2026-12-31'),
    january: () => figures('2027-01-01', '2027-01-31'),
  };
};

test('a refund lowers its own month, and nobody is asked for it again', async () => {
  const {owner, invoice, standing, refund, december, january} =
    await billedInDecember();
  await refund(await payInvoice(owner, invoice), '450.90');
  assert.deepEqual(await december(), ['450.90', '33.40', '0.00']);
  assert.deepEqual(await january(), ['-450.90', '-33.40', '0.00']);
  assert.equal(await standing(), 'paid 0.00 0.00');
});

test('a bounced check reopens the balance, and cannot be taken back once that is paid', async () => {
  const {owner, invoice, standing, refund, january} = await billedInDecember();
  const bounce = await refund(await payInvoice(owner, invoice), '450.90', {
    stillOwed: true,
  });
  assert.equal(await standing(), 'sent 450.90 0.00');
  await payInvoice(owner, invoice, {date: TODAY});
  assert.deepEqual(await january(), ['0.00', '0.00', '0.00']);
  const url = `/refunds/${bounce.id}`;
  await assert.rejects(owner.delete(url), {code: 'exceeds_balance'});
  await assert.rejects(owner.patch(url, {stillOwed: false}), {
    code: 'exceeds_balance',
  });
  assert.equal(await standing(), 'paid 0.00 0.00');
});

test('refunds stay within their payment, and after it', async () => {
  const {owner, job, invoice, url, refund} = await billedInDecember();
  const payment = await payInvoice(owner, invoice, {amount: 100});
  const both = await Promise.allSettled([
    refund(payment, 60),
    refund(payment, 60),
  ]);
  assert.deepEqual(both.map(({reason}) => reason?.code).sort(), [
    'exceeds_balance',
    undefined,
  ]);
  await assert.rejects(
    refund(payment, 1, {date: '2026-12-02'}),
    /cannot come before/,
  );
  const first = `/refunds/${both.find(({value}) => value).value.id}`;
  await assert.rejects(owner.patch(first, {amount: '100.01'}), /Only \$100.00/);
  await owner.patch(first, {amount: 70});

  const paid = `/payments/${payment.id}`;
  const other = await sentInvoice(owner, job.id, 500);
  for (const edit of [
    {amount: 69},
    {date: '2027-01-13'},
    {invoiceId: other.id},
  ]) {
    const {body} = await owner.send('PATCH', paid, edit);
    assert.deepEqual(Object.keys(body.fields), Object.keys(edit));
  }
  await assert.rejects(owner.delete(paid), {code: 'delete_blocked'});
  await owner.delete(first);
  assert.equal((await owner.get(paid)).refunded, '0.00');
  const {log, adjustmentLog} = await owner.get(url);
  assert.deepEqual(log, []);
  assert.deepEqual(
    adjustmentLog.map(({event, amount}) => `${event} ${amount}`),
    ['refunded 60.00', 'refund_changed 60.00', 'refund_deleted 70.00'],
  );
});

test('what a void invoice holds is flagged until it is refunded or moved', async () => {
  const {owner, invoice, refund, december} = await billedInDecember();
  const payment = await payInvoice(owner, invoice);
  const correction = await voidAndCorrect(owner, invoice, 400);
  const isFlagged = async () =>
    (await owner.get(`/payments/${payment.id}`)).flagged;
  await refund(payment, '50.90');
  assert.equal(await isFlagged(), true);
  const move = amount =>
    payInvoice(owner, correction, {
      amount,
      date: payment.date,
      splitFromId: payment.id,
    });
  await assert.rejects(move('400.01'), /Only \$400.00/);
  await move(400);
  assert.equal(await isFlagged(), false);
  assert.equal((await december())[0], '450.90');
});

test('a write-off closes the balance, is no revenue, and can be undone', async () => {
  const {owner, job, invoice, url, standing, december, january} =
    await billedInDecember();
  await payInvoice(owner, invoice, {amount: '50.90'});
  const writeOff = body =>
    owner.post(`${url}/write-off`, {date: TODAY, ...body});
  await assert.rejects(writeOff({date: '2026-12-02'}), /cannot come before/);
  await assert.rejects(writeOff({date: '2027-01-13'}), /future/);
  await assert.rejects(writeOff({expectedBalance: 300}), /risen to \$400.00/);
  await writeOff({reason: 'Moved away'});
  await writeOff();
  assert.equal(await standing(), 'paid 0.00 400.00');
  assert.deepEqual(await december(), ['50.90', '3.77', '0.00']);
  assert.deepEqual(await january(), ['0.00', '0.00', '0.00']);
  assert.equal((await owner.get(`/jobs/${job.id}`)).settled, true);
  await assert.rejects(
    payInvoice(owner, invoice, {amount: 1}),
    /Undo the write-off/,
  );

  await owner.post(`${url}/undo-write-off`);
  assert.equal(await standing(), 'partially_paid 400.00 0.00');
  await payInvoice(owner, invoice, {amount: 400});
  await assert.rejects(writeOff(), {code: 'bad_status_move'});
});

test('a refund of a payment from two years ago brings its whole job back to devices', async () => {
  const owner = await newOwner(site);
  const {id: jobId} = await newJob(owner);
  const invoice = await sentInvoice(owner, jobId, 100, {
    issueDate: '2025-01-06',
  });
  const {id: paymentId} = await payInvoice(owner, invoice);
  await owner.patch(`/jobs/${jobId}`, {status: 'cancelled'});
  await site.sql(
    `update jobs set "touchedOn" = '2025-01-06' where id = '${jobId}'`,
  );
  const {held, pull} = follower(owner);
  await pull();
  assert.equal(held.payments.size, 0);
  await owner.post('/refunds', {paymentId, amount: 40, date: TODAY});
  await pull();
  assert.deepEqual(
    [held.invoices.size, held.payments.size, held.refunds.size],
    [1, 1, 1],
  );
});
