// A job's status, in its colour.
import {Pill} from '~components/kit';
import {JOB_STATUS_NAMES} from '~domain/jobs/jobStatus';

const TONES = {
  lead: 'warning',
  scheduled: 'purple',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

export const JobStatusPill = ({job, status = job.status, style}) => (
  <Pill label={JOB_STATUS_NAMES[status]} tone={TONES[status]} style={style} />
);
