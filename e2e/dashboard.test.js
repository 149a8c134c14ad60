import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {DAY_MS} from '../domain/calendar/calendar.js';
import {formatMoney, sumAmounts} from '../domain/money/money.js';
import {newJob, newMember, newOwner, sentInvoice} from '../testing/api.js';
import {button, input, SCREENS, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  bookedJob,
  card,
  finishedJob,
  goBack,
  inMarch,
  onServer,
} from '../testing/dashboardScreens.js';
import {pictureFile, tapAndChoose} from '../testing/documentScreens.js';
import {mailsTo} from '../testing/mailbox.js';
import {plainPicture} from '../testing/pictures.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

let owner;
beforeEach(async () => {
  rig.site.clock.set(inMarch(9, '09:20'));
  owner = await newOwner(rig.site);
});

const pay = (invoice, amount, date) =>
  owner.post('/payments', {
    invoiceId: invoice.id,
    amount,
    date,
    method: 'cash',
  });
const spend = (amount, date, jobId) =>
  owner.post('/expenses', {amount, date, jobId, category: 'materials'});

const seeRowsSumTo = async (page, count, total) => {
  await see(card(page, 'Total'), total);
  const amounts = page.getByTestId('row-amount');
  await waitFor(async () => (await amounts.count()) === count, `${count} rows`);
  const shown = (await amounts.allInnerTexts()).map(text =>
    text.replace(/[$,]/g, ''),
  );
  assert.equal(formatMoney(sumAmounts(shown), 'USD'), total);
};

const opensRows = async (page, name, count, total) => {
  await button(page, name).tap();
  await seeRowsSumTo(page, count, total);
  await goBack(page);
};

test('a profit of 600 shows in the projection, and every figure opens rows that sum to it', async () => {
  const job = await finishedJob(owner, {quotedAmount: 1000});
  const invoice = await sentInvoice(owner, job.id, 1000);
  await pay(invoice, '333.33', '2027-03-01');
  await pay(invoice, '666.67', '2027-03-08');
  await spend('242.10', '2027-03-02', job.id);
  await spend('-42.10', '2027-03-03', job.id);
  await spend(70, '2027-02-09');
  await spend(5, '2027-02-10');
  await owner.post('/time-entries', {
    jobId: job.id,
    startAt: inMarch(2, '08:00'),
    endAt: inMarch(2, '13:00'),
  });
  await bookedJob(owner, owner, 'Repipe', [12, '09:00', '11:00'], {
    quotedAmount: 500,
  });
  const partBilled = await newJob(owner, {quotedAmount: 400});
  for (const [amount, dueDate] of [
    ['10.01', '2027-03-09'],
    ['20.02', '2027-03-08'],
    ['30.03', '2027-02-06'],
    ['40.04', '2027-01-07'],
  ]) {
    await sentInvoice(owner, partBilled.id, amount, {
      issueDate: '2027-01-01',
      dueDate,
    });
  }

  const page = await rig.openAs(owner);
  await button(
    page,
    'Open jobs, 2, 1 needs booking, Lead 1, Scheduled 1, In progress 0',
  ).tap();
  await see(card(page, 'Total'), '2 jobs');
  await goBack(page);
  await button(
    page,
    'Unpaid invoices, $100.10, $90.09 overdue, 1–30 days $20.02, 31–60 days $30.03, 61+ days $40.04',
  ).tap();
  await seeRowsSumTo(page, 4, '$100.10');
  await page.getByRole('radio', {name: 'Overdue (3)'}).tap();
  await seeRowsSumTo(page, 3, '$90.09');
  await goBack(page);
  await opensRows(page, 'Revenue, $1,000.00 this month', 2, '$1,000.00');
  await opensRows(page, 'Expenses Feb 1–9, $70.00', 1, '$70.00');

  await button(page, /^Projected profit, \$1,120.10/).tap();
  await see(card(page, 'Profit'), '$600.00');
  await see(card(page, 'Projected profit'), '$1,120.10');
  await opensRows(page, 'Expenses, -$200.00', 2, '$200.00');
  await opensRows(page, /^Labor, -\$200.00/, 1, '$200.00');
  await opensRows(page, /^Booked work, \$500.00/, 1, '$500.00');
  await opensRows(page, /^Labor to come, -\$80.00/, 1, '$80.00');
  await opensRows(page, /^Quoted, not yet invoiced, \$299.90/, 1, '$299.90');

  // The covered dashboard keeps older records through a rotation, and then catches up.
  await spend(100, '2027-03-04');
  await see(card(page, 'Profit'), '$500.00');
  await page.setViewportSize(SCREENS.phoneOnSide);
  await goBack(page);
  await button(page, /^Projected profit, \$1,020.10/).waitFor();
});

