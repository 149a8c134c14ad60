import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {fetchPdf, pdfText, pictureCount} from '../../testing/pdfText.js';
import {plainPicture} from '../../testing/pictures.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';
import {newDocument, sendFile} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';

let site, owner, ann, gray;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T20:00:00Z'});
  owner = await newOwner(site);
  ann = await newMember(site, owner, 'technician', 'Ann Lee');
  gray = await plainPicture('gray', 80, 60);
});
after(() => site.stop());

const reportOf = ({id}) => fetchPdf(owner, `/jobs/${id}/report`);
const mailTo = email => waitFor(async () => (await mailsTo(site, email))[0]);

// Whatever must stay out says SECRET.
const finishedJob = async () => {
  const job = await newJob(owner, {
    assigneeIds: [ann.member.id],
    description: 'SECRET',
    quotedAmount: 777,
  });
  const jobId = job.id;
  const place = await owner.post('/sites', {
    customerId: job.customerId,
    address: '48 Mill Rd',
    contactName: 'Bo Tenant',
    crewNotes: 'SECRET',
  });
  await owner.patch(`/jobs/${jobId}`, {
    siteId: place.id,
    address: place.address,
  });
  for (const day of ['08', '20']) {
    await owner.post('/visits', {
      jobId,
      assigneeId: ann.member.id,
      startAt: `2027-03-${day}T14:00:00Z`,
      endAt: `2027-03-${day}T15:00:00Z`,
      notes: 'SECRET',
    });
  }
  const item = await owner.post('/checklist-items', {
    jobId,
    text: 'Check the flue',
  });
  await ann.patch(`/checklist-items/${item.id}`, {done: true});
  const picture = fields => newDocument(owner, {jobId, ...fields}, gray);
  const note = fields =>
    owner.post('/documents', {jobId, kind: 'note', ...fields});
  const shown = {
    after: await picture({label: 'after', caption: 'New tank'}),
    before: await picture({
      label: 'before',
      caption: 'Old tank',
      takenAt: '2027-03-03T15:00:00Z',
    }),
    note: await note({body: 'Flush it yearly.'}),
    wrapUp: await ann.post('/wrap-ups', {
      jobId,
      outcome: 'done',
      note: 'All dry.',
    }),
  };
  const hidden = [
    await picture({officeOnly: true, caption: 'SECRET'}),
    await picture({
      kind: 'receipt',
      caption: 'SECRET',
      expense: {amount: 42.1, category: 'fuel'},
    }),
    await note({officeOnly: true, body: 'SECRET'}),
    await newDocument(
      owner,
      {jobId: (await newJob(owner)).id, caption: 'SECRET'},
      gray,
    ),
    await picture({caption: 'SECRET'}),
  ];
  await owner.post('/expenses', {
    jobId,
    documentId: hidden.at(-1).id,
    amount: 9,
    category: 'fuel',
    date: '2027-03-09',
  });
  await picture({kind: 'file', signedBy: 'Dana Ruiz', body: 'Tank replaced.'});
  return {job, shown, hidden};
};

test('a report shows the work and what is chosen, and never a cost, receipt or office-only item', async () => {
  const {job, shown, hidden} = await finishedJob();
  const usual = await reportOf(job);
  assert.match(
    pdfText(usual),
    /JOB REPORT[^]*Dana Ruiz[^]*48 Mill Rd[^]*Bo Tenant[^]*Mar 8, 2027, 9:00 AM · Ann Lee[^]*Check the flue\s+Ann Lee[^]*Before\s+Mar 3, 2027, 10:00 AM\s+Old tank[^]*After[^]*New tank[^]*Tank replaced\.\s+Dana Ruiz · Mar 9/,
  );
  assert.doesNotMatch(pdfText(usual), /SECRET|\$|Mar 20|Flush|All dry/);
  assert.equal(pictureCount(usual), 3);

  await owner.patch(`/jobs/${job.id}`, {
    reportExceptions: [shown.after.id, shown.note.id],
  });
  const chosen = pdfText(await reportOf(job));
  assert.match(chosen, /Flush it yearly[^]*Old tank/);
  assert.doesNotMatch(chosen, /New tank/);

  const email = freshEmail('customer');
  const include = [...Object.values(shown), ...hidden].map(({id}) => id);
  await owner.post(`/jobs/${job.id}/report/email`, {
    email,
    include,
    message: 'As promised.',
  });
  const {subject, text, attachments} = await mailTo(email);
  assert.equal(subject, 'Job report from Sample Plumbing');
  assert.match(text, /As promised\./);
  assert.match(pdfText(attachments[0].content), /All dry[^]*New tank/);
  assert.doesNotMatch(pdfText(attachments[0].content), /SECRET|\$/);
  assert.equal(pictureCount(attachments[0].content), 3);
});

test("an invoice's email waits for its report's photos, and takes none that came later", async () => {
  const job = await newJob(owner);
  const {id} = await owner.post('/documents', {
    jobId: job.id,
    kind: 'photo',
    mimeType: 'image/jpeg',
  });
  const path = `/invoices/${(await sentInvoice(owner, job.id, 10)).id}`;
  const email = freshEmail('customer');
  await owner.post(`${path}/send`, {email, report: [id]});
  await waitFor(async () =>
    /still being uploaded/.test((await owner.get(path)).delivery.reason),
  );
  await site.withMailPaused(async () => {
    await newDocument(owner, {jobId: job.id}, gray);
    await sendFile(owner, id, gray);
    site.clock.advance(MINUTE_MS);
  });
  const {attachments} = await mailTo(email);
  assert.deepEqual(
    attachments.map(({content}) => pictureCount(content)),
    [0, 1],
  );
  assert.equal(attachments[1].filename, 'Job report Dana Ruiz.pdf');
});

test('a report is not emailed once its job has gone to another customer', async () => {
  const job = await newJob(owner);
  const other = await owner.post('/customers', {name: 'Bo'});
  await owner.patch(`/jobs/${job.id}`, {customerId: other.id});
  await assert.rejects(
    owner.post(`/jobs/${job.id}/report/email`, {
      email: freshEmail(),
      expectedCustomerId: job.customerId,
    }),
    {message: /now for Bo/},
  );
});

test(
  'forty photos that hardly compress stay under 10 MB',
  ON_SQLITE_ONLY,
  async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 70};
    const grainy = await sharp({
      create: {
        width: 1000,
        height: 750,
        channels: 3,
        background: 'gray',
        noise,
      },
    })
      .jpeg({quality: 70})
      .toBuffer();
    assert.ok(grainy.length * 40 > 10e6);
    const job = await newJob(owner);
    for (let count = 0; count < 40; count += 1) {
      await newDocument(owner, {jobId: job.id}, grainy);
    }
    const report = await reportOf(job);
    assert.equal(pictureCount(report), 40);
    assert.ok(report.length < 10e6, `${report.length} bytes`);
  },
);
