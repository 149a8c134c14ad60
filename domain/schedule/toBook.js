// The jobs that wait for a visit.
import {addMs, DAY_MS, msBetween} from '../calendar/calendar.js';
import {isOpenJob} from '../jobs/jobStatus.js';
import {byPlan, dueDayOf, goesOn, isService, seriesIn} from './repeats.js';
import {byStart} from './wallTime.js';
import {bookingWith} from './wholeBooking.js';

const NOTICE_MS = 31 * DAY_MS;

// Such a job comes back when its service is due.
const awaitsService = visits =>
  seriesIn(visits.filter(visit => isService(visit.repeat))).some(goesOn);

// Leads, and active jobs with no visit under way or to come, longest wait first.
export const jobsToBook = (jobs, visitsOf, now) =>
  jobs
    .filter(isOpenJob)
    .flatMap(job => {
      const lastEnd = visitsOf(job.id).reduce(
        (latest, visit) => (visit.endAt > latest ? visit.endAt : latest),
        '',
      );
      const since = lastEnd || job.createdAt;
      const days = Math.max(0, Math.floor(msBetween(since, now) / DAY_MS));
      return lastEnd > now || awaitsService(visitsOf(job.id))
        ? []
        : [{id: job.id, job, since, days}];
    })
    .sort((a, b) => msBetween(b.since, a.since));

// A service falls due on a completed job too.
const wantsExtending = (last, job, now) => {
  const soon = addMs(now, NOTICE_MS);
  return isService(last.repeat)
    ? job.status !== 'cancelled' && dueDayOf(last.repeat) < soon
    : isOpenJob(job) && last.startAt < soon;
};

// The last visit of each booking whose series are running out, or whose service is due.
export const seriesToExtend = (jobs, visitsOf, now) =>
  jobs
    .flatMap(job => {
      const visits = visitsOf(job.id);
      const ends = seriesIn(visits)
        .filter(goesOn)
        .map(series => series.at(-1))
        .sort(byPlan)
        .map(last => [bookingWith(last, visits), last]);
      return [...new Map(ends).values()].filter(last =>
        wantsExtending(last, job, now),
      );
    })
    .sort(byStart);
