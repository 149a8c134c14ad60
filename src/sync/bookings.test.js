// Whole bookings, saved on a device and sent to a real server.
import {addDays, addMs, DAY_MS} from '~domain/calendar/calendar';
import {FIRST_SCHEMA, schemaNeededBy} from '~domain/records/versions';
import {planVisits} from '~domain/schedule/booking';
import {planHandOver, planRemoval} from '~domain/schedule/bookingEdits';
import {changesSince, glanceAt} from '~domain/schedule/changes';
import {previewOf} from '~domain/schedule/preview';
import {planPush} from '~domain/schedule/runs';
import {seriesToExtend} from '~domain/schedule/toBook';
import {placeOf, spanAt} from '~domain/schedule/wallTime';
import {bookingWith} from '~domain/schedule/wholeBooking';
import {
  emptyJobStep,
  forServer,
  undoOf,
  visitSteps,
} from '~screens/schedule/visitSteps';
import {createStep} from '~utils/steps';
import {newJob, newMember, newOwner} from '../../testing/api';
import {randomBooking, randomChange} from '../../testing/bookingEdits';
import {datesOf, planContext} from '../../testing/bookings';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {seededRandom} from '../../testing/random';
import {startServerProcess} from '../../testing/serverProcess';

const context = planContext();
let site, owner, ann, people, device, hardware, job;

beforeAll(async () => {
  site = await startServerProcess();
  owner = await newOwner(site);
  ann = await newMember(site, owner, 'technician');
  const bob = await newMember(site, owner, 'technician');
  const manager = await newMember(site, owner, 'manager');
  people = [ann, bob, manager].map(({member}) => member.id);
  hardware = makeHardware(site);
  device = await signedInDevice(site, manager, hardware);
});
afterAll(async () => {
  await device.close();
  await site.stop();
});

beforeEach(async () => {
  job = await newJob(owner);
  await device.refresh();
});

const held = () => tablesOf(device).visits.by('jobId', job.id);
const stored = async () =>
  (await owner.get(`/visits?jobId=${job.id}&limit=200`)).items;
const crewOnJob = async () =>
  (await owner.get(`/jobs/${job.id}`)).assigneeIds.sort();
const reconnect = () => {
  hardware.setOnline(true);
  return synced(device);
};

// As useVisitWrites does. Gives the Undo.
const write = async plan => {
  const then = tablesOf(device);
  const steps = visitSteps({givesWay: () => true, ...plan}, then);
  const undoing = await device.outbox.save(steps);
  const left = tablesOf(device);
  return () => {
    const tables = {then, left, now: tablesOf(device), memberId: people[2]};
    return device.outbox.save(undoOf(steps, tables).steps, {undoing});
  };
};

const planned = more => ({
  add: planVisits(
    {
      jobId: job.id,
      assigneeIds: [people[0]],
      notes: '',
      days: ['2029-03-06'],
      time: '09:00',
      minutes: 60,
      ...more,
    },
    context,
  ),
});
const book = async more => {
  await write(planned(more));
  await synced(device);
  return bookingWith(held()[0], held());
};
const WEEKLY = {rule: {unit: 'week', every: 1, count: 4}};

const lines = visits =>
  visits
    .map(({startAt, endAt, assigneeId, notes}) =>
      [startAt, endAt, assigneeId, notes].join(),
    )
    .sort();

test.each([
  [1, 'America/New_York', '2029-03-05'],
  [2, 'America/New_York', '2029-10-29'],
  [3, 'Europe/Paris', '2029-03-19'],
  [4, 'Australia/Lord_Howe', '2029-09-30'],
])(
  'random edits come out as their previews: seed %i in %s from %s',
  async (seed, zone, first) => {
    const random = seededRandom(seed);
    const planning = planContext(zone);
    hardware.setOnline(false);
    for (let turn = 0; turn < 40; turn += 1) {
      const before = held();
      const visit = turn % 8 && random.pick(before);
      const day = addDays(first, random.between(-3, 6));
      const {
        plan,
        scope = [],
        form,
      } = visit
        ? randomChange(
            random,
            {visit, booking: bookingWith(visit, before), people},
            planning,
          )
        : {plan: randomBooking(random, {jobId: job.id, people, day}, planning)};
      const {rows} = previewOf(plan, before, () => []);
      const going = rows.flatMap(row => (row.removed ? row.visits : row.were));
      const coming = rows.flatMap(row => (row.removed ? [] : row.visits));
      await write(plan);

      const untouched = before.filter(each => !going.includes(each));
      expect(lines(held())).toEqual(lines([...untouched, ...coming]));
      expect(scope).toEqual(expect.arrayContaining(going));
      const saved = form && tablesOf(device).visits.get(visit.id);
      if (saved) {
        expect(placeOf(saved, zone)).toEqual(placeOf(spanAt(form, zone), zone));
      }
    }
    const shown = lines(held());
    await reconnect();
    expect(queueOn(device).refused).toEqual([]);
    expect(lines(await stored())).toEqual(shown);
  },
);

