// The `when` and `notes` of a job's next visit, or the one under way. Null when there is none.
import {whenText} from '~domain/schedule/wording';
import {useClock} from '~hooks/useNow';
import {useBusiness, useRelated} from '~hooks/useRecords';

export const useNextVisit = job => {
  const {timeZone} = useBusiness();
  const visits = useRelated('visits', 'jobId', job.id);
  const next = useClock(now =>
    visits
      .filter(visit => visit.endAt > now)
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
      .at(0),
  );
  return next && job.status !== 'cancelled'
    ? {when: whenText(next, timeZone), notes: next.notes}
    : null;
};
