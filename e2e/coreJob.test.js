import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor, freshEmail, newOwner, PASSWORD} from '../testing/api.js';
import {recordPayment} from '../testing/billingScreens.js';
import {button, installedForOffline, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {allSent, fillIn, openTab, seeJobStatus} from '../testing/jobScreens.js';
import {linkFor, mailsTo} from '../testing/mailbox.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

const runJob = async (page, customerEmail) => {
  await openTab(page, 'Customers');
  await button(page, 'New customer').tap();
  await fillIn(page, {
    Name: 'Žofia Čech',
    Phone: '212.555.0142',
    Email: customerEmail,
    Address: '12 Alder Ct',
  });
  await button(page, 'Save').tap();

  await button(page, 'New job').tap();
  await fillIn(page, {
    'Job title': 'Water heater swap',
    'Quoted amount': '349,99',
  });
  await button(page, 'Save and book').tap();
  await button(page, 'Book').tap();
  await button(page, 'Start job').tap();
  await button(page, 'Complete job').tap();
  await button(page, 'Complete').tap();

  await button(page, 'Invoice').tap();
  await button(page, 'Email to customer').tap();
  await button(page, 'Send').tap();
  await recordPayment(page, '378.86');
  await button(page, 'Invoice actions').waitFor();
};

const findItOnScreen = async (page, invoiceName) => {
  await page.goto('customers');
  await button(page, /^Žofia Čech/).tap();
  await page.getByRole('group', {name: 'Outstanding balance, $0.00'}).waitFor();
  await see(page.getByRole('group', {name: 'Invoices'}), invoiceName);
  await button(page, /^Water heater swap/).tap();
  await seeJobStatus(page, 'Completed');
};

const findItOnceOnServer = async (owner, customerEmail) => {
  const expected = {
    customers: {name: 'Žofia Čech', phoneE164: '+12125550142'},
    jobs: {status: 'completed', address: '12 Alder Ct', quotedAmount: '349.99'},
    visits: {assigneeId: (await owner.get('/me')).member.id},
    invoices: {number: 'INV-0001', status: 'paid', total: '378.86'},
    payments: {amount: '378.86'},
  };
  for (const [kind, fields] of Object.entries(expected)) {
    const {items} = await owner.get(`/${kind}`);
    assert.deepEqual(items, [{...items[0], ...fields}]);
  }
  await waitFor(async () => (await mailsTo(rig.site, customerEmail)).length);
  const mails = await mailsTo(rig.site, customerEmail);
  assert.deepEqual(
    mails.map(mail => mail.attachments[0].contentType),
    ['application/pdf'],
  );
};

test('a new user goes from sign-up to a paid invoice, which outlasts a restart', async () => {
  const [email, customerEmail] = [freshEmail(), freshEmail('customer')];
  const page = await rig.open();
  await page.goto('./');
  await button(page, 'Start a free 30-day trial').tap();
  await fillIn(page, {
    'Your name': 'Olive Owner',
    Email: email,
    Password: PASSWORD,
  });
  await button(page, 'Sign up').tap();
  await see(page, 'Check your email');
  await page.goto((await linkFor(rig.site, email, 'confirm')).link);
  await fillIn(page, {
    'Business name': 'Sample Plumbing',
    Phone: '(212) 555-0100',
    'Tax rate %': '8.25',
    'Labor cost per hour': '40',
  });
  await button(page, 'Create business').tap();
  await runJob(page, customerEmail);
  await allSent(page);

  await rig.site.halt();
  await rig.site.resume();
  await findItOnceOnServer(clientFor(rig.site, {email}), customerEmail);
  await findItOnScreen(await rig.openAs({email}), 'INV-0001');
});

test('the same job, run with the server unreachable, outlasts a reload and arrives once', async () => {
  const owner = await newOwner(rig.site);
  const customerEmail = freshEmail('customer');
  const page = await rig.openAs(owner, {serviceWorkers: 'allow'});
  await installedForOffline(page);
  await rig.site.halt();
  await page.context().setOffline(true);

  await runJob(page, customerEmail);
  await findItOnScreen(page, 'Waiting to send');

  await rig.site.resume();
  await page.context().setOffline(false);
  await allSent(page);
  await findItOnceOnServer(owner, customerEmail);
  await findItOnScreen(page, 'INV-0001');
});
