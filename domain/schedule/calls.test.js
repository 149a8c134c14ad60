import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEW_YORK, visitAt} from '../../testing/visits.js';
import {textAbout} from './appointments.js';
import {callsFor, callsToMake} from './calls.js';
import {onAnotherDay} from './moves.js';

const NOW = '2026-03-03T12:00:00.000Z';
const byId = records => new Map(records.map(record => [record.id, record]));
const jobs = byId([
  {id: 'a', title: 'Boiler', customerId: 'dana', status: 'scheduled'},
  {id: 'b', title: 'Drain', customerId: 'dana', status: 'scheduled'},
  {id: 'c', customerId: 'dana', siteId: 'flat', status: 'scheduled'},
]);
const sites = byId([{id: 'flat', contactPhone: '+12125550177'}]);
const visits = [
  ['09:00', 'a'],
  ['09:00', 'a'],
  ['08:00', 'c'],
  ['13:00', 'b'],
].map(([time, jobId], id) => visitAt(`2026-03-03 ${time}`, 60, {id, jobId}));
const movedTo = (day, from = visits) =>
  from.map(visit => [visit, onAnotherDay(visit, day, NEW_YORK)]);
const moved = movedTo('2026-03-04').map(([, after]) => after);

test('a call stays for each contact until it is done, or the visit is back, gone or over', () => {
  const calls = callsFor(movedTo('2026-03-04'), []);
  const listed = (current, now = NOW) =>
    callsToMake(calls, {visits: byId(current), jobs, sites}, now).map(
      entry => `${entry.id} ${entry.visits.length}`,
    );
  assert.deepEqual(listed(moved), ['flat 1', 'dana 3']);
  assert.deepEqual(listed(moved.slice(0, 2)), ['dana 2']);
  assert.deepEqual(listed(visits), []);
  assert.deepEqual(listed(moved, '2026-03-05T00:00:00.000Z'), []);
});

test('a second move adds a call only for those who were told of the first', () => {
  const [first, ...rest] = callsFor(movedTo('2026-03-04'), []);
  assert.deepEqual(
    callsFor(movedTo('2026-03-05', moved), [{...first, done: true}, ...rest]),
    [{visitId: 0, wasAt: moved[0].startAt}],
  );
});

test('a text gives a crew’s visit once', () => {
  const business = {name: 'Pipes Inc.', timeZone: NEW_YORK};
  assert.equal(
    textAbout('moved', moved.slice(0, 2), {
      jobs,
      business,
      sender: 'Ann',
      now: NOW,
    }),
    'Hello, this is Ann from Pipes Inc. We have had to move your visit for Boiler. It is now Wed, Mar 4, 9:00 - 10:00 AM. Let us know if that does not suit.',
  );
});
