// What follows from any write, whichever rule made it.
import {isOpenJob, isSettled} from '../jobs/jobStatus.js';
import {updateCurrencyLock} from './business/currencyLock.js';
import {KINDS} from './kinds.js';
import {lastDatedField} from './workingSet.js';

// Each job that the changes touch, with the latest day that they reach.
const touchedJobs = (changes, today) => {
  const days = new Map();
  for (const {kind, id, before, after} of changes) {
    const reached =
      after && (KINDS[kind].neededOn?.(after) ?? after[lastDatedField(kind)]);
    const day = reached?.slice(0, 10) ?? today;
    for (const jobId of kind === 'jobs'
      ? [id]
      : [before?.jobId, after?.jobId]) {
      if (jobId) {
        days.set(jobId, [day, today, days.get(jobId) ?? ''].sort().pop());
      }
    }
  }
  return days;
};

// A clock left running keeps its job on devices, or nobody could stop it. So do
// a shift to review, and money on a void invoice.
function* isDoneWith(books, job) {
  const jobId = job.id;
  return (
    !isOpenJob(job) &&
    isSettled(job, yield* books.where('invoices', {jobId})) &&
    !(yield* books.where('timeEntries', {jobId, endAt: null})).length &&
    !(yield* books.where('timeEntries', {
      jobId,
      ...KINDS.timeEntries.heldWhile,
    })).length &&
    !(yield* books.where('payments', {jobId, flagged: true})).length
  );
}

export function* updateDerivedFields(books) {
  const {changes} = books;
  yield* updateCurrencyLock(books);
  // `touchedOn` and `settled` decide which jobs a device is sent.
  if (!books.onServer) {
    return;
  }
  for (const [jobId, day] of touchedJobs(changes, books.now.slice(0, 10))) {
    const job = yield* books.find('jobs', jobId);
    if (job) {
      books.change('jobs', jobId, {
        touchedOn: job.touchedOn > day ? job.touchedOn : day,
        settled: yield* isDoneWith(books, job),
      });
    }
  }
}
