import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {HOUR_MS} from '../domain/calendar/calendar.js';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../testing/api.js';
import {
  answer,
  fillLine,
  invoiceAction,
  invoiceReaches,
  lineCard,
  openLine,
  recordPayment,
  seeTotals,
  sharedPdf,
  startInvoice,
} from '../testing/billingScreens.js';
import {startedJob} from '../testing/billingStory.js';
import {
  button,
  follow,
  input,
  installedForOffline,
  see,
  seeNo,
} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {openTab} from '../testing/jobScreens.js';
import {mailsTo} from '../testing/mailbox.js';
import {pdfText} from '../testing/pdfText.js';
import {plainPicture} from '../testing/pictures.js';
import {startSmtpListener} from '../testing/smtpListener.js';
import {newDocument} from '../testing/uploads.js';
import {waitFor} from '../testing/waitFor.js';

const smtp = await startSmtpListener(() => rig.site);
const rig = browserRig({
  env: {SMTP_URL: smtp.url, MAIL_FROM: 'mail@example.test'},
});
after(smtp.stop);

const markSent = async page => {
  await button(page, 'Mark sent').tap();
  await answer(page, 'Mark sent');
};

const pay = (office, {id}, amount) =>
  office.post('/payments', {
    invoiceId: id,
    amount,
    date: '2026-03-01',
    method: 'check',
  });

test('the editor reads numbers as typed, adds up to the cent and keeps its dates', async () => {
  const owner = await newOwner(rig.site, {timeZone: 'America/Los_Angeles'});
  await newJob(owner, {quotedAmount: 900});
  const page = await rig.openAs(owner, {timezoneId: 'America/Los_Angeles'});
  await page.goto('invoices');
  await button(page, 'Write an invoice').tap();
  await button(page, /^Job/).tap();
  await page.getByRole('radio', {name: /Water heater swap/}).tap();
  await seeTotals(page, {Subtotal: '$900.00'});
  await see(page, 'Billed to Dana Ruiz.');

  await input(page, 'Tax rate (%)').fill('25');
  for (const [qty, price, lineTotal] of [
    ['1.5', '33.33', '$50.00'],
    ['0.5', '2.01', '$1.01'],
    ['935', '0.2185', '$204.30'],
    ['1', '123,00', '$123.00'],
    ['1,5', '$80', '$120.00'],
    ['1', ' 1 250,5 ', '$1,250.50'],
    ['1', '1,250', '$1,250.00'],
    ['1', '625,743.54', '$625,743.54'],
  ]) {
    await fillLine(page, 1, ['Part', qty, price]);
    await see(lineCard(page, 1), lineTotal);
  }
  await see(page, 'Read as 625743.54');
  await seeTotals(page, {'Tax (25%)': '$156,435.89'});

  await input(page, 'Tax rate (%)').fill('23');
  await button(page, 'Add a line').tap();
  await fillLine(page, 2, ['Valve', '1', '55.55']);
  await button(page, 'Add a line').tap();
  await fillLine(page, 3, ['Washer', '0', '11.11']);
  await button(await openLine(page, 1), 'Remove line 1').tap();
  await button(await openLine(page, 1), 'Remove line 1').tap();
  await button(page, 'Undo').tap();
  await input(page, 'Due date').fill('2026-03-01');
  await button(page, 'Save draft').tap();
  await see(lineCard(page, 2), 'The quantity must be more than 0.');
  await input(lineCard(page, 2), 'Quantity').fill('1');
  await seeTotals(page, {'Tax (23%)': '$15.33', Total: '$81.99'});

  for (const notes of ['First', 'Second', 'Third']) {
    await input(page, 'Notes').fill(notes);
    await button(page, 'Save draft').tap();
    await see(page, 'Mar 1, 2026');
    await button(page, 'Edit').tap();
  }
  await invoiceReaches(owner, {
    notes: 'Third',
    dueDate: '2026-03-01',
    total: '81.99',
  });
  await button(page, 'Back').tap();
  await invoiceAction(page, 'Delete draft');
  await answer(page, 'Delete');
  await see(page, 'No invoices yet');
});

