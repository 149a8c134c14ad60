import assert from 'node:assert/strict';
import {test} from 'node:test';
import {freshEmail, newJob, newOwner} from '../testing/api.js';
import {
  answer,
  fillLine,
  invoiceReaches,
  seeTotals,
  sharedPdf,
} from '../testing/billingScreens.js';
import {button, follow, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {linkFor, mailsTo} from '../testing/mailbox.js';
import {pdfText} from '../testing/pdfText.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

const PRICE_LIST = [
  {name: 'Water heater', unitPrice: '849.99'},
  {name: 'Fitting', unitPrice: '150.01'},
  {name: 'Permit', unitPrice: '75', taxable: false},
];

const emailIt = async page => {
  await button(page, 'Email to customer').tap();
  await answer(page, 'Send');
};

const sign = async page => {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({position: {x: 40, y: 80}});
  await page.mouse.down();
  await pad.hover({position: {x: 120, y: 30}});
  await pad.hover({position: {x: 200, y: 90}});
  await page.mouse.up();
};

test('from a quote, through a deposit and a change order, to paid, every figure agrees', async () => {
  const owner = await newOwner(rig.site);
  const email = freshEmail('dana');
  const customer = await owner.post('/customers', {name: 'Dana Ruiz', email});
  const job = await newJob(owner, {customerId: customer.id});
  for (const item of PRICE_LIST) {
    await owner.post('/price-items', item);
  }
  const page = await rig.openAs(owner);

  // The screen, the PDF made on the device and the one that the server mailed.
  const agree = async (subject, figures) => {
    await seeTotals(page, figures);
    const mail = await waitFor(async () =>
      (await mailsTo(rig.site, email)).find(each =>
        each.subject.startsWith(subject),
      ),
    );
    await page.getByRole('heading', {name: subject.split(' ').pop()}).waitFor();
    const {text} = await sharedPdf(page);
    assert.equal(text, pdfText(mail.attachments[0].content));
    for (const row of Object.entries(figures)) {
      assert.ok(text.replace(/ +/g, ' ').includes(row.join(' ')), row[0]);
    }
  };
  const payInFull = async () => {
    await button(page, 'Record payment').tap();
    await button(page, 'Save payment').tap();
    await seeTotals(page, {'Balance due': '$0.00'});
  };

  await follow(page, `jobs/${job.id}`);
  await page.taps();
  await button(page, 'Write a quote').tap();
  for (const {name} of PRICE_LIST) {
    await button(page, new RegExp(`^${name}, \\$`)).tap();
  }
  await input(page, 'Deposit').fill('30');
  await see(page, '$347.25 with tax');
  await emailIt(page);
  assert.equal(await page.taps(), 6);
  await agree('Quote Q-0001', {'Tax (8.25%)': '$82.50', Total: '$1,157.50'});

  const theirs = await rig.open();
  await theirs.goto((await linkFor(rig.site, email, 'quote')).link);
  await see(theirs, '$347.25 (30%) is due before the work starts');
  await input(theirs, 'Your name').fill('Dana R. Ruiz');
  await button(theirs, 'Accept quote').tap();
  await see(theirs, 'Accepted online by Dana R. Ruiz');
  await see(page, 'Accepted online by Dana R. Ruiz');

  await button(page, 'Invoice deposit').tap();
  await emailIt(page);
  await agree('Invoice INV-0001', {'Tax (8.25%)': '$24.75', Total: '$347.25'});
  await payInFull();

  // The change order is signed on site, with no signal.
  await follow(page, 'dashboard');
  await see(page, '1 accepted quote to book');
  await follow(page, `jobs/${job.id}?tab=billing`);
  await page.context().setOffline(true);
  await button(page, 'Quote extra work').tap();
  await fillLine(page, 1, ['Expansion tank', '1.5', '133.33']);
  await button(page, 'Customer signs now').tap();
  await sign(page);
  await seeNo(page, 'Someone else changed this');
  await answer(page, 'Accept quote');
  await see(page, 'Signed by Dana Ruiz');
  await page.context().setOffline(false);
  await agree('Accepted: Quote Q-0002', {Total: '$216.50'});

  for (const status of ['scheduled', 'in_progress', 'completed']) {
    await owner.patch(`/jobs/${job.id}`, {status});
  }
  await button(page, 'Write the invoice').tap();
  const final = {
    Subtotal: '$1,275.00',
    'Tax (8.25%)': '$99.00',
    'Whole price': '$1,374.00',
    'Invoiced before, INV-0001': '-$347.25',
    Total: '$1,026.75',
  };
  await seeTotals(page, final);
  await emailIt(page);
  await agree('Invoice INV-0002', final);
  await payInFull();

  const paid = await invoiceReaches(owner, {
    number: 'INV-0002',
    status: 'paid',
  });
  assert.deepEqual([paid.tax, paid.total], ['74.25', '1026.75']);
  const {quotedAmount, settled} = await owner.get(`/jobs/${job.id}`);
  assert.deepEqual([quotedAmount, settled], ['1275.00', true]);
  const day = paid.issueDate;
  const report = await owner.get(`/reports?from=${day}&to=${day}`);
  assert.deepEqual([report.revenue, report.revenueTax], ['1374.00', '99.00']);
});
