import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {loadForReport} from './load.js';

let site;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T14:00:00Z'});
});
after(() => site.stop());

const MARCH = ['2027-03-01', '2027-03-31'];

const report = (user, from, to) => user.get(`/reports?from=${from}&to=${to}`);

const assertHas = (actual, expected) =>
  assert.deepEqual(actual, {...actual, ...expected});

const pay = (owner, invoice, amount, date) =>
  owner.post('/payments', {
    invoiceId: invoice.id,
    amount,
    date,
    method: 'cash',
  });

const work = (owner, startAt, endAt, jobId) =>
  owner.post('/time-entries', {startAt, endAt, jobId});

const moveTo = async (owner, job, ...statuses) => {
  for (const status of statuses) {
    await owner.patch(`/jobs/${job.id}`, {status});
  }
};

const finish = (owner, job) =>
  moveTo(owner, job, 'scheduled', 'in_progress', 'completed');

test('1000 paid, 200 spent and 5 hours at 40 make a profit of 600', async () => {
  const owner = await newOwner(site);
  const job = await newJob(owner, {quotedAmount: 1000});
  await finish(owner, job);
  await pay(owner, await sentInvoice(owner, job.id, 1000), 1000, '2027-03-05');
  await owner.post('/expenses', {
    jobId: job.id,
    amount: 200,
    category: 'materials',
    date: '2027-03-02',
  });
  await work(owner, '2027-03-02T13:00:00Z', '2027-03-02T18:00:00Z', job.id);

  const figures = {
    revenue: '1000.00',
    expenses: '200.00',
    labor: '200.00',
    profit: '600.00',
  };
  const march = await report(owner, ...MARCH);
  assertHas(march, {
    ...figures,
    projectedProfit: '600.00',
    notYetInvoiced: '0.00',
  });
  assert.deepEqual(march.jobs[0], {
    jobId: job.id,
    customerId: job.customerId,
    title: job.title,
    ...figures,
  });
  assertHas(march.jobs[1], {jobId: null, title: 'No job', profit: '0.00'});
  assert.equal(march.series.length, 31);
  assertHas(march.series[1], {date: '2027-03-02', profit: '-400.00'});
  assertHas(march.series.at(-1), {date: '2027-03-31', ...figures});
});

test('a night on which the clocks go back has 9 hours, split at the month', async () => {
  const owner = await newOwner(site);
  await work(owner, '2026-10-31T22:00:00-04:00', '2026-11-01T06:00:00-05:00');
  assert.equal(
    (await report(owner, '2026-10-01', '2026-10-31')).labor,
    '80.00',
  );
  assert.equal(
    (await report(owner, '2026-11-01', '2026-11-30')).labor,
    '280.00',
  );
});

test('labor counts flagged entries at their own rate, and no running clock', async () => {
  const owner = await newOwner(site);
  await work(owner, '2027-03-01T23:00:00-05:00', '2027-03-05T00:00:00-05:00');
  await work(owner, '2027-03-09T08:00:00-05:00');
  await owner.patch('/business', {laborCostPerHour: 90});
  assert.equal(
    (await report(owner, '2027-03-01', '2027-03-01')).labor,
    '40.00',
  );
  assert.equal((await report(owner, ...MARCH)).labor, '2920.00');
});

test('the forward terms are added once, on their own days', async () => {
  const owner = await newOwner(site);
  const visit = (job, day) =>
    owner.post('/visits', {
      jobId: job.id,
      assigneeId: owner.member.id,
      startAt: `${day}T15:00:00Z`,
      endAt: `${day}T17:00:00Z`,
    });
  const booked = await newJob(owner, {quotedAmount: 500});
  await visit(booked, '2027-03-03');
  await visit(booked, '2027-03-20');
  const mistake = await sentInvoice(owner, booked.id, 70);
  await owner.post(`/invoices/${mistake.id}/void`);
  const partBilled = await newJob(owner, {quotedAmount: 900});
  await visit(partBilled, '2027-03-21');
  const deposit = await sentInvoice(owner, partBilled.id, 300, {
    dueDate: '2027-05-01',
  });
  await pay(owner, deposit, 100, '2027-03-09');
  await finish(owner, await newJob(owner, {quotedAmount: 50}));
  await newJob(owner, {quotedAmount: 7000});

  const march = await report(owner, ...MARCH);
  assertHas(march, {
    profit: '100.00',
    unpaid: '200.00',
    quoted: '500.00',
    futureLabor: '80.00',
    projectedProfit: '720.00',
    notYetInvoiced: '650.00',
  });
  assert.deepEqual(
    [18, 19, 29, 30].map(point => march.series[point].projectedProfit),
    ['100.00', '520.00', '520.00', '720.00'],
  );
  const decade = await report(owner, '2020-01-01', '2029-12-31');
  assertHas(decade.series.at(-1), {
    date: '2029-12-31',
    projectedProfit: '720.00',
  });
});

