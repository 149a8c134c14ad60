// Draws a form once its job is at hand.
import {MissingRecord} from '~components/records/MissingRecord';
import {useLastKnown} from '~hooks/useLastKnown';
import {useRecordOrFetch} from '~hooks/useOlderRecords';

export const WithJob = ({id, children}) => {
  const {record, ...fetching} = useRecordOrFetch('jobs', id);
  const job = useLastKnown(id, record);
  return job ? children(job) : <MissingRecord title="Job" {...fetching} />;
};
