import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {payInvoice} from '../../testing/billingStory.js';
import {contractOn} from '../../testing/reminders.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T20:00:00Z'});
});
after(() => site.stop());

const line = (qty, unitPrice, more) => ({
  description: 'Work',
  qty,
  unitPrice,
  ...more,
});
const UNTAXED = {taxable: false};
const sumsOf = ({discount, tax, total}) => [discount, tax, total];
const send = (office, {id}) => office.post(`/invoices/${id}/send`);

const refusedAt = (call, field, message) =>
  assert.rejects(call, error => {
    assert.match(error.fields[field], message);
    return true;
  });

const open = async details => {
  const owner = await newOwner(site, details);
  const job = await newJob(owner);
  const draft = (lines, fields) =>
    owner.post('/invoices', {jobId: job.id, lines, ...fields});
  return {owner, job, draft};
};

test('a discount comes off before tax, and an untaxed line bears none', async () => {
  const {owner, job, draft} = await open();
  const permit = await draft([
    line(1, 1000),
    line(3, 33.33),
    line(1, 75, UNTAXED),
  ]);
  assert.deepEqual(sumsOf(permit), ['0.00', '90.75', '1265.74']);
  assert.deepEqual(
    permit.lines.map(({taxable}) => taxable),
    [true, true, false],
  );
  assert.deepEqual(
    sumsOf(await draft([line(3, 45)], {discountAmount: 60, taxRatePct: 21})),
    ['60.00', '15.75', '90.75'],
  );
  const free = await send(
    owner,
    await draft([line(1, 80)], {discountPct: 100}),
  );
  assert.deepEqual(
    [...sumsOf(free), free.balance, free.status],
    ['80.00', '0.00', '0.00', '0.00', 'paid'],
  );

  const mixed = await draft([line(1, 300, UNTAXED), line(1, 1200)], {
    discountPct: 10,
    taxRatePct: 15,
  });
  assert.deepEqual(sumsOf(mixed), ['150.00', '162.00', '1512.00']);
  await payInvoice(owner, await send(owner, mixed), {date: '2027-03-09'});
  await owner.patch(`/jobs/${job.id}`, {quotedAmount: 2000});
  const report = await owner.get('/reports?from=2027-03-01&to=2027-03-31');
  assert.deepEqual(
    [report.revenue, report.revenueTax, report.notYetInvoiced],
    ['1512.00', '162.00', '650.00'],
  );
});

test('there is one discount, and it is never more than the lines', async () => {
  const {owner, draft} = await open({taxRatePct: 0});
  const {id} = await draft([line(1, 100)], {discountPct: 10});
  const change = fields => owner.patch(`/invoices/${id}`, fields);
  const {discountPct, total} = await change({discountAmount: '25,00'});
  assert.deepEqual([discountPct, total], [null, '75.00']);
  await refusedAt(
    change({discountPct: 5, discountAmount: 5}),
    'discountAmount',
    /not both/,
  );
  await refusedAt(change({discountPct: 101}), 'discountPct', /100 or less/);
  await refusedAt(
    change({lines: [line(1, 20)]}),
    'discountAmount',
    /more than the \$20\.00/,
  );
  assert.equal((await change({discountAmount: null})).total, '100.00');
});

test("one person's untaxed line and new order join another's prices", async () => {
  const {owner, draft} = await open();
  const [tap, permit] = ['Tap', 'Permit'].map(description =>
    line(1, 10, {description}),
  );
  const {id, lines} = await draft([tap, permit]);
  const edit = edited =>
    owner.patch(`/invoices/${id}`, {lines: edited, basedOn: {lines}});
  await edit([tap, {...permit, unitPrice: 75}]);
  const joined = await edit([{...permit, ...UNTAXED}, tap]);
  assert.deepEqual(
    joined.lines.map(each => [each.description, each.lineTotal, each.taxable]),
    [
      ['Permit', '75.00', false],
      ['Tap', '10.00', true],
    ],
  );
  assert.deepEqual((await owner.get('/replaced-values')).items, []);
});

test("a customer's own terms and exemption start their invoices, and stay with the office", async () => {
  const {owner, job, draft} = await open();
  const path = `/customers/${job.customerId}`;
  await owner.patch(path, {paymentTermsDays: 0, taxExempt: true});
  const {tax, dueDate} = await send(owner, await draft([line(1, 100)]));
  assert.deepEqual([tax, dueDate], ['0.00', '2027-03-09']);
  await owner.patch(path, {paymentTermsDays: null});
  assert.equal((await draft([line(1, 100)])).dueDate, '2027-03-23');

  const sam = await newMember(site, owner, 'technician');
  await owner.patch(`/jobs/${job.id}`, {assigneeIds: [sam.member.id]});
  assert.equal('taxExempt' in (await sam.get(path)), false);
});

