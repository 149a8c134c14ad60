// The business's working days and hours, with the time off that this member may see.
import {useMemo} from 'react';
import {freeSlots} from '~domain/schedule/freeSlots';
import {timeOffClashes} from '~domain/schedule/timeOff';
import {workingDaysOf, workingHoursOf} from '~domain/schedule/workingWeek';
import {useBusiness, useTable} from '~hooks/useRecords';

// `workingDaysFor(memberIds)` gives `isWorkingDay(day)`, and `clashesOff(visits)`
// each `{visit, off}`. `findFree` is `freeSlots` for this business.
export const useWorkingWeek = () => {
  const {timeZone, workDays, workStartsAt, workEndsAt} = useBusiness();
  const timeOff = useTable('timeOff').all;
  return useMemo(() => {
    const business = {timeZone, workDays, workStartsAt, workEndsAt};
    return {
      timeOff,
      hours: workingHoursOf(business),
      worksOn: workingDaysOf(business),
      workingDaysFor: memberIds => workingDaysOf(business, timeOff, memberIds),
      clashesOff: visits => timeOffClashes(visits, timeOff, timeZone),
      findFree: wanted => freeSlots({business, timeOff, ...wanted}),
    };
  }, [timeOff, timeZone, workDays, workStartsAt, workEndsAt]);
};
