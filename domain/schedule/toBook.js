// The jobs that wait for a visit.
import {DAY_MS, msBetween} from '../calendar/calendar.js';
import {isOpenJob} from '../jobs/jobStatus.js';
import {isRunningOut, seriesEnds} from './repeats.js';
import {byStart} from './wallTime.js';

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
      return lastEnd > now ? [] : [{id: job.id, job, since, days}];
    })
    .sort((a, b) => msBetween(b.since, a.since));

// The last visit of each series that an open job is running out of.
export const seriesToExtend = (visits, jobs, now) =>
  seriesEnds(visits)
    .filter(
      last => isOpenJob(jobs.get(last.jobId) ?? {}) && isRunningOut(last, now),
    )
    .sort(byStart);
