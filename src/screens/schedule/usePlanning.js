// What planning a booking needs to know, and what a plan will come to.
import {useMemo} from 'react';
import {derivedId} from '~domain/records/sharedRules';
import {previewOf} from '~domain/schedule/preview';
import {bookingWith} from '~domain/schedule/wholeBooking';
import {useBusiness, useRelated} from '~hooks/useRecords';
import {useScheduledVisits} from './useScheduledVisits';
import {useWorkingWeek} from './useWorkingWeek';

// Series are named after `origin`, so that two people who make the same one agree.
export const usePlanContext = origin => {
  const {timeZone: zone, workDays} = useBusiness();
  const {workingDaysFor} = useWorkingWeek();
  return useMemo(
    () => ({
      zone,
      workDays,
      // One person's day off does not hold up the crew. It shows as a clash.
      isWorkingDay: workingDaysFor([]),
      newId: part => derivedId(origin, `series/${part}`),
    }),
    [zone, workDays, workingDaysFor, origin],
  );
};

export const useBooking = visit => {
  const jobVisits = useRelated('visits', 'jobId', visit?.jobId);
  return useMemo(
    () => (visit ? bookingWith(visit, jobVisits) : []),
    [visit, jobVisits],
  );
};

// Gives `preview(wanted)` for `plan(wanted)`. It keeps the last, so that typing
// elsewhere in a form does not plan a year again.
export const usePreviewer = plan => {
  const visits = useScheduledVisits();
  const {clashesOff} = useWorkingWeek();
  return useMemo(() => {
    const last = {};
    return wanted => {
      const key = JSON.stringify(wanted);
      if (key !== last.key) {
        last.preview = previewOf(
          wanted ? plan(wanted) : {},
          visits,
          clashesOff,
        );
        last.key = key;
      }
      return last.preview;
    };
  }, [plan, visits, clashesOff]);
};
