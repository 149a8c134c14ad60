// Visits set against clocked time: who is on site, who is late, and what a clock is for.
import {addMs, HOUR_MS, MINUTE_MS, msBetween} from '../calendar/calendar.js';
import {isFinished} from '../schedule/days.js';
import {byStart} from '../schedule/wallTime.js';

const LATE_AFTER_MS = 10 * MINUTE_MS;
const EARLY_BY_MS = HOUR_MS;
const BEHIND_BY_MS = 2 * HOUR_MS;
const LEFT_RUNNING_AFTER_MS = 12 * HOUR_MS;
const OVERRUN_MS = 4 * HOUR_MS;
const USUAL_SHIFT_MS = 8 * HOUR_MS;

const arrivalOf = visit => addMs(visit.startAt, -EARLY_BY_MS);

const gapBetween = (entry, visit, now) =>
  Math.max(
    0,
    msBetween(entry.endAt ?? now, visit.startAt),
    msBetween(visit.endAt, entry.startAt),
  );

// A clock left running since yesterday says nothing about today's visit.
const isAround = (entry, visit, now) =>
  entry.startAt < addMs(visit.endAt, OVERRUN_MS) &&
  (entry.endAt ?? now) >= arrivalOf(visit) &&
  (entry.endAt ||
    msBetween(entry.startAt, visit.startAt) < LEFT_RUNNING_AFTER_MS);

// With two visits to one job, time counts for the nearer.
const timeOn = (visit, {entries, visits}, now) =>
  entries.filter(
    entry =>
      entry.memberId === visit.assigneeId &&
      isAround(entry, visit, now) &&
      !visits.some(
        other =>
          other.assigneeId === visit.assigneeId &&
          gapBetween(entry, other, now) < gapBetween(entry, visit, now),
      ),
  );

// 'ahead', 'due' (just begun), 'late', 'onSite', 'left' (early), 'done', 'missed', or
// 'unclocked' (over, with no time, on a job that has started).
// `entries` and `visits` are those of the job.
export const standingOfVisit = (visit, {job, ...parts}, now) => {
  const own = timeOn(visit, parts, now);
  if (own.some(entry => !entry.endAt)) {
    return 'onSite';
  }
  if (isFinished(visit, job)) {
    return 'done';
  }
  if (own.length) {
    return now < visit.endAt ? 'left' : 'done';
  }
  if (now >= visit.endAt) {
    return job.status === 'scheduled' ? 'missed' : 'unclocked';
  }
  if (now < visit.startAt) {
    return 'ahead';
  }
  return msBetween(visit.startAt, now) > LATE_AFTER_MS ? 'late' : 'due';
};

export const isOver = ({standing}) =>
  ['done', 'missed', 'unclocked'].includes(standing);

// Its time has just passed with nobody there, so its person may be running behind.
const isBehind = ({visit, standing}, now) =>
  ['missed', 'unclocked'].includes(standing) &&
  msBetween(visit.endAt, now) <= BEHIND_BY_MS;

// `stops` are one person's `{visit, standing}`, earliest first.
export const stopsToMake = (stops, now) =>
  stops.filter(stop => !isOver(stop) || isBehind(stop, now));

// The stop that is under way or about to start. One that they have not been to yet
// comes before one they left.
export const currentStop = (stops, now) => {
  const near = (...standings) =>
    stops.find(
      ({visit, standing}) =>
        standings.includes(standing) && arrivalOf(visit) <= now,
    );
  const behind = stops.find(stop => isBehind(stop, now));
  return (
    near('onSite', 'due', 'late') ??
    // Every visit passes unmarked for someone who never clocks on jobs.
    (near('done', 'left') && behind) ??
    near('ahead') ??
    behind ??
    near('left')
  );
};

// When a running clock seems forgotten, the likely finish. Otherwise null.
// `visits` are those of the same person.
export const likelyFinishOf = (entry, visits, now) => {
  const limit = addMs(entry.startAt, LEFT_RUNNING_AFTER_MS);
  const last = visits
    .filter(
      visit =>
        (!entry.jobId || visit.jobId === entry.jobId) &&
        visit.endAt > entry.startAt &&
        visit.startAt < limit,
    )
    .sort(byStart)
    .pop();
  const overran =
    entry.jobId && last && msBetween(last.endAt, now) > OVERRUN_MS;
  if (now <= limit && !overran) {
    return null;
  }
  return last && last.endAt <= now
    ? {endAt: last.endAt, byVisit: true}
    : {endAt: addMs(entry.startAt, USUAL_SHIFT_MS), byVisit: false};
};
