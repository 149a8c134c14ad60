// Changes to a booking. Each gives a plan, which is both previewed and saved:
// `add`, `remove`, and `change` as `[before, after]` pairs. booking.js says what a `context` is.
import isSame from 'fast-deep-equal';
import {addDays, daysBetween} from '../calendar/calendar.js';
import {repeated} from './booking.js';
import {goesOn, isRepeating, seriesIn} from './repeats.js';
import {daysLaidOut, workedDaysOf} from './runs.js';
import {repeatsMovedWith} from './seriesMoves.js';
import {placeOf, spanAt} from './wallTime.js';
import {
  bookingKeyOf,
  crewAt,
  crewChange,
  daysIn,
  inScope,
  startDayOf,
} from './wholeBooking.js';

const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field]),
  );

export const ending = last => [last, {...last, endsSeries: true}];

// A series that loses its tail on purpose, or had already ended, ends at what is left.
const endingsAfter = (remove, booking, isMeant) =>
  seriesIn(booking).flatMap(series => {
    const left = series.filter(visit => !remove.includes(visit));
    const isCut = left.length < series.length && (isMeant || !goesOn(series));
    return isCut && left.length && goesOn(left) ? [ending(left.at(-1))] : [];
  });

export const planRemoval = (visit, booking, scope, {zone}) => {
  const remove = inScope(visit, booking, scope, zone);
  const isMeant = (scope.reach ?? 'this') !== 'this';
  return {remove, change: endingsAfter(remove, booking, isMeant)};
};

const placed = (visit, move, zone) => {
  const place = placeOf(visit, zone);
  return Object.keys(differences(place, move)).length
    ? {...visit, ...spanAt({...place, ...move}, zone)}
    : visit;
};

// What was changed is carried to the rest. Their days keep their distance in working days.
const movedAsRun = (visits, {visit, booking, day, times}, context) => {
  const {zone} = context;
  const was = placeOf(visit, zone);
  const isWorked = workedDaysOf(booking, context);
  const laid =
    day !== was.day &&
    daysLaidOut(daysIn(visits, zone), was.day, day, isWorked);
  return visits.map(each => {
    const onto = laid && {day: laid.get(startDayOf(each, zone))};
    return placed(each, {...differences(was, times), ...onto}, zone);
  });
};

// The form becomes the rule, so the rest also take whatever sets this visit apart from its plan.
const movedAsSeries = (visits, {visit, booking, day, times}, {zone}) => {
  const was = placeOf(visit, zone);
  const planned = isRepeating(visit) ? visit.repeat : was;
  const carried = {...differences(was, times), ...differences(planned, times)};
  const rules =
    day !== planned.day && repeatsMovedWith(visit, booking, was.day, day);
  return visits.map(each => {
    const own = startDayOf(each, zone);
    const rule = rules && rules.get(each.id);
    const onto =
      own === was.day
        ? day
        : (rule?.day ??
          addDays(own, isRepeating(each) ? 0 : daysBetween(was.day, day)));
    return {
      ...placed(each, {...carried, day: onto}, zone),
      ...(isRepeating(each) && {repeat: {...each.repeat, ...carried, ...rule}}),
    };
  });
};

// A series that is handed over or given notes from some turn on keeps them when it is extended.
const withUsualFrom = pairs => {
  const isNew = ([before, after]) =>
    before.assigneeId !== after.assigneeId || before.notes !== after.notes;
  const changed = new Set(pairs.filter(isNew).map(([{seriesId}]) => seriesId));
  const firstTurns = new Map(
    seriesIn(pairs.map(([, after]) => after))
      .filter(([{seriesId}]) => changed.has(seriesId))
      .map(([{seriesId, repeat}]) => [seriesId, repeat.turn]),
  );
  return pairs.map(([before, after]) => {
    const usualFrom = firstTurns.get(after.seriesId);
    return usualFrom === undefined
      ? [before, after]
      : [before, {...after, repeat: {...after.repeat, usualFrom}}];
  });
};

// One of `models` for each day on which that person is not there yet.
const copiesFor = (assigneeId, models, present, asSeries, {zone, newId}) => {
  const theirs = present.filter(each => each.assigneeId === assigneeId);
  const taken = new Set(daysIn(theirs, zone));
  return models.flatMap(model => {
    const day = startDayOf(model, zone);
    if (taken.has(day)) {
      return [];
    }
    taken.add(day);
    const {jobId, startAt, endAt, notes, seriesId, repeat, endsSeries} = model;
    const series = asSeries &&
      isRepeating(model) && {
        seriesId: newId(`${assigneeId}/${seriesId}`),
        repeat,
        endsSeries,
      };
    return {jobId, assigneeId, startAt, endAt, notes, ...series};
  });
};

// Each visit becomes the first of a series.
const madeToRepeat = ({change, add}, {rule, time, minutes}, context) => {
  const firsts = [...change.map(([, after]) => after), ...add];
  const series = repeated(firsts, rule, {time, minutes}, context);
  return {
    change: change.map(([before, after], index) => [
      before,
      {...after, ...series[index].shift()},
    ]),
    add: series.flat(),
  };
};

// What it takes for `visit`, and the rest of `wanted`'s scope, to match the form.
export const planEdit = (visit, booking, wanted, context) => {
  const {zone} = context;
  const {jobId, notes, day, time, minutes, reach = 'this', crew} = wanted;
  const isWide = reach !== 'this';
  const {heirOf, leaving, joining} = crewChange(
    crewAt(visit, booking, wanted, zone),
    wanted.assigneeIds,
  );
  const visits = inScope(visit, booking, wanted, zone);
  const move = isWide && visits.some(isRepeating) ? movedAsSeries : movedAsRun;
  const target = {visit, booking, day, times: {time, minutes}};
  const heir = heirOf(visit.assigneeId);
  const personOf = ({assigneeId}) =>
    !crew && heir !== visit.assigneeId ? heir : heirOf(assigneeId);

  const remove = visits.filter(each => leaving.includes(each.assigneeId));
  const pairs = move(visits, target, context)
    .map((moved, index) => [
      visits[index],
      {
        ...moved,
        ...differences(visit, {jobId, notes}),
        assigneeId: personOf(moved),
      },
    ])
    .filter(([before]) => !remove.includes(before));
  const change = isWide ? withUsualFrom(pairs) : pairs;

  const edited = change.map(([, after]) => after);
  const isOwn = each => each.assigneeId === heir;
  const models = [...edited].sort((a, b) => isOwn(b) - isOwn(a));
  const present = [...edited, ...booking.filter(one => !visits.includes(one))];
  const add = joining.flatMap(id =>
    copiesFor(id, models, present, isWide, context),
  );

  const plan = wanted.rule
    ? madeToRepeat({change, add}, wanted, context)
    : {change, add};
  return {
    add: plan.add.map(each => ({...each, bookingKey: bookingKeyOf(visit)})),
    change: [
      ...plan.change.filter(([before, after]) => !isSame(before, after)),
      ...endingsAfter(remove, booking, isWide),
    ],
    remove,
  };
};

// Gives one person's visits to another, and moves none.
export const planHandOver = (visit, booking, {reach, assigneeId}, {zone}) => {
  const pairs = inScope(visit, booking, {reach}, zone).map(each => [
    each,
    {...each, assigneeId},
  ]);
  return {
    change: (reach === 'this' ? pairs : withUsualFrom(pairs)).filter(
      ([before, after]) => !isSame(before, after),
    ),
  };
};
