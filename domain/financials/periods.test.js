import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '../calendar/calendar.js';
import {ageBandOf} from './forward.js';
import {lastMonthToSameDay} from './periods.js';

test('last month runs to the same day, or to its own end', () => {
  for (const [today, from, to] of [
    ['2027-01-01', '2026-12-01', '2026-12-01'],
    ['2027-03-09', '2027-02-01', '2027-02-09'],
    ['2027-03-31', '2027-02-01', '2027-02-28'],
    ['2028-03-30', '2028-02-01', '2028-02-29'],
  ]) {
    assert.deepEqual(lastMonthToSameDay(today), {from, to});
  }
});

test('an invoice changes band after 0, 30 and 60 days', () => {
  const due = '2027-02-20';
  assert.deepEqual(
    [0, 1, 30, 31, 60, 61].map(days => ageBandOf(due, addDays(due, days))),
    ['notDue', 'to30', 'to30', 'to60', 'to60', 'over60'],
  );
});
