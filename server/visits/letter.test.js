import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {freshEmail} from '../../testing/api.js';
import {newCrew, THIS_MORNING} from '../../testing/crew.js';
import {mailsTo} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {visitAt} from '../../testing/visits.js';
import {waitFor} from '../../testing/waitFor.js';

let smtp, site, crew;
before(async () => {
  smtp = await startSmtpListener(() => site);
  site = await startTestServer({
    startAt: THIS_MORNING,
    env: {MAIL_FROM: 'Field Service <mail@example.test>', SMTP_URL: smtp.url},
  });
  crew = await newCrew(site);
});
after(async () => {
  await site.stop();
  await smtp.stop();
});

const reaches = (jobId, state) =>
  waitFor(
    async () =>
      (await crew.owner.get(`/jobs/${jobId}`)).delivery.state === state,
    `delivery to be ${state}`,
  );

// The first try is turned away, so that `meanwhile` happens before the letter leaves.
const confirmAround = async (jobId, meanwhile, outcome) => {
  const email = freshEmail('customer');
  smtp.refusals.set(email, 450);
  await crew.owner.post(`/jobs/${jobId}/confirm`, {email});
  await reaches(jobId, 'retrying');
  await site.withMailPaused(async () => {
    await meanwhile();
    smtp.refusals.delete(email);
    site.clock.advance(MINUTE_MS);
  });
  await reaches(jobId, outcome);
  return mailsTo(site, email);
};

test('a confirmation gives the coming visits as they stand when it leaves, a crew once', async () => {
  const {owner, ann, bob, book} = crew;
  const title = 'Boiler; flue,\nEND:VEVENT';
  const {id, jobId} = await book(title, ann, '09:00', {
    day: '2026-03-05',
    notes: 'Owes us money',
  });
  for (const when of ['2026-03-02 09:00', '2026-03-09 10:30']) {
    const assigneeId = bob.member.id;
    await owner.post('/visits', visitAt(when, 60, {jobId, assigneeId}));
  }
  const {startAt, endAt} = visitAt('2026-03-09 10:00');
  const [mail] = await confirmAround(
    jobId,
    () => owner.patch(`/visits/${id}`, {startAt, endAt}),
    'sent',
  );

  assert.equal(mail.subject, 'Booking confirmation from Sample Plumbing');
  assert.deepEqual(mail.text.match(/^.*Mar \d.*$/gm), [
    'Mon, Mar 9, 2026, 10:00 – 11:30 AM',
  ]);
  const [file] = mail.attachments;
  const lines = file.content.toString().split(/\r?\n/);
  assert.equal(file.contentType, 'text/calendar');
  assert.deepEqual(
    lines.filter(line => /^(DTSTART|DTEND|SUMMARY|END:VEVENT)/.test(line)),
    [
      'SUMMARY:Sample Plumbing: Boiler\\; flue\\, END:VEVENT',
      'DTSTART:20260309T140000Z',
      'DTEND:20260309T153000Z',
      'END:VEVENT',
    ],
  );
  assert.doesNotMatch(mail.text + file.content, /Owes/);
  assert.equal((await ann.get(`/jobs/${jobId}`)).delivery, undefined);
});

test('nothing leaves once the job is cancelled, has no visit, or is for someone else', async () => {
  const {owner, ann, book} = crew;
  const other = await owner.post('/customers', {name: 'Eli'});
  for (const change of [
    ({jobId}) => owner.patch(`/jobs/${jobId}`, {status: 'cancelled'}),
    ({jobId}) => owner.patch(`/jobs/${jobId}`, {customerId: other.id}),
    ({id}) => owner.delete(`/visits/${id}`),
  ]) {
    const visit = await book('Drain', ann, '15:00');
    assert.deepEqual(
      await confirmAround(visit.jobId, () => change(visit), 'dropped'),
      [],
    );
  }
});

test('a customer with no address is named', async () => {
  const {jobId} = await crew.book('Tap', crew.ann, '16:00');
  await assert.rejects(crew.owner.post(`/jobs/${jobId}/confirm`), {
    message: /Dana Ruiz has no email address/,
  });
});

test("an address chosen for one customer does not get the next one's visits", async () => {
  const {owner, ann, book} = crew;
  const {jobId} = await book('Sink', ann, '17:00');
  const path = `/jobs/${jobId}`;
  const {customerId: expectedCustomerId} = await owner.get(path);
  const other = await owner.post('/customers', {name: 'Femi'});
  await owner.patch(path, {customerId: other.id});
  await assert.rejects(
    owner.post(`${path}/confirm`, {
      email: 'dana@example.test',
      expectedCustomerId,
    }),
    {message: /This job is now for Femi/},
  );
  assert.equal((await owner.get(path)).delivery, null);
});
