// Turns what the visit form asks for into a plan: a new booking, or a change to `visit`'s.
import {useCallback, useState} from 'react';
import {v4 as newId} from 'uuid';
import {WEEKDAYS} from '~domain/calendar/calendar';
import {daysInARow, planVisits} from '~domain/schedule/booking';
import {planEdit} from '~domain/schedule/bookingEdits';
import {workingDaysOf} from '~domain/schedule/workingWeek';
import {usePlanContext} from '../usePlanning';
import {useWorkingWeek} from '../useWorkingWeek';

export const useFormPlan = (visit, booking) => {
  const [fresh] = useState(() => newId());
  const context = usePlanContext(visit?.id ?? fresh);
  const {timeOff} = useWorkingWeek();
  return useCallback(
    wanted => {
      if (visit) {
        return planEdit(visit, booking, wanted, context);
      }
      const isWorked = wanted.weekends
        ? workingDaysOf({workDays: WEEKDAYS}, timeOff)
        : context.isWorkingDay;
      const days = daysInARow(wanted.day, wanted.dayCount, isWorked);
      return {add: planVisits({...wanted, days}, context)};
    },
    [visit, booking, context, timeOff],
  );
};
