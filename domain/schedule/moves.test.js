import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEW_YORK, visitAt, wallClockOf} from '../../testing/visits.js';
import {piecesByDay, sideBySide} from './days.js';
import {draggedTo, drawnBetween, slotAt} from './dragging.js';
import {droppedOn, startDayFor, visitsStartingOn} from './moves.js';
import {minuteOfTime} from './wallTime.js';
import {moveText} from './wording.js';

const pieceOf = (visit, day) =>
  sideBySide(piecesByDay([visit], day, 1, NEW_YORK).get(day))[0];

const dragged = (visit, grab, drop, assigneeId = 'ann') => {
  const [[from, grabbed], [day, time]] = [grab.split(' '), drop.split(' ')];
  const finger = {day, assigneeId, minute: minuteOfTime(time)};
  const target = draggedTo(
    pieceOf(visit, from),
    minuteOfTime(grabbed),
    finger,
    NEW_YORK,
  );
  return droppedOn(visit, target, NEW_YORK);
};

test('in New York, in the week of 2026-03-08, a visit dragged to Thursday 09:00 is on Thursday at 09:00', () => {
  for (const day of ['2026-03-07', '2026-03-08']) {
    const moved = dragged(
      visitAt(`${day} 00:30`),
      `${day} 00:40`,
      '2026-03-12 09:10',
    );
    assert.equal(moved.startAt, '2026-03-12T13:00:00.000Z');
    assert.equal(wallClockOf(moved), '03-12 09:00-10:00');
  }
});

test('a drag goes in 15-minute steps, and straight across it keeps an odd time', () => {
  const visit = visitAt('2026-03-03 09:10');
  const moved = dragged(visit, '2026-03-03 09:20', '2026-03-03 10:28');
  assert.equal(moveText(visit, moved, 'Ann', NEW_YORK), 'Moved to 10:15 AM');
  const handed = dragged(visit, '2026-03-03 09:20', '2026-03-03 09:24', 'bob');
  assert.deepEqual(handed, {...visit, assigneeId: 'bob'});
});

test('held by its end, a visit is resized, stays with its person and keeps 15 minutes', () => {
  const visit = visitAt('2026-03-03 09:00');
  const longer = dragged(visit, '2026-03-03 09:55', '2026-03-04 11:25', 'bob');
  assert.equal(
    moveText(visit, longer, 'Ann', NEW_YORK),
    'Now ends at 11:30 AM',
  );
  assert.equal(
    wallClockOf(dragged(visit, '2026-03-03 09:55', '2026-03-03 06:00')),
    '03-03 09:00-09:15',
  );
});

test('a night dragged by its second half moves whole', () => {
  const night = visitAt('2026-03-03 23:00', 120);
  assert.equal(
    wallClockOf(dragged(night, '2026-03-04 00:10', '2026-03-04 00:40')),
    '03-03 23:30-01:30',
  );
  assert.equal(
    startDayFor(pieceOf(night, '2026-03-04'), '2026-03-06', NEW_YORK),
    '2026-03-05',
  );
});

test('dragged past the top, a visit stays on its day', () => {
  const visit = visitAt('2026-03-03 02:00', 120);
  assert.equal(
    wallClockOf(dragged(visit, '2026-03-03 03:00', '2026-03-03 00:05')),
    '03-03 00:00-02:00',
  );
});

test('dropped on a day, a visit keeps its wall-clock time across a clock change', () => {
  const moved = droppedOn(
    visitAt('2026-03-06 09:00'),
    {day: '2026-03-09'},
    NEW_YORK,
  );
  assert.equal(wallClockOf(moved), '03-09 09:00-10:00');
  assert.equal(moved.assigneeId, 'ann');
});

test('a tap takes its half hour, and a slot can be drawn in either direction', () => {
  assert.deepEqual(slotAt(595), {from: 570, to: 630});
  assert.deepEqual(drawnBetween(545, 655), {from: 540, to: 660});
  assert.deepEqual(drawnBetween(655, 545), {from: 540, to: 660});
});

test('a moved day leaves last night alone', () => {
  const visits = [
    ['03 14:00', 'a'],
    ['03 09:00', 'b'],
    ['03 11:00', 'c'],
    ['02 23:30', 'c'],
    ['03 11:00', 'c'],
  ].map(([when, jobId], id) => visitAt(`2026-03-${when}`, 60, {id, jobId}));
  assert.deepEqual(
    visitsStartingOn(visits, '2026-03-03', NEW_YORK).map(({id}) => id),
    [1, 2, 4, 0],
  );
});
