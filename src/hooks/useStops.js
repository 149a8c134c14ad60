// Today's and tomorrow's visits, each as a stop: `{visit, job, standing}`.
import {useMemo} from 'react';
import {standingOfVisit} from '~domain/attendance';
import {isOnSchedule, piecesByDay} from '~domain/schedule/days';
import {useNow, useToday} from './useNow';
import {useBusiness, useTable, useView} from './useRecords';

// Everyone's, or one person's.
export const useStops = assigneeId => {
  const visits = useView(({tables}) =>
    assigneeId ? tables.visits.by('assigneeId', assigneeId) : tables.visits.all,
  );
  const jobs = useTable('jobs');
  const entries = useTable('timeEntries');
  const {timeZone} = useBusiness();
  const day = useToday();
  const now = useNow();

  const days = useMemo(
    () => [...piecesByDay(visits, day, 2, timeZone).values()],
    [visits, day, timeZone],
  );
  return useMemo(() => {
    const stopOf = ({visit, continues}) => {
      const job = jobs.get(visit.jobId);
      const worked = entries.by('jobId', job.id);
      const standing = standingOfVisit(visit, job, worked, now);
      return {visit, job, continues, standing};
    };
    const [today, tomorrow] = days.map(pieces =>
      pieces.filter(({visit}) => isOnSchedule(visit, jobs)).map(stopOf),
    );
    return {today, tomorrow, now};
  }, [days, jobs, entries, now]);
};
