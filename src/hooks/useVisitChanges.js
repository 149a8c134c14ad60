// The visits that changed since a technician last looked at their schedule.
import {useEffect, useMemo} from 'react';
import isSame from 'fast-deep-equal';
import {addMs, DAY_MS, MINUTE_MS} from '~domain/calendar/calendar';
import {changesByJob, changesSince, glanceAt} from '~domain/schedule/changes';
import {isOnSchedule} from '~domain/schedule/days';
import {useAccount} from './useAccount';
import {useNow} from './useNow';
import {usePreference} from './usePreference';
import {useRelated, useView} from './useRecords';

const NONE = {};

// A job that is deleted, or handed to someone else, leaves the device before its change is read.
const useJobTitles = (seen, jobs) => {
  const [kept, setKept] = usePreference('seenJobTitles', NONE);
  const titles = useMemo(
    () =>
      Object.fromEntries(
        Object.values(seen ?? NONE)
          .map(({jobId}) => [jobId, jobs.get(jobId)?.title ?? kept[jobId]])
          .filter(([, title]) => title),
      ),
    [seen, jobs, kept],
  );
  useEffect(() => {
    if (seen && !isSame(titles, kept)) {
      setKept(titles);
    }
  }, [seen, titles, kept, setKept]);
  return titles;
};

// `labelOf(visitId)` is 'New', 'Moved', 'Changed' or undefined. `changes` are by job, each
// with its `title`, and include 'Removed'. `markSeen(ids)` clears those marks, or all without ids.
export const useVisitChanges = () => {
  const {memberId, can} = useAccount();
  // The office makes the changes, so it gets no marks.
  const watching = !can('runJobs');
  const own = useRelated('visits', 'assigneeId', watching && memberId);
  const jobs = useView(({tables}) => watching && tables.jobs);
  const now = useNow(watching ? MINUTE_MS : DAY_MS);
  const [seen, setSeen] = usePreference('seenVisits', null);
  const titles = useJobTitles(watching ? seen : null, jobs);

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
    const titled = changesByJob(changes).map(change => ({
      ...change,
      title:
        jobs.get(change.jobId)?.title ??
        titles[change.jobId] ??
        'A job that you are no longer on',
    }));
    return {changes: titled, labelOf: id => labels.get(id), markSeen};
  }, [watching, seen, current, now, setSeen, jobs, titles]);
};
