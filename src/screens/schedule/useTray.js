// What is in the To book tray, whether it is open, and which job was tapped.
import {useMemo, useState} from 'react';
import {isService} from '~domain/schedule/repeats';
import {jobsToBook, seriesToExtend} from '~domain/schedule/toBook';
import {useLayout} from '~hooks/useLayout';
import {useNow} from '~hooks/useNow';
import {useTable} from '~hooks/useRecords';

export const useTray = enabled => {
  const jobs = useTable('jobs');
  const visits = useTable('visits');
  const now = useNow();
  const {wide, short, width, height} = useLayout();
  const [toggled, setToggled] = useState(null);
  const [tappedId, choose] = useState(null);

  const {waiting, count, entries} = useMemo(() => {
    const all = enabled ? jobs.all : [];
    const visitsOf = id => visits.by('jobId', id);
    const list = jobsToBook(all, visitsOf, now);
    const ends = seriesToExtend(all, visitsOf, now).map(last => ({
      id: last.id,
      last,
    }));
    const due = ends.filter(({last}) => isService(last.repeat));
    // A series that has run out is among the waiting jobs.
    const endings = ends.filter(
      end => !due.includes(end) && end.last.endAt > now,
    );
    return {
      waiting: list,
      count: due.length + list.length,
      entries: [...due, ...list, ...endings],
    };
  }, [enabled, jobs, visits, now]);
  const open = enabled && (toggled ?? (wide && !short));

  return {
    entries,
    open,
    choose,
    count,
    beside: width > height,
    chosen: open ? waiting.find(({id}) => id === tappedId)?.job : undefined,
    toggle: () => {
      choose(null);
      setToggled(!open);
    },
  };
};
