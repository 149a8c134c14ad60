// A week's time by day, for one person or (with no id) for everyone.
import {useEffect, useMemo} from 'react';
import {addDays} from '~domain/calendar/calendar';
import {weekSheetOf} from '~domain/time/timesheet';
import {useHeldSince} from '~hooks/useHeldSince';
import {useNow} from '~hooks/useNow';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useBusiness, useView} from '~hooks/useRecords';

export const useWeekSheet = (week, memberId) => {
  const {timeZone} = useBusiness();
  const now = useNow();
  const heldSince = useHeldSince();
  const entries = useView(({tables: {timeEntries}}) =>
    memberId ? timeEntries.by('memberId', memberId) : timeEntries.all,
  );
  const {loading, error, hasMore, loadMore, retry} = useOlderRecords(
    'timeEntries',
    {from: week, to: addDays(week, 6), memberId},
    {enabled: week <= heldSince},
  );
  // A total needs every page.
  useEffect(() => {
    if (!error) {
      loadMore();
    }
  });
  const days = useMemo(
    () => weekSheetOf(entries, week, timeZone, now),
    [entries, week, timeZone, now],
  );
  return {days, now, error, retry, complete: !loading && !error && !hasMore};
};
