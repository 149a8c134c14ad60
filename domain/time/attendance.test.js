import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  currentStop,
  likelyFinishOf,
  standingOfVisit,
  stopsToMake,
} from './attendance.js';

const at = (time, day = '09') => `2027-03-${day}T${time}:00.000Z`;
const visit = {
  jobId: 'job',
  assigneeId: 'sam',
  startAt: at('09:00'),
  endAt: at('11:00'),
};
const entry = (start, end, memberId = 'sam') => ({
  jobId: 'job',
  memberId,
  startAt: at(start),
  endAt: end ? at(end) : null,
});

test('a visit stands by the time that its assignee has clocked on the job', () => {
  for (const [now, status, entries, expected] of [
    ['08:59', 'scheduled', [], 'ahead'],
    ['09:10', 'scheduled', [], 'due'],
    ['09:11', 'scheduled', [], 'late'],
    ['09:30', 'in_progress', [entry('09:00', null, 'kim')], 'late'],
    ['09:30', 'in_progress', [entry('06:00', '07:00')], 'late'],
    ['08:45', 'in_progress', [entry('08:40')], 'onSite'],
    ['12:00', 'in_progress', [entry('09:00')], 'onSite'],
    ['10:30', 'in_progress', [entry('09:00', '10:00')], 'left'],
    ['11:00', 'in_progress', [entry('09:00', '10:00')], 'done'],
    ['09:30', 'completed', [], 'done'],
    ['11:00', 'in_progress', [], 'unclocked'],
    ['11:00', 'scheduled', [], 'missed'],
  ]) {
    assert.equal(
      standingOfVisit(
        visit,
        {job: {status}, entries, visits: [visit]},
        at(now),
      ),
      expected,
      `${status} at ${now}`,
    );
  }
});

test('a call-back on a completed job is still to be made', () => {
  const standing = (completed, now) => {
    const job = {status: 'completed', completedAt: at(completed)};
    return standingOfVisit(visit, {job, entries: [], visits: [visit]}, at(now));
  };
  assert.equal(standing('07:00', '08:00'), 'ahead');
  assert.equal(standing('07:00', '09:30'), 'late');
  assert.equal(standing('07:00', '11:00'), 'unclocked');
  assert.equal(standing('09:20', '09:30'), 'done');
});

test('time counts for the nearer of two visits, and a forgotten clock for neither', () => {
  const visits = [visit, {...visit, startAt: at('12:00'), endAt: at('14:00')}];
  const job = {status: 'in_progress'};
  const standings = (now, ...entries) =>
    visits.map(each => standingOfVisit(each, {job, entries, visits}, at(now)));
  const morning = entry('09:00', '11:10');
  assert.deepEqual(standings('12:30', morning), ['done', 'late']);
  assert.deepEqual(standings('12:30', morning, entry('12:00')), [
    'done',
    'onSite',
  ]);
  assert.deepEqual(
    standings('09:30', {...entry('09:00'), startAt: at('13:00', '08')}),
    ['late', 'ahead'],
  );
});

test('someone running behind keeps the visit whose time has passed', () => {
  const done = {visit: {startAt: at('07:00')}, standing: 'done'};
  const passed = {visit, standing: 'missed'};
  const next = {visit: {startAt: at('12:00')}, standing: 'ahead'};
  const day = [done, passed, next];
  assert.deepEqual(stopsToMake(day, at('11:15')), [passed, next]);
  assert.equal(currentStop(day, at('11:15')), passed);
  assert.equal(currentStop([passed, next], at('11:15')), next);
  assert.deepEqual(stopsToMake([done, passed], at('13:01')), []);
});

test('the current stop starts within the hour, and one not yet visited comes first', () => {
  const first = {visit, standing: 'left'};
  const second = {visit: {startAt: at('11:30')}, standing: 'ahead'};
  assert.equal(currentStop([second], at('10:29')), undefined);
  assert.equal(currentStop([first, second], at('10:29')), first);
  assert.equal(currentStop([first, second], at('10:30')), second);
});

test("a forgotten clock is given its visit's end, or else 8 hours", () => {
  const running = entry('09:00');
  assert.equal(likelyFinishOf(running, [visit], at('15:00')), null);
  assert.deepEqual(likelyFinishOf(running, [visit], at('15:01')), {
    endAt: visit.endAt,
    byVisit: true,
  });
  assert.equal(likelyFinishOf(running, [], at('21:00')), null);
  const nextDay = {...visit, startAt: at('09:00', 10), endAt: at('11:00', 10)};
  assert.deepEqual(likelyFinishOf(running, [nextDay], at('12:00', 10)), {
    endAt: at('17:00'),
    byVisit: false,
  });
});
