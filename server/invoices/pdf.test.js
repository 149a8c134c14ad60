import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import contentDisposition from 'content-disposition';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api.js';
import {pdfPages, pdfText} from '../../testing/pdfText.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';

let site;
let owner;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T14:00:00Z'});
  owner = await newOwner(site);
});
after(() => site.stop());

const download = ({id}, user = owner) =>
  user.send(
    'GET',
    `/invoices/${id}/pdf`,
    undefined,
    {},
    {responseType: 'arraybuffer'},
  );
const textOf = async (...request) => pdfText((await download(...request)).body);
const assertShows = (text, ...parts) =>
  parts.forEach(part =>
    assert.ok(text.includes(part), `No “${part}” in:\n${text}`),
  );

const invoiceFor = async (name, fields) => {
  const customer = await owner.post('/customers', {name});
  const job = await newJob(owner, {customerId: customer.id});
  return sentInvoice(owner, job.id, 10, fields);
};

test('the PDF follows an invoice from draft to void, and later edits never reach it', async () => {
  const user = await newOwner(site);
  await user.patch('/business', {
    address: '90 Ridge Way',
    taxNumber: '12-345',
    paymentInstructions: 'Pay by check.',
  });
  const job = await newJob(user, {address: '48 Mill Rd'});
  const invoice = await user.post('/invoices', {
    jobId: job.id,
    notes: 'Six years of warranty.',
    lines: [
      {description: 'Fitting', qty: 2, unitPrice: 150},
      {description: 'Tank', qty: 1, unitPrice: 49.99},
    ],
  });
  const path = `/invoices/${invoice.id}`;
  assertShows(await textOf(invoice, user), 'DRAFT', 'Dana Ruiz');

  const sent = await user.post(`${path}/send`);
  const {body, headers} = await download(invoice, user);
  assert.equal(headers['content-type'], 'application/pdf');
  assertShows(
    pdfText(body),
    'Sample Plumbing',
    '90 Ridge Way',
    '(212) 555-0100',
    'Tax number 12-345',
    'INV-0001',
    '12 Alder Ct',
    '48 Mill Rd',
    'Mar 9, 2027',
    'Fitting 2 $150.00 $300.00',
    'Subtotal $349.99',
    'Tax (8.25%) $28.87',
    'Total $378.86',
    'Six years of warranty.',
    'Pay by check.',
    'Page 1 of 1',
  );
  assert.doesNotMatch(pdfText(body), /DRAFT|PAID|VOID/);

  await user.patch('/business', {
    name: 'Renamed',
    taxRatePct: 20,
    paymentInstructions: 'Cash.',
  });
  await user.patch(`/customers/${job.customerId}`, {address: '1 New St'});
  await user.patch(`/jobs/${job.id}`, {title: 'Other work'});
  assert.deepEqual(await user.get(path), sent);
  assert.ok(body.equals((await download(invoice, user)).body));

  const pay = amount =>
    user.post('/payments', {
      invoiceId: invoice.id,
      amount,
      date: '2027-03-09',
      method: 'check',
      reference: '1042',
    });
  await pay(100);
  assertShows(
    await textOf(invoice, user),
    'Check · 1042 -$100.00',
    'Balance due $278.86',
  );
  const last = await pay(278.86);
  const receipt = await textOf(invoice, user);
  assertShows(receipt, 'PAID', 'Balance due $0.00');
  assert.doesNotMatch(receipt, /Pay by check/);
  await user.delete(`/payments/${last.id}`);
  await user.post(`${path}/void`);
  await user.delete(`/jobs/${job.id}`);
  assertShows(
    await textOf(invoice, user),
    'VOID',
    'Water heater swap',
    'Voided -$278.86',
    'Balance due $0.00',
  );
});

test('lines show the figures that the API gives', async () => {
  const lines = [
    [1.5, 33.33],
    [0.5, 2.01],
    [935, 0.2185],
  ].map(([qty, unitPrice]) => ({description: 'Part', qty, unitPrice}));
  assertShows(
    await textOf(await invoiceFor('Ann', {lines})),
    '1.5 $33.33 $50.00',
    '0.5 $2.01 $1.01',
    '935 $0.2185 $204.30',
  );
  for (const [prices, taxRatePct, ...shown] of [
    [[55.55, 11.11], 23, 'Tax (23%) $15.33', 'Total $81.99'],
    [[625743.54], 25, 'Tax (25%) $156,435.89'],
  ]) {
    const taxed = await invoiceFor('Ann', {
      taxRatePct,
      lines: prices.map(unitPrice => ({
        description: 'Part',
        qty: 1,
        unitPrice,
      })),
    });
    assertShows(await textOf(taxed), ...shown);
  }
});

