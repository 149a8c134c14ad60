// Today's and tomorrow's visits, each as a stop: `{visit, job, standing}`.
import {useMemo} from 'react';
import {isOnSchedule, piecesByDay} from '~domain/schedule/days';
import {standingOfVisit} from '~domain/time/attendance';
import {useNow, useToday} from './useNow';
import {useBusiness, useTable} from './useRecords';

// Everyone's, or one person's.
export const useStops = assigneeId => {
  const visits = useTable('visits');
  const jobs = useTable('jobs');
  const entries = useTable('timeEntries');
  const {timeZone} = useBusiness();
  const day = useToday();
  const now = useNow();

  const days = useMemo(() => {
    const own = assigneeId ? visits.by('assigneeId', assigneeId) : visits.all;
    return [...piecesByDay(own, day, 2, timeZone).values()];
  }, [visits, assigneeId, day, timeZone]);
  return useMemo(() => {
    const stopOf = ({visit, continues}) => {
      const job = jobs.get(visit.jobId);
      const work = {
        job,
        entries: entries.by('jobId', job.id),
        visits: visits.by('jobId', job.id),
      };
      return {
        visit,
        job,
        continues,
        standing: standingOfVisit(visit, work, now),
      };
    };
    const [today, tomorrow] = days.map(pieces =>
      pieces.filter(({visit}) => isOnSchedule(visit, jobs)).map(stopOf),
    );
    return {today, tomorrow, now};
  }, [days, jobs, visits, entries, now]);
};
