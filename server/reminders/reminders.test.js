import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newOwner, sentInvoice, subscribe} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {
  contractOn,
  inNewYork,
  invoiceDue,
  jobWithEmail,
} from '../../testing/reminders.js';
import {startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {visitAt} from '../../testing/visits.js';
import {waitFor} from '../../testing/waitFor.js';

let smtp, site;
before(async () => {
  smtp = await startSmtpListener(() => site);
  site = await startTestServer({
    env: {
      MAIL_FROM: 'mail@example.test',
      SMTP_URL: smtp.url,
      TRIAL_MAILS_PER_DAY: '4',
    },
  });
  await site.server.mailer.stop();
});
after(async () => {
  await site.stop();
  await smtp.stop();
});

// Mail goes only when asked, since a retry could fall between any two steps.
const mailing = work => {
  const {start, stop} = site.server.mailer;
  start();
  return work().finally(stop);
};

// Each test has a business of its own, and starts on the same morning.
const begin = async (rules, {onTrial} = {}) => {
  await site.sql(`update business set "subscriptionState" = 'expired'`);
  await site.sql('delete from throttles');
  site.clock.set(inNewYork('2026-03-02'));
  const owner = await mailing(() => newOwner(site));
  await (onTrial || subscribe(owner));
  await owner.patch('/business', rules ?? {});
  return owner;
};

// Until each mail has gone, or been put off.
const mailTried = () =>
  mailing(() =>
    waitFor(async () => {
      site.server.mailer.wake();
      const mails = await site.sql('select "dueAt", faults from mails');
      return mails.every(mail => mail.dueAt > site.clock.now() && !mail.faults);
    }, 'the mail'),
  );

const goTo = async (...when) => {
  site.clock.set(inNewYork(...when));
  await site.server.dueWork.look();
  await mailTried();
};

const countFor = async ({email}) => (await mailsTo(site, email)).length;

const pay = (owner, {id}, amount) =>
  owner.post('/payments', {
    invoiceId: id,
    amount,
    date: '2026-03-02',
    method: 'cash',
  });

const restoreNow = owner =>
  site.sql(
    `update business set "restoredAt" = '${site.clock.now()}', "numberingUnconfirmed" = 1 where id = '${owner.business.id}'`,
  );

const resume = async owner =>
  owner.post('/business/resume', {
    restoredAt: (await owner.get('/business')).restoredAt,
    nextInvoiceNumber: 50,
  });

const invoicesOn = async (owner, job) =>
  (await owner.get(`/invoices?jobId=${job.id}`)).items
    .filter(({turn}) => turn)
    .sort((a, b) => a.turn.day.localeCompare(b.turn.day));

const turnsOn = async (...given) =>
  (await invoicesOn(...given)).map(({turn, status}) =>
    [turn.day, status, turn.heldBecause].filter(Boolean).join(' '),
  );

test('a reminder lists what is still owed when it leaves, once a day', async () => {
  const owner = await begin({paymentInstructions: 'Checks to Olive'});
  const job = await jobWithEmail(owner, 'Dana');
  const [first, second, third] = [
    await invoiceDue(owner, job, 100, '2026-01-10'),
    await invoiceDue(owner, job, 200, '2026-02-10'),
    await invoiceDue(owner, job, 300, '2026-02-11'),
    await invoiceDue(owner, job, 400, '2026-03-02'),
  ];
  const remind = () =>
    owner.post(`/customers/${job.customerId}/remind`, {message: '<b>Hi</b>'});
  smtp.refusals.set(job.email, 450);
  await remind();
  await mailTried();
  await pay(owner, second, 50);
  await pay(owner, third, 300);
  smtp.refusals.delete(job.email);
  await goTo('2026-03-02', '10:30');
  await remind();
  await mailTried();

  const [mail, ...more] = await mailsTo(site, job.email);
  assert.deepEqual(more, []);
  assert.equal(mail.subject, 'Reminder: overdue invoices from Sample Plumbing');
  assert.deepEqual(mail.text.split('\n\n').slice(1, 5), [
    '<b>Hi</b>',
    `Invoice INV-0001, Water heater swap: $100.00, due on Jan 10, 2026
Invoice INV-0002, Water heater swap: $150.00 left of $200.00, due on Feb 10, 2026`,
    'Total overdue: $250.00',
    'How to pay:\nChecks to Olive',
  ]);
  assert.equal(mail.attachments.length, 2);
  await waitFor(
    async () =>
      (await owner.get(`/invoices/${first.id}`)).reminder.state === 'sent',
    'the note',
  );
});

test("a rule's mail waits for the daytime, also when an outage held it up, and for a subscription", async () => {
  const owner = await begin({overdueReminderDays: [3]});
  const job = await jobWithEmail(owner, 'Dana');
  await invoiceDue(owner, job, 100, '2026-03-02');
  await goTo('2026-03-04');
  await goTo('2026-03-05', '08:50');
  assert.equal(await countFor(job), 0);

  smtp.refusals.set(job.email, 450);
  await goTo('2026-03-05', '16:50');
  smtp.refusals.delete(job.email);
  await goTo('2026-03-06', '02:00');
  await subscribe(owner, {state: 'expired'});
  await goTo('2026-03-06');
  assert.equal(await countFor(job), 0);

  await subscribe(owner);
  await goTo('2026-03-07');
  await goTo('2026-04-07');
  assert.equal(await countFor(job), 1);
});

test("rules use half of a trial's mail, and the rest go the next day", async () => {
  const owner = await begin({overdueReminderDays: [1]}, {onTrial: true});
  const jobs = [];
  for (const name of ['A', 'B', 'C']) {
    jobs.push(await jobWithEmail(owner, name));
    await invoiceDue(owner, jobs.at(-1), 100, '2026-01-10');
  }
  const counts = async () => (await Promise.all(jobs.map(countFor))).sort();
  await goTo('2026-03-03');
  await goTo('2026-03-03', '15:00');
  assert.deepEqual(await counts(), [0, 1, 1]);
  await goTo('2026-03-04', '11:00');
  assert.deepEqual(await counts(), [1, 1, 1]);
});

test("a visit's reminder follows a move, and is dropped with a cancelled job or a customer left out", async () => {
  const owner = await begin({remindsOfVisits: true});
  const booked = async name => {
    const job = await jobWithEmail(owner, name);
    const fields = {jobId: job.id, assigneeId: owner.member.id};
    const visit = visitAt('2026-03-04 09:00', 60, fields);
    smtp.refusals.set(job.email, 450);
    return {...job, visitId: (await owner.post('/visits', visit)).id};
  };
  const move = ({visitId}, when) => {
    const {startAt, endAt} = visitAt(when, 60);
    return owner.patch(`/visits/${visitId}`, {startAt, endAt});
  };
  const jobs = await Promise.all(['A', 'B', 'C', 'D'].map(booked));
  const [later, otherDay, cancelled, leftOut] = jobs;
  await goTo('2026-03-03');
  await move(later, '2026-03-04 14:00');
  await move(otherDay, '2026-03-06 09:00');
  await owner.patch(`/jobs/${cancelled.id}`, {status: 'cancelled'});
  await owner.patch(`/customers/${leftOut.customerId}`, {noReminders: true});
  smtp.refusals.clear();
  for (const day of ['03', '04', '05', '06']) {
    await goTo(`2026-03-${day}`, '12:00');
  }

  const toldTo = async ({email}) =>
    (await mailsTo(site, email)).map(({text}) => /^.*Mar \d.*$/m.exec(text)[0]);
  assert.deepEqual(await Promise.all(jobs.map(toldTo)), [
    ['Wed, Mar 4, 2026, 2:00 – 3:00 PM'],
    ['Fri, Mar 6, 2026, 9:00 – 10:00 AM'],
    [],
    [],
  ]);
});

test('nothing that may have gone before a restore goes again', async () => {
  const rules = {overdueReminderDays: [3, 30], remindsOfVisits: true};
  const owner = await begin(rules);
  const job = await jobWithEmail(owner, 'Dana');
  await invoiceDue(owner, job, 100, '2026-03-02');
  await contractOn(owner, job, {startsOn: '2026-03-09', sends: true});
  const fields = {jobId: job.id, assigneeId: owner.member.id};
  await owner.post('/visits', visitAt('2026-03-11 09:00', 60, fields));
  site.clock.set(inNewYork('2026-03-10'));
  await restoreNow(owner);
  await owner.post(`/customers/${job.customerId}/remind`, {
    updatedAt: inNewYork('2026-03-08'),
  });
  await resume(owner);
  await goTo('2026-03-10', '11:00');
  await goTo('2026-03-31');
  assert.equal(await countFor(job), 0);
  assert.deepEqual(await turnsOn(owner, job), ['2026-03-09 draft restored']);
  await goTo('2026-04-01');
  assert.equal(await countFor(job), 1);
});

test('turns that were missed come as drafts, and only the timely one is sent', async () => {
  const owner = await begin();
  const job = await jobWithEmail(owner, 'Dana');
  await contractOn(owner, job, {startsOn: '2026-01-31', sends: true});
  await subscribe(owner, {state: 'expired'});
  await goTo('2026-03-31');
  assert.deepEqual(await turnsOn(owner, job), []);
  await subscribe(owner);
  for (const hour of [10, 11, 12, 13]) {
    await goTo('2026-06-01', `${hour}:00`);
  }
  assert.deepEqual(await turnsOn(owner, job), [
    '2026-03-31 draft late',
    '2026-04-30 draft late',
    '2026-05-31 sent',
  ]);
  assert.equal(await countFor(job), 1);
});

test('a contract outlives its finished job, on devices too, but not one that is cancelled or deleted', async () => {
  const owner = await begin();
  const jobs = [];
  for (const name of ['Done', 'Cancelled', 'Deleted', 'Sold']) {
    jobs.push(await jobWithEmail(owner, name, {}, {status: 'scheduled'}));
    const yearly = {startsOn: '2027-03-01', every: 'year', sends: true};
    await contractOn(owner, jobs.at(-1), yearly);
  }
  const [done, cancelled, deleted, sold] = jobs;
  for (const status of ['in_progress', 'completed']) {
    await owner.patch(`/jobs/${done.id}`, {status, noInvoiceNeeded: true});
  }
  await owner.patch(`/jobs/${cancelled.id}`, {status: 'cancelled'});
  await owner.delete(`/jobs/${deleted.id}`);
  await owner.patch(`/jobs/${sold.id}`, {customerId: deleted.customerId});
  await goTo('2027-02-28');
  const {changes} = await owner.get('/changes');
  assert.ok(changes.repeatingInvoices.some(({jobId}) => jobId === done.id));

  await goTo('2027-03-01');
  assert.deepEqual(await Promise.all(jobs.map(job => turnsOn(owner, job))), [
    ['2027-03-01 sent'],
    [],
    [],
    ['2027-03-01 draft otherCustomer'],
  ]);
});

test("a contract's invoices, corrected or not, are not set against the quote, unless the first is the quote", async () => {
  const owner = await begin();
  const quoted = quotedAmount =>
    jobWithEmail(owner, 'Dana', {}, {quotedAmount, status: 'scheduled'});
  const [install, plan] = [await quoted(5000), await quoted(45)];
  await sentInvoice(owner, install.id, 1000);
  for (const job of [install, plan]) {
    await contractOn(owner, job, {startsOn: '2026-03-03', sends: true});
    for (const status of ['in_progress', 'completed']) {
      await owner.patch(`/jobs/${job.id}`, {status});
    }
  }
  await goTo('2026-03-03');
  await goTo('2026-04-03');
  const [{id, lines}] = await invoicesOn(owner, install);
  await owner.post(`/invoices/${id}/void`);
  await sentInvoice(owner, install.id, 40, {lines, correctsInvoiceId: id});

  const report = await owner.get('/reports?from=2026-01-01&to=2026-12-31');
  assert.equal(report.notYetInvoiced, '4000.00');
  assert.deepEqual(
    (await invoicesOn(owner, plan)).map(each => each.onTopOfQuote),
    [false, true],
  );
});
