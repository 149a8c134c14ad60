// The ways that the list of jobs is narrowed.
import {matchesQuery, readQuery, searchTextOf} from '../search/search.js';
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

// A job is found by its own words and by its customer's.
export const searchJobs = (jobs, customerOf, query) => {
  if (!query.trim()) {
    return jobs;
  }
  const readings = readQuery(query);
  return jobs.filter(job => {
    const customer = customerOf(job.customerId);
    const theirs = customer ? searchTextOf('customers', customer) : '';
    return matchesQuery(readings, `${searchTextOf('jobs', job)}\n${theirs}`);
  });
};

// Open jobs come first, and the newest of each kind on top.
export const sortedJobs = jobs =>
  [...jobs].sort(
    (a, b) =>
      isOpenJob(b) - isOpenJob(a) ||
      Number(b.createdAt > a.createdAt) - Number(b.createdAt < a.createdAt),
  );
