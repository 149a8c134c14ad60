// The jobs that a search and a filter leave, with each filter's count.
import {useMemo} from 'react';
import {JOB_FILTERS, searchJobs, sortedJobs} from '~domain/jobs/jobFilters';
import {useAccount} from '~hooks/useAccount';
import {useOlderMatches} from '~hooks/useOlderMatches';
import {useTable} from '~hooks/useRecords';

export const useJobList = (status, query) => {
  const {can} = useAccount();
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  const invoices = useTable('invoices');

  const sorted = useMemo(() => sortedJobs(jobs.all), [jobs]);
  // Apart from the search, so that a key works out no job's billing again.
  const everything = useMemo(() => {
    const invoicesOf = id => invoices.by('jobId', id);
    return JOB_FILTERS.filter(({needs = 'work'}) => can(needs)).map(filter => ({
      ...filter,
      jobs: sorted.filter(job => filter.takes(job, invoicesOf)),
    }));
  }, [sorted, invoices, can]);
  const groups = useMemo(() => {
    const found = new Set(searchJobs(sorted, id => customers.get(id), query));
    return everything.map(group => ({
      ...group,
      jobs: group.jobs.filter(job => found.has(job)),
    }));
  }, [everything, sorted, customers, query]);

  // Until a filter is chosen, a search looks through every job.
  const named = value => groups.find(group => group.value === value);
  const chosen = named(status) ?? named(query ? 'all' : 'open');

  const {hasOlder, older} = useOlderMatches('jobs', chosen.older, query);

  // The server may hold more closed jobs than have been fetched.
  const countOf = ({jobs: {length}, older: partial}) =>
    hasOlder && partial ? (length ? `${length}+` : undefined) : length;

  return {
    chosen,
    noJobsYet: !jobs.all.length && !hasOlder,
    chips: groups.map(group => ({
      value: group.value,
      label: group.label,
      count: countOf(group),
    })),
    older,
  };
};
