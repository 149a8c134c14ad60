// What is still to come, as of now: money owed, work booked and what it will cost.
import {isBilled, isUnpaid, leftToBill} from '../billing/invoicing.js';
import {dayOf, daysBetween, msBetween} from '../calendar/calendar.js';
import {isOpenJob, isToBeInvoiced} from '../jobs/jobStatus.js';
import {isPositive} from '../money/money.js';
import {costOfTime, laborRateAt} from '../time/labor.js';
import {groupedBy} from './rows.js';

export const unpaidRows = invoices =>
  invoices.filter(isUnpaid).map(record => ({
    record,
    jobId: record.jobId,
    day: record.dueDate,
    amount: record.balance,
  }));

export const AGE_BANDS = [
  {key: 'notDue', name: 'Not yet due', lastDay: 0},
  {key: 'to30', name: '1–30 days', lastDay: 30},
  {key: 'to60', name: '31–60 days', lastDay: 60},
  {key: 'over60', name: 'Over 60 days', lastDay: Infinity},
];

export const ageBandOf = (dueDate, today) =>
  AGE_BANDS.find(({lastDay}) => daysBetween(dueDate, today) <= lastDay).key;

// Scheduled or in progress, with no invoice. Drafts and voids do not count.
export const bookedJobs = ({jobs, invoices}) => {
  const billed = new Set(invoices.filter(isBilled).map(({jobId}) => jobId));
  return jobs.filter(
    ({id, status}) =>
      (status === 'scheduled' || status === 'in_progress') && !billed.has(id),
  );
};

// A job's quote and its future visits are dated by its last visit, if it has one.
export const bookedRows = ({business, visits, ...records}, now) => {
  const visitsOf = groupedBy(visits, 'jobId');
  const rate = laborRateAt(business, now);
  const quoted = [];
  const futureLabor = [];
  for (const job of bookedJobs(records)) {
    const own = visitsOf(job.id);
    const last = own
      .map(visit => visit.startAt)
      .sort()
      .pop();
    const place = {jobId: job.id, day: last && dayOf(last, business.timeZone)};
    quoted.push({...place, record: job, amount: job.quotedAmount});
    for (const record of own.filter(visit => visit.startAt > now)) {
      const ms = msBetween(record.startAt, record.endAt);
      futureLabor.push({
        ...place,
        record,
        ms,
        rate,
        amount: costOfTime(ms, rate),
      });
    }
  }
  return {quoted, futureLabor};
};

// What the projection leaves out: the rest of the quote, before tax, of each part-billed
// open job and each finished job that is still to be invoiced.
export const notYetInvoicedRows = ({jobs, invoices}) => {
  const invoicesOn = groupedBy(invoices, 'jobId');
  return jobs
    .filter(job =>
      isOpenJob(job)
        ? invoicesOn(job.id).some(isBilled)
        : isToBeInvoiced(job, invoicesOn(job.id)),
    )
    .map(record => ({
      record,
      jobId: record.id,
      amount: leftToBill(record, invoicesOn(record.id)),
    }))
    .filter(row => isPositive(row.amount));
};
