// The rows behind a report's figure, from whichever side works out that period's report.
// `list` is `{rows, count, total, tables}`, where the tables hold what the rows link to.
import {useMemo} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {figureRowsOf} from '~domain/financials/figureRows';
import {recordsOfTables} from '~domain/financials/report';
import {mapById} from '~domain/records/lists';
import {useDevice} from '~hooks/useDevice';
import {useTables} from '~hooks/useRecords';
import {useIsHeld} from './useReport';

export const useReportRows = query => {
  const device = useDevice();
  const tables = useTables();
  const held = useIsHeld(query);
  const {data, error, refetch} = useQuery({
    queryKey: ['reportRows', query],
    queryFn: ({signal}) => device.session.officeApi.reportRows(query, signal),
    gcTime: 0,
    // Asked again on coming back, since a row may have been edited.
    enabled: useIsFocused() && !held,
  });
  const list = useMemo(
    () =>
      held
        ? {...figureRowsOf(recordsOfTables(tables), query), tables}
        : data && {
            ...data,
            tables: {
              ...tables,
              invoices: mapById(data.invoices),
              jobs: mapById(data.jobs),
            },
          },
    [held, tables, query, data],
  );
  return {list, error, retry: () => refetch()};
};
