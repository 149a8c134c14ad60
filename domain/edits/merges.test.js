import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {mergeRows} from './mergeRows.js';
import {mergeSets, mergeSpans, mergeText} from './merges.js';

// What stands when theirs wins, and when mine does.
const outcomes = (merge, base, theirs, mine) =>
  ['theirs', 'mine'].map(side => merge({base, theirs, mine}, side));

const assertJoined = (merge, base, theirs, mine, expected) =>
  assert.deepEqual(outcomes(merge, base, theirs, mine), [expected, expected]);

test('people added and taken off by either side all count', () => {
  assertJoined(mergeSets, [], ['ann'], ['bob'], ['ann', 'bob']);
  assertJoined(mergeSets, ['ann', 'bob'], ['ann'], ['bob', 'cy'], ['cy']);
  assertJoined(mergeSets, [], ['ann'], ['ann'], ['ann']);
});

test('words added at the end join a rewrite, once', () => {
  const [base, added] = ['Gate 1234', 'Gate 1234\nDog in yard'];
  const joined = 'Gate 9999\nDog in yard';
  assertJoined(mergeText, base, 'Gate 9999', added, joined);
  assertJoined(mergeText, base, added, 'Gate 9999', joined);
  assertJoined(mergeText, base, joined, added, joined);
  assertJoined(mergeText, base, 'Gate 9999', `${base}, dog`, 'Gate 9999, dog');
  assertJoined(
    mergeText,
    base,
    `${base} side`,
    added,
    `${base} side\nDog in yard`,
  );
});

test('a lengthened word, two rewrites and an emptied text do not join', () => {
  for (const [theirs, mine] of [
    ['No gate', 'Gate 12345'],
    ['No gate', 'Gate 1234.5'],
    ['No gate', 'Gate 9999'],
    ['', 'Gate 1234 side'],
  ]) {
    assert.deepEqual(outcomes(mergeText, 'Gate 1234', theirs, mine), [
      theirs,
      mine,
    ]);
  }
});

test('one may move a visit while the other lengthens it', () => {
  const span = (day, from, to) => ({
    startAt: `2027-03-${day}T${from}:00:00.000Z`,
    endAt: `2027-03-${day}T${to}:00:00.000Z`,
  });
  const base = span(16, 13, 14);
  assertJoined(
    mergeSpans,
    base,
    span(18, 15, 16),
    span(16, 13, 15),
    span(18, 15, 17),
  );
  const moves = [span(18, 13, 14), span(17, 13, 14)];
  assert.deepEqual(outcomes(mergeSpans, base, ...moves), moves);
});

const line = (description, unitPrice = '100.00') => ({
  description,
  qty: '1',
  unitPrice,
});
const [LABOR, PIPE, HEATER] = [
  line('Labour'),
  line('Pipe', '9.00'),
  line('Heater', '650.00'),
];

test('a line that one adds and a typo that the other mends both stand', () => {
  const mended = line('Labor');
  assertJoined(mergeRows, [LABOR], [LABOR, HEATER], [mended], [mended, HEATER]);
  assertJoined(mergeRows, [LABOR], [mended], [LABOR, HEATER], [mended, HEATER]);
  assertJoined(
    mergeRows,
    [LABOR, PIPE],
    [PIPE],
    [LABOR, line('Pipe', '8.00')],
    [line('Pipe', '8.00')],
  );
  assertJoined(
    mergeRows,
    [LABOR],
    [LABOR, PIPE],
    [LABOR, HEATER],
    [LABOR, PIPE, HEATER],
  );
  assertJoined(mergeRows, [LABOR], [LABOR, PIPE], [LABOR, PIPE], [LABOR, PIPE]);
});

test('changes to one line join value by value, and only a value that both changed is lost', () => {
  const [dearer, cheaper] = [line('Labour', '750.00'), line('Labour', '90.00')];
  assertJoined(
    mergeRows,
    [LABOR],
    [dearer],
    [line('Labor')],
    [line('Labor', '750.00')],
  );
  assert.deepEqual(outcomes(mergeRows, [LABOR], [dearer, PIPE], [cheaper]), [
    [dearer, PIPE],
    [cheaper, PIPE],
  ]);
  assert.deepEqual(
    outcomes(mergeRows, [LABOR, PIPE], [PIPE], [cheaper, PIPE]),
    [[PIPE], [cheaper, PIPE]],
  );
});

test('a new line is not taken for a rewrite of one that both removed', () => {
  const tap = line('Tap', '45.00');
  assertJoined(
    mergeRows,
    [LABOR, PIPE],
    [LABOR, HEATER],
    [LABOR],
    [LABOR, HEATER],
  );
  assertJoined(
    mergeRows,
    [LABOR, PIPE],
    [LABOR, HEATER],
    [LABOR, tap],
    [LABOR, HEATER, tap],
  );
});

test('whatever a side wrote stands when it wins, and a side that changed nothing changes nothing', () => {
  const lines = fc.array(
    fc.record(
      {
        description: fc.constantFrom('a', 'b', 'c', 'd'),
        qty: fc.constantFrom('1', '2'),
        unitPrice: fc.constantFrom('5.00', '6.00', '7.00'),
      },
      {noNullPrototype: true},
    ),
    {maxLength: 5},
  );
  const sorted = rows => rows.map(row => JSON.stringify(row)).sort();
  fc.assert(
    fc.property(lines, lines, lines, (base, theirs, mine) => {
      const sides = {base, theirs, mine};
      for (const side of ['theirs', 'mine']) {
        const standing = mergeRows(sides, side);
        for (const key of ['description', 'qty', 'unitPrice']) {
          const has = (rows, value) => rows.some(row => row[key] === value);
          const lost = sides[side].filter(
            row => !has(base, row[key]) && !has(standing, row[key]),
          );
          assert.deepEqual(lost, []);
        }
        assert.deepEqual(mergeRows({base, theirs, mine: base}, side), theirs);
        assert.deepEqual(
          sorted(mergeRows({base, theirs: base, mine}, side)),
          sorted(mine),
        );
      }
    }),
    {seed: 13, numRuns: 500},
  );
});
