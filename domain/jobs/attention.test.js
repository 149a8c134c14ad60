import assert from 'node:assert/strict';
import {test} from 'node:test';
import {jobsLeftOpen, jobsWithNoVisit, missedVisits} from './attention.js';

const at = time => `2027-03-09T${time}:00.000Z`;
const span = (from, to) => ({
  jobId: 'job',
  startAt: at(from),
  endAt: to && at(to),
});

const tableOf = all => ({
  get: id => all.find(record => record.id === id),
  by: (field, value) => all.filter(record => record[field] === value),
});

test('a job with no visit to come is not started, left open or without a visit', () => {
  const past = span('09:00', '11:00');
  for (const [status, visits, entries, expected] of [
    ['scheduled', [past], [], ['missedVisits']],
    ['scheduled', [past], [past], ['jobsLeftOpen']],
    ['in_progress', [past], [], ['jobsLeftOpen']],
    ['in_progress', [past], [span('09:00', null)], []],
    ['in_progress', [past, span('15:00', '16:00')], [past], []],
    ['in_progress', [], [past], ['jobsLeftOpen']],
    ['in_progress', [], [], ['jobsLeftOpen']],
    ['in_progress', [], [span('09:00', null)], []],
    ['scheduled', [], [past], ['jobsLeftOpen']],
    ['scheduled', [], [], ['jobsWithNoVisit']],
    ['completed', [past], [past], []],
  ]) {
    const records = {
      jobs: tableOf([{id: 'job', status, createdAt: at('07:00')}]),
      visits: tableOf(visits),
      timeEntries: tableOf(entries),
      wrapUps: tableOf([]),
      now: at('12:00'),
    };
    assert.deepEqual(
      [missedVisits, jobsLeftOpen, jobsWithNoVisit]
        .filter(list => list(records).length)
        .map(list => list.name),
      expected,
    );
  }
});
