// A period's report: the kept copy at once, then the server's.
import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useDevice} from './useDevice';
import {useWatched} from './useWatched';

const CATCH_UP_MS = 2000;

export const useReport = ({from, to}, {enabled}) => {
  const device = useDevice();
  const {cache} = device;
  const counter = useWatched(cache.subscribe, () => cache.get().counter);
  const offline = useSelector(state => !!state.connection.trouble);

  const kept = useQuery({
    queryKey: ['keptReport', from, to],
    queryFn: () => device.session.keptReports.read({from, to}),
    gcTime: 0,
  });

  const fresh = useQuery({
    queryKey: ['report', from, to],
    queryFn: async ({signal}) => {
      const {officeApi, keptReports} = device.session;
      const askedAt = cache.get().counter;
      const report = await officeApi.report({from, to}, signal);
      // With a full disk it can still be read now.
      await keptReports.keep(report).catch(() => {});
      return {report, askedAt};
    },
    refetchInterval: ({state}) =>
      !offline &&
      (state.error?.code === 'offline' || state.data?.askedAt < counter) &&
      CATCH_UP_MS,
    gcTime: 0,
    enabled,
  });

  return {
    report: fresh.data?.report ?? kept.data,
    error: kept.isPending ? null : fresh.error,
    refresh: () => fresh.refetch(),
  };
};
