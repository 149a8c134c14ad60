import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mostUrgentFirst, urgencyOf} from './urgency.js';

const WHEN = {today: '2027-03-09', zone: 'America/New_York'};

test('money doubles in weight after a week, and an instant counts from its local day', () => {
  assert.deepEqual(
    urgencyOf(
      [
        {day: '2027-03-09', amount: '100.00'},
        {day: '2027-03-03T02:00:00.000Z', stake: '50.00'},
        {day: '2027-04-01'},
      ],
      WHEN,
    ),
    {days: 7, weight: 200},
  );
});

test('what cannot wait is first, then earned money by its size and age, and last what is only hoped for', () => {
  const items = [
    ['large lead', 'hoped', {day: '2027-01-01', stake: '90000.00'}],
    ['new shift', undefined, {day: '2027-03-08'}],
    ['old shift', undefined, {day: '2026-11-01'}],
    ['finished today', undefined, {day: '2027-03-09', amount: '2000.00'}],
    ['long overdue', undefined, {day: '2027-01-09', amount: '400.00'}],
    ['call', 'now', {}],
  ].map(([key, tier, row]) => ({key, tier, ...urgencyOf([row], WHEN)}));
  assert.deepEqual(
    mostUrgentFirst(items).map(({key}) => key),
    [
      'call',
      'long overdue',
      'finished today',
      'old shift',
      'new shift',
      'large lead',
    ],
  );
});