test('a contract stops charging tax when its customer becomes exempt', async () => {
  const {owner, job} = await open();
  const {id} = await contractOn(owner, job, {
    startsOn: '2027-04-01',
    taxRatePct: 10,
  });
  await owner.patch(`/customers/${job.customerId}`, {taxExempt: true});
  const {taxRatePct, total} = await owner.get(`/repeating-invoices/${id}`);
  assert.deepEqual([taxRatePct, total], ['0', '45.00']);
});

test('an app that knows no untaxed mark leaves it on, and one that does can take it off', async () => {
  const {owner, draft} = await open({taxRatePct: 10});
  const permit = line(1, 75, {description: 'Permit'});
  const marked = [line(1, 100), {...permit, ...UNTAXED}];
  const taxAfter = async body =>
    (await owner.patch(`/invoices/${(await draft(marked)).id}`, body)).tax;
  const lines = [permit, line(2, 100)];
  assert.equal(await taxAfter({lines}), '20.00');
  assert.equal(await taxAfter({lines, basedOn: {lines: marked}}), '27.50');
  assert.equal(await taxAfter({lines: [{...permit, taxable: true}]}), '7.50');
});

test('a currency with no cents has whole lines, tax, payments and tax received', async () => {
  const {owner, draft} = await open({currency: 'JPY', taxRatePct: 10});
  assert.deepEqual(sumsOf(await draft([line(1.5, 333)], {discountPct: 3.3})), [
    '17.00',
    '48.00',
    '531.00',
  ]);
  const invoice = await send(owner, await draft([line(1, 1127)]));
  assert.equal(invoice.total, '1240.00');
  const pay = amount =>
    payInvoice(owner, invoice, {amount, date: '2027-03-09'});
  await refusedAt(pay('500.50'), 'amount', /no cents/);
  await pay(500);
  const report = await owner.get('/reports?from=2027-03-01&to=2027-03-31');
  assert.equal(report.revenueTax, '46.00');
});

test('an hour, an expense or a part is on one live invoice at a time', async () => {
  const {owner, job, draft} = await open();
  const sam = await newMember(site, owner, 'technician');
  const jobId = job.id;
  await owner.patch(`/jobs/${jobId}`, {assigneeIds: [sam.member.id]});
  for (const [kind, path, fields] of [
    [
      'timeEntries',
      '/time-entries',
      {startAt: '2027-03-09T14:00:00Z', endAt: '2027-03-09T15:30:00Z'},
    ],
    [
      'expenses',
      '/expenses',
      {amount: 42.1, category: 'materials', date: '2027-03-09'},
    ],
    ['parts', '/parts', {name: 'Valve', quantity: 1}],
  ]) {
    const {id} = await sam.post(path, {jobId, ...fields});
    const billedOn = async () => (await owner.get(`${path}/${id}`)).invoiceId;
    const billing = line(1, 50, {work: {kind, ids: [id]}});
    const refusedFor = (lines, words) =>
      refusedAt(draft(lines), `lines[${lines.length - 1}].description`, words);

    await refusedFor([billing, billing], /already on an earlier line/);
    const first = await draft([billing]);
    await refusedFor([billing], /already on another draft/);
    await owner.patch(`/invoices/${first.id}`, {lines: [line(1, 5)]});
    assert.equal(await billedOn(), first.id);
    await owner.patch(`/invoices/${first.id}`, {
      lines: [line(1, 5, {description: 'Other'})],
    });
    assert.equal(await billedOn(), null);
    await owner.delete(`/invoices/${(await draft([billing])).id}`);
    assert.equal(await billedOn(), null);

    const sent = await send(owner, await draft([billing]));
    assert.equal(await billedOn(), sent.id);
    assert.equal('invoiceId' in (await sam.get(`${path}/${id}`)), false);
    await refusedFor([billing], new RegExp(`already on ${sent.number}`));
    await owner.post(`/invoices/${sent.id}/void`);
    const copy = await draft(sent.lines, {correctsInvoiceId: sent.id});
    assert.equal(await billedOn(), copy.id);

    await owner.delete(`${path}/${id}`);
    await owner.patch(`/invoices/${copy.id}`, {lines: [{...billing, qty: 2}]});
  }
});

test("a line cannot mark another business's work", async () => {
  const [mine, theirs] = [await open(), await open()];
  const {id} = await theirs.owner.post('/parts', {
    jobId: theirs.job.id,
    name: 'Valve',
    quantity: 1,
  });
  await mine.draft([line(1, 5, {work: {kind: 'parts', ids: [id]}})]);
  assert.equal((await theirs.owner.get(`/parts/${id}`)).invoiceId, null);
});
