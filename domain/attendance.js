// Visits set against clocked time: who is on site, who is late, and what a clock is for.
import {addMs, HOUR_MS, MINUTE_MS, msBetween} from './calendar.js';
import {isOpenJob} from './jobStatus.js';
import {byStart} from './schedule/wallTime.js';

const LATE_AFTER_MS = 10 * MINUTE_MS;
const EARLY_BY_MS = HOUR_MS;
const LEFT_RUNNING_AFTER_MS = 12 * HOUR_MS;
const OVERRUN_MS = 4 * HOUR_MS;
const USUAL_SHIFT_MS = 8 * HOUR_MS;

const arrivalOf = visit => addMs(visit.startAt, -EARLY_BY_MS);

// 'ahead', 'due' (just begun), 'late', 'onSite', 'left' (early), 'done', 'missed', or
// 'unclocked' (over, with no time, on a job that has started).
// `entries` are the job's time entries.
export const standingOfVisit = (visit, job, entries, now) => {
  const arrival = arrivalOf(visit);
  const own = entries.filter(
    entry =>
      entry.memberId === visit.assigneeId &&
      entry.startAt < addMs(visit.endAt, OVERRUN_MS) &&
      (entry.endAt ?? now) >= arrival,
  );
  if (own.some(entry => !entry.endAt)) {
    return 'onSite';
  }
  if (!isOpenJob(job)) {
    return 'done';
  }
  if (own.length) {
    return now < visit.endAt ? 'left' : 'done';
  }
  if (now >= visit.endAt) {
    return job.status === 'in_progress' ? 'unclocked' : 'missed';
  }
  if (now < visit.startAt) {
    return 'ahead';
  }
  return msBetween(visit.startAt, now) > LATE_AFTER_MS ? 'late' : 'due';
};

export const isOver = ({standing}) =>
  ['done', 'missed', 'unclocked'].includes(standing);

// Of one person's `{visit, standing}`, earliest first: the one that is under way
// or about to start. One that they have not been to yet comes before one they left.
export const currentStop = (stops, now) => {
  const near = stops.filter(
    stop => !isOver(stop) && arrivalOf(stop.visit) <= now,
  );
  return near.find(stop => stop.standing !== 'left') ?? near[0];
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
