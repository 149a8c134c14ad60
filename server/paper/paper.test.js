import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {freshEmail, newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {colorAt, fetchPdf, pdfText} from '../../testing/pdfText.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {waitFor} from '../../testing/waitFor.js';

let smtp, site, owner;
before(async () => {
  smtp = await startSmtpListener(() => site);
  site = await startTestServer({
    startAt: '2027-03-09T12:00:00Z',
    env: {MAIL_FROM: 'mail@example.test', SMTP_URL: smtp.url},
  });
  owner = await newOwner(site);
});
after(async () => {
  await site.stop();
  await smtp.stop();
});

const pdfOf = (user, {id}) => fetchPdf(user, `/invoices/${id}/pdf`);

const emailed = async (user, {id}, body) => {
  await user.post(`/invoices/${id}/send`, body);
  return waitFor(async () => {
    const {delivery} = await user.get(`/invoices/${id}`);
    return delivery.state === 'sent' && delivery;
  });
};

test('several addresses are taken however they are typed', async () => {
  for (const email of [
    'ana@example.test, books@example.test',
    ' Ana@example.test;books@example.test; ',
    'ana@example.test books@example.test\nana@example.test',
    'Ana Lee <ana@example.test>, "Books, Inc." <books@example.test>',
    'Lee, Ana <ana@example.test>; mailto:books@example.test',
    'ana@example.test, Books <books@example.test>',
  ]) {
    const customer = await owner.post('/customers', {name: 'Ana', email});
    assert.equal(customer.email, 'ana@example.test, books@example.test', email);
  }
  for (const [email, message] of [
    ['ana@example.test, books', /“books” is not/],
    ['Ana Lee', /Enter an email address/],
    [[...'abcdef'].map(name => `${name}@example.test`).join(), /at most 5/],
  ]) {
    await assert.rejects(owner.post('/customers', {name: 'Ana', email}), {
      message,
    });
  }
});

test("an invoice and its sender's message reach each address, and one that bounces is named", async () => {
  const [ana, books, gone] = ['ana', 'books', 'gone'].map(freshEmail);
  smtp.refusals.set(gone, 550);
  const customer = await owner.post('/customers', {
    name: 'Ana',
    email: [ana, books, gone].join(';'),
  });
  const job = await newJob(owner, {customerId: customer.id});
  const invoice = await sentInvoice(owner, job.id, 10);
  const delivery = await emailed(owner, invoice, {
    email: true,
    message: 'Thanks for the <b>tea</b>.',
  });
  assert.deepEqual(delivery.refused, [gone]);
  assert.ok(smtp.reached.has(ana) && smtp.reached.has(books));
  const [{text}] = await mailsTo(site, ana);
  assert.match(text, /^Hello Ana,\n\nThanks for the <b>tea<\/b>\.\n\nInvoice/);
});

test('a phone keeps its extension until another number is given', async () => {
  const phoneIn = ({phoneE164, phoneExtension}) => [phoneE164, phoneExtension];
  for (const typed of ['ext. 204', 'x204', '#204']) {
    const customer = await owner.post('/customers', {
      name: 'Ana',
      phoneE164: `(418) 555-0142 ${typed}`,
    });
    const path = `/customers/${customer.id}`;
    assert.deepEqual(phoneIn(customer), ['+14185550142', '204']);
    assert.deepEqual(
      phoneIn(await owner.patch(path, customer)),
      phoneIn(customer),
    );
    assert.deepEqual(
      phoneIn(await owner.patch(path, {phoneE164: '418 555 0142'})),
      ['+14185550142', null],
    );
  }
  const customer = await owner.post('/customers', {
    name: 'Ana',
    phoneE164: '2125550142 x7',
  });
  const job = await newJob(owner, {customerId: customer.id});
  assert.match(
    pdfText(await pdfOf(owner, await sentInvoice(owner, job.id, 1))),
    /\(212\) 555-0142 ext\. 7/,
  );
});

const invoiceIn = async (business, unitPrice) => {
  const user = await newOwner(site, {
    taxNumber: '51 824',
    taxRatePct: 10,
    ...business,
  });
  const job = await newJob(user);
  const lines = [{description: 'Work', qty: 1, unitPrice}];
  const invoice = await user.post('/invoices', {jobId: job.id, lines});
  const email = freshEmail('customer');
  await emailed(user, invoice, {email});
  const [{text: mail, attachments}] = await mailsTo(site, email);
  return {user, invoice, mail, text: pdfText(attachments[0].content)};
};

const AUSTRALIA = {
  phone: '+61 2 5550 1234',
  timeZone: 'Australia/Perth',
  currency: 'AUD',
};
const JAPAN = {
  phone: '+81 3 1234 5678',
  timeZone: 'Asia/Tokyo',
  currency: 'JPY',
};

test("paper and mail have the country's own words, dates and money", async () => {
  const australia = await invoiceIn(AUSTRALIA, 100);
  assert.match(
    australia.text,
    /TAX INVOICE[^]*ABN 51 824[^]* 9 Mar 2027[^]*GST \(10%\) \$10\.00/,
  );
  assert.match(
    australia.mail,
    /Balance due: \$110\.00 by 23 Mar 2027[^]*ABN 51 824/,
  );

  const britain = await invoiceIn(
    {phone: '+44 20 7946 0000', timeZone: 'Europe/London', currency: 'GBP'},
    100,
  );
  assert.match(
    britain.text,
    /VAT number 51 824[^]* 9 Mar 2027[^]*VAT \(10%\) £10\.00/,
  );
  assert.doesNotMatch(britain.text, /TAX INVOICE/);

  const abroad = await invoiceIn(
    {...AUSTRALIA, currency: 'NZD', taxRatePct: 0},
    100,
  );
  assert.match(abroad.text, /Total NZ\$100\.00/);
  assert.doesNotMatch(abroad.text, /TAX INVOICE/);

  const japan = await invoiceIn(JAPAN, 1127);
  assert.match(japan.text, /Total ¥1,240\n/);
  assert.doesNotMatch(japan.text + japan.mail, /\d\.\d/);
});

test('an invoice that the first release sent reads as it did', async () => {
  for (const [business, wording] of [
    [AUSTRALIA, /Tax number 51 824[^]*Mar 9, 2027[^]*Tax \(10%\) A\$10\.00/],
    [JAPAN, /Total ¥110\.00/],
  ]) {
    const {user, invoice} = await invoiceIn(business, 100);
    const {edition, ...frozen} = (await user.get(`/invoices/${invoice.id}`))
      .frozen;
    await site.sql(
      `update invoices set frozen = '${JSON.stringify(frozen)}' where id = '${invoice.id}'`,
    );
    assert.match(pdfText(await pdfOf(user, invoice)), wording);
  }
});

test('a sent invoice keeps its logo, and a damaged logo stops nothing', async () => {
  const user = await newOwner(site);
  const job = await newJob(user);
  const sendWith = async bytes => {
    const logo = await user.post('/logos', {data: bytes.toString('base64')});
    await user.patch('/business', {logoId: logo.id});
    return sentInvoice(user, job.id, 10);
  };
  const square = (background, channels) =>
    sharp({create: {width: 40, height: 40, channels, background}});
  const cases = [
    [square('#ff0000', 3).png(), [255, 0, 0]],
    [square('#0000ff00', 4).png({adaptiveFiltering: true}), [255, 255, 255]],
    [square('#0000ff', 4).png({adaptiveFiltering: true}), [0, 0, 255]],
    [square('#00ff00', 3).png({palette: true}), [0, 255, 0]],
    [square('#000000', 3).jpeg(), [0, 0, 0]],
  ];
  const sent = [];
  for (const [picture] of cases) {
    sent.push(await sendWith(await picture.toBuffer()));
  }
  const damaged = await sendWith(
    (await square('red', 4).png().toBuffer()).subarray(0, 18),
  );
  assert.match(pdfText(await pdfOf(user, damaged)), /Balance due/);

  await user.patch('/business', {logoId: null});
  await assert.rejects(
    user.delete(`/logos/${sent[0].frozen.business.logoId}`),
    {code: 'delete_blocked'},
  );
  for (const [at, invoice] of sent.entries()) {
    assert.deepEqual(colorAt(await pdfOf(user, invoice), 70, 70), cases[at][1]);
  }
  await assert.rejects(user.post('/logos', {data: 'PHN2Zz4='}), {
    message: /PNG or JPEG/,
  });
});

test(
  'a device is offered only the fonts that its letters need',
  ON_SQLITE_ONLY,
  async () => {
    const namesFor = async letters =>
      (await owner.get(`/fonts?${new URLSearchParams({letters})}`)).items.map(
        ({name}) => name,
      );
    assert.deepEqual(await namesFor('aÅЖ″م\uE123'), []);
    assert.deepEqual(await namesFor('สม'), ['noto-sans-thai-thai']);
    await assert.rejects(owner.get('/fonts/file?name=../package.json'), {
      code: 'not_found',
    });
    await assert.rejects(namesFor('x'.repeat(401)), {code: 'invalid'});
  },
);
