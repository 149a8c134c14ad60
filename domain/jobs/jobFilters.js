// The ways that the list of jobs is narrowed.
import {makeSearchText, matchesQuery, readQuery} from '../search/search.js';
import {isOpenJob, isToBeInvoiced, JOB_STATUS_NAMES} from './jobStatus.js';

const withStatus = (status, more) => ({
  value: status,
  label: JOB_STATUS_NAMES[status],
  takes: job => job.status === status,
  ...more,
});

// `older` marks a filter that can take jobs which a device no longer holds, and
// gives the API's filters for them.
export const JOB_FILTERS = [
  {value: 'open', label: 'Open', takes: isOpenJob},
  withStatus('lead'),
  withStatus('scheduled'),
  withStatus('in_progress'),
  {
    value: 'to_invoice',
    label: 'To be invoiced',
    takes: (job, invoicesOf) => isToBeInvoiced(job, invoicesOf(job.id)),
    needs: 'billing',
  },
  withStatus('completed', {older: {status: 'completed'}}),
  withStatus('cancelled', {older: {status: 'cancelled'}}),
  {value: 'all', label: 'All', takes: () => true, older: {}},
];

// Apart from the texts of every customer, whose store is slower to add to with each year.
const searched = new WeakMap();

// A job is found by its own words and by its customer's.
const textOf = (job, customer) => {
  let known = searched.get(job);
  if (!known || known.customer !== customer) {
    const theirs = customer ? makeSearchText('customers', customer) : '';
    known = {customer, text: `${makeSearchText('jobs', job)}\n${theirs}`};
    searched.set(job, known);
  }
  return known.text;
};

export const searchJobs = (jobs, customerOf, query) => {
  if (!query.trim()) {
    return jobs;
  }
  const readings = readQuery(query);
  return jobs.filter(job =>
    matchesQuery(readings, textOf(job, customerOf(job.customerId))),
  );
};

// Open jobs come first, and the newest of each kind on top.
export const sortedJobs = jobs =>
  [...jobs].sort(
    (a, b) =>
      isOpenJob(b) - isOpenJob(a) ||
      Number(b.createdAt > a.createdAt) - Number(b.createdAt < a.createdAt),
  );