test('names are printed as plain text, and make safe file names', async () => {
  for (const [name, inFileName = name] of [
    ['Žofia Čech'],
    ['Nguyễn Thị Hằng'],
    ['Ольга Ким'],
    ['Γιώργος'],
    ['=1+1'],
    ['<b>x</b>', 'b x b'],
    ['50%_off', '50 _off'],
    ['O\'Neil "Pipes"', "O'Neil Pipes"],
  ]) {
    const invoice = await invoiceFor(name.normalize('NFD'));
    const {body, headers} = await download(invoice);
    assertShows(pdfText(body), name);
    assert.equal(
      contentDisposition.parse(headers['content-disposition']).parameters
        .filename,
      `Invoice ${invoice.number} ${inFileName}.pdf`,
    );
  }
});

test(
  'names print in every script, with pasted bullets and emoji',
  ON_SQLITE_ONLY,
  async () => {
    const names =
      `王小明|김민수|髙橋 さくら|𠮷田|محمد عبد الله|דנה כהן|ٹیپو|किरण श्रीवास्तव|শ্রীকান্ত|ਗੁਰਪ੍ਰੀਤ|કિર્તી|ଶ୍ରୀକାନ୍ତ|கோபால|శ్రీనివాస్|ಕೃಷ್ಣ|ശ്രീകൃഷ്ണൻ|කොළඹ|สมศักดิ์|ស្រីពៅ|အောင်မြင့်|བསྟན་འཛིན|ኃይሌ|მარიამ|ᏎᏉᏯ|🔧`.split(
        '|',
      );
    const lines = [...names, '\uF0B7\tFlue'].map(description => ({
      description,
      qty: 1,
      unitPrice: 1,
    }));
    const text = await textOf(await invoiceFor('Li 李明', {lines}));
    assertShows(text, 'Li 李明', '• Flue', ...names);
    assert.doesNotMatch(text, /[?□]/);
  },
);

const assertCleanPages = pages => {
  for (const {width, height, words} of pages) {
    words.forEach((word, index) => {
      assert.ok(
        word.left > 47 &&
          word.right < width - 47 &&
          word.top > 40 &&
          word.bottom < height - 20,
        `${word.text} is in the margin`,
      );
      // A box reaches well above and below its letters, so those of neighbouring rows just touch.
      const hit = words
        .slice(index + 1)
        .find(
          other =>
            Math.min(word.right, other.right) -
              Math.max(word.left, other.left) >
              0.5 &&
            Math.min(word.bottom, other.bottom) -
              Math.max(word.top, other.top) >
              2,
        );
      assert.equal(hit, undefined, `${word.text} overlaps ${hit?.text}`);
    });
  }
};

test(
  'long invoices break cleanly, with every row once and the totals once',
  ON_SQLITE_ONLY,
  async () => {
    const rows = count =>
      Array.from({length: count}, (_, index) => `row${index}`);
    const line = description => ({description, qty: 1, unitPrice: 1});
    // From 13 to 19 lines, the totals meet the foot of the first page.
    const cases = [
      [120, [line(rows(120).join('\n'))]],
      ...[80, 13, 15, 17, 19].map(count => [count, rows(count).map(line)]),
    ];
    for (const [count, lines] of cases) {
      const {body} = await download(await invoiceFor('Ann', {lines}));
      const [text, pages] = [pdfText(body), pdfPages(body)];
      assertCleanPages(pages);
      assert.deepEqual(text.match(/row\d+/g), rows(count));
      assert.deepEqual(text.match(/Subtotal|Balance due/g), [
        'Subtotal',
        'Balance due',
      ]);
      assert.doesNotMatch(text, /Subtotal[^]*\f[^]*Balance due/);
      assertShows(text, `Page ${pages.length} of ${pages.length}`);
    }
  },
);

test(
  'the longest names, words and amounts stay in their columns',
  ON_SQLITE_ONLY,
  async () => {
    const user = await newOwner(site, {
      name: 'W'.repeat(200),
      phone: '+44 20 7946 0000',
      timeZone: 'Europe/London',
      currency: 'CHF',
    });
    const customer = await user.post('/customers', {
      name: 'Mmmm '.repeat(39),
      address: 'a\n'.repeat(200),
    });
    const job = await newJob(user, {
      customerId: customer.id,
      title: 'M'.repeat(200),
    });
    const invoice = await sentInvoice(user, job.id, 0, {
      notes: 'x'.repeat(2000),
      lines: [
        {
          description: 'W'.repeat(300),
          qty: '9999998.1234',
          unitPrice: '0.0001',
        },
        {description: 'Tower', qty: 1, unitPrice: '9999000000.1234'},
      ],
    });
    const pages = pdfPages((await download(invoice, user)).body);
    assertCleanPages(pages);
    assert.equal(Math.round(pages[0].width), 595, 'A4 in Britain');
    assert.equal(
      pdfPages((await download(await invoiceFor('Ann'))).body)[0].width,
      612,
      'Letter in the US',
    );
  },
);

test("only this business's office gets the PDF", async () => {
  const invoice = await invoiceFor('Ann');
  const technician = await newMember(site, owner, 'technician');
  assert.equal((await download(invoice, technician)).status, 403);
  assert.equal((await download(invoice, await newOwner(site))).status, 404);
});
