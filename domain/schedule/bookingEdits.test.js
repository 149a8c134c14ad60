import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  afterPlan,
  booked,
  datesOf,
  linesOf,
  planContext,
} from '../../testing/bookings.js';
import {NEW_YORK, visitAt} from '../../testing/visits.js';
import {planEdit, planHandOver, planRemoval} from './bookingEdits.js';
import {changesByJob, changesSince, glanceAt} from './changes.js';
import {placeInRun} from './days.js';
import {planExtension, planMoreDays, seriesGoingOn} from './extending.js';
import {previewOf} from './preview.js';
import {planPush, restPushedBack} from './runs.js';
import {jobsToBook, seriesToExtend} from './toBook.js';
import {placeOf} from './wallTime.js';
import {bookingWith, crewAt, peopleIn} from './wholeBooking.js';

const context = planContext();
const CREW = ['ann', 'bob'];
const FOLLOWING = {reach: 'following'};
const weeks = (every, count) => ({unit: 'week', every, count});

const on = (visits, date, who) =>
  visits.find(visit => {
    const [line] = linesOf([visit]);
    return line.startsWith(date) && line.endsWith(who ?? '');
  });

// As the form does: it opens with the visit's own values.
const edit = (visits, date, wanted, who) => {
  const visit = on(visits, date, who);
  const assigneeIds = crewAt(visit, visits, wanted, NEW_YORK);
  const form = {...visit, ...placeOf(visit, NEW_YORK), assigneeIds, ...wanted};
  return afterPlan(visits, planEdit(visit, visits, form, context));
};
const remove = (visits, date, scope, who) =>
  afterPlan(visits, planRemoval(on(visits, date, who), visits, scope, context));
const extension = (visits, wanted) => {
  const going = seriesGoingOn(visits, '2026-03-01');
  return planExtension(
    going,
    {assigneeIds: peopleIn(going), count: 1, ...wanted},
    context,
  );
};
const dates = visits => datesOf(visits).join(' ');
const offered = (visits, now, status = 'scheduled') =>
  seriesToExtend([{id: 'job', status}], () => visits, `${now}T12:00:00.000Z`)
    .length;

test('"this and the following" from a moved visit gives the rest what the form shows', () => {
  const series = booked({day: '2026-03-04', rule: weeks(2, 3)});
  const moved = edit(series, '03-18', {day: '2026-03-19', time: '14:00'});
  const endingAt = end => [
    '03-04 09:00-10:00 ann',
    `03-19 14:00-${end} ann`,
    `04-02 14:00-${end} ann`,
  ];
  const longer = edit(moved, '03-19', {...FOLLOWING, minutes: 120});
  assert.deepEqual(linesOf(longer), endingAt('16:00'));
  assert.deepEqual(linesOf(edit(moved, '03-19', FOLLOWING)), endingAt('15:00'));
  assert.deepEqual(linesOf(extension(longer).add), ['04-16 14:00-16:00 ann']);
});

test('a note for the following moves nothing, and a skipped turn stays skipped', () => {
  const series = remove(
    booked({day: '2026-03-03', rule: weeks(1, 4)}),
    '03-17',
    {},
  );
  const moved = edit(series, '03-24', {day: '2026-03-25'});
  const noted = edit(moved, '03-10', {...FOLLOWING, notes: 'Key'});
  assert.equal(dates(noted), '03-03 03-10 03-25');
  assert.equal(extension(noted).add[0].notes, 'Key');
  assert.equal(
    dates(edit(moved, '03-10', {...FOLLOWING, day: '2026-03-12'})),
    '03-03 03-12 03-26',
  );
});

test('"following" goes by date, for a visit postponed past the next', () => {
  const series = booked({day: '2026-03-05', rule: weeks(2, 3)});
  const postponed = edit(series, '03-05', {day: '2026-03-22'});
  assert.equal(dates(remove(postponed, '03-22', FOLLOWING)), '03-19');
  assert.equal(dates(remove(postponed, '03-19', FOLLOWING)), '');
  assert.equal(dates(edit(postponed, '03-22', FOLLOWING)), '03-19 03-22 04-05');
});