test("in Reports a year that has ended has no projection, and its figures open the server's rows", async () => {
  const job = await finishedJob(owner, {title: 'Boiler'});
  const invoice = await sentInvoice(owner, job.id, 1000, {
    issueDate: '2026-05-01',
  });
  await pay(invoice, 600, '2026-05-04');
  await spend(200, '2026-05-05', job.id);
  await spend(30, '2026-05-06');
  await spend(75, '2026-05-07', (await newJob(owner, {title: 'Drain'})).id);
  const page = await rig.openAs(owner);
  await page.goto('reports');
  await opensRows(page, 'Unpaid invoices today, $400.00', 1, '$400.00');
  await page.getByRole('radio', {name: 'Year'}).tap();
  await button(page, 'Previous year').tap();
  await opensRows(page, 'Profit, $295.00', 4, '$295.00');
  await seeNo(page, /Project/);
  await opensRows(page, 'Materials, $305.00', 3, '$305.00');
  await page.getByRole('radio', {name: 'Least profit'}).tap();
  const topOf = async name => (await button(page, name).boundingBox()).y;
  await waitFor(async () => (await topOf(/^Drain/)) < (await topOf(/^Boiler/)));
  await opensRows(page, /^No job/, 1, '-$30.00');
});

test('invoicing and emailing one of several jobs takes 4 taps, and a full payment 3', async () => {
  const customer = await owner.post('/customers', {
    name: 'Ito Dental',
    email: 'ito@example.test',
  });
  await finishedJob(owner, {customerId: customer.id, quotedAmount: 400});
  await finishedJob(owner, {quotedAmount: 50});
  const page = await rig.openAs(owner);
  await see(page, '2 finished jobs to be invoiced');
  await page.taps();
  await button(page, 'Invoice').tap();
  await see(card(page, 'Total'), '$450.00');
  await button(page, 'Invoice').first().tap();
  await button(page, 'Email to customer').tap();
  await button(page, 'Send').tap();
  assert.equal(await page.taps(), 4);
  await waitFor(async () => (await mailsTo(rig.site, customer.email)).length);

  await page.goto('dashboard');
  await button(page, /^Unpaid invoices, \$433.00/).tap();
  await button(page, 'Record payment').tap();
  await button(page, 'Save payment').tap();
  assert.equal(await page.taps(), 3);
  await onServer(owner, '/invoices', ([{status}]) => status === 'paid');
});

