import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {jobProfitOf} from '../../domain/financials/jobProfit.js';
import {subtract, sumAmounts, sumField} from '../../domain/money/money.js';
import {
  depositInvoiceFor,
  invoiceFromQuotes,
} from '../../domain/quotes/invoiceStart.js';
import {newOwner, sentInvoice} from '../../testing/api.js';
import {
  completeJob,
  payInvoice,
  startedJob,
} from '../../testing/billingStory.js';
import {exportedRows} from '../../testing/csv.js';
import {sentQuote} from '../../testing/quotes.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';

const TODAY = '2027-01-12';
const DECEMBER = '?from=2026-12-01&to=2026-12-31';
const JANUARY = '?from=2027-01-01&to=2027-01-31';
const BOTH = '?from=2026-12-01&to=2027-01-31';

let site;
before(async () => {
  site = await startTestServer({startAt: `${TODAY}T17:00:00.000Z`});
});
after(() => site.stop());

const refundOf = (owner, {id, amount}, more) =>
  owner.post('/refunds', {paymentId: id, amount, date: TODAY, ...more});

const leftToInvoice = async owner =>
  (await owner.get(`/reports${JANUARY}`)).notYetInvoiced;

// 347.25 of a quote for 1,157.50 is paid, and the final invoice is a draft.
const paidInDecember = async () => {
  const owner = await newOwner(site);
  const {id: jobId} = await startedJob(owner);
  const {id: quoteId} = await sentQuote(owner, jobId);
  const quote = await owner.post(`/quotes/${quoteId}/accept`);
  const draft = body => owner.post('/invoices', {jobId, ...body});
  const send = ({id}, body) => owner.post(`/invoices/${id}/send`, body);
  const deposit = await send(
    await draft({
      ...depositInvoiceFor([quote], {depositPct: 30}),
      issueDate: '2026-12-03',
    }),
  );
  const payment = await payInvoice(owner, deposit);
  const final = await draft(invoiceFromQuotes([quote], [deposit]));
  return {
    owner,
    jobId,
    final,
    refund: more => refundOf(owner, payment, more),
    sendFinal: body => send(final, body),
    standing: async () => [
      await leftToInvoice(owner),
      (await owner.get(`/invoices/${final.id}`)).total,
    ],
  };
};

test('a deposit that is all given back is left to invoice, and a draft stops taking it off', async () => {
  const {owner, refund, sendFinal, standing} = await paidInDecember();
  await refund({amount: '47.25'});
  assert.deepEqual(await standing(), ['752.50', '810.25']);
  const rest = await refund({amount: 300, stillOwed: true});
  assert.deepEqual(await standing(), ['752.50', '810.25']);
  await owner.patch(`/refunds/${rest.id}`, {stillOwed: false});
  assert.deepEqual(await standing(), ['1075.00', '1157.50']);
  await assert.rejects(sendFinal({expectedTotal: '810.25'}), /now \$1,157.50/);
  await owner.delete(`/refunds/${rest.id}`);
  assert.deepEqual(await standing(), ['752.50', '810.25']);
});

test('work whose deposit was returned is invoiced and taxed once, and December stays as it was', async () => {
  const {owner, jobId, final, refund, sendFinal} = await paidInDecember();
  const {id: refundId} = await refund();
  await sendFinal();
  for (const [period, total, tax] of [
    [DECEMBER, '347.25', '24.75'],
    [JANUARY, '810.25', '57.75'],
    [BOTH, '1157.50', '82.50'],
  ]) {
    assert.equal((await owner.get(`/reports/tax${period}`)).invoiced.tax, tax);
    for (const name of ['invoices', 'invoice-lines']) {
      const rows = await exportedRows(owner, name, period);
      assert.deepEqual(
        [sumField(rows, 'Total'), sumField(rows, 'Tax')],
        [total, tax],
      );
    }
    const inFile = async (name, net, taxes) => {
      const rows = await exportedRows(owner, name, period);
      return sumAmounts([sumField(rows, net), sumField(rows, taxes)]);
    };
    // Every line here has a quantity of 1.
    assert.equal(await inFile('xero', '*UnitAmount', 'TaxAmount'), total);
    const [sold, credited] = await Promise.all(
      ['quickbooks', 'quickbooks-credits'].map(name =>
        inFile(name, '*ItemAmount', 'ItemTaxAmount'),
      ),
    );
    assert.equal(subtract(sold, credited), total);
  }
  const {invoiced, expectedProfit} = jobProfitOf(
    await owner.get(`/jobs/${jobId}`),
    {
      invoices: await allOf(owner, '/invoices'),
      payments: await allOf(owner, '/payments'),
      refunds: await allOf(owner, '/refunds'),
      expenses: [],
      timeEntries: [],
    },
  );
  assert.deepEqual([invoiced, expectedProfit], ['1075.00', '1075.00']);

  await assert.rejects(owner.delete(`/refunds/${refundId}`), /billed twice/);
  await owner.post(`/invoices/${final.id}/void`);
  await owner.delete(`/refunds/${refundId}`);
  assert.equal(await leftToInvoice(owner), '752.50');
});

test('a deposit that is given back after the final invoice is not asked for again', async () => {
  const {owner, refund, sendFinal, standing} = await paidInDecember();
  await sendFinal();
  await refund();
  assert.deepEqual(await standing(), ['0.00', '810.25']);
  const {invoiced} = await owner.get(`/reports/tax${BOTH}`);
  assert.equal(invoiced.tax, '82.50');
});

test('once the final invoice is void, a deposit is left to invoice only if it was back before that', async () => {
  for (const [date, left] of [
    ['2026-12-20', '1075.00'],
    [TODAY, '752.50'],
  ]) {
    const {owner, final, refund, sendFinal} = await paidInDecember();
    await sendFinal();
    const {id} = await refund({date});
    await owner.post(`/invoices/${final.id}/void`);
    assert.equal(await leftToInvoice(owner), left);
    await owner.patch(`/refunds/${id}`, {reason: 'Reworded'});
    assert.equal(await leftToInvoice(owner), left);
  }
});

test('a deposit that was back before it was invoiced is a sale in neither month', async () => {
  const owner = await newOwner(site);
  const job = await startedJob(owner, {quotedAmount: 1000});
  const deposit = await sentInvoice(owner, job.id, 300, {taxRatePct: 10});
  const payment = await payInvoice(owner, deposit, {date: '2026-12-20'});
  await refundOf(owner, payment, {date: '2026-12-28'});
  for (const period of [DECEMBER, JANUARY]) {
    const {invoiced} = await owner.get(`/reports/tax${period}`);
    assert.equal(invoiced.tax, '0.00');
  }
});

test('on a price typed by hand, a part that is given back is left to invoice, and the whole is not', async () => {
  for (const [billed, left] of [
    [300, '1000.00'],
    [1000, '0.00'],
  ]) {
    const owner = await newOwner(site);
    const job = await startedJob(owner, {quotedAmount: 1000});
    const invoice = await sentInvoice(owner, job.id, billed);
    await refundOf(owner, await payInvoice(owner, invoice));
    await completeJob(owner, job);
    assert.equal(await leftToInvoice(owner), left);
  }
});
