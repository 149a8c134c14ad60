// A person booked twice at once. It is allowed, and always pointed out.
import {byStart} from './wallTime.js';

export const sharesTime = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

export const overlapsWith = (visit, others) =>
  others
    .filter(
      other =>
        other.assigneeId === visit.assigneeId &&
        other.id !== visit.id &&
        sharesTime(visit, other),
    )
    .sort(byStart);

// The ids of all visits that overlap another, in one pass.
export const overlappingIds = visits => {
  const ids = new Set();
  const endsLast = new Map();
  for (const visit of [...visits].sort(byStart)) {
    const rival = endsLast.get(visit.assigneeId);
    if (rival && rival.endAt > visit.startAt) {
      ids.add(rival.id).add(visit.id);
    }
    if (!rival || visit.endAt > rival.endAt) {
      endsLast.set(visit.assigneeId, visit);
    }
  }
  return ids;
};

// What planned visits would run into. One with an id is being moved, so its old place is free.
export const clashesOf = (planned, visits) => {
  const moving = new Set(planned.map(visit => visit.id));
  const people = new Set(planned.map(visit => visit.assigneeId));
  const [earliest] = planned.map(visit => visit.startAt).sort();
  const staying = visits.filter(
    visit =>
      visit.endAt > earliest &&
      people.has(visit.assigneeId) &&
      !moving.has(visit.id),
  );
  return planned.flatMap(visit =>
    overlapsWith(visit, staying).map(other => ({visit, other})),
  );
};