test('a monthly series by weekday moves to another, before and after the visit', () => {
  const series = booked({
    day: '2026-01-13',
    rule: {unit: 'month', every: 1, nth: 2, count: 3},
  });
  assert.equal(
    dates(edit(series, '02-10', {reach: 'all', day: '2026-02-19'})),
    '01-15 02-19 03-19',
  );
});

test('a series is extended for its own person, who can be changed, and clashes are named', () => {
  const series = booked({day: '2026-03-03', rule: weeks(1, 4)});
  const covered = edit(series, '03-24', {
    assigneeIds: ['bob'],
    notes: 'Covering',
    day: '2026-03-25',
  });
  const plan = extension(covered);
  assert.deepEqual(linesOf(plan.add), ['03-31 09:00-10:00 ann']);
  assert.equal(plan.add[0].notes, '');
  const other = visitAt('2026-03-31 09:30');
  assert.equal(
    previewOf(plan, [...covered, other], () => []).clashes[0].other,
    other,
  );

  const forCy = afterPlan(covered, extension(covered, {assigneeIds: ['cy']}));
  assert.deepEqual(linesOf(extension(forCy).add), ['04-07 09:00-10:00 cy']);
  const handed = planHandOver(
    series[3],
    series,
    {...FOLLOWING, assigneeId: 'bob'},
    context,
  );
  assert.deepEqual(peopleIn(extension(afterPlan(series, handed)).add), ['bob']);
});

test('a crew’s series changes and ends for one person or for all', () => {
  const series = booked({
    day: '2026-03-03',
    assigneeIds: CREW,
    rule: weeks(1, 3),
  });
  const atOne = crew =>
    linesOf(
      edit(series, '03-10', {...FOLLOWING, crew, time: '13:00'}, 'ann'),
    ).filter(line => line.includes('13:00'));
  assert.deepEqual(atOne(false), [
    '03-10 13:00-14:00 ann',
    '03-17 13:00-14:00 ann',
  ]);
  assert.equal(atOne(true).length, 4);
  assert.equal(
    dates(remove(series, '03-10', {...FOLLOWING, crew: true})),
    '03-03',
  );
  const withoutBob = remove(series, '03-10', FOLLOWING, 'bob');
  assert.deepEqual(linesOf(extension(withoutBob).add), [
    '03-24 09:00-10:00 ann',
  ]);
});

test('people join, leave and take over the rest of a booking', () => {
  const run = booked({day: '2026-03-02', dayCount: 2, assigneeIds: CREW});
  const lastDay = assigneeIds =>
    linesOf(edit(run, '03-03', {...FOLLOWING, crew: true, assigneeIds}))
      .slice(2)
      .map(line => line.slice(18));
  assert.deepEqual(lastDay(['bob']), ['bob']);
  assert.deepEqual(lastDay(['cy', 'bob']), ['bob', 'cy']);
  assert.deepEqual(lastDay([...CREW, 'cy']), [...CREW, 'cy']);
  const joined = edit(run, '03-02', {assigneeIds: ['ann', 'bob', 'cy']}, 'ann');
  assert.equal(bookingWith(joined[0], joined).length, 5);
});

test('a day of a ten-day job is still one of ten when it is moved or handed over', () => {
  const run = booked({day: '2026-03-02', dayCount: 10, assigneeIds: CREW});
  const placeIn = (visits, date, who) =>
    Object.values(placeInRun(on(visits, date, who), visits, NEW_YORK));
  const moved = edit(run, '03-04', {day: '2026-03-18'}, 'ann');
  assert.deepEqual(placeIn(moved, '03-03', 'ann'), [2, 10]);
  assert.deepEqual(placeIn(moved, '03-18', 'ann'), [10, 10]);
  assert.deepEqual(placeIn(moved, '03-05', 'bob'), [4, 10]);
  const handed = edit(run, '03-04', {assigneeIds: ['cy']}, 'ann');
  assert.deepEqual(placeIn(handed, '03-04', 'cy'), [3, 10]);
});

test('a booking that overlaps itself is warned of', () => {
  const add = booked({day: '2026-03-02', dayCount: 10, rule: weeks(1, 2)});
  const {clashes} = previewOf({add}, [], () => []);
  assert.equal(
    dates(clashes.map(({visit}) => visit)),
    '03-09 03-10 03-11 03-12 03-13',
  );
});

