// A new booking, for several people, days and repeats, as ordinary visits.
//
// Planning takes a `context`: the `zone`, `isWorkingDay(day)`, and `newId(part)` to name a series.
import {firstDaysOf, repeatsFrom} from './recurrence.js';
import {firstRepeat, visitsOfSeries} from './repeats.js';
import {placeOf, spanAt} from './wallTime.js';
import {daysIn} from './wholeBooking.js';
import {nextWorkingDay} from './workingWeek.js';

// The first day counts whatever it is.
export const daysInARow = (first, count, isWorkingDay) => {
  const days = [first];
  while (days.length < count) {
    days.push(nextWorkingDay(days.at(-1), isWorkingDay));
  }
  return days;
};

// For each of `visits`, itself and its repeats. `rule` is `{unit, every, until or count}`
// with any `nth` or `weekdays`. `times` are the planned `time` and `minutes`.
export const repeated = (visits, rule, times, {zone, newId}) => {
  const repeatsOn = (day, end) =>
    repeatsFrom(firstRepeat(rule, {...times, day}), end);
  // Every day of a run repeats as often as its first, so no run is cut short.
  const [firstDay, secondDay] = daysIn(visits, zone);
  const end = secondDay ? {count: repeatsOn(firstDay, rule).length} : rule;
  return visits.map(visit =>
    firstDaysOf(rule, placeOf(visit, zone).day).flatMap(day =>
      visitsOfSeries(
        {...visit, seriesId: newId(`${visit.assigneeId}/${day}`)},
        repeatsOn(day, end),
        zone,
      ),
    ),
  );
};

export const planVisits = (wanted, context) => {
  const {jobId, assigneeIds, notes, days, time, minutes, rule} = wanted;
  const visits = assigneeIds.flatMap(assigneeId =>
    days.map(day => ({
      jobId,
      assigneeId,
      notes,
      ...spanAt({day, time, minutes}, context.zone),
    })),
  );
  return rule
    ? repeated(visits, rule, {time, minutes}, context).flat()
    : visits;
};
