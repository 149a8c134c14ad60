import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEW_YORK, visitAt, wallClockOf} from '../../testing/visits.js';
import {KINDS} from '../records/kinds.js';
import {piecesByDay} from './days.js';
import {layOutWeek, monthAround, planBarMove} from './month.js';
import {workingDaysOf} from './workingWeek.js';

const booked = (jobId, dates, people = ['ann']) =>
  dates.flatMap(date =>
    people.map(assigneeId =>
      visitAt(`2026-03-${date} 09:00`, 60, {
        id: jobId + date + assigneeId,
        bookingKey: jobId,
        jobId,
        assigneeId,
      }),
    ),
  );

const weekOf = (visits, lanes) =>
  layOutWeek(
    [...piecesByDay(visits, '2026-03-02', 7, NEW_YORK).values()],
    lanes,
  );

test('a month is the whole weeks that hold it', () => {
  assert.deepEqual(monthAround('2026-02-11', 'sunday'), {
    first: '2026-02-01',
    weeks: 4,
    last: '2026-02-28',
  });
  assert.deepEqual(monthAround('2026-03-31', 'monday'), {
    first: '2026-02-23',
    weeks: 6,
    last: '2026-04-05',
  });
});

test('a job is one bar over its days in a row, and what does not fit is counted', () => {
  const {bars, hidden} = weekOf(
    [
      ...['a', 'b'].flatMap(jobId => booked(jobId, ['03'])),
      ...booked('c', ['02']),
      ...booked('roof', ['02', '03', '04', '06'], ['ann', 'bob']),
    ],
    2,
  );
  assert.deepEqual(
    bars.map(({jobId, from, to, lane}) => [jobId, from, to, lane]),
    [
      ['roof', 0, 2, 0],
      ['c', 0, 0, 1],
      ['roof', 4, 4, 0],
    ],
  );
  assert.deepEqual(hidden, [0, 2, 0, 0, 0, 0, 0]);
});

test('a dragged bar takes its whole booking over working days, but not what has been worked', () => {
  const visits = booked('roof', ['04', '05', '06', '09'], ['ann', 'bob']);
  const [bar] = weekOf(visits, 3).bars;
  const {workDays} = KINDS.business.blank;
  const closure = {firstDay: '2026-03-10', lastDay: '2026-03-10'};
  const moved = more =>
    planBarMove(bar, {from: '2026-03-05', to: '2026-03-06'}, visits, {
      zone: NEW_YORK,
      today: '2026-03-03',
      workDays,
      isWorkingDay: workingDaysOf({workDays}, [closure]),
      ...more,
    }).map(([, after]) => wallClockOf(after));
  const atNine = dates => dates.map(date => `03-${date} 09:00-10:00`);
  assert.equal(moved().length, 8);
  assert.deepEqual(moved({personId: 'ann'}), atNine(['05', '06', '09', '11']));
  assert.deepEqual(
    moved({personId: 'ann', today: '2026-03-05'}),
    atNine(['06', '09', '11']),
  );
});
