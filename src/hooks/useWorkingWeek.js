// The business's working days and hours, with the time off that this member may see.
import {useMemo} from 'react';
import {timeOffClashes} from '~domain/schedule/timeOff';
import {workingDaysOf, workingHoursOf} from '~domain/schedule/workingWeek';
import {useBusiness, useTable} from './useRecords';

// `workingDaysFor(memberIds)` gives `isWorkingDay(day)`, and `clashesOff(visits)`
// each `{visit, off}`.
export const useWorkingWeek = () => {
  const {timeZone, workDays, workStartsAt, workEndsAt} = useBusiness();
  const timeOff = useTable('timeOff').all;
  return useMemo(
    () => ({
      timeOff,
      hours: workingHoursOf({workStartsAt, workEndsAt}),
      workingDaysFor: memberIds =>
        workingDaysOf({workDays}, timeOff, memberIds),
      clashesOff: visits => timeOffClashes(visits, timeOff, timeZone),
    }),
    [timeOff, timeZone, workDays, workStartsAt, workEndsAt],
  );
};
