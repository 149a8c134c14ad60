import {quoteBilledOf} from '~domain/billing/invoicing';
import {asRecordedNow} from '~domain/billing/unbilledWork';
import {spreadLinesOf} from '~domain/exports/spread';
import {jobProfitOf} from '~domain/financials/jobProfit';
import {invoicePaper} from '~domain/paper/invoicePaper';
import {editRepeatStep} from '~screens/repeats/repeatSteps';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {
  makeHardware,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {sentQuote} from '../../../testing/quotes';
import {contractOn} from '../../../testing/reminders';
import {startServerProcess} from '../../../testing/serverProcess';
import {openingValues} from './invoiceForm';
import {billValuesOf, createBillStep, isSameLines} from './lines/billValues';

let site, owner, phone;
beforeAll(async () => {
  site = await startServerProcess();
  owner = await newOwner(site);
  phone = await signedInDevice(site, owner, makeHardware(site));
});
afterAll(async () => {
  await phone.close();
  await site.stop();
});

const line = (unitPrice, more) => ({
  description: 'Work',
  qty: 1,
  unitPrice,
  ...more,
});
const bill = (job, lines) =>
  sentInvoice(owner, job.id, 0, {lines, taxRatePct: 8.25});

const partAt = async (job, unitPrice) => {
  const {id} = await owner.post('/parts', {
    jobId: job.id,
    name: 'Valve',
    quantity: 1,
  });
  return line(unitPrice, {work: {kind: 'parts', ids: [id]}});
};

// 1,157.50 unless `fields` say otherwise.
const quoted = async (job, fields) => {
  const {id} = await sentQuote(owner, job.id, fields);
  await owner.post(`/quotes/${id}/accept`);
  return job;
};

// Sends what the editor opens with.
const nextInvoice = async ({id: jobId}, changes) => {
  await synced(phone);
  const tables = tablesOf(phone);
  const values = openingValues(tables.jobs.get(jobId), tables);
  const {body} = createBillStep('invoices', {...values, ...changes, jobId});
  const {id} = await owner.post('/invoices', body);
  return owner.post(`/invoices/${id}/send`);
};

const complete = async ({id}) => {
  for (const status of ['scheduled', 'in_progress', 'completed']) {
    await owner.patch(`/jobs/${id}`, {status});
  }
};
const notYetInvoiced = async () =>
  (await owner.get('/reports?from=2025-01-01&to=2025-01-31')).notYetInvoiced;

test('extra work never uses up a quote, however large it is', async () => {
  const job = await newJob(owner, {quotedAmount: 1000});
  await bill(job, [await partAt(job, 1200)]);
  await bill(job, [line(300), await partAt(job, 50)]);
  await complete(job);
  expect(await notYetInvoiced()).toBe('700.00');
  expect((await nextInvoice(job)).subtotal).toBe('700.00');
  expect(await notYetInvoiced()).toBe('0.00');
});

test('of an invoice for a deposit and extra work, the deposit alone is taken off', async () => {
  const job = await quoted(await newJob(owner));
  await bill(job, [
    line(300),
    line(22.5, {taxable: false}),
    await partAt(job, 100),
  ]);
  expect(await nextInvoice(job)).toMatchObject({
    tax: '57.75',
    total: '810.25',
    invoicedBefore: [{total: '347.25', isPart: true}],
  });
});

test('hours that someone takes off the final invoice count against the quote', async () => {
  const job = await quoted(await newJob(owner));
  const {id} = await bill(job, [await partAt(job, 100)]);
  expect((await nextInvoice(job, {deductedIds: [id]})).total).toBe('1049.25');
  expect(await notYetInvoiced()).toBe('0.00');
});

test('a draft can be matched to work that was corrected or deleted', async () => {
  const job = await newJob(owner);
  const parts = [
    await partAt(job, 10),
    await partAt(job, 20),
    await partAt(job, 30),
  ];
  const draft = await owner.post('/invoices', {
    jobId: job.id,
    lines: [...parts, line(5)],
  });
  await owner.patch(`/parts/${parts[0].work.ids[0]}`, {quantity: 2.5});
  await owner.delete(`/parts/${parts[1].work.ids[0]}`);
  await synced(phone);
  const lines = draft.lines.flatMap(asRecordedNow(draft, tablesOf(phone)));
  expect(lines).toEqual([
    {...draft.lines[0], qty: '2.5'},
    ...draft.lines.slice(2),
  ]);
});

test("a quote's discount is not shared with extra work on its invoice", async () => {
  const job = await quoted(await newJob(owner), {discountPct: 10});
  const lines = [line(1075), await partAt(job, 300)].map(each => ({
    ...each,
    qty: '1',
  }));
  expect(quoteBilledOf([await nextInvoice(job, {lines})])).toBe('967.50');
});

test('a call-out that was billed before the quote is not taken off it', async () => {
  const job = await newJob(owner);
  await bill(job, [line(89)]);
  expect((await nextInvoice(await quoted(job))).total).toBe('1157.50');
});

test.each([
  ['324.75', '1157.50'],
  ['20.00', '832.75'],
])(
  'after %s of a 324.75 deposit is refunded, the rest is %s',
  async (amount, total) => {
    const job = await quoted(await newJob(owner));
    const {id: invoiceId, issueDate: date} = await bill(job, [line(300)]);
    const {id: paymentId} = await owner.post('/payments', {
      invoiceId,
      amount: 324.75,
      date,
      method: 'cash',
    });
    await owner.post('/refunds', {paymentId, amount, date});
    expect((await nextInvoice(job)).total).toBe(total);
  },
);

test('tax on a deposit for untaxed work is credited, even where that leaves nothing to pay', async () => {
  const job = await quoted(await newJob(owner), {
    lines: [line(433, {taxable: false})],
  });
  await bill(job, [line(400)]);
  const invoice = await nextInvoice(job);
  expect(invoice).toMatchObject({tax: '-33.00', total: '0.00'});
  expect(JSON.stringify(invoicePaper({invoice, payments: []}))).toContain(
    'Tax -$33.00, a credit',
  );
  expect(spreadLinesOf(invoice).map(({tax}) => tax)).toEqual([
    '0.00',
    '-33.00',
  ]);
  const records = {
    invoices: [invoice],
    payments: [],
    refunds: [],
    expenses: [],
    timeEntries: [],
  };
  expect(jobProfitOf(job, records).expectedProfit).toBe('33.00');
});

test('saving a repeating invoice as it is gives it to the new customer of its job', async () => {
  const {id: jobId} = await newJob(owner);
  const repeat = await contractOn(owner, {id: jobId}, {startsOn: '2040-01-31'});
  const {id: customerId} = await owner.post('/customers', {name: 'The buyer'});
  const job = await owner.patch(`/jobs/${jobId}`, {customerId});
  await synced(phone);
  const values = billValuesOf(repeat);
  await phone.outbox.save(editRepeatStep(repeat, job, values, values));
  await synced(phone);
  expect(await owner.get(`/repeating-invoices/${repeat.id}`)).toMatchObject({
    customerId,
    nextOn: '2040-01-31',
  });
});

test('lines that differ only in spelling are the same lines', () => {
  const isSameAs = (...other) =>
    isSameLines([line('120.00', {key: 1})], [line(...other)]);
  expect([
    isSameAs('120', {description: 'Work ', key: 2}),
    isSameAs('120.5'),
    isSameAs('120', {taxable: false}),
  ]).toEqual([true, false, false]);
});
