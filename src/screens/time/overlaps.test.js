// Hours that meet only at the server, as shifts to review on both people's devices.
import {shiftsToReview} from '~domain/jobs/attention';
import {overlapsOf} from '~domain/time/doubledTime';
import {shiftLook} from '~screens/dashboard/figures/rowLooks';
import {deleteStep} from '~utils/steps';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {
  makeHardware,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {startServerProcess} from '../../../testing/serverProcess';
import {clockInStep, clockOutStep} from './clockSteps';
import {acceptedByReview, entryStep} from './timeEntryForm';

const at = time => `2025-03-04T${time}:00.000Z`;
const DAY = {startAt: at('14:00'), endAt: at('21:00')};

let site;
let owner;
let sam;
let phone;
let office;
let tapped;
let added;

const entriesOn = device => tablesOf(device).timeEntries;
const rowsOn = device =>
  shiftsToReview({...tablesOf(device), now: device.now()});
const counts = async () => {
  for (const device of [phone, office, phone]) {
    await synced(device);
    await device.refresh();
  }
  return [phone, office].map(device => rowsOn(device).length);
};

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

beforeEach(async () => {
  owner = await newOwner(site);
  sam = await newMember(site, owner, 'technician');
  const memberId = sam.member.id;
  const job = await newJob(owner, {title: 'Boiler', assigneeIds: [memberId]});
  const hardware = makeHardware(site);
  phone = await signedInDevice(site, sam, hardware);
  office = await signedInDevice(site, owner, makeHardware(site));
  await synced(phone);
  hardware.setOnline(false);
  tapped = clockInStep(job.id, DAY.startAt);
  await phone.outbox.save(tapped);
  await phone.outbox.save(
    clockOutStep(entriesOn(phone).get(tapped.id), DAY.endAt),
  );
  added = await owner.post('/time-entries', {...DAY, memberId, jobId: job.id});
  hardware.setOnline(true);
  expect(await counts()).toEqual([2, 2]);
});
afterEach(() => Promise.all([phone.close(), office.close()]));

test('each says what it overlaps, until one is deleted', async () => {
  const context = {tables: tablesOf(office), zone: 'America/New_York'};
  expect(rowsOn(office).map(row => shiftLook(row, context).alert)).toEqual(
    Array(2).fill('Overlaps Boiler (9:00 AM – 4:00 PM)'),
  );
  await office.outbox.save(deleteStep('timeEntries', added.id));
  expect(await counts()).toEqual([0, 0]);
});

test('entries that are made back-to-back need no review', async () => {
  await owner.patch(`/time-entries/${added.id}`, {
    startAt: DAY.endAt,
    endAt: at('22:00'),
  });
  expect(await counts()).toEqual([0, 0]);
});

test("the office's review of one accepts both, but not a third", async () => {
  const review = {...DAY, reviewed: true};
  const accepted = acceptedByReview(review, added, entriesOn(office).all);
  await office.outbox.save(entryStep({...review, ...accepted}, added));
  expect(await counts()).toEqual([0, 0]);
  await sam.post('/time-entries', {...DAY, jobId: added.jobId});
  expect(await counts()).toEqual([3, 3]);
});

test('an overlap that its author saw and accepted needs no review', async () => {
  const entry = entriesOn(phone).get(tapped.id);
  const times = {...DAY, endAt: at('22:00')};
  const acceptedOverlaps = overlapsOf(
    {...entry, ...times},
    entriesOn(phone).all,
  );
  await phone.outbox.save(entryStep({...times, acceptedOverlaps}, entry));
  expect(await counts()).toEqual([0, 0]);
});
