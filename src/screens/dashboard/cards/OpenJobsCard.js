// How many jobs are open, by status.
import Briefcase from 'lucide-react-native/icons/briefcase';
import {JOB_STATUS_NAMES, OPEN_JOB_STATUSES} from '~domain/jobs/jobStatus';
import {useDerived} from '~hooks/useRecords';
import {useFigure, useFigureContext} from '../figures/useFigures';
import {SplitFigure} from './SplitFigure';

const noteFor = (open, waiting) => {
  if (waiting) {
    return `${waiting} ${waiting === 1 ? 'needs' : 'need'} booking`;
  }
  return open ? 'All booked' : 'None right now';
};

const partsOf = ({jobs}) =>
  OPEN_JOB_STATUSES.map(status => ({
    label: JOB_STATUS_NAMES[status],
    value: jobs.by('status', status).length,
  }));

export const OpenJobsCard = () => {
  const parts = useDerived(partsOf);
  const waiting = useFigure('toBook', useFigureContext()).count;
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
