// A booking is the visits of one job that were made together: a crew, days in a row, a series.
import {dayOf} from '../calendar/calendar.js';
import {byStart} from './wallTime.js';

// Visits without a key, such as those of 0.1.0, go by the write that made them.
export const bookingKeyOf = visit =>
  visit.bookingKey ?? visit.createdAt ?? visit.id;

// A series may have been extended in a later write, so it joins the keys that it meets.
const groupIntoBookings = visits => {
  const joined = new Map();
  const rootOf = key => (joined.has(key) ? rootOf(joined.get(key)) : key);
  for (const visit of visits.filter(each => each.seriesId)) {
    const [series, own] = [visit.seriesId, bookingKeyOf(visit)].map(rootOf);
    if (series !== own) {
      joined.set(own, series);
    }
  }
  const byRoot = new Map();
  const byVisit = new Map();
  for (const visit of [...visits].sort(byStart)) {
    const root = rootOf(bookingKeyOf(visit));
    const booking = byRoot.get(root) ?? [];
    booking.push(visit);
    byRoot.set(root, booking);
    byVisit.set(visit.id, booking);
  }
  return byVisit;
};

// Every card of a job asks, with the same list.
const grouped = new WeakMap();

// The visit's whole booking, earliest first.
export const bookingWith = (visit, jobVisits) => {
  if (!grouped.has(jobVisits)) {
    grouped.set(jobVisits, groupIntoBookings(jobVisits));
  }
  return grouped.get(jobVisits).get(visit.id) ?? [visit];
};

export const startDayOf = (visit, zone) => dayOf(visit.startAt, zone);

export const daysIn = (visits, zone) =>
  [...new Set(visits.map(visit => startDayOf(visit, zone)))].sort();

export const peopleIn = visits => [
  ...new Set(visits.map(visit => visit.assigneeId)),
];

// One person's part takes in the turns of their series that someone else covers.
const isOwnPart = (visit, other) =>
  other.assigneeId === visit.assigneeId ||
  Boolean(visit.seriesId && other.seriesId === visit.seriesId);

// The visits that a change to `visit` takes in. `reach` is 'this', 'following' or 'all',
// and goes by date. `crew` is false for that visit's person alone.
export const inScope = (visit, booking, {reach = 'this', crew}, zone) => {
  if (reach === 'this' && !crew) {
    return [visit];
  }
  const day = startDayOf(visit, zone);
  const isReached = {
    this: other => other === day,
    following: other => other >= day,
    all: () => true,
  }[reach];
  return booking.filter(
    other =>
      (crew || isOwnPart(visit, other)) && isReached(startDayOf(other, zone)),
  );
};

// Who the form shows as going: the visit's person, then those beside them that day.
export const crewAt = (visit, booking, {crew}, zone) =>
  peopleIn([visit, ...inScope(visit, booking, {crew}, zone)]);

// Someone new takes over from someone who goes. Any others are `leaving` or `joining`.
export const crewChange = (before, after) => {
  const gone = before.filter(id => !after.includes(id));
  const come = after.filter(id => !before.includes(id));
  return {
    heirOf: id => come[gone.indexOf(id)] ?? id,
    leaving: gone.slice(come.length),
    joining: come.slice(gone.length),
  };
};

// Which day of its booking a visit is. Someone who has a full share counts their
// own days, so that moving one of them does not make the booking longer.
export const placeInBooking = (visit, booking, zone) => {
  const own = booking.filter(each => each.assigneeId === visit.assigneeId);
  const starts = booking.map(each => each.startAt);
  const crewSize = Math.max(
    ...starts.map(at => starts.lastIndexOf(at) - starts.indexOf(at) + 1),
  );
  const days = daysIn(
    own.length * crewSize >= booking.length ? own : booking,
    zone,
  );
  return days.length > 1
    ? {number: days.indexOf(startDayOf(visit, zone)) + 1, total: days.length}
    : null;
};
