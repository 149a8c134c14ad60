// How many jobs are open, by status.
import Briefcase from 'lucide-react-native/icons/briefcase';
import {JOB_STATUS_NAMES, OPEN_JOB_STATUSES} from '~domain/jobs/jobStatus';
import {useTable} from '~hooks/useRecords';
import {useFigure, useFigureContext} from '../figures/useFigures';
import {SplitFigure} from './SplitFigure';

const noteFor = (open, waiting) => {
  if (waiting) {
    return `${waiting} ${waiting === 1 ? 'needs' : 'need'} booking`;
  }
  return open ? 'All booked' : 'None right now';
};

export const OpenJobsCard = () => {
  const jobs = useTable('jobs');
  const waiting = useFigure('toBook', useFigureContext()).rows.length;
  const parts = OPEN_JOB_STATUSES.map(status => ({
    label: JOB_STATUS_NAMES[status],
    value: jobs.by('status', status).length,
  }));
  const open = parts.reduce((count, part) => count + part.value, 0);
  return (
    <SplitFigure
      list="open"
      label="Open jobs"
      icon={Briefcase}
      value={open}
      note={noteFor(open, waiting)}
      parts={open ? parts : []}
    />
  );
};
