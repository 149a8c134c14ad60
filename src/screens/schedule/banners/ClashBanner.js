// Names what planned visits would overlap. It never stops the save.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Banner} from '~components/kit';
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
  const {other} = first;
  const more = rest.length ? `, and ${rest.length} more` : '';
  return (
    <Banner
      icon={TriangleAlert}
      message={`${people.get(other.assigneeId).name}: overlaps ${briefTitle(jobs.get(other.jobId).title)}, ${whenText(other, timeZone)}${more}`}
    />
  );
};
