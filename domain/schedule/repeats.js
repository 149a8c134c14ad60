// A series is ordinary visits that share a `seriesId`. Each carries `repeat`: the
// rule (`unit`, `every`, `monthDay`), its `turn` in the series, and the wall-clock
// place that the rule gives it (`day`, `time`, `minutes`). Moving one visit leaves
// its `repeat` alone, so the series goes on from the rule and not from the exception.
import moment from 'moment-timezone';
import {addDays, addMs, DAY_MS} from '../calendar/calendar.js';
import {placeOf, spanAt} from './wallTime.js';

const RUNNING_OUT_MS = 31 * DAY_MS;

const monthDayOf = day => Number(day.slice(8));

// A short month gets its last day, and the next month goes back to `monthDay`.
export const addMonths = (day, count, monthDay = monthDayOf(day)) => {
  const month = moment.utc(day).add(count, 'months');
  return month
    .date(Math.min(monthDay, month.daysInMonth()))
    .format('YYYY-MM-DD');
};

export const yearAfter = day => addMonths(day, 12);

export const firstRepeat = ({unit, every}, place) => ({
  unit,
  every,
  turn: 0,
  monthDay: monthDayOf(place.day),
  ...place,
});

const repeatAfter = (repeat, turns) => ({
  ...repeat,
  turn: repeat.turn + turns,
  day:
    repeat.unit === 'week'
      ? addDays(repeat.day, 7 * repeat.every * turns)
      : addMonths(repeat.day, repeat.every * turns, repeat.monthDay),
});

// `first` and those after it, up to a day or a count, and never past a year.
export const repeatsFrom = (first, {until, count = Infinity} = {}) => {
  const limit = yearAfter(first.day);
  const last = until && until < limit ? until : limit;
  const repeats = [];
  let next = first;
  while (next.day <= last && repeats.length < count) {
    repeats.push(next);
    next = repeatAfter(next, 1);
  }
  return repeats;
};

export const isRepeating = visit => Boolean(visit.seriesId && visit.repeat);

// The visit and the later ones of its series, in turn.
export const thisAndFollowing = (visit, visits) =>
  isRepeating(visit)
    ? visits
        .filter(
          each =>
            each.seriesId === visit.seriesId &&
            each.repeat?.turn >= visit.repeat.turn,
        )
        .sort((a, b) => a.repeat.turn - b.repeat.turn)
    : [visit];

// Carries a change of day, time or length (`change` has only what changed) from the
// first of `following` to the rest. What was not changed stays as each visit has it.
export const replaceInSeries = (following, change, zone) => {
  const [{repeat: first}] = following;
  const anchor = change.day && {
    ...first,
    day: change.day,
    monthDay: monthDayOf(change.day),
  };
  return following.map(visit => {
    const planned =
      anchor && repeatAfter(anchor, visit.repeat.turn - first.turn);
    const own = {...change, ...(planned && {day: planned.day})};
    return {
      ...visit,
      ...spanAt({...placeOf(visit, zone), ...own}, zone),
      repeat: {
        ...visit.repeat,
        ...own,
        ...(planned && {monthDay: planned.monthDay}),
      },
    };
  });
};

// The last visit of each series.
export const seriesEnds = visits => {
  const ends = new Map();
  for (const visit of visits.filter(isRepeating)) {
    if (!(ends.get(visit.seriesId)?.repeat.turn > visit.repeat.turn)) {
      ends.set(visit.seriesId, visit);
    }
  }
  return [...ends.values()];
};

export const isRunningOut = (last, now) =>
  last.startAt < addMs(now, RUNNING_OUT_MS);

// The first turn after a series' last visit that is not already in the past.
export const nextRepeat = (last, today) => {
  let next = repeatAfter(last.repeat, 1);
  while (next.day < today) {
    next = repeatAfter(next, 1);
  }
  return next;
};

export const visitsOfSeries = (model, repeats, zone) =>
  repeats.map(repeat => ({
    jobId: model.jobId,
    assigneeId: model.assigneeId,
    notes: model.notes,
    seriesId: model.seriesId,
    repeat,
    ...spanAt(repeat, zone),
  }));
