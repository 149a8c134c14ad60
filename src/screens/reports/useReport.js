// A period's report. A recent one is worked out on this device, unsent work included.
// An older one is the kept copy at once, then the server's.
import {useEffect, useMemo} from 'react';
import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {reportOfTables} from '~domain/financials/report';
import {useDevice} from '~hooks/useDevice';
import {useHeldSince} from '~hooks/useHeldSince';
import {useNow} from '~hooks/useNow';
import {useView} from '~hooks/useRecords';
import {useWhileShown} from '~hooks/useWhileShown';

const CATCH_UP_MS = 2000;

const useOwnReport = ({from, to}, held) => {
  const {cache, refresh} = useDevice();
  const tables = useView(view => held && view.tables);
  const asOf = useWhileShown(cache.subscribe, () => cache.get().syncedAt);
  const now = useNow();
  const figures = useMemo(
    () => tables && reportOfTables(tables, {from, to}, now),
    [tables, from, to, now],
  );
  const report = useMemo(() => figures && {...figures, asOf}, [figures, asOf]);
  return {report, refresh};
};

const useServerReport = ({from, to}, enabled) => {
  const device = useDevice();
  const {cache} = device;
  const counter = useWhileShown(cache.subscribe, () => cache.get().counter);
  const offline = useSelector(state => !!state.connection.trouble);

  const kept = useQuery({
    queryKey: ['keptReport', from, to],
    queryFn: () => device.session.keptReports.read({from, to}),
    gcTime: 0,
    enabled,
  });

  const fresh = useQuery({
    queryKey: ['report', from, to],
    queryFn: async ({signal}) => {
      const askedAt = cache.get().counter;
      const report = await device.session.officeApi.report({from, to}, signal);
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

// Whether this device holds every record of the period.
export const useIsHeld = ({from}) => from > useHeldSince();

export const useReport = (period, {enabled}) => {
  const {session} = useDevice();
  const held = useIsHeld(period);
  const own = useOwnReport(period, held);
  const fetched = useServerReport(period, enabled && !held);
  const {report, ...rest} = held ? own : fetched;

  // A recent period is kept too, for the day when it is recent no longer.
  useEffect(() => {
    if (report) {
      // With a full disk it can still be read now.
      session?.keptReports.keep(report).catch(() => {});
    }
  }, [session, report]);

  return {report, ...rest, countsUnsent: held};
};
