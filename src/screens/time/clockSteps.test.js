// The time clock on a device with no signal, against the real server.
import {Buffer} from 'node:buffer';
import {
  addMs,
  DAY_MS,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  toWholeSecond,
} from '~domain/calendar/calendar';
import {minutesOf} from '~domain/time/timesheet';
import {selectUploads} from '~redux/uploads';
import {openDevice} from '~sync/device';
import {createStep, updateStep} from '~utils/steps';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {startServerProcess} from '../../../testing/serverProcess';
import {waitFor} from '../../../testing/waitFor';
import {
  clockInStep,
  clockOutStep,
  finishStep,
  suggestedFinishStep,
  undoSteps,
} from './clockSteps';
import {entryStep} from './timeEntryForm';

const MORNING = '2027-03-09T14:00:00.000Z';

let site;
let owner;
let sam;
let job;
let hardware;
let phone;
// How far the true time, and the phone's clock beyond that, are from this machine's.
let aheadMs;
let errorMs;

const trueTime = () => new Date(Date.now() + aheadMs).toISOString();
const pass = async hours => {
  aheadMs += hours * HOUR_MS;
  await site.clock.advance(hours * HOUR_MS);
};
const reconnect = async () => {
  hardware.setOnline(true);
  await synced(phone);
};
const shown = id => tablesOf(phone).timeEntries.get(id);
const stored = id => owner.get(`/time-entries/${id}`);
const save = async step => {
  await phone.outbox.save(step);
  return step;
};
const clockIn = () => save(clockInStep(job.id, phone.now()));
const clockOut = id => save(clockOutStep(shown(id), phone.now()));
const undo = (...saved) =>
  undoSteps(saved, tablesOf(phone).timeEntries, sam.member.id);
const minutesFrom = (startAt, endAt) => Math.abs(minutesOf({startAt, endAt}));

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

beforeEach(async () => {
  await site.clock.set(MORNING);
  aheadMs = Date.parse(MORNING) - Date.now();
  errorMs = 0;
  owner = await newOwner(site);
  sam = await newMember(site, owner, 'technician');
  job = await newJob(owner, {assigneeIds: [sam.member.id]});
  hardware = {
    ...makeHardware(site),
    deviceTime: () => Date.now() + aheadMs + errorMs,
  };
  phone = await signedInDevice(site, sam, hardware);
  await synced(phone);
  hardware.setOnline(false);
  await pass(1);
});
afterEach(() => phone.close());

