// Names what planned visits would run into. It never stops the save.
// A clash is `{visit, other}` with another visit, or `{visit, off}` with time off.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Banner} from '~components/kit';
import {timeOffText} from '~domain/schedule/timeOff';
import {briefTitle, whenText} from '~domain/schedule/wording';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable} from '~hooks/useRecords';

export const useClashText = () => {
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  const people = usePeople();
  return ({visit, other, off}) => {
    // A booking for a new job can overlap itself.
    const what = off
      ? timeOffText(off)
      : `overlaps ${briefTitle(jobs.get(other.jobId)?.title ?? 'this job')}, ${whenText(other, timeZone)}`;
    const who =
      off && !off.memberId ? '' : `${people.get(visit.assigneeId).name}: `;
    return `${who}${what}`;
  };
};

export const ClashBanner = ({clashes: [first, ...rest]}) => {
  const clashText = useClashText();
  const more = rest.length ? `, and ${rest.length} more` : '';
  return first ? (
    <Banner icon={TriangleAlert} message={`${clashText(first)}${more}`} />
  ) : null;
};
