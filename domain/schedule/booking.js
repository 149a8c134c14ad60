// One booking, for several people, days and repeats, as ordinary visits.
import {addDays} from '../calendar/calendar.js';
import {
  firstRepeat,
  repeatsFrom,
  replaceInSeries,
  visitsOfSeries,
} from './repeats.js';
import {isWeekend, placeOf, spanAt} from './wallTime.js';

// The first day counts whatever it is.
export const daysInARow = (first, count, weekends) => {
  const days = [first];
  for (
    let day = addDays(first, 1);
    days.length < count;
    day = addDays(day, 1)
  ) {
    if (weekends || !isWeekend(day)) {
      days.push(day);
    }
  }
  return days;
};

// `rule` is `{unit, every, until or count}`. Each person and day is a series of
// its own, so that one can be changed without the others. `newId(part)` names a series.
export const planVisits = (booking, zone, newId) => {
  const {jobId, assigneeIds, notes, days, time, minutes, rule} = booking;
  const repeatsOn = (day, end) =>
    repeatsFrom(firstRepeat(rule, {day, time, minutes}), end);
  // Every day of a run repeats as often as its first, so no run is cut short.
  const count = rule && repeatsOn(days[0], rule).length;

  const runs = days.map(day =>
    rule
      ? visitsOfSeries({}, repeatsOn(day, {count}), zone)
      : [spanAt({day, time, minutes}, zone)],
  );
  return assigneeIds.flatMap(assigneeId =>
    runs.flatMap((run, index) => {
      const seriesId = rule ? newId(`${assigneeId}/${index}`) : undefined;
      return run.map(when => ({...when, jobId, assigneeId, notes, seriesId}));
    }),
  );
};

const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field]),
  );

// What it takes for the first of `visits` to match a booking, with the same changes
// carried to the rest, which follow it in its series. `change` has `[before, after]`
// pairs. `add` has copies for any further people, and the repeats of a new `rule`.
export const planEdit = (visits, booking, zone, newId) => {
  const [first] = visits;
  const {jobId, notes, days, time, minutes} = booking;
  const isOwn = id => id === first.assigneeId;
  const assigneeIds = [...booking.assigneeIds].sort(
    (a, b) => isOwn(b) - isOwn(a),
  );
  if (booking.rule) {
    const [own, ...add] = planVisits({...booking, assigneeIds}, zone, newId);
    return {change: [[first, {...first, ...own}]], add};
  }

  const [assigneeId, ...joining] = assigneeIds;
  const details = differences(first, {jobId, assigneeId, notes});
  const place = {day: days[0], time, minutes};
  const move = differences(placeOf(first, zone), place);
  let placed = visits;
  if (Object.keys(move).length) {
    placed =
      visits.length > 1
        ? replaceInSeries(visits, move, zone)
        : [{...first, ...spanAt(place, zone)}];
  }
  const edited = placed.map(visit => ({...visit, ...details}));
  return {
    change: edited.map((after, index) => [visits[index], after]),
    add: joining.flatMap(id => {
      const seriesId = visits.length > 1 ? newId(`${id}/joining`) : null;
      return edited.map(({id: _own, repeat, ...copy}) => ({
        ...copy,
        assigneeId: id,
        seriesId,
        repeat: seriesId && repeat,
      }));
    }),
  };
};
