// Words what a visit would run into: time off, or one of `visits`.
// "Off Tue, Mar 9", or "Overlaps Sump pump, 12:00 – 2:00 PM".
import {overlapsWith} from '~domain/schedule/overlaps';
import {timeOffText} from '~domain/schedule/timeOff';
import {briefTitle, timesText} from '~domain/schedule/wording';
import {useBusiness, useTable} from '~hooks/useRecords';
import {useWorkingWeek} from './useWorkingWeek';

export const useOverlapText = visits => {
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  const {clashesOff} = useWorkingWeek();
  return (visit, among = visits) => {
    const [away] = clashesOff([visit]);
    if (away) {
      return timeOffText(away.off);
    }
    const [other, ...rest] = overlapsWith(visit, among);
    const more = rest.length ? `, and ${rest.length} more` : '';
    return other
      ? `Overlaps ${briefTitle(jobs.get(other.jobId).title)}, ${timesText(other, timeZone)}${more}`
      : '';
  };
};
