// Every visit that is on the schedule.
import {useMemo} from 'react';
import {isOnSchedule} from '~domain/schedule/days';
import {useTable} from '~hooks/useRecords';

export const useScheduledVisits = () => {
  const visits = useTable('visits');
  const jobs = useTable('jobs');
  return useMemo(
    () => visits.all.filter(visit => isOnSchedule(visit, jobs)),
    [visits, jobs],
  );
};
