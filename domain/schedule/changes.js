// What has happened to a technician's visits since they last looked.
import {v5} from 'uuid';
import {byStart} from './wallTime.js';

// What is remembered of a visit. It outlives signing out, so it holds no words.
export const glanceAt = (visit, job) => ({
  jobId: job.id,
  startAt: visit.startAt,
  endAt: visit.endAt,
  details: v5(JSON.stringify([job.id, job.address, visit.notes]), v5.URL),
});

const changeBetween = (seen, current) => {
  if (!seen || !current) {
    return seen ? 'Removed' : 'New';
  }
  if (seen.startAt !== current.startAt || seen.endAt !== current.endAt) {
    return 'Moved';
  }
  return seen.details === current.details ? null : 'Changed';
};

// Both arguments map a visit's id to a glance. The soonest comes first, and
// changes wholly in the past are dropped.
export const changesSince = (seen, current, now) =>
  Object.keys({...seen, ...current})
    .filter(id => seen[id]?.endAt > now || current[id]?.endAt > now)
    .sort((a, b) => byStart(current[a] ?? seen[a], current[b] ?? seen[b]))
    .map(id => ({
      id,
      was: seen[id],
      label: changeBetween(seen[id], current[id]),
    }))
    .filter(change => change.label);
