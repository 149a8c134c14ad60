import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import {test} from 'node:test';
import {NEW_YORK, visitAt, wallClockOf} from '../../testing/visits.js';
import {daysInARow, planEdit, planVisits} from './booking.js';
import {KINDS} from '../records/kinds.js';
import {freeSlots} from './freeSlots.js';
import {nextRepeat, thisAndFollowing} from './repeats.js';
import {seriesToExtend} from './toBook.js';
import {minutesUntil} from './wallTime.js';

const newId = () => crypto.randomUUID();

const BOOKING = {
  jobId: 'job',
  assigneeIds: ['ann'],
  notes: '',
  days: ['2026-03-03'],
  time: '09:00',
  minutes: 60,
};
const weekly = more => ({unit: 'week', every: 1, ...more});
const plan = (booking, zone = NEW_YORK) =>
  planVisits({...BOOKING, ...booking}, zone, newId).map(visit => ({
    id: newId(),
    ...visit,
  }));
const edit = (visits, booking) =>
  planEdit(visits, {...BOOKING, ...booking}, NEW_YORK, newId);
const places = visits => visits.map(wallClockOf);
const afters = ({change}) => change.map(([, after]) => after);

test('in Paris, weekly at 15:00 from 2027-03-22 is still 15:00 on 03-29', () => {
  const visits = plan(
    {days: ['2027-03-22'], time: '15:00', rule: weekly({count: 2})},
    'Europe/Paris',
  );
  assert.deepEqual(
    visits.map(visit => visit.startAt),
    ['2027-03-22T14:00:00.000Z', '2027-03-29T13:00:00.000Z'],
  );
});

test('a repeat in the hour that the clocks skip still has a length', () => {
  const visits = plan({
    days: ['2026-03-01'],
    time: '02:00',
    rule: weekly({count: 3}),
  });
  assert.deepEqual(places(visits), [
    '03-01 02:00-03:00',
    '03-08 03:00-04:00',
    '03-15 02:00-03:00',
  ]);
});

test('monthly from the 31st takes a short month’s last day, and goes back', () => {
  const visits = plan({
    days: ['2028-01-31'],
    rule: {unit: 'month', every: 1, count: 4},
  });
  assert.deepEqual(
    visits.map(({repeat}) => repeat.day),
    ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30'],
  );
});

test('a series includes its last day, and stops after a year', () => {
  assert.equal(plan({rule: weekly({every: 2, until: '2026-03-31'})}).length, 3);
  assert.equal(plan({rule: weekly({count: 500})}).length, 53);
});

test('a crew over several days is a visit a person a day, without the weekend', () => {
  assert.deepEqual(daysInARow('2026-03-06', 2, true), [
    '2026-03-06',
    '2026-03-07',
  ]);
  const visits = plan({
    assigneeIds: ['ann', 'bob'],
    days: daysInARow('2026-03-06', 2),
  });
  assert.deepEqual(
    visits.map(visit => `${visit.assigneeId} ${wallClockOf(visit)}`),
    [
      'ann 03-06 09:00-10:00',
      'ann 03-09 09:00-10:00',
      'bob 03-06 09:00-10:00',
      'bob 03-09 09:00-10:00',
    ],
  );
});

test('"this and the following" carries only what changed, and a skipped turn stays skipped', () => {
  const [first, second, , fourth, ...bobs] = plan({
    assigneeIds: ['ann', 'bob'],
    rule: weekly({count: 4}),
  });
  const following = thisAndFollowing(second, [
    {...fourth, notes: 'Key'},
    first,
    second,
    ...bobs,
  ]);
  const edited = afters(edit(following, {days: ['2026-03-12'], time: '13:00'}));
  assert.deepEqual(places(edited), ['03-12 13:00-14:00', '03-26 13:00-14:00']);
  assert.equal(edited[1].notes, 'Key');
  const {day, time} = nextRepeat(edited[1], '2026-03-03');
  assert.deepEqual([day, time], ['2026-04-02', '13:00']);
});

test('a series goes on from its rule and from today, not from a visit that was moved', () => {
  const [first, last] = plan({rule: weekly({count: 2})});
  const [moved] = afters(edit([last], {days: ['2026-03-13'], time: '16:00'}));
  const {day, time} = nextRepeat(moved, '2026-04-01');
  assert.deepEqual([day, time], ['2026-04-07', '09:00']);

  const runningOut = (status, now) =>
    seriesToExtend([moved, first], new Map([['job', {status}]]), now);
  assert.deepEqual(runningOut('scheduled', first.startAt), [moved]);
  assert.deepEqual(runningOut('scheduled', '2026-01-01T00:00:00.000Z'), []);
  assert.deepEqual(runningOut('completed', first.startAt), []);
});

test('an edit keeps the visit with its person, copies it for another, and can start a series', () => {
  const visit = visitAt('2026-03-03 09:00');
  const joined = edit([visit], {assigneeIds: ['bob', 'ann']});
  assert.deepEqual(afters(joined), [visit]);
  assert.deepEqual(
    joined.add.map(({id, assigneeId}) => [id, assigneeId]),
    [[undefined, 'bob']],
  );

  const repeated = edit([visit], {rule: weekly({count: 2})});
  assert.equal(afters(repeated)[0].id, visit.id);
  assert.deepEqual(
    places(thisAndFollowing(afters(repeated)[0], repeated.add)),
    ['03-10 09:00-10:00'],
  );
});

test('free slots are the gaps that fit, from now, in working hours', () => {
  const slots = freeSlots({
    busy: [
      visitAt('2026-03-06 10:00'),
      visitAt('2026-03-06 12:00', 130),
      visitAt('2026-03-09 07:00', 600),
    ],
    day: '2026-03-02',
    minutes: 120,
    now: '2026-03-06T14:05:00.000Z',
    business: {...KINDS.business.blank, timeZone: NEW_YORK},
  });
  assert.deepEqual(
    slots.map(({day, time}) => `${day} ${time}`),
    ['2026-03-06 14:15', '2026-03-10 08:00', '2026-03-11 08:00'],
  );
});

test('an end before the start is the next day for a night, and a slip otherwise', () => {
  assert.equal(minutesUntil(23 * 60, 60, 60), 120);
  assert.equal(minutesUntil(14 * 60, 13 * 60, 60), -60);
  assert.equal(minutesUntil(9 * 60, 11 * 60, 49 * 60), 50 * 60);
});
