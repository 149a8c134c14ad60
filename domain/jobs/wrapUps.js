// Which wrap-ups wait for the office, and when someone is offered one.
// A table has `.get(id)` and `.by(field, value)`.
import {HOUR_MS, msBetween} from '../calendar/calendar.js';
import {byDay} from '../financials/rows.js';
import {isOpenJob, OPEN_JOB_STATUSES} from './jobStatus.js';

const OFFERED_MS = 12 * HOUR_MS;
const EARLY_MS = 8 * HOUR_MS;

export const latestFirst = records =>
  [...records].sort((a, b) => b.createdAt.localeCompare(a.createdAt));

// No booking answers done work: the word may have synced late, after the office had booked.
// Another visit is answered by one that starts later.
// One that was already booked for that day may be the visit that the crew came early for.
const isAnswered = ({outcome, createdAt}, visits) =>
  outcome !== 'done' &&
  visits.some(visit => {
    const isBookedSince = visit.createdAt > createdAt;
    return msBetween(createdAt, visit.startAt) > (isBookedSince ? 0 : EARLY_MS);
  });

// An open job's latest wrap-up, until the office has dealt with it.
export const waitingWrapUp = (job, {wrapUps, visits}) => {
  const [last] = latestFirst(wrapUps.by('jobId', job.id));
  const isWaiting =
    last &&
    isOpenJob(job) &&
    !last.dismissed &&
    !isAnswered(last, visits.by('jobId', job.id));
  return isWaiting ? last : undefined;
};

// Rows of `{record, wrapUp, day, stake}`, where the record is the job. The longest wait is first.
export const jobsWrappedUpAs = outcome => tables =>
  OPEN_JOB_STATUSES.flatMap(status => tables.jobs.by('status', status))
    .map(record => ({record, wrapUp: waitingWrapUp(record, tables)}))
    .filter(({wrapUp}) => wrapUp?.outcome === outcome)
    .map(row => ({
      ...row,
      day: row.wrapUp.createdAt,
      stake: row.record.quotedAmount,
    }))
    .sort(byDay);

// Of one person's `entries`, the one that they last left a job by, if nobody has wrapped that up.
export const entryToWrapUp = (entries, {jobs, wrapUps}, now) => {
  const last = entries.reduce(
    (latest, entry) =>
      entry.jobId && entry.endAt > (latest?.endAt ?? '') ? entry : latest,
    undefined,
  );
  const job = jobs.get(last?.jobId);
  const isOffered =
    job &&
    isOpenJob(job) &&
    msBetween(last.endAt, now) < OFFERED_MS &&
    !entries.some(({jobId, endAt}) => jobId === job.id && !endAt) &&
    !wrapUps.by('jobId', job.id).some(each => each.createdAt >= last.startAt);
  return isOffered ? last : undefined;
};
