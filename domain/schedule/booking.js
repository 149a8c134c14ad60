// One booking, for several people, days and repeats, as ordinary visits.
import {addDays} from '../calendar.js';
import {firstRepeat, repeatsFrom, visitsOfSeries} from './repeats.js';
import {isWeekend, spanAt} from './wallTime.js';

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
// its own, so that one can be changed without the others.
export const planVisits = (booking, zone, newId) => {
  const {jobId, assigneeIds, notes, days, time, minutes, rule} = booking;
  const repeatsOn = (day, end) =>
    repeatsFrom(firstRepeat(rule, {day, time, minutes}), end);
  // Every day of a run repeats as often as its first, so no run is cut short.
  const count = rule && repeatsOn(days[0], rule).length;

  return assigneeIds.flatMap(assigneeId =>
    days.flatMap(day => {
      const visit = {jobId, assigneeId, notes};
      return rule
        ? visitsOfSeries(
            {...visit, seriesId: newId()},
            repeatsOn(day, {count}),
            zone,
          )
        : [{...visit, ...spanAt({day, time, minutes}, zone)}];
    }),
  );
};
