// The job that the member is on or goes to next, and the rest of their day.
import {isFinished, isOnSchedule} from '~domain/schedule/days';
import {byStart} from '~domain/schedule/wallTime';
import {stopsToMake} from '~domain/time/attendance';
import {useAccount} from '~hooks/useAccount';
import {useRecord, useView} from '~hooks/useRecords';
import {useClocking} from '~screens/time/useClocking';

const nextVisitOf = (memberId, {visits, jobs}, now) =>
  visits
    .by('assigneeId', memberId)
    .filter(
      each =>
        each.startAt > now &&
        isOnSchedule(each, jobs) &&
        !isFinished(each, jobs.get(each.jobId)),
    )
    .sort(byStart)[0];

export const useMyStop = () => {
  const {memberId, can} = useAccount();
  const clocking = useClocking();
  const {today, tomorrow, now} = clocking.stops;
  const ahead = stopsToMake(today, now);

  const job = useRecord('jobs', clocking.running?.jobId);
  // The office has the schedule card for other days.
  const later = useView(({tables}) =>
    can('runJobs') ? undefined : nextVisitOf(memberId, tables, now),
  );
  const laterJob = useRecord('jobs', later?.jobId);

  const clockedStop = () => {
    const there = ahead.filter(stop => stop.job.id === job?.id);
    return (
      job &&
      (there.find(stop => stop.standing === 'onSite') ?? there[0] ?? {job})
    );
  };
  const next = clocking.current ?? ahead[0];
  // Today's photos must not go to the job of a clock that was left running.
  const stop =
    (clocking.forgotten && next) ??
    clockedStop() ??
    next ??
    (later && {visit: later, job: laterJob});
  const besides = stops => stops.filter(({visit}) => visit !== stop?.visit);
  return {
    clocking,
    stop,
    laterToday: besides(ahead),
    tomorrow: besides(tomorrow),
  };
};
