// The visits that changed since a technician last looked at their schedule.
import {useEffect, useMemo} from 'react';
import {addMs, DAY_MS, MINUTE_MS} from '~domain/calendar/calendar';
import {changesSince, glanceAt} from '~domain/schedule/changes';
import {isOnSchedule} from '~domain/schedule/days';
import {useAccount} from './useAccount';
import {useNow} from './useNow';
import {usePreference} from './usePreference';
import {useRelated, useTable} from './useRecords';

// `labelOf(visitId)` is 'New', 'Moved', 'Changed' or undefined. `changes` also has
// the 'Removed' ones. `markSeen(ids)` clears those marks, or all without ids.
export const useVisitChanges = () => {
  const {memberId, can} = useAccount();
  // The office makes the changes, so it gets no marks.
  const watching = !can('runJobs');
  const own = useRelated('visits', 'assigneeId', watching && memberId);
  const jobs = useTable('jobs');
  const now = useNow(watching ? MINUTE_MS : DAY_MS);
  const [seen, setSeen] = usePreference('seenVisits', null);

  const since = addMs(now, -DAY_MS).slice(0, 10);
  const current = useMemo(
    () =>
      Object.fromEntries(
        own
          .filter(visit => visit.endAt > since && isOnSchedule(visit, jobs))
          .map(visit => [visit.id, glanceAt(visit, jobs.get(visit.jobId))]),
      ),
    [own, jobs, since],
  );

  // On a new device nothing has changed yet.
  useEffect(() => {
    if (watching && !seen) {
      setSeen(current);
    }
  }, [watching, seen, current, setSeen]);

  return useMemo(() => {
    const changes = watching && seen ? changesSince(seen, current, now) : [];
    const labels = new Map(changes.map(({id, label}) => [id, label]));
    const markSeen = (ids = [...labels.keys()]) => {
      if (ids.some(id => labels.has(id))) {
        const unseen = [...labels.keys()].filter(id => !ids.includes(id));
        const kept = Object.fromEntries(unseen.map(id => [id, seen[id]]));
        const glances = Object.entries({...current, ...kept});
        setSeen(Object.fromEntries(glances.filter(([, glance]) => glance)));
      }
    };
    return {changes, labelOf: id => labels.get(id), markSeen};
  }, [watching, seen, current, now, setSeen]);
};
