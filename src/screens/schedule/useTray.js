// What is in the To book tray, whether it is open, and which job was tapped.
import {useMemo, useState} from 'react';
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

  const {waiting, entries} = useMemo(() => {
    const list = enabled
      ? jobsToBook(jobs.all, id => visits.by('jobId', id), now)
      : [];
    const endings = seriesToExtend(enabled ? visits.all : [], jobs, now)
      .filter(last => last.endAt > now)
      .map(last => ({id: last.id, last}));
    return {waiting: list, entries: [...list, ...endings]};
  }, [enabled, jobs, visits, now]);
  const open = enabled && (toggled ?? (wide && !short));

  return {
    entries,
    open,
    choose,
    count: waiting.length,
    beside: width > height,
    chosen: open ? waiting.find(({id}) => id === tappedId)?.job : undefined,
    toggle: () => {
      choose(null);
      setToggled(!open);
    },
  };
};