test('a technician clocks in, photographs and clocks out in 1 tap each, files a receipt in 2, and sees no money', async () => {
  const sam = await newMember(rig.site, owner, 'technician');
  const customer = await owner.post('/customers', {
    name: 'Ito Dental',
    phoneE164: '+12125550123',
  });
  const job = await bookedJob(owner, sam, 'Boiler', [9, '09:00', '11:00'], {
    customerId: customer.id,
    quotedAmount: 900,
  });
  await bookedJob(owner, sam, 'Drain', [9, '13:00', '14:00']);
  await bookedJob(owner, owner, 'Survey', [9, '13:00', '14:00']);
  const picture = pictureFile(await plainPicture('teal'));
  const page = await rig.openAs(sam);
  await see(card(page, 'Later today'), 'Drain');
  await button(card(page, 'Your visit'), 'Call').waitFor();
  assert.doesNotMatch(
    await page.locator('body').innerText(),
    /\$|invoice|profit|Survey|New job/i,
  );

  await page.taps();
  await button(page, 'Clock in').tap();
  await see(page, 'Clocked in · Boiler');
  assert.equal(await page.taps(), 1);
  await tapAndChoose(page, button(page, 'Photo'), picture);
  await onServer(owner, '/documents', ([photo]) => photo?.jobId === job.id);
  assert.equal(await page.taps(), 1);
  await tapAndChoose(page, button(page, 'Receipt'), picture);
  await input(page, 'Amount').fill('42.10');
  await button(page, 'Save receipt').tap();
  await onServer(
    owner,
    '/expenses',
    ([cost]) => cost?.jobId === job.id && cost.amount === '42.10',
  );
  assert.equal(await page.taps(), 2);
  await button(page, 'Clock out').tap();
  await onServer(owner, '/time-entries', ([entry]) => entry.endAt);
  assert.equal(await page.taps(), 1);

  for (const link of ['figures/revenue', 'projected-profit']) {
    await page.goto(link);
    await see(page, 'Not available for your role');
  }
});

test("a call-back on a completed job is a technician's next visit", async () => {
  const sam = await newMember(rig.site, owner, 'technician');
  const job = await finishedJob(owner, {title: 'Boiler'});
  await owner.post('/visits', {
    jobId: job.id,
    assigneeId: sam.member.id,
    startAt: inMarch(12, '09:00'),
    endAt: inMarch(12, '10:00'),
  });
  await see(card(await rig.openAs(sam), 'Your visit'), 'Boiler');
});

test('the office follows the day as it goes, and what has stalled', async () => {
  const sam = await newMember(rig.site, owner, 'technician', 'Sam Lee');
  const job = await bookedJob(owner, sam, 'Boiler', [9, '09:00', '11:00'], {
    address: '48 Mill Rd',
  });
  await bookedJob(owner, sam, 'Drain', [10, '09:00', '11:00']);
  const page = await rig.openAs(owner, {screen: 'tabletOnSide'});
  await see(card(page, "Today's schedule"), 'Sam is late');
  await seeNo(page, 'Needs attention');

  const entry = await sam.post('/time-entries', {
    jobId: job.id,
    startAt: inMarch(9, '09:15'),
  });
  await see(card(page, "Today's schedule"), 'Sam on site');
  await button(
    card(page, 'Who is clocked in'),
    /Sam Lee.*Boiler 48 Mill Rd/,
  ).waitFor();
  await sam.patch(`/time-entries/${entry.id}`, {endAt: inMarch(9, '09:20')});
  await owner.patch(`/jobs/${job.id}`, {status: 'completed'});
  await see(card(page, "Tomorrow's schedule"), 'Drain');
  await see(page, '1 finished job to be invoiced');
  await button(page, '1 visit').tap();
  await page.waitForURL(/schedule\?day=2027-03-10/);
  await page.goto('dashboard');

  await newJob(owner, {title: 'Bath quote'});
  await bookedJob(owner, sam, 'Gas line', [5, '09:00', '11:00']);
  const invoice = await sentInvoice(owner, job.id, 100, {
    issueDate: '2027-03-01',
    dueDate: '2027-03-02',
  });
  for (const [fix, title] of [
    ['Book', /Bath quote/],
    ['Rebook', /Gas line/],
  ]) {
    await button(card(page, 'Needs attention'), fix).tap();
    await page.getByRole('heading', {name: /visit/i, level: 1}).waitFor();
    await see(page, title);
    await goBack(page);
  }

  const openReports = () => button(card(page, 'March so far'), 'Reports').tap();
  // This page has no service worker, so the screen's code must arrive first.
  await openReports();
  await page.getByRole('img', {name: 'Line chart'}).waitFor();
  await page.goBack();
  await page.context().setOffline(true);
  await button(page, 'Payment').tap();
  await button(page, 'Save payment').tap();
  await button(page, 'Revenue, $100.00 this month').waitFor();
  await openReports();
  await button(page, /^Revenue, \$100.00, of which/).waitFor();
  await page.goBack();
  await owner.post(`/invoices/${invoice.id}/void`);
  await page.context().setOffline(false);
  await see(card(page, 'Needs attention'), '1 change refused');
  await button(page, 'Revenue, $0.00 this month').waitFor();

  await page.route('**/documents/*/file', route =>
    route.fulfill({status: 422, json: {code: 'invalid', message: 'Refused.'}}),
  );
  await owner.post('/time-entries', {
    jobId: job.id,
    startAt: inMarch(9, '09:20'),
  });
  await tapAndChoose(
    page,
    button(card(page, 'Your visit'), 'Photo'),
    pictureFile(await plainPicture('teal')),
  );
  await see(card(page, 'Needs attention'), '1 upload failed');
  await page.unrouteAll();
  await button(page, 'Retry').tap();
  await onServer(
    owner,
    '/documents',
    ([photo]) => photo.uploadState === 'uploaded',
  );
  await button(page, 'Fix').tap();
  await see(page, 'cannot take a payment');
});

