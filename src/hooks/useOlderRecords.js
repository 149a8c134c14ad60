// Brings records from outside the working set into the tables, a page at a time.
import {useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {MINUTE_MS} from '~domain/calendar/calendar';
import {useDevice} from './useDevice';
import {useRecord} from './useRecords';

const keyOf = (kind, filters) => ['older', kind, filters];

// `filters` are those of the kind's list in the API. The screen goes on reading
// the tables, so it shows what it has while this loads or fails.
export const useOlderRecords = (kind, filters, {enabled = true} = {}) => {
  const device = useDevice();
  const query = useInfiniteQuery({
    queryKey: keyOf(kind, filters),
    queryFn: ({pageParam}) =>
      device.session.older.fetch(kind, {...filters, cursor: pageParam}),
    initialPageParam: undefined,
    getNextPageParam: nextCursor => nextCursor,
    staleTime: 10 * MINUTE_MS,
    gcTime: 10 * MINUTE_MS,
    enabled,
  });
  // The cache changes each time that the server answers the feed.
  const {isError, refetch} = query;
  useEffect(
    () =>
      enabled && isError
        ? device.cache.subscribe(() => refetch({cancelRefetch: false}))
        : undefined,
    [enabled, isError, refetch, device],
  );
  return {
    loading: query.isFetching,
    error: query.error,
    hasMore: query.hasNextPage,
    loadMore: () =>
      query.hasNextPage && !query.isFetching && query.fetchNextPage(),
    retry: query.refetch,
  };
};

// Gives `isFetched(kind, filters)`: whether the server has answered `useOlderRecords`, as at a tap.
export const useReadIsFetched = () => {
  const client = useQueryClient();
  return (kind, filters) => {
    const query = client.getQueryState(keyOf(kind, filters));
    return query?.status === 'success' && query.fetchStatus === 'idle';
  };
};

// One job, or one record under a job, fetched if this device does not hold it.
export const useRecordOrFetch = (kind, id) => {
  const record = useRecord(kind, id);
  const {loading, error, retry} = useOlderRecords(
    kind,
    {id},
    {enabled: !!id && !record},
  );
  return {record, loading, error, retry};
};
