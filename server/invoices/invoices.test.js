import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T14:00:00Z'});
});
after(() => site.stop());

const open = async details => {
  const owner = await newOwner(site, details);
  const job = await newJob(owner);
  return {
    owner,
    job,
    draft: (lines, fields) =>
      owner.post('/invoices', {
        jobId: job.id,
        lines: lines.map(([qty, unitPrice]) => ({
          description: 'Work',
          qty,
          unitPrice,
        })),
        ...fields,
      }),
    pay: ({id}, amount) =>
      owner.post('/payments', {
        invoiceId: id,
        amount,
        date: '2027-03-09',
        method: 'cash',
      }),
    standing: async ({id}) => {
      const {status, balance} = await owner.get(`/invoices/${id}`);
      return [status, balance];
    },
  };
};

test('the server works out the totals from what people type', async () => {
  const {draft} = await open();
  const taxed = await draft(
    [
      [1, 55.55],
      [1, '11.11'],
    ],
    {taxRatePct: 23, total: '1.00'},
  );
  assert.deepEqual([taxed.tax, taxed.total], ['15.33', '81.99']);
  const {lines} = await draft([
    [1.5, 33.33],
    [0.5, 2.01],
    [935, 0.2185],
    [1, '123,00'],
    ['1,5', '$80'],
  ]);
  assert.deepEqual(
    lines.map(line => line.lineTotal),
    ['50.00', '1.01', '204.30', '123.00', '120.00'],
  );
  assert.equal(
    (await draft([[1, 625743.54]], {taxRatePct: 25})).tax,
    '156435.89',
  );
  for (const bad of [
    [],
    [[0, 1]],
    [[1, -1]],
    [[1, 'ten']],
    [[9999999, 9999999]],
  ]) {
    await assert.rejects(draft(bad), {status: 422, code: 'invalid'});
  }
});

test('numbers have no gaps or repeats', async () => {
  const {owner, draft} = await open();
  const [spare, ...drafts] = await Promise.all(
    [1, 2, 3, 4].map(price => draft([[1, price]])),
  );
  const send = ({id}, body) => owner.post(`/invoices/${id}/send`, body);
  await assert.rejects(
    send(spare, {expectedTotal: '9.99'}),
    /total is now \$1\.08/,
  );
  await assert.rejects(send(spare, {email: true}), /has no email address/);
  await owner.delete(`/invoices/${spare.id}`);
  const [first, second, repeat] = await Promise.all(
    [drafts[0], drafts[1], drafts[0]].map(each => send(each)),
  );
  assert.deepEqual([first.number, second.number].sort(), [
    'INV-0001',
    'INV-0002',
  ]);
  assert.equal(repeat.number, first.number);
  assert.equal((await send(drafts[2])).number, 'INV-0003');
});

test('dates are days in the business zone, and stay as chosen', async () => {
  const {owner, draft} = await open({timeZone: 'America/Los_Angeles'});
  let chosen = await draft([[1, 10]], {dueDate: '2026-03-01'});
  for (let saves = 0; saves < 3; saves += 1) {
    chosen = await owner.patch(`/invoices/${chosen.id}`, {
      dueDate: chosen.dueDate,
    });
  }
  assert.equal(chosen.dueDate, '2026-03-01');
  await assert.rejects(
    owner.patch(`/invoices/${chosen.id}`, {issueDate: '2026-03-02'}),
    /before the issue date/,
  );

  const usual = await draft([[1, 10]]);
  site.clock.set('2027-03-12T06:00:00Z');
  const sent = await owner.post(`/invoices/${usual.id}/send`);
  assert.deepEqual(
    [sent.issueDate, sent.dueDate],
    ['2027-03-11', '2027-03-25'],
  );
});

test('payments settle an invoice to the cent, and never overpay it', async () => {
  const {owner, job, draft, pay, standing} = await open();
  await assert.rejects(pay(await draft([[1, 5]]), 1), {code: 'not_payable'});
  const invoice = await sentInvoice(owner, job.id, 19.99);
  const path = `/invoices/${invoice.id}`;
  await assert.rejects(owner.patch(path, {notes: 'x'}), {
    code: 'invoice_locked',
  });
  await assert.rejects(owner.delete(path), {code: 'invoice_locked'});

  const both = await Promise.allSettled([
    pay(invoice, 19.99),
    pay(invoice, 19.99),
  ]);
  assert.deepEqual(both.map(each => each.reason?.code).sort(), [
    'exceeds_balance',
    undefined,
  ]);
  assert.deepEqual(await standing(invoice), ['paid', '0.00']);

  const payment = `/payments/${both.find(each => each.value).value.id}`;
  await assert.rejects(owner.patch(payment, {amount: 20}), {
    code: 'exceeds_balance',
  });
  await owner.patch(payment, {amount: 10});
  assert.deepEqual(await standing(invoice), ['partially_paid', '9.99']);
  await owner.delete(payment);
  assert.deepEqual(await standing(invoice), ['sent', '19.99']);
  assert.deepEqual(
    (await owner.get(path)).log.map(({event, amount, memberName}) => [
      event,
      amount,
      memberName,
    ]),
    [
      ['payment_changed', '19.99', 'Olive Owner'],
      ['payment_deleted', '10.00', 'Olive Owner'],
    ],
  );
});

test('a void invoice takes no payment, and keeps those it had until they move', async () => {
  const {owner, job, pay, standing} = await open();
  const invoice = await sentInvoice(owner, job.id, 100);
  const payment = `/payments/${(await pay(invoice, 60)).id}`;
  await owner.post(`/invoices/${invoice.id}/void`);
  await owner.post(`/invoices/${invoice.id}/void`);
  await assert.rejects(pay(invoice, 40), {code: 'not_payable'});
  await assert.rejects(owner.patch(payment, {amount: 61}), {
    code: 'not_payable',
  });
  await assert.rejects(owner.post(`/invoices/${invoice.id}/send`), {
    code: 'invoice_locked',
  });
  assert.equal((await owner.get(payment)).flagged, true);

  const strangers = await sentInvoice(owner, (await newJob(owner)).id, 500);
  const smaller = await sentInvoice(owner, job.id, 50);
  await assert.rejects(
    owner.patch(payment, {invoiceId: strangers.id}),
    /same customer/,
  );
  await assert.rejects(owner.patch(payment, {invoiceId: smaller.id}), {
    code: 'exceeds_balance',
  });
  assert.equal((await owner.patch(payment, {amount: 50})).flagged, true);
  assert.equal(
    (await owner.patch(payment, {invoiceId: smaller.id})).flagged,
    false,
  );
  assert.deepEqual(await standing(smaller), ['paid', '0.00']);
  assert.deepEqual(await standing(invoice), ['void', '0.00']);
  assert.deepEqual(
    (await owner.get(`/invoices/${invoice.id}`)).log.map(
      ({event, amount, to}) => [event, amount, to],
    ),
    [
      ['voided', '100.00', undefined],
      ['payment_changed', '60.00', '50.00'],
      ['payment_moved', '50.00', smaller.number],
    ],
  );
});

test('a void invoice whose job was deleted still reaches a new device, with its payments', async () => {
  const {owner, job, pay} = await open();
  const invoice = await sentInvoice(owner, job.id, 100);
  const payment = await pay(invoice, 60);
  await owner.post(`/invoices/${invoice.id}/void`);
  await owner.delete(`/jobs/${job.id}`);
  const {changes} = await owner.get('/changes');
  assert.deepEqual(
    [...changes.invoices, ...changes.payments].map(({id}) => id),
    [invoice.id, payment.id],
  );
});