test('a booking is put back around what a colleague moved, added and deleted meanwhile', async () => {
  const days = ['05', '06', '07', '08'].map(date => `2029-03-${date}`);
  const run = await book({days});
  const at = day => spanAt({day, time: '09:00', minutes: 60}, context.zone);
  hardware.setOnline(false);
  await owner.patch(`/visits/${run[0].id}`, at('2029-03-01'));
  await owner.delete(`/visits/${run[1].id}`);
  const {jobId, assigneeId, bookingKey} = run[0];
  await owner.post('/visits', {
    jobId,
    assigneeId,
    bookingKey,
    ...at('2029-03-09'),
  });
  await write(planPush(run, run, '2029-03-12', context));
  await reconnect();
  expect(datesOf(await stored())).toEqual(['03-01', '03-09', '03-14', '03-15']);
  const [{write: refused}] = queueOn(device).refused;
  expect(refused.steps.map(({id}) => id)).toEqual([run[1].id]);
});

test('ending a series spares a visit that a colleague moved, and deletes the rest', async () => {
  const series = await book(WEEKLY);
  hardware.setOnline(false);
  await owner.patch(`/visits/${series[1].id}`, {
    endAt: addMs(series[1].endAt, 60000),
  });
  await write(planRemoval(series[1], series, {reach: 'following'}, context));
  await reconnect();
  expect(datesOf(await stored())).toEqual(['03-06', '03-13']);
});

test('a delete that is undone is no change to the technician, and the booking is whole again', async () => {
  const series = await book(WEEKLY);
  const glances = async () =>
    Object.fromEntries(
      (await ann.get(`/visits?jobId=${job.id}`)).items.map(visit => [
        visit.id,
        glanceAt(visit, job),
      ]),
    );
  const seen = await glances();
  const undo = await write(
    planRemoval(series[2], series, {reach: 'following'}, context),
  );
  await synced(device);
  expect(changesSince(seen, await glances(), '2029')).toHaveLength(2);
  await undo();
  await synced(device);
  expect(changesSince(seen, await glances(), '2029')).toEqual([]);
  expect(bookingWith(series[0], held())).toHaveLength(4);
  expect(held().filter(visit => visit.endsSeries)).toEqual([]);
});

test('handing over takes the first person off a job where they have no visit or time left', async () => {
  const [first, second] = people;
  const series = await book(WEEKLY);
  const hand = async reach => {
    const undo = await write(
      planHandOver(series[1], series, {reach, assigneeId: second}, context),
    );
    await synced(device);
    const crew = await crewOnJob();
    await undo();
    await synced(device);
    return [crew, await crewOnJob()];
  };
  const both = [first, second].sort();
  expect(await hand('following')).toEqual([both, [first]]);
  expect(await hand('all')).toEqual([[second], [first]]);

  await owner.patch(`/jobs/${job.id}`, {assigneeIds: both});
  const startAt = addMs(job.createdAt, -DAY_MS);
  await owner.post('/time-entries', {
    jobId: job.id,
    memberId: first,
    startAt,
    endAt: addMs(startAt, 60000),
  });
  await device.refresh();
  expect(await hand('all')).toEqual([both, both]);
});

test('a completed job stays on devices until its yearly service is due', async () => {
  await book({rule: {unit: 'month', every: 12, count: 1}});
  await owner.patch(`/jobs/${job.id}`, {status: 'in_progress'});
  const completed = await owner.patch(`/jobs/${job.id}`, {status: 'completed'});
  expect(completed.touchedOn).toBe('2030-03-06');
  expect(
    seriesToExtend([completed], held, '2030-02-20T12:00:00.000Z'),
  ).toHaveLength(1);
});

test('for a server of 0.1.0, a crew’s series is booked and ended without waiting', async () => {
  const needed = plan =>
    schemaNeededBy(forServer(visitSteps(plan, tablesOf(device)), FIRST_SCHEMA));
  const series = await book({...WEEKLY, assigneeIds: people});
  const rest = {reach: 'following', crew: true, assigneeId: people[0]};
  expect(
    [
      planned(WEEKLY),
      planRemoval(series.at(-1), series, rest, context),
      planHandOver(
        series.find(each => each.assigneeId === people[1]),
        series,
        rest,
        context,
      ),
    ].map(needed),
  ).toEqual([FIRST_SCHEMA, FIRST_SCHEMA, FIRST_SCHEMA]);
});

test('undoing the next service takes its new job away, and it can be booked again', async () => {
  const next = createStep('jobs', {customerId: job.customerId, title: 'Next'});
  const bookAndUndo = async meanwhile => {
    await device.outbox.save(next);
    const undo = await write(planned({jobId: next.id}));
    await synced(device);
    await meanwhile?.();
    await device.refresh();
    await undo();
    await device.outbox.save(emptyJobStep(next.id, tablesOf(device)));
    await synced(device);
    return (await owner.get('/jobs?q=Next')).items.length;
  };
  expect(await bookAndUndo()).toBe(0);
  const note = {jobId: next.id, kind: 'note', body: 'Bring the long ladder'};
  expect(await bookAndUndo(() => owner.post('/documents', note))).toBe(1);
});
