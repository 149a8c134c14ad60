import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addDays,
  dayOf,
  HOUR_MS,
  instantAt,
  msBetween,
  spanOfDays,
  startOfWeek,
  timeOf,
} from './calendar.js';

const NEW_YORK = 'America/New_York';

test("a day is the business's own, not UTC's", () => {
  assert.equal(dayOf('2026-03-02T02:00:00.000Z', NEW_YORK), '2026-03-01');
  assert.equal(timeOf('2026-03-02T02:00:00.000Z', NEW_YORK), '21:00');
  assert.equal(
    dayOf('2026-03-01T12:00:00.000Z', 'Pacific/Auckland'),
    '2026-03-02',
  );
});

test('a day on which the clocks change has 23 or 25 hours', () => {
  const hoursIn = (day, zone) => {
    const {start, end} = spanOfDays(day, day, zone);
    return msBetween(start, end) / HOUR_MS;
  };
  assert.equal(hoursIn('2026-03-08', NEW_YORK), 23);
  assert.equal(hoursIn('2026-11-01', NEW_YORK), 25);
  // Here the clocks skip midnight itself.
  assert.equal(hoursIn('2026-09-06', 'America/Santiago'), 23);
});

test('a wall-clock time that is skipped lands just after the gap', () => {
  assert.equal(
    timeOf(instantAt('2026-03-08', '02:30', NEW_YORK), NEW_YORK),
    '03:30',
  );
});

test('days add across months and leap years, and weeks start on Monday', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  assert.equal(startOfWeek('2026-03-08', 'monday'), '2026-03-02');
  assert.equal(startOfWeek('2026-03-09', 'monday'), '2026-03-09');
});
