import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {freshEmail, newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {pdfText} from '../../testing/pdfText.js';
import {startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {waitFor} from '../../testing/waitFor.js';

const BUSINESS = 'O\'Neil "Pipes" <b>x</b>, Ким';

let smtp;
let site;
let owner;
before(async () => {
  smtp = await startSmtpListener(() => site);
  site = await startTestServer({
    env: {MAIL_FROM: 'Field Service <mail@example.test>', SMTP_URL: smtp.url},
  });
  owner = await newOwner(site, {name: BUSINESS});
});
after(async () => {
  await site.stop();
  await smtp.stop();
});

const start = async ({refusedWith} = {}) => {
  const email = freshEmail('customer');
  smtp.refusals.set(email, refusedWith);
  const customer = await owner.post('/customers', {name: '<b>=1+1</b>', email});
  const job = await newJob(owner, {customerId: customer.id});
  const {id} = await owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: 'Work', qty: 1, unitPrice: 349.99}],
  });
  const path = `/invoices/${id}`;
  return {
    path,
    send: headers => owner.post(`${path}/send`, {email: true}, headers),
    accept: () => smtp.refusals.delete(email),
    reaches: state =>
      waitFor(async () => {
        const {delivery} = await owner.get(path);
        return delivery.state === state && delivery;
      }, `delivery to be ${state}`),
    // Every mail that this customer will ever get.
    inbox: async () => {
      await site.withMailPaused(async () => site.clock.advance(MINUTE_MS));
      await waitFor(
        async () => !(await site.sql('select id from mails')).length,
      );
      return mailsTo(site, email);
    },
  };
};

test('an invoice is mailed once, from the business, though its send is repeated', async () => {
  const {send, reaches, inbox} = await start();
  const key = {'Idempotency-Key': 'lost-reply'};
  const {number} = await send(key);
  await reaches('sent');
  await send(key);
  const [mail, ...others] = await inbox();
  assert.deepEqual(others, []);
  assert.deepEqual(mail.from.value, [
    {name: BUSINESS, address: 'mail@example.test'},
  ]);
  assert.equal(mail.replyTo.value[0].address, owner.email);
  assert.equal(mail.subject, `Invoice ${number} from ${BUSINESS}`);
  assert.equal(mail.html, false);
  assert.match(mail.text, /^Hello <b>=1\+1<\/b>,[^]*Balance due: \$378\.86/);
  const [{filename, contentType, content}] = mail.attachments;
  assert.deepEqual(
    [filename, contentType],
    [`Invoice ${number} b =1+1 b.pdf`, 'application/pdf'],
  );
  assert.match(pdfText(content), new RegExp(`${number}[^]*Total \\$378\\.86`));
});

test('a correction names the invoice that it replaces, and a late one says that it was due', async () => {
  const {path, send, inbox} = await start();
  const {id, jobId, number} = await owner.post(`${path}/send`);
  await owner.post(`${path}/void`);
  await assert.rejects(send(), {code: 'invoice_locked'});
  const copy = await sentInvoice(owner, jobId, 300, {
    correctsInvoiceId: id,
    issueDate: '2020-02-01',
    dueDate: '2020-03-01',
  });
  await owner.post(`/invoices/${copy.id}/send`, {email: true});
  const [{text, attachments}] = await inbox();
  assert.match(text, /\$300\.00, which was due on Mar 1, 2020/);
  for (const words of [text, pdfText(attachments[0].content)]) {
    assert.match(words, new RegExp(`This replaces ${number}, which is void`));
  }
});

test('a refusal shows on the invoice with its reason, and it can be emailed again', async () => {
  const {send, accept, reaches, inbox} = await start({refusedWith: 550});
  const {number} = await send();
  assert.equal((await reaches('failed')).reason, '550 Mailbox unavailable');
  accept();
  assert.equal((await send()).number, number);
  assert.equal((await reaches('sent')).reason, null);
  assert.equal((await inbox()).length, 1);
});

test('a busy mailbox is tried again', async () => {
  const {send, accept, reaches, inbox} = await start({refusedWith: 451});
  await send();
  await reaches('retrying');
  accept();
  assert.equal((await inbox()).length, 1);
  await reaches('sent');
});

test('emailing again replaces a mail that is still being tried', async () => {
  const {send, accept, reaches, inbox} = await start({refusedWith: 451});
  await send();
  await reaches('retrying');
  await site.withMailPaused(send);
  await reaches('retrying');
  accept();
  assert.equal((await inbox()).length, 1);
});

test('a corrected address takes the place of one that is still being tried', async () => {
  const {path, send, accept, reaches, inbox} = await start({refusedWith: 451});
  await send();
  await reaches('retrying');
  const email = freshEmail('corrected');
  await site.withMailPaused(() => owner.post(`${path}/send`, {email}));
  accept();
  assert.deepEqual(await inbox(), []);
  assert.equal((await mailsTo(site, email)).length, 1);
});

test('an invoice that is voided before its mail goes is not mailed', async () => {
  const {path, send, accept, reaches, inbox} = await start({refusedWith: 451});
  await send();
  await reaches('retrying');
  await site.withMailPaused(async () => {
    await owner.post(`${path}/void`);
    site.clock.advance(MINUTE_MS);
  });
  await reaches('dropped');
  accept();
  assert.deepEqual(await inbox(), []);
});

test('with no mail service, the invoice does not claim to have been emailed', async t => {
  const plain = await startTestServer();
  t.after(plain.stop);
  const user = await newOwner(plain);
  const {id} = await sentInvoice(user, (await newJob(user)).id, 10);
  const email = freshEmail('customer');
  await user.post(`/invoices/${id}/send`, {email});
  await waitFor(
    async () => (await user.get(`/invoices/${id}`)).delivery.state === 'filed',
    'the mail to be filed',
  );
  assert.equal((await mailsTo(plain, email)).length, 1);
});
