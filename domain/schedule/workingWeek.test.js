import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEW_YORK, visitAt} from '../../testing/visits.js';
import {startOfWeek} from '../calendar/calendar.js';
import {KINDS} from '../records/kinds.js';
import {minutesIn, weekSheetOf} from '../time/timesheet.js';
import {piecesByDay} from './days.js';
import {freeSlots} from './freeSlots.js';
import {clashWord, timeOffClashes, timeOffText} from './timeOff.js';
import {nextWorkingDay, workingDaysOf} from './workingWeek.js';

const business = {...KINDS.business.blank, timeZone: NEW_YORK};
const closed = {firstDay: '2026-03-09', lastDay: '2026-03-10', note: 'Stock'};
const annOff = {memberId: 'ann', firstDay: '2026-03-11', lastDay: '2026-03-11'};
const dentist = {...annOff, fromTime: '08:00', toTime: '13:00'};

test('when the week starts on Sunday, Saturday and Sunday fall in different weeks', () => {
  const entries = [
    visitAt('2026-03-14 09:00', 60),
    visitAt('2026-03-15 09:00', 120),
  ];
  const minutesAround = (day, first) =>
    minutesIn(
      weekSheetOf(
        entries,
        startOfWeek(day, first),
        NEW_YORK,
        '2026-04-01T00:00:00.000Z',
      ),
    );
  assert.equal(minutesAround('2026-03-14', 'sunday'), 60);
  assert.equal(minutesAround('2026-03-15', 'sunday'), 120);
  assert.equal(minutesAround('2026-03-15', 'monday'), 180);
});

test('working days leave out weekends, closures and whole days off of those asked about', () => {
  const afterFriday = (timeOff, ids, week = business) =>
    nextWorkingDay('2026-03-06', workingDaysOf(week, timeOff, ids));
  assert.equal(afterFriday([]), '2026-03-09');
  assert.equal(afterFriday([], [], {workDays: ['saturday']}), '2026-03-07');
  assert.equal(afterFriday([closed, annOff], ['bob']), '2026-03-11');
  assert.equal(afterFriday([closed, annOff], ['ann']), '2026-03-12');
  assert.equal(afterFriday([closed, dentist], ['ann']), '2026-03-11');
});

test('a visit clashes with a closure, and with its own person’s hours off', () => {
  const visits = [
    ['2026-03-08 23:30', 'bob'],
    ['2026-03-11 09:00', 'bob'],
    ['2026-03-11 12:30', 'ann'],
    ['2026-03-11 13:30', 'ann'],
  ].map(([when, assigneeId], id) => visitAt(when, 60, {id, assigneeId}));
  assert.deepEqual(
    timeOffClashes(visits, [closed, dentist], NEW_YORK).map(({visit, off}) => [
      visit.id,
      timeOffText(off),
    ]),
    [
      [0, 'Closed Mar 9 – Mar 10 (Stock)'],
      [2, 'Off Wed, Mar 11, 8 AM – 1 PM'],
    ],
  );
  const [[, pieces]] = piecesByDay(visits, '2026-03-11', 1, NEW_YORK, [
    dentist,
  ]);
  assert.deepEqual(pieces.map(clashWord), [false, 'Time off', false]);
});

test('Next free keeps to the working week, and out of time off', () => {
  const firstFor = memberIds =>
    freeSlots({
      business: {...business, workStartsAt: '09:30'},
      timeOff: [closed, dentist],
      memberIds,
      busy: [],
      day: '2026-03-09',
      minutes: 60,
      now: '2026-03-06T14:05:00.000Z',
    }).map(({day, time}) => `${day.slice(5)} ${time}`);
  assert.deepEqual(firstFor(['ann']), [
    '03-11 13:00',
    '03-12 09:30',
    '03-13 09:30',
  ]);
  assert.equal(firstFor(['bob'])[0], '03-11 09:30');
});
