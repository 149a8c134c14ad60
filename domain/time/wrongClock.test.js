import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, toInstant} from '../calendar/calendar.js';
import {shiftsOf} from './wrongClock.js';

const ms = hours => Date.parse('2027-03-09') + hours * HOUR_MS;

// All in hours. `read` is what the app believed, and `fast` how far ahead the clock is now.
// Gives the times as corrected, with "?" on those in doubt.
const corrected = ({heard, read, now, fast, wasFast = 0}) =>
  shiftsOf(
    read.map(hour => ({
      at: toInstant(ms(hour)),
      offsetMs: -wasFast * HOUR_MS,
      notBefore: toInstant(ms(heard)),
    })),
    {ms: ms(now), offsetMs: -fast * HOUR_MS},
  )
    .map(
      ({shiftMs, inDoubt}, index) =>
        `${read[index] + shiftMs / HOUR_MS}${inDoubt ? '?' : ''}`,
    )
    .join(' ');

const CASES = [
  ['a right clock', {read: [9, 17], fast: 0}, '9 17'],
  ['an error that was known', {read: [9, 17], fast: 24, wasFast: 24}, '9 17'],
  ['a day ahead', {read: [33, 41], fast: 24}, '9 17'],
  ['a day behind', {read: [-15, -7], fast: -24}, '9 17'],
  ['put ahead in the shift', {read: [9, 41], fast: 24}, '9 17'],
  ['put back in the shift', {read: [9, -7], fast: -24}, '9 17'],
  ['put ahead after the shift', {read: [9, 17], fast: 24}, '9 17'],
  [
    'a known error, fixed in the shift',
    {read: [9, -7], fast: 0, wasFast: 24},
    '9 17',
  ],
  [
    'a known error, fixed after it',
    {read: [9, 17], fast: 0, wasFast: 24},
    '9 17',
  ],
  ['ahead, and fixed in the shift', {read: [33, 17], fast: 0}, '9? 17'],
  ['behind, and fixed in the shift', {read: [-15, 17], fast: 0}, '9? 17'],
  ['ahead, and fixed after it', {read: [33, 41], fast: 0}, '9? 17?'],
  ['two hours ahead, and fixed', {read: [11, 19], fast: 0}, '11 18?'],
  ['an hour ahead from some time', {read: [10, 18], fast: 1, now: 17}, '9? 17'],
  [
    'a day ahead in a long absence',
    {read: [33, 41], fast: 24, now: 60},
    '33? 41?',
  ],
  ["the server's clock put back", {read: [9, 17], fast: 24, now: -6}, '-15 -7'],
];

for (const [name, story, expected] of CASES) {
  test(`the times of a shift from 9 to 17: ${name}`, () =>
    assert.equal(corrected({heard: 8, now: 18, ...story}), expected));
}
