// Jobs as a picker's options: open ones first, the newest on top.
import {useMemo} from 'react';
import {sortedJobs} from '~domain/jobs/jobFilters';
import {isOpenJob, JOB_STATUS_NAMES} from '~domain/jobs/jobStatus';
import {useTable} from '~hooks/useRecords';

const optionOf = (job, customer) => ({
  value: job.id,
  label: job.title,
  detail: [
    customer?.name,
    job.address,
    !isOpenJob(job) && JOB_STATUS_NAMES[job.status],
  ]
    .filter(Boolean)
    .join(' · '),
  keywords: customer?.phoneE164,
});

const notCancelled = job => job.status !== 'cancelled';
const noJob = () => false;

// The `chosen` job is offered even when `filter` would leave it out.
// Those that `first` takes go above the rest.
export const useJobOptions = ({
  filter = notCancelled,
  first = noJob,
  chosen,
  none,
} = {}) => {
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  return useMemo(
    () => [
      ...(none ? [{value: null, label: none}] : []),
      ...(chosen && !jobs.get(chosen)
        ? [{value: chosen, label: 'An earlier job'}]
        : []),
      ...sortedJobs(jobs.all.filter(job => job.id === chosen || filter(job)))
        .sort((a, b) => first(b) - first(a))
        .map(job => optionOf(job, customers.get(job.customerId))),
    ],
    [jobs, customers, filter, first, chosen, none],
  );
};
