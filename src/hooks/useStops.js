// Today's and tomorrow's visits, each as a stop: `{visit, job, standing}`.
import {useCallback, useMemo} from 'react';
import {lruMemoize} from '@reduxjs/toolkit';
import {isOnSchedule, piecesByDay} from '~domain/schedule/days';
import {standingOfVisit} from '~domain/time/attendance';
import {useNow, useToday} from './useNow';
import {useBusiness, useDerived} from './useRecords';

const stopOf = ({visit, continues}, {jobs, visits, timeEntries}, now) => {
  const job = jobs.get(visit.jobId);
  const work = {
    job,
    entries: timeEntries.by('jobId', job.id),
    visits: visits.by('jobId', job.id),
  };
  return {visit, job, continues, standing: standingOfVisit(visit, work, now)};
};

// Everyone's, or one person's.
export const useStops = assigneeId => {
  const {timeZone} = useBusiness();
  const day = useToday();
  const now = useNow();

  const daysOf = useMemo(
    () => lruMemoize(own => [...piecesByDay(own, day, 2, timeZone).values()]),
    [day, timeZone],
  );
  return useDerived(
    useCallback(
      tables => {
        const {visits, jobs} = tables;
        const own = assigneeId
          ? visits.by('assigneeId', assigneeId)
          : visits.all;
        const [today, tomorrow] = daysOf(own).map(pieces =>
          pieces
            .filter(({visit}) => isOnSchedule(visit, jobs))
            .map(piece => stopOf(piece, tables, now)),
        );
        return {today, tomorrow, now};
      },
      [assigneeId, daysOf, now],
    ),
  );
};
