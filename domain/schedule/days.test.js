import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {NEW_YORK, visitAt} from '../../testing/visits.js';
import {changesSince, glanceAt} from './changes.js';
import {
  isOnSchedule,
  isUnstaffed,
  piecesByDay,
  placeInRun,
  sideBySide,
} from './days.js';
import {clashesOf, overlappingIds, overlapsWith} from './overlaps.js';
import {jobsToBook} from './toBook.js';
import {hoursOf, minuteOn, timeOfMinute} from './wallTime.js';
import {
  briefTitle,
  pastDayHint,
  personTag,
  pieceTimesText,
  shortTimeText,
  timesText,
  weekText,
} from './wording.js';

const drawn = (visit, first, count) =>
  [...piecesByDay([visit], first, count, NEW_YORK).values()].flat();

const crowdedDay = fc
  .array(
    fc.tuple(
      fc.nat(95),
      fc.integer({min: 1, max: 20}),
      fc.constantFrom('ann', 'bob'),
    ),
    {maxLength: 15},
  )
  .map(rows =>
    rows.map(([step, steps, assigneeId]) =>
      visitAt(`2026-03-03 ${timeOfMinute(step * 15)}`, steps * 15, {
        assigneeId,
      }),
    ),
  );
const onCrowdedDays = check =>
  fc.assert(fc.property(crowdedDay, check), {seed: 3});

test('a visit from 23:00 to 01:00 is on both days', () => {
  const night = visitAt('2026-03-03 23:00', 120);
  const pieces = drawn(night, '2026-03-02', 7);
  assert.deepEqual(
    pieces.map(({day, from, to}) => [day, from, to]),
    [
      ['2026-03-03', 1380, 1440],
      ['2026-03-04', 0, 60],
    ],
  );
  assert.deepEqual(pieces.map(shortTimeText), ['11 PM', 'to 1 AM']);
  assert.equal(timesText(night, NEW_YORK), '11:00 PM – Wed 1:00 AM');
});

test('a visit at 21:00 in New York is on its local day alone, even when it ends at midnight', () => {
  const evening = visitAt('2026-03-03 21:00', 180);
  assert.equal(evening.startAt, '2026-03-04T02:00:00.000Z');
  assert.deepEqual(
    drawn(evening, '2026-03-02', 7).map(({day, to}) => [day, to]),
    [['2026-03-03', 1440]],
  );
});

test('booked hours are elapsed time when the clocks change', () => {
  const hoursFrom = day => hoursOf(drawn(visitAt(`${day} 22:00`, 480), day, 2));
  assert.deepEqual(['2026-03-07', '2026-10-31'].map(hoursFrom), [7, 9]);
});

test('a piece has its visit’s wall-clock times, also when the clocks change', () =>
  fc.assert(
    fc.property(
      fc.constantFrom('2026-03-03', '2026-03-08', '2026-11-01'),
      fc.nat(1439),
      fc.integer({min: 1, max: 600}),
      (day, minute, minutes) => {
        const visit = visitAt(`${day} ${timeOfMinute(minute)}`, minutes);
        const pieces = drawn(visit, day, 2);
        assert.equal(pieces[0].from, minuteOn(day, visit.startAt, NEW_YORK));
        for (const piece of pieces) {
          assert.equal(
            pieceTimesText(piece, NEW_YORK),
            timesText(visit, NEW_YORK),
          );
        }
      },
    ),
  ));

test('visits drawn side by side never cover each other or leave the day', () =>
  onCrowdedDays(visits => {
    const laid = sideBySide(
      piecesByDay(visits, '2026-03-03', 1, NEW_YORK).get('2026-03-03'),
    );
    assert.equal(laid.length, visits.length);
    for (const a of laid) {
      assert.ok(a.lane < a.lanes && a.bottom <= 1440);
      const beside = laid.filter(
        b => b !== a && a.top < b.bottom && b.top < a.bottom,
      );
      assert.ok(beside.every(b => b.lane !== a.lane && b.lanes === a.lanes));
      assert.ok(beside.length || a.lanes === 1);
    }
  }));

test('the quick overlap pass agrees with comparing every pair', () =>
  onCrowdedDays(visits => {
    const slow = visits.filter(visit => overlapsWith(visit, visits).length);
    assert.deepEqual(overlappingIds(visits), new Set(slow.map(({id}) => id)));
  }));

