import assert from 'node:assert/strict';
import {test} from 'node:test';
import {booked, datesOf, linesOf, planContext} from '../../testing/bookings.js';
import {NEW_YORK, visitAt, wallClockOf} from '../../testing/visits.js';
import {KINDS} from '../records/kinds.js';
import {freeSlots} from './freeSlots.js';
import {minutesUntil} from './wallTime.js';

const weekly = more => ({unit: 'week', every: 1, ...more});
const plan = (wanted, zone) =>
  booked({day: '2026-03-03', ...wanted}, planContext(zone));
const places = visits => visits.map(wallClockOf);
const daysOf = (day, rule) => plan({day, rule}).map(({repeat}) => repeat.day);

test('in Paris, weekly at 15:00 from 2027-03-22 is still 15:00 on 03-29', () => {
  const visits = plan(
    {day: '2027-03-22', time: '15:00', rule: weekly({count: 2})},
    'Europe/Paris',
  );
  assert.deepEqual(
    visits.map(visit => visit.startAt),
    ['2027-03-22T14:00:00.000Z', '2027-03-29T13:00:00.000Z'],
  );
});

test('a repeat in the hour that the clocks skip still has a length', () => {
  const visits = plan({
    day: '2026-03-01',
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
    day: '2028-01-31',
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

test('monthly on the second Tuesday, and on the last Wednesday', () => {
  const monthly = nth => ({unit: 'month', every: 1, nth, count: 3});
  assert.deepEqual(daysOf('2027-01-12', monthly(2)), [
    '2027-01-12',
    '2027-02-09',
    '2027-03-09',
  ]);
  assert.deepEqual(daysOf('2027-03-31', monthly(-1)), [
    '2027-03-31',
    '2027-04-28',
    '2027-05-26',
  ]);
});

test('quarterly, twice a year and yearly, from the end of a month', () => {
  const apart = every => ({unit: 'month', every});
  assert.deepEqual(daysOf('2027-08-31', {...apart(3), count: 3}), [
    '2027-08-31',
    '2027-11-30',
    '2028-02-29',
  ]);
  assert.deepEqual(daysOf('2027-08-30', apart(6)), [
    '2027-08-30',
    '2028-02-29',
    '2028-08-30',
  ]);
  assert.deepEqual(daysOf('2028-02-29', apart(12)), [
    '2028-02-29',
    '2029-02-28',
  ]);
});

test('several weekdays a week, and every other week from the middle of one', () => {
  const days = (day, more) =>
    datesOf(plan({day, rule: weekly(more)})).join(' ');
  assert.equal(
    days('2026-03-03', {weekdays: [4, 0, 2], until: '2026-03-11'}),
    '03-04 03-06 03-09 03-11',
  );
  assert.equal(
    days('2026-03-05', {weekdays: [0, 3], every: 2, count: 2}),
    '03-05 03-16 03-19 03-30',
  );
  assert.equal(
    days('2026-03-08', {
      weekdays: [6, 0],
      every: 2,
      count: 2,
      weekStartsOn: 'sunday',
    }),
    '03-08 03-09 03-22 03-23',
  );
});

test('a crew over several days is a visit a person a day, without the weekend', () => {
  const visits = plan({
    assigneeIds: ['ann', 'bob'],
    day: '2026-03-06',
    dayCount: 2,
  });
  assert.deepEqual(linesOf(visits), [
    '03-06 09:00-10:00 ann',
    '03-06 09:00-10:00 bob',
    '03-09 09:00-10:00 ann',
    '03-09 09:00-10:00 bob',
  ]);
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
