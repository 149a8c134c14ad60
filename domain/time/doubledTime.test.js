import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMs, HOUR_MS} from '../calendar/calendar.js';
import {doubledAmong, overlapsOf} from './doubledTime.js';

const entry = (id, start, end, memberId = 'sam') => ({
  id,
  memberId,
  startAt: `2026-11-02T${start}.000Z`,
  endAt: end && `2026-11-02T${end}.000Z`,
});

const pairsIn = (...entries) =>
  [...doubledAmong(entries)].map(([id, other]) => id + other.id).sort();

test("an entry doubles the same person's time from a minute of overlap", () => {
  const others = [
    entry('tapped', '01:00:00', '02:00:40'),
    entry('kims', '02:00:00', '04:00:00', 'kim'),
    entry('running', '05:00:00', null),
  ];
  assert.deepEqual(
    [
      entry('new', '02:00:00', '05:00:00'),
      entry('tapped', '00:30:00', '02:00:00'),
      entry('new', '01:59:00', '03:00:00'),
      entry('new', '05:30:00', '06:00:00'),
    ].map(each => overlapsOf(each, others)[0]?.id),
    [undefined, undefined, 'tapped', 'running'],
  );
});

test('an overlap is accepted on either entry, and only as far as it was seen', () => {
  const a = entry('a', '09:00:00', '16:00:00');
  const b = entry('b', '10:00:00', '11:00:00');
  const c = entry('c', '12:00:00', '13:00:00');
  const next = entry('d', '16:00:00', null);
  assert.deepEqual(pairsIn(next, c, b, a), ['ab', 'ba', 'ca']);

  const accepted = {...b, acceptedOverlaps: overlapsOf(b, [a])};
  assert.deepEqual(pairsIn(a, accepted, c), ['ac', 'ca']);
  assert.deepEqual(
    pairsIn({...a, endAt: addMs(b.startAt, HOUR_MS / 2)}, accepted),
    [],
  );
  assert.deepEqual(pairsIn(a, {...accepted, endAt: c.endAt}), ['ab', 'ba']);
});