describe('a wrong clock', () => {
  // The error in days: at the clock-in, at the clock-out, and when the signal is back.
  test.each([
    ['a day ahead', [1, 1, 1], false],
    ['a day behind', [-1, -1, -1], false],
    ['put ahead during the shift', [0, 1, 1], false],
    ['put back during the shift', [0, -1, -1], false],
    ['put ahead after the shift', [0, 0, 1], false],
    ['past the end of the trial', [400, 400, 400], false],
    ['ahead, and fixed during the shift', [1, 0, 0], true],
    ['behind, and fixed after the shift', [-1, -1, 0], true],
  ])(
    '%s still gives 8 hours today, across a restart',
    async (_, errors, flagged) => {
      const began = trueTime();
      errorMs = errors[0] * DAY_MS;
      const {id} = await clockIn();
      await phone.close();
      await pass(8);
      errorMs = errors[1] * DAY_MS;
      phone = await openDevice(hardware);
      await clockOut(id);
      errorMs = errors[2] * DAY_MS;
      await reconnect();

      const entry = await stored(id);
      expect(minutesFrom(began, entry.startAt)).toBe(0);
      expect(minutesFrom(began, entry.createdAt)).toBe(0);
      expect([minutesOf(entry), entry.flagged]).toEqual([480, flagged]);
      expect(tablesOf(phone).replacedValues.all).toEqual([]);
    },
  );

  describe.each([-24, -3, 2, 24])('%i hours out', hours => {
    let began;
    let id;
    beforeEach(async () => {
      began = trueTime();
      errorMs = hours * HOUR_MS;
      ({id} = await clockIn());
    });
    const retime = async minutesBy => {
      const entry = shown(id);
      const times = {startAt: entry.startAt, endAt: entry.endAt};
      for (const [field, minutes] of Object.entries(minutesBy)) {
        times[field] = addMs(entry[field], minutes * MINUTE_MS);
      }
      await save(entryStep(times, entry));
    };
    // The minutes from the true clock-in to the start, the length, and the flag.
    const outcome = async () => {
      await reconnect();
      expect(queueOn(phone).refused).toEqual([]);
      expect(tablesOf(phone).replacedValues.all).toEqual([]);
      const entry = await stored(id);
      const late = minutesOf({startAt: began, endAt: entry.startAt});
      return [late + 0, minutesOf(entry), entry.flagged];
    };

    test.each([
      ['8 hours after the start', false],
      ["at the visit's end", true],
    ])('a suggested end %s keeps its length', async (_, byVisit) => {
      await pass(23);
      const endAt = addMs(shown(id).startAt, 8 * HOUR_MS);
      await save(suggestedFinishStep(shown(id), endAt, {byVisit}));
      // A clock 2 hours ahead may as well have gone wrong after the clock-in.
      expect(await outcome()).toEqual([0, 480, byVisit || hours === 2]);
    });

    test.each([
      ['an end', [{endAt: -15}], [0, 465]],
      ['a start', [{startAt: 15}], [15, 465]],
      ['each in turn', [{endAt: -15}, {startAt: 15}], [15, 450]],
      ['both', [{startAt: 15, endAt: -15}], [hours * 60 + 15, 450]],
    ])('typing %s over taps keeps the length', async (_, edits, times) => {
      await pass(8);
      await clockOut(id);
      for (const edit of edits) {
        await retime(edit);
      }
      expect(await outcome()).toEqual([...times, true]);
    });

    test('a start that was typed while the clock ran keeps the length', async () => {
      await retime({startAt: -15});
      await pass(8);
      await clockOut(id);
      expect(await outcome()).toEqual([-15, 495, true]);
    });
  });

  test("a clock-out that moves away from the office's start is flagged", async () => {
    const {id, startAt} = await owner.post('/time-entries', {
      memberId: sam.member.id,
      startAt: MORNING,
    });
    await reconnect();
    hardware.setOnline(false);
    await pass(7);
    errorMs = 3 * HOUR_MS;
    await clockOut(id);
    await reconnect();
    const entry = await stored(id);
    expect([entry.startAt, minutesOf(entry), entry.flagged]).toEqual([
      startAt,
      480,
      true,
    ]);
  });

  test.each([
    ['a day behind', 8, -24, '08'],
    ['a day ahead', 8, 24, '10'],
    ['still short of midnight', 15, -3, '09'],
  ])(
    'time that is added for today on a phone %s lands on the day worked',
    async (_, later, hours, day) => {
      await pass(later);
      errorMs = hours * HOUR_MS;
      const startAt = `2027-03-${day}T14:00:00.000Z`;
      const endAt = addMs(startAt, 7 * HOUR_MS);
      const {id} = await save(entryStep({startAt, endAt}, {}));
      const trimmed = {startAt, endAt: addMs(endAt, -HOUR_MS)};
      await save(entryStep(trimmed, shown(id)));
      await reconnect();
      expect(await stored(id)).toMatchObject({
        startAt: MORNING,
        endAt: addMs(MORNING, 6 * HOUR_MS),
        flagged: false,
      });
      expect(tablesOf(phone).replacedValues.all).toEqual([]);
    },
  );

  test('a clock-in that gets through before the clock-out is corrected too', async () => {
    errorMs = DAY_MS;
    const {id} = await clockIn();
    await pass(8);
    await reconnect();
    await clockOut(id);
    await synced(phone);
    expect(minutesOf(await stored(id))).toBe(480);
  });

  test('a clock that jumps while there is a signal is checked at once', async () => {
    await reconnect();
    errorMs = DAY_MS;
    const {id} = await clockIn();
    await synced(phone);
    expect(minutesFrom(trueTime(), (await stored(id)).startAt)).toBe(0);
  });

  test('a write whose reply was lost is not corrected twice', async () => {
    const began = trueTime();
    errorMs = DAY_MS;
    const {id} = await clockIn();
    hardware.link.fault = ({url}) => url === '/queue' && 'lose';
    hardware.setOnline(true);
    await waitFor(() => stored(id).catch(() => null), 'the clock-in');
    hardware.setOnline(false);
    hardware.link.fault = () => null;
    await pass(8);
    errorMs = 3 * DAY_MS;
    await clockOut(id);
    await reconnect();
    const entry = await stored(id);
    expect([minutesFrom(began, entry.startAt), minutesOf(entry)]).toEqual([
      0, 480,
    ]);
  });

  test('what was typed stands, and a day that was filled in moves', async () => {
    const {timeZone} = tablesOf(phone).business.all[0];
    errorMs = DAY_MS;
    const typed = {
      startAt: '2027-03-08T14:00:00.000Z',
      endAt: '2027-03-08T16:00:00.000Z',
    };
    const entry = await save(createStep('timeEntries', typed));
    const spent = {amount: '5', category: 'fuel'};
    const date = dayOf(phone.now(), timeZone);
    const expenses = [
      await save(createStep('expenses', {...spent, date})),
      await save(createStep('expenses', {...spent, date: '2027-03-01'})),
      await save(createStep('expenses', {...spent, date})),
    ];
    await save(updateStep('expenses', expenses[2].id, {date: '2027-03-05'}));
    await save(
      createStep('documents', {
        kind: 'receipt',
        jobId: job.id,
        expense: {...spent, date},
      }),
    );
    await reconnect();

    expect(await stored(entry.id)).toMatchObject(typed);
    const {items} = await owner.get('/expenses');
    expect(items.map(each => each.date).sort()).toEqual([
      '2027-03-01',
      '2027-03-05',
      '2027-03-09',
      '2027-03-09',
    ]);
    expect(tablesOf(phone).replacedValues.all).toEqual([]);
  });

  test("a receipt's upload keeps the right day for a rescue", async () => {
    errorMs = DAY_MS;
    await captureOn(phone, Buffer.from('A receipt'), {
      kind: 'receipt',
      jobId: job.id,
      expense: {amount: '5', category: 'fuel', date: '2027-03-10'},
    });
    await owner.delete(`/jobs/${job.id}`);
    await reconnect();
    const [{at, document}] = selectUploads(phone.store.getState());
    expect([at.slice(0, 10), document.expense.date]).toEqual([
      '2027-03-09',
      '2027-03-09',
    ]);
  });

  test('putting it back does not get a clock onto a job that was taken away', async () => {
    await owner.patch(`/jobs/${job.id}`, {assigneeIds: []});
    await pass(1);
    errorMs = -DAY_MS;
    await clockIn();
    await reconnect();
    expect(queueOn(phone).refused).toHaveLength(1);
  });

  test("a trial is on again once the server's clock is put back", async () => {
    await site.clock.advance(60 * DAY_MS);
    await phone.close();
    hardware = makeHardware(site);
    phone = await signedInDevice(site, sam, hardware);
    await expect(clockIn()).rejects.toMatchObject({code: 'read_only'});
    await site.clock.advance(-60 * DAY_MS);
    await phone.refresh();
    const {id} = await clockIn();
    await synced(phone);
    expect((await stored(id)).flagged).toBe(false);
  });
});

