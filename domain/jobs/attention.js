// Work that has stalled. Each list is of rows, the oldest first: a `record`, with the money
// and age that urgency.js describes.
// A table has `.all` and `.by(field, value)`.
import {leftOfPayment, leftToBill} from '../billing/invoicing.js';
import {byDay} from '../financials/rows.js';
import {hasLiveQuote} from '../quotes/attention.js';
import {dueDayOf, isService} from '../schedule/repeats.js';
import {jobsToBook, seriesToExtend} from '../schedule/toBook.js';
import {byStart} from '../schedule/wallTime.js';
import {doubledAmong} from '../time/doubledTime.js';
import {needsReview} from '../time/labor.js';
import {isToBeInvoiced} from './jobStatus.js';
import {waitingWrapUp} from './wrapUps.js';

export const jobsToInvoice = ({jobs, invoices}) =>
  jobs
    .by('status', 'completed')
    .filter(job => isToBeInvoiced(job, invoices.by('jobId', job.id)))
    .map(record => ({
      record,
      day: record.completedAt,
      amount: leftToBill(record, invoices.by('jobId', record.id)),
    }))
    .sort(byDay);

export const paymentsOnVoids = ({payments}) =>
  payments
    .by('flagged', true)
    .map(record => ({record, day: record.date, amount: leftOfPayment(record)}))
    .sort(byDay);

export const waitingJobs = (jobs, visits, now) =>
  jobsToBook(jobs, id => visits.by('jobId', id), now).map(
    ({job, since, days}) => ({
      record: job,
      day: since,
      stake: job.quotedAmount,
      days,
    }),
  );

export const leadsToBook = ({jobs, visits, now, ...given}) =>
  waitingJobs(
    jobs.by('status', 'lead').filter(job => !hasLiveQuote(job, given)),
    visits,
    now,
  );

// The last visit of each job that never started. Booking another clears it.
export const missedVisits = ({jobs, visits, timeEntries, wrapUps, now}) =>
  jobs
    .by('status', 'scheduled')
    .filter(job => !timeEntries.by('jobId', job.id).length)
    .filter(job => !waitingWrapUp(job, {wrapUps, visits}))
    .map(job => visits.by('jobId', job.id))
    .filter(own => own.length && own.every(visit => visit.endAt <= now))
    .map(own => [...own].sort(byStart).pop())
    .sort(byStart)
    .map(record => ({
      record,
      day: record.endAt,
      stake: jobs.get(record.jobId).quotedAmount,
    }));

// Scheduled by hand, or its visits were deleted, and never worked on.
export const jobsWithNoVisit = ({jobs, visits, timeEntries, wrapUps, now}) =>
  waitingJobs(
    jobs
      .by('status', 'scheduled')
      .filter(
        job =>
          !visits.by('jobId', job.id).length &&
          !timeEntries.by('jobId', job.id).length &&
          !waitingWrapUp(job, {wrapUps, visits}),
      ),
    visits,
    now,
  );

// The last visit of each service that has fallen due, or soon will.
export const servicesDue = ({jobs, visits, now}) => {
  const serviced = visits.all.filter(visit => isService(visit.repeat));
  const own = new Set(serviced.flatMap(({jobId}) => jobs.get(jobId) ?? []));
  return seriesToExtend([...own], id => visits.by('jobId', id), now)
    .filter(last => isService(last.repeat))
    .map(record => ({record, day: dueDayOf(record.repeat)}))
    .sort(byDay);
};

// Worked on, with no visit to come and nobody there. Only the office can complete
// a job, and until it does the job is never offered for invoicing.
export const jobsLeftOpen = ({jobs, visits, timeEntries, wrapUps, now}) => {
  const isLeft = job => {
    const worked = timeEntries.by('jobId', job.id);
    return (
      (job.status === 'in_progress' || worked.length) &&
      worked.every(entry => entry.endAt) &&
      !waitingWrapUp(job, {wrapUps, visits})
    );
  };
  const active = [
    ...jobs.by('status', 'scheduled'),
    ...jobs.by('status', 'in_progress'),
  ];
  return waitingJobs(active.filter(isLeft), visits, now);
};

// A row has the entry that it `overlaps`, if that is a reason.
export const shiftsToReview = ({members, timeEntries, now}) => {
  const doubled = new Map(
    members.all.flatMap(({id}) => [
      ...doubledAmong(timeEntries.by('memberId', id)),
    ]),
  );
  const doubtful = [
    ...timeEntries.by('flagged', true),
    ...timeEntries.by('endAt', null),
  ].filter(entry => needsReview(entry, now));
  const ids = new Set([...doubtful.map(({id}) => id), ...doubled.keys()]);
  return [...ids]
    .map(id => timeEntries.get(id))
    .sort(byStart)
    .map(record => ({
      record,
      day: record.startAt,
      overlaps: doubled.get(record.id),
    }));
};