test('it is drawn from the cache as arranged, and the month turns over with no signal', async () => {
  rig.site.clock.set('2026-10-31T23:00:00-04:00');
  await spend(15, '2026-10-01');
  await owner.post('/time-entries', {
    startAt: '2026-10-31T22:00:00-04:00',
    endAt: '2026-11-01T06:00:00-05:00',
  });
  const page = await rig.openAs(owner);
  await button(page, 'Arrange cards').tap();
  await page.getByRole('switch', {name: 'Open jobs'}).tap();
  await button(page, 'Move Projected profit up').tap();
  await button(page, 'Done').tap();
  await button(page, /^Projected profit/).tap();
  await button(page, /^Labor, -\$80.00/).waitFor();

  await page.clock.install();
  // From here on the server answers nothing but the app's own files.
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    () => {},
  );
  await page.goto('dashboard');
  await see(page, 'Sat, Oct 31');
  await button(page, /^Projected profit, -\$95.00/).waitFor();
  const text = await page.locator('body').innerText();
  assert.match(text, /Projected profit.*October so far/s);
  assert.doesNotMatch(text, /Open jobs/);

  await page.clock.fastForward(DAY_MS / 2);
  await see(page, 'Sun, Nov 1');
  await button(
    card(page, 'November so far'),
    'Expenses Oct 1, $15.00',
  ).waitFor();
  await button(page, /^Projected profit, -\$280.00/).waitFor();
});

test('a new business is led to its first invoice, and read-only takes the buttons away', async () => {
  const page = await rig.openAs(owner);
  await see(page, 'Free trial: 30 days left');
  await button(page, 'Add your first customer').tap();
  await input(page, 'Name').fill('Dana Ruiz');
  await button(page, /^Save/).tap();
  const [customer] = await onServer(owner, '/customers', items => items.length);
  await page.goto('dashboard');
  await button(page, 'Add your first job').waitFor();
  await newJob(owner, {customerId: customer.id});
  await button(page, 'Book your first visit').waitFor();
  const job = await bookedJob(owner, owner, 'Boiler', [9, '10:00', '11:00']);
  await button(page, 'Send your first invoice').waitFor();
  await sentInvoice(owner, job.id, 100);
  await seeNo(page, 'Get started');

  rig.site.clock.advance(31 * DAY_MS);
  await page.reload();
  await see(page, 'Read-only: the free trial has ended.');
  await see(page, '1 overdue invoice');

  assert.equal(
    await button(
      page,
      /^(New |Clock |Book|Rebook|Payment|Photo|Receipt|Choose a job)/,
    ).count(),
    0,
  );
  await button(page, 'Subscribe').tap();
  await page.getByRole('heading', {name: 'Subscription', level: 1}).waitFor();
});
