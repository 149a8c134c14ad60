// Words what a visit would overlap among `visits`: "Overlaps Sump pump, 12:00 – 2:00 PM".
import {overlapsWith} from '~domain/schedule/overlaps';
import {briefTitle, timesText} from '~domain/schedule/wording';
import {useBusiness, useTable} from '~hooks/useRecords';

export const useOverlapText = visits => {
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  return visit => {
    const [other, ...rest] = overlapsWith(visit, visits);
    const more = rest.length ? `, and ${rest.length} more` : '';
    return other
      ? `Overlaps ${briefTitle(jobs.get(other.jobId).title)}, ${timesText(other, timeZone)}${more}`
      : '';
  };
};