test('rain pushes the rest of a job over weekends and closed days, and days are added the same way', () => {
  const closed = planContext(NEW_YORK, [
    {memberId: null, firstDay: '2026-03-10', lastDay: '2026-03-10'},
  ]);
  const run = booked({day: '2026-03-04', dayCount: 4});
  const pushed = afterPlan(
    run,
    planPush(run.slice(1), run, '2026-03-06', closed),
  );
  assert.equal(dates(pushed), '03-04 03-06 03-09 03-11');
  const rest = restPushedBack([run[1]], () => run, '2026-03-06', closed);
  assert.equal(dates(rest.map(([, after]) => after)), '03-09 03-11');
  assert.equal(
    dates(planMoreDays(run, {assigneeIds: ['ann'], dayCount: 2}, closed).add),
    '03-11 03-12',
  );

  const through = booked({
    day: '2026-03-06',
    days: ['2026-03-06', '2026-03-07', '2026-03-08'],
  });
  assert.equal(
    dates(
      afterPlan(through, planPush(through, through, '2026-03-07', context)),
    ),
    '03-07 03-08 03-09',
  );
});

test('a series that was ended on purpose is not offered again', () => {
  const series = booked({
    day: '2026-03-03',
    assigneeIds: CREW,
    rule: weeks(1, 4),
  });
  assert.equal(offered(series, '2026-03-03'), 1);
  assert.equal(offered(series, '2026-01-01'), 0);
  assert.equal(offered(series, '2026-03-03', 'completed'), 0);
  assert.equal(offered(remove(series, '03-24', {crew: true}), '2026-03-03'), 1);
  const ended = remove(series, '03-17', {...FOLLOWING, crew: true});
  assert.equal(offered(ended, '2026-03-03'), 0);
  assert.equal(offered(remove(ended, '03-10', {crew: true}), '2026-03-03'), 0);
  assert.equal(offered(afterPlan(ended, extension(ended)), '2026-03-03'), 1);
});

test('a yearly service is out of the tray until it is due, and stays there when overdue', () => {
  const service = booked({
    day: '2026-03-03',
    rule: {unit: 'month', every: 12, count: 1},
  });
  const job = {id: 'job', status: 'in_progress'};
  assert.deepEqual(
    jobsToBook([job], () => service, '2026-06-01T12:00:00.000Z'),
    [],
  );
  assert.deepEqual(
    ['2026-03-03', '2027-01-15', '2027-02-05', '2027-04-20'].map(now =>
      offered(service, now, 'completed'),
    ),
    [0, 0, 1, 1],
  );
  assert.equal(offered(service, '2027-02-05', 'cancelled'), 0);
  assert.equal(seriesGoingOn(service, '2027-04-20')[0].next.day, '2027-03-03');
  const renewed = afterPlan(service, extension(service, {jobId: 'next'}));
  assert.deepEqual(
    renewed.map(({jobId, endsSeries}) => [jobId, !!endsSeries]),
    [
      ['job', true],
      ['next', false],
    ],
  );
});

test('visits of 0.1.0 are one booking if one write made them, or their series joins them', () => {
  const old = (date, createdAt, seriesId) =>
    visitAt(`2026-${date} 09:00`, 60, {createdAt, seriesId});
  const visits = [
    old('03-02', 'first write', 'ann’s'),
    old('03-03', 'first write', 'bob’s'),
    old('03-09', 'extension', 'ann’s'),
    old('03-04', 'another write'),
  ];
  assert.equal(dates(bookingWith(visits[1], visits)), '03-02 03-03 03-09');
  assert.equal(dates(bookingWith(visits[3], visits)), '03-04');
});

test('a visit that is replaced by one just like it is no change to its technician', () => {
  const glances = visits =>
    Object.fromEntries(
      visits.map(each => [each.id, glanceAt(each, {id: 'job'})]),
    );
  const [before, again] = [2, 3].map(dayCount =>
    glances(booked({day: '2026-03-02', dayCount})),
  );
  const changes = changesByJob(changesSince(before, again, '2026-03-01'));
  assert.deepEqual(
    changes.map(({label, ids}) => [label, ids.length]),
    [['New', 1]],
  );
});