test('back to back, another person and a place being left are no clash', () => {
  const nine = visitAt('2026-03-03 09:00');
  const ten = visitAt('2026-03-03 10:00');
  const all = [nine, ten, visitAt('2026-03-03 09:00', 60, {assigneeId: 'bob'})];
  assert.equal(overlappingIds(all).size, 0);
  const moved = visitAt('2026-03-03 09:30', 60, {id: nine.id});
  assert.deepEqual(clashesOf([moved], all), [{visit: moved, other: ten}]);
});

test('a cancelled or missing job takes its visits off the schedule', () => {
  const jobs = new Map([
    ['a', {status: 'completed'}],
    ['b', {status: 'cancelled'}],
  ]);
  assert.deepEqual(
    ['a', 'b', 'c'].map(jobId => isOnSchedule({jobId}, jobs)),
    [true, false, false],
  );
});

test('days in a row are counted across a weekend, and not across a gap', () => {
  const visits = ['05', '06', '09', '12'].map(day =>
    visitAt(`2026-03-${day} 08:00`),
  );
  assert.deepEqual(placeInRun(visits[1], visits, NEW_YORK), {
    number: 2,
    total: 3,
  });
  assert.equal(placeInRun(visits[3], visits, NEW_YORK), null);
});

test('the tray has open jobs with nothing to come, longest wait first', () => {
  const job = (id, status) => ({
    id,
    status,
    createdAt: '2026-03-01T12:00:00.000Z',
  });
  const visits = {
    stalled: [visitAt('2026-02-20 09:00')],
    underWay: [visitAt('2026-03-03 09:00', 240)],
  };
  const waiting = jobsToBook(
    [
      job('lead', 'lead'),
      job('stalled', 'in_progress'),
      job('underWay', 'scheduled'),
      job('done', 'completed'),
    ],
    id => visits[id] ?? [],
    '2026-03-03T16:00:00.000Z',
  );
  assert.deepEqual(
    waiting.map(({id, days}) => [id, days]),
    [
      ['stalled', 11],
      ['lead', 2],
    ],
  );
});

test('a technician is told what is new, moved, changed and removed, soonest first, but not of the past', () => {
  const glance = (when, notes = '') =>
    glanceAt(visitAt(when, 60, {notes}), {id: 'job', address: '1 Elm'});
  const usual = glance('2026-03-04 09:00');
  const changes = changesSince(
    {
      same: usual,
      moved: usual,
      noted: usual,
      gone: usual,
      old: glance('2026-03-02 09:00'),
    },
    {
      same: usual,
      moved: glance('2026-03-04 10:00'),
      noted: glance('2026-03-04 09:00', 'Dog'),
      added: glance('2026-03-04 09:00', 'Ladder'),
    },
    '2026-03-03T16:00:00.000Z',
  );
  assert.deepEqual(
    changes.map(({id, label}) => `${id} ${label}`),
    ['noted Changed', 'gone Removed', 'added New', 'moved Moved'],
  );
});

test('a week names its second month, and its year when that is another', () => {
  assert.deepEqual(
    ['2026-03-02', '2026-03-30', '2026-12-28'].map(monday =>
      weekText(monday, '2026-03-03'),
    ),
    ['Mar 2 – 8', 'Mar 30 – Apr 5', 'Dec 28 – Jan 3, 2027'],
  );
});

test('people who share initials are told apart by name', () => {
  const team = [
    ['Ann Lee', 'AL'],
    ['John Smith', 'JS'],
    ['Jane Smith', 'JS'],
    ['Mike Roy', 'MR'],
    ['mike Ruiz', 'MR'],
  ].map(([name, initials], id) => ({
    id,
    name,
    initials,
    shortName: name.split(' ')[0],
  }));
  assert.deepEqual(
    team.map(person => personTag(person, team)),
    ['AL', 'John', 'Jane', 'Roy', 'Ruiz'],
  );
});

test('a long title is cut short, and a past day is pointed out', () => {
  assert.deepEqual(
    ['Sump pump', 'Replace both water heaters in the basement'].map(briefTitle),
    ['Sump pump', 'Replace both water heaters…'],
  );
  assert.deepEqual(
    ['2026-03-02', '2026-03-03', ''].map(day => pastDayHint(day, '2026-03-03')),
    ['This day has passed.', false, false],
  );
});

test('a visit has nobody to go once its person has left, until it is over', () => {
  const visit = visitAt('2026-03-03 09:00');
  assert.equal(isUnstaffed(visit, {status: 'removed'}, visit.startAt), true);
  assert.equal(isUnstaffed(visit, {status: 'removed'}, visit.endAt), false);
  assert.equal(isUnstaffed(visit, {status: 'invited'}, visit.startAt), false);
});