describe('with the office', () => {
  let id;
  let url;
  let startAt;
  beforeEach(async () => {
    ({
      id,
      body: {startAt},
    } = await clockIn());
    url = `/time-entries/${id}`;
    await reconnect();
    hardware.setOnline(false);
    await pass(20);
  });

  const after = hours => addMs(startAt, hours * HOUR_MS);

  test.each([
    ['made and sent first', 0, true],
    ['made first and sent last', 0, false],
    ['made last and sent first', 2, true],
    ['made and sent last', 2, false],
  ])(
    "a suggested end never replaces the owner's, %s",
    async (_, hour, isFirst) => {
      const correct = () =>
        owner.patch(url, {
          endAt: after(8.5),
          basedOn: {endAt: null},
          updatedAt: after(20 + hour),
        });
      await pass(1);
      await save(suggestedFinishStep(shown(id), after(2)));
      await pass(2);
      for (const arrive of isFirst
        ? [correct, reconnect]
        : [reconnect, correct]) {
        await arrive();
      }
      expect(minutesOf(await stored(id))).toBe(510);
    },
  );

  test('a clock-out on a deleted job names the job, until the time is placed', async () => {
    await save(finishStep(shown(id), after(8)));
    const closed = await owner.post('/time-entries', {
      jobId: job.id,
      startAt,
      endAt: after(1),
    });
    await owner.delete(`/jobs/${job.id}`);
    const other = await newJob(owner, {assigneeIds: [sam.member.id]});
    await reconnect();
    expect(shown(id)).toMatchObject({
      jobId: null,
      endAt: after(8),
      deletedJobTitle: job.title,
    });
    expect((await stored(closed.id)).deletedJobTitle).toBe(null);

    await save(updateStep('timeEntries', id, {jobId: other.id}));
    await synced(phone);
    expect(shown(id)).toMatchObject({jobId: other.id, deletedJobTitle: null});
  });

  test('Undo of a switch brings the earlier clock back', async () => {
    const saved = [await clockOut(id), await clockIn()];
    await save(undo(...saved));
    await reconnect();
    expect((await owner.get('/time-entries')).items).toMatchObject([
      {id, endAt: null},
    ]);
  });

  test("Undo of a clock-out leaves the owner's correction, seen or not", async () => {
    const closing = await clockOut(id);
    await reconnect();
    hardware.setOnline(false);
    const unseen = undo(closing);
    await owner.patch(url, {endAt: after(8)});
    await save(unseen);
    await reconnect();
    expect((await stored(id)).endAt).toBe(after(8));
    expect(tablesOf(phone).replacedValues.all).toMatchObject([
      {lost: {endAt: null}},
    ]);
    expect(undo(closing)).toBe(null);
  });

  test('Undo of a switch is refused whole once the owner has changed the new clock', async () => {
    const saved = [await clockOut(id), await clockIn()];
    await reconnect();
    hardware.setOnline(false);
    await owner.patch(`/time-entries/${saved[1].id}`, {
      endAt: toWholeSecond(addMs(trueTime(), 60000)),
    });
    await save(undo(...saved));
    await reconnect();
    expect(queueOn(phone).refused).toHaveLength(1);
    const {items} = await owner.get('/time-entries');
    expect(items.filter(entry => entry.endAt)).toHaveLength(2);
  });

  test('hours that are accepted along with new times stay accepted', async () => {
    const accepted = await owner.patch(url, {endAt: after(17), reviewed: true});
    const {body} = entryStep(
      {startAt, endAt: after(18), reviewed: true},
      accepted,
    );
    expect(await owner.patch(url, body)).toMatchObject({
      flagged: true,
      reviewed: true,
    });
  });
});
