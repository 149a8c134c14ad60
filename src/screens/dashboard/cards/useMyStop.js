// The job that the member is on or goes to next, and the rest of their day.
import {isFinished, isOnSchedule} from '~domain/schedule/days';
import {byStart} from '~domain/schedule/wallTime';
import {stopsToMake} from '~domain/time/attendance';
import {useAccount} from '~hooks/useAccount';
import {useRelated, useTable} from '~hooks/useRecords';
import {useClocking} from '~screens/time/useClocking';

export const useMyStop = () => {
  const {memberId, can} = useAccount();
  const clocking = useClocking();
  const jobs = useTable('jobs');
  const visits = useRelated('visits', 'assigneeId', memberId);
  const {today, tomorrow, now} = clocking.stops;
  const ahead = stopsToMake(today, now);

  const clockedStop = () => {
    const job = jobs.get(clocking.running?.jobId);
    const there = ahead.filter(stop => stop.job === job);
    return (
      job &&
      (there.find(stop => stop.standing === 'onSite') ?? there[0] ?? {job})
    );
  };
  // The office has the schedule card for other days.
  const laterStop = () => {
    const [visit] = visits
      .filter(
        each =>
          each.startAt > now &&
          isOnSchedule(each, jobs) &&
          !isFinished(each, jobs.get(each.jobId)),
      )
      .sort(byStart);
    return visit && {visit, job: jobs.get(visit.jobId)};
  };
  const next = clocking.current ?? ahead[0];
  // Today's photos must not go to the job of a clock that was left running.
  const stop =
    (clocking.forgotten && next) ??
    clockedStop() ??
    next ??
    (can('runJobs') ? undefined : laterStop());
  const besides = stops => stops.filter(({visit}) => visit !== stop?.visit);
  return {
    clocking,
    stop,
    laterToday: besides(ahead),
    tomorrow: besides(tomorrow),
  };
};