test('a deposit is emailed, again after it bounces, and the next invoice starts from the rest', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 10});
  const job = await newJob(owner, {quotedAmount: 1000});
  const [wrong, right] = [freshEmail('wrong'), freshEmail('right')];
  smtp.refusals.set(wrong, 550);
  const page = await rig.openAs(owner);
  await startInvoice(page, job);
  await seeTotals(page, {Subtotal: '$1,000.00'});
  await fillLine(page, 1, ['Deposit', '1', '300']);
  await button(page, 'Email to customer').tap();
  await input(page, 'Email address').fill(wrong);
  await answer(page, 'Send');

  await see(page, `Not delivered to ${wrong}. 550 Mailbox unavailable`);
  await button(page, 'Email again').tap();
  await input(page, 'Email address').fill(` ${right.toUpperCase()} `);
  await answer(page, 'Send');
  await see(page, new RegExp(`^Emailed to ${right}`));
  const [mail, ...others] = await mailsTo(rig.site, right);
  assert.deepEqual(others, []);
  assert.match(
    pdfText(mail.attachments[0].content),
    /INV-0001[^]*Balance due \$330\.00/,
  );
  assert.equal((await owner.get(`/customers/${job.customerId}`)).email, right);

  await button(page, 'Back').tap();
  await openTab(page, 'Overview');
  for (const move of ['Mark scheduled', 'Start job', 'Complete job']) {
    await button(page, move).tap();
  }
  await answer(page, 'Complete');
  await see(page, '$700.00 left to invoice · $330.00 unpaid');
  await pay(owner, await invoiceReaches(owner, {number: 'INV-0001'}), 330);
  await button(page, 'Invoice the rest').tap();
  await see(page, '$300.00 of the $1,000.00 quote is already invoiced');
  await markSent(page);
  await page.getByRole('heading', {name: 'INV-0002'}).waitFor();
  await button(page, 'Back').tap();
  await see(page, '$770.00 unpaid');
  await recordPayment(page, '770');
  await invoiceReaches(owner, {
    number: 'INV-0002',
    subtotal: '700.00',
    status: 'paid',
  });
});

test('Void and correct moves what was paid, and logs what is deleted', async () => {
  const owner = await newOwner(rig.site);
  const invoice = await sentInvoice(owner, (await newJob(owner)).id, 500, {
    dueDate: '2099-01-01',
  });
  await pay(owner, invoice, 450);
  await sentInvoice(owner, invoice.jobId, 30);
  const page = await rig.openAs(owner);
  await page.goto(`invoices/${invoice.id}`);
  await invoiceAction(page, /^Void and correct/);
  await answer(page, 'Void and correct');
  await input(page, 'Unit price').fill('400');
  await markSent(page);
  await answer(page, 'Move $400.00');
  await page.getByRole('heading', {name: 'INV-0003'}).waitFor();
  await invoiceReaches(owner, {
    number: 'INV-0003',
    status: 'paid',
    dueDate: '2099-01-01',
  });

  await page.goto(`invoices/${invoice.id}`);
  await see(page, 'It is corrected by INV-0003.');
  await see(page, 'Voided for $500.00');
  await seeTotals(page, {
    Payments: '-$50.00',
    Voided: '-$450.00',
    'Balance due': '$0.00',
  });
  await button(page, 'Move').tap();
  await page.getByRole('radio', {name: /INV-0002/}).tap();
  await answer(page, 'Move $30.00');
  await seeTotals(page, {Payments: '-$20.00'});
  await button(page, 'Delete').tap();
  await answer(page, 'Delete payment');
  await see(page, 'Payment of $20.00 deleted');
  await seeNo(page, 'On a void invoice');

  await page.goto(`customers/${invoice.customerId}`);
  await button(page, /INV-0002/).tap();
  await button(page, /^\$30\.00/).tap();
  await input(page, 'Amount').fill('25');
  await button(page, 'Save payment').tap();
  await see(page, 'revenue falls by $5.00.');
  await answer(page, 'Change it');
  await seeTotals(page, {'Balance due': '$5.00'});
  await button(page, /^\$25\.00/).tap();
  await button(page, 'Delete payment').tap();
  await answer(page, 'Delete payment');
  await see(page, 'Payment of $25.00 deleted');
  await seeTotals(page, {'Balance due': '$30.00'});

  await button(page, 'Back').tap();
  await button(page, /INV-0003/).tap();
  await button(page, /^\$400\.00/).tap();
  await button(page, /^Invoice/).tap();
  await page.getByRole('radio', {name: /INV-0002/}).tap();
  await button(page, 'Save payment').tap();
  await see(page, 'That is more than the balance of $30.00.');
  await input(page, 'Amount').fill('30');
  await button(page, 'Save payment').tap();
  await answer(page, 'Change it');
  await invoiceReaches(owner, {number: 'INV-0002', status: 'paid'});
  await seeTotals(page, {'Balance due': '$400.00'});
});

