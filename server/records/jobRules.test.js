import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addMs, HOUR_MS} from '../../domain/calendar/calendar.js';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
let owner;
let technician;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
  technician = await newMember(site, owner, 'technician');
});
after(() => site.stop());

const inHours = hours => addMs(site.clock.now(), hours * HOUR_MS);
const book = (jobId, from, to) =>
  owner.post('/visits', {
    jobId,
    assigneeId: technician.member.id,
    startAt: inHours(from),
    endAt: inHours(to),
  });

test('a job moves one step forward, or is cancelled before it is completed', async () => {
  const order = ['lead', 'scheduled', 'in_progress', 'completed'];
  const allowed = [];
  for (const from of [...order, 'cancelled']) {
    for (const to of [...order, 'cancelled']) {
      const url = `/jobs/${(await newJob(owner)).id}`;
      for (const status of from === 'cancelled'
        ? [from]
        : order.slice(1, order.indexOf(from) + 1)) {
        await owner.patch(url, {status});
      }
      const {body} = await owner.send('PATCH', url, {status: to});
      assert.equal(
        body.code ?? body.status,
        body.code ? 'bad_status_move' : to,
      );
      if (!body.code && from !== to) {
        allowed.push(`${from} > ${to}`);
      }
      assert.ok(from !== to || !body.code);
    }
  }
  assert.deepEqual(allowed, [
    'lead > scheduled',
    'lead > cancelled',
    'scheduled > in_progress',
    'scheduled > cancelled',
    'in_progress > completed',
    'in_progress > cancelled',
  ]);
});

test('booking schedules a lead and assigns its person, who stays while the visit is to come', async () => {
  const {id} = await newJob(owner);
  await assert.rejects(book(id, 2, 1), {status: 422});
  const visit = await book(id, 1, 2);
  const job = await owner.patch(`/jobs/${id}`, {assigneeIds: []});
  assert.deepEqual(
    [job.status, job.assigneeIds],
    ['scheduled', [technician.member.id]],
  );
  await owner.delete(`/visits/${visit.id}`);
  assert.deepEqual(
    (await owner.patch(`/jobs/${id}`, {assigneeIds: []})).assigneeIds,
    [],
  );
});

test('what a technician recorded before being taken off a job is still accepted', async () => {
  const {id: jobId} = await newJob(owner, {
    assigneeIds: [technician.member.id],
  });
  const updatedAt = site.clock.now();
  await owner.patch(`/jobs/${jobId}`, {assigneeIds: []});
  site.clock.advance(HOUR_MS);
  const receipt = {
    kind: 'receipt',
    jobId,
    expense: {amount: '42.10', category: 'fuel'},
  };
  await assert.rejects(technician.post('/documents', receipt), {status: 404});
  await technician.post('/documents', {...receipt, updatedAt});
  assert.equal(
    (await owner.get(`/expenses?jobId=${jobId}`)).items[0].amount,
    '42.10',
  );
});

test('deleting a job keeps its hours, its void invoices and their payments', async () => {
  const {id: jobId, customerId} = await newJob(owner);
  const remove = () => owner.delete(`/jobs/${jobId}`);
  const gone = [
    `/visits/${(await book(jobId, 1, 2)).id}`,
    `/documents/${(await owner.post('/documents', {kind: 'note', jobId, body: 'x'})).id}`,
    `/expenses/${(await owner.post('/expenses', {jobId, amount: -5, category: 'other', date: '2027-01-02'})).id}`,
  ];
  const entry = await owner.post('/time-entries', {
    jobId,
    startAt: inHours(-2),
    endAt: inHours(-1),
  });
  const invoice = await sentInvoice(owner, jobId, '100');
  const payment = await owner.post('/payments', {
    invoiceId: invoice.id,
    amount: 40,
    date: '2027-01-02',
    method: 'cash',
  });
  await assert.rejects(remove(), {status: 409, code: 'delete_blocked'});
  await owner.post(`/invoices/${invoice.id}/void`);
  const draft = await owner.post('/invoices', {jobId, lines: invoice.lines});
  await assert.rejects(remove(), {code: 'delete_blocked'});
  await owner.delete(`/invoices/${draft.id}`);
  await remove();

  for (const url of gone) {
    await assert.rejects(owner.get(url), {status: 404});
  }
  for (const url of [
    `/time-entries/${entry.id}`,
    `/invoices/${invoice.id}`,
    `/payments/${payment.id}`,
  ]) {
    assert.equal((await owner.get(url)).jobId, null);
  }
  await assert.rejects(owner.delete(`/customers/${customerId}`), {
    code: 'delete_blocked',
  });
});

test("a phone number is read in the country of the business's own", async () => {
  const french = await newOwner(site, {phone: '+33 1 42 68 53 00'});
  const stored = async phoneE164 =>
    (await french.post('/customers', {name: 'x', phoneE164})).phoneE164;
  assert.equal(await stored('06 12 34 56 78'), '+33612345678');
  assert.equal(await stored('+1 (415) 555-0142'), '+14155550142');
  await assert.rejects(stored('12'), error =>
    /area code/.test(error.fields.phoneE164),
  );
});

test('the currency locks once money is recorded, and numbering once an invoice is sent', async () => {
  const fresh = await newOwner(site);
  await fresh.patch('/business', {currency: 'cad', nextInvoiceNumber: 120});
  const invoice = await sentInvoice(fresh, (await newJob(fresh)).id, '10');
  assert.deepEqual([invoice.number, invoice.currency], ['INV-0120', 'CAD']);
  await assert.rejects(fresh.patch('/business', {currency: 'USD'}), {
    status: 422,
  });
  await assert.rejects(fresh.patch('/business', {nextInvoiceNumber: 120}), {
    status: 422,
  });
});
