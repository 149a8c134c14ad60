// Names what planned visits would overlap. It never stops the save.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Banner} from '~components/kit';
import {whenText} from '~domain/schedule/wording';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable} from '~hooks/useRecords';

export const ClashBanner = ({clashes, most = 2}) => {
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  const people = usePeople();
  const lines = clashes
    .slice(0, most)
    .map(
      ({other}) =>
        `${people.get(other.assigneeId).name}: overlaps ${jobs.get(other.jobId).title}, ${whenText(other, timeZone)}`,
    );
  const rest = clashes.length - lines.length;
  return (
    clashes.length > 0 && (
      <Banner
        icon={TriangleAlert}
        message={lines.join('\n') + (rest ? `, and ${rest} more` : '')}
      />
    )
  );
};
