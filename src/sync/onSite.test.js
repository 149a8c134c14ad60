// What a crew and the office queued on a job, when the job changes before it is sent.
import {
  blankJobValues,
  jobFormSchema,
  stepsToAdd,
  stepsToEdit,
  valuesOfJob,
} from '~screens/jobs/jobFormRules';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {freshEmail, newJob, newMember, newOwner} from '../../testing/api';
import {
  makeHardware,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {mailsTo} from '../../testing/mailbox';
import {captureOn} from '../../testing/memoryFiles';
import {pdfText, pictureCount} from '../../testing/pdfText';
import {plainPicture} from '../../testing/pictures';
import {startServerProcess} from '../../testing/serverProcess';
import {newDocument} from '../../testing/uploads';
import {waitFor} from '../../testing/waitFor';

let site, owner, ann, jobId, gray, device, hardware;
beforeAll(async () => {
  site = await startServerProcess();
  owner = await newOwner(site);
  ann = await newMember(site, owner, 'technician');
  gray = await plainPicture('gray', 80, 60);
});
afterAll(() => site.stop());
beforeEach(async () => {
  jobId = (await newJob(owner, {assigneeIds: [ann.member.id]})).id;
});
afterEach(() => device.close());

const goOffline = async user => {
  hardware = makeHardware(site);
  device = await signedInDevice(site, user, hardware);
  hardware.setOnline(false);
};
const listed = async path => (await owner.get(`${path}?jobId=${jobId}`)).items;

const recordVisit = async item => {
  const part = createStep('parts', {jobId, name: 'Trap', quantity: 1});
  await device.outbox.save(updateStep('checklistItems', item.id, {done: true}));
  await device.outbox.save(part);
  await device.outbox.save(updateStep('parts', part.id, {quantity: 2}));
  await captureOn(device, gray, {
    jobId,
    kind: 'file',
    signedBy: 'Dana',
    body: 'Done',
  });
  await device.outbox.save(createStep('wrapUps', {jobId, outcome: 'done'}));
};

test('ticks, parts, a signature and a wrap-up arrive after their technician was taken off the job', async () => {
  const item = await owner.post('/checklist-items', {jobId, text: 'Flue'});
  await goOffline(ann);
  await recordVisit(item);
  await owner.patch(`/jobs/${jobId}`, {assigneeIds: []});
  hardware.setOnline(true);
  await synced(device);
  await waitFor(
    async () => (await listed('/documents'))[0]?.uploadState === 'uploaded',
  );
  expect(
    await Promise.all(['/checklist-items', '/parts', '/wrap-ups'].map(listed)),
  ).toMatchObject([
    [{doneBy: ann.member.id}],
    [{quantity: '2'}],
    [{outcome: 'done'}],
  ]);
});

test('a job form makes the site that was typed into it, and no other', async () => {
  await goOffline(owner);
  const [business] = tablesOf(device).business.all;
  const typed = {
    ...blankJobValues(),
    customerName: 'Lee',
    title: 'Tap',
    address: '4 Mill Rd',
  };
  expect(stepsToAdd(typed, business).steps).toHaveLength(2);
  const added = stepsToAdd({...typed, contactPhone: '212 555 0177'}, business);
  const opened = valuesOfJob(tablesOf(device).jobs.get(jobId));
  const edited = {...opened, address: '9 Oak St', crewNotes: 'Lockbox 4471'};
  expect(
    jobFormSchema({...edited, address: ''}).isValidSync({
      ...edited,
      address: '',
    }),
  ).toBe(false);
  await device.outbox.save(added.steps);
  await device.outbox.save(stepsToEdit(jobId, opened, edited, business));
  hardware.setOnline(true);
  await synced(device);
  const siteOf = async id =>
    owner.get(`/sites/${(await owner.get(`/jobs/${id}`)).siteId}`);
  expect([await siteOf(added.jobId), await siteOf(jobId)]).toMatchObject([
    {address: '4 Mill Rd', contactPhone: '+12125550177'},
    {address: '9 Oak St', crewNotes: 'Lockbox 4471'},
  ]);
});

test('a queued report leaves out what was since made office-only or deleted, there or elsewhere', async () => {
  const photos = [];
  for (const caption of ['Kept', 'SECRET', 'SECRET', 'SECRET', 'SECRET']) {
    photos.push((await newDocument(owner, {jobId, caption}, gray)).id);
  }
  await goOffline(owner);
  const email = freshEmail('customer');
  await device.outbox.save(
    actionStep('jobs.emailReport', jobId, {email, include: photos}),
  );
  await device.outbox.save(
    updateStep('documents', photos[1], {officeOnly: true}),
  );
  await device.outbox.save(deleteStep('documents', photos[2]));
  await owner.patch(`/documents/${photos[3]}`, {officeOnly: true});
  await owner.delete(`/documents/${photos[4]}`);
  hardware.setOnline(true);
  const {
    attachments: [{content}],
  } = await waitFor(async () => (await mailsTo(site, email))[0]);
  expect(pdfText(content).match(/Kept|SECRET/g)).toEqual(['Kept']);
  expect(pictureCount(content)).toBe(1);
});

test("a queued report is not sent once its job has become another customer's", async () => {
  const {id: customerId} = await owner.post('/customers', {name: 'Buyer'});
  await goOffline(owner);
  const email = freshEmail('customer');
  await device.outbox.save(actionStep('jobs.emailReport', jobId, {email}));
  await device.outbox.save(updateStep('jobs', jobId, {customerId}));
  hardware.setOnline(true);
  await synced(device);
  const state = await waitFor(async () => {
    const {reportDelivery} = await owner.get(`/jobs/${jobId}`);
    return reportDelivery.state !== 'queued' && reportDelivery.state;
  });
  expect([state, await mailsTo(site, email)]).toEqual(['dropped', []]);
});
