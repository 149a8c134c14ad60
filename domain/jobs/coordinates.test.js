import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatPin, readPin} from './coordinates.js';

test('a pin is read as people type or paste it', () => {
  for (const typed of [
    '40.7128, -74.006',
    ' (40.7128,−74.006) ',
    '40,7128; -74,006',
    '40,7128, -74,006',
    '40.7128° n 74.006° w',
    '40°42′46.08″N 74°0′21.6″W',
    'geo:40.7128,-74.006',
    'https://maps.example/?ll=40.7128%2C-74.006',
    'https://maps.example/place/x/@41.1,-73.2,17z/data=!3d40.7128!4d-74.006',
  ]) {
    assert.equal(formatPin(readPin(typed)), '40.7128, -74.006', typed);
  }
});

test('a pin is never guessed', () => {
  for (const typed of [
    '',
    '12 Alder Ct',
    '40.7128',
    '40,7128',
    '91, 10',
    '10, 181',
    '40°61′N 74°W',
    'geo:0,0?q=12+Alder+Ct',
  ]) {
    assert.equal(readPin(typed), null, typed);
  }
});
