// Where a visit ends up when it is dragged, or when its whole day is moved.
import {
  addDays,
  addMs,
  dayOf,
  daysBetween,
  MINUTE_MS,
  msBetween,
} from '../calendar/calendar.js';
import {
  byStart,
  instantOn,
  placeOf,
  spanAt,
  STEP_MINUTES,
  timeOfMinute,
} from './wallTime.js';

// The work takes as long as before, also on a night when the clocks change.
const startingAt = (visit, day, minute, zone) => {
  const startAt = instantOn(day, minute, zone);
  return {
    ...visit,
    startAt,
    endAt: addMs(startAt, msBetween(visit.startAt, visit.endAt)),
  };
};

const endingAt = (visit, day, minute, zone) => {
  const endAt = instantOn(day, minute, zone);
  const soonest = addMs(visit.startAt, STEP_MINUTES * MINUTE_MS);
  return {...visit, endAt: endAt > soonest ? endAt : soonest};
};

export const onAnotherDay = (visit, day, zone) => ({
  ...visit,
  ...spanAt({...placeOf(visit, zone), day}, zone),
});

const timesOn = (visit, {day, from, to}, zone) => {
  if (from !== undefined) {
    return to === undefined
      ? startingAt(visit, day, from, zone)
      : spanAt({day, time: timeOfMinute(from), minutes: to - from}, zone);
  }
  if (to !== undefined) {
    return endingAt(visit, day, to, zone);
  }
  return visit?.startAt && onAnotherDay(visit, day, zone);
};

// A target is a `day` with any of `assigneeId` and the minutes `from` and `to`.
// What it leaves out stays as it is. With no visit yet, only both minutes give times.
export const droppedOn = (visit, target, zone) => ({
  ...visit,
  ...timesOn(visit, target, zone),
  assigneeId: target.assigneeId ?? visit?.assigneeId,
});

// The day on which a visit starts once this `piece` of it is dropped on `day`.
export const startDayFor = (piece, day, zone) =>
  piece
    ? addDays(dayOf(piece.visit.startAt, zone), daysBetween(piece.day, day))
    : day;

// A night's visit belongs to the day on which it starts.
export const visitsStartingOn = (visits, day, zone) =>
  visits.filter(visit => dayOf(visit.startAt, zone) === day).sort(byStart);
