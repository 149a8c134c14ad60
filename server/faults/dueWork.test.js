// Fourteen months of reminders and repeating invoices, on three processes that are killed as they work.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {formatInvoiceNumber} from '../../domain/billing/invoicing.js';
import {
  addDays,
  addMs,
  formatDay,
  MINUTE_MS,
} from '../../domain/calendar/calendar.js';
import {clientFor, newOwner, subscribe} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {
  contractOn,
  inNewYork,
  invoiceDue,
  jobWithEmail,
} from '../../testing/reminders.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {makeInstallation, ON_POSTGRES} from '../../testing/server.js';
import {startServerProcess} from '../../testing/serverProcess.js';
import {visitAt} from '../../testing/visits.js';
import {waitFor} from '../../testing/waitFor.js';

const FIRST_DAY = '2026-01-01';
const MONTH_ENDS =
  `2026-01-31 2026-02-28 2026-03-31 2026-04-30 2026-05-31 2026-06-30
  2026-07-31 2026-08-31 2026-09-30 2026-10-31 2026-11-30 2026-12-31 2027-01-31
  2027-02-28`.split(/\s+/);
const monthly = day => MONTH_ENDS.map(end => end.slice(0, 8) + day);

// Days that have work, and how long after it starts the process that took it is killed.
const KILLS_MS = {
  '2026-01-02': 120,
  '2026-03-31': 10,
  '2026-06-14': 0,
};
// Longer than a round, or a dead process's claim on a mail.
const LATER_MS = 6 * MINUTE_MS;

const sites = [];
let installation, now;
after(async () => {
  await Promise.all(sites.map(site => site.stop()));
  await installation?.remove();
});

const start = () => startServerProcess({joins: installation.env, startAt: now});

const setClocks = instant => {
  now = instant;
  return Promise.all(sites.map(site => site.clock.set(now)));
};

const mailGone = () =>
  waitFor(
    async () => !(await sites[0].sql('select id from mails')).length,
    'the mail',
    60000,
  );

const round = () => Promise.all(sites.map(site => site.doDueWork()));

// The victim starts first, so that the round is its own.
const killDuringRound = async (place, ms) => {
  const [victim] = sites.splice(place, 1);
  victim.doDueWork();
  await waitFor(
    async () =>
      (
        await sites[0].sql(
          `select key from throttles where key like 'due work %' and "endsAt" > '${now}'`,
        )
      ).length,
    'the round to be taken',
  );
  await Promise.all([round(), sleep(ms).then(victim.kill)]);
  sites.push(await start());
  // Live processes finish what they are sending before the clock passes their claims.
  await waitFor(
    async () => (await sites[0].sql('select id from mails')).length <= 1,
    "the others' mail",
    60000,
  );
};

// Forty invoices among twenty-five customers. The first three customers owe nothing.
const longOverdue = async owner => {
  const jobs = [];
  for (let count = 0; count < 25; count += 1) {
    jobs.push(await jobWithEmail(owner, `Customer ${count}`));
  }
  const invoices = [];
  for (const job of [...jobs, ...jobs.slice(10)]) {
    invoices.push(await invoiceDue(owner, job, 100, '2025-03-01'));
  }
  const [paid, voided, writtenOff, partPaid] = invoices;
  await pay(owner, paid, 100);
  await pay(owner, partPaid, 30);
  await owner.post(`/invoices/${voided.id}/void`);
  await owner.post(`/invoices/${writtenOff.id}/write-off`, {date: FIRST_DAY});
  return jobs;
};

const pay = (owner, {id}, amount) =>
  owner.post('/payments', {
    invoiceId: id,
    amount,
    date: now.slice(0, 10),
    method: 'cash',
  });

const toldTo = async ({email}, pattern) =>
  (await mailsTo(sites[0], email)).flatMap(
    ({text}) => pattern.exec(text)?.[1] ?? [],
  );

test(
  'each reminder and repeating invoice comes exactly once',
  {skip: !ON_POSTGRES && 'needs PostgreSQL'},
  async () => {
    installation = await makeInstallation();
    now = inNewYork(FIRST_DAY);
    sites.push(...(await Promise.all([start(), start(), start()])));
    const first = await newOwner(sites[0]);
    const owner = () => clientFor(sites[0], first);
    await subscribe(first);
    const debtors = await longOverdue(first);
    const [leftOut, late, drafted, visited] = [
      await jobWithEmail(first, 'Never pays', {noReminders: true}),
      await jobWithEmail(first, 'Pays when reminded'),
      await jobWithEmail(first, 'Drafts'),
      await jobWithEmail(first, 'Visits'),
    ];
    await contractOn(first, leftOut, {startsOn: '2026-01-31', sends: true});
    await contractOn(first, late, {startsOn: '2026-01-10', sends: true});
    for (const every of ['quarter', 'year']) {
      await contractOn(first, drafted, {startsOn: '2026-01-31', every});
    }
    for (const day of monthly('15')) {
      const fields = {jobId: visited.id, assigneeId: first.member.id};
      await first.post('/visits', visitAt(`${day} 09:00`, 60, fields));
    }
    await first.patch('/business', {
      overdueReminderDays: [3, 14, 30],
      remindsOfVisits: true,
    });

    let kills = 0;
    for (let day = FIRST_DAY; day <= MONTH_ENDS.at(-1); day = addDays(day, 1)) {
      await setClocks(inNewYork(day));
      if (day in KILLS_MS) {
        await killDuringRound(kills++, KILLS_MS[day]);
        await setClocks(addMs(now, LATER_MS));
      }
      await round();
      await mailGone();
      if (day.endsWith('-28')) {
        const office = owner();
        const {items} = await office.get(
          `/invoices?jobId=${late.id}&status=sent`,
        );
        await pay(office, items[0], 45);
      }
    }

    const invoices = await allOf(owner(), '/invoices');
    const turnsOn = job =>
      invoices
        .filter(({jobId}) => jobId === job.id)
        .map(({turn}) => turn.day)
        .sort();
    assert.deepEqual(turnsOn(leftOut), MONTH_ENDS);
    assert.deepEqual(turnsOn(late), monthly('10'));
    assert.deepEqual(
      turnsOn(drafted),
      [0, 0, 3, 6, 9, 12, 12].map(month => MONTH_ENDS[month]),
    );
    assert.deepEqual(
      invoices.flatMap(({number}) => number ?? []).sort(),
      Array.from({length: 40 + 28}, (_, at) => formatInvoiceNumber(at + 1)),
    );

    const written = days => days.map(day => formatDay(day));
    const [INVOICE, OWED] = [/Balance due: .* by (.+)/, /Total overdue: (.+)/];
    assert.deepEqual(await Promise.all(debtors.map(job => toldTo(job, OWED))), [
      ...Array(3).fill([]),
      ['$70.00'],
      ...Array(6).fill(['$100.00']),
      ...Array(15).fill(['$200.00']),
    ]);
    assert.deepEqual(await toldTo(leftOut, OWED), []);
    assert.deepEqual(
      await toldTo(leftOut, INVOICE),
      written(MONTH_ENDS.map(day => addDays(day, 14))),
    );
    assert.deepEqual(await toldTo(late, INVOICE), written(monthly('24')));
    assert.deepEqual(await toldTo(late, /due on (.+)/), written(monthly('24')));
    assert.deepEqual(
      await toldTo(visited, /^\w{3}, (.+), 9:00/m),
      written(monthly('15')),
    );
    assert.deepEqual(await mailsTo(sites[0], drafted.email), []);
  },
);
