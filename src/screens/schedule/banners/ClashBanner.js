// Names what planned visits would run into. It never stops the save.
// A clash is `{visit, other}` with another visit, or `{visit, off}` with time off.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Banner} from '~components/kit';
import {timeOffText} from '~domain/schedule/timeOff';
import {briefTitle, whenText} from '~domain/schedule/wording';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable} from '~hooks/useRecords';

export const ClashBanner = ({clashes: [first, ...rest]}) => {
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  const people = usePeople();
  if (!first) {
    return null;
  }
  const {visit, other, off} = first;
  const what = off
    ? timeOffText(off)
    : `overlaps ${briefTitle(jobs.get(other.jobId).title)}, ${whenText(other, timeZone)}`;
  const who =
    off && !off.memberId ? '' : `${people.get(visit.assigneeId).name}: `;
  const more = rest.length ? `, and ${rest.length} more` : '';
  return <Banner icon={TriangleAlert} message={`${who}${what}${more}`} />;
};
