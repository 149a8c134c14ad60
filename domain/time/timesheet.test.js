import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  durationText,
  exactDurationText,
  jobSheetOf,
  stopwatchText,
  weekSheetOf,
} from './timesheet.js';

const ZONE = 'America/New_York';
const NOW = '2026-11-02T06:30:00.000Z';

const byDay = days => days.map(({id, minutes}) => [id, durationText(minutes)]);

test('a night on which the clocks go back has 9 hours, split at midnight', () => {
  const night = {
    startAt: '2026-11-01T02:00:00.000Z',
    endAt: '2026-11-01T11:00:00.000Z',
  };
  assert.deepEqual(byDay(weekSheetOf([night], '2026-10-26', ZONE, NOW)), [
    ['2026-11-01', '7 h 00 min'],
    ['2026-10-31', '2 h 00 min'],
  ]);
  assert.deepEqual(byDay(jobSheetOf([night], ZONE, NOW)), [
    ['2026-10-31', '9 h 00 min'],
  ]);
});

test('a running clock counts up to now, in each week that it touches', () => {
  const running = [{startAt: '2026-11-02T04:15:00.000Z', endAt: null}];
  assert.deepEqual(
    ['2026-10-26', '2026-11-02', '2026-11-09'].map(week =>
      byDay(weekSheetOf(running, week, ZONE, NOW)),
    ),
    [[['2026-11-01', '45 min']], [['2026-11-02', '1 h 30 min']], []],
  );
});

test('an exact length shows its seconds', () => {
  assert.deepEqual([5549000, 3599700].map(exactDurationText), [
    '1 h 32 min 29 s',
    '1 h 00 min',
  ]);
});

test('the stopwatch goes past a day, and never below zero', () => {
  assert.deepEqual([-900, 5048000, 90061000].map(stopwatchText), [
    '0:00:00',
    '1:24:08',
    '25:01:01',
  ]);
});
