// Fetches the jobs or invoices from before the working set that a list's filter
// and search would show. With no `filters`, the device holds them all.
import {useHeldSince} from './useHeldSince';
import {useOlderRecords} from './useOlderRecords';
import {useBusiness} from './useRecords';
import {useSettledValue} from './useSettledValue';

export const useOlderMatches = (kind, filters, query) => {
  const since = useHeldSince();
  const hasOlder = useBusiness().createdAt < since;
  const reachesBack = hasOlder && !!filters;
  const asked = useSettledValue(hasOlder ? query : '');
  const typing = asked !== query;
  const older = useOlderRecords(
    kind,
    {...filters, to: since, ...(asked && {q: asked})},
    {enabled: reachesBack && !typing},
  );
  return {
    hasOlder,
    older: reachesBack ? {...older, loading: older.loading || typing} : null,
  };
};
