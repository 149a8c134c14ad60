import assert from 'node:assert/strict';
import {test} from 'node:test';
import {jobsLeftOpen, missedVisits} from './attention.js';

const at = time => `2027-03-09T${time}:00.000Z`;
const span = (from, to) => ({
  jobId: 'job',
  startAt: at(from),
  endAt: to && at(to),
});

const tableOf = all => ({
  by: (field, value) => all.filter(record => record[field] === value),
});

test('a job whose visits are over is either not started or left open', () => {
  const past = span('09:00', '11:00');
  for (const [status, visits, entries, expected] of [
    ['scheduled', [past], [], ['missedVisits']],
    ['scheduled', [past], [past], ['jobsLeftOpen']],
    ['in_progress', [past], [], ['jobsLeftOpen']],
    ['in_progress', [past], [span('09:00', null)], []],
    ['in_progress', [past, span('15:00', '16:00')], [past], []],
    ['in_progress', [], [past], []],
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
      [missedVisits, jobsLeftOpen]
        .filter(list => list(records).length)
        .map(list => list.name),
      expected,
    );
  }
});
