// Adds to the end of a booking: more repeats of its series, or more days of its run.
import {addDays, daysBetween} from '../calendar/calendar.js';
import {daysInARow} from './booking.js';
import {ending} from './bookingEdits.js';
import {onAnotherDay} from './moves.js';
import {nextRepeat, repeatsFrom} from './recurrence.js';
import {
  goesOn,
  repeatOn,
  seriesIn,
  usualOf,
  visitsOfSeries,
} from './repeats.js';
import {workedDaysOf} from './runs.js';
import {
  bookingKeyOf,
  crewChange,
  daysIn,
  inScope,
  peopleIn,
} from './wholeBooking.js';

// Each series that would go on, as `{last, next, assigneeId, notes}`, soonest first.
// When all have been ended, any may be taken up again.
export const seriesGoingOn = (booking, today) => {
  const all = seriesIn(booking);
  return (all.some(goesOn) ? all.filter(goesOn) : all)
    .map(series => ({
      ...usualOf(series),
      last: series.at(-1),
      next: nextRepeat(series.at(-1), today),
    }))
    .sort((a, b) => daysBetween(b.next.day, a.next.day));
};

export const planEnding = going => ({
  change: going
    .filter(({last}) => !last.endsSeries)
    .map(({last}) => ending(last)),
});

// `wanted` has `assigneeIds`, and `count` or `until`. Its `day` moves the first of the
// new visits and the rule with it. Its `jobId` carries the series on under another job.
export const planExtension = (going, wanted, {zone, newId}) => {
  const {assigneeIds, day = going[0].next.day, jobId} = wanted;
  const {heirOf, leaving, joining} = crewChange(peopleIn(going), assigneeIds);
  const shift = daysBetween(going[0].next.day, day);

  const goOn = ({last, next, notes}, assigneeId, seriesId) => {
    const first = shift ? repeatOn(next, addDays(next.day, shift)) : next;
    const model = {
      jobId: jobId ?? last.jobId,
      bookingKey: bookingKeyOf(going[0].last),
      assigneeId,
      notes,
      seriesId,
    };
    const repeats = repeatsFrom({...first, usualFrom: first.turn}, wanted);
    return visitsOfSeries(model, repeats, zone);
  };
  const anew = (series, id) =>
    goOn(series, id, newId(`${id}/${series.last.seriesId}/${jobId}`));

  const staying = going.filter(each => !leaving.includes(each.assigneeId));
  const model = staying.filter(
    each => each.assigneeId === staying[0].assigneeId,
  );
  return {
    ...planEnding(jobId ? going : going.filter(one => !staying.includes(one))),
    add: [
      ...staying.flatMap(series =>
        jobId
          ? anew(series, heirOf(series.assigneeId))
          : goOn(series, heirOf(series.assigneeId), series.last.seriesId),
      ),
      ...joining.flatMap(id => model.flatMap(series => anew(series, id))),
    ],
  };
};

export const lastDayOf = (booking, zone) =>
  inScope(booking.at(-1), booking, {crew: true}, zone);

// More working days after the last, at its hours.
export const planMoreDays = (booking, {assigneeIds, dayCount}, context) => {
  const {zone} = context;
  const last = lastDayOf(booking, zone);
  const [, ...days] = daysInARow(
    daysIn(last, zone)[0],
    dayCount + 1,
    workedDaysOf(booking, context),
  );
  return {
    add: assigneeIds.flatMap(assigneeId => {
      const model = last.find(one => one.assigneeId === assigneeId) ?? last[0];
      const {jobId, notes, startAt, endAt} = model;
      const bookingKey = bookingKeyOf(model);
      const copy = {jobId, assigneeId, notes, startAt, endAt, bookingKey};
      return days.map(day => onAnotherDay(copy, day, zone));
    }),
  };
};