test('offline, an invoice is sent, shared and paid, and a payment on one voided meanwhile is kept', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 0});
  const customer = await owner.post('/customers', {name: 'Ольга Ким'});
  const job = await newJob(owner, {customerId: customer.id});
  const old = await sentInvoice(owner, job.id, 100);
  const page = await rig.openAs(owner, {serviceWorkers: 'allow'});
  await installedForOffline(page);
  await page.goto(`invoices/${old.id}`);
  await see(page, 'Bill to');
  await page.context().setOffline(true);
  await recordPayment(page, '40');
  await see(page, 'Partially paid');
  await owner.post(`/invoices/${old.id}/void`);

  await startInvoice(page, job);
  await fillLine(page, 1, ['Tap', '1', '59.99']);
  await markSent(page);
  await see(page, 'Waiting to send');
  await recordPayment(page, '19.99');
  const waiting = await sharedPdf(page);
  assert.match(waiting.text, /DRAFT[^]*Ольга Ким[^]*Balance due \$40\.00/);

  await page.context().setOffline(false);
  await page.getByRole('heading', {name: 'INV-0002'}).waitFor();
  assert.doesNotMatch((await sharedPdf(page)).text, /DRAFT/);

  await button(page, /^Sync/).tap();
  await see(page, 'INV-0001 is void, so it cannot take a payment.');
  await button(page, 'Fix').tap();
  await answer(page, /^Invoice/);
  await page.getByRole('radio', {name: /INV-0002/}).tap();
  await answer(page, 'Save and send');
  await invoiceReaches(owner, {number: 'INV-0002', status: 'paid'});
  await invoiceReaches(owner, {number: 'INV-0001', status: 'void'});
});

test('read-only keeps the filters, search and Share PDF, and nothing that edits', async () => {
  const owner = await newOwner(rig.site);
  const invoiceFor = async (name, price, dates) => {
    const customer = await owner.post('/customers', {name});
    const job = await newJob(owner, {customerId: customer.id});
    return sentInvoice(owner, job.id, price, dates);
  };
  await invoiceFor('50%_off <b>x</b>', 10, {dueDate: '2099-01-01'});
  await invoiceFor('Late Larry', 20);
  await pay(owner, await invoiceFor('Prompt Pat', 40), 40);
  rig.site.clock.advance(31 * 24 * HOUR_MS);
  const page = await rig.openAs(owner, {screen: 'tabletOnSide'});
  await page.goto('invoices');
  await see(page, '$30.00 unpaid');
  await see(page, 'Prompt Pat');
  await page.getByRole('radio', {name: /^Overdue/}).tap();
  await seeNo(page, /50%_off|Prompt Pat/);
  await see(page, 'Late Larry');
  await page.getByRole('radio', {name: /^Unpaid/}).tap();
  await page.getByRole('searchbox').fill('50%_');
  await seeNo(page, 'Late Larry');
  await button(page, /50%_off <b>x<\/b>/).tap();

  const {name, text} = await sharedPdf(page);
  assert.equal(name, 'Invoice INV-0001 50 _off b x b.pdf');
  assert.match(text, /50%_off <b>x<\/b>/);
  assert.equal(
    await button(page, /New invoice|Record payment|Invoice actions/).count(),
    0,
  );
});

test("a wrapped-up job's hours, receipt and part are emailed in 3 taps with no typing", async () => {
  const owner = await newOwner(rig.site);
  await owner.patch('/business', {chargePerHour: 95, expenseMarkupPct: 15});
  const sam = await newMember(rig.site, owner, 'technician');
  const email = freshEmail('dana');
  const customer = await owner.post('/customers', {name: 'Dana Ruiz', email});
  const {id: jobId} = await startedJob(owner, {
    customerId: customer.id,
    assigneeIds: [sam.member.id],
  });
  const valve = await owner.post('/price-items', {
    name: 'Ball valve',
    unitPrice: 18.5,
  });
  await sam.post('/time-entries', {
    jobId,
    startAt: '2026-03-02T14:00:00Z',
    endAt: '2026-03-02T15:30:00Z',
  });
  await newDocument(
    sam,
    {jobId, kind: 'receipt', expense: {amount: 42.1, category: 'materials'}},
    await plainPicture('gray'),
  );
  await sam.post('/parts', {
    jobId,
    name: valve.name,
    priceItemId: valve.id,
    quantity: 2,
  });
  await sam.post('/wrap-ups', {jobId, outcome: 'done'});
  const page = await rig.openAs(owner);
  await follow(page, `jobs/${jobId}`);

  await page.taps();
  await button(page, 'Complete and invoice').tap();
  await button(page, 'Email to customer').tap();
  await answer(page, 'Send');
  assert.equal(await page.taps(), 3);
  const mail = await waitFor(async () => (await mailsTo(rig.site, email))[0]);
  assert.match(
    pdfText(mail.attachments[0].content),
    /Labor[^]*\$142\.50[^]*Materials[^]*\$48\.42[^]*Ball valve[^]*\$37\.00[^]*Total \$246\.72/,
  );
  await follow(page, `jobs/${jobId}?tab=costs`);
  await see(page, 'Billed');
});
