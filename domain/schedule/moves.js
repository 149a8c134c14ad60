// Where a visit ends up when it is dragged, or when its whole day is moved.
import {addMs, dayOf, MINUTE_MS, msBetween} from '../calendar.js';
import {byStart, instantOn, placeOf, spanAt, STEP_MINUTES} from './wallTime.js';

// The work takes as long as before, also on a night when the clocks change.
export const startingAt = (visit, day, minute, zone) => {
  const startAt = instantOn(day, minute, zone);
  return {
    ...visit,
    startAt,
    endAt: addMs(startAt, msBetween(visit.startAt, visit.endAt)),
  };
};

export const endingAt = (visit, day, minute, zone) => {
  const endAt = instantOn(day, minute, zone);
  const soonest = addMs(visit.startAt, STEP_MINUTES * MINUTE_MS);
  return {...visit, endAt: endAt > soonest ? endAt : soonest};
};

export const onAnotherDay = (visit, day, zone) => ({
  ...visit,
  ...spanAt({...placeOf(visit, zone), day}, zone),
});

// A night's visit belongs to the day on which it starts.
export const visitsStartingOn = (visits, day, zone) =>
  visits.filter(visit => dayOf(visit.startAt, zone) === day).sort(byStart);

// Each customer once, with their visits, in the order that they were due.
export const callList = (visits, jobs) => {
  const calls = new Map();
  for (const visit of [...visits].sort(byStart)) {
    const {customerId} = jobs.get(visit.jobId);
    calls.set(customerId, [...(calls.get(customerId) ?? []), visit]);
  }
  return [...calls].map(([customerId, own]) => ({customerId, visits: own}));
};
