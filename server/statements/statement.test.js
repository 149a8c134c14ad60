import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {freshEmail, newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {payInvoice} from '../../testing/billingStory.js';
import {mailsTo} from '../../testing/mailbox.js';
import {fetchPdf, pdfText} from '../../testing/pdfText.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

const TODAY = '2027-01-12';

let site, owner, customerUrl, parts;

// They owe 250.00 on INV-0002, and a post-dated check covers 50.00 of it.
before(async () => {
  site = await startTestServer({startAt: `${TODAY}T17:00:00.000Z`});
  owner = await newOwner(site);
  const job = await newJob(owner, {address: '48 Mill Rd'});
  customerUrl = `/customers/${job.customerId}`;
  const bill = (price, issueDate) =>
    sentInvoice(owner, job.id, price, {issueDate, taxRatePct: 0});
  const [old, late, bad, mistaken] = [
    await bill(100, '2026-10-01'),
    await bill(300, '2026-11-02'),
    await bill(70, '2026-12-01'),
    await bill(90, '2027-01-04'),
  ];
  await owner.post('/invoices', {jobId: job.id, lines: old.lines});
  const check = {date: '2026-12-05', method: 'check', reference: '1042'};
  parts = [
    await payInvoice(owner, old, check),
    await payInvoice(owner, late, {...check, amount: 80}),
  ];
  const refund = {amount: 30, date: '2027-01-05', reason: 'SECRET'};
  await owner.post('/refunds', {...refund, paymentId: parts[0].id});
  await owner.post('/refunds', {
    ...refund,
    paymentId: parts[1].id,
    stillOwed: true,
  });
  await payInvoice(owner, late, {amount: 50, date: '2027-02-01'});
  await owner.post(`/invoices/${bad.id}/write-off`, {
    date: TODAY,
    reason: 'SECRET',
  });
  await payInvoice(owner, mistaken, {amount: 40});
  await owner.post(`/invoices/${mistaken.id}/void`);
});
after(() => site.stop());

const statementFor = async (from, to) =>
  pdfText(
    await fetchPdf(owner, `${customerUrl}/statement?from=${from}&to=${to}`),
  ).replace(/\s+/g, ' ');

const assertSays = (text, phrases) =>
  assert.deepEqual(
    phrases.filter(phrase => !text.includes(phrase)),
    [],
    text,
  );

const mailTo = email => waitFor(async () => (await mailsTo(site, email))[0]);

test("a statement that reaches today ends at the customer's balance", async () => {
  const text = await statementFor('2027-01-01', TODAY);
  assertSays(text, [
    'Opening balance $290.00',
    'Invoiced $90.00',
    'Paid -$40.00',
    'Returned, and owed again $30.00',
    'Written off -$70.00',
    'Voided -$50.00',
    'Dated later -$50.00',
    'Balance due $200.00',
    'Refund of $30.00 on INV-0001',
    '48 Mill Rd',
    '$200.00 on INV-0002',
    '$40.00 was paid on a void invoice',
  ]);
  assert.doesNotMatch(text, /SECRET/);
});

test('a statement of an earlier month stands as it did then', async () => {
  const text = await statementFor('2026-12-01', '2026-12-31');
  assertSays(text, [
    'Opening balance $400.00',
    'Balance on Dec 31, 2026 $290.00',
    '$220.00 on INV-0002',
  ]);
  assert.doesNotMatch(text, /Refund|Written off|void/i);
  await assert.rejects(
    owner.get(`${customerUrl}/statement?from=${TODAY}&to=2027-01-01`),
    {code: 'invalid'},
  );
});

test('a statement is emailed, and the customer shows how that went', async () => {
  const email = freshEmail();
  const url = `${customerUrl}/statement/email`;
  await assert.rejects(
    owner.post(url, {email, from: TODAY, to: '2027-01-01'}),
    {code: 'invalid'},
  );
  await owner.post(url, {email, from: '2027-01-01', to: TODAY});
  const {text, attachments} = await mailTo(email);
  assert.match(text, /Balance due: \$200.00, of which \$200.00 overdue/);
  assert.equal(attachments.length, 1);
  await waitFor(
    async () =>
      (await owner.get(customerUrl)).statementDelivery.state !== 'queued',
  );
});

test("one receipt covers a check's parts, and never another customer's payment", async () => {
  const email = freshEmail();
  const url = `/payments/${parts[0].id}/receipt/email`;
  const theirs = await payInvoice(
    owner,
    await sentInvoice(owner, (await newJob(owner)).id, 5),
  );
  await assert.rejects(
    owner.post(url, {email, withIds: [theirs.id]}),
    /another customer/,
  );
  await owner.post(url, {email, withIds: [parts[1].id]});
  const {text, attachments} = await mailTo(email);
  assertSays(text, [
    'your payment of $180.00',
    '$60.00 of this has since been refunded',
  ]);
  assert.equal(attachments.length, 1);
});
