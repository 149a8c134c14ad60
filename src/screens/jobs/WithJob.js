// Draws a form once its job is at hand.
import {useLastKnown} from '~hooks/useLastKnown';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {MissingJob} from './MissingJob';

export const WithJob = ({id, children}) => {
  const {record, ...fetching} = useRecordOrFetch('jobs', id);
  const job = useLastKnown(id, record);
  return job ? children(job) : <MissingJob {...fetching} />;
};
