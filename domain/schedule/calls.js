// The customers who have yet to hear that their visit has moved.
import {isOnSchedule} from './days.js';
import {byStart} from './wallTime.js';

// A visit that is gone, over, or back at its old time leaves nothing to tell.
const isNews = (call, visit, jobs, now) =>
  !!visit &&
  isOnSchedule(visit, jobs) &&
  visit.endAt > now &&
  visit.startAt !== call.wasAt;

// One `{id, job, calls, visits, done}` for each person to ring, the soonest let down first.
// That is the customer, unless the job's site has a contact of its own.
export const callsToMake = (calls, {visits, jobs, sites}, now) => {
  const byContact = new Map();
  for (const call of [...calls].sort((a, b) =>
    a.wasAt.localeCompare(b.wasAt),
  )) {
    const visit = visits.get(call.visitId);
    if (isNews(call, visit, jobs, now)) {
      const job = jobs.get(visit.jobId);
      const id = sites.get(job.siteId)?.contactPhone
        ? job.siteId
        : job.customerId;
      const entry = byContact.get(id) ?? {id, job, calls: [], visits: []};
      entry.calls.push(call);
      entry.visits.push(visit);
      byContact.set(id, entry);
    }
  }
  return [...byContact.values()].map(entry => ({
    ...entry,
    visits: entry.visits.sort(byStart),
    done: entry.calls.every(call => call.done),
  }));
};

// The calls that `[before, after]` changes add. One that is still open keeps the time that the customer knows.
export const callsFor = (change, calls) => {
  const open = new Set(calls.flatMap(call => (call.done ? [] : call.visitId)));
  return change
    .filter(
      ([before, after]) =>
        before.startAt !== after.startAt && !open.has(before.id),
    )
    .map(([before]) => ({visitId: before.id, wasAt: before.startAt}));
};
