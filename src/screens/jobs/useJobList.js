// The jobs that a search and a filter leave, with each filter's count.
import {useDeferredValue, useMemo} from 'react';
import {JOB_FILTERS, searchJobs, sortedJobs} from '~domain/jobFilters';
import {useAccount} from '~hooks/useAccount';
import {useHeldSince} from '~hooks/useHeldSince';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useTable} from '~hooks/useRecords';
import {useSettledValue} from '~hooks/useSettledValue';

export const useJobList = (status, typed) => {
  const {can, business} = useAccount();
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  const invoices = useTable('invoices');
  const query = useDeferredValue(typed.trim());
  const since = useHeldSince();
  const hasOlder = business.createdAt < since;

  const sorted = useMemo(() => sortedJobs(jobs.all), [jobs]);
  const groups = useMemo(() => {
    const found = searchJobs(sorted, id => customers.get(id), query);
    const invoicesOf = id => invoices.by('jobId', id);
    return JOB_FILTERS.filter(({needs = 'work'}) => can(needs)).map(filter => ({
      ...filter,
      jobs: found.filter(job => filter.takes(job, invoicesOf)),
    }));
  }, [sorted, customers, invoices, query, can]);

  // Until a filter is chosen, a search looks through every job.
  const named = value => groups.find(group => group.value === value);
  const chosen = named(status) ?? named(query ? 'all' : 'open');

  const asked = useSettledValue(query);
  const reachesBack = hasOlder && !!chosen.older;
  const older = useOlderRecords(
    'jobs',
    {...chosen.older, to: since, ...(asked && {q: asked})},
    {enabled: reachesBack && asked === query},
  );

  // The server may hold more closed jobs than have been fetched.
  const countOf = ({jobs: {length}, older: partial}) =>
    hasOlder && partial ? (length ? `${length}+` : undefined) : length;

  return {
    chosen,
    query,
    noJobsYet: !jobs.all.length && !hasOlder,
    chips: groups.map(group => ({
      value: group.value,
      label: group.label,
      count: countOf(group),
    })),
    older: reachesBack
      ? {...older, loading: older.loading || asked !== query}
      : null,
  };
};
