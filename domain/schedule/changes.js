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

const lookOf = ({jobId, startAt, endAt, details}) =>
  [jobId, startAt, endAt, details].join();

// A visit that has gone, and one just like it that has come, are no change.
const withTwinsMatched = (seen, current) => {
  const gone = new Map(
    Object.entries(seen)
      .filter(([id]) => !current[id])
      .map(([id, glance]) => [lookOf(glance), id]),
  );
  const matched = {...seen};
  for (const [id, glance] of Object.entries(current)) {
    const twin = !seen[id] && gone.get(lookOf(glance));
    if (twin) {
      gone.delete(lookOf(glance));
      delete matched[twin];
      matched[id] = glance;
    }
  }
  return matched;
};

// `seen` and `current` map a visit's id to a glance. The soonest comes first, and
// changes wholly in the past are dropped.
export const changesSince = (seen, current, now) => {
  const known = withTwinsMatched(seen, current);
  return Object.keys({...known, ...current})
    .filter(id => known[id]?.endAt > now || current[id]?.endAt > now)
    .sort((a, b) => byStart(current[a] ?? known[a], current[b] ?? known[b]))
    .map(id => ({
      id,
      was: known[id],
      is: current[id],
      label: changeBetween(known[id], current[id]),
    }))
    .filter(change => change.label);
};

// What happened alike to a job's visits is one change: `{id, jobId, label, ids, were, are}`.
export const changesByJob = changes => {
  const groups = new Map();
  for (const {id: visitId, was, is, label} of changes) {
    const {jobId} = is ?? was;
    const id = `${jobId} ${label}`;
    const group = groups.get(id) ?? {
      id,
      jobId,
      label,
      ids: [],
      were: [],
      are: [],
    };
    group.ids.push(visitId);
    group.were.push(...(was ? [was] : []));
    group.are.push(...(is ? [is] : []));
    groups.set(id, group);
  }
  return [...groups.values()].map(group => ({
    ...group,
    were: group.were.sort(byStart),
  }));
};
