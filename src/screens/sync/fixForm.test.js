import {actionStep, createStep, updateStep} from '~utils/steps';
import {newJob, newMember, newOwner, sentInvoice} from '../../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {startServerProcess} from '../../../testing/serverProcess';
import {fixWith, newDraftSteps, remedyFor, strandedWith} from './fixForm';
import {wordsFor, writesAsText} from './wording';

let site;
let owner;
let job;
let hardware;
let phone;

const itemsOf = async path => (await owner.get(path)).items;
const hour = (day, from) => ({
  startAt: `2027-03-${day}T${from}:00:00.000Z`,
  endAt: `2027-03-${day}T${from + 1}:00:00.000Z`,
});
const lineAt = unitPrice => [{description: 'Work', qty: '1', unitPrice}];
const newDraft = () =>
  owner.post('/invoices', {jobId: job.id, taxRatePct: 0, lines: lineAt('100')});

// Saves `writes` with no signal while the office does `meanwhile`, and gives what is then refused.
const refused = async (writes, meanwhile) => {
  await synced(phone);
  hardware.setOnline(false);
  for (const steps of writes) {
    await phone.outbox.save(steps);
  }
  await meanwhile();
  hardware.setOnline(true);
  await synced(phone);
  const [group] = queueOn(phone).refused;
  const tables = phone.repairs.tablesMetBy(group.write);
  return {
    ...group,
    tables,
    title: wordsFor(group.write, tablesOf(phone)).title,
    remedy: remedyFor(group.write, tables),
  };
};

const fix = async (group, typed) => {
  await fixWith(phone.repairs, group, typed);
  await synced(phone);
  expect(queueOn(phone).refused).toEqual([]);
};

beforeAll(async () => {
  site = await startServerProcess({startAt: '2027-03-09T20:00:00Z'});
});
afterAll(() => site.stop());

beforeEach(async () => {
  owner = await newOwner(site);
  job = await newJob(owner);
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() => phone.close());

test('hours on a deleted job keep its name, and become general time', async () => {
  const {startAt, endAt} = hour('09', 14);
  const clockIn = createStep('timeEntries', {jobId: job.id, startAt});
  const group = await refused(
    [clockIn, updateStep('timeEntries', clockIn.id, {endAt})],
    () => owner.delete(`/jobs/${job.id}`),
  );
  expect(group.title).toBe('Clock-in for Water heater swap');
  expect(writesAsText(group.dependents, 'Unsent')).toMatch(
    /Clock-out for Water heater swap\n.*\n {2}End: Mar 9, 2027, 10:00 AM/,
  );
  await fix(group);
  expect(await itemsOf('/time-entries')).toMatchObject([
    {jobId: null, startAt, endAt},
  ]);
});

test('visits booked for someone who has left all go to the person chosen', async () => {
  const {member} = await newMember(site, owner, 'technician');
  const series = ['10', '17'].map(day =>
    createStep('visits', {
      jobId: job.id,
      assigneeId: member.id,
      ...hour(day, 14),
    }),
  );
  const group = await refused([series], () =>
    owner.delete(`/members/${member.id}`),
  );
  expect(group.title).toBe('Visit for Water heater swap and 1 more change');
  const assigneeId = owner.member.id;
  await fix(group, {assigneeId});
  expect(await itemsOf('/visits')).toMatchObject([{assigneeId}, {assigneeId}]);
});

test('a corrected edit stands over an edit made while it was set aside', async () => {
  const {id} = await owner.post('/visits', {
    jobId: job.id,
    assigneeId: owner.member.id,
    ...hour('10', 14),
  });
  const at = time => `2027-03-10T${time}:00.000Z`;
  const group = await refused(
    [updateStep('visits', id, {endAt: at('14:15')})],
    () => owner.patch(`/visits/${id}`, {startAt: at('14:30')}),
  );
  await owner.patch(`/visits/${id}`, {endAt: at('16:00')});
  await synced(phone);
  await fix(group, {endAt: at('14:45')});
  expect((await owner.get(`/visits/${id}`)).endAt).toBe(at('14:45'));
});

test('an invoice that changed before it went out is sent only at its new total', async () => {
  const {id} = await newDraft();
  const group = await refused(
    [actionStep('invoices.send', id, {expectedTotal: '100.00'})],
    () => owner.patch(`/invoices/${id}`, {lines: lineAt('120')}),
  );
  expect((await owner.get(`/invoices/${id}`)).status).toBe('draft');
  await fix(group);
  expect(await itemsOf('/invoices')).toMatchObject([
    {number: 'INV-0001', total: '120.00'},
  ]);
});

test('changes to an invoice that was sent meanwhile become a new draft', async () => {
  const {id} = await newDraft();
  const {write, tables, remedy} = await refused(
    [updateStep('invoices', id, {lines: lineAt('150')})],
    () => owner.post(`/invoices/${id}/send`),
  );
  expect(remedy).toBe('newDraft');
  await phone.repairs.revise(write.key, newDraftSteps(write, tables));
  await synced(phone);
  const invoices = await itemsOf('/invoices');
  expect(
    invoices.map(({status, total}) => `${status} ${total}`).sort(),
  ).toEqual(['draft 150.00', 'sent 100.00']);
});

test('an edit of a deleted job cannot be fixed, and shows what was typed', async () => {
  const {write, title, remedy} = await refused(
    [updateStep('jobs', job.id, {description: 'Gate code 4471'})],
    () => owner.delete(`/jobs/${job.id}`),
  );
  expect([title, remedy]).toEqual(['Change to job Water heater swap', null]);
  expect(wordsFor(write).details).toEqual([['Description', 'Gate code 4471']]);
});

test('a payment on a void invoice starts out on its correction', async () => {
  const {id} = await sentInvoice(owner, job.id, '100');
  let correction;
  const group = await refused(
    [
      createStep('payments', {
        invoiceId: id,
        amount: '40',
        date: '2027-03-09',
        method: 'cash',
      }),
    ],
    async () => {
      await owner.post(`/invoices/${id}/void`);
      await sentInvoice(owner, job.id, '500');
      correction = await sentInvoice(owner, job.id, '90', {
        correctsInvoiceId: id,
      });
    },
  );
  await fix(group, {});
  expect((await owner.get(`/invoices/${correction.id}`)).balance).toBe('50.00');
});

test('the caption of a photo that was deleted is in the copy', async () => {
  const {id} = await owner.post('/documents', {kind: 'photo', jobId: job.id});
  const {write} = await refused(
    [updateStep('documents', id, {caption: 'Cracked flue', label: 'before'})],
    () => owner.delete(`/documents/${id}`),
  );
  expect(writesAsText([write], 'Unsent')).toMatch(
    /Caption: Cracked flue\s+Label: Before/,
  );
});

test("a deleted job's work moves together, and a note is never left with no job", async () => {
  const other = await newJob(owner);
  const note = body =>
    createStep('documents', {kind: 'note', jobId: job.id, body});
  const group = await refused(
    [
      note('Valve seized'),
      note('Valve freed'),
      createStep('timeEntries', {jobId: job.id, ...hour('09', 14)}),
    ],
    () => owner.delete(`/jobs/${job.id}`),
  );
  expect(() => fixWith(phone.repairs, group, {})).toThrow('Choose the job');
  for (const each of strandedWith(group, queueOn(phone).refused)) {
    await fixWith(phone.repairs, each, {jobId: other.id});
  }
  await fix(group, {jobId: other.id});
  expect(await itemsOf(`/documents?jobId=${other.id}`)).toHaveLength(2);
  expect(await itemsOf(`/time-entries?jobId=${other.id}`)).toHaveLength(1);
});