test("the tax in an invoice's payments sums to its tax", async () => {
  const owner = await newOwner(site);
  const job = await newJob(owner);
  const invoice = await sentInvoice(owner, job.id, 1, {taxRatePct: 5});
  const days = ['2027-03-01', '2027-03-02', '2027-03-03'];
  const taxes = [];
  for (const day of days) {
    await pay(owner, invoice, '0.35', day);
    taxes.push((await report(owner, day, day)).revenueTax);
  }
  assert.deepEqual(taxes, ['0.02', '0.01', '0.02']);
});

test('settled work of other periods is not loaded', async () => {
  const owner = await newOwner(site);
  for (const day of ['2025-06-02', '2027-03-02']) {
    const job = await newJob(owner);
    await finish(owner, job);
    await pay(owner, await sentInvoice(owner, job.id, 10), 10, day);
    await work(owner, `${day}T13:00:00Z`, `${day}T14:00:00Z`, job.id);
    await owner.post('/expenses', {amount: 1, category: 'fuel', date: day});
  }
  const {business, ...lists} = await loadForReport(
    site.server.db,
    owner.business.id,
    {from: '2026-01-01', to: '2026-12-31'},
  );
  assert.equal(business.id, owner.business.id);
  assert.deepEqual(Object.values(lists).flat(), []);
});

test('a technician and a bad period are refused', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  await assert.rejects(report(technician, ...MARCH), {code: 'forbidden'});
  for (const [from, to, message] of [
    ['2027-03-02', '2027-03-01', /before the first/],
    ['1970-01-01', '2199-01-01', /at most 10 years/],
    ['2027-02-30', '2027-03-31', /real date/],
    ['', '2027-03-31', /first day/],
  ]) {
    await assert.rejects(report(owner, from, to), {status: 422, message});
  }
});

test('the rows behind each figure sum to it, refunds included', async () => {
  const owner = await newOwner(site);
  const job = await newJob(owner, {title: 'Boiler'});
  const invoice = await sentInvoice(owner, job.id, 1000, {taxRatePct: 10});
  const {id: paymentId} = await pay(owner, invoice, 1100, '2027-03-05');
  await owner.post('/refunds', {
    paymentId,
    amount: 110,
    date: '2027-03-08',
    reason: 'Goodwill',
  });
  for (const [amount, category, jobId] of [
    [200, 'materials', job.id],
    [-20, 'materials', null],
    [300, 'fuel', null],
  ]) {
    await owner.post('/expenses', {
      amount,
      category,
      jobId,
      date: '2027-03-02',
    });
  }
  await work(owner, '2027-03-03T14:00:00Z', '2027-03-03T15:00:00Z');
  const figures = await report(owner, ...MARCH);
  const rowsOf = query =>
    owner.get(`/reports/rows?from=${MARCH[0]}&to=${MARCH[1]}&${query}`);

  assert.deepEqual(figures.categories, [
    {category: 'fuel', amount: '300.00'},
    {category: 'materials', amount: '180.00'},
  ]);
  for (const [query, total, amounts] of [
    ['figure=revenue', figures.revenue, ['-110.00', '1100.00']],
    ['figure=tax', figures.revenueTax, ['90.00']],
    ['figure=labor', figures.labor, ['40.00']],
    ['figure=expenses&category=materials', '180.00', ['-20.00', '200.00']],
    [
      'figure=profit&noJob=true',
      figures.jobs.at(-1).profit,
      ['-300.00', '-40.00', '20.00'],
    ],
  ]) {
    const list = await rowsOf(query);
    assert.equal(list.total, total, query);
    assert.deepEqual(list.rows.map(row => row.amount).sort(), amounts, query);
  }
  const all = await rowsOf('figure=profit');
  assertHas(all, {total: figures.profit, count: 6});
  assert.deepEqual(
    all.jobs.map(({title}) => title),
    ['Boiler'],
  );
  assert.equal(all.invoices[0].number, invoice.number);
});
