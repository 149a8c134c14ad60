import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Books} from '../books.js';
import {runStep} from '../operations.js';

const at = time => `2027-03-09T${time}:00.000Z`;
const clockIn = (time, id = 'entry', memberId = 'olive') => [
  time,
  'timeEntries.create',
  id,
  {jobId: 'job', memberId, startAt: at(time)},
];
const change = (time, body) => [time, 'timeEntries.update', 'entry', body];
const undo = time => [time, 'timeEntries.delete', 'entry'];
const mark = (time, status) => [time, 'jobs.update', 'job', {status}];

const statusAfter = (...steps) => {
  const member = {id: 'olive', role: 'owner'};
  const books = new Books({business: {id: 'b', timeZone: 'UTC'}, member});
  books.add('members', member);
  books.add('members', {id: 'sam'});
  books.add('jobs', {id: 'job', status: 'scheduled'});
  for (const [time, op, id, body = {}] of steps) {
    books.at = at(time);
    const rule = runStep(books, {op, id, body});
    // Every record is in the books already, so a read finds nothing more.
    while (!rule.next([]).done);
  }
  return books.peek('jobs', 'job').status;
};

test('a clock-in that is taken back at once leaves its job scheduled', () => {
  assert.equal(statusAfter(clockIn('09:00')), 'in_progress');
  assert.equal(statusAfter(clockIn('09:00'), undo('09:00')), 'scheduled');
  assert.equal(
    statusAfter(clockIn('09:00'), change('09:04', {jobId: null})),
    'scheduled',
  );
});

test('a job that was really started stays so', () => {
  const started = mark('09:00', 'in_progress');
  for (const steps of [
    [clockIn('09:00'), undo('09:05')],
    [started, clockIn('09:01'), undo('09:01')],
    [
      clockIn('09:00', 'first'),
      ['09:00', 'timeEntries.delete', 'first'],
      started,
      clockIn('09:01'),
      undo('09:01'),
    ],
    [clockIn('09:00'), clockIn('09:01', 'other', 'sam'), undo('09:02')],
    [clockIn('09:00'), change('09:01', {endAt: at('09:01')}), undo('09:02')],
  ]) {
    assert.equal(statusAfter(...steps), 'in_progress');
  }
  assert.equal(
    statusAfter(clockIn('09:00'), mark('09:01', 'completed'), undo('09:02')),
    'completed',
  );
});
